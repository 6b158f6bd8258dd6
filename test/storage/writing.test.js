import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {deleteMoment, saveNote, updateMoment} from '../../src/redux/moments/thunks';
import {createPhotoRow} from '../factories/createClosedMoment';
import {createTestApp} from '../factories/createTestApp';

let app;
let connectionId;
let moment;
let setMany;

const failWrites = () => setMany.mockRejectedValue(new Error('Disk is full'));

const listWrittenMonthKeys = () =>
  setMany.mock.calls.map(([entries]) =>
    Object.keys(entries).flatMap(key => key.split('/month/')[1] ?? []),
  );

beforeEach(async () => {
  app = await createTestApp();
  connectionId = await app.addConnection();
  app.addMoment({connectionId, startAt: '2026-08-10T12:00:00Z'});
  moment = app.addMoment({connectionId, startAt: '2026-09-10T12:00:00Z'});
  await app.advanceTime(0);
  setMany = jest.spyOn(app.fakes.keyValueStore, 'setMany');
});

test('writes an edit at once, and only its month', async () => {
  app.dispatch(saveNote(moment.id, 'Picnic'));
  await app.advanceTime(0);
  expect(listWrittenMonthKeys()).toEqual([['2026-09']]);
});

test('moves a moment between months in one transaction', async () => {
  app.dispatch(updateMoment(moment.id, () => ({startAt: Date.parse('2026-08-31T12:00:00Z')})));
  await app.advanceTime(0);
  expect(listWrittenMonthKeys()).toEqual([['2026-08', '2026-09']]);
});

test('writes an open moment at most once a minute', async () => {
  await app.stayTogether(connectionId, 5 * MINUTE_MS);
  await app.advanceTime(0);
  setMany.mockClear();
  await app.stayTogether(connectionId, HOUR_MS, 5 * SECOND_MS);
  expect(setMany).toHaveBeenCalledTimes(60);
});

test('writes a deferred sighting when the app leaves the foreground', async () => {
  await app.stayTogether(connectionId, 30 * SECOND_MS, 10 * SECOND_MS);
  const {lastSeenAt} = app.listMoments().at(-1);
  app.phone.setAppState('background');
  await app.launchApp();
  expect(app.listMoments().at(-1).lastSeenAt).toBe(lastSeenAt);
});

test('does not load a month whose last moment was deleted', async () => {
  await app.dispatch(deleteMoment(moment.id));
  await app.launchApp();
  expect(Object.keys(app.getState().moments)).toEqual(['2026-08']);
});

test('keeps every secret out of the key-value store', () => {
  const storedText = [...app.fakes.keyValueStore.entries.values()].join();
  const secrets = [...app.fakes.secretStore.entries.values()].join().match(/[\w+/]{22,}=+/g);
  expect(secrets.map(secret => storedText.includes(secret))).toEqual([false, false, false, false]);
});

describe('a failed write', () => {
  test('is shown', async () => {
    failWrites();
    app.dispatch(saveNote(moment.id, 'Picnic'));
    await app.advanceTime(0);
    expect(app.getState().session.hasWriteFailed).toBe(true);
  });

  test('is retried until it succeeds', async () => {
    failWrites();
    app.dispatch(saveNote(moment.id, 'Picnic'));
    await app.advanceTime(MINUTE_MS);
    setMany.mockRestore();
    await app.advanceTime(5 * SECOND_MS);
    await app.launchApp();
    expect(app.listMoments().at(-1).note).toBe('Picnic');
  });

  test('keeps the file of a row whose deletion is not stored', async () => {
    const photo = createPhotoRow();
    await app.services.storage.writeMediaFile(photo.fileName, Uint8Array.of(1, 2, 3));
    app.dispatch(updateMoment(moment.id, () => ({media: [photo]})));
    await app.advanceTime(0);
    failWrites();
    await app.dispatch(deleteMoment(moment.id));
    expect(app.fakes.fileStore.files.size).toBe(1);
  });
});
