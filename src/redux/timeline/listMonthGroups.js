import {weakMapMemoize} from '@reduxjs/toolkit';
import {groupMoments} from '../../domain/groups';
import {compareByStart} from '../../domain/totals';

const NO_MOMENTS = [];

/** Returns the `laterMoments` that share a group with one of `earlierMoments`. */
const listCarriedMoments = weakMapMemoize((earlierMoments, laterMoments) => {
  const laterStartAt = laterMoments[0]?.startAt ?? Infinity;
  const overlappingMoments = earlierMoments.filter(moment => moment.lastSeenAt > laterStartAt);
  if (overlappingMoments.length === 0) {
    return NO_MOMENTS;
  }
  const isEarlier = moment => overlappingMoments.includes(moment);
  return groupMoments([...overlappingMoments, ...laterMoments].sort(compareByStart))
    .filter(group => group.some(isEarlier))
    .flatMap(group => group.filter(moment => !isEarlier(moment)));
});

const groupMonth = weakMapMemoize((moments, removedMoments, addedMoments) => {
  const ownMoments =
    removedMoments.length > 0
      ? moments.filter(moment => !removedMoments.includes(moment))
      : moments;
  return groupMoments(
    addedMoments.length > 0 ? [...ownMoments, ...addedMoments].sort(compareByStart) : ownMoments,
  );
});

/**
 * Returns the groups of `months[index]`, memoized. `months` holds each month's moments, newest
 * month first. A group with moments in two months belongs to the earlier one.
 */
export const listMonthGroups = (months, index) =>
  groupMonth(
    months[index],
    listCarriedMoments(months[index + 1] ?? NO_MOMENTS, months[index]),
    listCarriedMoments(months[index], months[index - 1] ?? NO_MOMENTS),
  );
