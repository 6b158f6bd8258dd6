import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectPreviousSalts} from '../../redux/backup/selectors';
import {deletePreviousBackups, keepPreviousBackups} from '../../redux/backup/setupThunks';
import Banner from '../components/Banner';
import ConfirmDialog from '../components/ConfirmDialog';
import {useToast} from '../hooks/useToast';
import FailureBanner from './FailureBanner';
import {useBackupTask} from './useBackupTask';

/** Offers to delete the backup that an earlier passphrase still opens. */
const PreviousBackupNotice = () => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const hasPreviousBackup = useSelector(selectPreviousSalts).length > 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const {runTask, failure} = useBackupTask();

  if (!hasPreviousBackup) {
    return null;
  }

  const confirmDeletion = async () => {
    await runTask(deletePreviousBackups(), () => showToast('Old backup deleted'));
    setIsConfirming(false);
  };

  return (
    <>
      <FailureBanner failure={failure} />
      <Banner
        tone="primary"
        icon="key-remove"
        message="Your old passphrase still opens an older backup on this drive."
        actionTitle="Delete the old backup"
        onAction={() => setIsConfirming(true)}
        onDismiss={() => dispatch(keepPreviousBackups())}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="delete-outline"
        title="Delete the old backup?"
        message="This can’t be undone. The backup with your new passphrase stays."
        confirmTitle="Delete"
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default PreviousBackupNotice;
