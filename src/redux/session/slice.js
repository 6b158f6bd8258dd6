import {createSlice} from '@reduxjs/toolkit';
import {appStateChanged, stateLoaded} from '../lifecycleActions';

/** State that lasts for one process and is never stored. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    loadStatus: 'loading',
    hasWriteFailed: false,
    appState: 'background',
    // The app lock's state. It is kept with the lock off too; see redux/lock.
    isAuthenticated: false,
    isUnlockPromptDue: true,
    systemDialogCount: 0,
    gracePeriodStartAt: null,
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
    authenticationStarted: session => {
      session.isUnlockPromptDue = false;
    },
    authenticationSucceeded: (session, {payload: nowMs}) => {
      session.isAuthenticated = true;
      // Android reports the result of its passcode screen before the app is active again.
      session.gracePeriodStartAt = session.appState === 'background' ? nowMs : null;
    },
    authenticationExpired: session => {
      session.isAuthenticated = false;
      session.isUnlockPromptDue = true;
      session.gracePeriodStartAt = null;
    },
    gracePeriodChanged: (session, {payload: startAt}) => {
      session.gracePeriodStartAt = startAt;
    },
    systemDialogOpened: session => {
      session.systemDialogCount += 1;
    },
    systemDialogClosed: session => {
      session.systemDialogCount -= 1;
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
  authenticationStarted,
  authenticationSucceeded,
  authenticationExpired,
  gracePeriodChanged,
  systemDialogOpened,
  systemDialogClosed,
  routeRequested,
  pendingRouteOpened,
  viewedMomentChanged,
  toastShown,
  toastDismissed,
} = sessionSlice.actions;
