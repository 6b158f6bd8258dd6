import {MINUTE_MS} from '../../src/domain/time';
import {deleteAllData} from '../../src/redux/session/thunks';
import {createTestApp} from '../factories/createTestApp';

let app;

beforeEach(async () => {
  app = await createTestApp();
  await app.stayTogether(await app.addConnection('Maya'), 5 * MINUTE_MS);
  await app.services.storage.writeMediaFile('photo.jpg', Uint8Array.of(1));
  const scratchDirectory = await app.services.storage.getScratchDirectory();
  await app.fakes.fileStore.writeBytes(`${scratchDirectory}/poster.png`, Uint8Array.of(1));
});

test('returns to the state before onboarding', async () => {
  await app.dispatch(deleteAllData());
  await app.launchApp();
  const {profile, connections, moments} = app.getState();
  expect({profile, connections, moments}).toEqual({profile: null, connections: {}, moments: {}});
});

test('leaves no name in the key-value store', async () => {
  await app.dispatch(deleteAllData());
  expect([...app.fakes.keyValueStore.entries.values()].join()).not.toMatch(/Maya|Sam/);
});

test('leaves none of the previous secrets', async () => {
  const previousSecrets = [...app.fakes.secretStore.entries.values()];
  await app.dispatch(deleteAllData());
  const secrets = [...app.fakes.secretStore.entries.values()];
  expect(secrets.filter(secret => previousSecrets.includes(secret))).toEqual([]);
});

test('deletes media and cached files', async () => {
  await app.dispatch(deleteAllData());
  expect([...app.fakes.fileStore.files.keys()]).toEqual([]);
});

test('withdraws notifications', async () => {
  await app.dispatch(deleteAllData());
  expect(app.fakes.notifier.listNotifications()).toMatchObject([{isWithdrawn: true}]);
});

test('keeps the current data if the new generation cannot be written', async () => {
  await app.advanceTime(0);
  jest.spyOn(app.fakes.keyValueStore, 'setMany').mockRejectedValueOnce(new Error('Disk is full'));
  await expect(app.dispatch(deleteAllData())).rejects.toThrow('Disk is full');
  await app.launchApp();
  expect(app.listMoments()).toHaveLength(1);
});
