import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {createGallery} from '../../src/native/createGallery';
import {createNativeError} from './doubles/platforms';

jest.mock('@react-native-camera-roll/camera-roll', () => ({CameraRoll: {saveAsset: jest.fn()}}));

test('saves an image once, by its URI', async () => {
  CameraRoll.saveAsset.mockReset().mockResolvedValue(null);
  await createGallery().saveImage('/poster.png');
  expect(CameraRoll.saveAsset.mock.calls).toEqual([['file:///poster.png', {type: 'photo'}]]);
});

test.each([
  ['a failed save', 'E_UNABLE_TO_SAVE'],
  ['a refused permission', 'E_PHOTO_LIBRARY_AUTH_DENIED'],
])('rejects on %s', async (_, code) => {
  CameraRoll.saveAsset.mockRejectedValue(createNativeError(code));
  await expect(createGallery().saveImage('/poster.png')).rejects.toThrow(code);
});
