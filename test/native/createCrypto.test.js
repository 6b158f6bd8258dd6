import nodeCrypto from 'node:crypto';
import {Buffer} from 'buffer';
import {createCrypto} from '../../src/native/createCrypto';

const crypto = createCrypto(nodeCrypto);
const toHex = bytes => Buffer.from(bytes).toString('hex');

const PARAMETERS = {
  key: new Uint8Array(32),
  iv: new Uint8Array(12),
  authenticatedData: new Uint8Array(0),
};

// Test case 14 of the GCM specification: 16 zero bytes under a zero key and IV.
const CIPHERTEXT_HEX = 'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919';

const decrypt = (ciphertext, overrides) =>
  crypto.decryptAesGcm({...PARAMETERS, ciphertext, ...overrides});

test("returns a plain Uint8Array instead of the library's Buffer", () => {
  expect(crypto.randomBytes(8).constructor).toBe(Uint8Array);
});

test('appends the tag to the ciphertext', () => {
  const ciphertext = crypto.encryptAesGcm({...PARAMETERS, plaintext: new Uint8Array(16)});
  expect(toHex(ciphertext)).toBe(CIPHERTEXT_HEX);
});

test('decrypts an authentic ciphertext', () => {
  expect(decrypt(Buffer.from(CIPHERTEXT_HEX, 'hex'))).toEqual(new Uint8Array(16));
});

test('returns no plaintext if authentication fails', () => {
  const authenticatedData = Uint8Array.of(1);
  expect(decrypt(Buffer.from(CIPHERTEXT_HEX, 'hex'), {authenticatedData})).toBeNull();
});

test('returns null for a ciphertext shorter than a tag', () => {
  expect(decrypt(new Uint8Array(15))).toBeNull();
});

test('derives the PBKDF2 key of RFC 7914', async () => {
  const [password, salt] = [Buffer.from('passwd'), Buffer.from('salt')];
  expect(toHex(await crypto.derivePbkdf2Key({password, salt, iterationCount: 1}))).toBe(
    '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc',
  );
});
