import {Buffer} from 'buffer';
import {Zip, ZipPassThrough} from 'fflate';
import {throwIfCanceled} from '../backup/cancellation';

// Bounds the memory in use, and the time for which a checksum blocks the JavaScript thread.
const CHUNK_BYTE_COUNT = 512 * 1024;

/**
 * Streams `entries` into a ZIP file at `path`, and reports the bytes written so far to
 * `onProgress`. Resolves to the number of entries left out because their file has been deleted.
 *
 * Entries are stored uncompressed: photos and clips do not shrink, and a part's size is then known
 * before it is written.
 */
export const writeZipFile = async ({fileStore, clock, signal}, {entries, path, onProgress}) => {
  const outputChunks = [];
  let writtenByteCount = 0;
  let missingFileCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    outputChunks.push(chunk);
  });

  const flushOutput = async () => {
    const bytes = Buffer.concat(outputChunks.splice(0));
    await fileStore.appendBytes(path, bytes);
    writtenByteCount += bytes.length;
    onProgress(writtenByteCount);
  };

  const writeEntry = async entry => {
    const file = Object.assign(new ZipPassThrough(entry.name), {mtime: clock.now()});
    zip.add(file);
    for (let offset = 0; offset < entry.byteCount; offset += CHUNK_BYTE_COUNT) {
      throwIfCanceled(signal);
      file.push(await fileStore.readBytes(entry.path, {offset, byteCount: CHUNK_BYTE_COUNT}));
      await flushOutput();
    }
    file.push(new Uint8Array(), true);
  };

  for (const entry of entries) {
    if ((await fileStore.getByteCount(entry.path)) === null) {
      missingFileCount += 1;
    } else {
      await writeEntry(entry);
    }
  }
  zip.end();
  await flushOutput();
  return missingFileCount;
};
