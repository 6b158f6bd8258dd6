import {Linking} from 'react-native';
import * as library from 'react-native-permissions';
import {createPermissions} from '../../src/native/createPermissions';
import {resetSystem, system} from './doubles/notifee';
import {ANDROID, IOS, flushPromises} from './doubles/platforms';

jest.mock('@notifee/react-native', () => require('./doubles/notifee'));
jest.mock('react-native-permissions', () => ({
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
  checkNotifications: jest.fn(),
  requestNotifications: jest.fn(),
  openSettings: jest.fn(),
}));

const getShortName = permission => permission.split('.').pop();

const mapStatuses = (permissions, statuses, defaultStatus) =>
  Object.fromEntries(
    permissions.map(permission => [
      permission,
      statuses[getShortName(permission)] ?? defaultStatus,
    ]),
  );

/** `answers` holds the result of each system prompt that is not 'granted'. */
const createDevice = (platform, answers = {}) => {
  const device = {prompts: [], statuses: {}, appStateListeners: new Set()};
  library.checkMultiple.mockImplementation(async permissions =>
    mapStatuses(permissions, device.statuses, 'denied'),
  );
  library.requestMultiple.mockImplementation(async permissions => {
    const names = permissions.map(getShortName);
    device.prompts.push(names);
    Object.assign(device.statuses, mapStatuses(names, answers, 'granted'));
    return mapStatuses(permissions, answers, 'granted');
  });
  const subscribe = listener => {
    device.appStateListeners.add(listener);
    return () => device.appStateListeners.delete(listener);
  };
  return {...device, permissions: createPermissions({platform, appState: {subscribe}})};
};

const createAndroid = apiLevel => ({os: 'android', apiLevel});

beforeEach(() => {
  jest.clearAllMocks();
  resetSystem();
});

test.each([
  ['bluetooth', 31, [['BLUETOOTH_SCAN', 'BLUETOOTH_ADVERTISE', 'BLUETOOTH_CONNECT']]],
  ['bluetooth', 30, []],
  ['scanLocation', 31, []],
  ['scanLocation', 30, [['ACCESS_FINE_LOCATION'], ['ACCESS_BACKGROUND_LOCATION']]],
  ['scanLocation', 28, [['ACCESS_FINE_LOCATION']]],
  ['gallery', 29, []],
  ['gallery', 28, [['WRITE_EXTERNAL_STORAGE']]],
])('%s on API %i prompts for %j', async (name, apiLevel, expectedPrompts) => {
  const {permissions, prompts} = createDevice(createAndroid(apiLevel));
  expect(await permissions.request(name)).toBe('granted');
  expect(prompts).toEqual(expectedPrompts);
});

test.each(['scanLocation', 'background'])('%s is granted on iOS', async name => {
  expect(await createDevice(IOS).permissions.check(name)).toBe('granted');
});

test('one blocked Android permission blocks its group', async () => {
  const {permissions} = createDevice(ANDROID, {BLUETOOTH_ADVERTISE: 'blocked'});
  expect(await permissions.request('bluetooth')).toBe('blocked');
});

test('does not ask for background location after a refusal', async () => {
  const {permissions, prompts} = createDevice(createAndroid(30), {ACCESS_FINE_LOCATION: 'denied'});
  expect(await permissions.request('scanLocation')).toBe('denied');
  expect(prompts).toHaveLength(1);
});

test('approximate location is sufficient for places', async () => {
  const {permissions} = createDevice(ANDROID, {ACCESS_FINE_LOCATION: 'denied'});
  expect(await permissions.request('location')).toBe('granted');
});

test('limited gallery access is sufficient on iOS', async () => {
  const {permissions} = createDevice(IOS, {PHOTO_LIBRARY_ADD_ONLY: 'limited'});
  expect(await permissions.request('gallery')).toBe('granted');
});

test('iOS reports a grant that was given while Bluetooth is off', async () => {
  const {permissions, statuses} = createDevice(IOS);
  library.requestMultiple.mockImplementation(async () => {
    statuses.BLUETOOTH = 'granted';
    return {'ios.permission.BLUETOOTH': 'unavailable'};
  });
  expect(await permissions.request('bluetooth')).toBe('granted');
});

test.each([
  ['check', 'checkNotifications'],
  ['request', 'requestNotifications'],
])('%s returns the notification status', async (method, libraryMethod) => {
  library[libraryMethod].mockResolvedValue({status: 'blocked', settings: {}});
  expect(await createDevice(IOS).permissions[method]('notifications')).toBe('blocked');
});

test('reads the battery exemption when the user returns from settings', async () => {
  system.isBatteryOptimized = true;
  const {permissions, appStateListeners} = createDevice(ANDROID);
  const result = permissions.request('background');
  await flushPromises();
  system.isBatteryOptimized = false;
  appStateListeners.forEach(listener => listener('active'));
  expect(await result).toBe('granted');
});

test("opens Android's Bluetooth settings", async () => {
  await createDevice(ANDROID).permissions.openSettings('bluetooth');
  expect(Linking.sendIntent.mock.calls).toEqual([['android.settings.BLUETOOTH_SETTINGS']]);
});

test("opens the app's settings on iOS, which has no link to Bluetooth settings", async () => {
  await createDevice(IOS).permissions.openSettings('bluetooth');
  expect(library.openSettings.mock.calls).toEqual([['application']]);
});
