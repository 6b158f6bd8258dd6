import {getRemainingWaitMs} from './rateLimit';
import {MINUTE_MS} from './time';

export const FIND_DURATION_MS = 15 * MINUTE_MS;
export const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

const PROMPT_INTERVAL_MS = 2 * MINUTE_MS;

export const isRunning = find => find?.state === 'requested' || find?.state === 'active';

/** The time until the peer may cause another prompt on this phone. `find` may be null. */
export const getPromptWaitMs = (find, nowMs) =>
  getRemainingWaitMs(find?.promptedAt ?? null, PROMPT_INTERVAL_MS, nowMs);

/** The time until the peer's phone would prompt again instead of declining. */
export const getRequestWaitMs = (find, nowMs) =>
  getRemainingWaitMs(find?.deliveredAt ?? null, PROMPT_INTERVAL_MS, nowMs);

/** `previous` is the connection's last session or null. Its rate limits carry over. */
export const createFind = ({id, connectionId, direction}, previous, nowMs) => ({
  id,
  connectionId,
  direction,
  state: 'requested',
  expiresAt: nowMs + REQUEST_TIMEOUT_MS,
  startedAt: null,
  endReason: null,
  isAwaitingPeer: direction === 'sent',
  isAwaitingUser: false,
  hasPeerRequested: false,
  promptedAt: previous?.promptedAt ?? null,
  deliveredAt: direction === 'sent' ? null : (previous?.deliveredAt ?? null),
  outbox: [],
});

/** Adds the peer's request. When two requests cross, both phones keep the earlier deadline. */
export const addPeerRequest = (find, remainingMs, nowMs) => ({
  ...find,
  expiresAt: Math.min(find.expiresAt, nowMs + remainingMs),
  isAwaitingUser: true,
  hasPeerRequested: true,
  promptedAt: nowMs,
});

const activateIfAllowed = (find, durationMs, nowMs) =>
  find.isAwaitingUser || find.isAwaitingPeer
    ? find
    : {...find, state: 'active', startedAt: nowMs, expiresAt: nowMs + durationMs};

export const addUserConsent = (find, nowMs) =>
  activateIfAllowed({...find, isAwaitingUser: false}, FIND_DURATION_MS, nowMs);

/** `remainingMs` is the peer's claim, so it is limited to FIND_DURATION_MS. */
export const addPeerConsent = (find, remainingMs, nowMs) =>
  activateIfAllowed(
    {...find, isAwaitingPeer: false, deliveredAt: find.deliveredAt ?? nowMs},
    Math.min(remainingMs, FIND_DURATION_MS),
    nowMs,
  );

/** `endReason` is 'user', 'peer', 'timeout' or 'unreachable'. */
export const endFind = (find, state, endReason) => ({
  ...find,
  state,
  endReason,
  isAwaitingPeer: false,
  isAwaitingUser: false,
  outbox: [],
});

/** Ends a session that is due, and shortens one that a change of the clock made too long. */
export const applyDeadline = (find, nowMs) => {
  if (!isRunning(find)) {
    return find;
  }
  const isActive = find.state === 'active';
  if (nowMs >= find.expiresAt) {
    const isUndelivered = find.isAwaitingPeer && find.deliveredAt === null;
    const endReason = isUndelivered ? 'unreachable' : 'timeout';
    return endFind(find, isActive ? 'expired' : 'declined', endReason);
  }
  const maxExpiresAt = nowMs + (isActive ? FIND_DURATION_MS : REQUEST_TIMEOUT_MS);
  return find.expiresAt > maxExpiresAt ? {...find, expiresAt: maxExpiresAt} : find;
};
