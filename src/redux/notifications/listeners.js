import {notificationActionReceived} from '../lifecycleActions';
import {routeRequested} from '../session/slice';

export const addNotificationListeners = startListening => {
  startListening({
    actionCreator: notificationActionReceived,
    effect: ({payload: {kind, data}}, {dispatch}) => {
      if (kind === 'moment') {
        dispatch(routeRequested({name: 'Moment', params: {momentId: data.momentId}}));
      }
    },
  });
};
