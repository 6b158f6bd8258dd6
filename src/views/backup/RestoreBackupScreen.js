import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {discardBackupFile} from '../../redux/backup/restoreThunks';
import BackupChoiceStep from './BackupChoiceStep';
import UnlockStep from './UnlockStep';

/** Restores the file at the parameter `filePath` or, without it, a backup on the drive. */
const RestoreBackupScreen = ({navigation, route}) => {
  const dispatch = useDispatch();
  // The backups hold their keys, so they stay out of Redux and out of route parameters.
  const [backups, setBackups] = useState(null);
  const filePath = route.params?.filePath;

  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        () => filePath && dispatch(discardBackupFile(filePath)),
      ),
    [navigation, dispatch, filePath],
  );

  return backups ? (
    <BackupChoiceStep backups={backups} />
  ) : (
    <UnlockStep filePath={filePath} onUnlock={setBackups} />
  );
};

export default RestoreBackupScreen;
