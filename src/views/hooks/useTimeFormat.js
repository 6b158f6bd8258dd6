import {useMemo} from 'react';

import * as format from '../../domain/format';
import {useServices} from './useServices';

/**
 * Binds the formatters to the phone's 12 or 24 hour setting. An omitted `offsetMinutes` is the
 * phone's current time zone; a moment's times pass their stored offset.
 */
export const useTimeFormat = () => {
  const {clock} = useServices();

  return useMemo(
    () => ({
      formatTime: (timeMs, offsetMinutes = clock.getUtcOffsetMinutes(timeMs)) =>
        format.formatTime(timeMs, offsetMinutes, clock.uses24HourFormat()),
      formatTimeRange: moment => format.formatTimeRange(moment, clock.uses24HourFormat()),
      formatDate: (timeMs, style, offsetMinutes = clock.getUtcOffsetMinutes(timeMs)) =>
        format.formatDate(timeMs, offsetMinutes, style),
      formatRelativeTime: (timeMs, nowMs) =>
        format.formatRelativeTime(timeMs, nowMs, clock.getUtcOffsetMinutes(timeMs)),
      formatDayAndTime: (timeMs, nowMs) =>
        format.formatDayAndTime(
          timeMs,
          nowMs,
          clock.getUtcOffsetMinutes(timeMs),
          clock.uses24HourFormat(),
        ),
    }),
    [clock],
  );
};
