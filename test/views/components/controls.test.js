import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import Banner from '../../../src/views/components/Banner';
import Button from '../../../src/views/components/Button';
import Photo from '../../../src/views/components/Photo';
import Text from '../../../src/views/components/Text';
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

test('TextField removes the refusal when the parent replaces the text', async () => {
  const renderField = value => <TextField label="Note" value={value} maxGraphemeCount={3} />;
  await renderComponent(await createTestApp(), renderField('abc'));
  typeText('Note', 'abcd');
  screen.rerender(renderField(''));

  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['TextField', <TextField key="field" label="Name" value="" error="Type a name first." />],
  ['Banner', <Banner key="banner" tone="error" icon="alert" message="Type a name first." />],
])('%s announces its error to a screen reader', async (name, element) => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await renderComponent(await createTestApp(), element);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Type a name first.']]);
});

test('Text passes aria-live as the prop that Android reads', async () => {
  await renderComponent(await createTestApp(), <Text aria-live="polite">2 moments</Text>);

  expect(screen.getByText('2 moments')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('Photo shows a placeholder when its file fails to load', async () => {
  await renderComponent(await createTestApp(), <Photo media={createPhotoRow()} label="Photo 1" />);
  fireEvent(screen.getByLabelText('Photo 1'), 'error');

  expect(screen.getByLabelText('Photo 1, missing')).toBeVisible();
});
