import {formatDate, formatDuration, formatNameList} from '../../../domain/format';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {useMomentGroup} from '../cards/useMomentGroup';

/** Returns the `{title, subtitle}` of a screen about one moment or a group. */
export const useMomentTitles = moments => {
  const {formatTime, formatTimeRange} = useTimeFormat();
  const {names, span} = useMomentGroup(moments);
  const times = moments.some(moment => moment.state === 'open')
    ? `since ${formatTime(span.startAt, span.startOffsetMinutes)}`
    : formatTimeRange(span);
  // A narrow header would otherwise wrap "PM" onto a line of its own.
  const unbrokenTimes = times.replace(/ (?=[AP]M)/g, '\u00a0');

  return {
    title: `${formatDuration(span.durationMs)} with ${formatNameList(names)}`,
    subtitle: `${formatDate(span.startAt, span.startOffsetMinutes)} · ${unbrokenTimes}`,
  };
};
