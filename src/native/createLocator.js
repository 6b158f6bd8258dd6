import Geolocation from 'react-native-geolocation-service';
import {CodedError} from '../domain/CodedError';
import {SECOND_MS} from '../domain/time';

const POSITION_OPTIONS = {
  // Stored points are rounded to about 100 m. 'balanced' also works indoors, where GPS times out.
  accuracy: {android: 'balanced', ios: 'hundredMeters'},
  // The fused provider crashes with Play services location 21.
  forceLocationManager: true,
  // Both default to infinity.
  maximumAge: 10 * SECOND_MS,
  timeout: 20 * SECOND_MS,
};

const ERROR_CODES = {1: 'PERMISSION_DENIED', 2: 'LOCATION_OFF', 3: 'TIMEOUT'};

const convertError = (platform, {code, message}) => {
  const errorCode = ERROR_CODES[code];
  // iOS also reports code 2 when location is on and no fix was obtained.
  if (errorCode === 'LOCATION_OFF' && platform.os === 'ios' && !message.includes('turned off')) {
    return new CodedError('TIMEOUT', message);
  }
  return errorCode ? new CodedError(errorCode, message) : new Error(message);
};

export const createLocator = ({platform}) => ({
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({coords}) =>
          resolve({lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy}),
        error => reject(convertError(platform, error)),
        POSITION_OPTIONS,
      );
    }),
});
