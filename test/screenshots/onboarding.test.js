import {captureScreen} from '../browser/harness/captureScreen';
import {openPreview} from '../browser/harness/openPreview';

test('onboarding', async () => {
  const {phoneA} = await openPreview();
  await phoneA.getByRole('heading', 'Nearkeep').waitFor();
  await captureScreen(phoneA, 'onboarding-welcome');

  await phoneA.pressButton('Get started');
  await captureScreen(phoneA, 'onboarding-how-it-works');

  await phoneA.pressButton('Continue');
  await phoneA.getByRole('textbox', 'Your name').fill('Sam');
  await captureScreen(phoneA, 'onboarding-name');

  await phoneA.pressButton('Continue');
  await phoneA.pressButton('Not now');
  await phoneA.pressButton('Not now');
  await captureScreen(phoneA, 'onboarding-background');
});
