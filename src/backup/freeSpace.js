import {CodedError} from '../domain/CodedError';

// Leaves room for the state's database and for the rest of the system.
const RESERVED_BYTE_COUNT = 20 * 1024 * 1024;

export const assertFreeSpace = async (fileStore, byteCount) => {
  const missingByteCount = byteCount + RESERVED_BYTE_COUNT - (await fileStore.getFreeByteCount());
  if (missingByteCount > 0) {
    throw new CodedError('DISK_FULL', `Free space is short by ${missingByteCount} bytes`, {
      missingByteCount,
    });
  }
};
