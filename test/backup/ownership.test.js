import {selectFailure, selectPreviousSalts} from '../../src/redux/backup/selectors';
import {findBackups} from '../../src/redux/backup/restoreThunks';
import {deletePreviousBackups, setPassphrase} from '../../src/redux/backup/setupThunks';
import {separateBackupChosen} from '../../src/redux/backup/slice';
import {
  addPhoto,
  backUp,
  changeMoment,
  createAppWithHistory,
  createBackupApp,
  createFreshApp,
  listCommitNames,
  listUploadedNames,
  PASSPHRASE,
  readDriveData,
  readUserData,
  restore,
  saveFile,
  setUpBackup,
} from './backupApp';

const NEW_PASSPHRASE = 'another long passphrase';

const createBackedUpApp = async () => {
  const history = await createAppWithHistory();
  await backUp(history.app);
  history.drive.requests.length = 0;
  return history;
};

const restoreOnNewPhone = async drive => {
  const newApp = await createFreshApp(drive);
  await restore(newApp);
  return newApp;
};

describe('a fresh install on a drive that has a backup', () => {
  const createSecondInstall = async drive => {
    const app = await createBackupApp({drive, startTimeMs: Date.parse('2026-11-01T10:00:00Z')});
    await setUpBackup(app);
    return app;
  };

  test('is offered a restore, and writes nothing', async () => {
    const {drive} = await createBackedUpApp();
    expect(await backUp(await createSecondInstall(drive))).toBe('OTHER_BACKUP');
    expect(listUploadedNames(drive)).toEqual([]);
  });

  test('can start a separate backup, and both are then found, newest first', async () => {
    const {drive} = await createBackedUpApp();
    const secondApp = await createSecondInstall(drive);
    secondApp.dispatch(separateBackupChosen());
    expect(await backUp(secondApp)).toBeNull();

    const backups = await secondApp.dispatch(findBackups({passphrase: PASSPHRASE}));

    expect(backups.map(({commit}) => commit)).toMatchObject([
      {momentCount: 0, mediaCount: 0},
      {momentCount: 2, mediaCount: 2},
    ]);
  });
});

test('the first backup after a restore uploads no media again', async () => {
  const {drive} = await createBackedUpApp();
  const newApp = await restoreOnNewPhone(drive);
  expect(await backUp(newApp)).toBeNull();
  // The main shard, in which the connection is now paused, and the commit.
  expect(listUploadedNames(drive)).toHaveLength(2);
});

test('the old phone stops after the new phone has backed up', async () => {
  const {app, drive} = await createBackedUpApp();
  await backUp(await restoreOnNewPhone(drive));
  drive.requests.length = 0;

  expect(await backUp(app)).toBe('OTHER_WRITER');

  expect(selectFailure(app.getState(), 'drive').details.createdAt).toEqual(expect.any(Number));
  expect(listUploadedNames(drive)).toEqual([]);
});

test('the new phone stops if the old phone backed up after the restore', async () => {
  const {app, drive} = await createBackedUpApp();
  const newApp = await restoreOnNewPhone(drive);
  await backUp(app);
  expect(await backUp(newApp)).toBe('OTHER_WRITER');
});

test('an older file that was restored does not replace a newer drive backup', async () => {
  const {app, moment} = await createAppWithHistory();
  const fileBytes = await saveFile(app);
  await addPhoto(app, moment);
  await backUp(app);
  await restore(app, {fileBytes});
  expect(await backUp(app)).toBe('OTHER_WRITER');
});

test('writes no commit if another phone commits during the run', async () => {
  const {app, drive, moment} = await createBackedUpApp();
  const newApp = await restoreOnNewPhone(drive);
  changeMoment(newApp, moment, {note: 'From the new phone'});
  await addPhoto(app, moment);
  const {intercept} = drive;
  drive.intercept = async (request, handleRequest) => {
    if (request.method === 'PUT') {
      drive.intercept = intercept;
      await backUp(newApp);
    }
    return handleRequest(request);
  };

  expect(await backUp(app)).toBe('DRIVE_BUSY');

  expect(await readDriveData(drive)).toEqual(await readUserData(newApp));
});

describe('after a change of passphrase', () => {
  test('the old backup stays, and its deletion is offered only after the first commit', async () => {
    const {app, drive} = await createBackedUpApp();
    await app.dispatch(setPassphrase(NEW_PASSPHRASE, NEW_PASSPHRASE));
    expect(selectPreviousSalts(app.getState())).toEqual([]);

    expect(await backUp(app)).toBeNull();

    expect(selectPreviousSalts(app.getState())).toHaveLength(1);
    expect(await readDriveData(drive)).toEqual(await readUserData(app));
  });

  test('deleting the old backup leaves the new one', async () => {
    const {app, drive} = await createBackedUpApp();
    await app.dispatch(setPassphrase(NEW_PASSPHRASE, NEW_PASSPHRASE));
    await backUp(app);

    await app.dispatch(deletePreviousBackups());

    expect(listCommitNames(drive)).toHaveLength(1);
    expect(await readDriveData(drive, {passphrase: NEW_PASSPHRASE})).toEqual(
      await readUserData(app),
    );
  });
});
