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

/**
 * Returns the stored connection that a scan of `peerProfileId` applies to, or null for a new one.
 * `target` is the connection for which the user chose Reconnect or Scan again, or null.
 */
export const resolveScannedConnection = ({connections, peerProfileId, target}) => {
  const matches = connections.filter(
    connection =>
      connection.peerProfileId === peerProfileId ||
      connection.pairing?.peerProfileId === peerProfileId,
  );
  const connected = matches.find(match => isConnected(match) && match.id !== target?.id);
  if (connected) {
    throw new CodedError('ALREADY_CONNECTED', `Connection ${connected.id} has this peer`, {
      connectionId: connected.id,
    });
  }
  if (target?.state === 'pending' && target.peerProfileId !== peerProfileId) {
    throw new CodedError('DIFFERENT_PERSON', `Pending connection ${target.id} has another peer`);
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
