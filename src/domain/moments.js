import {DAY_MS, getMonthKey, MINUTE_MS} from './time';

export const MIN_KEPT_DURATION_MS = 2 * MINUTE_MS;

// Bounds the overlap search. Detection splits a moment within about 48 hours, and a moment that
// the user adds or edits must not exceed this value.
export const MAX_MOMENT_DURATION_MS = 4 * DAY_MS;

export const createMoment = ({id, connectionId, startAt, offsetMinutes}) => ({
  id,
  connectionId,
  startAt,
  endAt: null,
  lastSeenAt: startAt,
  startOffsetMinutes: offsetMinutes,
  endOffsetMinutes: offsetMinutes,
  state: 'open',
  favorite: false,
  note: null,
  notifiedAt: null,
  isManual: false,
  media: [],
  points: [],
});

export const getMomentMonthKey = moment => getMonthKey(moment.startAt, moment.startOffsetMinutes);

export const getDurationMs = moment => moment.lastSeenAt - moment.startAt;

export const listPhotos = moment => moment.media.filter(row => row.kind === 'photo');

export const listClips = moment => moment.media.filter(row => row.kind === 'clip');

/** Whether the moment belongs in Memories. */
export const isEnriched = moment =>
  moment.favorite || moment.note !== null || moment.media.length > 0;

/** Whether the moment survives being closed now. */
export const isKept = moment =>
  getDurationMs(moment) >= MIN_KEPT_DURATION_MS ||
  moment.isManual ||
  isEnriched(moment) ||
  moment.points.length > 0;

const findOverlapInMonth = (moments, candidate, earliestStartAt) => {
  for (let index = moments.length - 1; index >= 0; index -= 1) {
    const moment = moments[index];
    if (moment.startAt < earliestStartAt) {
      break;
    }
    if (
      moment.connectionId === candidate.connectionId &&
      moment.id !== candidate.id &&
      moment.startAt < candidate.lastSeenAt &&
      candidate.startAt < moment.lastSeenAt
    ) {
      return moment;
    }
  }
  return null;
};

/** Returns another moment with the same person that overlaps `candidate`, or null. */
export const findOverlappingMoment = (momentsByMonth, candidate) => {
  const earliestStartAt = candidate.startAt - MAX_MOMENT_DURATION_MS;
  // A stored UTC offset is less than one day, and the range spans at most two months.
  const firstMonth = momentsByMonth[getMonthKey(earliestStartAt - DAY_MS, 0)] ?? [];
  const lastMonth = momentsByMonth[getMonthKey(candidate.lastSeenAt + DAY_MS, 0)] ?? [];
  return (
    findOverlapInMonth(lastMonth, candidate, earliestStartAt) ??
    (firstMonth === lastMonth ? null : findOverlapInMonth(firstMonth, candidate, earliestStartAt))
  );
};
