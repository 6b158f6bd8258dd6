import {MINUTE_MS} from '../../domain/time';
import {selectDetectablePairings} from '../connections/selectors';
import {selectIsLoaded} from '../session/selectors';
import {selectDetection, selectIsBluetoothPermitted} from './selectors';
import {detectionStatusChanged} from './slice';
import {refreshDetectionStatus} from './thunks';

const WATCHDOG_DELAY_MS = 30 * MINUTE_MS;
const WATCHDOG_RENEWAL_MS = 5 * MINUTE_MS;

/** Returns null until the state is loaded, and 'refused' until the permission is confirmed. */
const selectDemand = state => {
  if (!selectIsLoaded(state)) {
    return null;
  }
  if (selectDetectablePairings(state).length === 0) {
    return 'idle';
  }
  return selectIsBluetoothPermitted(state) ? 'running' : 'refused';
};

/**
 * Runs the Android foreground service while there is someone to detect. The service keeps
 * postponing a trigger notification, so the notification appears only after the service has died.
 */
export const connectBackgroundService = (store, {backgroundRunner, clock, reportError}) => {
  let lastUpdate = Promise.resolve();
  let cancelRenewal = null;
  let previous = {demand: null, permissions: null};

  const startService = async () => {
    try {
      if (!backgroundRunner.isRunning()) {
        await backgroundRunner.start();
      }
      return true;
    } catch {
      // Android refuses a start from the background. The watchdog tells the user.
      return false;
    }
  };

  const updateService = async () => {
    const demand = selectDemand(store.getState());
    cancelRenewal?.();
    if (demand === 'running') {
      cancelRenewal = clock.setTimer(queueUpdate, WATCHDOG_RENEWAL_MS);
      const isRunning = await startService();
      store.dispatch(detectionStatusChanged({hasServiceFailed: !isRunning}));
      if (isRunning) {
        await backgroundRunner.scheduleWatchdog(clock.now() + WATCHDOG_DELAY_MS);
      }
      return;
    }
    if (backgroundRunner.isRunning()) {
      await backgroundRunner.stop();
    }
    // After a revoked permission the watchdog stays, because automatic moments did stop.
    if (demand === 'idle') {
      store.dispatch(detectionStatusChanged({hasServiceFailed: false}));
      await backgroundRunner.cancelWatchdog();
    }
  };

  const queueUpdate = () => {
    lastUpdate = lastUpdate.then(updateService).catch(reportError);
    return lastUpdate;
  };

  // Each status check replaces `permissions`, which retries a start that Android refused.
  store.subscribe(() => {
    const demand = selectDemand(store.getState());
    const {permissions} = selectDetection(store.getState());
    if (demand !== previous.demand || permissions !== previous.permissions) {
      previous = {demand, permissions};
      queueUpdate();
    }
  });

  const waitUntilLoadEnds = () =>
    new Promise(resolve => {
      const check = () => {
        if (store.getState().session.loadStatus !== 'loading') {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = store.subscribe(check);
      check();
    });

  // Android ends a process that the watchdog launched when this promise settles.
  backgroundRunner.onWatchdog(async () => {
    await waitUntilLoadEnds();
    await store.dispatch(refreshDetectionStatus());
    await lastUpdate;
  });
};
