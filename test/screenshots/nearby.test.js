import {MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {connectionChanged} from '../../src/redux/connections/slice';
import {settingsChanged} from '../../src/redux/settings/slice';
import {captureScreen} from '../browser/harness/captureScreen';
import {openNearbyPair} from '../browser/harness/openNearbyPair';
import {openPreview} from '../browser/harness/openPreview';

const DELIVERY_MS = 30 * SECOND_MS;

const requestFind = async () => {
  const preview = await openNearbyPair();
  await preview.phoneA.pressButton('Request Find');
  await preview.advanceTime(DELIVERY_MS);
  return preview;
};

test('Say hi', async () => {
  const {phoneA, phoneB, advanceTime} = await openNearbyPair();
  await phoneB.moveAppToBackground();
  await phoneA.pressButton('Say hi');
  await advanceTime(DELIVERY_MS);
  await phoneB.openApp();
  await phoneB.getByText('Sam says hi').waitFor();
  await captureScreen(phoneB, 'hi-received');
  await captureScreen(phoneA, 'hi-sent');
});

test('a Find request', async () => {
  const {phoneA, phoneB, advanceTime} = await requestFind();
  await captureScreen(phoneA, 'find-waiting');
  await captureScreen(phoneB, 'find-prompt');

  await phoneB.pressNotification('Sam wants to find you');
  await phoneB.getByRole('heading', 'Finding Sam').waitFor();
  await captureScreen(phoneB, 'find-request');

  await phoneB.pressButton('Decline');
  await advanceTime(DELIVERY_MS);
  await captureScreen(phoneA, 'find-declined');
});

test('a Find session', async () => {
  const {phoneA, phoneB, advanceTime, setDistance} = await requestFind();
  await phoneB.pressButton('Allow 15 min');
  await advanceTime(2 * MINUTE_MS);
  await captureScreen(phoneA, 'find-active');

  await phoneB.pressButton('Back');
  await captureScreen(phoneB, 'find-timeline');

  await setDistance('outOfRange');
  await advanceTime(DELIVERY_MS);
  await captureScreen(phoneA, 'find-lost');

  await advanceTime(15 * MINUTE_MS);
  await phoneA.getByRole('heading', 'Expired').waitFor();
  await captureScreen(phoneA, 'find-expired');
});

test('Find with a 30-character name at 200% text', async () => {
  const {phoneA, phoneB, advanceTime} = await requestFind();
  await phoneB.pressButton('Allow 15 min');
  await advanceTime(DELIVERY_MS);
  const [connectionId] = Object.keys((await phoneA.getState()).connections);
  const changes = {nickname: 'Alexandria Wolfeschlegel-Stein'};
  await phoneA.dispatch(connectionChanged({connectionId, changes}));
  await phoneA.dispatch(settingsChanged({textScale: 2}));
  await captureScreen(phoneA, 'find-large-text');
});

test('detection status', async () => {
  const {phoneA, phoneB} = await openPreview({data: 'paired', osB: 'ios'});
  await phoneA.updateSettings({isBluetoothEnabled: false});
  await captureScreen(phoneA, 'detection-banner');

  await phoneA.openTab('Settings');
  await phoneA.getByRole('button', /Detection status/).click();
  await captureScreen(phoneA, 'detection-status-off');

  await phoneB.navigate('DetectionStatus');
  await phoneB.getByText('Don’t swipe Nearkeep away').scrollIntoViewIfNeeded();
  await captureScreen(phoneB, 'detection-status-ios');
});
