import {randomBytes} from 'node:crypto';
import {CHUNK_BYTE_COUNT} from '../../src/backup/chunks';
import {MINUTE_MS} from '../../src/domain/time';
import {cancellationRequested} from '../../src/redux/backup/activitySlice';
import {resumeRestoredConnections} from '../../src/redux/backup/restoreThunks';
import {selectResumeChoice} from '../../src/redux/backup/selectors';
import {setPassphrase} from '../../src/redux/backup/setupThunks';
import {createMyCode, scanPairingCode} from '../../src/redux/connections/pairingThunks';
import {selectDetectablePairings} from '../../src/redux/connections/selectors';
import {connectionChanged} from '../../src/redux/connections/slice';
import {pauseConnection, removeConnection} from '../../src/redux/connections/thunks';
import {settingsChanged} from '../../src/redux/settings/slice';
import {createPhotoRow} from '../factories/createClosedMoment';
import {createPeerCode} from '../factories/createTestApp';
import {
  backUp,
  changeMoment,
  createAppWithHistory,
  createFreshApp,
  PASSPHRASE,
  readDriveData,
  readUserData,
  restore,
  saveFile,
} from './backupApp';

const backUpAndRestore = async app => {
  await backUp(app);
  await restore(app);
};

const listStoredText = ({fakes}) => [...fakes.keyValueStore.entries.values()].join();

test('restores 100 photos of 3 MB, holding no more than one chunk in any transfer', async () => {
  const {app, drive} = await createAppWithHistory({photoByteCounts: Array(100).fill(3e6)});
  const freshApp = await createFreshApp(drive);
  const transferSizes = [];
  const {readBytes} = app.fakes.fileStore;
  const {appendBytes} = freshApp.fakes.fileStore;
  const expectedData = await readUserData(app);
  app.fakes.fileStore.readBytes = (path, range) => {
    transferSizes.push(range.byteCount);
    return readBytes(path, range);
  };
  freshApp.fakes.fileStore.appendBytes = (path, bytes) => {
    transferSizes.push(bytes.length);
    return appendBytes(path, bytes);
  };

  await backUp(app);
  await restore(freshApp);

  expect(await readUserData(freshApp)).toEqual(expectedData);
  expect(Math.max(...transferSizes)).toBe(CHUNK_BYTE_COUNT);
});

test('restores moments without a media directory', async () => {
  const {app, drive} = await createAppWithHistory({photoByteCounts: []});
  await app.fakes.fileStore.remove(`${app.fakes.fileStore.documentDirectory}/media`);
  await backUp(app);
  expect(await readDriveData(drive)).toEqual(await readUserData(app));
});

test("restores a person's picture", async () => {
  const {app, drive, connectionId} = await createAppWithHistory();
  const picture = createPhotoRow({byteCount: 50});
  await app.services.storage.writeMediaFile(picture.fileName, randomBytes(50));
  app.dispatch(connectionChanged({connectionId, changes: {picture}}));
  await backUp(app);
  expect((await readDriveData(drive)).mediaHashes).toEqual((await readUserData(app)).mediaHashes);
});

test('restores fields that the schema does not name', async () => {
  const {app, moment} = await createAppWithHistory();
  changeMoment(app, moment, {mood: 'sunny'});
  await backUpAndRestore(app);
  expect(app.listMoments()[1].mood).toBe('sunny');
});

test.each([
  ['in another Unicode form', 'caf\u00e9 au lait', 'cafe\u0301 ａｕ lait'],
  ['without the trailing space that it was set with', 'river walk ', 'river walk'],
  ['pasted with a line break', 'river walk', ' river walk\n'],
  ['with straight quotes for curly ones', '“Maya’s picnic”', '"Maya\'s picnic"'],
])('accepts the passphrase %s', async (title, chosenPassphrase, passphrase) => {
  const {app} = await createAppWithHistory();
  await app.dispatch(setPassphrase(chosenPassphrase, chosenPassphrase));
  await backUp(app);
  expect(await restore(app, {passphrase})).toBe(true);
});

test('closes an open moment at its last sighting', async () => {
  const {app, connectionId} = await createAppWithHistory();
  await app.stayTogether(connectionId, 5 * MINUTE_MS);
  const {lastSeenAt} = app.listMoments().at(-1);
  await backUpAndRestore(app);
  expect(app.listMoments().at(-1)).toMatchObject({state: 'closed', endAt: lastSeenAt});
});

