import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {createRadios} from './createRadios';
import {createSimulation} from './createSimulation';

const createClosedNode = options => {
  const radios = createRadios();
  const onBackgroundLaunch = jest.fn();
  const node = radios.addNode({onBackgroundLaunch, ...options});
  node.phone.setAppState('background');
  return {radios, node, onBackgroundLaunch};
};

describe('iOS', () => {
  test('suspends timers 10 s after the last Bluetooth event, until the next one', async () => {
    const {radios, node} = createClosedNode({os: 'ios'});
    const firedDelays = [];
    [9, 11].forEach(seconds =>
      node.clock.setTimer(() => firedDelays.push(seconds), seconds * SECOND_MS),
    );
    await node.scan();
    await radios.advanceTime(HOUR_MS);
    expect(firedDelays).toEqual([9]);

    await radios.addNode().advertise();
    await radios.advanceTime(MINUTE_MS);
    expect(firedDelays).toEqual([9, 11]);
  });

  test('eviction clears timers and the peripheral', async () => {
    const {radios, node} = createClosedNode({os: 'ios'});
    const scanner = radios.addNode({os: 'ios'});
    const callback = jest.fn();
    node.clock.setTimer(callback, SECOND_MS);
    await node.advertise();
    await scanner.scan();

    node.phone.evictProcess();
    await radios.advanceTime(MINUTE_MS);

    expect(callback).not.toHaveBeenCalled();
    expect(scanner.advertisements).toEqual([]);
  });

  test.each([
    ['evictProcess', 1],
    ['killProcess', 0],
  ])('after %s, an advertisement causes %i relaunches', async (methodName, launchCount) => {
    const {radios, node, onBackgroundLaunch} = createClosedNode({os: 'ios'});
    await node.scan();
    node.phone[methodName]();
    await radios.addNode().advertise();
    await radios.advanceTime(MINUTE_MS);
    expect(onBackgroundLaunch).toHaveBeenCalledTimes(launchCount);
    expect(node.advertisements).toEqual([]);
  });
});

describe('Android', () => {
  test.each([true, false])(
    'runs a closed app only with the foreground service: %s',
    async hasService => {
      const {radios, node} = createClosedNode();
      const callback = jest.fn();
      await (hasService && node.backgroundRunner.start());
      await node.scan();
      node.clock.setTimer(callback, MINUTE_MS);
      await radios.advanceTime(MINUTE_MS / 2);

      await radios.addNode().advertise();
      await radios.advanceTime(MINUTE_MS);

      expect(callback.mock.calls.length > 0).toBe(hasService);
      expect(node.advertisements.length > 0).toBe(hasService);
    },
  );

  test('refuses to start the service from the background without the exemption', async () => {
    const {node} = createClosedNode();
    node.phone.updateSettings({isBackgroundPermitted: false});
    await expect(node.backgroundRunner.start()).rejects.toThrow('refuses');
  });

  test.each([
    ['evictProcess', 1],
    ['killProcess', 0],
  ])('after %s, the trigger notification causes %i relaunches', async (methodName, launchCount) => {
    const {radios, node, onBackgroundLaunch} = createClosedNode();
    await node.backgroundRunner.scheduleWatchdog(node.clock.now() + MINUTE_MS);
    node.phone[methodName]();
    await radios.advanceTime(HOUR_MS);
    expect(onBackgroundLaunch).toHaveBeenCalledTimes(launchCount);
  });
});

test('each phone has its own clock', () => {
  const radios = createRadios();
  const [nodeA, nodeB] = [radios.addNode(), radios.addNode()];
  nodeA.phone.updateSettings({clockOffsetMs: HOUR_MS});
  expect([nodeA.clock.now(), nodeB.clock.now()]).toEqual([radios.now() + HOUR_MS, radios.now()]);
});

test('a killed process cannot write to storage', async () => {
  const simulation = createSimulation();
  const device = await simulation.addDevice({displayName: 'Sam'});
  await device.killProcess();
  device.services.keyValueStore.setMany({lateKey: 'value'});
  await simulation.advanceTime(SECOND_MS);
  expect(await device.fakes.keyValueStore.getAllKeys()).not.toContain('lateKey');
});
