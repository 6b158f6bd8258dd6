import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectOperation} from '../../redux/backup/selectors';
import {disconnectDrive} from '../../redux/backup/setupThunks';
import ConfirmDialog from '../components/ConfirmDialog';
import ListRow from '../components/ListRow';
import {useToast} from '../hooks/useToast';

const DisconnectDriveRow = () => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const isBusy = useSelector(selectOperation) !== null;
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmDisconnection = async () => {
    await dispatch(disconnectDrive());
    showToast('Drive disconnected');
  };

  return (
    <>
      <ListRow
        icon="link-variant-off"
        title="Disconnect drive"
        isDisabled={isBusy}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="link-variant-off"
        title="Disconnect your drive?"
        message="Nearkeep stops backing up to it and forgets its password. The backup stays on the drive."
        confirmTitle="Disconnect"
        onConfirm={confirmDisconnection}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default DisconnectDriveRow;
