import nodeFs from 'node:fs';
import path from 'node:path';
import {captureRef} from 'react-native-view-shot';
import {createViewCapture} from '../../src/native/createViewCapture';
import {createTestFileStore} from './doubles/createTestFileStore';
import {CachesDirectoryPath, TemporaryDirectoryPath} from './doubles/fileSystem';
import {ANDROID, IOS} from './doubles/platforms';

jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

describe.each([ANDROID, IOS])('on $os', platform => {
  const captureView = () =>
    createViewCapture(createTestFileStore(platform)).captureView({}, {widthPx: 60, heightPx: 90});

  // The default unit is points on iOS. Android returns a URI, and iOS a path.
  beforeEach(() =>
    captureRef.mockImplementation(async (_, {width, height, sizeUnit}) => {
      const scale = platform.os === 'ios' && sizeUnit !== 'px' ? 3 : 1;
      const capturePath = `${TemporaryDirectoryPath}/capture.png`;
      nodeFs.writeFileSync(capturePath, `${width * scale}x${height * scale}`);
      return platform.os === 'ios' ? capturePath : `file://${capturePath}`;
    }),
  );

  test('captures at the size in pixels', async () => {
    expect(nodeFs.readFileSync(await captureView(), 'utf8')).toBe('60x90');
  });

  test('moves the capture into the internal cache', async () => {
    expect(path.dirname(await captureView())).toBe(CachesDirectoryPath);
    expect(nodeFs.readdirSync(TemporaryDirectoryPath)).toEqual([]);
  });
});
