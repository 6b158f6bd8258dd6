import {CodedError} from '../../domain/CodedError';
import {exceedsLength, MAX_NOTE_LENGTH} from '../../domain/text';
import {cancelMomentNotifications} from '../notifications/momentThunks';
import {releaseDeletedMoment} from '../presence/thunks';
import {selectMoment} from './selectors';
import {momentSaved, momentsRemoved} from './slice';

/** Merges `getChanges(moment)` into a moment. Returns false if the moment no longer exists. */
export const updateMoment = (momentId, getChanges) => (dispatch, getState) => {
  const previousMoment = selectMoment(getState(), momentId);
  if (previousMoment) {
    const moment = {...previousMoment, ...getChanges(previousMoment)};
    dispatch(momentSaved({moment, previousMoment}));
  }
  return previousMoment !== null;
};

export const toggleFavorite = momentId =>
  updateMoment(momentId, moment => ({favorite: !moment.favorite}));

export const saveNote = (momentId, text) => (dispatch, getState) => {
  const note = text.trim() || null;
  if (note !== null && exceedsLength(note, MAX_NOTE_LENGTH)) {
    throw new CodedError('TOO_LONG', `Note exceeds MAX_NOTE_LENGTH (${MAX_NOTE_LENGTH})`);
  }
  if (selectMoment(getState(), momentId)?.note !== note) {
    dispatch(updateMoment(momentId, () => ({note})));
  }
};

/** Removes the rows, then their files. */
export const removeMoments =
  moments =>
  (dispatch, getState, {storage}) => {
    dispatch(momentsRemoved(moments));
    dispatch(cancelMomentNotifications(moments));
    const fileNames = moments.flatMap(moment => moment.media.map(row => row.fileName));
    return storage.deleteAfterWrite({fileNames});
  };

export const deleteMoment = momentId => async (dispatch, getState) => {
  const moment = selectMoment(getState(), momentId);
  if (moment) {
    dispatch(releaseDeletedMoment(moment));
    await dispatch(removeMoments([moment]));
  }
};
