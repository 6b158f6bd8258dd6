import {MessageKind} from '../../bluetooth/frames';
import {endFind, isRunning} from '../../domain/finds';
import {SECOND_MS} from '../../domain/time';
import {selectFind, selectFindsById} from './selectors';
import {findSaved} from './slice';

// The detector's queue is lost with the process, so a session also stores its unacknowledged
// messages in `outbox`: `{kind, timeoutAt, countdownEndsAt}`.

const FIND_KINDS = [
  MessageKind.FIND_REQUEST,
  MessageKind.FIND_ALLOW,
  MessageKind.FIND_DECLINE,
  MessageKind.FIND_STOP,
];

const KIND_BY_END_STATE = {declined: MessageKind.FIND_DECLINE, stopped: MessageKind.FIND_STOP};

export const cancelFindMessages =
  connectionId =>
  (dispatch, getState, {detector}) =>
    detector.cancelMessages({connectionId, kinds: FIND_KINDS});

const deliverMessage =
  (connectionId, message) =>
  async (dispatch, getState, {clock, detector}) => {
    const {kind, timeoutAt, countdownEndsAt} = message;
    const isDelivered = await detector.sendMessage({
      connectionId,
      kind,
      timeoutMs: timeoutAt - clock.now(),
      remainingSeconds: Math.max(0, countdownEndsAt - clock.now()) / SECOND_MS,
    });
    const find = selectFind(getState(), connectionId);
    if (!find?.outbox.includes(message)) {
      return;
    }
    const isRequestDelivered = isDelivered && kind === MessageKind.FIND_REQUEST;
    const deliveredAt = find.deliveredAt ?? (isRequestDelivered ? clock.now() : null);
    const outbox = find.outbox.filter(other => other !== message);
    dispatch(findSaved({...find, deliveredAt, outbox}));
    if (!isDelivered && kind === MessageKind.FIND_ALLOW && find.state === 'active') {
      dispatch(endAndNotifyPeer(connectionId, 'stopped', 'unreachable'));
    }
  };

/** Saves `find` and sends `message` for it. */
export const saveAndSend =
  (find, {kind, timeoutAt, countdownEndsAt = 0}) =>
  dispatch => {
    const message = {kind, timeoutAt, countdownEndsAt};
    dispatch(findSaved({...find, outbox: [...find.outbox, message]}));
    dispatch(deliverMessage(find.connectionId, message));
  };

/** Ends a running session as 'declined' or 'stopped'. */
export const endAndNotifyPeer = (connectionId, state, endReason) => (dispatch, getState) => {
  const find = selectFind(getState(), connectionId);
  if (isRunning(find)) {
    dispatch(cancelFindMessages(connectionId));
    const message = {kind: KIND_BY_END_STATE[state], timeoutAt: find.expiresAt};
    dispatch(saveAndSend(endFind(find, state, endReason), message));
  }
};

export const resendStoredMessages = () => (dispatch, getState) => {
  for (const {connectionId, outbox} of Object.values(selectFindsById(getState()))) {
    outbox.forEach(message => dispatch(deliverMessage(connectionId, message)));
  }
};
