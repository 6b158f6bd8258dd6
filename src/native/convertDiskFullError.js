import {CodedError} from '../domain/CodedError';

// Android reports the errno name. iOS reports the description of NSFileWriteOutOfSpaceError.
const DISK_FULL_PATTERN = /ENOSPC|enough space/;

/** Returns a DISK_FULL error if the message of `error` names that cause, and otherwise `error`. */
export const convertDiskFullError = error =>
  DISK_FULL_PATTERN.test(error.message) ? new CodedError('DISK_FULL', error.message) : error;
