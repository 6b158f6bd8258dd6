import {CHUNK_BYTE_COUNT, listChunks} from '../../src/backup/chunks';
import {loadCipher} from '../../src/redux/backup/backupKey';
import {
  backUp,
  createAppWithHistory,
  createFreshApp,
  listChunkNames,
  listCommitNames,
  readDriveData,
  readUserData,
  restore,
} from './backupApp';
import {craftBackupFile} from './craftBackup';

const getRestoreErrorCode = (app, options) => restore(app, options).catch(error => error.code);

describe('on the drive', () => {
  // Both photos have two full chunks, so that exchanged objects have the expected size.
  const createBackup = async () => {
    const photoByteCounts = [2 * CHUNK_BYTE_COUNT, 2 * CHUNK_BYTE_COUNT, 100];
    const {app, drive, photos} = await createAppWithHistory({photoByteCounts});
    await backUp(app);
    const cipher = loadCipher(app.services, app.getState().backup.key);
    const findName = chunk => listChunkNames(drive).find(name => name.endsWith(chunk.name));
    const photoNames = photos.map(row => listChunks(cipher, row).map(findName));
    const shardNames = listChunkNames(drive).filter(name => !photoNames.flat().includes(name));
    return {app, drive, photos, photoNames, shardNames, freshApp: await createFreshApp(drive)};
  };

  const flipBit = (drive, name, offset = 60) => (drive.blobs.get(name).bytes[offset] ^= 1);

  const swapBlobs = ({blobs}, firstName, secondName) => {
    const firstBlob = blobs.get(firstName);
    blobs.set(firstName, blobs.get(secondName)).set(secondName, firstBlob);
  };

  test('the backup after a restore replaces a changed chunk of a file that the phone has', async () => {
    const {app, drive, photoNames} = await createBackup();
    const {mediaHashes} = await readUserData(app);
    flipBit(drive, photoNames[0][1]);

    await restore(app, {confirmPartialRestore: () => true});
    await backUp(app);

    expect((await readDriveData(drive)).mediaHashes).toEqual(mediaHashes);
  });

  test.each([
    ['changed', 1, (drive, [first]) => flipBit(drive, first[1])],
    ['missing', 1, (drive, [first]) => drive.blobs.delete(first[1])],
    ['reordered', 1, (drive, [first]) => swapBlobs(drive, first[0], first[1])],
    ['swapped', 2, (drive, [first, second]) => swapBlobs(drive, first[0], second[0])],
  ])('a %s media chunk is counted, and the rest restores', async (title, damagedCount, damage) => {
    const {drive, photos, photoNames, freshApp} = await createBackup();
    damage(drive, photoNames);
    const confirmPartialRestore = jest.fn(() => true);

    await restore(freshApp, {confirmPartialRestore});

    expect(confirmPartialRestore).toHaveBeenCalledWith(damagedCount);
    expect(freshApp.listMoments()[1].media).toEqual(photos.slice(damagedCount));
    expect(freshApp.fakes.fileStore.files.size).toBe(3 - damagedCount);
  });

  test('declining to restore the rest leaves no data and no file', async () => {
    const {drive, photoNames, freshApp} = await createBackup();
    flipBit(drive, photoNames[0][0]);
    expect(await restore(freshApp)).toBe(false);
    expect([freshApp.listMoments().length, freshApp.fakes.fileStore.files.size]).toEqual([0, 0]);
  });

  test.each([
    ['changed', (drive, [name]) => flipBit(drive, name)],
    ['missing', (drive, [name]) => drive.blobs.delete(name)],
    ['swapped', (drive, [first, second]) => swapBlobs(drive, first, second)],
  ])('a %s shard is refused', async (title, damage) => {
    const {drive, shardNames, freshApp} = await createBackup();
    damage(drive, shardNames);
    expect(await getRestoreErrorCode(freshApp)).toBe('DAMAGED');
  });

  test('a changed commit is reported as damage, not as a wrong passphrase', async () => {
    const {drive, freshApp} = await createBackup();
    flipBit(drive, listCommitNames(drive)[0]);
    expect(await getRestoreErrorCode(freshApp)).toBe('DAMAGED');
  });

  test('a commit under another number is refused', async () => {
    const {drive, freshApp} = await createBackup();
    const [name] = listCommitNames(drive);
    drive.blobs.set(name.replace(/1$/, '2'), drive.blobs.get(name)).delete(name);
    expect(await getRestoreErrorCode(freshApp)).toBe('DAMAGED');
  });

  test('a commit of a newer version is neither restored nor replaced', async () => {
    const {app, drive} = await createAppWithHistory();
    await backUp(app);
    drive.blobs.get(listCommitNames(drive)[0]).bytes[11] = 2;
    expect(await getRestoreErrorCode(app)).toBe('NEWER_VERSION');
    expect(await backUp(app)).toBe('OTHER_WRITER');
  });
});

describe('in an authentic backup', () => {
  const changePhoto = changes => ({
    changeContent: ({state}) => Object.assign(state.moments['2026-10'][0].media[0], changes),
  });
  const changeMoment = changes => ({
    changeContent: ({state}) => Object.assign(state.moments['2026-10'][0], changes),
  });
  const changeConnection = changes => ({
    changeContent: ({state}) => Object.assign(Object.values(state.connections)[0], changes),
  });

  test('unchanged content passes validation', async () => {
    const {app} = await createAppWithHistory({photoByteCounts: []});
    expect(await restore(app, {fileBytes: craftBackupFile(app, {})})).toBe(true);
  });

  test.each([
    ['the media id ../x', changePhoto({id: '../x', fileName: '../x.jpg'})],
    ['a file name that is not its id', changePhoto({fileName: '../../x.jpg'})],
    ['a photo of a petabyte', changePhoto({byteCount: 1e15})],
    ['a negative size', changePhoto({byteCount: -1})],
    ['the secret id ../x', changeConnection({secretId: '../x'})],
    ['a picture outside the media directory', changeConnection({picture: {fileName: '../x'}})],
    ['a negative duration', changeMoment({lastSeenAt: 0})],
    ['a moment in the wrong month', changeMoment({startAt: 0})],
    ['a moment with an unknown person', changeMoment({connectionId: 'constructor'})],
    ['the month ../x', {changeContent: ({state}) => (state.moments['../x'] = [])}],
    ['no profile', {changeContent: ({state}) => (state.profile = null)}],
    ['a shard of a petabyte', {changeCommit: ({shards}) => (shards[0].byteCount = 1e15)}],
  ])('%s is refused before the user is asked to confirm', async (title, changes) => {
    const {app} = await createAppWithHistory();
    const expectedData = await readUserData(app);
    const confirmReplacement = jest.fn();
    const fileBytes = craftBackupFile(app, changes);

    expect(await getRestoreErrorCode(app, {fileBytes, confirmReplacement})).toBe('DAMAGED');

    expect(confirmReplacement).not.toHaveBeenCalled();
    expect(await readUserData(app)).toEqual(expectedData);
  });

  test('data of a newer storage format is refused', async () => {
    const {app} = await createAppWithHistory();
    const fileBytes = craftBackupFile(app, {changeCommit: commit => (commit.formatVersion = 999)});
    expect(await getRestoreErrorCode(app, {fileBytes})).toBe('NEWER_VERSION');
  });
});
