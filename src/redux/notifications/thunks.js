import {selectProfile} from '../profile/selectors';

/**
 * Posts a notification unless notifications are switched off. `namelessText`, `{title, body}`,
 * replaces the text while the app lock is enabled.
 */
export const showNotification =
  ({namelessText, ...notification}) =>
  async (dispatch, getState, {notifier, reportError}) => {
    if (selectProfile(getState()).notificationsEnabled) {
      const text = getState().settings.appLockEnabled ? namelessText : {};
      await notifier.show({...notification, ...text}).catch(reportError);
    }
  };

export const cancelNotification =
  id =>
  (dispatch, getState, {notifier, reportError}) =>
    notifier.cancel(id).catch(reportError);
