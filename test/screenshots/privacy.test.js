import {settingsChanged} from '../../src/redux/settings/slice';
import {captureScreen} from '../browser/harness/captureScreen';
import {openPreview} from '../browser/harness/openPreview';

const openSettings = async (data = 'onboarded') => {
  const {phoneA} = await openPreview({data});
  await phoneA.openTab('Settings');
  return phoneA;
};

test('the app lock', async () => {
  const phone = await openSettings();
  await phone.updateSettings({hasPasscode: false});
  await phone.getByRole('switch', 'App lock').click();
  await captureScreen(phone, 'lock-unavailable');

  await phone.updateSettings({hasPasscode: true});
  await phone.dispatch(settingsChanged({appLockEnabled: true}));
  await phone.moveAppToBackground();
  await phone.openApp();
  await phone.answerSystemDialog('Cancel');
  await captureScreen(phone, 'lock');
});

test('Export', async () => {
  const phone = await openSettings('sample');
  await phone.pressButton('Export');
  await captureScreen(phone, 'export');

  await phone.pressButton('Export without encryption');
  await phone.getByText('Your export is ready').waitFor();
  await captureScreen(phone, 'export-ready');

  await phone.pressButton('Save ZIP file');
  await phone.answerSystemDialog('Save');
  await captureScreen(phone, 'export-saved');
});

test('Export on a full phone, and in progress', async () => {
  const phone = await openSettings();
  await phone.pressButton('Export');
  await phone.evaluate(async ({waitForApp}) => {
    const {fileStore} = (await waitForApp()).services;
    const freeByteCounts = [0, 1e9];
    fileStore.getFreeByteCount = async () => freeByteCounts.shift();
    fileStore.appendBytes = () => new Promise(() => {});
  });
  await phone.pressButton('Export without encryption');
  await phone.getByText('This phone is too full').waitFor();
  await captureScreen(phone, 'export-disk-full');

  await phone.pressButton('Try again');
  await phone.getByRole('progressbar', 'Packing your export').waitFor();
  await captureScreen(phone, 'export-progress');
});

test('Appearance', async () => {
  const phone = await openSettings();
  await phone.pressButton('Appearance');
  await captureScreen(phone, 'appearance');

  await phone.getByRole('radio', 'Largest').click();
  await captureScreen(phone, 'appearance-largest');
});

test('the privacy page', async () => {
  const phone = await openSettings();
  await phone.pressButton('Your privacy');
  for (const name of [
    'What is stored',
    'What is sent',
    'What your people can tell',
    'What a stranger can tell',
  ]) {
    await phone.getByRole('heading', name).waitFor();
  }
  await captureScreen(phone, 'privacy');

  await phone.getByText('Someone you pause or remove').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'privacy-people');
});
