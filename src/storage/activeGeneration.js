import {getMediaRootDirectory} from './generation';

const ACTIVE_GENERATION_KEY = 'activeGeneration';

/** Returns null on a fresh install. */
export const readActiveGenerationId = async ({keyValueStore}) =>
  (await keyValueStore.getMany([ACTIVE_GENERATION_KEY]))[ACTIVE_GENERATION_KEY];

export const writeActiveGenerationId = async (id, services) => {
  try {
    await services.keyValueStore.setMany({[ACTIVE_GENERATION_KEY]: id});
  } catch (error) {
    // A write can be applied although it rejects. Memory has to follow what is stored.
    if ((await readActiveGenerationId(services)) !== id) {
      throw error;
    }
  }
};

/** Also deletes the keystore items of an earlier install, which iOS keeps after an uninstall. */
export const deleteInactiveGenerations = async services => {
  const {keyValueStore, secretStore, fileStore} = services;
  const activeId = await readActiveGenerationId(services);

  for (const name of await secretStore.listNames()) {
    if (!name.startsWith(`${activeId}.`)) {
      await secretStore.remove(name);
    }
  }

  const inactiveKeys = (await keyValueStore.getAllKeys()).filter(
    key => key !== ACTIVE_GENERATION_KEY && !key.startsWith(`${activeId}/`),
  );
  if (inactiveKeys.length > 0) {
    await keyValueStore.removeMany(inactiveKeys);
  }

  const mediaRootDirectory = getMediaRootDirectory(fileStore);
  for (const {name} of await fileStore.listDirectory(mediaRootDirectory)) {
    if (name !== activeId) {
      await fileStore.remove(`${mediaRootDirectory}/${name}`);
    }
  }
};
