import {DAY_MS, getDayIndex, HOUR_MS, MINUTE_MS} from './time';

const NEARBY_TIMEOUT_MS = 2 * MINUTE_MS;
const CLOSE_TIMEOUT_MS = 10 * MINUTE_MS;
const REOPEN_TIMEOUT_MS = 20 * MINUTE_MS;
const DAY_BOUNDARY_MS = 4 * HOUR_MS;

// The absolute value makes a clock that was set back count as a gap too.
const getGapMs = (lastSeenAt, nowMs) => Math.abs(nowMs - lastSeenAt);

export const isNearby = (lastSeenAt, nowMs) =>
  lastSeenAt !== null && getGapMs(lastSeenAt, nowMs) <= NEARBY_TIMEOUT_MS;

export const hasCloseTimeoutElapsed = (lastSeenAt, nowMs) =>
  getGapMs(lastSeenAt, nowMs) >= CLOSE_TIMEOUT_MS;

export const hasReopenTimeoutElapsed = (moment, nowMs) =>
  nowMs - moment.lastSeenAt > REOPEN_TIMEOUT_MS;

/** Returns the first 04:00 local time after `timeMs`. */
export const getNextDayBoundary = (timeMs, offsetMinutes) => {
  const dayIndex = getDayIndex(timeMs - DAY_BOUNDARY_MS, offsetMinutes);
  return (dayIndex + 1) * DAY_MS + DAY_BOUNDARY_MS - offsetMinutes * MINUTE_MS;
};

/** Whether a sighting at `nowMs` still belongs to a moment that the user deleted. */
export const isSuppressed = (presence, nowMs) =>
  presence.suppressedUntil !== null &&
  nowMs < presence.suppressedUntil &&
  !hasCloseTimeoutElapsed(presence.lastSeenAt, nowMs);

/** Whether a sighting at `nowMs` continues or reopens `moment`. */
export const canContinueMoment = (moment, nowMs) =>
  nowMs > moment.startAt - CLOSE_TIMEOUT_MS && !hasReopenTimeoutElapsed(moment, nowMs);

/**
 * Whether `moment` has lasted 24 hours and the next 04:00 local time has passed. A moment that a
 * split started begins up to REOPEN_TIMEOUT_MS after 04:00. Allowing for that, and for a change of
 * UTC offset, splits it again the next morning instead of the one after.
 */
export const isSplitDue = (moment, nowMs, offsetMinutes) => {
  const offsetChangeMs = (offsetMinutes - moment.startOffsetMinutes) * MINUTE_MS;
  const fullDayAt = moment.startAt + DAY_MS - offsetChangeMs - REOPEN_TIMEOUT_MS;
  return nowMs >= getNextDayBoundary(fullDayAt, offsetMinutes);
};

export const extendMoment = (moment, nowMs, offsetMinutes) => ({
  ...moment,
  state: 'open',
  endAt: null,
  lastSeenAt: Math.max(moment.lastSeenAt, nowMs),
  endOffsetMinutes: offsetMinutes,
});

export const closeMoment = moment => ({...moment, state: 'closed', endAt: moment.lastSeenAt});
