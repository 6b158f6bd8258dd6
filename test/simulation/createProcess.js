import {SECOND_MS} from '../../src/domain/time';

const EXECUTION_WINDOW_MS = 10 * SECOND_MS;

/** One launch of the app. It decides when the operating system lets JavaScript run. */
export const createProcess = ({scheduler, os, initialAppState}) => {
  const appStateListeners = new Set();
  const deferredCallbacks = new Set();
  let appState = initialAppState;
  let isAlive = true;
  let hasForegroundService = false;
  let suspendAt = scheduler.now() + EXECUTION_WINDOW_MS;

  const isRunning = () =>
    isAlive && (appState !== 'background' || hasForegroundService || scheduler.now() < suspendAt);

  const runOrDefer = callback => {
    if (isRunning()) {
      callback();
    } else if (isAlive) {
      deferredCallbacks.add(callback);
    }
  };

  /** Grants EXECUTION_WINDOW_MS of execution, and runs what became due during suspension. */
  const resume = () => {
    suspendAt = scheduler.now() + EXECUTION_WINDOW_MS;
    for (const callback of deferredCallbacks) {
      deferredCallbacks.delete(callback);
      runOrDefer(callback);
    }
  };

  return {
    isRunning,
    resume,
    isAlive: () => isAlive,
    hasForegroundService: () => hasForegroundService,

    setForegroundService: isStarted => {
      hasForegroundService = isStarted;
    },

    /** A Bluetooth event resumes a suspended iOS app, but not a frozen Android app. */
    deliverBluetoothEvent: callback => {
      runOrDefer(callback);
      if (os === 'ios') {
        resume();
      }
    },

    setTimer: (callback, delayMs) => {
      const runCallback = () => callback();
      const cancelEvent = scheduler.schedule(() => runOrDefer(runCallback), delayMs);
      return () => {
        cancelEvent();
        deferredCallbacks.delete(runCallback);
      };
    },

    appState: {
      getState: () => appState,
      subscribe: listener => {
        appStateListeners.add(listener);
        return () => appStateListeners.delete(listener);
      },
    },

    setAppState: nextAppState => {
      if (isAlive && nextAppState !== appState) {
        appState = nextAppState;
        resume();
        [...appStateListeners].forEach(listener => listener(appState));
      }
    },

    kill: () => {
      isAlive = false;
      hasForegroundService = false;
      deferredCallbacks.clear();
    },
  };
};
