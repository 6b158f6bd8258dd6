import Share from 'react-native-share';
import {createSharing} from '../../src/native/createSharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const mockShareSheet = isAccepted =>
  Share.open.mockImplementation(async ({failOnCancel = true}) => {
    if (!isAccepted && failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: isAccepted};
  });

test('shares a file by its URI', async () => {
  mockShareSheet(true);
  expect(await createSharing().shareFile({path: '/a b.png', mimeType: 'image/png'})).toBe(true);
  expect(Share.open.mock.lastCall[0]).toMatchObject({url: 'file:///a%20b.png', type: 'image/png'});
});

test('resolves false if dismissed', async () => {
  mockShareSheet(false);
  expect(await createSharing().shareText('Join me')).toBe(false);
});
