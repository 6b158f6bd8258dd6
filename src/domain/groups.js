import {getDurationMs} from './moments';
import {compareByStart, getUnionDurationMs} from './totals';

const isMostlyOverlapping = (first, second) => {
  const overlapMs =
    Math.min(first.lastSeenAt, second.lastSeenAt) - Math.max(first.startAt, second.startAt);
  return (
    first.connectionId !== second.connectionId &&
    2 * overlapMs >= Math.max(getDurationMs(first), getDurationMs(second))
  );
};

/**
 * Partitions `moments`, ordered by `startAt`, into groups in the same order. Two moments share a
 * group if their overlap is at least half of the longer one, or if a chain of such pairs joins them.
 */
export const groupMoments = moments => {
  const groups = [];
  // The groups that have not ended before the current moment's start.
  let candidates = [];
  for (const moment of moments) {
    candidates = candidates.filter(group =>
      group.some(member => member.lastSeenAt >= moment.startAt),
    );
    const [match, ...otherMatches] = candidates.filter(group =>
      group.some(member => isMostlyOverlapping(member, moment)),
    );
    if (match) {
      match.push(...otherMatches.flatMap(group => group.splice(0)), moment);
      match.sort(compareByStart);
    } else {
      groups.push([moment]);
      candidates.push(groups.at(-1));
    }
  }
  return groups.filter(group => group.length > 0);
};

/** Returns the time fields of a moment that covers `group`, and the group's total duration. */
export const getGroupSpan = group => {
  const {startAt, startOffsetMinutes} = group[0];
  const {lastSeenAt, endOffsetMinutes} = group.reduce((latest, moment) =>
    moment.lastSeenAt > latest.lastSeenAt ? moment : latest,
  );
  const durationMs = getUnionDurationMs(group);
  return {startAt, startOffsetMinutes, lastSeenAt, endOffsetMinutes, durationMs};
};

export const listConnectionIds = group => [...new Set(group.map(moment => moment.connectionId))];
