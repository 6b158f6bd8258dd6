import {operationStarted, progressChanged} from '../../src/redux/backup/activitySlice';
import {
  fillField,
  openBackupFile,
  saveFirstFile,
  startFirstDriveBackup,
  submitLogin,
  unlockBackup,
} from '../browser/backupSteps';
import {captureScreen} from '../browser/harness/captureScreen';
import {openPreview} from '../browser/harness/openPreview';

const captureWithText = async (phone, text, name) => {
  await phone.getByText(text).waitFor();
  await captureScreen(phone, name);
};

const showProgress = async (phone, operation) => {
  const progress = {completedByteCount: 118e6, totalByteCount: 312e6};
  await phone.dispatch(operationStarted(operation));
  await phone.dispatch(progressChanged(progress));
};

test('Backup setup', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  await captureWithText(phoneA, 'Keep your moments safe', 'backup-offer');
  await phoneA.pressButton('Back up');
  await captureWithText(phoneA, 'Connect a drive', 'backup-empty');

  await phoneA.pressButton('Connect a drive');
  await captureWithText(phoneA, 'only ever sees encrypted data', 'backup-connect');
  await submitLogin(phoneA, {address: 'drive.example/absent'});
  await captureWithText(phoneA, 'No drive at that address', 'backup-connect-failure');
  await submitLogin(phoneA);

  await phoneA.pressButton('Back up now');
  await fillField(phoneA, 'Passphrase', 'short');
  await phoneA.pressButton('Save and back up');
  await captureWithText(phoneA, 'Use at least 8', 'backup-passphrase');
});

test('Backup to a drive', async () => {
  const {phoneA, phoneB} = await openPreview({data: 'paired'});
  await phoneA.navigate('Backup');
  await startFirstDriveBackup(phoneA);
  await captureWithText(phoneA, 'Backed up to your drive', 'backup-done');

  await phoneA.updateSettings({isAirplaneMode: true});
  await phoneA.pressButton('Back up now');
  await captureWithText(phoneA, 'Backup needs internet', 'backup-offline');

  await showProgress(phoneA, 'drive');
  await captureWithText(phoneA, '118 MB of 312 MB', 'backup-progress');

  await phoneB.navigate('Backup');
  await startFirstDriveBackup(phoneB);
  await captureWithText(phoneB, 'This drive already has a backup', 'backup-existing');
});

test('Restore', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  await phoneA.navigate('Backup');
  const fileBytes = await saveFirstFile(phoneA);
  await phoneA.navigate('Restore');
  await captureWithText(phoneA, 'Where is your backup?', 'restore-source');

  await openBackupFile(phoneA, fileBytes.subarray(0, -1));
  await unlockBackup(phoneA, 'wrong passphrase');
  await captureWithText(phoneA, 'doesn’t open this backup', 'restore-unlock');
  await unlockBackup(phoneA);
  await captureWithText(phoneA, 'Restore this backup', 'restore-choice');
  await phoneA.pressButton('Restore this backup');
  await captureWithText(phoneA, 'Replace everything on this phone?', 'restore-confirm');
  await phoneA.pressButton('Replace and restore');
  await captureWithText(phoneA, 'Restore the rest', 'restore-partial');
  await phoneA.pressButton('Restore the rest');
  await captureWithText(phoneA, 'Your backup is restored', 'restore-people');
});
