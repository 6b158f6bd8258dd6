import {isConnected} from '../domain/connections';
import {isKept} from '../domain/moments';
import {closeMoment} from '../domain/sightings';
import {mapValues} from './media';
import {pickBackedUpSlices} from './snapshot';

const closeOpenMoments = momentsByMonth =>
  Object.fromEntries(
    Object.entries(momentsByMonth)
      .map(([monthKey, moments]) => [
        monthKey,
        moments.filter(moment => moment.state === 'closed' || isKept(moment)).map(closeMoment),
      ])
      .filter(([, moments]) => moments.length > 0),
  );

// A paused connection offers no token, and being paused is stored with the restored data.
const restoreConnection = (connection, secrets, removedConnectionIds) =>
  isConnected(connection) &&
  Object.hasOwn(secrets, connection.secretId) &&
  !removedConnectionIds.includes(connection.id)
    ? {...connection, state: 'paused', pairing: null}
    : {...connection, state: 'removed', secretId: null, pairing: null};

/**
 * Returns the slices that replace `currentState` when `content` is restored, apart from `backup`.
 * `removedConnectionIds` are the people who were removed on this phone.
 */
export const createRestoredState = ({state, secrets}, currentState, removedConnectionIds) => {
  const connections = Object.values(state.connections)
    .filter(connection => connection.state !== 'pending')
    .map(connection => restoreConnection(connection, secrets, removedConnectionIds));

  return {
    ...pickBackedUpSlices(state),
    // A new phone still has to ask for its permissions.
    profile: {...state.profile, isOnboarded: currentState.profile?.isOnboarded ?? false},
    settings: {
      ...state.settings,
      // Turning the app lock off takes authentication, which a restore does not ask for.
      appLockEnabled: state.settings.appLockEnabled || currentState.settings.appLockEnabled,
    },
    connections: Object.fromEntries(connections.map(connection => [connection.id, connection])),
    presence: mapValues(state.presence, presence => ({
      ...presence,
      momentId: null,
      monthKey: null,
      suppressedUntil: null,
      notificationId: null,
    })),
    moments: closeOpenMoments(state.moments),
  };
};
