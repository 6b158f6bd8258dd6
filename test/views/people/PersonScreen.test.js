import {screen} from '@testing-library/react-native';

import {HOUR_MS} from '../../../src/domain/time';
import {pauseConnection, removeConnection} from '../../../src/redux/connections/thunks';
import {detectionStatusChanged} from '../../../src/redux/detection/slice';
import {createTestApp} from '../../factories/createTestApp';
import {applyChange, press, renderApp, typeText} from '../renderApp';

let app;
let connectionId;

const getConnection = () => app.getState().connections[connectionId];
const openScreen = () => renderApp(app, {name: 'Person', params: {connectionId}});

beforeEach(async () => {
  app = await createTestApp();
  connectionId = await app.addConnection('Maya');
  app.addMoment({
    connectionId,
    startAt: '2025-03-08T12:00:00Z',
    durationMs: HOUR_MS,
    note: 'Coffee',
  });
  app.addMoment({connectionId, startAt: '2026-09-05T12:00:00Z', durationMs: 4 * HOUR_MS});
});

test('shows the total and the first and longest moments', async () => {
  await openScreen();
  expect(screen.getByText('5 h')).toBeVisible();
  expect(screen.getByRole('button', {name: /Mar 8, 2025 · 1 h/})).toHaveTextContent(/First moment/);
  expect(screen.getByRole('button', {name: /Longest moment/})).toHaveTextContent(
    /Sep 5, 2026 · 4 h/,
  );
});

test('opens the first moment', async () => {
  await openScreen();
  await press(/Mar 8, 2025/);
  expect(screen.getByDisplayValue('Coffee')).toBeVisible();
});

test('pages the chart back to the first month', async () => {
  await openScreen();
  expect(screen.getByLabelText('September 2026: 4 h')).toBeVisible();

  await press('Earlier months');
  expect(screen.getByLabelText('March 2025: 1 h')).toBeVisible();
  expect(screen.getByLabelText('Earlier months')).toBeDisabled();
});

test('pauses and resumes', async () => {
  await openScreen();
  await press(/^Pause/);
  expect(getConnection().state).toBe('paused');

  await press(/Start saving moments again/);
  expect(getConnection().state).toBe('active');
});

test('keeps the moments on removal by default', async () => {
  await openScreen();
  await press('Remove connection');
  await press('Remove');

  expect(getConnection().state).toBe('removed');
  expect(app.listMoments()).toHaveLength(2);
});

test('deletes the moments on removal if that is chosen', async () => {
  await openScreen();
  await press('Remove connection');
  await press(/Delete 2 moments/, 'radio');
  await press('Remove and delete');

  expect(getConnection()).toBeUndefined();
  expect(app.listMoments()).toEqual([]);
});

test('deletes the kept moments of a removed person', async () => {
  await app.dispatch(removeConnection(connectionId, {keepMoments: true}));
  await openScreen();
  await press('Delete person and moments');
  await press('Delete');

  expect(app.listMoments()).toEqual([]);
});

test('confirms the deletion of a removed person who has no moments', async () => {
  connectionId = await app.addConnection('Leo');
  await app.dispatch(removeConnection(connectionId, {keepMoments: true}));
  await openScreen();
  await press('Delete person and moments');
  expect(screen.getByText(/You have no moments together/)).toBeVisible();
});

test('resumes from the notice of a paused person', async () => {
  app.dispatch(pauseConnection(connectionId));
  await openScreen();
  await press('Resume now');
  expect(getConnection().state).toBe('active');
});

test('offers Reconnect in the notice of a removed person', async () => {
  await app.dispatch(removeConnection(connectionId, {keepMoments: true}));
  await openScreen();
  await press('Reconnect now');
  expect(screen.getByText('with Maya')).toBeVisible();
});

test('offers Reconnect for a missing key', async () => {
  app.dispatch(detectionStatusChanged({connectionIdsWithoutKey: [connectionId]}));
  await openScreen();
  await press('Reconnect now');
  expect(screen.getByText('with Maya')).toBeVisible();
});

test.each([
  ['leaving the screen', () => press('Done')],
  ['going to the background', () => applyChange(app, () => app.phone.setAppState('background'))],
])('saves a typed nickname on %s', async (title, leave) => {
  await openScreen();
  await press('Edit nickname and picture');
  typeText('Nickname', 'Mimi');
  await leave();
  expect(getConnection().nickname).toBe('Mimi');
});

test('explains a picture that cannot be read', async () => {
  app.fakes.photoPicker.nextPhotos = [Uint8Array.of(1, 2, 3)];
  await renderApp(app, {name: 'EditPerson', params: {connectionId}});
  await press('Gallery');

  expect(screen.getByText(/A picture couldn’t be read/)).toBeVisible();
  expect(getConnection().picture).toBeNull();
});
