import {Buffer} from 'buffer';
import {deriveSharedKey} from '../../bluetooth/keys';
import {CodedError} from '../../domain/CodedError';
import {createConnection, resolveScannedConnection} from '../../domain/connections';
import {formatPairingCode, HALF_BYTE_COUNT, parsePairingCode} from '../../domain/pairingCode';
import {encodePairingSecret, getPairingSecret, getPairingSecretName} from '../../storage/secrets';
import {selectProfile} from '../profile/selectors';
import {selectConnection, selectConnections} from './selectors';
import {connectionAdded, connectionChanged, connectionDeleted, pairingConfirmed} from './slice';

const deletePairingSecret = (storage, secretId) =>
  storage.deleteAfterWrite({secretNames: [getPairingSecretName(secretId)]});

/** Returns the text of a QR code with a new half. The caller keeps it out of Redux actions. */
export const createMyCode =
  () =>
  (dispatch, getState, {crypto}) => {
    const {id, displayName} = selectProfile(getState());
    const half = crypto.randomBytes(HALF_BYTE_COUNT);
    return formatPairingCode({profileId: id, name: displayName, half});
  };

/** Returns the code that was on screen for the connection's unconfirmed scan, or null. */
export const getMyPendingCode =
  connectionId =>
  (dispatch, getState, {storage}) => {
    const pairing = selectConnection(getState(), connectionId)?.pairing;
    const secret = pairing && getPairingSecret(storage, pairing.secretId);
    return secret
      ? formatPairingCode({
          profileId: pairing.myProfileId,
          name: pairing.myName,
          half: secret.myHalf,
        })
      : null;
  };

/** Drops the unconfirmed scan, and with it a connection that was never active. */
export const cancelPairing =
  connectionId =>
  (dispatch, getState, {storage}) => {
    const connection = selectConnection(getState(), connectionId);
    if (!connection?.pairing) {
      return;
    }
    dispatch(
      connection.state === 'pending'
        ? connectionDeleted(connectionId)
        : connectionChanged({connectionId, changes: {pairing: null}}),
    );
    deletePairingSecret(storage, connection.pairing.secretId);
  };

export const confirmPairing =
  connectionId =>
  (dispatch, getState, {storage}) => {
    const previousSecretId = selectConnection(getState(), connectionId).secretId;
    dispatch(pairingConfirmed(connectionId));
    if (previousSecretId !== null) {
      deletePairingSecret(storage, previousSecretId);
    }
  };

const savePairing =
  (connection, pairing) =>
  (dispatch, getState, {crypto}) => {
    const {peerProfileId, peerName, scannedAt} = pairing;
    const connections = selectConnections(getState());
    // One peer has one unconfirmed scan, so this scan replaces any earlier one.
    connections
      .filter(other => other === connection || other.pairing?.peerProfileId === peerProfileId)
      .forEach(other => dispatch(cancelPairing(other.id)));

    if (connection && connection.state !== 'pending') {
      dispatch(connectionChanged({connectionId: connection.id, changes: {pairing}}));
      return connection.id;
    }
    const id = connection?.id ?? crypto.randomUuid();
    const colorIndex = connection?.colorIndex ?? (connections.at(-1)?.colorIndex ?? -1) + 1;
    const fields = {id, peerProfileId, peerName, colorIndex, createdAt: scannedAt};
    dispatch(connectionAdded({...createConnection(fields), pairing}));
    return id;
  };

/**
 * Stores a scan of `peerCode`, made while `myCode` is on screen, and resolves to the connection's
 * id. `connectionId` is set for Reconnect and Scan again. Rejects with an error of
 * parsePairingCode or resolveScannedConnection, or with OWN_CODE, and then changes nothing.
 */
export const scanPairingCode =
  ({myCode, peerCode, connectionId = null}) =>
  async (dispatch, getState, {clock, crypto, storage}) => {
    const me = parsePairingCode(myCode);
    const peer = parsePairingCode(peerCode);
    if (peer.profileId === me.profileId || Buffer.from(peer.half).equals(Buffer.from(me.half))) {
      throw new CodedError('OWN_CODE', 'peerCode has the profile id or the half of myCode');
    }
    const resolveConnection = () =>
      resolveScannedConnection({
        connections: selectConnections(getState()),
        peerProfileId: peer.profileId,
        target: selectConnection(getState(), connectionId),
      });
    // The first call refuses the code before the keystore write. State can change during it.
    resolveConnection();

    const secretId = crypto.randomUuid();
    const sharedKey = deriveSharedKey(crypto, me.half, peer.half);
    await storage.addSecret(
      getPairingSecretName(secretId),
      encodePairingSecret({myHalf: me.half, peerHalf: peer.half, sharedKey}),
    );
    return dispatch(
      savePairing(resolveConnection(), {
        secretId,
        peerProfileId: peer.profileId,
        peerName: peer.name,
        myProfileId: me.profileId,
        myName: me.name,
        scannedAt: clock.now(),
      }),
    );
  };
