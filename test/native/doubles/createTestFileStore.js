import nodeCrypto from 'node:crypto';
import {createCrypto} from '../../../src/native/createCrypto';
import {createFileStore} from '../../../src/native/createFileStore';
import {resetDisk} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystem'));
jest.mock('react-native-blob-util', () => ({fs: require('./fileSystem')}));

/** Returns the real file store adapter on an empty disk, with the services that it needs. */
export const createTestFileStore = platform => {
  resetDisk(platform);
  const crypto = createCrypto(nodeCrypto);
  return {platform, crypto, fileStore: createFileStore({platform, crypto})};
};
