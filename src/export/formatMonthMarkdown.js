import {getConnectionName} from '../domain/connections';
import {
  formatCount,
  formatDayKey,
  formatDuration,
  formatMonth,
  formatTimeRange,
} from '../domain/format';
import {getDurationMs, listClips, listPhotos} from '../domain/moments';
import {getDayKey} from '../domain/time';
import {getUnionDurationMs} from '../domain/totals';
import {escapeLine, quoteText} from './escapeMarkdown';
import {getMediaName} from './records';

const getStartDayKey = moment => getDayKey(moment.startAt, moment.startOffsetMinutes);

const formatPoint = ({placeId, lat, lng}, places) =>
  places[placeId] ? `At ${escapeLine(places[placeId].name)} (${lat}, ${lng})` : `At ${lat}, ${lng}`;

const listMomentBlocks = (moment, {state, hasFile, uses24HourFormat}) => {
  const facts = [
    formatTimeRange(moment, uses24HourFormat),
    formatDuration(getDurationMs(moment)),
    moment.favorite && 'Favorite',
    moment.isManual && 'Added by you',
  ];
  const formatLink = (row, label) => `[${label}](${getMediaName(row, moment)})`;

  return [
    `### With ${escapeLine(getConnectionName(state.connections[moment.connectionId]))}`,
    facts.filter(Boolean).join(' · '),
    ...(moment.note === null ? [] : [quoteText(moment.note)]),
    ...moment.points.map(point => formatPoint(point, state.places)),
    ...listPhotos(moment).map((row, index) =>
      hasFile(row) ? `!${formatLink(row, `Photo ${index + 1}`)}` : 'A photo was missing.',
    ),
    ...listClips(moment).map((row, index) =>
      hasFile(row) ? formatLink(row, `Voice clip ${index + 1}`) : 'A voice clip was missing.',
    ),
  ];
};

/** `source` is `{state, hasFile, uses24HourFormat}`. Links are relative to the month's directory. */
export const formatMonthMarkdown = (monthKey, source) => {
  const moments = source.state.moments[monthKey];
  const totalDuration = formatDuration(getUnionDurationMs(moments));
  const blocks = [
    `# ${formatMonth(monthKey)}`,
    `${formatCount(moments.length, 'moment')} · ${totalDuration} together`,
  ];
  let previousDayKey = null;
  for (const moment of moments) {
    const dayKey = getStartDayKey(moment);
    if (dayKey !== previousDayKey) {
      blocks.push(`## ${formatDayKey(dayKey, 'long')}`);
    }
    previousDayKey = dayKey;
    blocks.push(...listMomentBlocks(moment, source));
  }
  return `${blocks.join('\n\n')}\n`;
};
