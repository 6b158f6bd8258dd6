import {openBackupFile, readFileHeader} from '../../backup/backupFile';
import {throwIfCanceled} from '../../backup/cancellation';
import {findDriveBackups} from '../../backup/findDriveBackups';
import {keepLocalMedia} from '../../backup/keepLocalMedia';
import {omitMedia} from '../../backup/media';
import {extractMedia, readContent} from '../../backup/readArchive';
import {resumeConnection} from '../connections/thunks';
import {replaceAllData} from '../session/thunks';
import {runOperation} from './runOperation';
import {resumeChoiceCompleted} from './slice';
import {stageState} from './stageState';

export const discardBackupFile =
  path =>
  (dispatch, getState, {fileStore, reportError}) =>
    fileStore.remove(path).catch(reportError);

/** Resolves to the path of a temporary copy, or null if dismissed. Call discardBackupFile later. */
export const pickBackupFile = () =>
  runOperation('setup', async ({documentPicker, fileStore, storage, crypto, signal}, dispatch) => {
    const file = await documentPicker.openFile();
    if (!file) {
      return null;
    }
    try {
      await readFileHeader(fileStore, file.path);
      const path = `${await storage.getScratchDirectory()}/${crypto.randomUuid()}.nearkeep`;
      throwIfCanceled(signal);
      await fileStore.move(file.path, path);
      return path;
    } finally {
      await dispatch(discardBackupFile(file.path));
    }
  });

/**
 * Resolves to the backups that `passphrase` opens in the file at `filePath` or, without one, on
 * the drive. They hold keys, so the caller keeps them out of Redux.
 */
export const findBackups = ({filePath, passphrase}) =>
  runOperation('setup', async context =>
    filePath
      ? [await openBackupFile(context, filePath, passphrase)]
      : findDriveBackups(context, passphrase),
  );

/**
 * Replaces all data with `backup`, from findBackups. `confirmReplacement()` and, if media is
 * damaged, `confirmPartialRestore(damagedCount)` resolve to whether to go on. Resolves to false if
 * either declines. Unless it resolves to true, the current data is unchanged.
 */
export const restoreBackup = (backup, {confirmReplacement, confirmPartialRestore}) =>
  runOperation('restore', async (context, dispatch, getState) => {
    const {storage, signal, onProgress} = context;
    const {state, secrets} = await readContent(context, backup);
    onProgress(null);
    if (!(await confirmReplacement())) {
      return false;
    }

    try {
      const generation = await storage.createGeneration();
      const damagedIds = await extractMedia(context, backup, state, generation.getMediaPath);
      if (damagedIds.size > 0 && !(await confirmPartialRestore(damagedIds.size))) {
        return false;
      }
      const lostIds = await keepLocalMedia(
        context,
        {backup, state, damagedIds},
        generation.getMediaPath,
      );
      const content = {state: omitMedia(state, lostIds), secrets};
      const restoredState = await stageState(context, generation, {backup, content}, getState());
      throwIfCanceled(signal);
      await dispatch(replaceAllData(generation, restoredState));
      return true;
    } finally {
      await storage.discardInactiveGenerations();
    }
  });

/** Ends a restore. Everyone who is not in `connectionIds` stays paused. */
export const resumeRestoredConnections = connectionIds => dispatch => {
  connectionIds.forEach(connectionId => dispatch(resumeConnection(connectionId)));
  dispatch(resumeChoiceCompleted());
};
