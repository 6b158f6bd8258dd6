import {screen} from '@testing-library/react-native';

import {createTestApp} from '../../factories/createTestApp';
import {advanceTime, press, renderApp, typeText} from '../renderApp';

const openSettings = async () => {
  const app = await createTestApp();
  await renderApp(app, {name: 'Settings'});
  return app;
};

test('changes the display name', async () => {
  const app = await openSettings();
  await press(/The name your people see/);
  typeText('Your name', 'Samira');
  await press('Save');

  expect(app.getState().profile.displayName).toBe('Samira');
  expect(screen.getByText('Samira')).toBeVisible();
});

test('keeps the display name when the edit is canceled', async () => {
  const app = await openSettings();
  await press(/The name your people see/);
  typeText('Your name', 'Samira');
  await press('Cancel');

  expect(app.getState().profile.displayName).toBe('Sam');
});

test('switches detection off', async () => {
  const app = await openSettings();
  await press(/Automatic detection/, 'switch');

  expect(app.getState().profile.detectionEnabled).toBe(false);
  expect(screen.getByRole('switch', {name: /Automatic detection/})).not.toBeChecked();
});

test('switches notifications off', async () => {
  const app = await openSettings();
  await press('Notifications', 'switch');

  expect(app.getState().profile.notificationsEnabled).toBe(false);
});

test('links to system settings when notifications are switched on without permission', async () => {
  const app = await openSettings();
  app.fakes.permissions.statuses.notifications = 'blocked';
  await press('Notifications', 'switch');
  await press('Notifications', 'switch');
  await press('Open settings');

  expect(app.fakes.permissions.openedPages).toEqual(['notifications']);
});

test('regenerates the profile id only after confirmation', async () => {
  const app = await openSettings();
  const previousId = app.getState().profile.id;
  await press('Regenerate my code');
  expect(app.getState().profile.id).toBe(previousId);

  await press('Make a new code');

  expect(app.getState().profile.id).not.toBe(previousId);
});

test('states that backups remain before deleting all data', async () => {
  const app = await openSettings();
  await press('Delete all data');

  expect(screen.getByText(/A backup on your drive or in a file stays/)).toBeVisible();
  expect(app.getState().profile).not.toBeNull();
});

test('returns to onboarding after deleting all data', async () => {
  const app = await openSettings();
  await press('Delete all data');
  await press('Delete everything');
  await advanceTime(app);

  expect(app.getState().profile).toBeNull();
  expect(screen.getByRole('button', {name: 'Get started'})).toBeVisible();
  expect(app.fakes.reportedErrors).toEqual([]);
});

test('keeps the data and shows a message when deletion fails', async () => {
  const app = await openSettings();
  jest.spyOn(app.fakes.keyValueStore, 'setMany').mockRejectedValue(new Error('Write failed'));
  await press('Delete all data');
  await press('Delete everything');

  expect(screen.getByText('That didn’t work. Please try again.')).toBeVisible();
  expect(app.getState().profile.displayName).toBe('Sam');
});
