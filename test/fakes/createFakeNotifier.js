import {createEmitter} from './createEmitter';

export const createFakeNotifier = () => {
  const notificationsById = new Map();
  const actions = createEmitter();

  const withdraw = notification => {
    notification.isWithdrawn = true;
  };

  return {
    show: async notification => {
      const previousAlertCount = notificationsById.get(notification.id)?.alertCount ?? 0;
      const alertCount = previousAlertCount + (notification.isSilent ? 0 : 1);
      notificationsById.set(notification.id, {...notification, alertCount, isWithdrawn: false});
    },
    cancel: async id => {
      if (notificationsById.has(id)) {
        withdraw(notificationsById.get(id));
      }
    },
    cancelAll: async () => notificationsById.forEach(withdraw),
    onAction: actions.subscribe,

    /** The latest version of each notification, with `alertCount` and `isWithdrawn`. */
    listNotifications: () => [...notificationsById.values()],
    /** Call when the process ends. */
    removeListeners: actions.removeListeners,
    fireAction: ({kind, data}, actionId = 'open') => actions.emit({actionId, kind, data}),
  };
};
