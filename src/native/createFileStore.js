import * as fs from '@dr.pogodin/react-native-fs';
import {Buffer} from 'buffer';
import BlobUtil from 'react-native-blob-util';
import {CodedError} from '../domain/CodedError';
import {getTemporaryPath} from '../storage/temporaryFiles';
import {convertDiskFullError} from './convertDiskFullError';
import {toFileUri} from './fileUri';

const MAX_INT32 = 2 ** 31 - 1;

const decodeBase64 = text => new Uint8Array(Buffer.from(text, 'base64'));

const getParentDirectory = path => path.slice(0, path.lastIndexOf('/'));

const remove = async path => {
  try {
    await fs.unlink(path);
  } catch (error) {
    // unlink rejects an absent path, with a different code on each platform.
    if (await fs.exists(path)) {
      throw error;
    }
  }
};

export const createFileStore = ({platform, crypto}) => {
  // On Android, fs.read truncates its position to 32 bits.
  const readSlice = async (path, offset, byteCount) => {
    const slicePath = getTemporaryPath(fs.CachesDirectoryPath, crypto.randomUuid());
    try {
      await BlobUtil.fs.slice(path, slicePath, offset, offset + byteCount);
      return await fs.readFile(slicePath, 'base64');
    } finally {
      await remove(slicePath);
    }
  };

  const readRange = async (path, range) => {
    const {size} = await fs.stat(path);
    const byteCount = Math.min(range.byteCount, size - range.offset);
    // Android rejects a read at the end of the file, and iOS reads the whole file for length 0.
    if (byteCount <= 0) {
      return '';
    }
    return platform.os === 'android' && range.offset > MAX_INT32
      ? readSlice(path, range.offset, byteCount)
      : fs.read(path, byteCount, range.offset, 'base64');
  };

  const createWriter = writeFile => async (path, bytes) => {
    try {
      await writeFile(path, Buffer.from(bytes).toString('base64'), 'base64');
    } catch (error) {
      // On iOS the library discards the cause. A write into an existing directory of the app's
      // own container fails only for lack of space.
      if (platform.os === 'ios' && (await fs.exists(getParentDirectory(path)))) {
        throw new CodedError('DISK_FULL', `No space for ${bytes.length} bytes in ${path}`);
      }
      throw convertDiskFullError(error);
    }
  };

  return {
    documentDirectory: fs.DocumentDirectoryPath,
    cacheDirectory: fs.CachesDirectoryPath,
    getUri: toFileUri,

    makeDirectory: path => fs.mkdir(path, {NSURLIsExcludedFromBackupKey: true}),

    listDirectory: async path => {
      const entries = (await fs.exists(path)) ? await fs.readDir(path) : [];
      return entries.map(({name, size, isDirectory}) => ({
        name,
        byteCount: size,
        isDirectory: isDirectory(),
      }));
    },

    getByteCount: async path => ((await fs.exists(path)) ? (await fs.stat(path)).size : null),

    readBytes: async (path, range) =>
      decodeBase64(await (range ? readRange(path, range) : fs.readFile(path, 'base64'))),

    writeBytes: createWriter(fs.writeFile),
    appendBytes: createWriter(fs.appendFile),

    move: async (sourcePath, destinationPath) => {
      // iOS rejects an existing destination. The destination is kept if the source is absent.
      if (platform.os === 'ios' && (await fs.exists(sourcePath))) {
        await remove(destinationPath);
      }
      await fs.moveFile(sourcePath, destinationPath);
    },

    remove,

    getFreeByteCount: async () => (await fs.getFSInfo()).freeSpace,
  };
};
