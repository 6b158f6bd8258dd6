export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns a Date whose UTC fields are the local date and time at `offsetMinutes`. */
export const toLocalDate = (timeMs, offsetMinutes) => new Date(timeMs + offsetMinutes * MINUTE_MS);

/** Returns the number of local days since 1970-01-01. */
export const getDayIndex = (timeMs, offsetMinutes) =>
  Math.floor((timeMs + offsetMinutes * MINUTE_MS) / DAY_MS);

/** Returns the local date as yyyy-mm-dd. */
export const getDayKey = (timeMs, offsetMinutes) =>
  toLocalDate(timeMs, offsetMinutes).toISOString().slice(0, 10);

/** Returns the local month as yyyy-mm. */
export const getMonthKey = (timeMs, offsetMinutes) => getDayKey(timeMs, offsetMinutes).slice(0, 7);

export const addMonths = (monthKey, monthCount) => {
  const [year, month] = monthKey.split('-').map(Number);
  return getMonthKey(Date.UTC(year, month - 1 + monthCount), 0);
};
