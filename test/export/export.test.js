import {randomBytes} from 'node:crypto';
import {CodedError} from '../../src/domain/CodedError';
import {connectionChanged} from '../../src/redux/connections/slice';
import {exportAllData} from '../../src/redux/export/thunks';
import {createClipRow, createPhotoRow} from '../factories/createClosedMoment';
import {createTestApp} from '../factories/createTestApp';
import {openZipFiles} from './openZipFiles';

const MONTH_PATH = 'Nearkeep/2026-10';

const storeFile = async (app, createRow, byteCount = 100) => {
  const row = createRow({byteCount});
  const bytes = randomBytes(byteCount);
  await app.services.storage.writeMediaFile(row.fileName, bytes);
  return {row, bytes, path: app.services.storage.getMediaPath(row.fileName)};
};

const createHistory = async ({name = 'Maya', photoByteCount, ...momentFields} = {}) => {
  const app = await createTestApp();
  const connectionId = await app.addConnection(name);
  const photo = await storeFile(app, createPhotoRow, photoByteCount);
  const clip = await storeFile(app, createClipRow);
  const moment = app.addMoment({connectionId, media: [photo.row, clip.row], ...momentFields});
  return {app, connectionId, moment, photo, clip};
};

const startExport = (app, options) =>
  app.dispatch(
    exportAllData({
      signal: new AbortController().signal,
      onStatus: () => {},
      waitForSaveRequest: async () => {},
      ...options,
    }),
  );

const openSavedFiles = app =>
  openZipFiles(...app.fakes.documentPicker.savedFiles.map(file => file.bytes));

const exportFiles = async app => {
  await startExport(app);
  return openSavedFiles(app);
};

const listTemporaryFiles = ({fakes: {fileStore}}) =>
  [...fileStore.files.keys()].filter(path => path.startsWith(fileStore.cacheDirectory));

describe('contents', () => {
  test('holds the exact bytes of photos, clips and pictures', async () => {
    const {app, connectionId, photo, clip} = await createHistory({photoByteCount: 1_300_000});
    const picture = await storeFile(app, createPhotoRow);
    app.dispatch(connectionChanged({connectionId, changes: {picture: picture.row}}));
    const files = await exportFiles(app);

    const [{photos, clips}] = JSON.parse(files[`${MONTH_PATH}/2026-10.json`]).moments;
    const [person] = JSON.parse(files['Nearkeep/nearkeep.json']).people;
    expect(files[`Nearkeep/${photos[0].file}`].equals(photo.bytes)).toBe(true);
    expect(files[`Nearkeep/${clips[0].file}`]).toEqual(clip.bytes);
    expect(files[`Nearkeep/${person.picture}`]).toEqual(picture.bytes);
  });

  test('writes a Markdown file for each month', async () => {
    const {app, connectionId} = await createHistory();
    app.addMoment({connectionId, startAt: '2025-03-02T10:00:00Z'});
    const names = Object.keys(await exportFiles(app)).filter(name => name.endsWith('.md'));
    expect(names.sort()).toEqual(['Nearkeep/2025-03/2025-03.md', `${MONTH_PATH}/2026-10.md`]);
  });

  test('writes a moment as a journal entry with links to its files', async () => {
    const points = [{id: 'p', lat: 48.858, lng: 2.294, placeId: null, recordedAt: 0}];
    const {app, photo, clip} = await createHistory({note: 'Picnic 🧺', favorite: true, points});
    const markdown = String((await exportFiles(app))[`${MONTH_PATH}/2026-10.md`]);
    expect(markdown.trim().split('\n\n')).toEqual([
      '# October 2026',
      '1 moment · 1 h together',
      '## Saturday, October 10, 2026',
      '### With Maya',
      '12:00 – 1:00 PM · 1 h · Favorite',
      '> Picnic 🧺',
      'At 48.858, 2.294',
      `![Photo 1](photos/2026-10-10-${photo.row.fileName})`,
      `[Voice clip 1](clips/2026-10-10-${clip.row.fileName})`,
    ]);
  });

  test('keeps the local time at which a moment was recorded', async () => {
    const {app} = await createHistory({startAt: '2026-05-31T20:30:00Z', offsetMinutes: 720});
    const {moments} = JSON.parse((await exportFiles(app))['Nearkeep/2026-06/2026-06.json']);
    expect(moments).toMatchObject([{start: '2026-06-01T08:30:00+12:00', durationSeconds: 3600}]);
  });

  test('keeps a name out of file names, and as text in the Markdown', async () => {
    const {app} = await createHistory({name: '../<b>Evil</b>'});
    const files = await exportFiles(app);
    expect(Object.keys(files).join()).not.toContain('Evil');
    expect(String(files[`${MONTH_PATH}/2026-10.md`])).toContain('With ../\\<b\\>Evil\\</b\\>');
  });

  test('holds no key, secret id or profile id', async () => {
    const {app, connectionId} = await createHistory();
    const {connections, profile} = app.getState();
    const {secretId, peerProfileId} = connections[connectionId];
    const {getSecret} = app.services.storage;
    const keys = [
      ...Object.values(JSON.parse(getSecret(`pairing.${secretId}`))),
      getSecret('device'),
    ];
    await startExport(app);

    const zipFile = Buffer.from(app.fakes.documentPicker.savedFiles[0].bytes);
    const privateValues = [...keys, secretId, peerProfileId, profile.id];
    expect(zipFile.includes(connectionId)).toBe(true);
    expect(privateValues.filter(value => zipFile.includes(value))).toEqual([]);
  });

  test('exports an empty history', async () => {
    const files = await exportFiles(await createTestApp());
    expect(Object.keys(files)).toEqual(['Nearkeep/nearkeep.json']);
  });
});

