import {CHUNK_BYTE_COUNT} from '../../src/backup/chunks';
import {SECOND_MS} from '../../src/domain/time';
import {cancellationRequested} from '../../src/redux/backup/activitySlice';
import {selectLastBackup} from '../../src/redux/backup/selectors';
import {deleteAllData} from '../../src/redux/session/thunks';
import {
  addPhoto,
  backUp,
  changeMoment,
  createAppWithHistory,
  deletePhoto,
  listChunkNames,
  listCommitNames,
  listUploadedNames,
  PASSPHRASE,
  readDriveData,
  readUserData,
} from './backupApp';

const PHOTO_BYTE_COUNT = 5000;

const countPhotoChunks = drive =>
  [...drive.blobs.values()].filter(({bytes}) => bytes.length === PHOTO_BYTE_COUNT + 28).length;

/** Runs `action` before the drive handles the next request with `method`. */
const runBeforeRequest = (drive, method, action) => {
  let hasRun = false;
  drive.intercept = async (request, handleRequest) => {
    if (request.method === method && !hasRun) {
      hasRun = true;
      await action();
    }
    return handleRequest(request);
  };
};

test('uploads only the new photo, the edited month and a commit', async () => {
  const {app, drive, moment} = await createAppWithHistory();
  await backUp(app);
  drive.requests.length = 0;
  await addPhoto(app, moment);

  await backUp(app);

  expect(listUploadedNames(drive)).toHaveLength(3);
  expect(await readDriveData(drive)).toEqual(await readUserData(app));
});

test('keeps one commit, under the next number', async () => {
  const {app, drive} = await createAppWithHistory();
  await backUp(app);
  await backUp(app);
  expect(listCommitNames(drive)).toEqual([
    expect.stringMatching(/^Nearkeep\/[\da-f]{32}\/commits\/00000002$/),
  ]);
});

test('removes a deleted photo from the drive', async () => {
  const photoByteCounts = Array(3).fill(PHOTO_BYTE_COUNT);
  const {app, drive, moment, photos} = await createAppWithHistory({photoByteCounts});
  await backUp(app);
  await deletePhoto(app, moment, photos[1]);

  await backUp(app);

  expect(app.fakes.fileStore.files.size).toBe(2);
  expect(countPhotoChunks(drive)).toBe(2);
});

test('uploads a chunk again if the drive has only part of it', async () => {
  const {app, drive} = await createAppWithHistory();
  await backUp(app);
  const blob = drive.blobs.get(listChunkNames(drive)[0]);
  blob.bytes = blob.bytes.subarray(0, 10);

  await backUp(app);

  expect(await readDriveData(drive)).toEqual(await readUserData(app));
});

test('leaves files on the drive that it did not write', async () => {
  const {app, drive} = await createAppWithHistory();
  await backUp(app);
  const foreignName = listChunkNames(drive)[0].replace(/[^/]+$/, '.DS_Store');
  drive.blobs.set(foreignName, {bytes: Uint8Array.of(1), modifiedAt: 0});
  await backUp(app);
  expect(drive.blobs.has(foreignName)).toBe(true);
});

test('stores no readable name, note, coordinate, id or photo', async () => {
  const {app, drive, moment} = await createAppWithHistory();
  const photo = await addPhoto(app, moment, Buffer.from('JFIF photo content'));
  const point = {
    id: 'point',
    lat: 48.858,
    lng: 2.294,
    accuracyM: 100,
    placeId: null,
    recordedAt: 0,
  };
  changeMoment(app, moment, {points: [point]});

  await backUp(app);

  const driveText = [...drive.blobs]
    .map(([name, {bytes}]) => name + Buffer.from(bytes).toString('latin1'))
    .join();
  for (const text of ['Maya', 'Picnic', '48.858', 'JFIF photo', photo.id, '2026-10', PASSPHRASE]) {
    expect(driveText).not.toContain(text);
  }
});

