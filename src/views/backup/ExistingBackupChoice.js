import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';

import {separateBackupChosen} from '../../redux/backup/slice';
import Banner from '../components/Banner';
import Button from '../components/Button';
import {useTimeFormat} from '../hooks/useTimeFormat';
import {useBackUp} from './useBackUp';

/** `failure` has the code OTHER_BACKUP or OTHER_WRITER. */
const ExistingBackupChoice = ({failure: {code, details}}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const backUp = useBackUp();
  const {formatDate} = useTimeFormat();
  const dateText = details.createdAt ? ` from ${formatDate(details.createdAt, 'medium')}` : '';

  const startSeparateBackup = () => {
    dispatch(separateBackupChosen());
    if (code === 'OTHER_WRITER') {
      // A separate directory needs a new key, and the phone does not keep the passphrase.
      navigation.navigate('BackupPassphrase', {destination: 'drive'});
    } else {
      backUp('drive');
    }
  };

  return (
    <>
      <Banner
        icon="cloud-question-outline"
        title="This drive already has a backup"
        message={`Restore the backup${dateText} to this phone, or leave it as it is and start a separate one.`}
      />
      <Button title="Restore that backup" onPress={() => navigation.navigate('RestoreBackup')} />
      <Button title="Start a separate backup" variant="tonal" onPress={startSeparateBackup} />
    </>
  );
};

export default ExistingBackupChoice;
