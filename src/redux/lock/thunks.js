import {authenticationStarted, authenticationSucceeded, toastShown} from '../session/slice';
import {settingsChanged} from '../settings/slice';

/** Resolves to 'accepted', 'refused', or 'unavailable' on a phone without a screen lock. */
const authenticateOwner =
  title =>
  async (dispatch, getState, {authenticator, clock}) => {
    dispatch(authenticationStarted());
    const isAvailable = await authenticator.isAvailable();
    if (isAvailable && !(await authenticator.authenticate(title))) {
      return 'refused';
    }
    // Removing the passcode takes the passcode, so a phone without one is in its owner's hands.
    dispatch(authenticationSucceeded(clock.now()));
    return isAvailable ? 'accepted' : 'unavailable';
  };

/** The setting stays on without a screen lock, so the app lock works again once one is set. */
export const unlockApp = () => async dispatch => {
  if ((await dispatch(authenticateOwner('Unlock Nearkeep'))) === 'unavailable') {
    dispatch(toastShown('App lock is paused until this phone has a screen lock again'));
  }
};

/** Resolves to 'accepted', 'refused' or 'unavailable'. Only the first changes the setting. */
export const enableAppLock =
  () =>
  async (dispatch, getState, {notifier}) => {
    const result = await dispatch(authenticateOwner('Turn on app lock'));
    if (result === 'accepted') {
      dispatch(settingsChanged({appLockEnabled: true}));
      // The notifications that are already showing name people.
      await notifier.cancelAll();
    }
    return result;
  };

export const disableAppLock = () => async dispatch => {
  if ((await dispatch(authenticateOwner('Turn off app lock'))) !== 'refused') {
    dispatch(settingsChanged({appLockEnabled: false}));
  }
};
