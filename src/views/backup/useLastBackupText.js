import {useSelector} from 'react-redux';

import {selectLastBackup} from '../../redux/backup/selectors';
import {useNow} from '../hooks/useNow';
import {useTimeFormat} from '../hooks/useTimeFormat';

export const useLastBackupText = () => {
  const lastBackup = useSelector(selectLastBackup);
  const nowMs = useNow();
  const {formatDayAndTime} = useTimeFormat();

  return lastBackup
    ? `Last backup ${formatDayAndTime(lastBackup.createdAt, nowMs)}`
    : 'No backup yet';
};
