import {formatNumber, formatTotalDuration, pluralize} from '../../domain/format';

/**
 * Returns the three `{value, label}` figures of a book, poster or year. The third counts places or,
 * if there are none, days.
 */
export const listTotalStats = ({momentCount, durationMs}, {placeCount = 0, dayCount}) => {
  const [count, noun] = placeCount > 0 ? [placeCount, 'place'] : [dayCount, 'day'];
  return [
    {value: formatNumber(momentCount), label: pluralize(momentCount, 'moment')},
    {value: formatTotalDuration(durationMs), label: 'together'},
    {value: formatNumber(count), label: pluralize(count, noun)},
  ];
};
