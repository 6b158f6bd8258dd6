import {getTimeZone, uses24HourClock} from 'react-native-localize';
import {MINUTE_MS} from '../domain/time';

const DATE_TIME_FIELDS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
};

const getZoneOffsetMinutes = (timeZone, timeMs) => {
  const text = new Intl.DateTimeFormat('en-US', {...DATE_TIME_FIELDS, timeZone}).format(timeMs);
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // With hour12: false, some implementations format midnight as hour 24.
  const localTimeMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return localTimeMs / MINUTE_MS - Math.floor(timeMs / MINUTE_MS);
};

export const createClock = () => {
  const launchTimeZone = getTimeZone();

  return {
    now: () => Date.now(),

    // Hermes caches the time zone of Date for the life of the process, which can outlast a flight.
    getUtcOffsetMinutes: timeMs => {
      const timeZone = getTimeZone();
      return timeZone === launchTimeZone
        ? 0 - new Date(timeMs).getTimezoneOffset()
        : getZoneOffsetMinutes(timeZone, timeMs);
    },

    uses24HourFormat: () => uses24HourClock(),

    setTimer: (callback, delayMs) => {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
  };
};
