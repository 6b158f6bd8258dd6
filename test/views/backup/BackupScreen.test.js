import {screen} from '@testing-library/react-native';

import {setPassphrase} from '../../../src/redux/backup/setupThunks';
import {
  backUp,
  createAppWithHistory,
  createBackupApp,
  createFreshApp,
  listCommitNames,
  PASSPHRASE,
  restore,
  setUpBackup,
} from '../../backup/backupApp';
import {press, renderApp, typeText} from '../renderApp';

const openBackup = app => renderApp(app, {name: 'Backup'});

const submitPassphrase = (buttonName, confirmation = PASSPHRASE) => {
  typeText('Passphrase', PASSPHRASE);
  typeText('Passphrase again', confirmation);
  return press(buttonName);
};

const submitLogin = ({address, username, password}) => {
  typeText('WebDAV address', address);
  typeText('User name', username);
  typeText('App password', password);
  return press('Connect');
};

test('asks for a passphrase before the first file, and then saves it', async () => {
  const app = await createBackupApp();
  await openBackup(app);
  await press('Save a backup file');
  await submitPassphrase('Save and back up');

  expect(await screen.findByText('Last backup today, 10:00 AM')).toBeVisible();
  expect(app.fakes.documentPicker.savedFiles).toHaveLength(1);
});

test('shows a mismatch beside the second passphrase field', async () => {
  await renderApp(await createBackupApp(), {name: 'BackupPassphrase'});
  await submitPassphrase('Save passphrase', 'something else');

  expect(screen.getByText('The two passphrases don’t match.')).toBeVisible();
});

test('connects a drive from an address as typed', async () => {
  const app = await createBackupApp();
  await openBackup(app);
  await press('Connect a drive');
  await submitLogin({...app.drive.login, address: ' Drive.test '});

  expect(await screen.findByText('Connected as sam')).toBeVisible();
});

test.each([
  [{address: 'http://drive.test'}, /would send your password unprotected/],
  [{password: 'wrong'}, /didn’t accept this user name/],
  [{address: 'drive.test/?dir=Photos'}, /remote\.php\/dav\/files/],
])('explains the refusal of the login %j, and keeps the typed text', async (changes, message) => {
  const app = await createBackupApp();
  await renderApp(app, {name: 'ConnectDrive'});
  await submitLogin({...app.drive.login, ...changes});

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByLabelText('User name')).toHaveDisplayValue('sam');
});

test.each([
  ['Backup needs internet', drive => (drive.isOffline = true)],
  ['Reconnect your drive', drive => (drive.login.password = 'revoked')],
  ['Your drive is full', drive => (drive.intercept = () => new Response(null, {status: 507}))],
])('shows "%s"', async (title, injectFault) => {
  const {app, drive} = await createAppWithHistory();
  injectFault(drive);
  await openBackup(app);
  await press('Back up now');

  expect(await screen.findByText(title)).toBeVisible();
});

test('shows progress, and Cancel returns to Back up now without an error', async () => {
  const {app, drive} = await createAppWithHistory();
  drive.intercept = () => new Promise(() => {});
  await openBackup(app);
  await press('Back up now');
  expect(screen.getByRole('progressbar', {name: 'Backing up'})).toBeVisible();

  await press('Cancel');

  expect(screen.getByRole('button', {name: 'Back up now'})).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('offers Restore on a fresh install whose drive has a backup', async () => {
  const {app, drive} = await createAppWithHistory();
  await backUp(app);
  const secondApp = await createBackupApp({drive});
  await setUpBackup(secondApp);
  await openBackup(secondApp);
  await press('Back up now');

  await press('Restore that backup');

  expect(screen.getByRole('heading', {name: 'Unlock your backup'})).toBeVisible();
});

test('starts a separate backup after another phone took over, and offers no deletion', async () => {
  const {app, drive} = await createAppWithHistory();
  await backUp(app);
  const newApp = await createFreshApp(drive);
  await restore(newApp);
  await backUp(newApp);
  await openBackup(app);
  await press('Back up now');

  await press('Start a separate backup');
  await submitPassphrase('Save and back up');

  await screen.findByText('Backed up to your drive');
  expect(listCommitNames(drive)).toHaveLength(2);
  expect(screen.queryByRole('button', {name: 'Delete the old backup'})).toBeNull();
});

test('deletes the backup under the old passphrase after a confirmation', async () => {
  const {app, drive} = await createAppWithHistory();
  await backUp(app);
  await app.dispatch(setPassphrase('a new passphrase', 'a new passphrase'));
  await backUp(app);
  await openBackup(app);

  await press('Delete the old backup');
  await press('Delete');

  await screen.findByText('Old backup deleted');
  expect(listCommitNames(drive)).toHaveLength(1);
});

test('the Timeline offers a backup until the offer is dismissed', async () => {
  const {app} = await createAppWithHistory();
  await renderApp(app);
  expect(screen.getByText('Keep your moments safe')).toBeVisible();

  await press('Dismiss');

  expect(screen.queryByText('Keep your moments safe')).toBeNull();
});
