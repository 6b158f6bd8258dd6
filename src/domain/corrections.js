// A time range is `{start, end}`, and each of those is a zoned time: `{timeMs, offsetMinutes}`.
// `getPhoneOffsetMinutes(timeMs)` is the UTC offset of the phone's current time zone.
import {findOverlappingMoment, getDurationMs, MAX_MOMENT_DURATION_MS} from './moments';
import {DAY_MS, getDayIndex, HOUR_MS, MINUTE_MS} from './time';

const DEFAULT_TIME_STEP_MS = 5 * MINUTE_MS;

const getLocalMs = ({timeMs, offsetMinutes}) => timeMs + offsetMinutes * MINUTE_MS;

export const getMinuteOfDay = time => Math.floor((getLocalMs(time) % DAY_MS) / MINUTE_MS);

// A time that was recorded in another time zone keeps its offset. Any other follows the phone's
// zone, so that it is right on both sides of a daylight saving change.
const setLocalMs = (time, localMs, getPhoneOffsetMinutes) => {
  const isInPhoneZone = getPhoneOffsetMinutes(time.timeMs) === time.offsetMinutes;
  const getOffsetMinutes = isInPhoneZone ? getPhoneOffsetMinutes : () => time.offsetMinutes;
  const estimateMs = localMs - time.offsetMinutes * MINUTE_MS;
  const timeMs = localMs - getOffsetMinutes(estimateMs) * MINUTE_MS;
  return {timeMs, offsetMinutes: getOffsetMinutes(timeMs)};
};

/** `edge` is 'start' or 'end'. A `minuteOfDay` outside 0 to 1439 reaches the adjacent day. */
export const setRangeMinute = (range, edge, minuteOfDay, getPhoneOffsetMinutes) => {
  const time = range[edge];
  const localMs = getDayIndex(time.timeMs, time.offsetMinutes) * DAY_MS + minuteOfDay * MINUTE_MS;
  return {...range, [edge]: setLocalMs(time, localMs, getPhoneOffsetMinutes)};
};

/** Moves `edge` to the yyyy-mm-dd `dayKey`. The end follows a change of the start's day. */
export const setRangeDay = (range, edge, dayKey, getPhoneOffsetMinutes) => {
  const {timeMs, offsetMinutes} = range[edge];
  const shiftMs = Date.parse(dayKey) - getDayIndex(timeMs, offsetMinutes) * DAY_MS;
  const shiftTime = time => setLocalMs(time, getLocalMs(time) + shiftMs, getPhoneOffsetMinutes);
  return {
    start: edge === 'start' ? shiftTime(range.start) : range.start,
    end: shiftTime(range.end),
  };
};

/** Returns the hour that ended most recently, on a multiple of 5 minutes. */
export const getDefaultRange = (nowMs, getPhoneOffsetMinutes) => {
  const endMs = nowMs - (nowMs % DEFAULT_TIME_STEP_MS);
  const createTime = timeMs => ({timeMs, offsetMinutes: getPhoneOffsetMinutes(timeMs)});
  return {start: createTime(endMs - HOUR_MS), end: createTime(endMs)};
};

export const getMomentRange = moment => ({
  start: {timeMs: moment.startAt, offsetMinutes: moment.startOffsetMinutes},
  end: {timeMs: moment.lastSeenAt, offsetMinutes: moment.endOffsetMinutes},
});

/** Returns `moment` with the times of `range`. */
export const applyRange = (momentsByMonth, moment, {start, end}) => {
  const corrected = {
    ...moment,
    startAt: start.timeMs,
    startOffsetMinutes: start.offsetMinutes,
    endAt: end.timeMs,
    lastSeenAt: end.timeMs,
    endOffsetMinutes: end.offsetMinutes,
  };
  // Seconds are never shown, so a start in the minute in which another moment ends follows it.
  const previous = findOverlappingMoment(momentsByMonth, {
    ...corrected,
    lastSeenAt: start.timeMs + 1,
  });
  const isAdjacent = previous !== null && previous.lastSeenAt - start.timeMs < MINUTE_MS;
  return isAdjacent ? {...corrected, startAt: previous.lastSeenAt} : corrected;
};

/** Returns `{code, overlappingMoment}` for a result of applyRange that cannot be saved, or null. */
export const getCorrectionError = (momentsByMonth, moment, nowMs) => {
  if (moment.state === 'open') {
    return {code: 'ONGOING'};
  }
  if (Math.max(moment.startAt, moment.lastSeenAt) > nowMs) {
    return {code: 'FUTURE_TIME'};
  }
  if (getDurationMs(moment) <= 0) {
    return {code: 'END_NOT_AFTER_START'};
  }
  if (getDurationMs(moment) > MAX_MOMENT_DURATION_MS) {
    return {code: 'TOO_LONG'};
  }
  const overlappingMoment = findOverlappingMoment(momentsByMonth, moment);
  return overlappingMoment && {code: 'OVERLAP', overlappingMoment};
};
