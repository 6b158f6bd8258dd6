import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';

import Button from '../../../src/views/components/Button';
import Photo from '../../../src/views/components/Photo';
import TextField from '../../../src/views/components/TextField';
import {createPhotoRow} from '../../factories/createClosedMoment';
import {createTestApp} from '../../factories/createTestApp';
import {press, renderComponent, typeText} from '../renderApp';

const NoteField = () => {
  const [text, setText] = useState('');
  return <TextField label="Note" value={text} onChangeText={setText} maxGraphemeCount={3} />;
};

test('Button ignores a press while its action is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderComponent(await createTestApp(), <Button title="Save" onPress={onPress} />);
  await press('Save');
  await press('Save');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', {name: 'Save'})).toBeBusy();
});

test('Button reports a rejected action and becomes available again', async () => {
  const app = await createTestApp();
  const error = new Error('Action failed');
  await renderComponent(app, <Button title="Save" onPress={() => Promise.reject(error)} />);
  await press('Save');

  expect(app.fakes.reportedErrors).toEqual([error]);
  expect(screen.getByRole('button', {name: 'Save'})).not.toBeBusy();
});

test('TextField counts a joined emoji as one character', async () => {
  await renderComponent(await createTestApp(), <NoteField />);
  typeText('Note', 'ab👨‍👩‍👧‍👦');

  expect(screen.getByText('3 / 3')).toBeVisible();
});

test('TextField refuses an edit beyond maxGraphemeCount and keeps the text', async () => {
  await renderComponent(await createTestApp(), <NoteField />);
  typeText('Note', 'abc');
  typeText('Note', 'abcd');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('abc');
  expect(screen.getByRole('alert')).toHaveTextContent('Up to 3 characters fit here.');
});

test('Photo shows a placeholder when its file fails to load', async () => {
  await renderComponent(await createTestApp(), <Photo media={createPhotoRow()} label="Photo 1" />);
  fireEvent(screen.getByLabelText('Photo 1'), 'error');

  expect(screen.getByLabelText('Photo 1, missing')).toBeVisible();
});
