import {SECOND_MS} from '../domain/time';
import {createChannel} from './createChannel';
import {decodeFrame, encodeChallenge, FrameType, MessageKind} from './frames';
import {deriveProof, NONCE_BYTE_COUNT} from './keys';

const UNCONFIRMED_LIFETIME_MS = 30 * SECOND_MS;
const CONFIRMED_LIFETIME_MS = 45 * SECOND_MS;
const MAX_UNCONFIRMED_COUNT = 2;
const MAX_CONFIRMED_COUNT = 4;
// After one PING the central may have left already. A second PING shows that it kept the link.
const NEW_LINK_COUNTED_MS = 7 * SECOND_MS;
const KEPT_LINK_COUNTED_MS = 35 * SECOND_MS;

/** The answering side of the handshake. A write names no sender, so only keys identify channels. */
export const createPeripheral = ({
  radio,
  crypto,
  deadlines,
  keyring,
  messenger,
  getLinkCount,
  onSighting,
  onRssi,
}) => {
  // Most recently heard first.
  let endpoints = [];

  // A lost notification is equivalent to a lost frame, which both sides repeat.
  const notifyFrame = frame => radio.notify(frame).catch(() => {});

  const getIdleMs = endpoint => deadlines.now() - endpoint.heardAt;

  const removeExpiredEndpoints = () => {
    endpoints = endpoints.filter(
      endpoint =>
        getIdleMs(endpoint) <
        (endpoint.isConfirmed ? CONFIRMED_LIFETIME_MS : UNCONFIRMED_LIFETIME_MS),
    );
  };

  /** Unconfirmed channels have their own limit, so that replayed HELLOs evict no confirmed one. */
  const promoteEndpoint = endpoint => {
    const otherEndpoints = endpoints.filter(other => other !== endpoint);
    const excessEndpoints = otherEndpoints
      .filter(
        other =>
          other.key.connectionId === endpoint.key.connectionId &&
          other.isConfirmed === endpoint.isConfirmed,
      )
      .slice((endpoint.isConfirmed ? MAX_CONFIRMED_COUNT : MAX_UNCONFIRMED_COUNT) - 1);
    endpoint.heardAt = deadlines.now();
    endpoints = [endpoint, ...otherEndpoints.filter(other => !excessEndpoints.includes(other))];
  };

  const openEndpoint = (key, centralNonce) => {
    const peripheralNonce = crypto.randomBytes(NONCE_BYTE_COUNT);
    const proof = deriveProof(crypto, {
      sharedKey: key.sharedKey,
      peripheralRole: key.role,
      centralNonce,
      peripheralNonce,
    });
    const channel = createChannel(crypto, {key, centralNonce, peripheralNonce});
    const endpoint = {
      key,
      centralNonce,
      channel,
      challengeFrame: encodeChallenge(peripheralNonce, proof),
      isConfirmed: false,
      pingCount: 0,
      send: message =>
        notifyFrame(channel.encodeMessage({...message, linkCount: getLinkCount(key.connectionId)})),
    };
    promoteEndpoint(endpoint);
    return endpoint;
  };

  const handleHello = hello => {
    const key = keyring.findKeyForHello(hello);
    if (!key) {
      return;
    }
    const repeatedEndpoint = endpoints.find(
      endpoint =>
        !endpoint.isConfirmed &&
        endpoint.key.secretId === key.secretId &&
        endpoint.centralNonce.every((byte, index) => byte === hello.centralNonce[index]),
    );
    notifyFrame((repeatedEndpoint ?? openEndpoint(key, hello.centralNonce)).challengeFrame);
  };

  const handleMessage = (endpoint, message) => {
    endpoint.isConfirmed = true;
    promoteEndpoint(endpoint);
    onSighting(endpoint.key);
    if (message.kind !== MessageKind.PING) {
      messenger.receiveMessage(endpoint, message);
      return;
    }
    endpoint.pingCount += 1;
    // The central may disconnect on ACK, so a queued message goes first.
    messenger.flushMessage(endpoint);
    endpoint.send({kind: MessageKind.ACK, messageId: message.messageId});
    if (message.rssi !== null) {
      onRssi(endpoint.key, message.rssi);
    }
  };

  const handleData = frame => {
    for (const endpoint of endpoints) {
      const message = endpoint.channel.decodeMessage(frame);
      if (message) {
        handleMessage(endpoint, message);
        return;
      }
    }
  };

  return {
    handleFrame: bytes => {
      const frame = decodeFrame(bytes);
      removeExpiredEndpoints();
      if (frame?.type === FrameType.HELLO) {
        handleHello(frame);
      } else if (frame?.type === FrameType.DATA) {
        handleData(frame);
      }
      deadlines.requestEvaluation();
    },

    findEndpoint: connectionId => {
      removeExpiredEndpoints();
      return endpoints.find(
        ({key, isConfirmed}) => isConfirmed && key.connectionId === connectionId,
      );
    },

    /** A peripheral gets no disconnect event, so this is an estimate from recent frames. */
    listLinkedConnectionIds: () => [
      ...new Set(
        endpoints
          .filter(
            endpoint =>
              endpoint.isConfirmed &&
              getIdleMs(endpoint) <
                (endpoint.pingCount > 1 ? KEPT_LINK_COUNTED_MS : NEW_LINK_COUNTED_MS),
          )
          .map(endpoint => endpoint.key.connectionId),
      ),
    ],

    removeKey: secretId => {
      endpoints = endpoints.filter(endpoint => endpoint.key.secretId !== secretId);
    },

    closeChannels: () => {
      endpoints = [];
    },
  };
};
