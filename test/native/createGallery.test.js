import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {createGallery} from '../../src/native/createGallery';
import {createNativeError} from './doubles/platforms';

jest.mock('@react-native-camera-roll/camera-roll', () => ({CameraRoll: {saveAsset: jest.fn()}}));

test('saves once and succeeds if iOS cannot read the saved image back', async () => {
  const error = createNativeError('E_UNABLE_TO_SAVE', 'Unknown error', {domain: 'RCTErrorDomain'});
  CameraRoll.saveAsset.mockReset().mockRejectedValue(error);
  await createGallery().saveImage('/poster.png');
  expect(CameraRoll.saveAsset.mock.calls).toEqual([['file:///poster.png', {type: 'photo'}]]);
});

test.each([
  ['a failed save on iOS', 'E_UNABLE_TO_SAVE', 'PHPhotosErrorDomain'],
  ['a failed save on Android', 'E_UNABLE_TO_SAVE', undefined],
  ['a refused permission', 'E_PHOTO_LIBRARY_AUTH_DENIED', 'RCTErrorDomain'],
])('rejects on %s', async (_, code, domain) => {
  CameraRoll.saveAsset.mockRejectedValue(createNativeError(code, code, {domain}));
  await expect(createGallery().saveImage('/poster.png')).rejects.toThrow(code);
});
