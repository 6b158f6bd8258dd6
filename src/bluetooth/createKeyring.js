import {Buffer} from 'buffer';

import {encodeHello, TOKENS_PER_HELLO} from './frames';
import {derivePaddingToken, deriveProof, deriveToken, getWindowIndex} from './keys';

const toHex = bytes => Buffer.from(bytes).toString('hex');

/** Compares in constant time, so that response timing does not reveal a prefix of a proof. */
const areBytesEqual = (left, right) =>
  left.reduce((difference, byte, index) => difference | (byte ^ right[index]), 0) === 0;

const buildTokenGroups = (crypto, {deviceSecret, keys}, windowIndex) => {
  const groupCount = Math.ceil(keys.length / TOKENS_PER_HELLO);
  const entries = Array.from({length: groupCount * TOKENS_PER_HELLO}, (_, index) => {
    const key = keys[index];
    const token = key
      ? deriveToken(crypto, {sharedKey: key.sharedKey, senderRole: key.role, windowIndex})
      : derivePaddingToken(crypto, {deviceSecret, windowIndex, paddingIndex: index - keys.length});
    return {token: Buffer.from(token), isPending: key?.isPending};
  }).sort((left, right) => Buffer.compare(left.token, right.token));

  // The first CHALLENGE wins. During Reconnect the peer may hold the old key too, so the groups
  // with a pending key are written first.
  const hasPendingKey = group => group.some(entry => entry.isPending);
  return Array.from({length: groupCount}, () => entries.splice(0, TOKENS_PER_HELLO))
    .sort((left, right) => hasPendingKey(right) - hasPendingKey(left))
    .map(group => group.map(entry => entry.token));
};

const buildKeysByPeerToken = (crypto, {keys}, currentWindowIndex) =>
  new Map(
    keys.flatMap(key =>
      [-1, 0, 1].map(windowOffset => {
        const windowIndex = currentWindowIndex + windowOffset;
        const token = deriveToken(crypto, {
          sharedKey: key.sharedKey,
          senderRole: 1 - key.role,
          windowIndex,
        });
        return [toHex(token), key];
      }),
    ),
  );

/**
 * The keys to detect, each `{connectionId, secretId, sharedKey, role, isPending}`, with their
 * tokens cached for the current window.
 */
export const createKeyring = ({crypto, clock}) => {
  let secrets = {deviceSecret: null, keys: []};
  let cache = null;

  const getCache = () => {
    const windowIndex = getWindowIndex(clock.now());
    if (cache?.windowIndex !== windowIndex) {
      cache = {
        windowIndex,
        tokenGroups: buildTokenGroups(crypto, secrets, windowIndex),
        keysByPeerToken: buildKeysByPeerToken(crypto, secrets, windowIndex),
      };
    }
    return cache;
  };

  return {
    listKeys: () => secrets.keys,

    isBeingReplaced: key =>
      !key.isPending &&
      secrets.keys.some(other => other.isPending && other.connectionId === key.connectionId),

    setSecrets: nextSecrets => {
      secrets = nextSecrets;
      cache = null;
    },

    buildHelloFrames: centralNonce =>
      getCache().tokenGroups.map(tokens => encodeHello(centralNonce, tokens)),

    /** Prefers a pending key, because only a sighting under it completes a Reconnect. */
    findKeyForHello: ({tokens}) => {
      const {keysByPeerToken} = getCache();
      const matchingKeys = tokens.flatMap(token => keysByPeerToken.get(toHex(token)) ?? []);
      return matchingKeys.find(key => key.isPending) ?? matchingKeys[0];
    },

    findKeyForChallenge: (centralNonce, {peripheralNonce, proof}) =>
      secrets.keys.find(({sharedKey, role}) =>
        areBytesEqual(
          deriveProof(crypto, {sharedKey, peripheralRole: 1 - role, centralNonce, peripheralNonce}),
          proof,
        ),
      ),
  };
};
