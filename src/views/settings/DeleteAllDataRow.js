import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {deleteAllData} from '../../redux/session/thunks';
import ConfirmDialog from '../components/ConfirmDialog';
import ListRow from '../components/ListRow';

const DeleteAllDataRow = () => {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmDeletion = async () => {
    try {
      await dispatch(deleteAllData());
    } finally {
      // The toast for a failure would be behind the dialog.
      setIsConfirming(false);
    }
  };

  return (
    <>
      <ListRow
        isDestructive
        icon="trash-can-outline"
        title="Delete all data"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="trash-can-outline"
        title="Delete all data?"
        message="Every connection, moment, note, photo and clip is deleted from this phone. This can’t be undone. A backup on your drive or in a file stays where it is."
        confirmTitle="Delete everything"
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default DeleteAllDataRow;
