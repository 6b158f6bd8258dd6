import {screen} from '@testing-library/react-native';

import {enableAppLock} from '../../../src/redux/lock/thunks';
import {
  backUp,
  createAppWithHistory,
  createBackupApp,
  PASSPHRASE,
  restore,
  saveFile,
} from '../../backup/backupApp';
import {press, renderApp, typeText} from '../renderApp';

const unlockBackup = (passphrase = PASSPHRASE) => {
  typeText('Passphrase', passphrase);
  return press('Continue');
};

const openFileOnFreshInstall = async fileBytes => {
  const app = await createBackupApp({isOnboarded: false});
  app.fakes.documentPicker.nextFileBytes = fileBytes;
  await renderApp(app);
  await press('Restore from a backup');
  await press('Open a backup file');
  return app;
};

const openDriveBackup = async () => {
  const history = await createAppWithHistory();
  await backUp(history.app);
  history.app.addMoment({connectionId: history.connectionId, startAt: '2026-10-12T12:00:00Z'});
  await renderApp(history.app, {name: 'Restore'});
  await press('Restore from this drive');
  return history;
};

test('a fresh install restores a file, asks for permissions and ends with the people', async () => {
  const {app: oldApp, connectionId} = await createAppWithHistory();
  const app = await openFileOnFreshInstall(await saveFile(oldApp));
  await unlockBackup();
  expect(await screen.findByText('2 moments · 2 photos and clips')).toBeVisible();

  await press('Restore this backup');
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) {
    await press('Continue');
  }
  expect(screen.getByRole('checkbox', {name: /Maya/})).toBeChecked();
  await press('Resume with 1 person');

  expect(screen.getByRole('heading', {name: 'Timeline'})).toBeVisible();
  expect(app.getState().connections[connectionId].state).toBe('active');
});

test('a backup with the app lock on locks a fresh install, which continues once unlocked', async () => {
  const {app: oldApp} = await createAppWithHistory();
  await oldApp.dispatch(enableAppLock());
  const app = await openFileOnFreshInstall(await saveFile(oldApp));
  app.fakes.authenticator.isUserAccepted = false;
  await unlockBackup();

  await press('Restore this backup');
  expect(await screen.findByText('Nearkeep is locked')).toBeVisible();

  app.fakes.authenticator.isUserAccepted = true;
  await press('Unlock');
  expect(screen.getByRole('button', {name: 'Continue'})).toBeVisible();
});

test('a relaunch returns to the choice of people, and an unchecked person stays paused', async () => {
  const {app, connectionId} = await createAppWithHistory();
  await backUp(app);
  await restore(app);
  await app.launchApp();
  await renderApp(app);

  await press(/Maya/, 'checkbox');
  await press('Done');

  expect(app.getState().connections[connectionId].state).toBe('paused');
});

test('a wrong passphrase is shown beside its field', async () => {
  await openDriveBackup();
  await unlockBackup('wrong passphrase');

  expect(await screen.findByText(/That passphrase doesn’t open this backup/)).toBeVisible();
});

test.each([
  ['Replace and restore', 2],
  ['Cancel', 3],
])('"%s" in the confirmation leaves %i moments', async (buttonName, expectedMomentCount) => {
  const {app} = await openDriveBackup();
  await unlockBackup();
  await press('Restore this backup');
  await screen.findByText('Replace everything on this phone?');

  await press(buttonName);

  expect(app.listMoments()).toHaveLength(expectedMomentCount);
  expect(app.getState().backupActivity.operation).toBeNull();
});

test('a truncated file says how many photos are lost, and offers the rest', async () => {
  const {app: oldApp} = await createAppWithHistory();
  const app = await openFileOnFreshInstall((await saveFile(oldApp)).subarray(0, -1));
  await unlockBackup();
  await press('Restore this backup');
  expect(await screen.findByText('1 photo or clip can’t be restored')).toBeVisible();

  await press('Restore the rest');

  expect(app.listMoments()).toHaveLength(2);
});

test('a file that is not a backup is refused before the passphrase', async () => {
  await openFileOnFreshInstall(Buffer.from('A shopping list'));

  expect(await screen.findByText('That file isn’t a Nearkeep backup')).toBeVisible();
});

test('going back deletes the copy of the file', async () => {
  const {app: oldApp} = await createAppWithHistory();
  const app = await openFileOnFreshInstall(await saveFile(oldApp));
  expect(app.fakes.fileStore.files.size).toBe(1);

  await press('Back');

  expect(app.fakes.fileStore.files.size).toBe(0);
});
