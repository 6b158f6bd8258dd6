import {createStore, del, delMany, get, getMany, keys, set, setMany} from 'idb-keyval';

export const createKeyValueStore = phoneId => {
  const database = createStore(`${phoneId}.values`, 'values');
  return {
    getAllKeys: () => keys(database),
    getMany: async keyList => {
      const values = await getMany(keyList, database);
      return Object.fromEntries(keyList.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: entries => setMany(Object.entries(entries), database),
    removeMany: keyList => delMany(keyList, database),
  };
};

export const createSecretStore = phoneId => {
  const database = createStore(`${phoneId}.secrets`, 'secrets');
  return {
    listNames: () => keys(database),
    get: async name => (await get(name, database)) ?? null,
    set: (name, value) => set(name, value, database),
    remove: name => del(name, database),
  };
};
