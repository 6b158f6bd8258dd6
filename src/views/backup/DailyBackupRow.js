import {useDispatch, useSelector} from 'react-redux';

import {selectBackup} from '../../redux/backup/selectors';
import {dailyBackupChanged} from '../../redux/backup/slice';
import SwitchRow from '../components/SwitchRow';

const DailyBackupRow = () => {
  const dispatch = useDispatch();
  const {isDailyEnabled} = useSelector(selectBackup);

  return (
    <SwitchRow
      icon="calendar-sync-outline"
      title="Back up daily"
      subtitle="When you open Nearkeep, on Wi-Fi or mobile data"
      value={isDailyEnabled}
      onValueChange={value => dispatch(dailyBackupChanged(value))}
    />
  );
};

export default DailyBackupRow;
