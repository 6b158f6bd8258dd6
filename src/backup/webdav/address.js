import {CodedError} from '../../domain/CodedError';

// React Native's URL class neither validates nor normalizes, so addresses are parsed here.
const ADDRESS_PATTERN = /^(?:([a-z][a-z\d+-]*):\/+)?([^/?#]*)([^?#]*)([^]*)$/i;
const AUTHORITY_PATTERN = /^([a-z\d_][a-z\d_.-]*|\[[\da-f:.]+\])(?::([1-9]\d{0,4}))?$/;
const SECURE_SCHEMES = ['https', 'davs', 'webdavs'];
const INSECURE_SCHEMES = ['http', 'dav', 'webdav'];
const HTTPS_PORT = '443';
const MAX_PORT = 65_535;
const MAX_ADDRESS_LENGTH = 2000;

/** Decodes percent escapes. A segment with a malformed escape is taken literally. */
export const decodeSegment = segment => {
  try {
    return decodeURIComponent(segment);
  } catch {
    return segment;
  }
};

export const splitPath = path => path.split('/').filter(Boolean).map(decodeSegment);

const encodeSegment = segment => {
  // encodeURIComponent throws on a lone surrogate, and HTTP clients resolve dot segments.
  if (/^\.\.?$|[\p{Cc}\p{Cs}]/u.test(segment)) {
    throw new CodedError('INVALID_ADDRESS', 'Path has a dot segment or an invalid character');
  }
  return `${encodeURIComponent(segment)}/`;
};

/** Returns the address that a user typed as a normalized https URL with one trailing slash. */
export const parseDriveAddress = text => {
  const address = text.trim();
  if (address.length > MAX_ADDRESS_LENGTH) {
    throw new CodedError('INVALID_ADDRESS', `Address is longer than ${MAX_ADDRESS_LENGTH}`);
  }
  const [, scheme = 'https', authority, path, suffix] = ADDRESS_PATTERN.exec(address);
  if (INSECURE_SCHEMES.includes(scheme.toLowerCase())) {
    throw new CodedError('INSECURE_ADDRESS', `Scheme ${scheme} is not encrypted`);
  }
  if (authority.includes('@')) {
    throw new CodedError('ADDRESS_HAS_LOGIN', 'Address contains user information');
  }
  const [, host, port = HTTPS_PORT] = AUTHORITY_PATTERN.exec(authority.toLowerCase()) ?? [];
  if (!SECURE_SCHEMES.includes(scheme.toLowerCase()) || !host || Number(port) > MAX_PORT) {
    throw new CodedError('INVALID_ADDRESS', 'Address has an invalid scheme, host or port');
  }
  if (suffix) {
    throw new CodedError('NOT_A_DRIVE', 'Address has a query or a fragment');
  }
  const portSuffix = port === HTTPS_PORT ? '' : `:${port}`;
  return `https://${host}${portSuffix}/${splitPath(path).map(encodeSegment).join('')}`;
};

/** Returns the host and port of a URL from `parseDriveAddress`. */
export const getDriveHost = url => url.split('/')[2];
