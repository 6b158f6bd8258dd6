import {screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {createTestApp} from '../../factories/createTestApp';
import {applyChange, press, renderApp, typeText} from '../renderApp';

const openNameScreen = async options => {
  const app = await createTestApp({isOnboarded: false, ...options});
  await renderApp(app);
  await press('Get started');
  await press('Continue');
  return app;
};

const openPermissionsScreen = async options => {
  const app = await openNameScreen(options);
  typeText('Your name', '  Sam ');
  await press('Continue');
  return app;
};

const pressRepeatedly = async (name, pressCount) => {
  for (let index = 0; index < pressCount; index++) {
    await press(name);
  }
};

test('explains what Bluetooth sends and that system backups exclude the app', async () => {
  await renderApp(await createTestApp({isOnboarded: false}));
  await press('Get started');

  expect(screen.getByText(/Never your name, location, notes or photos/)).toBeVisible();
  expect(screen.getByText(/backups and transfers leave Nearkeep out/)).toBeVisible();
});

test('rejects a blank display name', async () => {
  const app = await openNameScreen();
  typeText('Your name', '   ');
  await press('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Type a name first.');
  expect(app.getState().profile).toBeNull();
});

test('rejects a display name that does not fit in a pairing code', async () => {
  const app = await openNameScreen();
  typeText('Your name', '👩🏽‍❤️‍💋‍👨🏿'.repeat(30));
  await press('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t fit in your code/);
  expect(app.getState().profile).toBeNull();
});

test('returns to the previous step on the Android back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await openPermissionsScreen();
  await press('Continue');

  const [, handleBackPress] = addEventListener.mock.lastCall;
  await applyChange(app, handleBackPress);

  expect(screen.getByRole('heading', {name: 'Allow Bluetooth'})).toBeVisible();
});

test('requests one permission for each step', async () => {
  const app = await openPermissionsScreen();
  expect(app.fakes.permissions.requestedNames).toEqual([]);

  await press('Continue');

  expect(app.fakes.permissions.requestedNames).toEqual(['bluetooth']);
  expect(screen.getByRole('heading', {name: 'Allow notifications'})).toBeVisible();
});

test('ends on Timeline with the trimmed display name', async () => {
  const app = await openPermissionsScreen();
  await pressRepeatedly('Continue', 3);

  expect(app.fakes.permissions.requestedNames).toEqual([
    'bluetooth',
    'notifications',
    'background',
  ]);
  expect(app.getState().profile).toMatchObject({displayName: 'Sam', isOnboarded: true});
  expect(screen.getByRole('heading', {name: 'Timeline'})).toBeVisible();
});

test('ends on Timeline when every permission is refused', async () => {
  const app = await openPermissionsScreen();
  app.fakes.permissions.statuses = {
    bluetooth: 'blocked',
    notifications: 'blocked',
    background: 'blocked',
  };
  await pressRepeatedly('Continue', 3);

  expect(screen.getByRole('heading', {name: 'Timeline'})).toBeVisible();
});

test('requests nothing for a skipped step', async () => {
  const app = await openPermissionsScreen();
  await pressRepeatedly('Not now', 3);

  expect(app.fakes.permissions.requestedNames).toEqual([]);
  expect(app.getState().profile.isOnboarded).toBe(true);
});

test('explains and requests location on Android 11', async () => {
  const app = await openPermissionsScreen({apiLevel: 30});
  await press('Continue');
  expect(screen.getByText(/only with the location permission/)).toBeVisible();

  await press('Continue');

  expect(app.fakes.permissions.requestedNames).toEqual(['bluetooth', 'scanLocation']);
});

test('advises against force-quitting on iOS', async () => {
  await openPermissionsScreen({os: 'ios'});
  await pressRepeatedly('Continue', 2);

  expect(screen.getByText(/Don’t swipe Nearkeep away/)).toBeVisible();
});
