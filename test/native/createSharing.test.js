import Share from 'react-native-share';
import {createSharing} from '../../src/native/createSharing';
import {ANDROID, IOS} from './doubles/platforms';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {path: '/a b.png', mimeType: 'image/png'};

const mockShareSheet = success =>
  Share.open.mockImplementation(async ({failOnCancel = true}) => {
    if (!success && failOnCancel) {
      throw new Error('User did not share');
    }
    return {success};
  });

test('shares a file by its URI', async () => {
  mockShareSheet(true);
  expect(await createSharing({platform: IOS}).shareFile(FILE)).toBe(true);
  expect(Share.open.mock.lastCall[0]).toMatchObject({url: 'file:///a%20b.png', type: 'image/png'});
});

test('resolves false if dismissed on iOS', async () => {
  mockShareSheet(false);
  expect(await createSharing({platform: IOS}).shareText('Join me')).toBe(false);
});

test('resolves true on Android if the receiving app sets no activity result', async () => {
  mockShareSheet(false);
  expect(await createSharing({platform: ANDROID}).shareFile(FILE)).toBe(true);
});
