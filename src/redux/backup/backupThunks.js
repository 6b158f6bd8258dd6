import {backUpToDrive} from '../../backup/backUpToDrive';
import {writeBackupFile} from '../../backup/backupFile';
import {createSnapshot} from '../../backup/snapshot';
import {getDayIndex, getDayKey} from '../../domain/time';
import {selectIsOnboarded} from '../profile/selectors';
import {selectIsLoaded} from '../session/selectors';
import {driveBackupFailed} from './activitySlice';
import {loadCipher} from './backupKey';
import {runOperation} from './runOperation';
import {selectBackup, selectOperation} from './selectors';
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

const recordBackup = ({writerId, createdAt}, destination) =>
  backupCompleted({writerId, createdAt, destination});

const runDriveBackup = () =>
  runOperation('driveBackup', async (context, dispatch, getState) => {
    const {drive, restoredCommitId} = selectBackup(getState());
    const commit = await backUpToDrive({
      ...createWriteContext(context, getState),
      restoredCommitId,
      isFirstBackup: drive.committedSalts.length === 0 && !drive.isSeparateConfirmed,
    });
    dispatch(recordBackup(commit, 'drive'));
  });

/** Resolves to whether it succeeded. A failure is kept in state, because no screen may be open. */
export const backUpNow = () => async dispatch => {
  try {
    await dispatch(runDriveBackup());
    return true;
  } catch ({code, details}) {
    if (code !== 'CANCELED' && code !== 'BUSY') {
      dispatch(driveBackupFailed({code, details}));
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
      selectOperation(state) === null;
    if (!isReady || !isDailyEnabled || !drive || !key) {
      return;
    }
    const getLocalDayIndex = timeMs => getDayIndex(timeMs, clock.getUtcOffsetMinutes(timeMs));
    if (
      drive.lastBackupAt === null ||
      getLocalDayIndex(drive.lastBackupAt) !== getLocalDayIndex(clock.now())
    ) {
      await dispatch(backUpNow());
    }
  };

/** Resolves to false if the user dismisses the picker. */
export const saveBackupFile = () =>
  runOperation('fileBackup', async (context, dispatch, getState) => {
    const {storage, fileStore, documentPicker, clock, reportError} = context;
    const dayKey = getDayKey(clock.now(), clock.getUtcOffsetMinutes(clock.now()));
    const fileName = `Nearkeep backup ${dayKey}.nearkeep`;
    const path = `${await storage.getScratchDirectory()}/outgoing.nearkeep`;
    try {
      const commit = await writeBackupFile(createWriteContext(context, getState), path);
      const mimeType = 'application/octet-stream';
      const isSaved = await documentPicker.saveFile({path, fileName, mimeType});
      if (isSaved) {
        dispatch(recordBackup(commit, 'file'));
      }
      return isSaved;
    } finally {
      await fileStore.remove(path).catch(reportError);
    }
  });
