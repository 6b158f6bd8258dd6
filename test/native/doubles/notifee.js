// A double of @notifee/react-native, with the library's own enums.
export * from '@notifee/react-native/dist/types/Notification';
export * from '@notifee/react-native/dist/types/NotificationAndroid';
export * from '@notifee/react-native/dist/types/Trigger';
import {flushPromises} from './platforms';

export const system = {};

export const resetSystem = (overrides = {}) =>
  Object.assign(system, {
    displayed: new Map(),
    triggers: new Map(),
    channels: new Map(),
    categories: [],
    initialNotification: null,
    isBatteryOptimized: false,
    ...overrides,
  });

export default {
  onBackgroundEvent: handler => (system.emitBackgroundEvent = handler),
  onForegroundEvent: handler => (system.emitForegroundEvent = handler),
  getInitialNotification: async () => system.initialNotification,
  isBatteryOptimizationEnabled: async () => system.isBatteryOptimized,
  createChannel: async channel => system.channels.set(channel.id, channel),
  setNotificationCategories: async categories => (system.categories = categories),

  // Displaying is slower than cancelling, and Android drops a notification without a channel.
  displayNotification: async notification => {
    await flushPromises();
    if (!notification.android || system.channels.has(notification.android.channelId)) {
      system.displayed.set(notification.id, notification);
    }
  },

  createTriggerNotification: async (notification, trigger) =>
    system.triggers.set(notification.id, {notification, trigger}),
  cancelDisplayedNotification: async id => system.displayed.delete(id),
  cancelDisplayedNotifications: async () => system.displayed.clear(),
  cancelNotification: async id => {
    system.displayed.delete(id);
    system.triggers.delete(id);
  },
};
