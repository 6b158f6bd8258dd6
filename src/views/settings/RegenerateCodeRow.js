import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {regenerateCode} from '../../redux/profile/thunks';
import ConfirmDialog from '../components/ConfirmDialog';
import ListRow from '../components/ListRow';
import {useToast} from '../hooks/useToast';

const RegenerateCodeRow = () => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmRegeneration = () => {
    dispatch(regenerateCode());
    setIsConfirming(false);
    showToast('You have a new code');
  };

  return (
    <>
      <ListRow icon="qrcode" title="Regenerate my code" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="qrcode"
        title="Make a new code?"
        message="Connections that are still pending are dropped. Everyone you’re already connected with stays connected."
        confirmTitle="Make a new code"
        onConfirm={confirmRegeneration}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default RegenerateCodeRow;
