import {getConnectionName} from '../../domain/connections';
import {joinNames} from '../../domain/text';
import {MINUTE_MS} from '../../domain/time';
import {compareByStart} from '../../domain/totals';
import {selectConnection} from '../connections/selectors';
import {momentSaved} from '../moments/slice';
import {selectCurrentMoments, selectPresence} from '../presence/selectors';
import {presenceChanged} from '../presence/slice';
import {selectProfile} from '../profile/selectors';
import {cancelNotification, showNotification} from './thunks';

// People who arrive within this time of one another share a notification.
const GROUP_WINDOW_MS = 30 * MINUTE_MS;

// Android shows at most this many notifications of one app.
const MAX_TRAY_COUNT = 50;

const getOwnNotificationId = moment => `moment-${moment.id}`;

const selectNotificationId = (state, moment) =>
  selectPresence(state, moment.connectionId).notificationId;

const refreshNotification =
  (id, {isSilent}) =>
  (dispatch, getState) => {
    const state = getState();
    const moments = selectCurrentMoments(state)
      .filter(moment => selectNotificationId(state, moment) === id)
      .sort(compareByStart);
    if (moments.length === 0) {
      dispatch(cancelNotification(id));
      return;
    }
    const names = moments.map(({connectionId}) =>
      getConnectionName(selectConnection(state, connectionId)),
    );
    const body = 'This moment is being saved. Tap to add a note or a photo.';
    dispatch(
      showNotification({
        id,
        kind: 'moment',
        title: `Together with ${joinNames(names)}`,
        body,
        namelessText: {title: 'A new moment', body},
        data: {momentId: moments[0].id},
        isSilent,
      }),
    );
  };

/** Posts the notification of a new moment, or adds its person to the current group's. */
export const announceMoment = moment => (dispatch, getState) => {
  const {connectionId, startAt} = moment;
  const state = getState();
  if (!selectProfile(state).notificationsEnabled || selectConnection(state, connectionId).isMuted) {
    return;
  }
  const groupMoment = selectCurrentMoments(state).find(
    other =>
      other.state === 'open' &&
      selectNotificationId(state, other) !== null &&
      Math.abs(startAt - other.startAt) <= GROUP_WINDOW_MS,
  );
  const notificationId = groupMoment
    ? selectNotificationId(state, groupMoment)
    : getOwnNotificationId(moment);
  dispatch(momentSaved({moment: {...moment, notifiedAt: startAt}}));
  dispatch(presenceChanged({connectionId, changes: {notificationId}}));
  dispatch(refreshNotification(notificationId, {isSilent: groupMoment !== undefined}));
};

/** Takes the person out of their current moment's notification, and cancels an empty one. */
export const withdrawMomentNotification = connectionId => (dispatch, getState) => {
  const {notificationId} = selectPresence(getState(), connectionId);
  if (notificationId !== null) {
    dispatch(presenceChanged({connectionId, changes: {notificationId: null}}));
    dispatch(refreshNotification(notificationId, {isSilent: true}));
  }
};

/** Cancels the notifications that `moments` started, except one that a current group still uses. */
export const cancelMomentNotifications = moments => (dispatch, getState) => {
  const state = getState();
  const currentIds = selectCurrentMoments(state).map(moment => selectNotificationId(state, moment));
  moments
    .filter(moment => moment.notifiedAt !== null)
    .sort(compareByStart)
    .slice(-MAX_TRAY_COUNT)
    .map(getOwnNotificationId)
    .filter(id => !currentIds.includes(id))
    .forEach(id => dispatch(cancelNotification(id)));
};
