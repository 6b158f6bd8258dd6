import {throwIfCanceled} from './cancellation';
import {listMediaFiles} from './media';

/**
 * Copies each file in the set `damagedIds` that the phone still has to `getMediaPath(fileName)`,
 * because a restore would delete its only intact copy. Resolves to the set of the other ids.
 */
export const keepLocalMedia = async (context, {state, damagedIds}, getMediaPath) => {
  const {fileStore, storage, signal} = context;
  const lostIds = new Set(damagedIds);
  for (const row of listMediaFiles(state).filter(({id}) => damagedIds.has(id))) {
    throwIfCanceled(signal);
    const localPath = storage.getMediaPath(row.fileName);
    if ((await fileStore.getByteCount(localPath)) === row.byteCount) {
      await fileStore.writeBytes(getMediaPath(row.fileName), await fileStore.readBytes(localPath));
      lostIds.delete(row.id);
    }
  }
  return lostIds;
};
