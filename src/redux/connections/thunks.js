import {listConnectionSecretNames} from '../../storage/references';
import {selectConnectionMoments} from '../moments/selectors';
import {removeMoments} from '../moments/thunks';
import {endCurrentMoment} from '../presence/thunks';
import {cancelPairing} from './pairingThunks';
import {selectConnection} from './selectors';
import {connectionChanged, connectionDeleted} from './slice';

export const pauseConnection = connectionId => (dispatch, getState) => {
  if (selectConnection(getState(), connectionId)?.state === 'active') {
    dispatch(cancelPairing(connectionId));
    dispatch(connectionChanged({connectionId, changes: {state: 'paused'}}));
    dispatch(endCurrentMoment(connectionId));
  }
};

export const resumeConnection = connectionId => (dispatch, getState) => {
  if (selectConnection(getState(), connectionId)?.state === 'paused') {
    dispatch(connectionChanged({connectionId, changes: {state: 'active'}}));
  }
};

/** Deletes the key. With `keepMoments`, the connection stays in the state 'removed'. */
export const removeConnection =
  (connectionId, {keepMoments}) =>
  async (dispatch, getState, {storage}) => {
    const connection = selectConnection(getState(), connectionId);
    if (!connection) {
      return;
    }
    dispatch(endCurrentMoment(connectionId));
    const secretNames = listConnectionSecretNames(connection);
    if (keepMoments && connection.state !== 'pending') {
      const changes = {state: 'removed', secretId: null, pairing: null};
      dispatch(connectionChanged({connectionId, changes}));
      await storage.deleteAfterWrite({secretNames});
      return;
    }
    dispatch(removeMoments(selectConnectionMoments(getState(), connectionId)));
    dispatch(connectionDeleted(connectionId));
    const fileNames = connection.picture ? [connection.picture.fileName] : [];
    await storage.deleteAfterWrite({secretNames, fileNames});
  };
