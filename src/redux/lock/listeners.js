import {MINUTE_MS} from '../../domain/time';
import {appStateChanged, clockTicked} from '../lifecycleActions';
import {authenticationExpired, gracePeriodChanged} from '../session/slice';

// Android cannot tell time in a picker from time on the home screen or in another app after it.
const GRACE_PERIOD_MS = 2 * MINUTE_MS;

const hasGracePeriodEnded = ({gracePeriodStartAt: startAt}, nowMs) =>
  startAt !== null && (nowMs < startAt || nowMs - startAt > GRACE_PERIOD_MS);

export const addLockListeners = (startListening, {clock, platform}) => {
  startListening({
    actionCreator: appStateChanged,
    effect: ({payload: appState}, {dispatch, getState}) => {
      const {session} = getState();
      // iOS presents system dialogs inside the app, so there 'background' means that the user left.
      const isInSystemDialog = platform.os === 'android' && session.systemDialogCount > 0;
      if (hasGracePeriodEnded(session, clock.now())) {
        dispatch(authenticationExpired());
      } else if (appState !== 'background') {
        dispatch(gracePeriodChanged(null));
      } else if (isInSystemDialog) {
        dispatch(gracePeriodChanged(session.gracePeriodStartAt ?? clock.now()));
      } else {
        dispatch(authenticationExpired());
      }
    },
  });

  // A notification's action can arrive before the app is active again.
  startListening({
    actionCreator: clockTicked,
    effect: ({payload: nowMs}, {dispatch, getState}) => {
      if (hasGracePeriodEnded(getState().session, nowMs)) {
        dispatch(authenticationExpired());
      }
    },
  });
};
