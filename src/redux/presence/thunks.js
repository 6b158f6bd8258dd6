import {isKept} from '../../domain/moments';
import {
  closeMoment,
  getNextDayBoundary,
  hasCloseTimeoutElapsed,
  hasReopenTimeoutElapsed,
} from '../../domain/sightings';
import {momentSaved, momentsRemoved} from '../moments/slice';
import {withdrawMomentNotification} from '../notifications/momentThunks';
import {selectCurrentMoment, selectCurrentMoments, selectPresence} from './selectors';
import {presenceChanged} from './slice';

const clearCurrentMoment = connectionId =>
  presenceChanged({connectionId, changes: {momentId: null, monthKey: null, notificationId: null}});

const closeOrDiscardMoment = moment => (dispatch, getState) => {
  if (isKept(moment) || getState().session.viewedMomentId === moment.id) {
    dispatch(momentSaved({moment: closeMoment(moment)}));
    return;
  }
  dispatch(withdrawMomentNotification(moment.connectionId));
  dispatch(clearCurrentMoment(moment.connectionId));
  dispatch(momentsRemoved([moment]));
};

/** Closes the connection's open moment at `lastSeenAt`, and prevents it from reopening. */
export const endCurrentMoment = connectionId => (dispatch, getState) => {
  const moment = selectCurrentMoment(getState(), connectionId);
  if (moment?.state === 'open') {
    dispatch(closeOrDiscardMoment(moment));
  }
  if (moment) {
    dispatch(clearCurrentMoment(connectionId));
  }
};

export const closeExpiredMoments = nowMs => (dispatch, getState) => {
  for (const moment of selectCurrentMoments(getState())) {
    const {lastSeenAt} = selectPresence(getState(), moment.connectionId);
    if (hasReopenTimeoutElapsed(moment, nowMs)) {
      dispatch(endCurrentMoment(moment.connectionId));
    } else if (moment.state === 'open' && hasCloseTimeoutElapsed(lastSeenAt, nowMs)) {
      dispatch(closeOrDiscardMoment(moment));
    }
  }
};

/** Call before the user's deletion of `moment`, so that an ongoing one does not start again. */
export const releaseDeletedMoment =
  ({id, connectionId, state}) =>
  (dispatch, getState, {clock}) => {
    if (selectPresence(getState(), connectionId).momentId !== id) {
      return;
    }
    dispatch(withdrawMomentNotification(connectionId));
    dispatch(clearCurrentMoment(connectionId));
    if (state === 'open') {
      const nowMs = clock.now();
      const suppressedUntil = getNextDayBoundary(nowMs, clock.getUtcOffsetMinutes(nowMs));
      dispatch(presenceChanged({connectionId, changes: {suppressedUntil}}));
    }
  };
