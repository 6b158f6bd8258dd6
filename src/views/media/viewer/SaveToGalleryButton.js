import {useDispatch} from 'react-redux';

import {savePhotoToGallery} from '../../../redux/media/photoThunks';
import Button from '../../components/Button';
import PermissionDialog from '../../components/PermissionDialog';
import {usePermission} from '../../hooks/usePermission';
import {useToast} from '../../hooks/useToast';
import {getMediaErrorMessage} from '../errorMessages';

const FAILURE_MESSAGE = 'The photo couldn’t be saved. Check that your phone has free space.';

const SaveToGalleryButton = ({photo, style}) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {ensurePermission, dialogProps} = usePermission('gallery');

  const savePhoto = async () => {
    if (!(await ensurePermission())) {
      return;
    }
    try {
      await dispatch(savePhotoToGallery(photo));
      showToast('Saved to your gallery');
    } catch (error) {
      showToast(getMediaErrorMessage(error, FAILURE_MESSAGE));
    }
  };

  return (
    <>
      <Button
        variant="inverse"
        icon="tray-arrow-down"
        title="Save to gallery"
        onPress={savePhoto}
        style={style}
      />
      <PermissionDialog {...dialogProps} />
    </>
  );
};

export default SaveToGalleryButton;
