import {selectDrive} from '../../src/redux/backup/selectors';
import {connectDrive, disconnectDrive, setPassphrase} from '../../src/redux/backup/setupThunks';
import {backUp, createAppWithHistory, createBackupApp} from './backupApp';

const listSecrets = app => [...app.fakes.secretStore.entries.values()];

test.each([
  ['seven characters', '1234567', '1234567', 'PASSPHRASE_TOO_SHORT'],
  ['four emoji', '🌊🌊🌊🌊', '🌊🌊🌊🌊', 'PASSPHRASE_TOO_SHORT'],
  ['seven characters and spaces', ' 1234567 ', ' 1234567 ', 'PASSPHRASE_TOO_SHORT'],
  ['a different confirmation', '12345678', '12345679', 'PASSPHRASE_MISMATCH'],
])('refuses a passphrase with %s', async (title, passphrase, confirmation, code) => {
  const app = await createBackupApp();
  await expect(app.dispatch(setPassphrase(passphrase, confirmation))).rejects.toMatchObject({code});
});

test('stores nothing if the drive refuses the login', async () => {
  const app = await createBackupApp();
  const connection = app.dispatch(connectDrive({...app.drive.login, password: 'wrong'}));
  await expect(connection).rejects.toMatchObject({code: 'LOGIN_REFUSED'});
  expect(selectDrive(app.getState())).toBeNull();
  expect(listSecrets(app)).not.toContain('wrong');
});

test.each([
  ['was pasted with white space around it', 'drive-password', ' drive-password\n'],
  ['really ends with a space', 'drive-password ', 'drive-password '],
])('backs up with a password that %s', async (title, actualPassword, password) => {
  const {app, drive} = await createAppWithHistory();
  drive.login.password = actualPassword;
  await app.dispatch(connectDrive({...drive.login, password}));
  expect(await backUp(app)).toBeNull();
});

test('sends nothing to an http address', async () => {
  const fetch = jest.fn();
  const app = await createBackupApp({services: {fetch}});
  const connection = app.dispatch(connectDrive({...app.drive.login, address: 'http://drive.test'}));
  await expect(connection).rejects.toMatchObject({code: 'INSECURE_ADDRESS'});
  expect(fetch).not.toHaveBeenCalled();
});

test('keeps the key and the drive link across a relaunch', async () => {
  const {app} = await createAppWithHistory();
  await app.launchApp();
  expect(await backUp(app)).toBeNull();
});

test('reconnecting after a revoked password continues the same backup', async () => {
  const {app, drive} = await createAppWithHistory();
  await backUp(app);
  const revokedPassword = drive.login.password;
  drive.login.password = 'new-password';
  expect(await backUp(app)).toBe('UNAUTHORIZED');

  await app.dispatch(connectDrive(drive.login));

  expect(await backUp(app)).toBeNull();
  expect(listSecrets(app)).not.toContain(revokedPassword);
});

test('disconnecting deletes the password and leaves the backup on the drive', async () => {
  const {app, drive} = await createAppWithHistory();
  await backUp(app);
  const blobCount = drive.blobs.size;
  await app.dispatch(disconnectDrive());
  expect(listSecrets(app)).not.toContain(drive.login.password);
  expect(drive.blobs.size).toBe(blobCount);
});
