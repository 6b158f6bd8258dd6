import {useServices} from '../hooks/useServices';
import ConfirmDialog from './ConfirmDialog';

const EXPLANATIONS = {
  camera: {
    icon: 'camera-outline',
    title: 'The camera isn’t allowed',
    reason: 'Nearkeep uses the camera only to scan codes and take the photos you ask for.',
  },
  microphone: {
    icon: 'microphone-outline',
    title: 'The microphone isn’t allowed',
    reason: 'Nearkeep uses the microphone only while you record a clip.',
  },
  location: {
    icon: 'map-marker-outline',
    title: 'Location isn’t allowed',
    reason: 'Nothing was saved. Nearkeep reads your location only when you add a place.',
  },
  notifications: {
    icon: 'bell-outline',
    title: 'Notifications aren’t allowed',
    reason: 'Moments are still saved, but Nearkeep can’t tell you about them.',
    settingsPage: 'notifications',
  },
  gallery: {
    icon: 'image-outline',
    title: 'Saving to your gallery isn’t allowed',
    reason: 'Nothing was saved. Nearkeep only adds the pictures you choose.',
  },
};

/** Explains a refused permission and links to system settings. See usePermission. */
const PermissionDialog = ({name, isVisible, onClose}) => {
  const {permissions} = useServices();
  const {icon, title, reason, settingsPage = 'app'} = EXPLANATIONS[name];

  const openSettings = () => {
    onClose();
    return permissions.openSettings(settingsPage);
  };

  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon={icon}
      title={title}
      message={`${reason} You can allow it in your phone’s settings.`}
      confirmTitle="Open settings"
      cancelTitle="Not now"
      onConfirm={openSettings}
      onCancel={onClose}
    />
  );
};

export default PermissionDialog;
