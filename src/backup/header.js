import {Buffer} from 'buffer';
import {CodedError} from '../domain/CodedError';
import {
  KEY_CHECK_BYTE_COUNT,
  MAX_ITERATION_COUNT,
  MIN_ITERATION_COUNT,
  SALT_BYTE_COUNT,
} from './keys';

const MAGIC = 'NEARKEEP';
const BACKUP_VERSION = 1;

const VERSION_OFFSET = MAGIC.length;
const ITERATION_COUNT_OFFSET = VERSION_OFFSET + 4;
const SALT_OFFSET = ITERATION_COUNT_OFFSET + 4;
const KEY_CHECK_OFFSET = SALT_OFFSET + SALT_BYTE_COUNT;
export const HEADER_BYTE_COUNT = KEY_CHECK_OFFSET + KEY_CHECK_BYTE_COUNT;

export const encodeHeader = ({backupKey, keyCheckHex}) => {
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write(MAGIC, 0, 'latin1');
  header.writeUInt32BE(BACKUP_VERSION, VERSION_OFFSET);
  header.writeUInt32BE(backupKey.iterationCount, ITERATION_COUNT_OFFSET);
  header.write(backupKey.saltHex, SALT_OFFSET, 'hex');
  header.write(keyCheckHex, KEY_CHECK_OFFSET, 'hex');
  return header;
};

/** Parses the start of `bytes`. Throws NOT_A_BACKUP, NEWER_VERSION or DAMAGED. */
export const decodeHeader = bytes => {
  const header = Buffer.from(bytes.subarray(0, HEADER_BYTE_COUNT));
  if (header.toString('latin1', 0, VERSION_OFFSET) !== MAGIC) {
    throw new CodedError('NOT_A_BACKUP', `Header does not start with ${MAGIC}`);
  }
  if (header.length < HEADER_BYTE_COUNT) {
    throw new CodedError('DAMAGED', `Header has ${header.length} of ${HEADER_BYTE_COUNT} bytes`);
  }
  const version = header.readUInt32BE(VERSION_OFFSET);
  if (version !== BACKUP_VERSION) {
    const code = version > BACKUP_VERSION ? 'NEWER_VERSION' : 'DAMAGED';
    throw new CodedError(code, `Backup version ${version} is not ${BACKUP_VERSION}`);
  }
  const iterationCount = header.readUInt32BE(ITERATION_COUNT_OFFSET);
  if (iterationCount < MIN_ITERATION_COUNT || iterationCount > MAX_ITERATION_COUNT) {
    throw new CodedError('DAMAGED', `iterationCount ${iterationCount} is out of range`);
  }
  return {
    iterationCount,
    saltHex: header.toString('hex', SALT_OFFSET, KEY_CHECK_OFFSET),
    keyCheckHex: header.toString('hex', KEY_CHECK_OFFSET),
  };
};
