import {MIN_PASSPHRASE_LENGTH} from '../../backup/passphrase';
import {formatByteCount} from '../../domain/format';

/** The form field that shows each of these failures, and its text. */
const FIELD_ERRORS = {
  INVALID_ADDRESS: {address: 'Enter a web address, such as cloud.example.com/webdav.'},
  INSECURE_ADDRESS: {
    address:
      'An http: address would send your password unprotected. Use one that starts with https:.',
  },
  ADDRESS_HAS_LOGIN: {address: 'Enter the address alone. Your user name and password go below.'},
  INVALID_USERNAME: {username: 'Enter your user name. It can’t contain a colon.'},
  EMPTY_PASSWORD: {password: 'Enter your app password.'},
  LOGIN_REFUSED: {password: 'The drive didn’t accept this user name and app password.'},
  PASSPHRASE_TOO_SHORT: {passphrase: `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`},
  PASSPHRASE_MISMATCH: {confirmation: 'The two passphrases don’t match.'},
  WRONG_PASSPHRASE: {
    passphrase: 'That passphrase doesn’t open this backup. Check capital letters and spaces.',
  },
};

const DESCRIPTIONS = {
  OFFLINE: () => ({
    icon: 'cloud-off-outline',
    title: 'Backup needs internet',
    message:
      'Everything else keeps working. If you’re online, your drive may be down or at another address.',
  }),
  UNAUTHORIZED: () => ({
    icon: 'account-key-outline',
    title: 'Reconnect your drive',
    message: 'It no longer accepts your user name and app password.',
    needsReconnection: true,
  }),
  REDIRECTED: ({url}) => ({
    title: 'Your drive is at another address',
    message: `It points to ${url}. If you recognize that address, connect with it.`,
    needsReconnection: true,
  }),
  NOT_A_DRIVE: () => ({
    title: 'No drive at that address',
    message:
      'Look for the WebDAV address in your drive’s settings. For Nextcloud and ownCloud it’s the server’s address followed by /remote.php/dav/files/ and your user name.',
    needsReconnection: true,
  }),
  TIMEOUT: () => ({
    icon: 'timer-sand',
    title: 'Your drive didn’t answer',
    message: 'Nothing came back for 30 seconds. Try again on a better connection.',
  }),
  DRIVE_BUSY: () => ({title: 'Your drive is busy', message: 'Try again in a few minutes.'}),
  DRIVE_FULL: () => ({
    title: 'Your drive is full',
    message: 'Free up some space on it, then try again.',
  }),
  DRIVE_ERROR: () => ({title: 'Your drive had a problem', message: 'Try again in a few minutes.'}),
  DISK_FULL: ({missingByteCount}) => ({
    title: 'Your phone is full',
    message: `Free up ${missingByteCount > 1e6 ? formatByteCount(missingByteCount) : 'some space'}, then try again. Nothing was changed.`,
  }),
  NO_BACKUP: () => ({
    title: 'No backup found',
    message:
      'There’s no Nearkeep backup at this address. Check that it’s the one you backed up to.',
    needsReconnection: true,
  }),
  DAMAGED: () => ({
    title: 'This backup is damaged or incomplete',
    message: 'Nothing on this phone was changed. Try another copy, if you have one.',
  }),
  NOT_A_BACKUP: () => ({
    title: 'That file isn’t a Nearkeep backup',
    message: 'Look for a file with a name that ends in .nearkeep.',
  }),
  NEWER_VERSION: () => ({
    title: 'This backup needs a newer Nearkeep',
    message: 'Update the app, then try again. Nothing on this phone was changed.',
  }),
  NO_PASSPHRASE: () => ({
    title: 'Set your passphrase again',
    message: 'This phone no longer has its key. Choose Change passphrase below.',
  }),
  BUSY: () => ({
    title: 'A backup is running',
    message: 'Wait for it to finish or cancel it, then try again.',
  }),
};

const describeUnexpectedFailure = () => ({
  title: 'That didn’t work',
  message: 'Nothing on this phone was changed. Please try again.',
});

/** Returns the error text of each field for `failure`, which can be null. */
export const getFieldErrors = failure => FIELD_ERRORS[failure?.code] ?? {};

/** Returns `{icon, title, message, needsReconnection}`, or null if a field shows the failure. */
export const describeFailure = ({code, details = {}}) =>
  code in FIELD_ERRORS
    ? null
    : {icon: 'alert-circle-outline', ...(DESCRIPTIONS[code] ?? describeUnexpectedFailure)(details)};
