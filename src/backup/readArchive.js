import {Buffer} from 'buffer';
import {CodedError} from '../domain/CodedError';
import {migrateState} from '../storage/migrations';
import {throwIfCanceled} from './cancellation';
import {decryptChunk, listChunks, sumByteCounts} from './chunks';
import {runTransfers} from './concurrency';
import {contentSchema} from './contentSchema';
import {assertFreeSpace} from './freeSpace';
import {listMediaFiles} from './media';
import {trackProgress} from './progress';
import {decodeShards} from './shards';
import {validate} from './validation';

/** `contents` is the start of the archive, in order. The reader resolves to null on damage. */
const createChunkReader = (context, {cipher, createObjectReader}, contents) => {
  const chunks = contents.flatMap(content => listChunks(cipher, content));
  const readObject = createObjectReader(context, chunks);
  return async chunk => {
    throwIfCanceled(context.signal);
    return decryptChunk(cipher, chunk, await readObject(chunk));
  };
};

/**
 * Resolves to the migrated and validated `{state, secrets}` of `backup`, if its media fits on the
 * phone. It writes nothing. `context` is `{fileStore, target, signal, onProgress}`.
 */
export const readContent = async (context, backup) => {
  const {shards, formatVersion} = backup.commit;
  const readChunk = createChunkReader(context, backup, shards);
  const chunksByShard = shards.map(shard => listChunks(backup.cipher, shard));
  const reportChunk = trackProgress(chunksByShard.flat(), context.onProgress);

  const plaintexts = new Map();
  await runTransfers(chunksByShard.flat(), async chunk => {
    const plaintext = await readChunk(chunk);
    if (plaintext === null) {
      throw new CodedError('DAMAGED', `Chunk ${chunk.name} of a shard is missing or damaged`);
    }
    plaintexts.set(chunk, plaintext);
    reportChunk(chunk);
  });

  const {state, secrets} = decodeShards(
    chunksByShard.map(chunks => Buffer.concat(chunks.map(chunk => plaintexts.get(chunk)))),
  );
  const content = {state: migrateState(state, formatVersion), secrets};
  const {state: validState, secrets: validSecrets} = validate(contentSchema, content);
  await assertFreeSpace(
    context.fileStore,
    sumByteCounts([...shards, ...listMediaFiles(validState)]),
  );
  // Validation reorders keys, which would change the id of every month's shard in the next backup.
  return {state: {...validState, moments: content.state.moments}, secrets: validSecrets};
};

/**
 * Decrypts the media of `state` to `getMediaPath(fileName)`, one chunk at a time for each file.
 * Resolves to the set of ids whose chunks are missing or damaged; those leave no file.
 */
export const extractMedia = async (context, backup, state, getMediaPath) => {
  const {fileStore, onProgress} = context;
  const mediaFiles = listMediaFiles(state);
  const readChunk = createChunkReader(context, backup, [...backup.commit.shards, ...mediaFiles]);
  const reportFile = trackProgress(mediaFiles, onProgress);
  const damagedMediaIds = new Set();

  const extractFile = async row => {
    const path = getMediaPath(row.fileName);
    await fileStore.writeBytes(path, new Uint8Array());
    for (const chunk of listChunks(backup.cipher, row)) {
      const plaintext = await readChunk(chunk);
      if (plaintext === null) {
        damagedMediaIds.add(row.id);
        await fileStore.remove(path);
        return;
      }
      await fileStore.appendBytes(path, plaintext);
    }
  };

  await runTransfers(mediaFiles, async row => {
    await extractFile(row);
    reportFile(row);
  });
  return damagedMediaIds;
};
