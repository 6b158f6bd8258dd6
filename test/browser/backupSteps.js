import {DRIVE_LOGIN} from '../../dev/driveLogin';

export const PASSPHRASE = 'correct horse battery';

export const fillField = (phone, label, text) => phone.getByLabel(label, {exact: true}).fill(text);

export const submitLogin = async (phone, changes) => {
  const {address, username, password} = {...DRIVE_LOGIN, ...changes};
  await fillField(phone, 'WebDAV address', address);
  await fillField(phone, 'User name', username);
  await fillField(phone, 'App password', password);
  await phone.pressButton('Connect');
};

const submitFirstPassphrase = async phone => {
  await fillField(phone, 'Passphrase', PASSPHRASE);
  await fillField(phone, 'Passphrase again', PASSPHRASE);
  await phone.pressButton('Save and back up');
};

export const unlockBackup = async (phone, passphrase = PASSPHRASE) => {
  await fillField(phone, 'Passphrase', passphrase);
  await phone.pressButton('Continue');
};

/** Starts the first backup, from the Backup screen of a phone with no drive and no passphrase. */
export const startFirstDriveBackup = async phone => {
  await phone.pressButton('Connect a drive');
  await submitLogin(phone);
  await phone.pressButton('Back up now');
  await submitFirstPassphrase(phone);
};

/** Resolves to the saved file, from the Backup screen of a phone with no passphrase. */
export const saveFirstFile = async phone => {
  await phone.pressButton('Save a backup file');
  await submitFirstPassphrase(phone);
  await phone.answerSystemDialog('Save');
  await phone.getByText('Backup file saved').waitFor();
  return phone.downloadLastFile();
};

export const openBackupFile = async (phone, buffer) => {
  await phone.pressButton('Open a backup file');
  await phone.chooseFiles({name: 'backup.nearkeep', mimeType: 'application/octet-stream', buffer});
};
