import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {getDriveHost} from '../../backup/webdav/address';
import {selectDrive, selectFailure, selectHasPassphrase} from '../../redux/backup/selectors';
import Button from '../components/Button';
import BackUpButton from './BackUpButton';
import DailyBackupRow from './DailyBackupRow';
import DestinationCard from './DestinationCard';
import DisconnectDriveRow from './DisconnectDriveRow';
import ExistingBackupChoice from './ExistingBackupChoice';
import FailureBanner from './FailureBanner';
import PreviousBackupNotice from './PreviousBackupNotice';

const DriveBackupCard = () => {
  const navigation = useNavigation();
  const drive = useSelector(selectDrive);
  const hasPassphrase = useSelector(selectHasPassphrase);
  const failure = useSelector(state => selectFailure(state, 'drive'));
  const openConnectScreen = () => navigation.navigate('ConnectDrive');

  if (!drive) {
    return (
      <DestinationCard
        icon="cloud-lock-outline"
        title="Nextcloud or another WebDAV drive"
        subtitle="Sends only what’s new, daily if you like"
      >
        <Button title="Connect a drive" onPress={openConnectScreen} />
      </DestinationCard>
    );
  }

  const needsChoice = failure?.code === 'OTHER_BACKUP' || failure?.code === 'OTHER_WRITER';

  return (
    <DestinationCard
      icon="cloud-lock-outline"
      title={getDriveHost(drive.url)}
      subtitle={`Connected as ${drive.username}`}
      rows={[
        hasPassphrase && <DailyBackupRow key="daily" />,
        <DisconnectDriveRow key="disconnect" />,
      ]}
    >
      {needsChoice ? (
        <ExistingBackupChoice failure={failure} />
      ) : (
        <>
          <FailureBanner failure={failure} onReconnect={openConnectScreen} />
          <PreviousBackupNotice />
          <BackUpButton destination="drive" title="Back up now" progressTitle="Backing up" />
        </>
      )}
    </DestinationCard>
  );
};

export default DriveBackupCard;
