import {CodedError} from '../../domain/CodedError';
import {isConnected} from '../../domain/connections';
import {applyRange, getCorrectionError} from '../../domain/corrections';
import {createMoment} from '../../domain/moments';
import {closeMoment} from '../../domain/sightings';
import {selectConnection} from '../connections/selectors';
import {selectCurrentMoment} from '../presence/selectors';
import {endCurrentMoment} from '../presence/thunks';
import {selectMoment, selectMomentsByMonth} from './selectors';
import {momentSaved} from './slice';

const saveCorrection =
  (baseMoment, range) =>
  (dispatch, getState, {clock}) => {
    const momentsByMonth = selectMomentsByMonth(getState());
    const moment = applyRange(momentsByMonth, baseMoment, range);
    const error = getCorrectionError(momentsByMonth, moment, clock.now());
    if (error) {
      const message = `Range ${moment.startAt} to ${moment.lastSeenAt} is invalid (${error.code})`;
      throw new CodedError(error.code, message, {overlappingMoment: error.overlappingMoment});
    }
    // The next sighting must neither undo this correction nor extend a moment across it.
    const currentMoment = selectCurrentMoment(getState(), moment.connectionId);
    if (currentMoment?.id === moment.id || currentMoment?.startAt < moment.lastSeenAt) {
      dispatch(endCurrentMoment(moment.connectionId));
    }
    dispatch(momentSaved({moment, previousMoment: selectMoment(getState(), moment.id)}));
  };

/** Returns the new moment's id. Throws NOT_CONNECTED or a code of getCorrectionError. */
export const addMissedMoment =
  (connectionId, range) =>
  (dispatch, getState, {crypto}) => {
    const connection = selectConnection(getState(), connectionId);
    if (!connection || !isConnected(connection)) {
      throw new CodedError('NOT_CONNECTED', `Connection ${connectionId} is not active or paused`);
    }
    const id = crypto.randomUuid();
    const {timeMs: startAt, offsetMinutes} = range.start;
    const moment = closeMoment(createMoment({id, connectionId, startAt, offsetMinutes}));
    dispatch(saveCorrection({...moment, isManual: true}, range));
    return id;
  };

/** Throws NOT_FOUND or a code of getCorrectionError. */
export const editMomentTimes = (momentId, range) => (dispatch, getState) => {
  const moment = selectMoment(getState(), momentId);
  if (!moment) {
    throw new CodedError('NOT_FOUND', `Moment ${momentId} does not exist`);
  }
  dispatch(saveCorrection(moment, range));
};
