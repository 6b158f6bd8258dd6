import {CodedError} from '../../domain/CodedError';
import {updateMoment} from '../moments/thunks';

/** updateMoment for the result of a slow operation, which the moment may not have outlived. */
export const updateExistingMoment = (momentId, getChanges) => dispatch => {
  if (!dispatch(updateMoment(momentId, getChanges))) {
    throw new CodedError('MOMENT_DELETED', `Moment ${momentId} no longer exists`);
  }
};
