import notifee, {AndroidGroupAlertBehavior, AndroidImportance} from '@notifee/react-native';
import {ANDROID_NOTIFICATION_STYLE} from './androidNotificationStyle';
import {createSerialQueue} from './createSerialQueue';

// A notification's kind is its Android channel id and its iOS category id.
const CHANNELS = {
  moment: {name: 'New moments', importance: AndroidImportance.DEFAULT},
  hi: {name: 'Say hi', importance: AndroidImportance.HIGH},
  findRequest: {name: 'Find requests', importance: AndroidImportance.HIGH},
};

const ALLOW_ACTION = {id: 'allow', title: 'Allow 15 min'};
const DECLINE_ACTION = {id: 'decline', title: 'Decline'};

// Allow opens the app on both platforms, so that it needs an unlocked phone.
const IOS_FIND_CATEGORY = {
  id: 'findRequest',
  actions: [{...ALLOW_ACTION, foreground: true, authenticationRequired: true}, DECLINE_ACTION],
};
const ANDROID_FIND_ACTIONS = [
  {title: ALLOW_ACTION.title, pressAction: {id: ALLOW_ACTION.id, launchActivity: 'default'}},
  {title: DECLINE_ACTION.title, pressAction: {id: DECLINE_ACTION.id}},
];

// notifee does not expose NotificationCompat.setSilent, which sets these two fields.
const ANDROID_SILENT_OPTIONS = {
  groupId: 'silent',
  groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
};
const IOS_SILENT_OPTIONS = {
  interruptionLevel: 'passive',
  foregroundPresentationOptions: {banner: false, list: true, sound: false},
};

const escapeHtml = text => text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);

export const createNotifier = ({platform, crypto, notificationEvents}) => {
  // notifee displays on a thread pool, so a later cancel could otherwise overtake a show.
  const enqueue = createSerialQueue();

  const showOnAndroid = async ({title, body, ...notification}, {kind, isSilent}) => {
    await notifee.createChannel({id: kind, ...CHANNELS[kind], sound: 'default'});
    await notifee.displayNotification({
      ...notification,
      // Android renders both fields as HTML.
      title: escapeHtml(title),
      body: escapeHtml(body),
      android: {
        ...ANDROID_NOTIFICATION_STYLE,
        ...(isSilent && ANDROID_SILENT_OPTIONS),
        channelId: kind,
        // Below API 26 there are no channels, and each notification carries these two values.
        importance: CHANNELS[kind].importance,
        sound: 'default',
        pressAction: {id: 'default'},
        actions: kind === 'findRequest' ? ANDROID_FIND_ACTIONS : [],
      },
    });
  };

  const showOnIos = async (notification, {kind, isSilent}) => {
    await notifee.setNotificationCategories([IOS_FIND_CATEGORY]);
    await notifee.displayNotification({
      ...notification,
      ios: {categoryId: kind, ...(isSilent ? IOS_SILENT_OPTIONS : {sound: 'default'})},
    });
  };

  const showOnPlatform = platform.os === 'android' ? showOnAndroid : showOnIos;

  return {
    show: ({id, kind, title, body = '', data = {}, isSilent = false}) => {
      const pressData = {displayId: crypto.randomUuid(), content: JSON.stringify({kind, data})};
      return enqueue(() => showOnPlatform({id, title, body, data: pressData}, {kind, isSilent}));
    },

    cancel: id => enqueue(() => notifee.cancelDisplayedNotification(id)),

    // cancelAllNotifications would also remove the scheduled watchdog.
    cancelAll: () => enqueue(() => notifee.cancelDisplayedNotifications()),

    onAction: notificationEvents.onPress,
  };
};
