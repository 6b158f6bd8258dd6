import {MessageKind} from '../../bluetooth/frames';
import {
  addPeerConsent,
  addPeerRequest,
  createFind,
  endFind,
  getPromptWaitMs,
  isRunning,
  REQUEST_TIMEOUT_MS,
} from '../../domain/finds';
import {SECOND_MS} from '../../domain/time';
import {selectConnection} from '../connections/selectors';
import {selectCanExchangeMessages} from '../detection/messageSelectors';
import {cancelFindMessages, endAndNotifyPeer} from './outboxThunks';
import {selectFind} from './selectors';
import {findSaved} from './slice';
import {applyFindDeadlines} from './thunks';

/** Replaces any queued answer, so that repeated messages cannot grow the detector's queue. */
const replyWithoutSession =
  (connectionId, kind, remainingMs) =>
  (dispatch, getState, {detector}) => {
    dispatch(cancelFindMessages(connectionId));
    const timeoutMs = Math.min(remainingMs, REQUEST_TIMEOUT_MS);
    detector.sendMessage({connectionId, kind, timeoutMs});
  };

const receiveRequest =
  ({connectionId, find, remainingMs}) =>
  (dispatch, getState, {clock, crypto}) => {
    const nowMs = clock.now();
    const isRateLimited = getPromptWaitMs(find, nowMs) > 0;
    // A peer that restarted before it received the ACK sends its request again.
    const isRepeat = isRateLimited && isRunning(find) && find.hasPeerRequested;
    if (isRepeat || remainingMs === 0) {
      return;
    }
    if (isRateLimited || !selectConnection(getState(), connectionId).findAllowed) {
      dispatch(
        isRunning(find)
          ? endAndNotifyPeer(connectionId, 'declined', 'user')
          : replyWithoutSession(connectionId, MessageKind.FIND_DECLINE, remainingMs),
      );
    } else if (find?.state === 'requested') {
      dispatch(findSaved(addPeerRequest(find, remainingMs, nowMs)));
    } else {
      // This also replaces an active session: the peer has left it, and needs a new approval.
      dispatch(cancelFindMessages(connectionId));
      const fields = {id: crypto.randomUuid(), connectionId, direction: 'received'};
      dispatch(findSaved(addPeerRequest(createFind(fields, find, nowMs), remainingMs, nowMs)));
    }
  };

const receiveAllow =
  ({connectionId, find, remainingMs}) =>
  (dispatch, getState, {clock}) => {
    if (find?.isAwaitingPeer) {
      dispatch(findSaved(addPeerConsent(find, remainingMs, clock.now())));
    } else if (!isRunning(find)) {
      dispatch(replyWithoutSession(connectionId, MessageKind.FIND_STOP, remainingMs));
    }
  };

const receiveDecline =
  ({connectionId, find}) =>
  dispatch => {
    if (isRunning(find)) {
      dispatch(cancelFindMessages(connectionId));
      dispatch(findSaved(endFind(find, 'declined', 'peer')));
    }
  };

const receiveStop =
  ({connectionId, find}) =>
  dispatch => {
    // A peer that does not know of this request yet is stopping the previous session.
    if (isRunning(find) && (find.hasPeerRequested || find.deliveredAt !== null)) {
      dispatch(cancelFindMessages(connectionId));
      dispatch(findSaved(endFind(find, 'stopped', 'peer')));
    }
  };

const HANDLERS_BY_KIND = {
  [MessageKind.FIND_REQUEST]: receiveRequest,
  [MessageKind.FIND_ALLOW]: receiveAllow,
  [MessageKind.FIND_DECLINE]: receiveDecline,
  [MessageKind.FIND_STOP]: receiveStop,
};

/** Applies the payload of messageReceived. Kinds that do not belong to Find are ignored. */
export const receiveFindMessage =
  ({connectionId, kind, remainingSeconds}) =>
  (dispatch, getState) => {
    const handleMessage = HANDLERS_BY_KIND[kind];
    if (handleMessage && selectCanExchangeMessages(getState(), connectionId)) {
      dispatch(applyFindDeadlines());
      const find = selectFind(getState(), connectionId);
      dispatch(handleMessage({connectionId, find, remainingMs: remainingSeconds * SECOND_MS}));
    }
  };
