import {isEnriched, listPhotos} from './moments';
import {DAY_MS, getDayIndex, getDayKey, getMonthKey, toLocalDate} from './time';

const MIN_AGE_MS = 28 * DAY_MS;
const WEEK_MS = 7 * DAY_MS;
const AVERAGE_MONTH_MS = 30.4375 * DAY_MS;
const MONTHS_PER_YEAR = 12;

/** Returns the Monday of the local week as yyyy-mm-dd. */
export const getWeekKey = (timeMs, offsetMinutes) => {
  const daysSinceMonday = (toLocalDate(timeMs, offsetMinutes).getUTCDay() + 6) % 7;
  return getDayKey(timeMs - daysSinceMonday * DAY_MS, offsetMinutes);
};

// Below, a date is the epoch milliseconds of its midnight in UTC.

const getStartDate = moment => getDayIndex(moment.startAt, moment.startOffsetMinutes) * DAY_MS;

/** A day that the earlier month lacks becomes that month's last day. */
const subtractMonths = (dateMs, monthCount) => {
  const date = new Date(dateMs);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() - monthCount;
  return Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0));
};

/** Returns the first and last date of the week, moved `monthCount` months back. */
const getEarlierWeek = (weekKey, monthCount) =>
  [Date.parse(weekKey), Date.parse(weekKey) + 6 * DAY_MS].map(dateMs =>
    subtractMonths(dateMs, monthCount),
  );

const isInRange = (moment, [firstDate, lastDate]) =>
  getStartDate(moment) >= firstDate && getStartDate(moment) <= lastDate;

const countMonthsSince = (dateMs, weekKey) =>
  Math.round((Date.parse(weekKey) + WEEK_MS / 2 - dateMs) / AVERAGE_MONTH_MS);

/** Returns `{unit, count}` if `moment` is from this week in an earlier 'year' or 'month', or null. */
export const getAnniversary = (moment, weekKey) => {
  const monthCount = countMonthsSince(getStartDate(moment), weekKey);
  if (monthCount < 1 || !isInRange(moment, getEarlierWeek(weekKey, monthCount))) {
    return null;
  }
  return monthCount % MONTHS_PER_YEAR === 0
    ? {unit: 'year', count: monthCount / MONTHS_PER_YEAR}
    : {unit: 'month', count: monthCount};
};

export const canBeHighlight = (moment, {connectionsById, nowMs}) =>
  isEnriched(moment) &&
  nowMs - moment.startAt > MIN_AGE_MS &&
  !connectionsById[moment.connectionId]?.isHidden;

/** Lists the moments from the week's dates, every `intervalMonthCount` months back. */
const listAnniversaryMoments = (momentsByMonth, weekKey, intervalMonthCount) => {
  const [oldestMonthKey] = Object.keys(momentsByMonth).sort();
  const maxMonthCount = countMonthsSince(Date.parse(oldestMonthKey), weekKey) + 1;
  const length = Math.floor(maxMonthCount / intervalMonthCount);
  return Array.from({length}, (_, index) => (index + 1) * intervalMonthCount).flatMap(count => {
    const range = getEarlierWeek(weekKey, count);
    return [...new Set(range.map(dateMs => getMonthKey(dateMs, 0)))]
      .flatMap(monthKey => momentsByMonth[monthKey] ?? [])
      .filter(moment => isInRange(moment, range));
  });
};

/** Prefers a moment with a photo, and rotates through equal candidates from week to week. */
const chooseCandidate = (candidates, weekKey) => {
  const withPhotos = candidates.filter(moment => listPhotos(moment).length > 0);
  const preferred = withPhotos.length > 0 ? withPhotos : candidates;
  return preferred[Math.floor(Date.parse(weekKey) / WEEK_MS) % preferred.length];
};

/**
 * Returns the week's highlight, or null: from the same week of an earlier year, else the same days
 * of an earlier month, else any time. `previousMomentId` is chosen only if there is no other.
 */
export const chooseHighlight = ({momentsByMonth, weekKey, previousMomentId, ...conditions}) => {
  const tiers = [
    () => listAnniversaryMoments(momentsByMonth, weekKey, MONTHS_PER_YEAR),
    () => listAnniversaryMoments(momentsByMonth, weekKey, 1),
    () => Object.values(momentsByMonth).flat(),
  ];
  let previousMoment = null;
  for (const listMoments of tiers) {
    const eligible = listMoments().filter(moment => canBeHighlight(moment, conditions));
    const candidates = eligible.filter(moment => moment.id !== previousMomentId);
    if (candidates.length > 0) {
      return chooseCandidate(candidates, weekKey);
    }
    previousMoment = eligible[0] ?? null;
  }
  return previousMoment;
};
