import {countGraphemes} from '../domain/text';

export const MIN_PASSPHRASE_LENGTH = 8;

/**
 * Removes the differences that keyboards and pasting introduce unseen, because a passphrase that
 * cannot be typed again loses the backup. iOS can replace straight quotes with curly ones.
 */
export const normalizePassphrase = passphrase =>
  passphrase.normalize('NFKC').trim().replace(/[‘’]/g, "'").replace(/[“”]/g, '"');

/** Returns 'PASSPHRASE_TOO_SHORT', 'PASSPHRASE_MISMATCH' or null. */
export const getPassphraseError = (passphrase, confirmation) => {
  if (countGraphemes(passphrase.trim()) < MIN_PASSPHRASE_LENGTH) {
    return 'PASSPHRASE_TOO_SHORT';
  }
  return normalizePassphrase(passphrase) === normalizePassphrase(confirmation)
    ? null
    : 'PASSPHRASE_MISMATCH';
};
