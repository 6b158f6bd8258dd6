import {Buffer} from 'buffer';
import {CodedError} from '../domain/CodedError';
import {decodeHeader, encodeHeader, HEADER_BYTE_COUNT} from './header';
import {createCipher, deriveBackupKey} from './keys';
import {commitSchema, parseJson, validate} from './validation';

export const getCommitName = commitNumber => String(commitNumber).padStart(8, '0');

const getAuthenticatedData = (header, commitName) =>
  Buffer.concat([header, Buffer.from(commitName)]);

export const encryptCommit = (cipher, commitName, commit) => {
  const header = encodeHeader(cipher);
  const plaintext = Buffer.from(JSON.stringify(commit));
  return {
    header,
    object: cipher.encryptObject(plaintext, getAuthenticatedData(header, commitName)),
  };
};

/** Throws WRONG_PASSPHRASE or DAMAGED. */
export const decryptCommit = (cipher, commitName, {header, object}) => {
  if (decodeHeader(header).keyCheckHex !== cipher.keyCheckHex) {
    throw new CodedError('WRONG_PASSPHRASE', 'The key check of the header does not match rootKey');
  }
  const plaintext = cipher.decryptObject(object, getAuthenticatedData(header, commitName));
  if (plaintext === null) {
    throw new CodedError('DAMAGED', `Commit ${commitName} failed authentication`);
  }
  return validate(commitSchema, parseJson(plaintext));
};

export const splitHeader = bytes => ({
  header: bytes.subarray(0, HEADER_BYTE_COUNT),
  object: bytes.subarray(HEADER_BYTE_COUNT),
});

export const deriveCipher = async (crypto, passphrase, header) =>
  createCipher(crypto, await deriveBackupKey(crypto, passphrase, decodeHeader(header)));
