import {createCipher} from '../../backup/keys';
import {CodedError} from '../../domain/CodedError';
import {decodeSecretBytes, encodeSecretBytes} from '../../storage/secrets';

/** Writes `rootKey` to `store`, the storage or a generation. Returns the `key` of the slice. */
export const storeBackupKey = async (store, crypto, {rootKey, saltHex, iterationCount}) => {
  const secretName = `backupKey.${crypto.randomUuid()}`;
  await store.addSecret(secretName, encodeSecretBytes(rootKey));
  return {secretName, saltHex, iterationCount};
};

export const loadCipher = ({storage, crypto}, key) => {
  const text = key && storage.getSecret(key.secretName);
  if (!text) {
    throw new CodedError('NO_PASSPHRASE', 'The keystore has no rootKey');
  }
  const {saltHex, iterationCount} = key;
  return createCipher(crypto, {rootKey: decodeSecretBytes(text), saltHex, iterationCount});
};
