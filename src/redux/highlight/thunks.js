import {canBeHighlight, chooseHighlight, getWeekKey} from '../../domain/highlights';
import {DAY_MS} from '../../domain/time';
import {selectConnectionsById} from '../connections/selectors';
import {selectMomentsByMonth} from '../moments/selectors';
import {selectHighlight, selectHighlightMoment} from './selectors';
import {highlightChosen} from './slice';

const replaceHighlight =
  weekKey =>
  (dispatch, getState, {clock}) => {
    const highlight = selectHighlight(getState());
    const moment = chooseHighlight({
      momentsByMonth: selectMomentsByMonth(getState()),
      connectionsById: selectConnectionsById(getState()),
      nowMs: clock.now(),
      weekKey,
      previousMomentId: highlight?.momentId,
    });
    const momentId = moment?.id ?? null;
    if (weekKey !== highlight?.weekKey || momentId !== highlight.momentId) {
      dispatch(highlightChosen({weekKey, momentId}));
    }
  };

/** Chooses a highlight if the stored one is from another week. Otherwise it reads no moment. */
export const renewHighlight =
  nowMs =>
  (dispatch, getState, {clock}) => {
    const storedWeekKey = selectHighlight(getState())?.weekKey;
    const offsetMinutes = clock.getUtcOffsetMinutes(nowMs);
    const weekKey = getWeekKey(nowMs, offsetMinutes);
    // Travelling west can turn Monday back into Sunday, which is not a new week.
    if (storedWeekKey !== weekKey && storedWeekKey !== getWeekKey(nowMs + DAY_MS, offsetMinutes)) {
      dispatch(replaceHighlight(weekKey));
    }
  };

/** Chooses again within the week if there is no highlight, or its moment no longer qualifies. */
export const repairHighlight =
  () =>
  (dispatch, getState, {clock}) => {
    const highlight = selectHighlight(getState());
    const moment = selectHighlightMoment(getState());
    const conditions = {connectionsById: selectConnectionsById(getState()), nowMs: clock.now()};
    if (highlight && !(moment && canBeHighlight(moment, conditions))) {
      dispatch(replaceHighlight(highlight.weekKey));
    }
  };
