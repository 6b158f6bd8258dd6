import {randomBytes, randomUUID} from 'node:crypto';
import {formatPairingCode} from '../../src/domain/pairingCode';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {connectionChanged} from '../../src/redux/connections/slice';
import {settingsChanged} from '../../src/redux/settings/slice';
import {captureScreen} from '../browser/harness/captureScreen';
import {openPreview} from '../browser/harness/openPreview';

const createCode = name =>
  formatPairingCode({profileId: randomUUID(), name, half: randomBytes(16)});

test('People and Person', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  await phoneA.openTab('People');
  await captureScreen(phoneA, 'people');

  await phoneA.getByRole('button', /Maya Active/).click();
  await captureScreen(phoneA, 'person');

  await phoneA.getByText('Remove connection').scrollIntoViewIfNeeded();
  await captureScreen(phoneA, 'person-settings');

  await phoneA.pressButton('Remove connection');
  await captureScreen(phoneA, 'person-remove');

  await phoneA.pressButton('Cancel');
  await phoneA.pressButton('Edit nickname and picture');
  await captureScreen(phoneA, 'person-edit');
});

test('a removed person with a long name', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  const [connectionId] = Object.keys((await phoneA.getState()).connections);
  const nickname = 'Maximiliana Wolkenstein-Huber';
  await phoneA.dispatch(connectionChanged({connectionId, changes: {nickname}}));
  await phoneA.navigate('Person', {connectionId});
  await phoneA.pressButton('Remove connection');
  await phoneA.pressButton('Remove');
  await phoneA.openTab('People');
  await phoneA.getByText(nickname, {exact: true}).scrollIntoViewIfNeeded();
  await captureScreen(phoneA, 'people-removed');

  await phoneA.getByText(nickname, {exact: true}).click();
  await captureScreen(phoneA, 'person-removed');
});

test('a paused person, People and Add connection at 200% text', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  await phoneA.openTab('People');
  await phoneA.getByRole('button', /Theo Paused/).click();
  await captureScreen(phoneA, 'person-paused');

  await phoneA.pressButton('Resume now');
  await phoneA.dispatch(settingsChanged({textScale: 2}));
  await captureScreen(phoneA, 'person-large-text');

  await phoneA.pressButton('Back');
  await phoneA.getByRole('button', 'Add connection').scrollIntoViewIfNeeded();
  await captureScreen(phoneA, 'people-large-text');

  await phoneA.pressButton('Add connection');
  await captureScreen(phoneA, 'pairing-large-text');
});

test('a pending connection that expires', async () => {
  const {phoneA, advanceTime} = await openPreview({data: 'onboarded'});
  await phoneA.openTab('People');
  await phoneA.pressButton('Add connection');
  await phoneA.scanText(createCode('Leo'));
  await phoneA.getByText(/Waiting for/).waitFor();
  await phoneA.pressButton('Back');
  await captureScreen(phoneA, 'people-pending');

  await phoneA.getByRole('button', /Leo Pending/).click();
  await phoneA.evaluate(
    ({system}, clockOffsetMs) => system.updateSettings({clockOffsetMs}),
    DAY_MS,
  );
  await advanceTime(MINUTE_MS);
  await phoneA.getByText('This scan has expired').waitFor();
  await captureScreen(phoneA, 'pairing-expired');
});

test('Add connection', async () => {
  const {phoneA, phoneB, advanceTime} = await openPreview({data: 'onboarded', distance: 'near'});
  await phoneA.openTab('People');
  await captureScreen(phoneA, 'people-empty');

  await phoneA.pressButton('Add connection');
  await phoneB.navigate('AddConnection');
  await captureScreen(phoneA, 'pairing-scanning');

  await phoneA.scanText('https://cafe.example/menu');
  await captureScreen(phoneA, 'pairing-error');

  await phoneA.scanOtherPhone();
  await phoneA.getByText(/Waiting for/).waitFor();
  await advanceTime(61 * SECOND_MS);
  await captureScreen(phoneA, 'pairing-waiting');

  await phoneB.scanOtherPhone();
  await phoneA.getByText(/are connected/).waitFor();
  await captureScreen(phoneA, 'pairing-success');
});

test('Add connection without the camera and Bluetooth', async () => {
  const {phoneA} = await openPreview({data: 'onboarded'});
  await phoneA.setPermission('camera', 'blocked');
  await phoneA.updateSettings({isBluetoothEnabled: false});
  await phoneA.navigate('AddConnection');
  await phoneA.getByText('The camera isn’t allowed').waitFor();
  await captureScreen(phoneA, 'pairing-refused');
});

test('Reconnect from a scan', async () => {
  const {phoneA, phoneB} = await openPreview({data: 'paired'});
  await phoneA.navigate('AddConnection');
  await phoneB.navigate('AddConnection');
  await phoneB.getByRole('img', 'Your QR code').waitFor();
  await phoneA.scanOtherPhone();
  await phoneA.getByText(/already connected/).waitFor();
  await captureScreen(phoneA, 'pairing-already-connected');

  await phoneA.scanText(createCode('Maya'));
  await captureScreen(phoneA, 'pairing-same-name');
});
