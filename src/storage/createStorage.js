import {
  deleteInactiveGenerations,
  readActiveGenerationId,
  writeActiveGenerationId,
} from './activeGeneration';
import {createStateWriter} from './createStateWriter';
import {openGeneration} from './generation';
import {deleteTemporaryFiles, getTemporaryPath} from './temporaryFiles';

/** The app's stored data: the active generation's state, secrets and media files. */
export const createStorage = services => {
  const {crypto, fileStore, reportError} = services;
  const scratchDirectory = getTemporaryPath(fileStore.cacheDirectory, 'scratch');
  let activeGeneration = null;
  let writer = null;

  // Cleanup runs in the background. Whatever creates a file or a secret waits for it, because
  // cleanup would take an item whose row is not written yet for an orphan.
  let cleanup = Promise.resolve();

  const queueCleanup = (...steps) => {
    for (const step of steps) {
      cleanup = cleanup.then(step).catch(reportError);
    }
    return cleanup;
  };

  const deleteTemporaryData = () =>
    queueCleanup(
      () => deleteInactiveGenerations(services),
      () => deleteTemporaryFiles(fileStore),
    );

  const createGeneration = async () => {
    await cleanup;
    const generation = openGeneration(crypto.randomUuid(), services);
    await generation.makeMediaDirectory();
    return generation;
  };

  const activateGeneration = async (generation, state) => {
    await generation.initialize(state);
    await writeActiveGenerationId(generation.id, services);
    const previousWriter = writer;
    writer = null;
    await previousWriter?.stop();
    activeGeneration = generation;
    deleteTemporaryData();
  };

  const createMediaFile = async (fileName, writeFile) => {
    await cleanup;
    const path = activeGeneration.getMediaPath(fileName);
    try {
      await writeFile(path);
    } catch (error) {
      await fileStore.remove(path).catch(reportError);
      throw error;
    }
  };

  return {
    /** Returns the persisted slices. If it rejects, nothing was changed. */
    load: async () => {
      const id = await readActiveGenerationId(services);
      if (id === null) {
        await activateGeneration(await createGeneration(), {});
        return {};
      }
      const generation = openGeneration(id, services);
      const state = await generation.load();
      activeGeneration = generation;
      queueCleanup(generation.makeMediaDirectory, () => generation.deleteOrphans(state));
      deleteTemporaryData();
      return state;
    },

    /** Returns an empty, inactive generation, to fill with getMediaPath and addSecret. */
    createGeneration,

    /** Stores `state` in `generation` and makes it the active one. Call startWriting next. */
    activateGeneration,

    /** Deletes generations that were created but not activated. */
    discardInactiveGenerations: () => queueCleanup(() => deleteInactiveGenerations(services)),

    waitForCleanup: () => cleanup,

    startWriting: (initialState, onFailureChange) => {
      const generation = activeGeneration;
      writer = createStateWriter({generation, initialState, onFailureChange, services});
    },

    saveState: (state, options) => writer?.update(state, options),

    /** Writes all changes now. Resolves false if that failed; the write is then retried. */
    flush: async () => (await writer?.flush()) ?? false,

    /** Deletes `{fileNames, secretNames}` once the state without their rows is stored. */
    deleteAfterWrite: async items => (await writer?.deleteAfterWrite(items)) ?? false,

    getSecret: name => activeGeneration.getSecret(name),

    addSecret: async (name, value) => {
      await cleanup;
      await activeGeneration.addSecret(name, value);
    },

    getMediaPath: fileName => activeGeneration.getMediaPath(fileName),

    writeMediaFile: (fileName, bytes) =>
      createMediaFile(fileName, path => fileStore.writeBytes(path, bytes)),

    moveMediaFile: (fileName, sourcePath) =>
      createMediaFile(fileName, path => fileStore.move(sourcePath, path)),

    /** Returns a cache directory that is emptied at launch and when all data is replaced. */
    getScratchDirectory: async () => {
      await cleanup;
      await fileStore.makeDirectory(scratchDirectory);
      return scratchDirectory;
    },
  };
};
