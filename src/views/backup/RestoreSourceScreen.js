import {useSelector} from 'react-redux';

import {getDriveHost} from '../../backup/webdav/address';
import {pickBackupFile} from '../../redux/backup/restoreThunks';
import {selectDrive} from '../../redux/backup/selectors';
import Button from '../components/Button';
import Screen from '../components/Screen';
import DestinationCard from './DestinationCard';
import FailureBanner from './FailureBanner';
import StepIntroduction from './StepIntroduction';
import {useBackupTask} from './useBackupTask';

const RestoreSourceScreen = ({navigation}) => {
  const drive = useSelector(selectDrive);
  const {runTask, isRunning, failure} = useBackupTask();

  const openFile = () =>
    runTask(
      pickBackupFile(),
      filePath => filePath && navigation.navigate('RestoreBackup', {filePath}),
    );

  const openConnectScreen = () => navigation.navigate('ConnectDrive', {isForRestore: true});

  return (
    <Screen title="Restore">
      <StepIntroduction
        icon="backup-restore"
        title="Where is your backup?"
        message="It brings back your moments, photos and people. You’ll need its passphrase."
      />
      <DestinationCard
        icon="file-lock-outline"
        title="iCloud Drive, Google Drive or Files"
        subtitle="A file with a name that ends in .nearkeep"
      >
        <FailureBanner failure={failure} />
        <Button title="Open a backup file" isBusy={isRunning} onPress={openFile} />
      </DestinationCard>
      <DestinationCard
        icon="cloud-lock-outline"
        title={drive ? getDriveHost(drive.url) : 'Nextcloud or another WebDAV drive'}
        subtitle={drive ? `Connected as ${drive.username}` : 'The drive that you backed up to'}
      >
        <Button
          title={drive ? 'Restore from this drive' : 'Connect a drive'}
          isDisabled={isRunning}
          onPress={drive ? () => navigation.navigate('RestoreBackup') : openConnectScreen}
        />
      </DestinationCard>
    </Screen>
  );
};

export default RestoreSourceScreen;
