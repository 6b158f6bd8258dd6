import {SECOND_MS} from './domain/time';
import {createStore} from './redux/createStore';
import {connectDetector} from './redux/detection/connectDetector';
import {appStateChanged, notificationActionReceived} from './redux/lifecycleActions';
import {trackSystemDialogs} from './redux/lock/trackSystemDialogs';
import {evaluateDeadlines, loadStoredState} from './redux/session/thunks';
import {createStorage} from './storage/createStorage';

const DEADLINE_CHECK_INTERVAL_MS = 15 * SECOND_MS;

const startDeadlineTimer = (store, clock) =>
  clock.setTimer(() => {
    startDeadlineTimer(store, clock);
    store.dispatch(evaluateDeadlines());
  }, DEADLINE_CHECK_INTERVAL_MS);

const watchAppState = (store, {appState, storage}) => {
  store.dispatch(appStateChanged(appState.getState()));
  appState.subscribe(state => {
    store.dispatch(appStateChanged(state));
    store.dispatch(evaluateDeadlines());
    storage.flush();
  });
};

/**
 * Starts everything that runs without a screen. `phoneServices` follows docs/services.md.
 * Returns `{store, services, ready}`: `services` adds `storage` and `detector`, and `ready`
 * resolves when the first load has succeeded or failed.
 */
export const startApp = phoneServices => {
  const services = {...phoneServices, storage: createStorage(phoneServices)};
  const store = createStore(services);
  Object.assign(services, trackSystemDialogs(phoneServices, store.dispatch));
  services.detector = connectDetector(store, services);

  watchAppState(store, services);
  startDeadlineTimer(store, services.clock);
  const ready = store.dispatch(loadStoredState());

  services.notifier.onAction(async action => {
    await ready;
    store.dispatch(evaluateDeadlines());
    store.dispatch(notificationActionReceived(action));
    await services.storage.flush();
  });

  return {store, services, ready};
};
