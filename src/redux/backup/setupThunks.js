import {throwIfCanceled} from '../../backup/cancellation';
import {openDriveDirectory} from '../../backup/driveDirectory';
import {createBackupKey} from '../../backup/keys';
import {getPassphraseError} from '../../backup/passphrase';
import {parseDriveAddress} from '../../backup/webdav/address';
import {createWebDavTarget} from '../../backup/webdav/createWebDavTarget';
import {CodedError} from '../../domain/CodedError';
import {storeBackupKey} from './backupKey';
import {runOperation} from './runOperation';
import {selectBackup, selectPreviousSalts} from './selectors';
import {
  driveConnected,
  driveDisconnected,
  keyCreated,
  offerDismissed,
  previousBackupResolved,
} from './slice';

/** Dispatches `action`, then deletes the secrets that the slice no longer names. */
const replaceSecrets =
  action =>
  async (dispatch, getState, {storage}) => {
    const previousNames = selectBackup(getState()).secretNames;
    dispatch(action);
    const {secretNames} = selectBackup(getState());
    await storage.deleteAfterWrite({
      secretNames: previousNames.filter(name => !secretNames.includes(name)),
    });
  };

/** Sets or changes the passphrase. Either starts a new directory on the drive. */
export const setPassphrase = (passphrase, confirmation) =>
  runOperation('setup', async ({crypto, storage, signal}, dispatch) => {
    const errorCode = getPassphraseError(passphrase, confirmation);
    if (errorCode) {
      throw new CodedError(errorCode, `passphrase is invalid: ${errorCode}`);
    }
    const key = await storeBackupKey(storage, crypto, await createBackupKey(crypto, passphrase));
    throwIfCanceled(signal);
    await dispatch(replaceSecrets(keyCreated({key, writerId: crypto.randomUuid()})));
  });

const parseLogin = ({address, username, password}) => {
  const url = parseDriveAddress(address);
  // Basic authentication ends the user name at the first colon.
  if (username.trim() === '' || username.includes(':')) {
    throw new CodedError('INVALID_USERNAME', 'username is empty or contains a colon');
  }
  if (password === '') {
    throw new CodedError('EMPTY_PASSWORD', 'password is empty');
  }
  return {url, username: username.trim(), password};
};

/**
 * Resolves to the form of `login.password` that the drive accepts. White space around a password
 * usually comes from pasting, but can be part of it.
 */
const findAcceptedPassword = async ({fetch, clock, signal}, login) => {
  for (const password of new Set([login.password.trim(), login.password])) {
    try {
      await createWebDavTarget({fetch, clock, signal, ...login, password}).checkAccess();
      return password;
    } catch (error) {
      if (error.code !== 'UNAUTHORIZED') {
        throw error;
      }
    }
  }
  // UNAUTHORIZED would ask the user to reconnect, which is what they are doing.
  throw new CodedError('LOGIN_REFUSED', 'The drive refused username and password');
};

/** Checks `{address, username, password}`, as typed, with the drive, and stores it if accepted. */
export const connectDrive = typedLogin =>
  runOperation('setup', async (context, dispatch) => {
    const {crypto, storage, signal} = context;
    const login = parseLogin(typedLogin);
    const password = await findAcceptedPassword(context, login);
    const secretName = `drivePassword.${crypto.randomUuid()}`;
    await storage.addSecret(secretName, password);
    throwIfCanceled(signal);
    await dispatch(
      replaceSecrets(driveConnected({url: login.url, username: login.username, secretName})),
    );
  });

export const disconnectDrive = () =>
  runOperation('setup', (context, dispatch) => dispatch(replaceSecrets(driveDisconnected())));

/** Deletes the drive's backups that this install wrote under an earlier passphrase. */
export const deletePreviousBackups = () =>
  runOperation('setup', async ({target}, dispatch, getState) => {
    for (const saltHex of selectPreviousSalts(getState())) {
      await openDriveDirectory(target, saltHex).remove();
      dispatch(previousBackupResolved(saltHex));
    }
  });

export const keepPreviousBackups = () => (dispatch, getState) =>
  selectPreviousSalts(getState()).forEach(saltHex => dispatch(previousBackupResolved(saltHex)));

export const dismissOffer =
  () =>
  (dispatch, getState, {clock}) =>
    dispatch(offerDismissed(clock.now()));
