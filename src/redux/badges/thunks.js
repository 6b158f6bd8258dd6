import {CONNECTION_BADGES, findEarnedAt, FIRST_POSTER_BADGE_ID} from '../../domain/badges';
import {DAY_MS} from '../../domain/time';
import {selectConnection} from '../connections/selectors';
import {selectTimelineConnections} from '../timeline/selectors';
import {selectBadge, selectBadgeMonths} from './selectors';
import {badgesEarned} from './slice';

// A badge that a loaded history or a correction dates further back is recorded silently.
const MAX_CELEBRATION_AGE_MS = 3 * DAY_MS;

const isWithinMoment = (timeMs, moment) => timeMs >= moment.startAt && timeMs <= moment.lastSeenAt;

/**
 * Records the badges that the connection's history has earned, each dated when it was earned.
 * Deleting moments never postpones a date, but correcting the moment that holds it can:
 * `correctedMoment` is that moment before the correction.
 */
export const evaluateBadges =
  (connectionId, correctedMoment) =>
  (dispatch, getState, {clock}) => {
    const connection = selectConnection(getState(), connectionId);
    if (!connection) {
      return;
    }
    const nowMs = clock.now();
    const history = {connection, months: selectBadgeMonths(getState(), connectionId), nowMs};
    const badges = CONNECTION_BADGES.flatMap(definition => {
      const earnedAt = findEarnedAt(definition, history);
      const stored = selectBadge(getState(), definition.id, connectionId);
      const isDateReplaceable =
        !stored ||
        earnedAt < stored.earnedAt ||
        (correctedMoment && isWithinMoment(stored.earnedAt, correctedMoment));
      const isNew = nowMs - earnedAt <= MAX_CELEBRATION_AGE_MS;
      return earnedAt !== null && isDateReplaceable
        ? {id: definition.id, connectionId, earnedAt, isNew}
        : [];
    });
    if (badges.length > 0) {
      dispatch(badgesEarned(badges));
    }
  };

export const evaluateAllBadges = () => (dispatch, getState) => {
  selectTimelineConnections(getState()).forEach(({id}) => dispatch(evaluateBadges(id)));
};

export const awardFirstPosterBadge =
  () =>
  (dispatch, getState, {clock}) => {
    const id = FIRST_POSTER_BADGE_ID;
    if (!selectBadge(getState(), id, null)) {
      dispatch(badgesEarned([{id, connectionId: null, earnedAt: clock.now(), isNew: true}]));
    }
  };
