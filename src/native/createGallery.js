import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {toFileUri} from './fileUri';

export const createGallery = () => ({
  // With the patch in patches/, iOS resolves without the asset, and needs no read access.
  saveImage: async path => {
    await CameraRoll.saveAsset(toFileUri(path), {type: 'photo'});
  },
});
