import {FORMAT_VERSION, migrateState} from './migrations';
import {listMediaRows, listSecretNames} from './references';
import {DEVICE_SECRET_NAME, encodeSecretBytes} from './secrets';
import {listChangedEntryNames, parseEntries, serializeEntries} from './stateEntries';

const DEVICE_SECRET_BYTE_COUNT = 32;

export const getMediaRootDirectory = fileStore => `${fileStore.documentDirectory}/media`;

/** Gives access to the entries, secrets and media files that carry the prefix `id`. */
export const openGeneration = (id, {keyValueStore, secretStore, fileStore, crypto}) => {
  const keyPrefix = `${id}/`;
  const secretPrefix = `${id}.`;
  const mediaDirectory = `${getMediaRootDirectory(fileStore)}/${id}`;
  const secretsByName = new Map();

  const getMediaPath = fileName => `${mediaDirectory}/${fileName}`;

  const listKeys = async () =>
    (await keyValueStore.getAllKeys()).filter(key => key.startsWith(keyPrefix));

  const listStoredSecretNames = async () =>
    (await secretStore.listNames())
      .filter(name => name.startsWith(secretPrefix))
      .map(name => name.slice(secretPrefix.length));

  const readEntries = async () => {
    const valuesByKey = await keyValueStore.getMany(await listKeys());
    return Object.fromEntries(
      Object.entries(valuesByKey).map(([key, value]) => {
        if (value === null) {
          throw new Error(`Listed key ${key} has no value`);
        }
        return [key.slice(keyPrefix.length), value];
      }),
    );
  };

  const writeEntries = entries =>
    keyValueStore.setMany(
      Object.fromEntries(Object.entries(entries).map(([name, text]) => [keyPrefix + name, text])),
    );

  const writeState = state =>
    writeEntries({
      ...serializeEntries(state, listChangedEntryNames({}, state)),
      formatVersion: String(FORMAT_VERSION),
    });

  const addSecret = async (name, value) => {
    await secretStore.set(secretPrefix + name, value);
    secretsByName.set(name, value);
  };

  // The device secret only generates padding tokens, so replacing an absent one loses nothing.
  const ensureDeviceSecret = async () => {
    if (!secretsByName.get(DEVICE_SECRET_NAME)) {
      const deviceSecret = crypto.randomBytes(DEVICE_SECRET_BYTE_COUNT);
      await addSecret(DEVICE_SECRET_NAME, encodeSecretBytes(deviceSecret));
    }
  };

  const loadSecret = async name =>
    secretsByName.set(name, await secretStore.get(secretPrefix + name));

  const deleteItems = async ({fileNames = [], secretNames = []}) => {
    for (const name of secretNames) {
      secretsByName.delete(name);
      await secretStore.remove(secretPrefix + name);
    }
    for (const fileName of fileNames) {
      await fileStore.remove(getMediaPath(fileName));
    }
  };

  return {
    id,
    getMediaPath,
    addSecret,
    deleteItems,
    writeEntries,

    getSecret: name => secretsByName.get(name) ?? null,

    makeMediaDirectory: () => fileStore.makeDirectory(mediaDirectory),

    /** Returns the persisted slices and caches their secrets. Every read precedes any write. */
    load: async () => {
      const {formatVersion, ...slices} = parseEntries(await readEntries());
      const state = migrateState(slices, formatVersion);
      await Promise.all(listSecretNames(state).map(loadSecret));
      await ensureDeviceSecret();
      if (formatVersion < FORMAT_VERSION) {
        await writeState(state);
      }
      return state;
    },

    initialize: async state => {
      await ensureDeviceSecret();
      await writeState(state);
    },

    deleteOrphans: async state => {
      const storedFiles = await fileStore.listDirectory(mediaDirectory);
      const storedSecretNames = await listStoredSecretNames();
      const fileNames = new Set(listMediaRows(state).map(row => row.fileName));
      const secretNames = new Set(listSecretNames(state));
      await deleteItems({
        fileNames: storedFiles.map(file => file.name).filter(name => !fileNames.has(name)),
        secretNames: storedSecretNames.filter(name => !secretNames.has(name)),
      });
    },
  };
};
