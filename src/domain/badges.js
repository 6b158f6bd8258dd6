import {isConnected} from './connections';
import {getDurationMs, MIN_KEPT_DURATION_MS} from './moments';
import {DAY_MS, getMonthKey, HOUR_MS} from './time';

export const FIRST_POSTER_BADGE_ID = 'firstPoster';

/** The badges of one connection, in display order. `metric` is a key of METRICS. */
export const CONNECTION_BADGES = [
  {id: 'firstMoment', metric: 'moments', target: 1},
  {id: 'moments10', metric: 'moments', target: 10},
  {id: 'hours10', metric: 'hours', target: 10},
  {id: 'months3', metric: 'consecutiveMonths', target: 3},
  {id: 'moments100', metric: 'moments', target: 100},
  {id: 'hours100', metric: 'hours', target: 100},
  {id: 'year1', metric: 'connectedDays', target: 365},
  {id: 'months12', metric: 'consecutiveMonths', target: 12},
  {id: 'hours1000', metric: 'hours', target: 1000},
];

/** Earning this badge with any connection unlocks the extra poster styles. */
export const STYLE_UNLOCK_BADGE = CONNECTION_BADGES.find(badge => badge.id === 'moments10');

/** A short open moment does not count, even if enriched, because it can still be discarded. */
export const countsTowardBadges = moment =>
  moment.state === 'closed' || getDurationMs(moment) >= MIN_KEPT_DURATION_MS;

const getMonthIndex = monthKey => Number(monthKey.slice(0, 4)) * 12 + Number(monthKey.slice(5));

/** Summarizes one connection's moments in one month. They never overlap, so durations add up. */
export const summarizeBadgeMonth = (monthMoments, monthKey) => {
  const moments = monthMoments.filter(countsTowardBadges);
  return {
    monthIndex: getMonthIndex(monthKey),
    moments,
    durationMs: moments.reduce((sum, moment) => sum + getDurationMs(moment), 0),
  };
};

const findMomentCountTime = ({months}, target) => {
  let remainingCount = target;
  for (const {moments} of months) {
    if (remainingCount <= moments.length) {
      return moments[remainingCount - 1].startAt;
    }
    remainingCount -= moments.length;
  }
  return null;
};

const findHourCountTime = ({months}, target) => {
  let remainingMs = target * HOUR_MS;
  for (const {moments, durationMs} of months) {
    if (remainingMs > durationMs) {
      remainingMs -= durationMs;
      continue;
    }
    for (const moment of moments) {
      if (remainingMs <= getDurationMs(moment)) {
        return moment.startAt + remainingMs;
      }
      remainingMs -= getDurationMs(moment);
    }
  }
  return null;
};

/** Returns, for each month, the number of consecutive months that end with it. */
const listRunLengths = months => {
  let runLength = 0;
  return months.map((month, index) => {
    runLength = months[index - 1]?.monthIndex === month.monthIndex - 1 ? runLength + 1 : 1;
    return runLength;
  });
};

const findConsecutiveMonthsTime = ({months}, target) =>
  months[listRunLengths(months).indexOf(target)]?.moments[0].startAt ?? null;

// A run stays alive through the current month, in which there can still be a moment.
const getCurrentRunLength = ({months, nowMs, offsetMinutes}) =>
  months.at(-1)?.monthIndex >= getMonthIndex(getMonthKey(nowMs, offsetMinutes)) - 1
    ? listRunLengths(months).at(-1)
    : 0;

const getConnectedDayCount = ({connection, nowMs}) =>
  isConnected(connection) ? Math.max(0, nowMs - connection.createdAt) / DAY_MS : 0;

const METRICS = {
  moments: {
    getValue: ({months}) => months.reduce((sum, month) => sum + month.moments.length, 0),
    findEarnedAt: findMomentCountTime,
  },
  hours: {
    getValue: ({months}) => months.reduce((sum, month) => sum + month.durationMs, 0) / HOUR_MS,
    findEarnedAt: findHourCountTime,
  },
  consecutiveMonths: {getValue: getCurrentRunLength, findEarnedAt: findConsecutiveMonthsTime},
  connectedDays: {
    getValue: getConnectedDayCount,
    findEarnedAt: (history, target) =>
      getConnectedDayCount(history) >= target
        ? history.connection.createdAt + target * DAY_MS
        : null,
  },
};

// `history` is `{connection, months, nowMs, offsetMinutes}`, where `months` holds the results of
// summarizeBadgeMonth that have a moment, oldest first.

/** Returns the time at which `history` met the badge's condition, or null. */
export const findEarnedAt = ({metric, target}, history) =>
  METRICS[metric].findEarnedAt(history, target);

/** Returns the whole number of units that `history` has toward the badge's target. */
export const getBadgeProgress = ({metric, target}, history) =>
  Math.min(target, Math.floor(METRICS[metric].getValue(history)));
