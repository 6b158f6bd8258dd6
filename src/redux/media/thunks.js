import {CodedError} from '../../domain/CodedError';
import {countFreeSlots} from '../../domain/media';
import {selectMoment} from '../moments/selectors';
import {updateMoment} from '../moments/thunks';
import {updateExistingMoment} from './updateExistingMoment';

/** Returns the number of rows of `kind` that `moment` can take, or throws LIMIT_REACHED. */
export const requireFreeSlots = (moment, kind) => {
  const slotCount = countFreeSlots(moment, kind);
  if (slotCount <= 0) {
    throw new CodedError('LIMIT_REACHED', `Moment ${moment.id} has no free ${kind} slot`);
  }
  return slotCount;
};

/**
 * Calls `writeFile()` to create the row's file, then adds the row. If it rejects, neither exists.
 * Its own codes are MOMENT_DELETED and LIMIT_REACHED.
 */
export const attachMedia =
  (momentId, row, writeFile) =>
  async (dispatch, getState, {storage}) => {
    const path = storage.getMediaPath(row.fileName);
    try {
      await writeFile();
      // A restore can bring back the same moment id, in a generation that lacks this file.
      if (storage.getMediaPath(row.fileName) !== path) {
        throw new CodedError('MOMENT_DELETED', `Data was replaced while writing ${row.fileName}`);
      }
      dispatch(
        updateExistingMoment(momentId, moment => {
          requireFreeSlots(moment, row.kind);
          return {media: [...moment.media, row]};
        }),
      );
    } catch (error) {
      await storage.deleteAfterWrite({fileNames: [row.fileName]});
      throw error;
    }
  };

/** Removes a photo's or clip's row, then its file. */
export const removeMedia =
  (momentId, mediaId) =>
  async (dispatch, getState, {storage}) => {
    const row = selectMoment(getState(), momentId)?.media.find(({id}) => id === mediaId);
    if (row) {
      dispatch(updateMoment(momentId, ({media}) => ({media: media.filter(item => item !== row)})));
      await storage.deleteAfterWrite({fileNames: [row.fileName]});
    }
  };
