import notifee, {AndroidImportance, TriggerType} from '@notifee/react-native';
import BackgroundService from 'react-native-background-actions';
import {SECOND_MS} from '../domain/time';
import {ANDROID_NOTIFICATION_STYLE} from './androidNotificationStyle';
import {WATCHDOG_NOTIFICATION_ID} from './createNotificationEvents';
import {createSerialQueue} from './createSerialQueue';

const START_TIMEOUT_MS = 10 * SECOND_MS;

const SERVICE_OPTIONS = {
  taskName: 'detection',
  taskTitle: 'Automatic moments are on',
  taskDesc: 'Nearkeep notices when your people are nearby.',
  taskIcon: {name: ANDROID_NOTIFICATION_STYLE.smallIcon, type: 'drawable'},
  color: ANDROID_NOTIFICATION_STYLE.color,
  foregroundServiceType: ['connectedDevice'],
};

const WATCHDOG_CHANNEL = {
  id: 'watchdog',
  name: 'Automatic moments stopped',
  // The notification shows briefly even when the service then restarts, so it makes no sound.
  importance: AndroidImportance.LOW,
};

const WATCHDOG_NOTIFICATION = {
  id: WATCHDOG_NOTIFICATION_ID,
  title: 'Automatic moments stopped',
  body: 'Open Nearkeep to start them again.',
  android: {
    ...ANDROID_NOTIFICATION_STYLE,
    channelId: WATCHDOG_CHANNEL.id,
    pressAction: {id: 'default'},
  },
};

// iOS runs detection through its Bluetooth background modes.
const IOS_RUNNER = {
  start: async () => {},
  stop: async () => {},
  isRunning: () => false,
  scheduleWatchdog: async () => {},
  cancelWatchdog: async () => {},
  onWatchdog: () => () => {},
};

export const createBackgroundRunner = ({platform, clock, permissions, notificationEvents}) => {
  if (platform.os === 'ios') {
    return IOS_RUNNER;
  }

  // Android kills the app if the service is stopped before it has called startForeground.
  const enqueue = createSerialQueue();
  let isRunning = false;

  // BackgroundService.start resolves even if startForeground is then refused. Only a call of the
  // task shows that the service runs. The service stops when the task settles, so it never does.
  const startService = () =>
    new Promise((resolve, reject) => {
      const cancelTimeout = clock.setTimer(
        () => reject(new Error(`The foreground service did not start in ${START_TIMEOUT_MS} ms`)),
        START_TIMEOUT_MS,
      );
      const runTask = () => {
        cancelTimeout();
        resolve();
        return new Promise(() => {});
      };
      BackgroundService.start(runTask, SERVICE_OPTIONS).catch(error => {
        cancelTimeout();
        reject(error);
      });
    });

  const start = async () => {
    if (isRunning) {
      return;
    }
    // Without this permission, the service would hold its wake lock and detect nobody.
    if ((await permissions.check('bluetooth')) !== 'granted') {
      throw new Error('The foreground service requires the bluetooth permission');
    }
    try {
      await startService();
      isRunning = true;
    } catch (error) {
      await BackgroundService.stop();
      throw error;
    }
  };

  const stop = async () => {
    await BackgroundService.stop();
    isRunning = false;
  };

  const scheduleWatchdog = async timeMs => {
    await notifee.createChannel(WATCHDOG_CHANNEL);
    await notifee.cancelDisplayedNotification(WATCHDOG_NOTIFICATION_ID);
    // The default WorkManager trigger survives a reboot and needs no exact-alarm permission.
    // It replaces a pending trigger with the same id.
    await notifee.createTriggerNotification(WATCHDOG_NOTIFICATION, {
      type: TriggerType.TIMESTAMP,
      timestamp: timeMs,
    });
  };

  return {
    start: () => enqueue(start),
    stop: () => enqueue(stop),
    isRunning: () => isRunning,
    scheduleWatchdog: timeMs => enqueue(() => scheduleWatchdog(timeMs)),
    cancelWatchdog: () => enqueue(() => notifee.cancelNotification(WATCHDOG_NOTIFICATION_ID)),
    onWatchdog: notificationEvents.onWatchdogDelivery,
  };
};
