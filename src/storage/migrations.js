import {CodedError} from '../domain/CodedError';

export const FORMAT_VERSION = 1;

// MIGRATIONS[n] converts the stored slices of format version n to version n + 1.
const MIGRATIONS = {};

/** Returns `state`, stored in `formatVersion`, in FORMAT_VERSION. Throws NEWER_VERSION. */
export const migrateState = (state, formatVersion) => {
  if (!Number.isInteger(formatVersion) || formatVersion < 1) {
    throw new Error(`formatVersion ${formatVersion} is not a positive integer`);
  }
  if (formatVersion > FORMAT_VERSION) {
    throw new CodedError(
      'NEWER_VERSION',
      `formatVersion ${formatVersion} exceeds FORMAT_VERSION (${FORMAT_VERSION})`,
    );
  }
  let migratedState = state;
  for (let version = formatVersion; version < FORMAT_VERSION; version += 1) {
    migratedState = MIGRATIONS[version](migratedState);
  }
  return migratedState;
};
