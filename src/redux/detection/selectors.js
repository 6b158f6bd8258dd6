import {createSelector} from '@reduxjs/toolkit';
import {selectProfile} from '../profile/selectors';

/** Why automatic moments are off or limited, in the order in which the user should fix them. */
export const DetectionCause = {
  DETECTION_OFF: 'detectionOff',
  BLUETOOTH_UNSUPPORTED: 'bluetoothUnsupported',
  BLUETOOTH_PERMISSION: 'bluetoothPermission',
  BLUETOOTH_OFF: 'bluetoothOff',
  LOCATION_PERMISSION: 'locationPermission',
  LOCATION_OFF: 'locationOff',
  BACKGROUND_RESTRICTED: 'backgroundRestricted',
  NOTIFICATION_PERMISSION: 'notificationPermission',
};

export const selectDetection = state => state.detection;

/** Every cause that applies now, most important first. It is empty before the first check. */
export const selectDetectionCauses = createSelector(
  [selectProfile, selectDetection],
  (profile, {permissions, radioState, isLocationOff, hasServiceFailed}) => {
    if (!profile?.isOnboarded || permissions === null) {
      return [];
    }
    const isRefused = name => permissions[name] !== 'granted';
    const appliesByCause = {
      [DetectionCause.DETECTION_OFF]: !profile.detectionEnabled,
      [DetectionCause.BLUETOOTH_UNSUPPORTED]: radioState === 'unsupported',
      [DetectionCause.BLUETOOTH_PERMISSION]:
        isRefused('bluetooth') || radioState === 'unauthorized',
      [DetectionCause.BLUETOOTH_OFF]: radioState === 'off',
      [DetectionCause.LOCATION_PERMISSION]: isRefused('scanLocation'),
      [DetectionCause.LOCATION_OFF]: isLocationOff,
      [DetectionCause.BACKGROUND_RESTRICTED]: isRefused('background') || hasServiceFailed,
      [DetectionCause.NOTIFICATION_PERMISSION]: isRefused('notifications'),
    };
    return Object.values(DetectionCause).filter(cause => appliesByCause[cause]);
  },
);

/** True if the keystore lost the key of an active connection. Only Reconnect repairs that. */
export const selectIsKeyMissing = ({detection}, connectionId) =>
  detection.connectionIdsWithoutKey.includes(connectionId);

export const selectIsBluetoothPermitted = ({detection}) =>
  detection.permissions?.bluetooth === 'granted';

export const selectIsRadioAvailable = state =>
  selectIsBluetoothPermitted(state) && state.detection.radioState === 'on';
