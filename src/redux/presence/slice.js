import {createSlice} from '@reduxjs/toolkit';
import {connectionDeleted} from '../connections/slice';

export const EMPTY_PRESENCE = {
  lastSeenAt: null,
  momentId: null,
  monthKey: null,
  suppressedUntil: null,
  notificationId: null,
};

const mergePresence = (presenceById, connectionId, changes) => {
  presenceById[connectionId] = {...(presenceById[connectionId] ?? EMPTY_PRESENCE), ...changes};
};

export const presenceSlice = createSlice({
  name: 'presence',
  initialState: {},
  reducers: {
    sightingRecorded: (presenceById, {payload: {connectionId, seenAt}}) => {
      mergePresence(presenceById, connectionId, {lastSeenAt: seenAt});
    },
    presenceChanged: (presenceById, {payload: {connectionId, changes}}) => {
      mergePresence(presenceById, connectionId, changes);
    },
  },
  extraReducers: builder => {
    builder.addCase(connectionDeleted, (presenceById, {payload: connectionId}) => {
      delete presenceById[connectionId];
    });
  },
});

export const {sightingRecorded, presenceChanged} = presenceSlice.actions;