describe('streaming', () => {
  test('reads and writes a large file in chunks below 1 MB', async () => {
    const {app} = await createHistory({photoByteCount: 3_000_000});
    const appendBytes = jest.spyOn(app.fakes.fileStore, 'appendBytes');
    await startExport(app);
    expect(Math.max(...appendBytes.mock.calls.map(([, bytes]) => bytes.length))).toBeLessThan(1e6);
  });

  test('writes exactly the planned size, with progress from 0 to 100', async () => {
    const {app} = await createHistory();
    const statuses = [];
    await startExport(app, {onStatus: status => statuses.push(status)});
    const percents = statuses.flatMap(status => status.percent ?? []);
    expect([percents[0], percents.at(-1)]).toEqual([0, 100]);
    expect(app.fakes.documentPicker.savedFiles[0].bytes).toHaveLength(statuses[0].part.byteCount);
  });

  test('saves parts that unzip into one directory', async () => {
    const {app} = await createHistory();
    // The photo and the clip each claim 1.5 GB, which is too much to allocate here.
    const {fileStore} = app.fakes;
    const {getByteCount} = fileStore;
    fileStore.getByteCount = async path => (path.includes('/media/') ? 1.5e9 : getByteCount(path));
    expect(Object.keys(await exportFiles(app))).toHaveLength(5);
    expect(app.fakes.documentPicker.savedFiles.map(file => file.fileName)).toEqual([
      'Nearkeep export 2026-10-17 part 1 of 2.zip',
      'Nearkeep export 2026-10-17 part 2 of 2.zip',
    ]);
  });

  test('leaves no temporary file', async () => {
    const {app} = await createHistory();
    await startExport(app);
    expect(listTemporaryFiles(app)).toEqual([]);
  });
});

describe('failures', () => {
  test('counts a missing photo and exports the rest', async () => {
    const {app, photo} = await createHistory();
    await app.fakes.fileStore.remove(photo.path);
    expect(await startExport(app)).toEqual({partCount: 1, missingFileCount: 1});
    const {moments} = JSON.parse(openSavedFiles(app)[`${MONTH_PATH}/2026-10.json`]);
    expect(moments).toMatchObject([{photos: [{file: null}], clips: [{file: expect.any(String)}]}]);
  });

  test('counts a photo that is deleted during the export', async () => {
    const {app, photo} = await createHistory();
    const result = await startExport(app, {onStatus: () => app.fakes.fileStore.remove(photo.path)});
    expect(result.missingFileCount).toBe(1);
    expect(Object.keys(openSavedFiles(app))).toHaveLength(4);
  });

  test.each([1000, 1_000_000])('cleans up on a phone that holds %i bytes', async byteCount => {
    const {app} = await createHistory();
    app.fakes.fileStore.capacityByteCount = byteCount;
    await expect(startExport(app)).rejects.toMatchObject({code: 'DISK_FULL'});
    expect(listTemporaryFiles(app)).toEqual([]);
  });

  test.each(['writing', 'ready'])('saves and leaves nothing if canceled while %s', async step => {
    const {app} = await createHistory();
    const controller = new AbortController();
    const onStatus = status => status.step === step && controller.abort();
    await expect(startExport(app, {signal: controller.signal, onStatus})).rejects.toMatchObject({
      code: 'CANCELED',
    });
    expect([app.fakes.documentPicker.savedFiles, listTemporaryFiles(app)]).toEqual([[], []]);
  });

  test('offers the same part again after a dismissed picker and a full destination', async () => {
    const {app} = await createHistory();
    jest
      .spyOn(app.fakes.documentPicker, 'saveFile')
      .mockResolvedValueOnce(false)
      .mockRejectedValueOnce(new CodedError('DISK_FULL', 'Destination is full'));
    const failureFlags = [];
    await startExport(app, {
      onStatus: ({step, hasSaveFailed}) => step === 'ready' && failureFlags.push(hasSaveFailed),
    });
    expect(failureFlags).toEqual([false, false, true]);
    expect(Object.keys(openSavedFiles(app))).toHaveLength(5);
  });
});
