import {countGraphemes} from '../domain/text';

export const MIN_PASSPHRASE_LENGTH = 8;

export const normalizePassphrase = passphrase => passphrase.normalize('NFKC');

/** Returns 'PASSPHRASE_TOO_SHORT', 'PASSPHRASE_MISMATCH' or null. */
export const getPassphraseError = (passphrase, confirmation) => {
  if (countGraphemes(passphrase) < MIN_PASSPHRASE_LENGTH) {
    return 'PASSPHRASE_TOO_SHORT';
  }
  return normalizePassphrase(passphrase) === normalizePassphrase(confirmation)
    ? null
    : 'PASSPHRASE_MISMATCH';
};
