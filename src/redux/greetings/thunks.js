import {MessageKind} from '../../bluetooth/frames';
import {getConnectionName} from '../../domain/connections';
import {getGreetingWaitMs} from '../../domain/greetings';
import {MINUTE_MS} from '../../domain/time';
import {selectConnection} from '../connections/selectors';
import {selectCanExchangeMessages} from '../detection/messageSelectors';
import {selectIsLocked} from '../lock/selectors';
import {cancelNotification, showNotification} from '../notifications/thunks';
import {greetingSendingChanged} from './activitySlice';
import {selectCanSayHi, selectGreetings, selectIsSendingHi} from './selectors';
import {greetingRecorded} from './slice';

const SEND_TIMEOUT_MS = MINUTE_MS;

const getNotificationId = connectionId => `hi-${connectionId}`;

const recordGreeting =
  stream =>
  (dispatch, getState, {clock, crypto}) =>
    dispatch(greetingRecorded({id: crypto.randomUuid(), ...stream, at: clock.now()}));

/** Resolves to whether the peer's phone acknowledged it. Only then does the wait start. */
export const sayHi =
  connectionId =>
  async (dispatch, getState, {clock, detector}) => {
    if (
      !selectCanSayHi(getState(), connectionId, clock.now()) ||
      selectIsSendingHi(getState(), connectionId)
    ) {
      return false;
    }
    dispatch(greetingSendingChanged({connectionId, isSending: true}));
    const isDelivered = await detector.sendMessage({
      connectionId,
      kind: MessageKind.HI,
      timeoutMs: SEND_TIMEOUT_MS,
    });
    if (isDelivered) {
      dispatch(recordGreeting({connectionId, direction: 'sent'}));
    }
    dispatch(greetingSendingChanged({connectionId, isSending: false}));
    return isDelivered;
  };

export const receiveHi =
  connectionId =>
  (dispatch, getState, {clock}) => {
    const state = getState();
    const stream = {connectionId, direction: 'received'};
    if (
      !selectCanExchangeMessages(state, connectionId) ||
      getGreetingWaitMs(selectGreetings(state), stream, clock.now()) > 0
    ) {
      return;
    }
    dispatch(recordGreeting(stream));
    const body = 'They’re nearby. Tap to say hi back.';
    dispatch(
      showNotification({
        id: getNotificationId(connectionId),
        kind: 'hi',
        title: `${getConnectionName(selectConnection(state, connectionId))} says hi`,
        body,
        namelessText: {title: 'Someone says hi', body},
        data: {connectionId},
        // The system's banner would cover the in-app greeting.
        isSilent: state.session.appState === 'active' && !selectIsLocked(state),
      }),
    );
  };

export const withdrawHiNotification = connectionId =>
  cancelNotification(getNotificationId(connectionId));
