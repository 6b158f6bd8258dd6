import {
  addPhoto,
  backUp,
  changeMoment,
  createAppWithHistory,
  deletePhoto,
  listChunkNames,
  listCommitNames,
  readDriveData,
  readUserData,
  restore,
} from './backupApp';

/** Backs up, then changes the data so that the next run uploads and deletes. */
const createChangedApp = async () => {
  const {app, drive, moment, photos} = await createAppWithHistory();
  await backUp(app);
  const backedUpData = await readUserData(app);
  await deletePhoto(app, moment, photos[0]);
  await addPhoto(app, moment);
  changeMoment(app, moment, {note: 'Edited'});
  await app.services.storage.flush();
  return {app, drive, backedUpData, changedData: await readUserData(app)};
};

const BACKUP_FAULTS = {
  dropped: () => {},
  truncated: (request, handleRequest) =>
    request.method === 'PUT' &&
    handleRequest({...request, body: request.body.subarray(0, request.body.length >> 1)}),
  'applied without a response': (request, handleRequest) => handleRequest(request),
};

test.each(Object.keys(BACKUP_FAULTS))(
  'a backup whose call is %s, at each call, leaves exactly the old or the new data',
  async faultName => {
    const outcomes = new Set();
    for (let faultIndex = 0, isInterrupted = true; isInterrupted; faultIndex += 1) {
      const {app, drive, backedUpData, changedData} = await createChangedApp();
      const {intercept} = drive;
      let callCount = 0;
      drive.intercept = async (request, handleRequest) => {
        const callIndex = callCount++;
        if (callIndex < faultIndex) {
          return handleRequest(request);
        }
        if (callIndex === faultIndex) {
          await BACKUP_FAULTS[faultName](request, handleRequest);
        }
        throw new TypeError('Network request failed');
      };

      const errorCode = await backUp(app);
      isInterrupted = callCount > faultIndex;
      drive.intercept = intercept;

      const driveData = await readDriveData(drive);
      expect(errorCode === null ? [changedData] : [backedUpData, changedData]).toContainEqual(
        driveData,
      );
      outcomes.add(driveData.moments['2026-10'][0].note);

      // The next run completes, and leaves three shards, two photos and one commit.
      expect(await backUp(app)).toBeNull();
      expect(await readDriveData(drive)).toEqual(changedData);
      expect([listChunkNames(drive).length, listCommitNames(drive).length]).toEqual([5, 1]);
    }
    expect(outcomes).toEqual(new Set([null, 'Edited']));
  },
);

const WRITE_METHODS = {
  keyValueStore: ['setMany', 'removeMany'],
  secretStore: ['set', 'remove'],
  fileStore: ['makeDirectory', 'writeBytes', 'appendBytes', 'move', 'remove'],
};

/** Routes every write of the running process through `intercept(writeIndex, write)`. */
const interceptWrites = (app, intercept) => {
  const originals = Object.keys(WRITE_METHODS).map(name => [app.fakes[name], {...app.fakes[name]}]);
  let writeCount = 0;
  for (const [storeName, methodNames] of Object.entries(WRITE_METHODS)) {
    for (const methodName of methodNames) {
      const write = app.fakes[storeName][methodName];
      app.fakes[storeName][methodName] = (...args) => intercept(writeCount++, () => write(...args));
    }
  }
  return () => {
    originals.forEach(([store, original]) => Object.assign(store, original));
    return writeCount;
  };
};

const rejectWrite = () => Promise.reject(new Error('Write failed'));

const RESTORE_FAULTS = {
  'the process is killed': (isFaulty, write) => (isFaulty ? new Promise(() => {}) : write()),
  'the write fails': (isFaulty, write) => (isFaulty ? rejectWrite() : write()),
  'the write is applied and rejects': (isFaulty, write) =>
    isFaulty ? write().then(rejectWrite) : write(),
};

test.each(Object.keys(RESTORE_FAULTS))(
  'a restore in which %s, at each write, leaves exactly the old or the new data',
  async faultName => {
    const isKill = faultName === 'the process is killed';
    const outcomes = new Set();
    for (let faultIndex = 0, isInterrupted = true; isInterrupted; faultIndex += 1) {
      const {app, backedUpData, changedData} = await createChangedApp();
      let reportKill;
      const killed = new Promise(resolve => (reportKill = resolve));
      const stopIntercepting = interceptWrites(app, (writeIndex, write) => {
        if (isKill && writeIndex === faultIndex) {
          reportKill();
        }
        const isFaulty = isKill ? writeIndex >= faultIndex : writeIndex === faultIndex;
        return RESTORE_FAULTS[faultName](isFaulty, write);
      });

      const isRestored = await Promise.race([restore(app).catch(() => false), killed]);
      await app.advanceTime(0);
      isInterrupted = stopIntercepting() > faultIndex;
      await app.launchApp();

      const data = await readUserData(app);
      const expectedData = isRestored ? backedUpData : changedData;
      expect(isKill ? [backedUpData, changedData] : [expectedData]).toContainEqual(data);
      expect(app.fakes.fileStore.files.size).toBe(2);
      outcomes.add(data.moments['2026-10'][0].note);
    }
    expect(outcomes).toEqual(new Set([null, 'Edited']));
  },
);
