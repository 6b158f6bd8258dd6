import {Buffer} from 'buffer';
import {CodedError} from './CodedError';
import {getNameError, normalizeName} from './text';

export const HALF_BYTE_COUNT = 16;

const CODE_VERSION = 1;
const MAX_CODE_BYTE_COUNT = 1024;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const BASE64_HALF = /^[A-Za-z0-9+/]{22}(==)?$/;

export const formatPairingCode = ({profileId, name, half}) =>
  JSON.stringify({
    v: CODE_VERSION,
    pid: profileId,
    n: name,
    h: Buffer.from(half).toString('base64'),
  });

/** Like getNameError, and 'TOO_LARGE' if the name's code would exceed MAX_CODE_BYTE_COUNT. */
export const getDisplayNameError = text => {
  const code = formatPairingCode({
    profileId: NIL_UUID,
    name: normalizeName(text),
    half: new Uint8Array(HALF_BYTE_COUNT),
  });
  return getNameError(text) ?? (Buffer.byteLength(code) > MAX_CODE_BYTE_COUNT ? 'TOO_LARGE' : null);
};

const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

const matchesPattern = (value, pattern) => typeof value === 'string' && pattern.test(value);

/**
 * Returns `{profileId, name, half}`. Throws CODE_TOO_LARGE, CODE_FOREIGN, CODE_NEWER_VERSION or
 * CODE_MALFORMED. The error never contains `text`, which may hold a half.
 */
export const parsePairingCode = text => {
  if (Buffer.byteLength(text) > MAX_CODE_BYTE_COUNT) {
    throw new CodedError('CODE_TOO_LARGE', `Code exceeds ${MAX_CODE_BYTE_COUNT} bytes`);
  }
  const fields = parseJson(text);
  if (!Number.isInteger(fields?.v) || fields.pid === undefined) {
    throw new CodedError('CODE_FOREIGN', 'Code is not JSON with the fields v and pid');
  }
  if (fields.v > CODE_VERSION) {
    throw new CodedError('CODE_NEWER_VERSION', `Code version ${fields.v} exceeds ${CODE_VERSION}`);
  }
  const isValid =
    fields.v === CODE_VERSION &&
    matchesPattern(fields.pid, UUID) &&
    matchesPattern(fields.h, BASE64_HALF) &&
    typeof fields.n === 'string' &&
    getNameError(fields.n) === null;
  if (!isValid) {
    throw new CodedError('CODE_MALFORMED', 'Code has an invalid v, pid, n or h field');
  }
  return {
    profileId: fields.pid.toLowerCase(),
    name: normalizeName(fields.n),
    half: new Uint8Array(Buffer.from(fields.h, 'base64')),
  };
};
