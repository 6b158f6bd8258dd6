import {backUpToDrive} from '../../backup/backUpToDrive';
import {writeBackupFile} from '../../backup/backupFile';
import {createSnapshot} from '../../backup/snapshot';
import {CodedError} from '../../domain/CodedError';
import {getDayIndex, getDayKey} from '../../domain/time';
import {selectIsOnboarded} from '../profile/selectors';
import {selectIsLoaded} from '../session/selectors';
import {backupFailed} from './activitySlice';
import {loadCipher} from './backupKey';
import {runOperation} from './runOperation';
import {selectBackup, selectFailure, selectOperation} from './selectors';
import {backupCompleted} from './slice';

const createWriteContext = (context, getState) => {
  const {key, writerId} = selectBackup(getState());
  return {
    ...context,
    writerId,
    cipher: loadCipher(context, key),
    getMediaPath: context.storage.getMediaPath,
    takeSnapshot: () => createSnapshot(getState(), context.storage),
  };
};

const writeToDrive = (context, {drive, restoredCommitId}) =>
  backUpToDrive({
    ...context,
    restoredCommitId,
    isFirstBackup: drive.committedSalts.length === 0 && !drive.isSeparateConfirmed,
  });

const writeToFile = async context => {
  const {storage, fileStore, documentPicker, clock, onProgress, reportError} = context;
  const dayKey = getDayKey(clock.now(), clock.getUtcOffsetMinutes(clock.now()));
  const path = `${await storage.getScratchDirectory()}/outgoing.nearkeep`;
  try {
    const commit = await writeBackupFile(context, path);
    onProgress(null);
    const isSaved = await documentPicker.saveFile({
      path,
      fileName: `Nearkeep backup ${dayKey}.nearkeep`,
      mimeType: 'application/octet-stream',
    });
    if (!isSaved) {
      throw new CodedError('CANCELED', 'The document picker was dismissed');
    }
    return commit;
  } finally {
    await fileStore.remove(path).catch(reportError);
  }
};

const WRITERS_BY_DESTINATION = {drive: writeToDrive, file: writeToFile};

/**
 * Backs up to `destination`, 'drive' or 'file', and resolves to whether that succeeded. A failure
 * is kept in state, because the run outlives its screen.
 */
export const backUpTo = destination => async (dispatch, getState) => {
  const writeBackup = context =>
    WRITERS_BY_DESTINATION[destination](
      createWriteContext(context, getState),
      selectBackup(getState()),
    );
  try {
    const {writerId, createdAt} = await dispatch(runOperation(destination, writeBackup));
    dispatch(backupCompleted({writerId, createdAt, destination}));
    return true;
  } catch ({code, details}) {
    if (code !== 'CANCELED') {
      dispatch(backupFailed({destination, code, details}));
    }
    return false;
  }
};

/** Backs up if the daily backup is on, the app is open, and the drive has none from today. */
export const backUpIfDue =
  () =>
  async (dispatch, getState, {clock}) => {
    const state = getState();
    const {isDailyEnabled, drive, key} = selectBackup(state);
    const isReady =
      selectIsLoaded(state) &&
      selectIsOnboarded(state) &&
      state.session.appState === 'active' &&
      selectOperation(state) === null &&
      // Servers lock an account after repeated attempts with a wrong password.
      selectFailure(state, 'drive')?.code !== 'UNAUTHORIZED';
    if (!isReady || !isDailyEnabled || !drive || !key) {
      return;
    }
    const getLocalDayIndex = timeMs => getDayIndex(timeMs, clock.getUtcOffsetMinutes(timeMs));
    if (
      drive.lastBackupAt === null ||
      getLocalDayIndex(drive.lastBackupAt) !== getLocalDayIndex(clock.now())
    ) {
      await dispatch(backUpTo('drive'));
    }
  };
