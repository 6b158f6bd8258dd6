import notifee, {EventType} from '@notifee/react-native';

/**
 * Delivers values to one listener, and holds those that arrive before it subscribes.
 * `emit` settles when the listener's promise does.
 */
const createBufferedEmitter = () => {
  let listener = null;
  const pendingResolvers = [];

  return {
    emit: async value => {
      while (!listener) {
        await new Promise(resolve => pendingResolvers.push(resolve));
      }
      await listener(value);
    },

    subscribe: nextListener => {
      listener = nextListener;
      pendingResolvers.splice(0).forEach(resolve => resolve());
      return () => {
        listener = listener === nextListener ? null : listener;
      };
    },
  };
};

export const WATCHDOG_NOTIFICATION_ID = 'watchdog';

/**
 * Registers notifee's process-wide handlers. Call it while the bundle loads: Android starts the
 * process for a background event and drops the event if no handler exists by then.
 */
export const createNotificationEvents = ({platform, reportError}) => {
  const presses = createBufferedEmitter();
  const watchdogDeliveries = createBufferedEmitter();
  let lastDisplayId = null;

  const handlePress = async ({notification, pressAction}) => {
    const {displayId, content} = notification.data ?? {};
    // The press that launches the app can arrive both as an event and as the initial notification.
    if (!content || displayId === lastDisplayId) {
      return;
    }
    lastDisplayId = displayId;
    const actionId = pressAction.id === 'default' ? 'open' : pressAction.id;
    await presses.emit({actionId, ...JSON.parse(content)});
  };

  const dispatchEvent = async ({type, detail}) => {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await handlePress(detail);
    } else if (
      type === EventType.DELIVERED &&
      detail.notification.id === WATCHDOG_NOTIFICATION_ID
    ) {
      await watchdogDeliveries.emit();
    }
  };

  const handleEvent = event => dispatchEvent(event).catch(reportError);
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  // iOS queues the launching press as an event. Android drops it if JavaScript is still loading.
  if (platform.os === 'android') {
    notifee
      .getInitialNotification()
      // Without pressAction, the result is the stale intent of an activity that Android restored.
      .then(initial => initial?.pressAction && handlePress(initial))
      .catch(reportError);
  }

  return {onPress: presses.subscribe, onWatchdogDelivery: watchdogDeliveries.subscribe};
};
