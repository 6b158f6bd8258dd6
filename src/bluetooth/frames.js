import {Buffer} from 'buffer';

import {NONCE_BYTE_COUNT, PROOF_BYTE_COUNT, TOKEN_BYTE_COUNT} from './keys';

export const FrameType = {HELLO: 1, CHALLENGE: 2, DATA: 3};
export const MessageKind = {
  PING: 1,
  ACK: 2,
  HI: 3,
  FIND_REQUEST: 4,
  FIND_ALLOW: 5,
  FIND_DECLINE: 6,
  FIND_STOP: 7,
};
export const TOKENS_PER_HELLO = 20;

const NONCE_END = 1 + NONCE_BYTE_COUNT;
const DATA_HEADER_BYTE_COUNT = 5;
const PLAINTEXT_BYTE_COUNT = 9;
const TAG_BYTE_COUNT = 16;
const IV_PREFIX = [0, 0, 0, 0, 0, 0, 0, 0];
const UNKNOWN_RSSI = 127;

const BYTE_COUNT_BY_TYPE = {
  [FrameType.HELLO]: NONCE_END + TOKENS_PER_HELLO * TOKEN_BYTE_COUNT,
  [FrameType.CHALLENGE]: NONCE_END + PROOF_BYTE_COUNT,
  [FrameType.DATA]: DATA_HEADER_BYTE_COUNT + PLAINTEXT_BYTE_COUNT + TAG_BYTE_COUNT,
};

const concatBytes = (...parts) => Buffer.concat(parts.map(part => Buffer.from(part)));

const getCipherParameters = (key, header) => ({
  key,
  iv: Uint8Array.of(...IV_PREFIX, ...header.subarray(1)),
  authenticatedData: header,
});

export const encodeHello = (centralNonce, tokens) =>
  concatBytes([FrameType.HELLO], centralNonce, ...tokens);

export const encodeChallenge = (peripheralNonce, proof) =>
  concatBytes([FrameType.CHALLENGE], peripheralNonce, proof);

export const encodeData = (crypto, channelKey, sequence, message) => {
  const header = Buffer.alloc(DATA_HEADER_BYTE_COUNT);
  header.writeUInt8(FrameType.DATA, 0);
  header.writeUInt32BE(sequence, 1);

  const plaintext = Buffer.alloc(PLAINTEXT_BYTE_COUNT);
  plaintext.writeUInt8(message.kind, 0);
  plaintext.writeUInt32BE(message.messageId, 1);
  plaintext.writeUInt16BE(message.remainingSeconds ?? 0, 5);
  plaintext.writeInt8(message.rssi ?? UNKNOWN_RSSI, 7);
  plaintext.writeUInt8(message.linkCount, 8);

  return concatBytes(
    header,
    crypto.encryptAesGcm({...getCipherParameters(channelKey, header), plaintext}),
  );
};

/** Returns the fields of a frame, or null if its type or length is invalid. */
export const decodeFrame = bytes => {
  const type = bytes[0];
  if (bytes.length !== BYTE_COUNT_BY_TYPE[type]) {
    return null;
  }
  const frame = Buffer.from(bytes);
  if (type === FrameType.DATA) {
    return {
      type,
      sequence: frame.readUInt32BE(1),
      header: frame.subarray(0, DATA_HEADER_BYTE_COUNT),
      ciphertext: frame.subarray(DATA_HEADER_BYTE_COUNT),
    };
  }
  const nonce = frame.subarray(1, NONCE_END);
  if (type === FrameType.CHALLENGE) {
    return {type, peripheralNonce: nonce, proof: frame.subarray(NONCE_END)};
  }
  const tokens = Array.from({length: TOKENS_PER_HELLO}, (_, index) => {
    const offset = NONCE_END + index * TOKEN_BYTE_COUNT;
    return frame.subarray(offset, offset + TOKEN_BYTE_COUNT);
  });
  return {type, centralNonce: nonce, tokens};
};

/** Returns the message of a decoded DATA frame, or null if `channelKey` does not authenticate it. */
export const decryptData = (crypto, channelKey, {header, ciphertext}) => {
  const bytes = crypto.decryptAesGcm({...getCipherParameters(channelKey, header), ciphertext});
  if (bytes === null) {
    return null;
  }
  const plaintext = Buffer.from(bytes);
  const rssi = plaintext.readInt8(7);
  return {
    kind: plaintext.readUInt8(0),
    messageId: plaintext.readUInt32BE(1),
    remainingSeconds: plaintext.readUInt16BE(5),
    rssi: rssi === UNKNOWN_RSSI ? null : rssi,
    linkCount: plaintext.readUInt8(8),
  };
};
