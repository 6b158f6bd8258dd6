import {useSelector} from 'react-redux';

import {selectFailure} from '../../redux/backup/selectors';
import BackUpButton from './BackUpButton';
import DestinationCard from './DestinationCard';
import FailureBanner from './FailureBanner';

const FileBackupCard = () => {
  const failure = useSelector(state => selectFailure(state, 'file'));

  return (
    <DestinationCard
      icon="file-lock-outline"
      title="iCloud Drive, Google Drive or Files"
      subtitle="One encrypted file to keep off this phone"
    >
      <FailureBanner failure={failure} />
      <BackUpButton
        destination="file"
        title="Save a backup file"
        progressTitle="Making your backup file"
      />
    </DestinationCard>
  );
};

export default FileBackupCard;
