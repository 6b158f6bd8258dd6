import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {addBackupListeners} from './backup/listeners';
import {addBadgeListeners} from './badges/listeners';
import {addConnectionListeners} from './connections/listeners';
import {addDetectionListeners} from './detection/listeners';
import {addFindListeners} from './finds/listeners';
import {addGreetingListeners} from './greetings/listeners';
import {addHighlightListeners} from './highlight/listeners';
import {addLockListeners} from './lock/listeners';
import {addMediaListeners} from './media/listeners';
import {addNotificationListeners} from './notifications/listeners';
import {createPersistenceMiddleware} from './persistenceMiddleware';
import {addPresenceListeners} from './presence/listeners';
import {rootReducer} from './rootReducer';

const LISTENER_REGISTRATIONS = [
  addConnectionListeners,
  addPresenceListeners,
  addNotificationListeners,
  addDetectionListeners,
  addGreetingListeners,
  addFindListeners,
  addMediaListeners,
  addBadgeListeners,
  addHighlightListeners,
  addBackupListeners,
  addLockListeners,
];

/** Thunks and listeners receive `services` as their extra argument. */
export const createStore = services => {
  const listeners = createListenerMiddleware({
    extra: services,
    onError: error => services.reportError(error),
  });
  LISTENER_REGISTRATIONS.forEach(addListeners => addListeners(listeners.startListening, services));

  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks walk the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(createPersistenceMiddleware(services.storage)),
  });
};
