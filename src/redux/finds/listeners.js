import {selectDetectablePairings} from '../connections/selectors';
import {messageReceived, rssiMeasured} from '../detection/slice';
import {clockTicked, stateLoaded} from '../lifecycleActions';
import {addFindNotificationListeners} from './notificationListeners';
import {resendStoredMessages} from './outboxThunks';
import {receiveFindMessage} from './receiveFindMessage';
import {selectFindsById, selectRunningFinds} from './selectors';
import {readingRecorded} from './signalsSlice';
import {applyFindDeadlines, stopUndetectableFinds} from './thunks';

export const addFindListeners = (startListening, {clock}) => {
  let cancelDeadlineTimer = null;

  addFindNotificationListeners(startListening);

  startListening({
    predicate: (action, state, previousState) =>
      selectFindsById(state) !== selectFindsById(previousState),
    effect: (action, {dispatch, extra, getState}) => {
      const finds = selectRunningFinds(getState());
      extra.detector.setFindConnectionIds(
        finds.filter(find => find.state === 'active').map(find => find.connectionId),
      );
      // clockTicked alone would leave a countdown at 0:00 for several seconds.
      cancelDeadlineTimer?.();
      if (finds.length > 0) {
        const delayMs = Math.max(0, Math.min(...finds.map(find => find.expiresAt)) - clock.now());
        cancelDeadlineTimer = clock.setTimer(() => dispatch(applyFindDeadlines()), delayMs);
      }
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      selectDetectablePairings(state) !== selectDetectablePairings(previousState),
    effect: (action, {dispatch}) => dispatch(stopUndetectableFinds()),
  });

  startListening({
    actionCreator: stateLoaded,
    effect: (action, {dispatch}) => {
      dispatch(applyFindDeadlines());
      dispatch(resendStoredMessages());
    },
  });

  startListening({
    actionCreator: clockTicked,
    effect: (action, {dispatch}) => dispatch(applyFindDeadlines()),
  });

  startListening({
    actionCreator: messageReceived,
    effect: ({payload: message}, {dispatch}) => dispatch(receiveFindMessage(message)),
  });

  startListening({
    actionCreator: rssiMeasured,
    effect: ({payload: reading}, {dispatch}) =>
      dispatch(readingRecorded({...reading, measuredAt: clock.now()})),
  });
};
