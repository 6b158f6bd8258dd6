import {
  formatCount,
  formatCountdown,
  formatDate,
  formatDayAndTime,
  formatDuration,
  formatMonth,
  formatNameList,
  formatRelativeTime,
  formatTimeRange,
  formatTotalDuration,
} from '../../src/domain/format';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {createClosedMoment} from '../factories/createClosedMoment';

const NOW_MS = Date.parse('2026-10-18T15:00:00Z');

test.each([
  [-MINUTE_MS, '0 min'],
  [50 * MINUTE_MS, '50 min'],
  [HOUR_MS - 1, '1 h'],
  [205 * MINUTE_MS, '3 h 25 min'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [50 * MINUTE_MS, '50 min'],
  [3.5 * HOUR_MS, '3.5 h'],
  [9 * HOUR_MS, '9 h'],
  [1486.9 * HOUR_MS, '1,486 h'],
])('formats a total of %d ms as %s', (durationMs, expected) => {
  expect(formatTotalDuration(durationMs)).toBe(expected);
});

test.each([
  [761_000, '12:41'],
  [1, '0:01'],
  [-5000, '0:00'],
])('formats a countdown of %d ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  ['09:40', 205, false, '9:40 AM – 1:05 PM'],
  ['12:30', 50, false, '12:30 – 1:20 PM'],
  ['09:40', 205, true, '09:40 – 13:05'],
  ['22:00', 180, false, '10:00 PM – 1:00 AM next day'],
  ['23:00', 28 * 60, true, '23:00 – 03:00 on Oct 19'],
])(
  'formats %s plus %d minutes (24-hour: %s) as %s',
  (time, minuteCount, uses24HourFormat, expected) => {
    const moment = createClosedMoment({
      startAt: `2026-10-17T${time}Z`,
      durationMs: minuteCount * MINUTE_MS,
    });

    expect(formatTimeRange(moment, uses24HourFormat)).toBe(expected);
  },
);

test('formats a moment at its stored UTC offset', () => {
  const moment = createClosedMoment({startAt: '2026-05-31T20:30Z', offsetMinutes: 720});

  expect(formatDate(moment.startAt, moment.startOffsetMinutes)).toBe('Mon, Jun 1, 2026');
  expect(formatTimeRange(moment, true)).toBe('08:30 – 09:30');
});

test('uses separate start and end offsets across the end of daylight saving time', () => {
  const moment = createClosedMoment({
    startAt: '2024-10-26T23:30Z',
    durationMs: 3 * HOUR_MS,
    offsetMinutes: 120,
    endOffsetMinutes: 60,
  });

  expect(formatTimeRange(moment, true)).toBe('01:30 – 03:30');
  expect(formatDuration(moment.endAt - moment.startAt)).toBe('3 h');
});

test.each([
  ['2026-10-18T15:05Z', 'just now'],
  ['2026-10-18T14:55Z', '5 min ago'],
  ['2026-10-18T12:00Z', '3 h ago'],
  ['2026-10-17T09:00Z', 'yesterday'],
  ['2026-10-16T23:00Z', '2 days ago'],
  ['2026-10-15T09:00Z', 'Thursday'],
  ['2026-10-11T09:00Z', 'Oct 11'],
  ['2025-10-12T09:00Z', 'Oct 12, 2025'],
])('formats %s as the relative time %s', (time, expected) => {
  expect(formatRelativeTime(Date.parse(time), NOW_MS, 0)).toBe(expected);
});

test('formats a relative day with its local time', () => {
  expect(formatDayAndTime(Date.parse('2026-10-17T23:14Z'), NOW_MS, 480, false)).toBe(
    'today, 7:14 AM',
  );
});

test('formats a month key', () => {
  expect(formatMonth('2026-10')).toBe('October 2026');
});

test.each([
  [1, '1 moment'],
  [0, '0 moments'],
  [1204, '1,204 moments'],
])('formats the count %d as %s', (count, expected) => {
  expect(formatCount(count, 'moment')).toBe(expected);
});

test.each([
  [['Maya', 'Dad', 'Priya'], 'Maya, Dad and Priya'],
  [['Maya', 'Dad', 'Priya', 'Leo'], 'Maya, Dad and 2 others'],
])('formats the names %j as %s', (names, expected) => {
  expect(formatNameList(names)).toBe(expected);
});
