import {
  openBackupFile,
  saveFirstFile,
  startFirstDriveBackup,
  submitLogin,
  unlockBackup,
} from './backupSteps';
import {openPreview} from './harness/openPreview';

const PERMISSION_STEP_COUNT = 3;

const openBackupScreen = async phone => {
  await phone.openTab('Settings');
  await phone.getByRole('button', /^Backup/).click();
};

test('a drive backup restores from the welcome screen after all data is deleted', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  const {moments} = await phoneA.getState();
  await openBackupScreen(phoneA);
  await startFirstDriveBackup(phoneA);
  await phoneA.getByText('Backed up to your drive').waitFor();
  await phoneA.pressButton('Back');
  await phoneA.pressButton('Delete all data');
  await phoneA
    .getByRole('dialog')
    .getByRole('button', {name: /^Delete/})
    .click();

  await phoneA.pressButton('Restore from a backup');
  await phoneA.pressButton('Connect a drive');
  await submitLogin(phoneA);
  await unlockBackup(phoneA);
  await phoneA.pressButton('Restore this backup');
  for (let stepNumber = 1; stepNumber <= PERMISSION_STEP_COUNT; stepNumber += 1) {
    await phoneA.getByText(`Step ${stepNumber} of`).waitFor();
    await phoneA.pressButton('Continue');
  }
  await phoneA.getByRole('button', /^Resume with/).click();

  await phoneA.getByRole('heading', 'Timeline').waitFor();
  expect((await phoneA.getState()).moments).toEqual(moments);
});

test('a saved file restores on the other phone', async () => {
  const {phoneA, phoneB} = await openPreview({data: 'sample'});
  await openBackupScreen(phoneA);
  const fileBytes = await saveFirstFile(phoneA);

  await phoneB.navigate('Restore');
  await openBackupFile(phoneB, fileBytes);
  await unlockBackup(phoneB);
  await phoneB.pressButton('Restore this backup');
  await phoneB.pressButton('Replace and restore');

  await phoneB.getByText('Your backup is restored').waitFor();
  expect((await phoneB.getState()).moments).toEqual((await phoneA.getState()).moments);
});
