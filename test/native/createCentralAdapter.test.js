// The double must be imported before the library.
import {installBlePlxModule} from './doubles/blePlxModule';

import {Platform} from 'react-native';
import {BleManager, ScanMode} from 'react-native-ble-plx';
import {createCentralAdapter} from '../../src/native/radio/createCentralAdapter';
import {flushPromises} from './doubles/platforms';

const SERVICE_UUID = '04544e4c-680c-486a-b18f-0c44745d0f7f';
const FRAME_UUID = '4a2e56a9-b666-436b-8548-5173b2f2d9be';
const ADDRESS = 'AA:BB';

const createAdapter = (state = 'PoweredOn') => {
  const native = installBlePlxModule();
  native.state = state;
  return {native, radio: createCentralAdapter(), onFrame: jest.fn(), onDisconnect: jest.fn()};
};

const createConnectedAdapter = async () => {
  const adapter = createAdapter();
  const connection = adapter.radio.connect(ADDRESS, adapter);
  await flushPromises();
  adapter.native.finishConnect(ADDRESS);
  await connection;
  return adapter;
};

afterEach(() => {
  BleManager.sharedInstance = null;
  jest.restoreAllMocks();
});

test('creates the manager at first use, with a restoration identifier', async () => {
  const {native, radio} = createAdapter();
  expect(native.clientIdentifiers).toEqual([]);
  await radio.getState();
  await radio.getState();
  expect(native.clientIdentifiers).toEqual([expect.any(String)]);
});

test.each([
  ['PoweredOn', 'on'],
  ['PoweredOff', 'off'],
  ['Unauthorized', 'unauthorized'],
  ['Unsupported', 'unsupported'],
])('getState waits through Unknown, and converts %s', async (nativeState, expectedState) => {
  const {native, radio} = createAdapter('Unknown');
  const state = radio.getState();
  await flushPromises();
  native.setState(nativeState);
  expect(await state).toBe(expectedState);
});

test('reports Resetting as off, because it destroys the scan and the links', () => {
  const {native, radio} = createAdapter();
  const listener = jest.fn();
  radio.onStateChange(listener);
  native.setState('Resetting');
  native.setState('PoweredOn');
  expect(listener.mock.calls).toEqual([['off'], ['on']]);
});

test('disconnects restored links once Bluetooth is on', async () => {
  const {native, radio} = createAdapter('Unknown');
  native.connectedIds.add(ADDRESS);
  radio.getState();
  native.emit('RestoreStateEvent', {connectedPeripherals: [{id: ADDRESS}]});
  await flushPromises();
  native.setState('PoweredOn');
  await flushPromises();
  expect([...native.connectedIds]).toEqual([]);
});

describe('scanning', () => {
  test('a restart leaves one filtered scan and one listener', async () => {
    const {native, radio} = createAdapter();
    const onAdvertisement = jest.fn();
    await radio.startScan({isLowLatency: true, onAdvertisement});
    await radio.startScan({isLowLatency: false, onAdvertisement});
    native.emit('ScanEvent', [null, {id: ADDRESS, rssi: -70}]);

    expect(native.scans).toMatchObject([
      {uuids: [SERVICE_UUID], options: {scanMode: ScanMode.LowPower}},
    ]);
    expect(onAdvertisement.mock.calls).toEqual([[{address: ADDRESS, rssi: -70}]]);
  });

  test('a stop that directly follows a start leaves no scan', async () => {
    const {native, radio} = createAdapter();
    await Promise.all([radio.startScan({}), radio.stopScan()]);
    expect(native.scans).toEqual([]);
  });

  test('an unavailable RSSI is the weakest signal, not the strongest', async () => {
    const {native, radio} = createAdapter();
    const onAdvertisement = jest.fn();
    await radio.startScan({onAdvertisement});
    native.emit('ScanEvent', [null, {id: ADDRESS, rssi: 127}]);
    expect(onAdvertisement.mock.lastCall[0].rssi).toBe(-127);
  });

  test('LocationServicesDisabled becomes LOCATION_OFF', async () => {
    const {native, radio} = createAdapter();
    const onError = jest.fn();
    await radio.startScan({onError});
    native.emit('ScanEvent', [JSON.stringify({errorCode: 601}), null]);
    expect(onError.mock.lastCall[0].code).toBe('LOCATION_OFF');
  });
});

describe('a link', () => {
  test('requests MTU 185 and has no native timeout', async () => {
    expect((await createConnectedAdapter()).native.connectOptions).toEqual([{requestMTU: 185}]);
  });

  test('writes with response', async () => {
    const {native, radio} = await createConnectedAdapter();
    await radio.write(ADDRESS, Uint8Array.of(1, 2, 255));
    expect(native.writes).toEqual([
      {
        serviceUuid: SERVICE_UUID,
        characteristicUuid: FRAME_UUID,
        value: 'AQL/',
        isWithResponse: true,
      },
    ]);
  });

  test('delivers notifications as bytes, also an empty one', async () => {
    const {native, onFrame} = await createConnectedAdapter();
    native.notify('AQL/');
    native.notify(null);
    expect(onFrame.mock.calls.map(([frame]) => [...frame])).toEqual([[1, 2, 255], []]);
  });

  test('reads RSSI', async () => {
    expect(await (await createConnectedAdapter()).radio.readRssi(ADDRESS)).toBe(-61);
  });

  test('reports its loss once, although the monitor fails too', async () => {
    const {native, onDisconnect} = await createConnectedAdapter();
    native.endConnection(ADDRESS);
    native.failMonitors();
    await flushPromises();
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('is closed when its subscription fails', async () => {
    const {native, onDisconnect} = await createConnectedAdapter();
    native.failMonitors();
    await flushPromises();
    expect(onDisconnect).toHaveBeenCalledTimes(1);
    expect([...native.connectedIds]).toEqual([]);
  });

  test('does not report a disconnect that the app asked for', async () => {
    const {native, radio, onDisconnect} = await createConnectedAdapter();
    await radio.disconnect(ADDRESS);
    await radio.disconnect(ADDRESS);
    await flushPromises();
    expect(onDisconnect).not.toHaveBeenCalled();
    expect([...native.connectedIds]).toEqual([]);
  });

  test.each(['android', 'ios'])('that is cancelled at once never stays open on %s', async os => {
    jest.replaceProperty(Platform, 'OS', os);
    const adapter = createAdapter();
    const rejection = expect(adapter.radio.connect(ADDRESS, adapter)).rejects.toThrow('cancelled');
    adapter.radio.disconnect(ADDRESS);
    await flushPromises();
    adapter.native.finishConnect(ADDRESS);
    await rejection;
    expect([...adapter.native.connectedIds]).toEqual([]);
  });
});
