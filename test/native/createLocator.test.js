import Geolocation from 'react-native-geolocation-service';
import {createLocator} from '../../src/native/createLocator';
import {ANDROID, IOS} from './doubles/platforms';

jest.mock('react-native-geolocation-service', () => ({getCurrentPosition: jest.fn()}));

const createPosition = latitude => ({coords: {latitude, longitude: 2.294, accuracy: 30}});

const getPosition = (platform = ANDROID) => createLocator({platform}).getCurrentPosition();

beforeEach(() => {
  const cachedFixAgeMs = 5 * 60_000;
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, _, {maximumAge = Infinity}) =>
    onSuccess(createPosition(cachedFixAgeMs < maximumAge ? 0 : 48.858)),
  );
});

test('returns a fresh fix instead of one that is 5 minutes old', async () => {
  expect(await getPosition()).toEqual({lat: 48.858, lng: 2.294, accuracyM: 30});
});

test('avoids Play services and sets a timeout', async () => {
  await getPosition();
  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
    forceLocationManager: true,
    timeout: 20_000,
  });
});

test.each([
  ['PERMISSION_DENIED', 1, 'Location permission not granted.', ANDROID],
  ['LOCATION_OFF', 2, 'No location provider available.', ANDROID],
  ['LOCATION_OFF', 2, 'Location service is turned off', IOS],
  ['TIMEOUT', 2, 'Unable to retrieve location due to a network failure', IOS],
  ['TIMEOUT', 3, 'Location request timed out.', ANDROID],
])('rejects with %s for code %i, "%s"', async (expectedCode, code, message, platform) => {
  Geolocation.getCurrentPosition.mockImplementation((_, onError) => onError({code, message}));
  await expect(getPosition(platform)).rejects.toMatchObject({code: expectedCode});
});
