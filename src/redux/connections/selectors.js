import {createSelector} from '@reduxjs/toolkit';
import {isConnectionLimitReached, listDetectableSecretIds} from '../../domain/connections';

export const selectConnectionsById = state => state.connections;

export const selectConnection = (state, connectionId) => state.connections[connectionId] ?? null;

/** Every connection, removed ones too, oldest first. */
export const selectConnections = createSelector([selectConnectionsById], connectionsById =>
  Object.values(connectionsById).sort((first, second) => first.createdAt - second.createdAt),
);

export const selectIsConnectionLimitReached = createSelector(
  [selectConnections],
  isConnectionLimitReached,
);

const selectIsDetectionEnabled = ({profile}) =>
  profile !== null && profile.isOnboarded && profile.detectionEnabled;

/** `[{connectionId, secretId}]` for each key to detect. Reconnect gives a connection two. */
export const selectDetectablePairings = createSelector(
  [selectConnections, selectIsDetectionEnabled],
  (connections, isDetectionEnabled) =>
    (isDetectionEnabled ? connections : []).flatMap(connection =>
      listDetectableSecretIds(connection).map(secretId => ({
        connectionId: connection.id,
        secretId,
      })),
    ),
);
