import {useSelector} from 'react-redux';

import {DetectionCause, selectDetectionCauses} from '../../../redux/detection/selectors';
import Banner from '../../components/Banner';

const MESSAGES_BY_CAUSE = {
  [DetectionCause.DETECTION_OFF]: 'Automatic detection is switched off.',
  [DetectionCause.BLUETOOTH_UNSUPPORTED]:
    'This phone doesn’t have the Bluetooth that Nearkeep needs.',
  [DetectionCause.BLUETOOTH_PERMISSION]: 'Bluetooth isn’t allowed.',
  [DetectionCause.BLUETOOTH_OFF]: 'Bluetooth is off.',
  [DetectionCause.LOCATION_PERMISSION]: 'Bluetooth needs the location permission on this phone.',
  [DetectionCause.LOCATION_OFF]: 'Bluetooth needs location switched on on this phone.',
};

const ConfirmationBlockedBanner = () => {
  const cause = useSelector(selectDetectionCauses).find(name => name in MESSAGES_BY_CAUSE);
  if (!cause) {
    return null;
  }

  return (
    <Banner
      icon="bluetooth-off"
      title="Connecting can’t finish yet"
      message={MESSAGES_BY_CAUSE[cause]}
    />
  );
};

export default ConfirmationBlockedBanner;
