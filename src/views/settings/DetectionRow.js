import {useDispatch, useSelector} from 'react-redux';

import {selectProfile} from '../../redux/profile/selectors';
import {setDetectionEnabled} from '../../redux/profile/thunks';
import SwitchRow from '../components/SwitchRow';
import {useLastCheckedText} from '../nearby/detection/useLastCheckedText';

const DetectionRow = () => {
  const dispatch = useDispatch();
  const isEnabled = useSelector(selectProfile)?.detectionEnabled ?? false;
  const lastCheckedText = useLastCheckedText();

  return (
    <SwitchRow
      icon="bluetooth"
      title="Automatic detection"
      subtitle={isEnabled ? lastCheckedText : 'No new moments are saved'}
      value={isEnabled}
      onValueChange={value => dispatch(setDetectionEnabled(value))}
    />
  );
};

export default DetectionRow;
