import {getConnectionName} from '../../domain/connections';
import {selectConnection} from '../connections/selectors';
import {notificationActionReceived} from '../lifecycleActions';
import {selectIsLocked} from '../lock/selectors';
import {cancelNotification, showNotification} from '../notifications/thunks';
import {selectIsLoaded} from '../session/selectors';
import {routeRequested} from '../session/slice';
import {selectFindsById} from './selectors';
import {answerFind} from './thunks';

const REQUEST_BODY = 'For 15 minutes you both see how close you are. No location is shared.';

const getNotificationId = find => `find-${find.id}`;

const showRequestNotification = find => (dispatch, getState) =>
  dispatch(
    showNotification({
      id: getNotificationId(find),
      kind: 'findRequest',
      title: `${getConnectionName(selectConnection(getState(), find.connectionId))} wants to find you`,
      body: REQUEST_BODY,
      namelessText: {title: 'Someone wants to find you', body: REQUEST_BODY},
      data: {connectionId: find.connectionId, findId: find.id},
    }),
  );

const listUnanswered = state =>
  Object.values(selectFindsById(state)).filter(find => find.isAwaitingUser);

const subtractFinds = (finds, otherFinds) =>
  finds.filter(find => !otherFinds.some(other => other.id === find.id));

export const addFindNotificationListeners = startListening => {
  // A request that is loaded at launch was already notified by the previous process.
  startListening({
    predicate: (action, state, previousState) =>
      selectIsLoaded(previousState) && selectFindsById(state) !== selectFindsById(previousState),
    effect: (action, {dispatch, getOriginalState, getState}) => {
      const previous = listUnanswered(getOriginalState());
      const current = listUnanswered(getState());
      subtractFinds(previous, current).forEach(find =>
        dispatch(cancelNotification(getNotificationId(find))),
      );
      subtractFinds(current, previous).forEach(find => dispatch(showRequestNotification(find)));
    },
  });

  startListening({
    actionCreator: notificationActionReceived,
    effect: async ({payload: {actionId, kind, data}}, {condition, dispatch, getState}) => {
      if (kind !== 'findRequest') {
        return;
      }
      const {connectionId, findId} = data;
      if (actionId === 'decline') {
        dispatch(answerFind({connectionId, findId, isAllowed: false}));
        return;
      }
      if (selectIsLocked(getState())) {
        await condition((action, state) => !selectIsLocked(state));
      }
      if (actionId === 'allow') {
        dispatch(answerFind({connectionId, findId, isAllowed: true}));
      }
      dispatch(routeRequested({name: 'Find', params: {connectionId}}));
    },
  });
};
