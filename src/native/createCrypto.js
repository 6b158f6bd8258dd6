import {Buffer} from 'buffer';

const AES_GCM = 'aes-256-gcm';
const TAG_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;

// quick-crypto returns its own Buffer class. Callers receive a plain Uint8Array.
const toBytes = buffer => new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);

/** Adapts a library with the API of node:crypto, which react-native-quick-crypto implements. */
export const createCrypto = library => ({
  randomBytes: byteCount => toBytes(library.randomBytes(byteCount)),

  randomUuid: () => library.randomUUID(),

  sha256: bytes => toBytes(library.createHash('sha256').update(bytes).digest()),

  hmacSha256: (key, bytes) => toBytes(library.createHmac('sha256', key).update(bytes).digest()),

  encryptAesGcm: ({key, iv, plaintext, authenticatedData}) => {
    const cipher = library.createCipheriv(AES_GCM, key, iv);
    cipher.setAAD(authenticatedData);
    return toBytes(Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]));
  },

  decryptAesGcm: ({key, iv, ciphertext, authenticatedData}) => {
    if (ciphertext.length < TAG_BYTE_COUNT) {
      return null;
    }
    const decipher = library.createDecipheriv(AES_GCM, key, iv);
    decipher.setAAD(authenticatedData);
    decipher.setAuthTag(ciphertext.subarray(-TAG_BYTE_COUNT));
    const plaintext = decipher.update(ciphertext.subarray(0, -TAG_BYTE_COUNT));
    try {
      decipher.final();
    } catch {
      return null;
    }
    return toBytes(plaintext);
  },

  derivePbkdf2Key: ({password, salt, iterationCount}) =>
    new Promise((resolve, reject) => {
      library.pbkdf2(password, salt, iterationCount, KEY_BYTE_COUNT, 'sha256', (error, key) =>
        error ? reject(error) : resolve(toBytes(key)),
      );
    }),
});
