import {MessageKind} from '../../bluetooth/frames';
import {selectConnection} from '../connections/selectors';
import {connectionDeleted} from '../connections/slice';
import {messageReceived} from '../detection/slice';
import {notificationActionReceived} from '../lifecycleActions';
import {routeRequested} from '../session/slice';
import {receiveHi, withdrawHiNotification} from './thunks';

export const addGreetingListeners = startListening => {
  startListening({
    actionCreator: messageReceived,
    effect: ({payload: {connectionId, kind}}, {dispatch}) => {
      if (kind === MessageKind.HI) {
        dispatch(receiveHi(connectionId));
      }
    },
  });

  startListening({
    actionCreator: notificationActionReceived,
    effect: ({payload: {kind, data}}, {dispatch, getState}) => {
      if (kind === 'hi' && selectConnection(getState(), data.connectionId)) {
        dispatch(routeRequested({name: 'Person', params: {connectionId: data.connectionId}}));
      }
    },
  });

  startListening({
    actionCreator: connectionDeleted,
    effect: ({payload: connectionId}, {dispatch}) => dispatch(withdrawHiNotification(connectionId)),
  });
};
