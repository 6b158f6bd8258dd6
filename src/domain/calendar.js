import moment from 'moment';

const WEEK_LENGTH = 7;

export const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

/** Returns the weeks of a yyyy-mm month from Sunday: 7 cells of `{day, dayKey}` or null each. */
export const getCalendarWeeks = monthKey => {
  const firstDay = moment.utc(monthKey);
  const leadingCellCount = firstDay.day();
  const dayCount = firstDay.daysInMonth();
  const createCell = cellIndex => {
    const day = cellIndex - leadingCellCount + 1;
    return day >= 1 && day <= dayCount
      ? {day, dayKey: `${monthKey}-${String(day).padStart(2, '0')}`}
      : null;
  };
  return Array.from(
    {length: Math.ceil((leadingCellCount + dayCount) / WEEK_LENGTH)},
    (_, weekIndex) =>
      WEEKDAY_INITIALS.map((initial, dayIndex) => createCell(weekIndex * WEEK_LENGTH + dayIndex)),
  );
};
