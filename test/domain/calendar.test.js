import {getCalendarWeeks} from '../../src/domain/calendar';

const listDays = week => week.map(cell => cell?.day ?? null);

test('pads the first and last week of a month', () => {
  const weeks = getCalendarWeeks('2026-09');

  expect(listDays(weeks[0])).toEqual([null, null, 1, 2, 3, 4, 5]);
  expect(listDays(weeks.at(-1))).toEqual([27, 28, 29, 30, null, null, null]);
});

test('includes a leap day', () => {
  expect(getCalendarWeeks('2024-02').flat().filter(Boolean).at(-1).dayKey).toBe('2024-02-29');
});
