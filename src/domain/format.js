import moment from 'moment';

import {joinNames} from './text';
import {DAY_MS, getDayIndex, HOUR_MS, MINUTE_MS, SECOND_MS, toLocalDate} from './time';

const DATE_PATTERNS = {
  full: 'ddd, MMM D, YYYY',
  long: 'dddd, MMMM D, YYYY',
  medium: 'MMM D, YYYY',
  short: 'MMM D',
  monthAndYear: 'MMMM YYYY',
  weekday: 'dddd',
  shortWeekday: 'ddd',
  day: 'D',
};

const MONTH_PATTERNS = {full: 'MMMM YYYY', name: 'MMMM', short: 'MMM', year: 'YYYY'};

const formatLocal = (timeMs, offsetMinutes, pattern) =>
  moment.utc(toLocalDate(timeMs, offsetMinutes)).format(pattern);

/** "1,204" */
export const formatNumber = value => String(value).replace(/\B(?=(\d{3})+$)/g, ',');

/** "moment" or "moments" */
export const pluralize = (count, singular, plural = `${singular}s`) =>
  count === 1 ? singular : plural;

/** "1 moment", "1,204 moments" */
export const formatCount = (count, singular, plural) =>
  `${formatNumber(count)} ${pluralize(count, singular, plural)}`;

/** "Maya, Dad and Priya", or "Maya, Dad and 3 others" for more than `maxCount` names. */
export const formatNameList = (names, maxCount = 3) =>
  joinNames(
    names.length > maxCount
      ? [...names.slice(0, maxCount - 1), formatCount(names.length - maxCount + 1, 'other')]
      : names,
  );

/** "12 KB", "0.4 MB", "312 MB", "2.1 GB" */
export const formatByteCount = byteCount => {
  if (byteCount < 1e5) {
    return `${Math.ceil(byteCount / 1e3)} KB`;
  }
  const [value, unit] = byteCount < 1e9 ? [byteCount / 1e6, 'MB'] : [byteCount / 1e9, 'GB'];
  return `${value < 10 ? Number(value.toFixed(1)) : formatNumber(Math.round(value))} ${unit}`;
};

/** "50 min", "3 h", "3 h 25 min" */
export const formatDuration = durationMs => {
  const minuteCount = Math.max(0, Math.round(durationMs / MINUTE_MS));
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${formatNumber(hours)} h` : `${formatNumber(hours)} h ${minutes} min`;
};

/** A total that fits a narrow column: "50 min", "3.5 h", "486 h". */
export const formatTotalDuration = durationMs => {
  const hours = durationMs / HOUR_MS;
  if (hours < 1) {
    return formatDuration(durationMs);
  }
  return `${hours < 10 ? Number(hours.toFixed(1)) : formatNumber(Math.floor(hours))} h`;
};

/** "12:41", "0:08". Rounds up, so that "0:00" shows only when no time remains. */
export const formatCountdown = remainingMs =>
  moment.utc(Math.max(0, Math.ceil(remainingMs / SECOND_MS)) * SECOND_MS).format('m:ss');

/** "6:12 PM" or "18:12" */
export const formatTime = (timeMs, offsetMinutes, uses24HourFormat) =>
  formatLocal(timeMs, offsetMinutes, uses24HourFormat ? 'HH:mm' : 'h:mm A');

/** "9:40 AM – 1:05 PM", "12:30 – 1:20 PM", "10:00 PM – 1:00 AM next day" */
export const formatTimeRange = (
  {startAt, lastSeenAt, startOffsetMinutes, endOffsetMinutes},
  uses24HourFormat,
) => {
  const start = formatTime(startAt, startOffsetMinutes, uses24HourFormat);
  const end = formatTime(lastSeenAt, endOffsetMinutes, uses24HourFormat);
  const dayCount =
    getDayIndex(lastSeenAt, endOffsetMinutes) - getDayIndex(startAt, startOffsetMinutes);
  if (dayCount !== 0) {
    const endDay =
      dayCount === 1 ? 'next day' : `on ${formatDate(lastSeenAt, endOffsetMinutes, 'short')}`;
    return `${start} – ${end} ${endDay}`;
  }
  const [startDigits, startPeriod] = start.split(' ');
  return `${startPeriod === end.split(' ')[1] ? startDigits : start} – ${end}`;
};

/** `style` is a key of DATE_PATTERNS. The default gives "Sat, Oct 17, 2026". */
export const formatDate = (timeMs, offsetMinutes, style = 'full') =>
  formatLocal(timeMs, offsetMinutes, DATE_PATTERNS[style]);

/** Formats a yyyy-mm-dd key. `style` is a key of DATE_PATTERNS. */
export const formatDayKey = (dayKey, style = 'full') =>
  moment.utc(dayKey).format(DATE_PATTERNS[style]);

/** Formats a yyyy-mm key. `style` is a key of MONTH_PATTERNS. The default gives "October 2026". */
export const formatMonth = (monthKey, style = 'full') =>
  moment.utc(monthKey).format(MONTH_PATTERNS[style]);

const formatRelativeDay = (timeMs, nowMs, offsetMinutes) => {
  const dayCount = getDayIndex(nowMs, offsetMinutes) - getDayIndex(timeMs, offsetMinutes);
  const recentDay = ['today', 'yesterday', '2 days ago'][Math.max(0, dayCount)];
  if (recentDay) {
    return recentDay;
  }
  if (dayCount < 7) {
    return formatDate(timeMs, offsetMinutes, 'weekday');
  }
  const isSameYear =
    formatLocal(timeMs, offsetMinutes, 'YYYY') === formatLocal(nowMs, offsetMinutes, 'YYYY');
  return formatDate(timeMs, offsetMinutes, isSameYear ? 'short' : 'medium');
};

/** "just now", "5 min ago", "3 h ago", "yesterday", "2 days ago", "Thursday", "Oct 12" */
export const formatRelativeTime = (timeMs, nowMs, offsetMinutes) => {
  const elapsedMs = nowMs - timeMs;
  if (elapsedMs < MINUTE_MS) {
    return 'just now';
  }
  if (elapsedMs < HOUR_MS) {
    return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  }
  if (elapsedMs < DAY_MS) {
    return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  }
  return formatRelativeDay(timeMs, nowMs, offsetMinutes);
};

/** "today, 7:14 AM", "Oct 12, 7:14 AM" */
export const formatDayAndTime = (timeMs, nowMs, offsetMinutes, uses24HourFormat) =>
  `${formatRelativeDay(timeMs, nowMs, offsetMinutes)}, ${formatTime(timeMs, offsetMinutes, uses24HourFormat)}`;
