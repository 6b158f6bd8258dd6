import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {stateLoaded} from '../lifecycleActions';
import {driveConnected, driveDisconnected, keyCreated, separateBackupChosen} from './slice';

/**
 * The running operation, which is never stored. `operation` is 'driveBackup', 'fileBackup',
 * 'restore', 'setup' or null. `driveFailure` is the `{code, details}` of the last drive backup.
 */
export const backupActivitySlice = createSlice({
  name: 'backupActivity',
  initialState: {operation: null, progress: null, driveFailure: null},
  reducers: {
    operationStarted: (activity, {payload: operation}) => {
      activity.operation = operation;
      if (operation === 'driveBackup') {
        activity.driveFailure = null;
      }
    },
    progressChanged: (activity, {payload: progress}) => {
      activity.progress = progress;
    },
    // runOperation listens for this action and aborts its signal.
    cancellationRequested: () => {},
    operationEnded: activity => {
      Object.assign(activity, {operation: null, progress: null});
    },
    driveBackupFailed: (activity, {payload: failure}) => {
      activity.driveFailure = failure;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(stateLoaded, driveConnected, driveDisconnected, keyCreated, separateBackupChosen),
      activity => {
        activity.driveFailure = null;
      },
    );
  },
});

export const {
  operationStarted,
  progressChanged,
  cancellationRequested,
  operationEnded,
  driveBackupFailed,
} = backupActivitySlice.actions;
