import {addListener, isAnyOf} from '@reduxjs/toolkit';
import {createWebDavTarget} from '../../backup/webdav/createWebDavTarget';
import {CodedError} from '../../domain/CodedError';
import {stateLoaded} from '../lifecycleActions';
import {
  cancellationRequested,
  operationEnded,
  operationStarted,
  progressChanged,
} from './activitySlice';
import {selectDrive, selectOperation} from './selectors';

const createDriveTarget = ({url, username, secretName}, {fetch, clock, storage}, signal) => {
  const password = storage.getSecret(secretName) ?? '';
  return createWebDavTarget({fetch, clock, url, username, password, signal});
};

/**
 * Runs `task(context, dispatch, getState)` as the only backup operation, or rejects with BUSY.
 * `context` is the services, with `signal`, `onProgress` and the linked drive's `target`.
 */
export const runOperation = (operation, task) => async (dispatch, getState, services) => {
  if (selectOperation(getState()) !== null) {
    throw new CodedError('BUSY', `Operation ${selectOperation(getState())} is running`);
  }
  const controller = new AbortController();
  const {signal} = controller;
  // After "Delete all data", a run that continued would replace the backup with an empty one.
  const removeListener = dispatch(
    addListener({
      matcher: isAnyOf(cancellationRequested, stateLoaded),
      effect: () => controller.abort(),
    }),
  );
  dispatch(operationStarted(operation));

  try {
    const drive = selectDrive(getState());
    const context = {
      ...services,
      signal,
      target: drive && createDriveTarget(drive, services, signal),
      onProgress: progress => dispatch(progressChanged(progress)),
    };
    return await task(context, dispatch, getState);
  } catch (error) {
    if (!(error instanceof CodedError) && !signal.aborted) {
      services.reportError(error);
    }
    throw signal.aborted ? new CodedError('CANCELED', `${operation} was canceled`) : error;
  } finally {
    controller.abort();
    removeListener();
    dispatch(operationEnded());
  }
};
