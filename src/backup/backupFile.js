import {Buffer} from 'buffer';
import {CodedError} from '../domain/CodedError';
import {CHUNK_BYTE_COUNT, getObjectByteCount, sumByteCounts} from './chunks';
import {decryptCommit, deriveCipher, encryptCommit, getCommitName} from './commit';
import {assertFreeSpace} from './freeSpace';
import {decodeHeader, HEADER_BYTE_COUNT} from './header';
import {trackProgress} from './progress';
import {writeArchive} from './writeArchive';

const PREFIX_BYTE_COUNT = 4;
const MAX_COMMIT_BYTE_COUNT = CHUNK_BYTE_COUNT;
// Commits on a drive are numbered from 1.
const COMMIT_NAME = getCommitName(0);

const encodeRecord = object => {
  const prefix = Buffer.alloc(PREFIX_BYTE_COUNT);
  prefix.writeUInt32BE(object.length);
  return Buffer.concat([prefix, object]);
};

/** Returns null if `bytes` is shorter than a length prefix. */
const decodePrefix = bytes =>
  bytes.length < PREFIX_BYTE_COUNT
    ? null
    : Buffer.from(bytes.subarray(0, PREFIX_BYTE_COUNT)).readUInt32BE();

/**
 * Writes a whole backup to `path` and resolves to its commit. `context` is that of `writeArchive`,
 * with `onProgress`.
 */
export const writeBackupFile = async (context, path) => {
  const {fileStore, cipher, onProgress} = context;
  const archive = await writeArchive(context, async ({commit, chunks, createObject}) => {
    const {header, object: commitObject} = encryptCommit(cipher, COMMIT_NAME, commit);
    await fileStore.writeBytes(path, Buffer.concat([header, encodeRecord(commitObject)]));
    await assertFreeSpace(fileStore, sumByteCounts(chunks));
    const reportChunk = trackProgress(chunks, onProgress);
    for (const chunk of chunks) {
      const object = await createObject(chunk);
      if (object) {
        await fileStore.appendBytes(path, encodeRecord(object));
      }
      reportChunk(chunk);
    }
  });
  return archive.commit;
};

/** Rejects with NOT_A_BACKUP, NEWER_VERSION or DAMAGED. It needs no passphrase. */
export const readFileHeader = async (fileStore, path) => {
  const header = await fileStore.readBytes(path, {offset: 0, byteCount: HEADER_BYTE_COUNT});
  decodeHeader(header);
  return header;
};

/** Resolves to `{cipher, commit, source, createObjectReader}` for the backup file at `path`. */
export const openBackupFile = async ({fileStore, crypto}, path, passphrase) => {
  const fileByteCount = await fileStore.getByteCount(path);
  const readRange = (offset, byteCount) =>
    offset + byteCount <= fileByteCount
      ? fileStore.readBytes(path, {offset, byteCount})
      : new Uint8Array();

  /** Resolves to null if the record at `offset` is truncated or has another length. */
  const readRecord = async (offset, objectByteCount) => {
    const record = await readRange(offset, PREFIX_BYTE_COUNT + objectByteCount);
    return decodePrefix(record) === objectByteCount ? record.subarray(PREFIX_BYTE_COUNT) : null;
  };

  const header = await readFileHeader(fileStore, path);
  const commitByteCount = decodePrefix(await readRange(HEADER_BYTE_COUNT, PREFIX_BYTE_COUNT));
  const object =
    commitByteCount <= MAX_COMMIT_BYTE_COUNT &&
    commitByteCount > 0 &&
    (await readRecord(HEADER_BYTE_COUNT, commitByteCount));
  if (!object) {
    throw new CodedError('DAMAGED', `Commit of ${commitByteCount} bytes is truncated or too large`);
  }
  const cipher = await deriveCipher(crypto, passphrase, header);

  return {
    cipher,
    commit: decryptCommit(cipher, COMMIT_NAME, {header, object}),
    source: 'file',
    // Offsets come from the authenticated sizes, so a damaged prefix affects only its own object.
    createObjectReader: (context, chunks) => {
      const offsetsByName = new Map();
      let offset = HEADER_BYTE_COUNT + PREFIX_BYTE_COUNT + commitByteCount;
      for (const chunk of chunks) {
        offsetsByName.set(chunk.name, offset);
        offset += PREFIX_BYTE_COUNT + getObjectByteCount(chunk);
      }
      return chunk => readRecord(offsetsByName.get(chunk.name), getObjectByteCount(chunk));
    },
  };
};
