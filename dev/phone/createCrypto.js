import {gcm} from '@noble/ciphers/aes.js';
import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {randomBytes} from '@noble/hashes/utils.js';
import {Buffer} from 'buffer';

const KEY_BIT_COUNT = 256;

// WebCrypto is asynchronous, so it serves only the one asynchronous method.
export const createCrypto = () => ({
  randomBytes,
  randomUuid: () => crypto.randomUUID(),
  sha256,
  hmacSha256: (key, bytes) => hmac(sha256, key, bytes),

  encryptAesGcm: ({key, iv, plaintext, authenticatedData}) =>
    gcm(key, iv, authenticatedData).encrypt(plaintext),

  decryptAesGcm: ({key, iv, ciphertext, authenticatedData}) => {
    try {
      return gcm(key, iv, authenticatedData).decrypt(ciphertext);
    } catch {
      return null;
    }
  },

  derivePbkdf2Key: async ({password, salt, iterationCount}) => {
    const {subtle} = crypto;
    const key = await subtle.importKey('raw', Buffer.from(password), 'PBKDF2', false, [
      'deriveBits',
    ]);
    const algorithm = {name: 'PBKDF2', hash: 'SHA-256', salt, iterations: iterationCount};
    return new Uint8Array(await subtle.deriveBits(algorithm, key, KEY_BIT_COUNT));
  },
});
