import {Buffer} from 'buffer';
import {CodedError} from '../../src/domain/CodedError';

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

const isInside = (path, directory) => path.startsWith(`${directory}/`);

/** An in-memory file system. `files` maps paths to bytes; lower `capacityByteCount` to fill it. */
export const createFakeFileStore = ({rootDirectory = '/phone'} = {}) => {
  const documentDirectory = `${rootDirectory}/documents`;
  const cacheDirectory = `${rootDirectory}/cache`;
  const files = new Map();
  const directories = new Set([documentDirectory, cacheDirectory]);

  const countFreeBytes = () =>
    [...files.values()].reduce((count, bytes) => count - bytes.length, fileStore.capacityByteCount);

  const readFile = path => {
    if (!files.has(path)) {
      throw new Error(`File ${path} does not exist`);
    }
    return files.get(path);
  };

  const setFile = (path, bytes) => {
    if (!directories.has(getParentPath(path))) {
      throw new Error(`Directory of ${path} does not exist`);
    }
    files.set(path, bytes);
  };

  // A write to a full disk leaves a truncated file, as on a phone.
  const writeFile = (path, bytes) => {
    files.delete(path);
    const freeByteCount = Math.max(countFreeBytes(), 0);
    setFile(path, new Uint8Array(bytes.subarray(0, freeByteCount)));
    if (bytes.length > freeByteCount) {
      throw new CodedError('DISK_FULL', `${bytes.length} bytes exceed ${freeByteCount} free bytes`);
    }
  };

  const fileStore = {
    files,
    directories,
    capacityByteCount: 64e9,
    documentDirectory,
    cacheDirectory,
    getUri: path => `file://${path}`,
    makeDirectory: async path => {
      for (let directory = path; directory !== ''; directory = getParentPath(directory)) {
        directories.add(directory);
      }
    },
    listDirectory: async directory =>
      [...directories, ...files.keys()]
        .filter(path => getParentPath(path) === directory)
        .map(path => ({
          name: path.slice(directory.length + 1),
          byteCount: files.get(path)?.length ?? 0,
          isDirectory: directories.has(path),
        })),
    getByteCount: async path => files.get(path)?.length ?? null,
    readBytes: async (path, {offset = 0, byteCount = Infinity} = {}) =>
      readFile(path).slice(offset, offset + byteCount),
    writeBytes: async (path, bytes) => writeFile(path, bytes),
    appendBytes: async (path, bytes) =>
      writeFile(path, Buffer.concat([files.get(path) ?? new Uint8Array(), bytes])),
    move: async (sourcePath, destinationPath) => {
      setFile(destinationPath, readFile(sourcePath));
      files.delete(sourcePath);
    },
    remove: async removedPath => {
      for (const path of [...directories, ...files.keys()]) {
        if (path === removedPath || isInside(path, removedPath)) {
          files.delete(path);
          directories.delete(path);
        }
      }
    },
    getFreeByteCount: async () => countFreeBytes(),
  };
  return fileStore;
};
