import {createMoment, findOverlappingMoment, getMomentMonthKey} from '../../domain/moments';
import {canContinueMoment, extendMoment, isSplitDue, isSuppressed} from '../../domain/sightings';
import {confirmPairing} from '../connections/pairingThunks';
import {selectConnection, selectDetectablePairings} from '../connections/selectors';
import {momentExtended, momentSaved} from '../moments/slice';
import {announceMoment} from '../notifications/momentThunks';
import {evaluateDeadlines} from '../session/thunks';
import {selectCurrentMoment, selectPresence} from './selectors';
import {presenceChanged, sightingRecorded} from './slice';
import {endCurrentMoment} from './thunks';

const startMoment =
  ({connectionId, nowMs, offsetMinutes}, {isAnnounced}) =>
  (dispatch, getState, {crypto}) => {
    dispatch(endCurrentMoment(connectionId));
    const id = crypto.randomUuid();
    const moment = createMoment({id, connectionId, startAt: nowMs, offsetMinutes});
    // After the clock was set back, this time can already belong to a moment.
    if (findOverlappingMoment(getState().moments, moment)) {
      return;
    }
    dispatch(momentSaved({moment}));
    const changes = {momentId: id, monthKey: getMomentMonthKey(moment), suppressedUntil: null};
    dispatch(presenceChanged({connectionId, changes}));
    if (isAnnounced) {
      dispatch(announceMoment(moment));
    }
  };

const applySighting = sighting => (dispatch, getState) => {
  const {connectionId, nowMs, offsetMinutes} = sighting;
  const moment = selectCurrentMoment(getState(), connectionId);
  const extendedMoment =
    moment && canContinueMoment(moment, nowMs) ? extendMoment(moment, nowMs, offsetMinutes) : null;
  if (!extendedMoment || findOverlappingMoment(getState().moments, extendedMoment)) {
    dispatch(startMoment(sighting, {isAnnounced: true}));
    return;
  }
  const payload = {moment: extendedMoment};
  dispatch(moment.state === 'open' ? momentExtended(payload) : momentSaved(payload));
  if (isSplitDue(moment, nowMs, offsetMinutes)) {
    dispatch(startMoment(sighting, {isAnnounced: false}));
  }
};

/** Applies one authenticated sighting, under the key `secretId`, to pairing and moments. */
export const recordSighting =
  ({connectionId, secretId}) =>
  (dispatch, getState, {clock}) => {
    dispatch(evaluateDeadlines());
    if (!selectDetectablePairings(getState()).some(pairing => pairing.secretId === secretId)) {
      return;
    }
    if (selectConnection(getState(), connectionId).pairing?.secretId === secretId) {
      dispatch(confirmPairing(connectionId));
    }
    const nowMs = clock.now();
    if (!isSuppressed(selectPresence(getState(), connectionId), nowMs)) {
      const offsetMinutes = clock.getUtcOffsetMinutes(nowMs);
      dispatch(applySighting({connectionId, nowMs, offsetMinutes}));
    }
    dispatch(sightingRecorded({connectionId, seenAt: nowMs}));
  };
