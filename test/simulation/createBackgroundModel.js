/** The Android foreground service and its trigger notification, which outlives the process. */
export const createBackgroundModel = ({scheduler, os, settings, getTimeMs, resumeApp}) => {
  let cancelTrigger = null;
  let listeners = new Set();
  let isWatchdogShowing = false;
  let hasUndeliveredEvent = false;

  const cancelWatchdog = () => {
    cancelTrigger?.();
    isWatchdogShowing = false;
    hasUndeliveredEvent = false;
  };

  const deliverEvent = () => {
    if (hasUndeliveredEvent && listeners.size > 0) {
      hasUndeliveredEvent = false;
      listeners.forEach(listener => listener());
    }
  };

  const showWatchdog = () => {
    isWatchdogShowing = true;
    hasUndeliveredEvent = true;
    resumeApp();
    deliverEvent();
  };

  const createRunner = process => {
    const processListeners = new Set();
    listeners = processListeners;
    const wrapCall = method => async parameter => {
      if (os === 'android' && process.isAlive()) {
        method(parameter);
      }
    };

    return {
      isRunning: process.hasForegroundService,

      start: wrapCall(() => {
        if (process.appState.getState() === 'background' && !settings.isBackgroundPermitted) {
          throw new Error('Android refuses to start a foreground service from the background');
        }
        process.setForegroundService(true);
      }),

      stop: wrapCall(() => process.setForegroundService(false)),

      scheduleWatchdog: wrapCall(timeMs => {
        cancelWatchdog();
        cancelTrigger = scheduler.schedule(showWatchdog, timeMs - getTimeMs());
      }),

      cancelWatchdog: wrapCall(cancelWatchdog),

      onWatchdog: listener => {
        processListeners.add(listener);
        scheduler.schedule(deliverEvent, 0);
        return () => processListeners.delete(listener);
      },
    };
  };

  return {
    createRunner,
    cancelWatchdog,
    isWatchdogShowing: () => isWatchdogShowing,
    removeListeners: () => listeners.clear(),
  };
};
