import {useDispatch, useSelector} from 'react-redux';

import {selectProfile} from '../../redux/profile/selectors';
import {setDetectionEnabled} from '../../redux/profile/thunks';
import SwitchRow from '../components/SwitchRow';

const DetectionRow = () => {
  const dispatch = useDispatch();
  const isEnabled = useSelector(selectProfile)?.detectionEnabled ?? false;

  return (
    <SwitchRow
      icon="bluetooth"
      title="Automatic detection"
      subtitle={isEnabled ? 'Moments save themselves' : 'No new moments are saved'}
      value={isEnabled}
      onValueChange={value => dispatch(setDetectionEnabled(value))}
    />
  );
};

export default DetectionRow;
