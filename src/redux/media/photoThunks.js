import {CodedError} from '../../domain/CodedError';
import {sanitizePhoto} from '../../domain/images/sanitizePhoto';
import {selectMoment} from '../moments/selectors';
import {getExistingMediaPath} from './getExistingMediaPath';
import {photoImportEnded, photoImportProgressed} from './photoImportSlice';
import {selectPhotoImport} from './selectors';
import {attachMedia, requireFreeSlots} from './thunks';

// An import ends by clearing the picker's shared cache, so none starts while files are being stored.
// An open picker does not count: on Android it never resolves if the task is closed meanwhile.
const runImport =
  ({source, maxCount}, importFiles) =>
  async (dispatch, getState, {photoPicker, reportError}) => {
    if (selectPhotoImport(getState())) {
      throw new CodedError('IMPORT_RUNNING', 'Another photo import is running');
    }
    try {
      return await importFiles(
        await (source === 'camera'
          ? photoPicker.takePhoto()
          : photoPicker.pickFromGallery(maxCount)),
      );
    } finally {
      await photoPicker.clearCache().catch(reportError);
      dispatch(photoImportEnded());
    }
  };

const readPhoto = async (path, {clock, crypto, fileStore}) => {
  // On iOS the picker returns a path without a file if it could not download the photo.
  const pickedBytes = await fileStore.readBytes(path).catch(error => {
    throw new CodedError('UNREADABLE_PHOTO', error.message);
  });
  const {extension, bytes} = sanitizePhoto(pickedBytes);
  const id = crypto.randomUuid();
  const fileName = `${id}.${extension}`;
  return {
    bytes,
    row: {id, kind: 'photo', fileName, byteCount: bytes.length, createdAt: clock.now()},
  };
};

/**
 * Stores one photo from `source`, 'gallery' or 'camera'. Resolves to its row, which the caller
 * saves, or to null if the picker was dismissed.
 */
export const pickPhoto = source => (dispatch, getState, services) =>
  dispatch(
    runImport({source, maxCount: 1}, async ([file]) => {
      if (!file) {
        return null;
      }
      const {row, bytes} = await readPhoto(file.path, services);
      await services.storage.writeMediaFile(row.fileName, bytes);
      return row;
    }),
  );

const attachPhotos = (momentId, files) => async (dispatch, getState, services) => {
  const errors = [];
  for (const [index, {path}] of files.entries()) {
    dispatch(photoImportProgressed({momentId, completedCount: index, totalCount: files.length}));
    try {
      const {row, bytes} = await readPhoto(path, services);
      const writeFile = () => services.storage.writeMediaFile(row.fileName, bytes);
      await dispatch(attachMedia(momentId, row, writeFile));
    } catch (error) {
      errors.push(error);
    }
  }
  return {addedCount: files.length - errors.length, errors};
};

/**
 * Adds photos from `source`, 'gallery' or 'camera'. Resolves to `{addedCount, errors}`, with one
 * error for each picked photo that was not added. Before Android 13 the picker may ignore its
 * limit, so those errors include LIMIT_REACHED.
 */
export const addPhotos = (momentId, source) => async (dispatch, getState) => {
  const maxCount = requireFreeSlots(selectMoment(getState(), momentId), 'photo');
  return dispatch(runImport({source, maxCount}, files => dispatch(attachPhotos(momentId, files))));
};

/** The caller obtains the permission. */
export const savePhotoToGallery =
  ({fileName}) =>
  async (dispatch, getState, services) => {
    await services.gallery.saveImage(await getExistingMediaPath(fileName, services));
  };
