import {Buffer} from 'buffer';
import {OBJECT_OVERHEAD_BYTE_COUNT} from './keys';

export const CHUNK_BYTE_COUNT = 1024 * 1024;

export const sumByteCounts = items => items.reduce((sum, item) => sum + item.byteCount, 0);

/** Splits `content`, a shard or a media row with `id` and `byteCount`, into chunk descriptors. */
export const listChunks = (cipher, content) =>
  Array.from({length: Math.ceil(content.byteCount / CHUNK_BYTE_COUNT)}, (_, chunkIndex) => {
    const offset = chunkIndex * CHUNK_BYTE_COUNT;
    return {
      name: cipher.getChunkName(content.id, chunkIndex),
      content,
      offset,
      byteCount: Math.min(CHUNK_BYTE_COUNT, content.byteCount - offset),
    };
  });

export const getObjectByteCount = chunk => chunk.byteCount + OBJECT_OVERHEAD_BYTE_COUNT;

export const encryptChunk = (cipher, chunk, plaintext) =>
  cipher.encryptObject(plaintext, Buffer.from(chunk.name));

/** Returns null if `object` is null, has an unexpected size or fails authentication. */
export const decryptChunk = (cipher, chunk, object) =>
  object?.length === getObjectByteCount(chunk)
    ? cipher.decryptObject(object, Buffer.from(chunk.name))
    : null;
