import BackgroundService from 'react-native-background-actions';
import {createBackgroundRunner} from '../../src/native/createBackgroundRunner';
import {createNotificationEvents} from '../../src/native/createNotificationEvents';
import {EventType, TriggerType, resetSystem, system} from './doubles/notifee';
import {ANDROID, IOS, flushPromises} from './doubles/platforms';

jest.mock('@notifee/react-native', () => require('./doubles/notifee'));
jest.mock('react-native-background-actions', () => ({start: jest.fn(), stop: jest.fn()}));

let serviceState;
let pendingTimers;

const createRunner = ({platform = ANDROID, bluetoothStatus = 'granted'} = {}) =>
  createBackgroundRunner({
    platform,
    clock: {
      setTimer: callback => {
        pendingTimers.add(callback);
        return () => pendingTimers.delete(callback);
      },
    },
    permissions: {check: async () => bluetoothStatus},
    notificationEvents: createNotificationEvents({platform, reportError: jest.fn()}),
  });

beforeEach(() => {
  resetSystem();
  serviceState = 'stopped';
  pendingTimers = new Set();
  // start resolves before the service calls startForeground and runs the task.
  BackgroundService.start.mockReset().mockImplementation(async task => {
    serviceState = 'starting';
    flushPromises().then(() => {
      serviceState = serviceState === 'starting' ? 'running' : serviceState;
      task().then(BackgroundService.stop);
    });
  });
  BackgroundService.stop.mockImplementation(async () => {
    serviceState = serviceState === 'starting' ? 'crashed' : 'stopped';
  });
});

test('the service keeps running after start', async () => {
  const runner = createRunner();
  await runner.start();
  await flushPromises();
  expect([serviceState, runner.isRunning()]).toEqual(['running', true]);
});

test('starts one connectedDevice service for two calls', async () => {
  const runner = createRunner();
  await Promise.all([runner.start(), runner.start()]);
  const types = BackgroundService.start.mock.calls.map(call => call[1].foregroundServiceType);
  expect(types).toEqual([['connectedDevice']]);
});

test('stop waits until a starting service is in the foreground', async () => {
  const runner = createRunner();
  await Promise.all([runner.start(), runner.stop()]);
  expect([serviceState, runner.isRunning()]).toEqual(['stopped', false]);
});

test('rejects if Android refuses a start from the background', async () => {
  BackgroundService.start.mockRejectedValue(new Error('startForegroundService() not allowed'));
  await expect(createRunner().start()).rejects.toThrow('not allowed');
});

test('rejects if the service never runs its task', async () => {
  BackgroundService.start.mockResolvedValue();
  const result = createRunner().start();
  await flushPromises();
  pendingTimers.forEach(callback => callback());
  await expect(result).rejects.toThrow('did not start');
});

test('does not start the service without the Bluetooth permission', async () => {
  await expect(createRunner({bluetoothStatus: 'denied'}).start()).rejects.toThrow('permission');
  expect(serviceState).toBe('stopped');
});

test('schedules the watchdog without an exact alarm', async () => {
  await createRunner().scheduleWatchdog(5000);
  const {trigger} = system.triggers.get('watchdog');
  expect(trigger).toEqual({type: TriggerType.TIMESTAMP, timestamp: 5000});
});

test.each(['scheduleWatchdog', 'cancelWatchdog'])('%s withdraws a shown watchdog', async method => {
  system.displayed.set('watchdog', {});
  await createRunner()[method](5000);
  expect(system.displayed.size).toBe(0);
});

test.each([
  [1, 'DELIVERED', 'watchdog'],
  [0, 'DELIVERED', 'other'],
  [0, 'TRIGGER_NOTIFICATION_CREATED', 'watchdog'],
])('calls onWatchdog %i times for event %s of notification %s', async (callCount, type, id) => {
  const listener = jest.fn();
  createRunner().onWatchdog(listener);
  await system.emitBackgroundEvent({type: EventType[type], detail: {notification: {id}}});
  expect(listener).toHaveBeenCalledTimes(callCount);
});

test('does nothing on iOS', async () => {
  const runner = createRunner({platform: IOS});
  await runner.start();
  await runner.scheduleWatchdog(5000);
  expect([serviceState, system.triggers.size]).toEqual(['stopped', 0]);
});
