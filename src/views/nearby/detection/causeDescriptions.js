import {DetectionCause} from '../../../redux/detection/selectors';

/**
 * `message` names the cause, and `settingsPage` is the system page that fixes it. `androidSteps`
 * and `iosSteps` say what to do there. `isBlocking` marks a cause that also prevents Find.
 */
export const CAUSE_DESCRIPTIONS = {
  [DetectionCause.DETECTION_OFF]: {
    icon: 'pause-circle-outline',
    message: 'You switched automatic detection off.',
    isBlocking: true,
  },
  [DetectionCause.BLUETOOTH_UNSUPPORTED]: {
    icon: 'bluetooth-off',
    message: 'This phone doesn’t have the Bluetooth that Nearkeep needs.',
    androidSteps: 'You can still add moments by hand on the Timeline.',
    isBlocking: true,
  },
  [DetectionCause.BLUETOOTH_PERMISSION]: {
    icon: 'bluetooth-off',
    message: 'Bluetooth isn’t allowed yet.',
    settingsPage: 'app',
    androidSteps: 'Open Permissions and allow “Nearby devices”.',
    iosSteps: 'Switch on Bluetooth for Nearkeep.',
    isBlocking: true,
  },
  [DetectionCause.BLUETOOTH_OFF]: {
    icon: 'bluetooth-off',
    message: 'Bluetooth is switched off.',
    settingsPage: 'bluetooth',
    androidSteps: 'You can keep it on in airplane mode too.',
    iosSteps: 'Switch it on in Control Center, or at the top level of Settings.',
    isBlocking: true,
  },
  [DetectionCause.LOCATION_PERMISSION]: {
    icon: 'map-marker-off-outline',
    message: 'Location isn’t allowed, and this Android version needs it for Bluetooth.',
    settingsPage: 'app',
    androidSteps: 'Open Permissions, then Location, and choose “Allow all the time”.',
    isBlocking: true,
  },
  [DetectionCause.LOCATION_OFF]: {
    icon: 'map-marker-off-outline',
    message: 'Location is switched off, and this Android version needs it for Bluetooth.',
    settingsPage: 'location',
    androidSteps: 'Detection never reads where you are.',
    isBlocking: true,
  },
  [DetectionCause.BACKGROUND_RESTRICTED]: {
    icon: 'battery-alert-variant-outline',
    message: 'Your phone restricts Nearkeep in the background.',
    settingsPage: 'background',
    androidSteps: 'Choose “All apps”, then Nearkeep, then “Don’t optimize” or “Unrestricted”.',
  },
  [DetectionCause.NOTIFICATION_PERMISSION]: {
    icon: 'bell-off-outline',
    message: 'Notifications aren’t allowed. Moments are still being saved silently.',
    settingsPage: 'notifications',
    androidSteps: 'Allow them to hear about moments, greetings and Find requests.',
    iosSteps: 'Allow them to hear about moments, greetings and Find requests.',
  },
};
