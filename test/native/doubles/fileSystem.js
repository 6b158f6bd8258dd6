// A double of @dr.pogodin/react-native-fs and of blob-util's fs.slice, on a temporary directory.
import nodeFs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createNativeError} from './platforms';

const rootDirectory = nodeFs.mkdtempSync(path.join(os.tmpdir(), 'nearkeep-'));

export const DocumentDirectoryPath = `${rootDirectory}/documents`;
export const CachesDirectoryPath = `${rootDirectory}/cache`;
export const LibraryDirectoryPath = `${rootDirectory}/library`;
export const TemporaryDirectoryPath = `${rootDirectory}/tmp`;

export const disk = {};

export const resetDisk = platform => {
  Object.assign(disk, {os: platform.os, isFull: false, backupExclusions: []});
  [DocumentDirectoryPath, CachesDirectoryPath, TemporaryDirectoryPath].forEach(directory =>
    nodeFs.mkdirSync(directory, {recursive: true}),
  );
};

afterEach(() => nodeFs.rmSync(rootDirectory, {recursive: true, force: true}));

const readRange = (filePath, position, length) => {
  const buffer = Buffer.alloc(length);
  const descriptor = nodeFs.openSync(filePath);
  const byteCount = nodeFs.readSync(descriptor, buffer, 0, length, position);
  nodeFs.closeSync(descriptor);
  return buffer.subarray(0, byteCount);
};

const createWriter = flag => async (filePath, text, encoding) => {
  if (disk.isFull) {
    throw disk.os === 'ios'
      ? createNativeError('ENOENT', `ENOENT: no such file or directory, open '${filePath}'`)
      : createNativeError('RNFS', 'write failed: ENOSPC (No space left on device)');
  }
  nodeFs.writeFileSync(filePath, text, {encoding, flag});
};

export const writeFile = createWriter('w');
export const appendFile = createWriter('a');
export const exists = async filePath => nodeFs.existsSync(filePath);
export const stat = async filePath => ({size: nodeFs.statSync(filePath).size});
export const unlink = async filePath => nodeFs.rmSync(filePath, {recursive: true});
export const readFile = async (filePath, encoding) => nodeFs.readFileSync(filePath, encoding);
export const getFSInfo = async () => ({totalSpace: 9000, freeSpace: 4000, freeSpaceEx: 7000});

export const mkdir = async (directory, options = {}) => {
  nodeFs.mkdirSync(directory, {recursive: true});
  if (options.NSURLIsExcludedFromBackupKey) {
    disk.backupExclusions.push(directory);
  }
};

export const readDir = async directory =>
  nodeFs.readdirSync(directory).map(name => {
    const stats = nodeFs.statSync(`${directory}/${name}`);
    return {name, size: stats.size, isDirectory: () => stats.isDirectory()};
  });

export const read = async (filePath, length, position, encoding) => {
  if (disk.os === 'ios') {
    return readRange(filePath, position, length || nodeFs.statSync(filePath).size).toString(
      encoding,
    );
  }
  // Kotlin's Double.toInt saturates, and InputStream.read returns -1 at the end of the file.
  const bytes = readRange(filePath, Math.min(position, 2 ** 31 - 1), length);
  if (bytes.length === 0 && length > 0) {
    throw createNativeError('RNFS', 'length=-1');
  }
  return bytes.toString(encoding);
};

export const moveFile = async (sourcePath, destinationPath) => {
  if (disk.os === 'ios' && nodeFs.existsSync(destinationPath)) {
    throw createNativeError('NSCocoaErrorDomain:516', 'An item with the same name already exists');
  }
  nodeFs.renameSync(sourcePath, destinationPath);
};

export const slice = async (sourcePath, destinationPath, start, end) =>
  nodeFs.writeFileSync(destinationPath, readRange(sourcePath, start, end - start));
