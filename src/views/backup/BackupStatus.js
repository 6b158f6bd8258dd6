import {useSelector} from 'react-redux';

import {selectHasRecentBackup} from '../../redux/backup/selectors';
import Banner from '../components/Banner';
import {useNow} from '../hooks/useNow';
import {useLastBackupText} from './useLastBackupText';

const BackupStatus = () => {
  const nowMs = useNow();
  const isRecent = useSelector(state => selectHasRecentBackup(state, nowMs));
  const title = useLastBackupText();

  return (
    <Banner
      tone={isRecent ? 'success' : 'warning'}
      icon={isRecent ? 'shield-check-outline' : 'shield-alert-outline'}
      title={title}
      message="Your phone’s own backups and transfers leave Nearkeep out. Only a backup made here can bring your moments to a new phone."
    />
  );
};

export default BackupStatus;
