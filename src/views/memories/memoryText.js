import {formatCount} from '../../domain/format';
import {getAnniversary} from '../../domain/highlights';
import {getDurationMs} from '../../domain/moments';
import {HOUR_MS, toLocalDate} from '../../domain/time';

const FULL_DAY_DURATION_MS = 8 * HOUR_MS;

const DAY_PARTS = [
  {endHour: 5, title: 'A night'},
  {endHour: 12, title: 'A morning'},
  {endHour: 17, title: 'An afternoon'},
  {endHour: 24, title: 'An evening'},
];

/** "An evening with Maya" */
export const formatMemoryTitle = (moment, name) => {
  const hour = toLocalDate(moment.startAt, moment.startOffsetMinutes).getUTCHours();
  const isFullDay = hour < 17 && getDurationMs(moment) >= FULL_DAY_DURATION_MS;
  return `${isFullDay ? 'A day' : DAY_PARTS.find(part => hour < part.endHour).title} with ${name}`;
};

/** "One year ago this week", "3 months ago this week" or "From your memories" */
export const formatHighlightLabel = (moment, weekKey) => {
  const anniversary = getAnniversary(moment, weekKey);
  if (!anniversary) {
    return 'From your memories';
  }
  const {count, unit} = anniversary;
  return `${count === 1 ? `One ${unit}` : formatCount(count, unit)} ago this week`;
};
