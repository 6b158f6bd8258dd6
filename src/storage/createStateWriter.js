import {MINUTE_MS, SECOND_MS} from '../domain/time';
import {listChangedEntryNames, PERSISTED_SLICE_NAMES, serializeEntries} from './stateEntries';

const DEFERRED_WRITE_INTERVAL_MS = MINUTE_MS;
const RETRY_DELAY_MS = 5 * SECOND_MS;

/**
 * Writes the changes to `initialState` into `generation`, one transaction at a time.
 * `onFailureChange(hasFailed)` runs when writes start or stop failing.
 */
export const createStateWriter = ({generation, initialState, onFailureChange, services}) => {
  const {clock, reportError} = services;
  let latestState = initialState;
  let comparedState = initialState;
  const unwrittenNames = new Set();
  const pendingDeletions = [];
  let lastWriteAt = -Infinity;
  let cancelTimer = null;
  let runningWrite = Promise.resolve(true);
  let queuedWrite = null;
  let hasFailed = false;
  let isStopped = false;

  const setFailure = value => {
    if (hasFailed !== value && !isStopped) {
      hasFailed = value;
      onFailureChange(value);
    }
  };

  const clearTimer = () => {
    cancelTimer?.();
    cancelTimer = null;
  };

  const writeChanges = async () => {
    clearTimer();
    listChangedEntryNames(comparedState, latestState).forEach(name => unwrittenNames.add(name));
    comparedState = latestState;
    const deletionCount = pendingDeletions.length;
    if (unwrittenNames.size > 0) {
      lastWriteAt = clock.now();
      try {
        await generation.writeEntries(serializeEntries(latestState, [...unwrittenNames]));
      } catch {
        setFailure(true);
        scheduleWrite(RETRY_DELAY_MS);
        return false;
      }
      unwrittenNames.clear();
      setFailure(false);
    }
    for (const items of pendingDeletions.splice(0, deletionCount)) {
      await generation.deleteItems(items).catch(reportError);
    }
    return true;
  };

  // The write starts in a later microtask, so the actions of one thunk share a transaction.
  const flush = () => {
    queuedWrite ??= runningWrite.then(() => {
      queuedWrite = null;
      runningWrite = isStopped ? Promise.resolve(false) : writeChanges();
      return runningWrite;
    });
    return queuedWrite;
  };

  const scheduleWrite = delayMs => {
    cancelTimer ??= clock.setTimer(flush, delayMs);
  };

  return {
    flush,

    update: (state, {isDeferrable}) => {
      if (PERSISTED_SLICE_NAMES.every(name => state[name] === latestState[name])) {
        return;
      }
      latestState = state;
      const remainingMs = DEFERRED_WRITE_INTERVAL_MS - Math.abs(clock.now() - lastWriteAt);
      if (isDeferrable && remainingMs > 0) {
        scheduleWrite(remainingMs);
      } else {
        flush();
      }
    },

    deleteAfterWrite: items => {
      pendingDeletions.push(items);
      return flush();
    },

    stop: async () => {
      isStopped = true;
      await runningWrite;
      clearTimer();
    },
  };
};
