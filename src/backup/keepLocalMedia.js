import {throwIfCanceled} from './cancellation';
import {listChunks} from './chunks';
import {openDriveDirectory} from './driveDirectory';
import {listMediaFiles} from './media';

// A backup uploads only chunks that are absent or have the wrong size.
const removeDriveChunks = async (target, cipher, row) => {
  const directory = openDriveDirectory(target, cipher.backupKey.saltHex);
  for (const chunk of listChunks(cipher, row)) {
    await target.removeBlob(directory.getChunkPath(chunk.name));
  }
};

/**
 * Copies each file in the set `damagedIds` that the phone still has to `getMediaPath(fileName)`,
 * because a restore would delete its only intact copy, and lets the next backup replace it on the
 * drive. Resolves to the set of the other ids.
 */
export const keepLocalMedia = async (context, {backup, state, damagedIds}, getMediaPath) => {
  const {fileStore, storage, target, signal} = context;
  const lostIds = new Set(damagedIds);
  for (const row of listMediaFiles(state).filter(({id}) => damagedIds.has(id))) {
    throwIfCanceled(signal);
    const localPath = storage.getMediaPath(row.fileName);
    if ((await fileStore.getByteCount(localPath)) === row.byteCount) {
      await fileStore.writeBytes(getMediaPath(row.fileName), await fileStore.readBytes(localPath));
      lostIds.delete(row.id);
      if (backup.source === 'drive') {
        await removeDriveChunks(target, backup.cipher, row);
      }
    }
  }
  return lostIds;
};
