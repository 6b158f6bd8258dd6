import {Buffer} from 'buffer';

import {SECOND_MS} from '../domain/time';
import {MessageKind} from './frames';

const RESEND_INTERVAL_MS = 2 * SECOND_MS;
const MAX_RECEIVED_ID_COUNT = 32;

/**
 * Delivers messages once and in order for each connection. An endpoint is an open channel in
 * either role: `{key, send(message)}`.
 */
export const createMessenger = ({crypto, deadlines, onMessage}) => {
  const receivedIdsByConnectionId = new Map();
  let outbox = [];

  const findNextEntry = connectionId => outbox.find(entry => entry.connectionId === connectionId);

  const settleEntries = (predicate, isDelivered) => {
    const settledEntries = outbox.filter(predicate);
    outbox = outbox.filter(entry => !settledEntries.includes(entry));
    settledEntries.forEach(entry => entry.resolve(isDelivered));
  };

  const removeExpiredEntries = () =>
    settleEntries(entry => deadlines.isDue(entry.timeoutAt), false);

  const sendEntry = (entry, endpoint) => {
    const remainingMs = Math.max(0, entry.countdownEndsAt - deadlines.now());
    entry.resendAt = deadlines.now() + RESEND_INTERVAL_MS;
    endpoint.send({
      kind: entry.kind,
      messageId: entry.messageId,
      remainingSeconds: Math.round(remainingMs / SECOND_MS),
    });
    deadlines.requestEvaluation();
  };

  const acceptMessage = (connectionId, {kind, messageId, remainingSeconds}) => {
    const receivedIds = receivedIdsByConnectionId.get(connectionId) ?? [];
    if (!receivedIds.includes(messageId)) {
      receivedIdsByConnectionId.set(
        connectionId,
        [...receivedIds, messageId].slice(-MAX_RECEIVED_ID_COUNT),
      );
      onMessage({connectionId, kind, remainingSeconds});
    }
  };

  return {
    hasMessage: connectionId => findNextEntry(connectionId) !== undefined,
    isEmpty: () => outbox.length === 0,

    sendMessage: ({connectionId, kind, remainingSeconds = 0, timeoutMs}) =>
      new Promise(resolve => {
        const nowMs = deadlines.now();
        outbox.push({
          connectionId,
          kind,
          messageId: Buffer.from(crypto.randomBytes(4)).readUInt32BE(0),
          countdownEndsAt: nowMs + remainingSeconds * SECOND_MS,
          timeoutAt: nowMs + timeoutMs,
          resendAt: nowMs,
          resolve,
        });
        deadlines.requestEvaluation();
      }),

    cancelMessages: ({connectionId, kinds = Object.values(MessageKind)}) => {
      settleEntries(
        entry => entry.connectionId === connectionId && kinds.includes(entry.kind),
        false,
      );
      deadlines.requestEvaluation();
    },

    /** Sends without waiting for the resend interval, because `endpoint` is known to be alive. */
    flushMessage: endpoint => {
      removeExpiredEntries();
      const entry = findNextEntry(endpoint.key.connectionId);
      if (entry) {
        sendEntry(entry, endpoint);
      }
    },

    /** Handles any kind except PING. */
    receiveMessage: (endpoint, message) => {
      const {connectionId} = endpoint.key;
      const {kind, messageId} = message;
      if (kind === MessageKind.ACK) {
        settleEntries(
          entry => entry.connectionId === connectionId && entry.messageId === messageId,
          true,
        );
      } else {
        endpoint.send({kind: MessageKind.ACK, messageId});
        acceptMessage(connectionId, message);
      }
    },

    evaluate: findEndpoint => {
      removeExpiredEntries();
      for (const entry of outbox.filter(other => other === findNextEntry(other.connectionId))) {
        const endpoint = findEndpoint(entry.connectionId);
        if (endpoint && deadlines.isDue(entry.resendAt)) {
          sendEntry(entry, endpoint);
        }
      }
    },
  };
};
