import nodeCrypto from 'node:crypto';
import {createKeyring} from '../../src/bluetooth/createKeyring';
import {decodeFrame, decryptData, encodeChallenge, encodeData} from '../../src/bluetooth/frames';
import {
  deriveChannelKey,
  deriveProof,
  deriveSharedKey,
  deriveToken,
  getRole,
  getWindowIndex,
} from '../../src/bluetooth/keys';
import {createCrypto} from '../../src/native/createCrypto';
import vectors from '../fixtures/bluetoothVectors.json';

const crypto = createCrypto(nodeCrypto);
const fromHex = text => new Uint8Array(Buffer.from(text, 'hex'));
const toHex = bytes => Buffer.from(bytes).toString('hex');

const [lowerHalf, higherHalf, sharedKey] = [
  vectors.lowerHalf,
  vectors.higherHalf,
  vectors.sharedKey,
].map(fromHex);
const nonces = {
  centralNonce: fromHex(vectors.centralNonce),
  peripheralNonce: fromHex(vectors.peripheralNonce),
};

test('derives sharedKey from the halves in either order', () => {
  expect(toHex(deriveSharedKey(crypto, lowerHalf, higherHalf))).toBe(vectors.sharedKey);
  expect(toHex(deriveSharedKey(crypto, higherHalf, lowerHalf))).toBe(vectors.sharedKey);
});

test('gives role 0 to the lower half', () => {
  expect([getRole(lowerHalf, higherHalf), getRole(higherHalf, lowerHalf)]).toEqual([0, 1]);
});

test('computes windowIndex', () => {
  expect(getWindowIndex(vectors.unixSeconds * 1000)).toBe(vectors.windowIndex);
});

test.each([0, 1])('derives the token of role %i', senderRole => {
  const token = deriveToken(crypto, {sharedKey, senderRole, windowIndex: vectors.windowIndex});
  expect(toHex(token)).toBe(vectors.tokenByRole[senderRole]);
});

test.each([0, 1])('derives the channelKey of role %i', senderRole => {
  expect(toHex(deriveChannelKey(crypto, {sharedKey, senderRole, ...nonces}))).toBe(
    vectors.channelKeyByRole[senderRole],
  );
});

test('encodes HELLO', () => {
  const keyring = createKeyring({crypto, clock: {now: () => vectors.unixSeconds * 1000}});
  keyring.setSecrets({deviceSecret: fromHex(vectors.deviceSecret), keys: [{sharedKey, role: 0}]});
  expect(keyring.buildHelloFrames(nonces.centralNonce).map(toHex)).toEqual([vectors.helloFrame]);
});

test('encodes CHALLENGE', () => {
  const proof = deriveProof(crypto, {sharedKey, peripheralRole: 1, ...nonces});
  expect(toHex(encodeChallenge(nonces.peripheralNonce, proof))).toBe(vectors.challengeFrame);
});

describe.each(vectors.dataFrames)(
  'DATA of role $senderRole',
  ({senderRole, sequence, frame, ...fields}) => {
    const channelKey = fromHex(vectors.channelKeyByRole[senderRole]);
    const message = {...fields, rssi: fields.rssi === 127 ? null : fields.rssi};

    test('is encoded', () => {
      expect(toHex(encodeData(crypto, channelKey, sequence, message))).toBe(frame);
    });

    test('is decoded', () => {
      const decodedFrame = decodeFrame(fromHex(frame));
      expect(decodedFrame.sequence).toBe(sequence);
      expect(decryptData(crypto, channelKey, decodedFrame)).toEqual(message);
    });
  },
);
