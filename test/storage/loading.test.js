import {HOUR_MS} from '../../src/domain/time';
import {loadStoredState} from '../../src/redux/session/thunks';
import {createTestApp} from '../factories/createTestApp';

let app;
let connectionId;

const copyStoredData = () => ({
  entries: new Map(app.fakes.keyValueStore.entries),
  secrets: new Map(app.fakes.secretStore.entries),
  files: new Map(app.fakes.fileStore.files),
});

const setEntry = (name, text) => {
  const {entries} = app.fakes.keyValueStore;
  entries.set(`${entries.get('activeGeneration')}/${name}`, text);
};

const rejectOnce = (service, methodName) =>
  jest.spyOn(app.fakes[service], methodName).mockRejectedValueOnce(new Error('Read failed'));

beforeEach(async () => {
  app = await createTestApp();
  connectionId = await app.addConnection();
  app.addMoment({connectionId, note: 'Picnic'});
  await app.services.storage.writeMediaFile('orphan.jpg', Uint8Array.of(1));
  await app.advanceTime(0);
});

test('loads 10,000 moments from a store that cannot read a key above 2 MB', async () => {
  const firstStartAt = Date.parse('2016-10-01T00:00:00Z');
  for (let index = 1; index < 10_000; index += 1) {
    app.addMoment({connectionId, startAt: firstStartAt + index * 8 * HOUR_MS});
  }
  await app.launchApp();
  expect(app.listMoments()).toHaveLength(10_000);
});

test('deletes a file that no row names', async () => {
  await app.launchApp();
  expect(app.fakes.fileStore.files.size).toBe(0);
});

test('deletes a secret that no row names', async () => {
  await app.services.storage.addSecret('pairing.orphan', 'key');
  await app.launchApp();
  expect([...app.fakes.secretStore.entries.values()]).not.toContain('key');
});

test('deletes the keystore items of an earlier install', async () => {
  app.fakes.keyValueStore.entries.clear();
  await app.launchApp();
  expect(await app.fakes.secretStore.listNames()).toEqual([expect.stringMatching(/\.device$/)]);
});

describe.each([
  ['keyValueStore', 'getAllKeys'],
  ['keyValueStore', 'getMany'],
  ['secretStore', 'get'],
])('when %s.%s rejects once at launch', (service, methodName) => {
  test('reports a failed load', async () => {
    rejectOnce(service, methodName);
    await app.launchApp();
    expect(app.getState().session.loadStatus).toBe('failed');
  });

  test('changes no stored data', async () => {
    const expected = copyStoredData();
    rejectOnce(service, methodName);
    await app.launchApp();
    await app.advanceTime(HOUR_MS);
    expect(copyStoredData()).toEqual(expected);
  });

  test('loads everything on a retry', async () => {
    rejectOnce(service, methodName);
    await app.launchApp();
    await app.dispatch(loadStoredState());
    expect(app.listMoments()).toMatchObject([{note: 'Picnic'}]);
  });
});

test.each([
  ['a newer format version', 'formatVersion', '2', 'newerVersion'],
  ['a truncated month', 'month/2026-10', '[{"id":', 'failed'],
])('refuses %s untouched', async (description, name, text, loadStatus) => {
  setEntry(name, text);
  const expected = {loadStatus, ...copyStoredData()};
  await app.launchApp();
  expect({loadStatus: app.getState().session.loadStatus, ...copyStoredData()}).toEqual(expected);
});

test('deletes its temporary files and no other file in the cache', async () => {
  const {cacheDirectory, files} = app.fakes.fileStore;
  files.set(`${cacheDirectory}/nearkeep-poster.png`, Uint8Array.of(1));
  files.set(`${cacheDirectory}/decoded-image`, Uint8Array.of(1));
  await app.launchApp();
  expect([...files.keys()]).toEqual([`${cacheDirectory}/decoded-image`]);
});
