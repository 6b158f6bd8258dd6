import {SECOND_MS} from '../domain/time';

const PEER_READING_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Decides which phone measures RSSI during Find. Either phone can be the only one able to
 * connect, so both try, and role 1 yields while readings arrive from role 0.
 */
export const createFindMeter = ({deadlines, onRssi}) => {
  // By connection id, for each active Find: when the peer last sent a reading.
  let peerReadingTimes = new Map();

  const recordReading = ({connectionId}, rssi) => {
    if (peerReadingTimes.has(connectionId)) {
      onRssi({connectionId, rssi});
    }
  };

  return {
    isActive: () => peerReadingTimes.size > 0,

    setConnectionIds: connectionIds => {
      peerReadingTimes = new Map(
        connectionIds.map(id => [id, peerReadingTimes.get(id) ?? -Infinity]),
      );
      deadlines.requestEvaluation();
    },

    isMeasuringRssi: ({connectionId, role}) =>
      peerReadingTimes.has(connectionId) &&
      (role === 0 || deadlines.isDue(peerReadingTimes.get(connectionId) + PEER_READING_TIMEOUT_MS)),

    recordReading,

    recordPeerReading: (key, rssi) => {
      if (peerReadingTimes.has(key.connectionId)) {
        peerReadingTimes.set(key.connectionId, deadlines.now());
      }
      recordReading(key, rssi);
    },
  };
};
