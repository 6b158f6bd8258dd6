import {countsTowardBadges} from '../../domain/badges';
import {getDurationMs} from '../../domain/moments';
import {MINUTE_MS, SECOND_MS} from '../../domain/time';
import {appStateChanged, stateLoaded} from '../lifecycleActions';
import {momentExtended, momentSaved} from '../moments/slice';
import {selectCurrentMoment} from '../presence/selectors';
import {selectIsLoaded} from '../session/selectors';
import {evaluateAllBadges, evaluateBadges} from './thunks';

const ONGOING_EVALUATION_INTERVAL_MS = 30 * MINUTE_MS;

// Keeps the pass over the whole history out of the first frame.
const FULL_EVALUATION_DELAY_MS = SECOND_MS;

const getEvaluationIndex = moment =>
  countsTowardBadges(moment)
    ? Math.floor(getDurationMs(moment) / ONGOING_EVALUATION_INTERVAL_MS)
    : -1;

const hasTimeChanged = ({moment, previousMoment}) =>
  moment.startAt !== previousMoment?.startAt || moment.lastSeenAt !== previousMoment.lastSeenAt;

/** A sighting matters only when its moment starts to count, and then once an interval. */
const canAffectBadges = (action, state, previousState) => {
  if (momentExtended.match(action)) {
    const {moment} = action.payload;
    const previousMoment = selectCurrentMoment(previousState, moment.connectionId) ?? moment;
    return getEvaluationIndex(moment) !== getEvaluationIndex(previousMoment);
  }
  return (
    momentSaved.match(action) &&
    countsTowardBadges(action.payload.moment) &&
    hasTimeChanged(action.payload)
  );
};

// An anniversary passes without any action, so a return to the app evaluates it.
const isForegroundReturn = (action, state) =>
  appStateChanged.match(action) && action.payload === 'active' && selectIsLoaded(state);

export const addBadgeListeners = (startListening, {clock}) => {
  startListening({
    predicate: canAffectBadges,
    effect: ({payload: {moment, previousMoment}}, {dispatch}) =>
      dispatch(evaluateBadges(moment.connectionId, previousMoment)),
  });
  startListening({
    predicate: (action, state) => stateLoaded.match(action) || isForegroundReturn(action, state),
    effect: (action, {dispatch}) => {
      clock.setTimer(() => dispatch(evaluateAllBadges()), FULL_EVALUATION_DELAY_MS);
    },
  });
};
