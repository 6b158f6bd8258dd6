import {FORMAT_VERSION} from '../storage/migrations';
import {throwIfCanceled} from './cancellation';
import {encryptChunk, listChunks} from './chunks';
import {mapInTimeSlices} from './concurrency';
import {listMediaFiles, omitMedia} from './media';
import {encodeShard, splitIntoShards} from './shards';

/** Resolves to null if the media file of `chunk` is absent or shorter than its row says. */
const readChunk = async ({fileStore, getMediaPath}, {content, offset, byteCount}) => {
  if (content.bytes) {
    return content.bytes.subarray(offset, offset + byteCount);
  }
  const path = getMediaPath(content.fileName);
  try {
    const bytes = await fileStore.readBytes(path, {offset, byteCount});
    return bytes.length === byteCount ? bytes : null;
  } catch (error) {
    if ((await fileStore.getByteCount(path)) === null) {
      return null;
    }
    throw error;
  }
};

const createArchive = async (context, missingMediaIds) => {
  const {crypto, clock, cipher, writerId, signal} = context;
  const snapshot = context.takeSnapshot();
  const state = omitMedia(snapshot.state, missingMediaIds);
  const shardValues = splitIntoShards({state, secrets: snapshot.secrets});
  const shards = await mapInTimeSlices(context, shardValues, value => encodeShard(crypto, value));
  const mediaFiles = listMediaFiles(state);
  const chunkLists = await mapInTimeSlices(context, [...shards, ...mediaFiles], content =>
    listChunks(cipher, content),
  );

  return {
    commit: {
      id: crypto.randomUuid(),
      writerId,
      createdAt: clock.now(),
      formatVersion: FORMAT_VERSION,
      momentCount: Object.values(state.moments).flat().length,
      mediaCount: mediaFiles.length,
      shards: shards.map(({id, byteCount}) => ({id, byteCount})),
    },
    chunks: chunkLists.flat(),
    createObject: async chunk => {
      throwIfCanceled(signal);
      const plaintext = await readChunk(context, chunk);
      if (plaintext === null) {
        missingMediaIds.add(chunk.content.id);
        return null;
      }
      return encryptChunk(cipher, chunk, plaintext);
    },
  };
};

/**
 * Calls `writeChunks({commit, chunks, createObject})` with a snapshot of the data, and resolves to
 * the archive that it wrote completely. `createObject(chunk)` resolves to null if the user deleted
 * the media file meanwhile. `writeChunks` is then called again, with a new snapshot.
 *
 * `context` is `{crypto, clock, fileStore, cipher, writerId, getMediaPath, takeSnapshot, signal}`.
 */
export const writeArchive = async (context, writeChunks, missingMediaIds = new Set()) => {
  const missingMediaCount = missingMediaIds.size;
  throwIfCanceled(context.signal);
  const archive = await createArchive(context, missingMediaIds);
  await writeChunks(archive);
  throwIfCanceled(context.signal);
  return missingMediaIds.size === missingMediaCount
    ? archive
    : writeArchive(context, writeChunks, missingMediaIds);
};
