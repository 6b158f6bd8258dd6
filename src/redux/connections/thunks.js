import {normalizeName} from '../../domain/text';
import {listConnectionSecretNames} from '../../storage/references';
import {pickPhoto} from '../media/photoThunks';
import {selectConnectionMoments} from '../moments/selectors';
import {removeMoments} from '../moments/thunks';
import {endCurrentMoment} from '../presence/thunks';
import {cancelPairing} from './pairingThunks';
import {selectConnection} from './selectors';
import {connectionChanged, connectionDeleted} from './slice';

/** Blank `text` removes the nickname. */
export const saveNickname = (connectionId, text) => (dispatch, getState) => {
  const nickname = normalizeName(text) || null;
  if (selectConnection(getState(), connectionId)?.nickname !== nickname) {
    dispatch(connectionChanged({connectionId, changes: {nickname}}));
  }
};

/** `picture` is a stored photo row, or null to remove the picture. */
export const savePicture =
  (connectionId, picture) =>
  async (dispatch, getState, {storage}) => {
    const connection = selectConnection(getState(), connectionId);
    const unusedPicture = connection ? connection.picture : picture;
    dispatch(connectionChanged({connectionId, changes: {picture}}));
    if (unusedPicture) {
      await storage.deleteAfterWrite({fileNames: [unusedPicture.fileName]});
    }
  };

/** `source` is that of pickPhoto. Resolves to false if the picker was dismissed. */
export const choosePicture = (connectionId, source) => async dispatch => {
  const picture = await dispatch(pickPhoto(source));
  if (picture) {
    await dispatch(savePicture(connectionId, picture));
  }
  return picture !== null;
};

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
