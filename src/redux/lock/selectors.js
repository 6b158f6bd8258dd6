export const selectIsLockEnabled = state => state.settings.appLockEnabled;

// A process starts unauthenticated, so the action that loads the setting also locks the app.
export const selectIsLocked = state => selectIsLockEnabled(state) && !state.session.isAuthenticated;

/** Whether the app must hide its content from the app switcher, locked or not. */
export const selectIsCovered = state =>
  selectIsLockEnabled(state) && state.session.appState !== 'active';

export const selectShouldPromptForUnlock = state =>
  selectIsLocked(state) && state.session.isUnlockPromptDue && state.session.appState === 'active';