test('drops a pending connection', async () => {
  const {app, connectionId} = await createAppWithHistory();
  const myCode = app.dispatch(createMyCode());
  await app.dispatch(scanPairingCode({myCode, peerCode: createPeerCode({name: 'Priya'})}));
  await backUpAndRestore(app);
  expect(Object.keys(app.getState().connections)).toEqual([connectionId]);
});

test("keeps the phone's app lock on if the backup has it off", async () => {
  const {app} = await createAppWithHistory();
  await backUp(app);
  app.dispatch(settingsChanged({appLockEnabled: true}));
  await restore(app);
  expect(app.getState().settings.appLockEnabled).toBe(true);
});

test("keeps the phone's copy of a photo that is damaged in the backup", async () => {
  const {app} = await createAppWithHistory();
  const fileBytes = (await saveFile(app)).subarray(0, -1);
  const expectedData = await readUserData(app);
  await restore(app, {fileBytes, confirmPartialRestore: () => true});
  expect(await readUserData(app)).toEqual(expectedData);
});

test('stores no passphrase, drive password or key outside the keystore', async () => {
  const {app, drive} = await createAppWithHistory();
  await backUpAndRestore(app);
  const secrets = [...app.fakes.secretStore.entries.values()];
  expect(secrets).not.toContain(PASSPHRASE);
  expect(secrets).toContain(drive.login.password);
  for (const secret of [PASSPHRASE, ...secrets]) {
    expect(listStoredText(app) + JSON.stringify(app.getState())).not.toContain(secret);
  }
});

describe('restored people', () => {
  test('are not detected before the choice, even after a relaunch', async () => {
    const {app, connectionId} = await createAppWithHistory();
    await backUpAndRestore(app);
    await app.launchApp();
    expect(selectDetectablePairings(app.getState())).toEqual([]);
    expect(selectResumeChoice(app.getState())).toEqual({suggestedIds: [connectionId]});
  });

  test('are detected only if chosen', async () => {
    const {app, connectionId} = await createAppWithHistory();
    await app.addConnection('Priya');
    await backUpAndRestore(app);
    app.dispatch(resumeRestoredConnections([connectionId]));
    expect(selectDetectablePairings(app.getState())).toMatchObject([{connectionId}]);
  });

  test('are not suggested if they were paused', async () => {
    const {app, connectionId} = await createAppWithHistory();
    app.dispatch(pauseConnection(connectionId));
    await backUpAndRestore(app);
    expect(selectResumeChoice(app.getState())).toEqual({suggestedIds: []});
  });

  test.each([true, false])(
    'get their moments back without a key if removed with keepMoments %s, in every later restore',
    async keepMoments => {
      const {app, connectionId} = await createAppWithHistory();
      await backUp(app);
      await app.dispatch(removeConnection(connectionId, {keepMoments}));

      await restore(app);
      await restore(app);

      expect(app.listMoments()).toHaveLength(2);
      expect(app.getState().connections[connectionId]).toMatchObject({
        state: 'removed',
        secretId: null,
      });
      expect([...app.fakes.secretStore.entries.keys()].join()).not.toContain('pairing');
    },
  );
});

describe('the current data stays', () => {
  const expectUnchangedData = async (restoreApp, prepare = () => {}) => {
    const {app, connectionId} = await createAppWithHistory();
    await backUp(app);
    app.addMoment({connectionId, startAt: '2026-10-12T12:00:00Z'});
    const expectedData = await readUserData(app);
    prepare(app);
    const result = await restoreApp(app).catch(error => error.code);
    expect(await readUserData(app)).toEqual(expectedData);
    expect(app.fakes.fileStore.files.size).toBe(2);
    return result;
  };

  test('after a wrong passphrase', async () => {
    const result = await expectUnchangedData(app => restore(app, {passphrase: 'wrong passphrase'}));
    expect(result).toBe('WRONG_PASSPHRASE');
  });

  test('if the drive has no backup', async () => {
    expect(await expectUnchangedData(restore, app => app.drive.blobs.clear())).toBe('NO_BACKUP');
  });

  test('if the phone is full', async () => {
    const fillPhone = app => (app.fakes.fileStore.capacityByteCount = 1000);
    expect(await expectUnchangedData(restore, fillPhone)).toBe('DISK_FULL');
  });

  test('if the user declines the replacement', async () => {
    const result = await expectUnchangedData(app =>
      restore(app, {confirmReplacement: () => false}),
    );
    expect(result).toBe(false);
  });

  test('after Cancel', async () => {
    const result = await expectUnchangedData(app =>
      restore(app, {confirmReplacement: () => app.dispatch(cancellationRequested())}),
    );
    expect(result).toBe('CANCELED');
  });
});
