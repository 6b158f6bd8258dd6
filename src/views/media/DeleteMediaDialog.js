import {useDispatch} from 'react-redux';

import {removeMedia} from '../../redux/media/thunks';
import ConfirmDialog from '../components/ConfirmDialog';
import {useToast} from '../hooks/useToast';

const TEXTS = {
  photo: {
    message: 'It’s removed from Nearkeep for good. A copy in your gallery stays there.',
    toast: 'Photo deleted',
  },
  clip: {message: 'It’s removed from Nearkeep for good.', toast: 'Clip deleted'},
};

const DeleteMediaDialog = ({momentId, media, onClose}) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {message, toast} = TEXTS[media.kind];

  const deleteMedia = () => {
    onClose();
    showToast(toast);
    return dispatch(removeMedia(momentId, media.id));
  };

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      icon="trash-can-outline"
      title={`Delete this ${media.kind}?`}
      message={message}
      confirmTitle="Delete"
      onConfirm={deleteMedia}
      onCancel={onClose}
    />
  );
};

export default DeleteMediaDialog;