test('commits the current data if a photo is deleted during the run', async () => {
  const photoByteCounts = Array(8).fill(PHOTO_BYTE_COUNT);
  const {app, drive, moment, photos} = await createAppWithHistory({photoByteCounts});
  runBeforeRequest(drive, 'MKCOL', () => deletePhoto(app, moment, photos[7]));

  expect(await backUp(app)).toBeNull();

  expect(await readDriveData(drive)).toEqual(await readUserData(app));
});

test('commits the data from its start if a note is edited during the run', async () => {
  const {app, drive, moment} = await createAppWithHistory();
  const expectedData = await readUserData(app);
  runBeforeRequest(drive, 'PUT', () => changeMoment(app, moment, {note: 'Edited'}));
  await backUp(app);
  expect(await readDriveData(drive)).toEqual(expectedData);
});

test('keeps the only copy of a photo whose file the phone lost', async () => {
  const {app, drive, photos} = await createAppWithHistory();
  await backUp(app);
  const expectedData = await readUserData(app);
  await app.fakes.fileStore.remove(app.services.storage.getMediaPath(photos[0].fileName));

  await backUp(app);

  expect(await readDriveData(drive)).toEqual(expectedData);
});

test('leaves the backup unchanged if all data is deleted during the run', async () => {
  const {app, drive, moment} = await createAppWithHistory();
  await backUp(app);
  const expectedData = await readUserData(app);
  await addPhoto(app, moment);
  runBeforeRequest(drive, 'PROPFIND', () => app.dispatch(deleteAllData()));

  expect(await backUp(app)).toBe('CANCELED');

  expect(await readDriveData(drive)).toEqual(expectedData);
  expect(selectLastBackup(app.getState())).toBeNull();
});

test('writes no commit after Cancel', async () => {
  const {app, drive} = await createAppWithHistory();
  runBeforeRequest(drive, 'PUT', () => app.dispatch(cancellationRequested()));
  expect(await backUp(app)).toBe('CANCELED');
  expect(listCommitNames(drive)).toEqual([]);
});

describe('on a slow link', () => {
  /** Divides `bitsPerSecond` among the concurrent uploads. */
  const throttleUploads = (app, bitsPerSecond) => {
    const {clock} = app.services;
    let activeCount = 0;
    app.drive.intercept = async (request, handleRequest) => {
      if (request.method === 'PUT') {
        activeCount += 1;
        await new Promise(resolve => clock.setTimer(resolve, 1));
        const durationMs = ((request.body.length * 8) / bitsPerSecond) * SECOND_MS;
        const sharedDurationMs = durationMs * activeCount;
        await new Promise(resolve => clock.setTimer(resolve, Math.min(sharedDurationMs, 30_000)));
        activeCount -= 1;
      }
      return handleRequest(request);
    };
  };

  const backUpWithin = async (app, durationMs) => {
    const [errorCode] = await Promise.all([backUp(app), app.advanceTime(durationMs)]);
    return errorCode;
  };

  test('completes 200 MB at 5 Mbit/s', async () => {
    const {app} = await createAppWithHistory({photoByteCounts: Array(20).fill(10e6)});
    throttleUploads(app, 5e6);
    expect(await backUpWithin(app, 400 * SECOND_MS)).toBeNull();
  });

  test('uploads one chunk at a time after three at a time time out', async () => {
    const {app} = await createAppWithHistory({photoByteCounts: [6 * CHUNK_BYTE_COUNT]});
    throttleUploads(app, 0.5e6);
    expect(await backUpWithin(app, 400 * SECOND_MS)).toBeNull();
  });

  test('fails with TIMEOUT if the retry stalls too', async () => {
    const {app} = await createAppWithHistory();
    throttleUploads(app, 1);
    expect(await backUpWithin(app, 61 * SECOND_MS)).toBe('TIMEOUT');
  });
});
