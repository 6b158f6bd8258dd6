import {CodedError} from './CodedError';
import {DAY_MS} from './time';

export const MAX_CONNECTION_COUNT = 60;

const PAIRING_TIMEOUT_MS = DAY_MS;

export const createConnection = ({id, peerProfileId, peerName, colorIndex, createdAt}) => ({
  id,
  peerProfileId,
  peerName,
  nickname: null,
  picture: null,
  colorIndex,
  state: 'pending',
  createdAt,
  findAllowed: true,
  isMuted: false,
  isHidden: false,
  secretId: null,
  pairing: null,
});

export const getConnectionName = connection => connection.nickname ?? connection.peerName;

export const isConnected = connection =>
  connection.state === 'active' || connection.state === 'paused';

export const hasPairingExpired = (pairing, nowMs) =>
  nowMs - pairing.scannedAt >= PAIRING_TIMEOUT_MS;

/** Returns the ids of the keys under which this phone offers and matches tokens. */
export const listDetectableSecretIds = connection =>
  [connection.state === 'active' && connection.secretId, connection.pairing?.secretId].filter(
    Boolean,
  );

const countsTowardLimit = connection => isConnected(connection) || connection.pairing !== null;

export const isConnectionLimitReached = connections =>
  connections.filter(countsTowardLimit).length >= MAX_CONNECTION_COUNT;

const hasPeer = (connection, peerProfileId) =>
  connection.peerProfileId === peerProfileId || connection.pairing?.peerProfileId === peerProfileId;

/**
 * Returns the newest confirmed connection with the name of `peer`, a parsed code, if no connection
 * has its profile id, or null. A new phone has a new profile id and usually the same name.
 */
export const findSameNameConnection = (connections, peer) => {
  if (connections.some(connection => hasPeer(connection, peer.profileId))) {
    return null;
  }
  const name = peer.name.toLowerCase();
  return (
    connections.findLast(
      ({state, peerName}) => state !== 'pending' && peerName.toLowerCase() === name,
    ) ?? null
  );
};

/**
 * Returns the stored connection that a scan of `peerProfileId` applies to, or null for a new one.
 * `target` is the connection for which the user chose Reconnect or Scan again, or null.
 */
export const resolveScannedConnection = ({connections, peerProfileId, target}) => {
  // The half on screen already serves the earlier scan, so another peer must not receive it.
  if (target?.pairing && target.pairing.peerProfileId !== peerProfileId) {
    throw new CodedError(
      'DIFFERENT_PERSON',
      `Connection ${target.id} is pairing with another peer`,
    );
  }
  const matches = connections.filter(connection => hasPeer(connection, peerProfileId));
  const connected = matches.find(match => isConnected(match) && match.id !== target?.id);
  if (connected) {
    throw new CodedError('ALREADY_CONNECTED', `Connection ${connected.id} has this peer`, {
      connectionId: connected.id,
    });
  }
  const connection = target ?? matches.find(match => match.pairing !== null) ?? matches[0] ?? null;
  if (!(connection && countsTowardLimit(connection)) && isConnectionLimitReached(connections)) {
    throw new CodedError(
      'CONNECTION_LIMIT',
      `Connection count is MAX_CONNECTION_COUNT (${MAX_CONNECTION_COUNT})`,
    );
  }
  return connection;
};
