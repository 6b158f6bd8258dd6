import {profileChanged} from '../../src/redux/profile/slice';
import {writeFailureChanged} from '../../src/redux/session/slice';
import {settingsChanged} from '../../src/redux/settings/slice';
import {captureScreen} from '../browser/harness/captureScreen';
import {openPreview} from '../browser/harness/openPreview';

const openSettings = async () => {
  const {phoneA} = await openPreview({data: 'onboarded'});
  await phoneA.openTab('Settings');
  return phoneA;
};

test('Settings and its dialogs', async () => {
  const phone = await openSettings();
  await captureScreen(phone, 'settings');

  await phone.getByRole('button', /The name your people see/).click();
  await captureScreen(phone, 'settings-name');

  await phone.pressButton('Cancel');
  await phone.getByText('Delete all data').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-end');

  await phone.pressButton('Delete all data');
  await captureScreen(phone, 'settings-delete');
});

test('Settings with a 30-character name at 200% text', async () => {
  const phone = await openSettings();
  await phone.dispatch(profileChanged({displayName: 'Alexandria Wolfeschlegel-Stein'}));
  await phone.dispatch(settingsChanged({textScale: 2}));
  await captureScreen(phone, 'settings-large-text');
});

test('a failed write', async () => {
  const phone = await openSettings();
  await phone.dispatch(writeFailureChanged(true));
  await captureScreen(phone, 'storage-write-failure');
});
