import {SECOND_MS} from '../domain/time';
import {createChannel} from './createChannel';
import {decodeFrame, FrameType, MessageKind} from './frames';
import {NONCE_BYTE_COUNT} from './keys';

export const LinkState = {
  CONNECTING: 'connecting',
  WRITING_HELLO: 'writingHello',
  AWAITING_CHALLENGE: 'awaitingChallenge',
  AWAITING_ACK: 'awaitingAck',
  IDLE: 'idle',
  CLOSED: 'closed',
};

export const LinkOutcome = {
  COMPLETED: 'completed',
  NO_MATCH: 'noMatch',
  FAILED: 'failed',
  CANCELED: 'canceled',
};

const CHALLENGE_TIMEOUT_MS = 2 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 4 * SECOND_MS;
const MAX_HELLO_COUNT = 2;

/**
 * The central's state machine for one link: connect, HELLO, CHALLENGE, then PING and ACK.
 * It reports how the link ended to `onClose`, and leaves every decision to the link policy.
 */
export const createLink = (context, {address, connectTimeoutMs, onClose}) => {
  const {radio, crypto, deadlines, keyring, messenger, getLinkCount, onSighting, onRssi} = context;
  const centralNonce = crypto.randomBytes(NONCE_BYTE_COUNT);
  let timeoutAt = deadlines.now() + connectTimeoutMs;
  let helloCount = 0;
  let channel = null;
  let ping = {messageId: 0, rssi: null};

  const enterState = (state, timeoutMs = Infinity) => {
    if (link.state !== LinkState.CLOSED) {
      link.state = state;
      timeoutAt = deadlines.now() + timeoutMs;
      deadlines.requestEvaluation();
    }
  };

  const close = outcome => {
    if (link.state !== LinkState.CLOSED) {
      enterState(LinkState.CLOSED);
      radio.disconnect(address);
      onClose(link, outcome);
    }
  };

  const fail = () => close(LinkOutcome.FAILED);

  const send = message => {
    const linkCount = getLinkCount(link.key.connectionId);
    radio.write(address, channel.encodeMessage({...message, linkCount})).catch(fail);
  };

  const writeHello = async () => {
    helloCount += 1;
    for (const frame of keyring.buildHelloFrames(centralNonce)) {
      enterState(LinkState.WRITING_HELLO, RESPONSE_TIMEOUT_MS);
      await radio.write(address, frame);
      if (link.state !== LinkState.WRITING_HELLO) {
        return;
      }
    }
    enterState(LinkState.AWAITING_CHALLENGE, CHALLENGE_TIMEOUT_MS);
  };

  const writePing = async includesRssi => {
    enterState(LinkState.AWAITING_ACK, RESPONSE_TIMEOUT_MS);
    link.pingedAt = deadlines.now();
    ping = {
      messageId: ping.messageId + 1,
      rssi: includesRssi ? await radio.readRssi(address) : null,
    };
    if (link.state === LinkState.AWAITING_ACK) {
      send({kind: MessageKind.PING, ...ping});
    }
  };

  const sendPing = ({includesRssi}) => writePing(includesRssi).catch(fail);

  const handleChallenge = challenge => {
    const key = keyring.findKeyForChallenge(centralNonce, challenge);
    // The CHALLENGE of a pending key can be lost while the subscription takes effect, so the old
    // key of that connection is accepted only after HELLO was repeated.
    if (key && (helloCount === MAX_HELLO_COUNT || !keyring.isBeingReplaced(key))) {
      link.key = key;
      channel = createChannel(crypto, {
        key,
        centralNonce,
        peripheralNonce: challenge.peripheralNonce,
      });
      sendPing({includesRssi: false});
      messenger.flushMessage(link);
      onSighting(key);
    }
  };

  const handleMessage = message => {
    onSighting(link.key);
    if (message.kind === MessageKind.ACK && message.messageId === ping.messageId) {
      link.peerLinkCount = message.linkCount;
      enterState(LinkState.IDLE);
      if (ping.rssi !== null) {
        onRssi(link.key, ping.rssi);
      }
    } else if (message.kind !== MessageKind.PING) {
      link.messageReceivedAt = deadlines.now();
      messenger.receiveMessage(link, message);
    }
  };

  const handleFrame = bytes => {
    const frame = link.state === LinkState.CLOSED ? null : decodeFrame(bytes);
    // Only the first valid CHALLENGE opens a channel. Accepting it again would repeat an IV.
    if (frame?.type === FrameType.CHALLENGE && helloCount > 0 && channel === null) {
      handleChallenge(frame);
    } else if (frame?.type === FrameType.DATA && channel !== null) {
      const message = channel.decodeMessage(frame);
      if (message) {
        handleMessage(message);
      }
    }
    deadlines.requestEvaluation();
  };

  const evaluateTimeout = () => {
    if (!deadlines.isDue(timeoutAt)) {
      return;
    }
    if (link.state !== LinkState.AWAITING_CHALLENGE) {
      fail();
    } else if (helloCount < MAX_HELLO_COUNT) {
      writeHello().catch(fail);
    } else {
      close(LinkOutcome.NO_MATCH);
    }
  };

  const link = {
    address,
    state: LinkState.CONNECTING,
    key: null,
    peerLinkCount: null,
    pingedAt: -Infinity,
    messageReceivedAt: -Infinity,
    send,
    sendPing,
    close,
    evaluateTimeout,
  };

  radio
    .connect(address, {onFrame: handleFrame, onDisconnect: fail})
    .then(() => link.state === LinkState.CONNECTING && writeHello())
    .catch(fail);
  deadlines.requestEvaluation();
  return link;
};
