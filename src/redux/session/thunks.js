import {clockTicked, stateLoaded} from '../lifecycleActions';
import {selectIsLoaded} from './selectors';
import {loadFailed, loadStarted} from './slice';

export const evaluateDeadlines =
  () =>
  (dispatch, getState, {clock}) => {
    if (selectIsLoaded(getState())) {
      dispatch(clockTicked(clock.now()));
    }
  };

export const loadStoredState =
  () =>
  async (dispatch, getState, {storage}) => {
    dispatch(loadStarted());
    let state;
    try {
      state = await storage.load();
    } catch (error) {
      dispatch(loadFailed({isNewerVersion: error.code === 'NEWER_VERSION'}));
      return;
    }
    dispatch(stateLoaded(state));
    dispatch(evaluateDeadlines());
  };

/**
 * Switches to `generation`, from storage.createGeneration(), with the persisted slices in `state`.
 * An absent slice takes its initial value. If it rejects, the current data is unchanged.
 */
export const replaceAllData =
  (generation, state) =>
  async (dispatch, getState, {notifier, storage, reportError}) => {
    await storage.activateGeneration(generation, state);
    dispatch(stateLoaded(state));
    dispatch(evaluateDeadlines());
    await notifier.cancelAll().catch(reportError);
    await storage.waitForCleanup();
  };

export const deleteAllData =
  () =>
  async (dispatch, getState, {storage}) => {
    await dispatch(replaceAllData(await storage.createGeneration(), {}));
  };

export const retryFailedWrite =
  () =>
  (dispatch, getState, {storage}) =>
    storage.flush();
