import {screen} from '@testing-library/react-native';

import {createTestApp} from '../../factories/createTestApp';
import {press, renderApp} from '../renderApp';

const openForm = async appOptions => {
  const app = await createTestApp(appOptions);
  await app.addConnection('Maya');
  await app.addConnection('Dad');
  await renderApp(app, {name: 'AddMoment'});
  return app;
};

test('asks for a person before it saves', async () => {
  const app = await openForm();
  await press('Save');
  expect(screen.getByText('Choose who you were with.')).toBeOnTheScreen();
  expect(app.listMoments()).toEqual([]);
});

test('removes an error when the input changes', async () => {
  await openForm();
  await press('Save');
  await press('Maya', 'radio');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('names the moment that the new one overlaps', async () => {
  const app = await createTestApp();
  app.addMoment({connectionId: await app.addConnection(), startAt: '2026-10-17T08:30Z'});
  await renderApp(app, {name: 'AddMoment'});
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/on Oct 17, 8:30 – 9:30 AM/);
});

test('sets any minute on a 24 hour clock', async () => {
  await openForm({uses24HourFormat: () => true});
  await press(/^Start time/);
  await press('00', 'radio');
  await press(':45', 'radio');
  await press('One minute later');
  expect(screen.getByRole('button', {name: 'Start time, 00:46'})).toBeOnTheScreen();
});

test('reads 12 AM as midnight', async () => {
  await openForm();
  await press(/^Start time/);
  await press('12', 'radio');
  expect(screen.getByText('10 h together')).toBeOnTheScreen();
});

test('disables the days after today', async () => {
  await openForm();
  await press(/^Start date/);
  expect(screen.getByRole('button', {name: /October 17/})).toBeEnabled();
  expect(screen.getByRole('button', {name: /October 18/})).toBeDisabled();
});
