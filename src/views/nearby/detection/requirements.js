import {DetectionCause} from '../../../redux/detection/selectors';
import {listPermissionSteps} from '../../onboarding/permissionSteps';

const REQUIREMENTS = [
  {
    title: 'Automatic detection',
    icon: 'access-point',
    metMessage: 'Switched on in Nearkeep',
    causes: [DetectionCause.DETECTION_OFF],
  },
  {
    title: 'Bluetooth',
    icon: 'bluetooth',
    metMessage: 'Allowed and switched on',
    causes: [
      DetectionCause.BLUETOOTH_UNSUPPORTED,
      DetectionCause.BLUETOOTH_PERMISSION,
      DetectionCause.BLUETOOTH_OFF,
    ],
  },
  {
    title: 'Location',
    icon: 'map-marker-radius-outline',
    metMessage: 'Allowed. This Android version needs it for Bluetooth.',
    causes: [DetectionCause.LOCATION_PERMISSION, DetectionCause.LOCATION_OFF],
    isApplicable: platform =>
      listPermissionSteps(platform).some(step => step.permission === 'scanLocation'),
  },
  {
    title: 'Background running',
    icon: 'battery-heart-outline',
    metMessage: 'Nearkeep keeps going while it’s closed',
    causes: [DetectionCause.BACKGROUND_RESTRICTED],
    isApplicable: platform => platform.os === 'android',
  },
  {
    title: 'Notifications',
    icon: 'bell-outline',
    metMessage: 'Allowed',
    causes: [DetectionCause.NOTIFICATION_PERMISSION],
  },
];

/** Returns the requirements of `platform`, each with its first `cause` in `causes`, if any. */
export const listRequirements = (platform, causes) =>
  REQUIREMENTS.filter(({isApplicable}) => isApplicable?.(platform) ?? true).map(requirement => ({
    ...requirement,
    cause: causes.find(cause => requirement.causes.includes(cause)),
  }));
