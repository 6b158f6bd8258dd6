// An edit replaces one month's array and no other. Whatever is derived from moments is memoized
// on that array with weakMapMemoize, so an edit or a sighting recomputes only its month.
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {combineSummaries, summarizeMoments} from '../../domain/totals';

const NO_MOMENTS = [];

export const selectMomentsByMonth = state => state.moments;

export const selectMonthMoments = (state, monthKey) => state.moments[monthKey] ?? NO_MOMENTS;

/** The months that have a moment, newest first. */
export const selectMonthKeys = createSelector([selectMomentsByMonth], months =>
  Object.keys(months).sort().reverse(),
);

const indexMomentsById = weakMapMemoize(moments => {
  const momentsById = new Map();
  moments.forEach(moment => momentsById.set(moment.id, moment));
  return momentsById;
});

export const selectMoment = createSelector(
  [selectMomentsByMonth, (state, momentId) => momentId],
  (months, momentId) => {
    const month = Object.values(months).findLast(moments =>
      indexMomentsById(moments).has(momentId),
    );
    return month ? indexMomentsById(month).get(momentId) : null;
  },
);

const groupByConnection = weakMapMemoize(moments => {
  const momentsByConnection = {};
  for (const moment of moments) {
    (momentsByConnection[moment.connectionId] ??= []).push(moment);
  }
  return momentsByConnection;
});

/** Returns a month's moments with one person, or all for a null `connectionId`. Memoized. */
export const filterByConnection = (moments, connectionId) =>
  connectionId ? (groupByConnection(moments)[connectionId] ?? NO_MOMENTS) : moments;

/** The memoized summarizeMoments, for a non-empty month or result of filterByConnection. */
export const getMonthSummary = weakMapMemoize(summarizeMoments);

/** `[{monthKey, moments}]`, newest month first, with one person or, without an id, everyone. */
export const selectMonths = createSelector(
  [selectMomentsByMonth, selectMonthKeys, (state, connectionId) => connectionId ?? null],
  (months, monthKeys, connectionId) =>
    monthKeys
      .map(monthKey => ({monthKey, moments: filterByConnection(months[monthKey], connectionId)}))
      .filter(month => month.moments.length > 0),
);

/** `{momentCount, durationMs}` with one person or, without an id, everyone. */
export const selectTotals = createSelector([selectMonths], months =>
  combineSummaries(months.map(month => getMonthSummary(month.moments))),
);

export const selectConnectionMoments = (state, connectionId) =>
  selectMonths(state, connectionId).flatMap(month => month.moments);
