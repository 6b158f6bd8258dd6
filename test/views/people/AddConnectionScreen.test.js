import {screen} from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import {CodedError} from '../../../src/domain/CodedError';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../../src/domain/time';
import {selectConnections} from '../../../src/redux/connections/selectors';
import {createPeerCode, createTestApp} from '../../factories/createTestApp';
import {advanceTime, applyChange, press, renderApp} from '../renderApp';

let app;

const getScanner = () => screen.UNSAFE_queryByType('QrScanner');
const getMyCode = () => screen.UNSAFE_getByType(QRCode).props.value;
const listConnections = () => selectConnections(app.getState());
const scanCode = code => applyChange(app, () => getScanner().props.onCode(code));
const confirmScan = () => applyChange(app, () => app.sightPeer(listConnections()[0].id));
const openScreen = params => renderApp(app, {name: 'AddConnection', params});

beforeEach(async () => {
  app = await createTestApp();
});

describe('after a scan', () => {
  let myCode;

  beforeEach(async () => {
    await openScreen();
    myCode = getMyCode();
    await scanCode(createPeerCode({name: 'Leo'}));
  });

  test('keeps my code and stops the scanner', () => {
    expect(screen.getByText('Waiting for Leo to scan you')).toBeVisible();
    expect(getMyCode()).toBe(myCode);
    expect(getScanner()).toBeNull();
  });

  test('shows Active on confirmation, and a new code for Add another', async () => {
    await confirmScan();
    expect(screen.getByText('You and Leo are connected')).toBeVisible();
    expect(screen.getByText('Active')).toBeVisible();

    await press('Add another');
    expect(getMyCode()).not.toBe(myCode);
  });

  test('offers Scan again after 60 seconds', async () => {
    await advanceTime(app, 59 * SECOND_MS);
    expect(screen.queryByText('Scan again')).toBeNull();

    await advanceTime(app, SECOND_MS);
    await press('Scan again');
    await scanCode(createPeerCode({name: 'Leo', profileId: listConnections()[0].peerProfileId}));
    expect(screen.getByText('Waiting for Leo to scan you')).toBeVisible();
    expect(getMyCode()).toBe(myCode);
  });

  test('refuses another person after Scan again', async () => {
    await advanceTime(app, MINUTE_MS);
    await press('Scan again');
    await scanCode(createPeerCode({name: 'Noor'}));
    expect(screen.getByText('That’s someone else’s code')).toBeVisible();
  });

  test('shows the same code again from the Pending row', async () => {
    await press('Back');
    await press('People', 'tab');
    await press(/Pending/);
    expect(getMyCode()).toBe(myCode);
  });

  test('deletes the pending connection on Cancel', async () => {
    await press('Cancel');
    expect(listConnections()).toEqual([]);
  });

  test('says that the scan expired after 24 hours', async () => {
    app.phone.updateSettings({clockOffsetMs: DAY_MS});
    await advanceTime(app, MINUTE_MS);
    expect(screen.getByText('This scan has expired')).toBeVisible();
  });
});

test('saves a code that is reported many times once', async () => {
  await openScreen();
  const setSecret = jest.spyOn(app.fakes.secretStore, 'set');
  const code = createPeerCode();
  await applyChange(app, () => [code, code, code].forEach(getScanner().props.onCode));
  expect(setSecret.mock.calls.filter(([name]) => name.includes('pairing'))).toHaveLength(1);
});

test.each([
  ['That’s your own code', getMyCode],
  ['That isn’t a Nearkeep code', () => 'https://cafe.example/menu'],
  ['That code is too long to be from Nearkeep', () => 'x'.repeat(1025)],
  ['That code is damaged', () => '{"v":1,"pid":"x"}'],
  ['That code is from a newer Nearkeep', () => '{"v":2,"pid":"x"}'],
])('shows "%s" and changes nothing', async (expectedTitle, getCode) => {
  await openScreen();
  await scanCode(getCode());
  expect(screen.getByText(expectedTitle)).toBeVisible();
  expect(listConnections()).toEqual([]);
});

test('retries a scan that could not be saved', async () => {
  await openScreen();
  jest.spyOn(app.fakes.secretStore, 'set').mockRejectedValueOnce(new Error('Keystore is locked'));
  const code = createPeerCode();
  await scanCode(code);
  expect(screen.getByText('The scan couldn’t be saved')).toBeVisible();

  await press('Dismiss');
  await scanCode(code);
  expect(screen.getByText('Waiting for Maya to scan you')).toBeVisible();
});

describe('with a known person', () => {
  let connectionId;

  beforeEach(async () => {
    connectionId = await app.addConnection('Maya');
  });

  test('reconnects from the error with the code that is already on screen', async () => {
    await openScreen();
    const myCode = getMyCode();
    await scanCode(createPeerCode({profileId: listConnections()[0].peerProfileId}));
    expect(screen.getByText('You’re already connected with Maya')).toBeVisible();

    await press('Reconnect');
    expect(getMyCode()).toBe(myCode);
    await confirmScan();
    expect(screen.getByText('You and Maya are reconnected')).toBeVisible();
  });

  test.each([
    ['Yes, reconnect', 1],
    ['No, it’s someone new', 2],
  ])('answering "%s" for the same name leaves %i connections', async (answer, expectedCount) => {
    await openScreen();
    await scanCode(createPeerCode({name: 'maya'}));
    await press(answer);
    expect(listConnections()).toHaveLength(expectedCount);
    expect(listConnections().filter(({pairing}) => pairing)).toHaveLength(1);
  });

  test('keeps the connection when Reconnect is canceled', async () => {
    const [connection] = listConnections();
    await openScreen({connectionId});
    await scanCode(createPeerCode());
    await press('Cancel');
    expect(listConnections()).toEqual([connection]);
  });
});

describe('camera', () => {
  test('starts after a refusal is reversed in system settings', async () => {
    const {permissions} = app.fakes;
    permissions.statuses.camera = 'denied';
    permissions.requestResults.camera = 'blocked';
    await openScreen();
    await press('Open settings');
    expect(permissions.openedPages).toEqual(['app']);

    await applyChange(app, () => app.phone.setAppState('background'));
    permissions.statuses.camera = 'granted';
    await applyChange(app, () => app.phone.setAppState('active'));
    expect(getScanner().props.isActive).toBe(true);
  });

  test('stops in the background', async () => {
    await openScreen();
    await applyChange(app, () => app.phone.setAppState('background'));
    expect(getScanner().props.isActive).toBe(false);
  });

  test('can be retried after an error', async () => {
    await openScreen();
    await applyChange(app, () =>
      getScanner().props.onError(new CodedError('CAMERA_UNAVAILABLE', 'No camera')),
    );
    expect(screen.getByText('The camera isn’t available')).toBeVisible();

    await press('Try again');
    expect(getScanner().props.isActive).toBe(true);
  });
});

test('says that Bluetooth prevents confirmation', async () => {
  await openScreen();
  await applyChange(app, () => app.phone.updateSettings({isBluetoothEnabled: false}));
  expect(screen.getByText('Connecting can’t finish yet')).toBeVisible();
});
