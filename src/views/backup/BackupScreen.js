import {useSelector} from 'react-redux';

import {selectHasPassphrase, selectOperation} from '../../redux/backup/selectors';
import ListCard from '../components/ListCard';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import SectionLabel from '../components/SectionLabel';
import BackupStatus from './BackupStatus';
import DriveBackupCard from './DriveBackupCard';
import FileBackupCard from './FileBackupCard';

const BackupScreen = ({navigation}) => {
  const hasPassphrase = useSelector(selectHasPassphrase);
  const isBusy = useSelector(selectOperation) !== null;

  return (
    <Screen title="Backup">
      <BackupStatus />
      <SectionLabel>Back up to</SectionLabel>
      <FileBackupCard />
      <DriveBackupCard />
      <SectionLabel>Passphrase and restore</SectionLabel>
      <ListCard>
        <ListRow
          icon="key-outline"
          title={hasPassphrase ? 'Change passphrase' : 'Set a passphrase'}
          subtitle="It can’t be recovered"
          isDisabled={isBusy}
          onPress={() => navigation.navigate('BackupPassphrase')}
        />
        <ListRow
          icon="backup-restore"
          title="Restore"
          subtitle="From a backup file or your drive"
          isDisabled={isBusy}
          onPress={() => navigation.navigate('Restore')}
        />
      </ListCard>
    </Screen>
  );
};

export default BackupScreen;
