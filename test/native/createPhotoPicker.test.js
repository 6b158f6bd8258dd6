import nodeFs from 'node:fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {createPhotoPicker} from '../../src/native/createPhotoPicker';
import {createTestFileStore} from './doubles/createTestFileStore';
import {TemporaryDirectoryPath} from './doubles/fileSystem';
import {ANDROID} from './doubles/platforms';

jest.mock('@dr.pogodin/react-native-fs', () => require('./doubles/fileSystem'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const createPicker = (cameraStatus = 'granted') =>
  createPhotoPicker({
    ...createTestFileStore(ANDROID),
    permissions: {check: async () => cameraStatus},
  });

beforeEach(() => {
  const response = {assets: [{uri: 'file:///cache/a%20b.jpg'}]};
  [launchCamera, launchImageLibrary].forEach(launch =>
    launch.mockReset().mockResolvedValue(response),
  );
});

test('returns plain paths', async () => {
  expect(await createPicker().pickFromGallery(3)).toEqual([{path: '/cache/a b.jpg'}]);
});

test.each([
  ['pickFromGallery', launchImageLibrary],
  ['takePhoto', launchCamera],
])('%s asks for a resized, re-encoded photo', async (method, launch) => {
  await createPicker()[method](1);
  expect(launch.mock.calls[0][0]).toMatchObject({
    maxWidth: 2560,
    maxHeight: 2560,
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
});

test('a maxCount of 0 selects nothing', async () => {
  expect(await createPicker().pickFromGallery(0)).toEqual([]);
});

test('returns no photos if dismissed', async () => {
  launchCamera.mockResolvedValue({didCancel: true});
  expect(await createPicker().takePhoto()).toEqual([]);
});

test.each([
  ['camera_unavailable', {code: 'CAMERA_UNAVAILABLE'}],
  ['permission', {code: 'PERMISSION_DENIED'}],
  ['others', {name: 'Error'}],
])('rejects if the library resolves with errorCode %s', async (errorCode, expectedError) => {
  launchCamera.mockResolvedValue({errorCode});
  await expect(createPicker().takePhoto()).rejects.toMatchObject(expectedError);
});

test('does not launch the camera without its permission', async () => {
  await expect(createPicker('denied').takePhoto()).rejects.toMatchObject({
    code: 'PERMISSION_DENIED',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});

test("clearCache deletes only the picker's files", async () => {
  const picker = createPicker();
  ['rn_image_picker_lib_temp_1.heic', '0B0F6F0E-3F57-4F0C-9D53-6F3C1C7F8A11.jpg', 'a.png'].forEach(
    name => nodeFs.writeFileSync(`${TemporaryDirectoryPath}/${name}`, ''),
  );
  await picker.clearCache();
  expect(nodeFs.readdirSync(TemporaryDirectoryPath)).toEqual(['a.png']);
});
