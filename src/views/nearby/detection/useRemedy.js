import {useDispatch} from 'react-redux';

import {DetectionCause} from '../../../redux/detection/selectors';
import {setDetectionEnabled} from '../../../redux/profile/thunks';
import {useServices} from '../../hooks/useServices';
import {CAUSE_DESCRIPTIONS} from './causeDescriptions';

/** Returns `{title, onPress}` of the action that fixes `cause`, or null if there is none. */
export const useRemedy = cause => {
  const dispatch = useDispatch();
  const {permissions} = useServices();
  if (cause === DetectionCause.DETECTION_OFF) {
    return {title: 'Turn on', onPress: () => dispatch(setDetectionEnabled(true))};
  }
  const settingsPage = CAUSE_DESCRIPTIONS[cause]?.settingsPage;
  return settingsPage
    ? {title: 'Settings', onPress: () => permissions.openSettings(settingsPage)}
    : null;
};
