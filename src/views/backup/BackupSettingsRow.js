import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {selectFailure, selectOperation} from '../../redux/backup/selectors';
import ListRow from '../components/ListRow';
import {useLastBackupText} from './useLastBackupText';

const selectStatusText = state => {
  if (selectOperation(state) === 'drive' || selectOperation(state) === 'file') {
    return 'Backing up';
  }
  return selectFailure(state, 'drive') && 'The last backup didn’t finish';
};

const BackupSettingsRow = () => {
  const navigation = useNavigation();
  const statusText = useSelector(selectStatusText);
  const lastBackupText = useLastBackupText();

  return (
    <ListRow
      icon="cloud-lock-outline"
      title="Backup"
      subtitle={statusText ?? lastBackupText}
      onPress={() => navigation.navigate('Backup')}
    />
  );
};

export default BackupSettingsRow;
