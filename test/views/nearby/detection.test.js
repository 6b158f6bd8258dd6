import {screen} from '@testing-library/react-native';

import {MINUTE_MS} from '../../../src/domain/time';
import {setDetectionEnabled} from '../../../src/redux/profile/thunks';
import {createTestApp} from '../../factories/createTestApp';
import {advanceTime, applyChange, press, renderApp} from '../renderApp';

const BANNER_TITLE = 'Automatic moments are off';

const renderConnectedApp = async (options, route) => {
  const app = await createTestApp(options);
  await app.addConnection();
  await renderApp(app, route);
  return app;
};

/** Applies `change` while the app is in the background, as a visit to system settings does. */
const changeInSettings = (app, change) =>
  applyChange(app, () => {
    app.phone.setAppState('background');
    change();
    app.phone.setAppState('active');
  });

const setPermission = (app, name, status) =>
  changeInSettings(app, () => (app.fakes.permissions.statuses[name] = status));

describe('the banner', () => {
  test('is absent while every requirement is met', async () => {
    await renderConnectedApp();

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  test('names location on Android 10 with Bluetooth on and location off', async () => {
    const app = await renderConnectedApp({apiLevel: 29});

    await changeInSettings(app, () => app.phone.updateSettings({isLocationEnabled: false}));
    await advanceTime(app, MINUTE_MS);
    await press('Settings');

    expect(screen.getByText(BANNER_TITLE)).toBeVisible();
    expect(screen.getByText(/^Location is switched off/)).toBeVisible();
    expect(app.fakes.permissions.openedPages).toEqual(['location']);
  });

  test('follows the Bluetooth switch', async () => {
    const app = await renderConnectedApp();

    await applyChange(app, () => app.phone.updateSettings({isBluetoothEnabled: false}));
    expect(screen.getByText('Bluetooth is switched off.')).toBeVisible();

    await applyChange(app, () => app.phone.updateSettings({isBluetoothEnabled: true}));
    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  test.each([
    ['bluetooth', /^Bluetooth isn’t allowed/, 'app'],
    ['scanLocation', /^Location isn’t allowed/, 'app'],
    ['background', /restricts Nearkeep in the background/, 'background'],
    ['notifications', /still being saved silently/, 'notifications'],
  ])('names a refused %s permission until it is granted', async (name, message, page) => {
    const app = await renderConnectedApp({apiLevel: 29});
    await setPermission(app, name, 'denied');
    expect(screen.getByText(message)).toBeVisible();

    await press('Settings');
    await setPermission(app, name, 'granted');

    expect(app.fakes.permissions.openedPages).toEqual([page]);
    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  test('switches detection back on', async () => {
    const app = await renderConnectedApp();
    await applyChange(app, () => app.dispatch(setDetectionEnabled(false)));

    await press('Turn on');

    expect(app.getState().profile.detectionEnabled).toBe(true);
  });
});

describe('the status screen', () => {
  const STATUS_ROUTE = {name: 'DetectionStatus'};

  test('opens from Settings', async () => {
    await renderConnectedApp({}, {name: 'Settings'});

    await press('Detection status');

    expect(screen.getByRole('heading', {name: 'Automatic moments are on'})).toBeVisible();
  });

  test('shows the time of the last check, and checks again', async () => {
    const app = await renderConnectedApp({}, STATUS_ROUTE);
    await advanceTime(app, 5 * MINUTE_MS);
    expect(screen.getByText('Last checked 5 min ago')).toBeVisible();

    await press('Check again');

    expect(screen.getByText('Last checked just now')).toBeVisible();
  });

  test('offers a remedy for each unmet requirement', async () => {
    const app = await renderConnectedApp({}, STATUS_ROUTE);
    await setPermission(app, 'background', 'denied');
    await setPermission(app, 'notifications', 'denied');

    await press('Settings: Background running');
    await press('Settings: Notifications');

    expect(app.fakes.permissions.openedPages).toEqual(['background', 'notifications']);
  });

  test.each([
    [30, 1],
    [31, 0],
  ])('on API level %i it has %i location rows', async (apiLevel, rowCount) => {
    await renderConnectedApp({apiLevel}, STATUS_ROUTE);

    expect(screen.queryAllByText('Location')).toHaveLength(rowCount);
  });

  test('explains the limit between two locked iPhones on iOS', async () => {
    await renderConnectedApp({os: 'ios'}, STATUS_ROUTE);

    expect(screen.getByText(/one of you needs to open Nearkeep/)).toBeVisible();
  });
});
