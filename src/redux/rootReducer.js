import {combineSlices} from '@reduxjs/toolkit';
import {PERSISTED_SLICE_NAMES} from '../storage/stateEntries';
import {backupActivitySlice} from './backup/activitySlice';
import {backupSlice} from './backup/slice';
import {badgesSlice} from './badges/slice';
import {booksSlice} from './books/slice';
import {connectionsSlice} from './connections/slice';
import {detectionSlice} from './detection/slice';
import {findSignalsSlice} from './finds/signalsSlice';
import {findsSlice} from './finds/slice';
import {greetingActivitySlice} from './greetings/activitySlice';
import {greetingsSlice} from './greetings/slice';
import {highlightSlice} from './highlight/slice';
import {stateLoaded} from './lifecycleActions';
import {photoImportSlice} from './media/photoImportSlice';
import {momentsSlice} from './moments/slice';
import {placesSlice} from './places/slice';
import {presenceSlice} from './presence/slice';
import {profileSlice} from './profile/slice';
import {sessionSlice} from './session/slice';
import {settingsSlice} from './settings/slice';

const reduceSlices = combineSlices(
  backupActivitySlice,
  backupSlice,
  badgesSlice,
  booksSlice,
  connectionsSlice,
  detectionSlice,
  findSignalsSlice,
  findsSlice,
  greetingActivitySlice,
  greetingsSlice,
  highlightSlice,
  momentsSlice,
  photoImportSlice,
  placesSlice,
  presenceSlice,
  profileSlice,
  sessionSlice,
  settingsSlice,
);

// A slice that is absent from `loadedState` becomes undefined, and so takes its initial value.
const replacePersistedSlices = (state, loadedState) => ({
  ...state,
  ...Object.fromEntries(PERSISTED_SLICE_NAMES.map(name => [name, loadedState[name]])),
});

export const rootReducer = (state, action) =>
  reduceSlices(
    stateLoaded.match(action) ? replacePersistedSlices(state, action.payload) : state,
    action,
  );
