import {Platform} from 'react-native';
import {createPeripheralAdapter} from '../../src/native/radio/createPeripheralAdapter';
import {installPeripheralModule} from './doubles/peripheralModule';

const SERVICE_UUID = '04544e4c-680c-486a-b18f-0c44745d0f7f';
const FRAME_UUID = '4a2e56a9-b666-436b-8548-5173b2f2d9be';

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe.each(['android', 'ios'])('on %s', os => {
  const createAdapter = () => {
    jest.replaceProperty(Platform, 'OS', os);
    return {
      native: installPeripheralModule(os),
      radio: createPeripheralAdapter(),
      onFrame: jest.fn(),
    };
  };

  const createAdvertisingAdapter = async () => {
    const adapter = createAdapter();
    await adapter.radio.startAdvertising(adapter);
    return adapter;
  };

  test('advertises only the service UUID, with one write and notify characteristic', async () => {
    const {native} = await createAdvertisingAdapter();
    expect(native.listAdvertisements()).toEqual([
      {serviceUuids: [SERVICE_UUID], isConnectable: true},
    ]);
    expect([...native.peripherals.values()]).toMatchObject([
      {characteristic: {uuid: FRAME_UUID, properties: 24}},
    ]);
  });

  test('delivers writes as bytes, also an empty one', async () => {
    const {native, onFrame} = await createAdvertisingAdapter();
    native.write('AQL/');
    native.write(null);
    expect(onFrame.mock.calls.map(([frame]) => [...frame])).toEqual([[1, 2, 255], []]);
  });

  test('a restart recreates the peripheral and delivers each write once', async () => {
    const {native, radio, onFrame} = await createAdvertisingAdapter();
    await radio.startAdvertising({onFrame});
    native.write('AQ==');
    expect(native.listAdvertisements()).toHaveLength(1);
    expect(onFrame).toHaveBeenCalledTimes(1);
  });

  test('a stop during a start leaves no peripheral', async () => {
    const {native, radio, onFrame} = createAdapter();
    await Promise.all([radio.startAdvertising({onFrame}), radio.stopAdvertising()]);
    expect(native.peripherals.size).toBe(0);
  });

  test('a failure to advertise rejects and leaves no peripheral', async () => {
    const {native, radio, onFrame} = createAdapter();
    native.finishAdvertising = () => Promise.reject(new Error('Error on advertising, code 5'));
    await expect(radio.startAdvertising({onFrame})).rejects.toThrow('code 5');
    expect(native.peripherals.size).toBe(0);
  });

  test('a start that never settles does not block the next one', async () => {
    const {native, radio, onFrame} = createAdapter();
    native.finishAdvertising = jest.fn().mockReturnValueOnce(new Promise(() => {}));
    radio.startAdvertising({onFrame});
    await jest.runAllTimersAsync();
    await radio.startAdvertising({onFrame});
    expect(native.listAdvertisements()).toHaveLength(1);
  });

  test('notifications are retried in order while the queue is full', async () => {
    const {native, radio} = await createAdvertisingAdapter();
    native.fullQueueCount = 2;
    radio.notify(Uint8Array.of(1));
    radio.notify(Uint8Array.of(2));
    await jest.runAllTimersAsync();
    expect(native.notifications).toEqual(['AQ==', 'Ag==']);
  });

  test('a flood of notifications is refused beyond 32', async () => {
    const {radio} = await createAdvertisingAdapter();
    const results = await Promise.allSettled(
      Array.from({length: 100}, () => radio.notify(Uint8Array.of(1))),
    );
    expect(results.filter(({status}) => status === 'fulfilled')).toHaveLength(32);
  });
});
