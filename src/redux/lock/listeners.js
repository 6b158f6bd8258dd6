import {MINUTE_MS} from '../../domain/time';
import {appStateChanged} from '../lifecycleActions';
import {authenticationExpired, gracePeriodChanged} from '../session/slice';

// Android cannot tell time in a picker from time on the home screen or in another app after it.
const GRACE_PERIOD_MS = 2 * MINUTE_MS;

const isWithinGracePeriod = (startAt, nowMs) =>
  nowMs >= startAt && nowMs - startAt <= GRACE_PERIOD_MS;

export const addLockListeners = startListening => {
  startListening({
    actionCreator: appStateChanged,
    effect: ({payload: appState}, {dispatch, getState, extra: {clock, platform}}) => {
      const {systemDialogCount, gracePeriodStartAt} = getState().session;
      if (appState === 'background') {
        // iOS presents system dialogs inside the app, so 'background' means that the user left.
        const isInSystemDialog = platform.os === 'android' && systemDialogCount > 0;
        dispatch(
          isInSystemDialog
            ? gracePeriodChanged(gracePeriodStartAt ?? clock.now())
            : authenticationExpired(),
        );
      } else if (gracePeriodStartAt !== null) {
        dispatch(
          isWithinGracePeriod(gracePeriodStartAt, clock.now())
            ? gracePeriodChanged(null)
            : authenticationExpired(),
        );
      }
    },
  });
};
