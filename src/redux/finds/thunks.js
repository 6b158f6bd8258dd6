import {MessageKind} from '../../bluetooth/frames';
import {
  addUserConsent,
  applyDeadline,
  createFind,
  endFind,
  FIND_DURATION_MS,
  getRequestWaitMs,
  isRunning,
} from '../../domain/finds';
import {selectCanExchangeMessages} from '../detection/messageSelectors';
import {endAndNotifyPeer, saveAndSend} from './outboxThunks';
import {selectFind, selectRunningFinds} from './selectors';
import {findSaved} from './slice';

export const applyFindDeadlines =
  () =>
  (dispatch, getState, {clock}) => {
    for (const find of selectRunningFinds(getState())) {
      const currentFind = applyDeadline(find, clock.now());
      if (currentFind !== find) {
        dispatch(findSaved(currentFind));
      }
    }
  };

/** Stops the sessions whose key is no longer offered. No message can reach their peers. */
export const stopUndetectableFinds = () => (dispatch, getState) =>
  selectRunningFinds(getState())
    .filter(({connectionId}) => !selectCanExchangeMessages(getState(), connectionId))
    .forEach(find => dispatch(findSaved(endFind(find, 'stopped', 'user'))));

/** Does nothing while a session is running, or while the peer's phone would decline at once. */
export const requestFind =
  connectionId =>
  (dispatch, getState, {clock, crypto}) => {
    dispatch(applyFindDeadlines());
    const previous = selectFind(getState(), connectionId);
    if (
      !selectCanExchangeMessages(getState(), connectionId) ||
      isRunning(previous) ||
      getRequestWaitMs(previous, clock.now()) > 0
    ) {
      return;
    }
    const fields = {id: crypto.randomUuid(), connectionId, direction: 'sent'};
    const find = createFind(fields, previous, clock.now());
    dispatch(
      saveAndSend(find, {
        kind: MessageKind.FIND_REQUEST,
        timeoutAt: find.expiresAt,
        countdownEndsAt: find.expiresAt,
      }),
    );
  };

/** `findId` ties the answer to the request that the user saw. */
export const answerFind =
  ({connectionId, findId, isAllowed}) =>
  (dispatch, getState, {clock}) => {
    dispatch(applyFindDeadlines());
    const find = selectFind(getState(), connectionId);
    if (find?.id !== findId || !find.isAwaitingUser) {
      return;
    }
    if (!isAllowed) {
      dispatch(endAndNotifyPeer(connectionId, 'declined', 'user'));
      return;
    }
    dispatch(
      saveAndSend(addUserConsent(find, clock.now()), {
        kind: MessageKind.FIND_ALLOW,
        timeoutAt: find.expiresAt,
        countdownEndsAt: clock.now() + FIND_DURATION_MS,
      }),
    );
  };

/** Stops an active session, or withdraws a request. */
export const stopFind = connectionId => endAndNotifyPeer(connectionId, 'stopped', 'user');
