import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {selectHasPassphrase, selectOperation} from '../../redux/backup/selectors';
import Button from '../components/Button';
import TransferProgress from './TransferProgress';
import {useBackUp} from './useBackUp';

/** Starts a backup to `destination`, after asking for a passphrase if there is none. */
const BackUpButton = ({destination, title, progressTitle}) => {
  const navigation = useNavigation();
  const backUp = useBackUp();
  const operation = useSelector(selectOperation);
  const hasPassphrase = useSelector(selectHasPassphrase);

  if (operation === destination) {
    return <TransferProgress title={progressTitle} />;
  }

  const startBackup = () =>
    hasPassphrase ? backUp(destination) : navigation.navigate('BackupPassphrase', {destination});

  return <Button title={title} isDisabled={operation !== null} onPress={startBackup} />;
};

export default BackUpButton;
