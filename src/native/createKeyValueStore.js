import {LibraryDirectoryPath} from '@dr.pogodin/react-native-fs';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createSerialQueue} from './createSerialQueue';

// SQLite before 3.32 (Android 11 and lower) binds at most 999 variables in a statement.
const MAX_BATCH_SIZE = 500;

const splitIntoBatches = items =>
  Array.from({length: Math.ceil(items.length / MAX_BATCH_SIZE)}, (_, batchIndex) =>
    items.slice(batchIndex * MAX_BATCH_SIZE, (batchIndex + 1) * MAX_BATCH_SIZE),
  );

export const createKeyValueStore = ({platform, fileStore}) => {
  const storage = createAsyncStorage('nearkeep');
  const enqueue = createSerialQueue();
  // On Android the manifest excludes all app data from system backups.
  let isExcludedFromBackup = platform.os === 'android';

  // The native module runs calls concurrently. The queue keeps them in the caller's order.
  const runOperation = operation =>
    enqueue(async () => {
      if (!isExcludedFromBackup) {
        await fileStore.makeDirectory(`${LibraryDirectoryPath}/Application Support`);
        isExcludedFromBackup = true;
      }
      return operation();
    });

  const runInBatches = (items, operation) =>
    runOperation(async () => {
      const results = [];
      for (const batch of splitIntoBatches(items)) {
        results.push(await operation(batch));
      }
      return results;
    });

  return {
    getAllKeys: () => runOperation(() => storage.getAllKeys()),

    getMany: async keys => {
      const batchValues = await runInBatches(keys, batch => storage.getMany(batch));
      const values = Object.assign({}, ...batchValues);
      return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
    },

    setMany: async entries => {
      await runInBatches(Object.entries(entries), batch =>
        storage.setMany(Object.fromEntries(batch)),
      );
    },

    removeMany: async keys => {
      await runInBatches(keys, batch => storage.removeMany(batch));
    },
  };
};
