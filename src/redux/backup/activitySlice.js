import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {stateLoaded} from '../lifecycleActions';
import {driveConnected, driveDisconnected, keyCreated, separateBackupChosen} from './slice';

/**
 * The running operation, which is never stored. `operation` is 'drive' or 'file' for a backup to
 * that destination, 'restore', 'setup' or null. `failures` has the `{code, details}` of the last
 * backup to each destination.
 */
export const backupActivitySlice = createSlice({
  name: 'backupActivity',
  initialState: {operation: null, progress: null, failures: {}},
  reducers: {
    operationStarted: (activity, {payload: operation}) => {
      activity.operation = operation;
      delete activity.failures[operation];
    },
    progressChanged: (activity, {payload: progress}) => {
      activity.progress = progress;
    },
    // runOperation listens for this action and aborts its signal.
    cancellationRequested: () => {},
    operationEnded: activity => {
      Object.assign(activity, {operation: null, progress: null});
    },
    backupFailed: (activity, {payload: {destination, code, details}}) => {
      activity.failures[destination] = {code, details};
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(stateLoaded, driveConnected, driveDisconnected, keyCreated, separateBackupChosen),
      activity => {
        activity.failures = {};
      },
    );
  },
});

export const {
  operationStarted,
  progressChanged,
  cancellationRequested,
  operationEnded,
  backupFailed,
} = backupActivitySlice.actions;
