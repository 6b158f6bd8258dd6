import {MAX_CONNECTION_COUNT} from '../../../domain/connections';

/** Banner props for each error code of scanPairingCode, except ALREADY_CONNECTED. */
export const SCAN_ERRORS = {
  OWN_CODE: {title: 'That’s your own code', message: 'Scan the one on the other person’s phone.'},
  CODE_FOREIGN: {
    title: 'That isn’t a Nearkeep code',
    message: 'Ask them to open People, then Add connection.',
  },
  CODE_TOO_LARGE: {
    title: 'That code is too long to be from Nearkeep',
    message: 'Ask them to open People, then Add connection.',
  },
  CODE_MALFORMED: {
    title: 'That code is damaged',
    message: 'Ask them to close Add connection and open it again.',
  },
  CODE_NEWER_VERSION: {
    title: 'That code is from a newer Nearkeep',
    message: 'Update the app on this phone, then scan again.',
  },
  DIFFERENT_PERSON: {
    title: 'That’s someone else’s code',
    message: 'Scan the same person again, or go back and add a new connection.',
  },
  CONNECTION_LIMIT: {
    title: `You have ${MAX_CONNECTION_COUNT} connections`,
    message: 'That’s the most Nearkeep can look out for. Remove one to add someone new.',
  },
};

export const UNEXPECTED_SCAN_ERROR = {
  title: 'The scan couldn’t be saved',
  message: 'Close this message to try again.',
};
