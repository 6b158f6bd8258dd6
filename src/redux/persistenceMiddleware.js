import {isAnyOf} from '@reduxjs/toolkit';
import {stateLoaded} from './lifecycleActions';
import {momentExtended} from './moments/slice';
import {sightingRecorded} from './presence/slice';
import {writeFailureChanged} from './session/slice';

const isDeferrableAction = isAnyOf(momentExtended, sightingRecorded);

/** Passes every state to `storage`. It is the only code that stores Redux state. */
export const createPersistenceMiddleware = storage => store => next => action => {
  const result = next(action);
  if (stateLoaded.match(action)) {
    storage.startWriting(store.getState(), hasFailed =>
      store.dispatch(writeFailureChanged(hasFailed)),
    );
  } else {
    storage.saveState(store.getState(), {isDeferrable: isDeferrableAction(action)});
  }
  return result;
};
