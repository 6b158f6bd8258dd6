import {createSlice} from '@reduxjs/toolkit';
import {appStateChanged, stateLoaded} from '../lifecycleActions';

/** State that lasts for one process and is never stored. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    loadStatus: 'loading',
    hasWriteFailed: false,
    appState: 'background',
    isLocked: false,
    pendingRoute: null,
    viewedMomentId: null,
    toast: null,
  },
  reducers: {
    loadStarted: session => {
      session.loadStatus = 'loading';
    },
    loadFailed: (session, {payload: {isNewerVersion}}) => {
      session.loadStatus = isNewerVersion ? 'newerVersion' : 'failed';
    },
    writeFailureChanged: (session, {payload: hasWriteFailed}) => {
      session.hasWriteFailed = hasWriteFailed;
    },
    routeRequested: (session, {payload: route}) => {
      session.pendingRoute = route;
    },
    pendingRouteOpened: session => {
      session.pendingRoute = null;
    },
    viewedMomentChanged: (session, {payload: momentId}) => {
      session.viewedMomentId = momentId;
    },
    toastShown: (session, {payload: message}) => {
      session.toast = {message};
    },
    toastDismissed: session => {
      session.toast = null;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(stateLoaded, session => {
        session.loadStatus = 'ready';
        session.hasWriteFailed = false;
      })
      .addCase(appStateChanged, (session, {payload: appState}) => {
        session.appState = appState;
      });
  },
});

export const {
  loadStarted,
  loadFailed,
  writeFailureChanged,
  routeRequested,
  pendingRouteOpened,
  viewedMomentChanged,
  toastShown,
  toastDismissed,
} = sessionSlice.actions;
