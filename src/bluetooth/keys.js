import {Buffer} from 'buffer';

import {MINUTE_MS} from '../domain/time';

export const TOKEN_BYTE_COUNT = 8;
export const PROOF_BYTE_COUNT = 16;
export const NONCE_BYTE_COUNT = 16;
const WINDOW_MS = 15 * MINUTE_MS;

const compareBytes = (left, right) => Buffer.compare(Buffer.from(left), Buffer.from(right));

const encodeUint32 = value => {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value >>> 0);
  return bytes;
};

const computeHmac = (crypto, key, ...parts) =>
  crypto.hmacSha256(key, Buffer.concat(parts.map(part => Buffer.from(part))));

export const getRole = (myHalf, peerHalf) => (compareBytes(myHalf, peerHalf) < 0 ? 0 : 1);

export const deriveSharedKey = (crypto, myHalf, peerHalf) =>
  crypto.sha256(
    Buffer.concat([myHalf, peerHalf].map(half => Buffer.from(half)).sort(Buffer.compare)),
  );

export const getWindowIndex = timeMs => Math.floor(timeMs / WINDOW_MS);

export const deriveToken = (crypto, {sharedKey, senderRole, windowIndex}) =>
  computeHmac(crypto, sharedKey, 'token', [senderRole], encodeUint32(windowIndex)).subarray(
    0,
    TOKEN_BYTE_COUNT,
  );

export const derivePaddingToken = (crypto, {deviceSecret, windowIndex, paddingIndex}) =>
  computeHmac(crypto, deviceSecret, 'padding', encodeUint32(windowIndex), [paddingIndex]).subarray(
    0,
    TOKEN_BYTE_COUNT,
  );

export const deriveProof = (crypto, {sharedKey, peripheralRole, centralNonce, peripheralNonce}) =>
  computeHmac(
    crypto,
    sharedKey,
    'challenge',
    [peripheralRole],
    centralNonce,
    peripheralNonce,
  ).subarray(0, PROOF_BYTE_COUNT);

export const deriveChannelKey = (crypto, {sharedKey, senderRole, centralNonce, peripheralNonce}) =>
  computeHmac(crypto, sharedKey, 'channel', [senderRole], centralNonce, peripheralNonce);
