import {decryptData, encodeData, MessageKind} from './frames';
import {deriveChannelKey} from './keys';

const KNOWN_KINDS = Object.values(MessageKind);

/** The encrypted, ordered message stream that one handshake establishes under `key`. */
export const createChannel = (crypto, {key, centralNonce, peripheralNonce}) => {
  const deriveKey = senderRole =>
    deriveChannelKey(crypto, {sharedKey: key.sharedKey, senderRole, centralNonce, peripheralNonce});
  const sendKey = deriveKey(key.role);
  const receiveKey = deriveKey(1 - key.role);
  let nextSendSequence = 0;
  let lastReceivedSequence = -1;

  return {
    encodeMessage: message => encodeData(crypto, sendKey, nextSendSequence++, message),

    /** Returns null for a replayed frame, a frame of another channel or an unknown kind. */
    decodeMessage: frame => {
      const message =
        frame.sequence > lastReceivedSequence && decryptData(crypto, receiveKey, frame);
      if (!message || !KNOWN_KINDS.includes(message.kind)) {
        return null;
      }
      lastReceivedSequence = frame.sequence;
      return message;
    },
  };
};
