import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {createRadios} from './createRadios';

const FRAME = Uint8Array.of(1, 2, 3);

const createCentralAndPeripheral = async centralOptions => {
  const radios = createRadios();
  const central = radios.addNode(centralOptions);
  const peripheral = radios.addNode();
  await peripheral.advertise();
  return {radios, central, peripheral};
};

/** Connects `attemptCount` times, and holds each link for `holdMs` or until it drops. */
const sampleAttempts = async (attemptCount, holdMs) => {
  const {radios, central, peripheral} = await createCentralAndPeripheral();
  const samples = [];
  for (let index = 0; index < attemptCount; index += 1) {
    await peripheral.advertise();
    const address = peripheral.getAddress();
    const startedAt = radios.now();
    const {status, elapsedMs} = await radios.waitForSettlement(
      radios.startConnect(central, address),
    );
    await radios.advanceTime(holdMs);
    samples.push({
      status,
      elapsedMs,
      lifetimeMs: central.disconnectTimes.pop() - startedAt - elapsedMs,
    });
    await central.radio.disconnect(address);
  }
  return samples;
};

const getShare = (samples, predicate) => samples.filter(predicate).length / samples.length;

test('connecting takes 0.5 to 5 s', async () => {
  const durations = (await sampleAttempts(300, 0)).map(sample => sample.elapsedMs);
  expect(Math.min(...durations)).toBeGreaterThanOrEqual(500);
  expect(Math.max(...durations)).toBeLessThanOrEqual(5000);
  expect(Math.max(...durations) - Math.min(...durations)).toBeGreaterThan(4000);
});

test('10% of attempts fail', async () => {
  const samples = await sampleAttempts(2000, 0);
  expect(Math.abs(getShare(samples, ({status}) => status === 'rejected') - 0.1)).toBeLessThan(0.02);
});

test('2% of links drop during the handshake', async () => {
  const samples = (await sampleAttempts(2000, SECOND_MS)).filter(
    ({status}) => status === 'resolved',
  );
  expect(Math.abs(getShare(samples, ({lifetimeMs}) => lifetimeMs <= 120) - 0.02)).toBeLessThan(
    0.01,
  );
});

test('a kept link drops after 30 minutes on average', async () => {
  const samples = (await sampleAttempts(1000, 24 * HOUR_MS)).filter(
    ({status}) => status === 'resolved',
  );
  const meanMs = samples.reduce((sum, {lifetimeMs}) => sum + lifetimeMs, 0) / samples.length;
  expect(Math.abs(meanMs / MINUTE_MS - 30)).toBeLessThan(3);
});

test.each([
  ['android', 'rejected'],
  ['ios', 'pending'],
])('an old address does not connect, and the attempt on %s is %s', async (os, expectedStatus) => {
  const {radios, central, peripheral} = await createCentralAndPeripheral({os});
  const oldAddress = peripheral.getAddress();
  await radios.advanceTime(16 * MINUTE_MS);
  const {status} = await radios.waitForSettlement(
    radios.startConnect(central, oldAddress),
    MINUTE_MS,
  );
  expect(status).toBe(expectedStatus);
});

test('a phone has at most 7 links', async () => {
  const {radios, central, peripheral} = await createCentralAndPeripheral();
  while (peripheral.phone.controller.links.size < 7) {
    await radios.openLink(radios.addNode(), peripheral);
  }
  const {status} = await radios.waitForSettlement(
    radios.startConnect(central, peripheral.getAddress()),
  );
  expect(status).toBe('rejected');
});

test('a frame over 182 bytes fails', async () => {
  const {radios, central, peripheral} = await createCentralAndPeripheral();
  const address = await radios.openLink(central, peripheral);
  await radios.waitForSettlement(central.radio.write(address, new Uint8Array(182)));
  await expect(central.radio.write(address, new Uint8Array(183))).rejects.toThrow('exceeds 182');
  await expect(peripheral.radio.notify(new Uint8Array(183))).rejects.toThrow('exceeds 182');
  expect(peripheral.writes.map(frame => frame.length)).toEqual([182]);
});

test('a notification reaches every subscriber', async () => {
  const {radios, central, peripheral} = await createCentralAndPeripheral();
  const otherCentral = radios.addNode();
  await radios.openLink(central, peripheral);
  await radios.openLink(otherCentral, peripheral);
  await peripheral.radio.notify(FRAME);
  await radios.advanceTime(SECOND_MS);
  expect([central.notifications, otherCentral.notifications]).toEqual([[FRAME], [FRAME]]);
});

test('a subscription takes effect after a delay', async () => {
  const {radios, central, peripheral} = await createCentralAndPeripheral();
  const {status} = await radios.waitForSettlement(
    radios
      .startConnect(central, peripheral.getAddress())
      .then(() => peripheral.radio.notify(Uint8Array.of(9))),
  );
  await radios.advanceTime(SECOND_MS);
  await peripheral.radio.notify(FRAME);
  await radios.advanceTime(SECOND_MS);
  expect(status).toBe('resolved');
  expect(central.notifications).toEqual([FRAME]);
});

test('leaving the range drops a link', async () => {
  const {radios, central, peripheral} = await createCentralAndPeripheral();
  await radios.openLink(central, peripheral);
  radios.medium.setDistance(central.phone, peripheral.phone, 'outOfRange');
  expect(central.disconnectTimes).toEqual([radios.now()]);
});

test('a recreated peripheral fails writes on an older link, without a disconnect event', async () => {
  const {radios, central, peripheral} = await createCentralAndPeripheral();
  const address = await radios.openLink(central, peripheral);
  await peripheral.advertise();
  const {status} = await radios.waitForSettlement(central.radio.write(address, FRAME));
  expect(status).toBe('rejected');
  expect(central.disconnectTimes).toEqual([]);
});

test('turning Bluetooth off destroys the scan, the links and the peripheral', async () => {
  const {radios, central, peripheral} = await createCentralAndPeripheral();
  await radios.openLink(central, peripheral);
  await central.advertise();
  await central.scan();
  await peripheral.scan();

  central.phone.updateSettings({isBluetoothEnabled: false});
  central.phone.updateSettings({isBluetoothEnabled: true});
  await radios.advanceTime(MINUTE_MS);

  expect(central.disconnectTimes).toHaveLength(1);
  expect([central.advertisements, peripheral.advertisements]).toEqual([[], []]);
});
