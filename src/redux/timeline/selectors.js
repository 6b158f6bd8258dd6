import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {getConnectionName, isConnected} from '../../domain/connections';
import {groupMoments, listConnectionIds} from '../../domain/groups';
import {getMomentMonthKey} from '../../domain/moments';
import {getDayIndex, getDayKey} from '../../domain/time';
import {compareByStart} from '../../domain/totals';
import {selectConnection, selectConnections} from '../connections/selectors';
import {
  filterByConnection,
  selectMoment,
  selectMonthMoments,
  selectMonths,
} from '../moments/selectors';
import {selectCurrentMoments} from '../presence/selectors';
import {listMonthGroups} from './listMonthGroups';

/** The number of months that Timeline loads at a time. */
export const PAGE_MONTH_COUNT = 2;

const getStartDayIndex = moment => getDayIndex(moment.startAt, moment.startOffsetMinutes);

// An item keeps its identity while its moments do, so a change renders only its own row.
const getHeadingItem = weakMapMemoize(monthKey => ({type: 'heading', key: monthKey, monthKey}));
const getCardItem = weakMapMemoize((isFirstOfDay, ...moments) => ({
  type: 'card',
  key: moments[0].id,
  dayIndex: getStartDayIndex(moments[0]),
  isFirstOfDay,
  moments,
}));

const listClosedMoments = weakMapMemoize(moments =>
  moments.filter(moment => moment.state === 'closed'),
);

const listMonthItems = weakMapMemoize((monthGroups, monthKey) => {
  const groups = [...monthGroups].reverse();
  const cardItems = groups.map((group, index) => {
    const isFirstOfDay =
      index === 0 || getStartDayIndex(group[0]) !== getStartDayIndex(groups[index - 1][0]);
    return getCardItem(isFirstOfDay, ...group);
  });
  return cardItems.length > 0 ? [getHeadingItem(monthKey), ...cardItems] : [];
});

/** The headings and cards of the closed moments in the newest `monthCount` months. */
export const selectTimelineItems = createSelector(
  [
    (state, connectionId) => selectMonths(state, connectionId),
    (state, connectionId, monthCount = PAGE_MONTH_COUNT) => monthCount,
  ],
  (months, monthCount) => {
    // A group of the next older month can include moments of the last loaded one.
    const closedMonths = months
      .slice(0, monthCount + 1)
      .map(month => listClosedMoments(month.moments));
    return months
      .slice(0, monthCount)
      .flatMap(({monthKey}, index) =>
        listMonthItems(listMonthGroups(closedMonths, index), monthKey),
      );
  },
);

/** The months that have a moment with one person or, without an id, anyone. Newest first. */
export const selectTimelineMonthKeys = createSelector([selectMonths], months =>
  months.map(month => month.monthKey),
);

/** The card items of the open moments with one person or, without an id, anyone. Newest first. */
export const selectOngoingItems = (state, connectionId) => {
  const moments = selectCurrentMoments(state).filter(
    moment => moment.state === 'open' && (!connectionId || moment.connectionId === connectionId),
  );
  return groupMoments(moments.sort(compareByStart))
    .reverse()
    .map(group => getCardItem(false, ...group));
};

export const selectMomentNames = (state, moments) =>
  listConnectionIds(moments).flatMap(connectionId => {
    const connection = selectConnection(state, connectionId);
    return connection ? getConnectionName(connection) : [];
  });

const selectGroup = (state, moment) => {
  const months = selectMonths(state).map(month => month.moments);
  const index = months.indexOf(selectMonthMoments(state, getMomentMonthKey(moment)));
  const findGroup = monthIndex =>
    listMonthGroups(months, monthIndex).find(group => group.includes(moment));
  return findGroup(index) ?? findGroup(index + 1);
};

/** The names of the other people in a moment's group, by the id of their moment. */
export const selectCompanionNames = (state, momentId) => {
  const moment = selectMoment(state, momentId);
  const group = (moment && selectGroup(state, moment)) ?? [];
  return Object.fromEntries(
    group
      .filter(member => member.connectionId !== moment.connectionId)
      .map(member => [member.id, selectMomentNames(state, [member])[0]]),
  );
};

const countMomentsByDay = weakMapMemoize(moments => {
  const countsByDay = {};
  for (const {startAt, startOffsetMinutes} of moments) {
    const dayKey = getDayKey(startAt, startOffsetMinutes);
    countsByDay[dayKey] = (countsByDay[dayKey] ?? 0) + 1;
  }
  return countsByDay;
});

export const selectFilteredMonthMoments = (state, monthKey, connectionId) =>
  filterByConnection(selectMonthMoments(state, monthKey), connectionId);

/** The number of moments by yyyy-mm-dd key, for the days of a month that have one. */
export const selectMomentCountsByDay = (state, monthKey, connectionId) =>
  countMomentsByDay(selectFilteredMonthMoments(state, monthKey, connectionId));

/** The people who can have moments: everyone whose pairing was confirmed. */
export const selectTimelineConnections = createSelector([selectConnections], connections =>
  connections.filter(connection => connection.state !== 'pending'),
);

/** The people with whom the user can add a missed moment. */
export const selectConnectedPeople = createSelector([selectConnections], connections =>
  connections.filter(isConnected),
);
