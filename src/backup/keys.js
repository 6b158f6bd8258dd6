import {Buffer} from 'buffer';
import {normalizePassphrase} from './passphrase';

export const SALT_BYTE_COUNT = 16;
export const KEY_CHECK_BYTE_COUNT = 8;
export const MIN_ITERATION_COUNT = 600_000;
export const MAX_ITERATION_COUNT = 10_000_000;

const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
export const OBJECT_OVERHEAD_BYTE_COUNT = IV_BYTE_COUNT + TAG_BYTE_COUNT;

export const toHex = bytes => Buffer.from(bytes).toString('hex');

/** Returns `{rootKey, saltHex, iterationCount}`, the value that the keystore and slice describe. */
export const deriveBackupKey = async (crypto, passphrase, {saltHex, iterationCount}) => ({
  saltHex,
  iterationCount,
  rootKey: await crypto.derivePbkdf2Key({
    password: Buffer.from(normalizePassphrase(passphrase)),
    salt: Buffer.from(saltHex, 'hex'),
    iterationCount,
  }),
});

/** A new salt names a new directory on the drive, so the key cannot modify an existing backup. */
export const createBackupKey = (crypto, passphrase) =>
  deriveBackupKey(crypto, passphrase, {
    saltHex: toHex(crypto.randomBytes(SALT_BYTE_COUNT)),
    iterationCount: MIN_ITERATION_COUNT,
  });

/** Binds the cryptographic operations of the format to `backupKey`. */
export const createCipher = (crypto, backupKey) => {
  const deriveSubkey = label => crypto.hmacSha256(backupKey.rootKey, Buffer.from(label));
  const encryptionKey = deriveSubkey('encryption');
  const nameKey = deriveSubkey('name');

  return {
    backupKey,

    keyCheckHex: toHex(deriveSubkey('check').subarray(0, KEY_CHECK_BYTE_COUNT)),

    getChunkName: (contentId, chunkIndex) =>
      toHex(crypto.hmacSha256(nameKey, Buffer.from(`${contentId}/${chunkIndex}`)).subarray(0, 16)),

    encryptObject: (plaintext, authenticatedData) => {
      const iv = crypto.randomBytes(IV_BYTE_COUNT);
      const ciphertext = crypto.encryptAesGcm({
        key: encryptionKey,
        iv,
        plaintext,
        authenticatedData,
      });
      return Buffer.concat([iv, ciphertext]);
    },

    /** Returns null if `object` fails authentication. */
    decryptObject: (object, authenticatedData) =>
      object.length < OBJECT_OVERHEAD_BYTE_COUNT
        ? null
        : crypto.decryptAesGcm({
            key: encryptionKey,
            iv: object.subarray(0, IV_BYTE_COUNT),
            ciphertext: object.subarray(IV_BYTE_COUNT),
            authenticatedData,
          }),
  };
};
