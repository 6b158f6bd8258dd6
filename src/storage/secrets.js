import {Buffer} from 'buffer';

export const DEVICE_SECRET_NAME = 'device';

export const getPairingSecretName = secretId => `pairing.${secretId}`;

export const encodeSecretBytes = bytes => Buffer.from(bytes).toString('base64');

export const decodeSecretBytes = text => new Uint8Array(Buffer.from(text, 'base64'));

export const encodePairingSecret = ({myHalf, peerHalf, sharedKey}) =>
  JSON.stringify({
    myHalf: encodeSecretBytes(myHalf),
    peerHalf: encodeSecretBytes(peerHalf),
    sharedKey: encodeSecretBytes(sharedKey),
  });

/** Returns `{myHalf, peerHalf, sharedKey}` as bytes, or null if the keystore has no such item. */
export const getPairingSecret = (storage, secretId) => {
  const text = storage.getSecret(getPairingSecretName(secretId));
  if (text === null) {
    return null;
  }
  const {myHalf, peerHalf, sharedKey} = JSON.parse(text);
  return {
    myHalf: decodeSecretBytes(myHalf),
    peerHalf: decodeSecretBytes(peerHalf),
    sharedKey: decodeSecretBytes(sharedKey),
  };
};

export const getDeviceSecret = storage => decodeSecretBytes(storage.getSecret(DEVICE_SECRET_NAME));
