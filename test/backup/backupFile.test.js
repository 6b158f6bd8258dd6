import {readFileSync} from 'node:fs';
import nodeCrypto from 'node:crypto';
import {CHUNK_BYTE_COUNT} from '../../src/backup/chunks';
import {createCrypto} from '../../src/native/createCrypto';
import {pickBackupFile} from '../../src/redux/backup/restoreThunks';
import {selectLastBackup} from '../../src/redux/backup/selectors';
import {TEST_START_TIME_MS} from '../factories/createTestApp';
import {
  backUp,
  createAppWithHistory,
  createBackupApp,
  deletePhoto,
  readUserData,
  restore,
  saveFile,
} from './backupApp';

const FIXTURE_PATH = `${__dirname}/../fixtures/backup/version1`;

const restoreOnFreshInstall = async (fileBytes, {services, ...options} = {}) => {
  const app = await createBackupApp({isOnboarded: false, services});
  await restore(app, {fileBytes, ...options});
  return app;
};

const writeUint32 = (bytes, offset, value) => {
  const copy = Buffer.from(bytes);
  copy.writeUInt32BE(value, offset);
  return copy;
};

test('the passphrase alone restores a file on a fresh install', async () => {
  const {app} = await createAppWithHistory({photoByteCounts: [0, 100, 2.5 * CHUNK_BYTE_COUNT]});
  const freshApp = await restoreOnFreshInstall(await saveFile(app));
  expect(await readUserData(freshApp)).toEqual(await readUserData(app));
});

test('the committed version 1 fixture restores', async () => {
  const {passphrase, data} = JSON.parse(readFileSync(`${FIXTURE_PATH}.json`, 'utf8'));
  const app = await restoreOnFreshInstall(readFileSync(`${FIXTURE_PATH}.nearkeep`), {
    passphrase,
    services: {crypto: createCrypto(nodeCrypto)},
  });
  expect(await readUserData(app)).toMatchObject(data);
});

test('a saved file counts as the last backup, and leaves no copy on the phone', async () => {
  const {app} = await createAppWithHistory({photoByteCounts: []});
  await saveFile(app);
  expect(app.fakes.documentPicker.savedFiles[0].fileName).toBe(
    'Nearkeep backup 2026-10-17.nearkeep',
  );
  expect(selectLastBackup(app.getState())).toEqual({
    createdAt: TEST_START_TIME_MS,
    destination: 'file',
  });
  expect(app.fakes.fileStore.files.size).toBe(0);
});

test('a dismissed picker does not count as a backup', async () => {
  const {app} = await createAppWithHistory();
  app.fakes.documentPicker.saveFile = async () => false;
  expect(await backUp(app, 'file')).toBe('CANCELED');
  expect(selectLastBackup(app.getState())).toBeNull();
});

test('a full phone fails with DISK_FULL and leaves no partial file', async () => {
  const {app} = await createAppWithHistory({photoByteCounts: [5000]});
  app.fakes.fileStore.capacityByteCount = 8000;
  expect(await backUp(app, 'file')).toBe('DISK_FULL');
  expect(app.fakes.fileStore.files.size).toBe(1);
});

test('a photo that is deleted while the file is written is left out of it', async () => {
  const {app, moment, photos} = await createAppWithHistory();
  const {fileStore} = app.fakes;
  const {appendBytes} = fileStore;
  fileStore.appendBytes = async (...args) => {
    fileStore.appendBytes = appendBytes;
    await deletePhoto(app, moment, photos[0]);
    return appendBytes(...args);
  };
  const freshApp = await restoreOnFreshInstall(await saveFile(app));
  expect(await readUserData(freshApp)).toEqual(await readUserData(app));
});

test('a file that is cut within its media offers the rest', async () => {
  const {app} = await createAppWithHistory();
  const confirmPartialRestore = jest.fn(() => true);
  const fileBytes = (await saveFile(app)).subarray(0, -1);
  const freshApp = await restoreOnFreshInstall(fileBytes, {confirmPartialRestore});
  expect(confirmPartialRestore).toHaveBeenCalledWith(1);
  expect(freshApp.listMoments()[1].media).toHaveLength(1);
});

test.each([
  ['an empty file', () => new Uint8Array(), 'NOT_A_BACKUP'],
  ['a JPEG', () => Buffer.from('ffd8ffe000104a464946', 'hex'), 'NOT_A_BACKUP'],
  ['a file cut within its header', bytes => bytes.subarray(0, 20), 'DAMAGED'],
  ['a file cut within its commit', bytes => bytes.subarray(0, 100), 'DAMAGED'],
  ['a file cut within its shards', bytes => bytes.subarray(0, 1000), 'DAMAGED'],
  ['a newer version', bytes => writeUint32(bytes, 8, 2), 'NEWER_VERSION'],
  ['599,999 iterations', bytes => writeUint32(bytes, 12, 599_999), 'DAMAGED'],
  ['10,000,001 iterations', bytes => writeUint32(bytes, 12, 10_000_001), 'DAMAGED'],
  ['a commit of 4 GB', bytes => writeUint32(bytes, 40, 4e9), 'DAMAGED'],
])('%s is refused', async (title, damage, code) => {
  const {app} = await createAppWithHistory();
  const fileBytes = damage(await saveFile(app));
  await expect(restoreOnFreshInstall(fileBytes)).rejects.toMatchObject({code});
});

test('the copy of a file that is not a backup is deleted at once', async () => {
  const app = await createBackupApp();
  app.fakes.documentPicker.nextFileBytes = Buffer.from('A shopping list');
  await expect(app.dispatch(pickBackupFile())).rejects.toMatchObject({code: 'NOT_A_BACKUP'});
  expect(app.fakes.fileStore.files.size).toBe(0);
});
