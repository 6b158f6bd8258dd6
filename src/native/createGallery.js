import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {toFileUri} from './fileUri';

// With add-only access, iOS saves the image and then rejects because it cannot read it back.
// That rejection has no NSError, so it has React Native's default domain. A failed save has one.
const isReadBackError = ({code, domain}) =>
  code === 'E_UNABLE_TO_SAVE' && domain === 'RCTErrorDomain';

export const createGallery = () => ({
  saveImage: async path => {
    try {
      await CameraRoll.saveAsset(toFileUri(path), {type: 'photo'});
    } catch (error) {
      if (!isReadBackError(error)) {
        throw error;
      }
    }
  },
});
