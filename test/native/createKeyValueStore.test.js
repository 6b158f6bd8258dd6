import {createKeyValueStore} from '../../src/native/createKeyValueStore';
import {createTestFileStore} from './doubles/createTestFileStore';
import {LibraryDirectoryPath, disk} from './doubles/fileSystem';
import {ANDROID, IOS, flushPromises} from './doubles/platforms';

jest.mock('@dr.pogodin/react-native-fs', () => require('./doubles/fileSystem'));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockCreateDatabase(),
}));

const checkKeyCount = keys => {
  if (keys.length > 999) {
    throw new Error('too many SQL variables');
  }
  return keys;
};

const mockCreateDatabase = () => {
  const rows = new Map();
  return {
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys => Object.fromEntries(checkKeyCount(keys).map(key => [key, rows.get(key)])),
    // Native calls run concurrently. Here a write is slower than a removal.
    setMany: async entries => {
      await flushPromises();
      checkKeyCount(Object.keys(entries)).forEach(key => rows.set(key, entries[key]));
    },
    removeMany: async keys => checkKeyCount(keys).forEach(key => rows.delete(key)),
  };
};

const createStore = (platform = ANDROID) => createKeyValueStore(createTestFileStore(platform));

const MANY_ENTRIES = Object.fromEntries(
  Array.from({length: 1200}, (_, index) => [`key${index}`, `value${index}`]),
);

test('returns null for an absent key', async () => {
  expect(await createStore().getMany(['absent'])).toEqual({absent: null});
});

test('writes and reads more keys than one statement can bind', async () => {
  const store = createStore();
  await store.setMany(MANY_ENTRIES);
  expect(await store.getMany(Object.keys(MANY_ENTRIES))).toEqual(MANY_ENTRIES);
});

test('removes more keys than one statement can bind', async () => {
  const store = createStore();
  await store.setMany(MANY_ENTRIES);
  await store.removeMany(Object.keys(MANY_ENTRIES));
  expect(await store.getAllKeys()).toEqual([]);
});

test('applies overlapping calls in order', async () => {
  const store = createStore();
  await Promise.all([store.setMany({key: 'value'}), store.removeMany(['key'])]);
  expect(await store.getAllKeys()).toEqual([]);
});

test("excludes the database's directory from iCloud backups once", async () => {
  const store = createStore(IOS);
  await store.getAllKeys();
  await store.setMany({key: 'value'});
  expect(disk.backupExclusions).toEqual([`${LibraryDirectoryPath}/Application Support`]);
});

test('retries the backup exclusion after a failure', async () => {
  const services = createTestFileStore(IOS);
  jest.spyOn(services.fileStore, 'makeDirectory').mockRejectedValueOnce(new Error('I/O error'));
  const store = createKeyValueStore(services);
  await expect(store.getAllKeys()).rejects.toThrow('I/O error');
  await store.getAllKeys();
  expect(disk.backupExclusions).toHaveLength(1);
});
