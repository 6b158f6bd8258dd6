import {TemporaryDirectoryPath} from '@dr.pogodin/react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {CodedError} from '../domain/CodedError';
import {toPath} from './fileUri';

const MAX_SIDE_PX = 2560;

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PX,
  maxHeight: MAX_SIDE_PX,
  // A quality below 1 forces re-encoding, also of a photo that needs no resizing.
  quality: 0.8,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

const ERROR_CODES = {camera_unavailable: 'CAMERA_UNAVAILABLE', permission: 'PERMISSION_DENIED'};

// Android's files, which include full-size originals, have a prefix. iOS names each with a UUID.
const TEMPORARY_FILE_PATTERN = /^rn_image_picker_lib_temp_|^[0-9A-F-]{36}\.(jpg|png|gif)$/;

// The library resolves on errors and on cancellation.
const readResponse = ({errorCode, errorMessage, assets = []}) => {
  if (errorCode) {
    const message = `Image picker error ${errorCode}: ${errorMessage}`;
    const code = ERROR_CODES[errorCode];
    throw code ? new CodedError(code, message) : new Error(message);
  }
  return assets.map(({uri}) => ({path: toPath(uri)}));
};

export const createPhotoPicker = ({fileStore, permissions}) => ({
  // The library reads a selectionLimit of 0 as unlimited.
  pickFromGallery: async maxCount =>
    maxCount < 1
      ? []
      : readResponse(await launchImageLibrary({...PHOTO_OPTIONS, selectionLimit: maxCount})),

  takePhoto: async () => {
    // Without the permission, Android reports the code 'others' and iOS shows a black preview.
    if ((await permissions.check('camera')) !== 'granted') {
      throw new CodedError('PERMISSION_DENIED', 'takePhoto requires the camera permission');
    }
    return readResponse(await launchCamera(PHOTO_OPTIONS));
  },

  clearCache: async () => {
    for (const {name} of await fileStore.listDirectory(TemporaryDirectoryPath)) {
      if (TEMPORARY_FILE_PATTERN.test(name)) {
        await fileStore.remove(`${TemporaryDirectoryPath}/${name}`);
      }
    }
  },
});
