import {useDispatch, useSelector} from 'react-redux';

import {formatCount} from '../../../domain/format';
import {MAX_PHOTO_COUNT} from '../../../domain/media';
import {listPhotos} from '../../../domain/moments';
import {addPhotos} from '../../../redux/media/photoThunks';
import {selectPhotoImport} from '../../../redux/media/selectors';
import PermissionDialog from '../../components/PermissionDialog';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {usePermission} from '../../hooks/usePermission';
import {useToast} from '../../hooks/useToast';
import ErrorNotice from '../ErrorNotice';
import MediaSection from '../MediaSection';
import {useErrorNotice} from '../useErrorNotice';
import AddPhotosTile from './AddPhotosTile';
import ImportProgressTile from './ImportProgressTile';
import PhotoGrid from './PhotoGrid';

const getImportTitle = ({addedCount, errors}) => {
  if (addedCount === 0) {
    return 'No photo was added';
  }
  const title = `${formatCount(addedCount + errors.length, 'photo')} added`;
  return errors.length > 0 ? `Only ${addedCount} of ${title}` : title;
};

const PhotoSection = ({moment}) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const camera = usePermission('camera');
  const {showErrors, clearNotice, noticeProps} = useErrorNotice();
  const photoImport = useSelector(selectPhotoImport);
  const progress = photoImport?.momentId === moment.id ? photoImport : null;
  const photos = listPhotos(moment);

  const [importPhotos, isImporting] = useAsyncAction(async source => {
    clearNotice();
    if (source === 'camera' && !(await camera.ensurePermission())) {
      return;
    }
    const result = await dispatch(addPhotos(moment.id, source)).catch(error => ({
      addedCount: 0,
      errors: [error],
    }));
    const title = getImportTitle(result);
    // The new photos can push the notice off the screen, so a partial result is also a toast.
    if (result.addedCount > 0) {
      showToast(title);
    }
    if (result.errors.length > 0) {
      showErrors(result.errors, {title});
    }
  });

  const lastTile =
    isImporting || progress ? (
      <ImportProgressTile {...progress} />
    ) : (
      <AddPhotosTile isWide={photos.length === 0} onAdd={importPhotos} />
    );

  return (
    <MediaSection title="Photos" count={photos.length} maxCount={MAX_PHOTO_COUNT}>
      <PhotoGrid
        momentId={moment.id}
        photos={photos}
        lastTile={photos.length < MAX_PHOTO_COUNT ? lastTile : null}
      />
      <ErrorNotice {...noticeProps} />
      <PermissionDialog {...camera.dialogProps} />
    </MediaSection>
  );
};

export default PhotoSection;
