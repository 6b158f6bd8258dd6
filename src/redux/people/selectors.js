import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {getDurationMs} from '../../domain/moments';
import {selectConnections} from '../connections/selectors';
import {
  filterByConnection,
  getMonthSummary,
  selectMomentsByMonth,
  selectMonthMoments,
  selectMonths,
} from '../moments/selectors';

const CURRENT_STATES = ['active', 'paused', 'pending'];

const listIdsInState = (connections, state) =>
  connections.filter(connection => connection.state === state).map(({id}) => id);

/** `{currentIds, removedIds}`, each in the order of the People screen. */
export const selectPeopleSections = createSelector([selectConnections], connections => ({
  currentIds: CURRENT_STATES.flatMap(state => listIdsInState(connections, state)),
  removedIds: listIdsInState(connections, 'removed'),
}));

// Moments with one person never overlap, so their sum equals their union.
const sumMonthByConnection = weakMapMemoize(moments => {
  const durationsMs = {};
  for (const moment of moments) {
    durationsMs[moment.connectionId] =
      (durationsMs[moment.connectionId] ?? 0) + getDurationMs(moment);
  }
  return durationsMs;
});

// One pass serves every row of People, which selectTotals would repeat for each person.
const selectDurationsByConnection = createSelector([selectMomentsByMonth], months => {
  const totalsMs = {};
  for (const moments of Object.values(months)) {
    const durationsMs = sumMonthByConnection(moments);
    for (const connectionId in durationsMs) {
      totalsMs[connectionId] = (totalsMs[connectionId] ?? 0) + durationsMs[connectionId];
    }
  }
  return totalsMs;
});

export const selectTotalDurationMs = (state, connectionId) =>
  selectDurationsByConnection(state)[connectionId] ?? 0;

export const selectMonthDurationMs = (state, connectionId, monthKey) => {
  const moments = filterByConnection(selectMonthMoments(state, monthKey), connectionId);
  return moments.length > 0 ? getMonthSummary(moments).durationMs : 0;
};

export const selectFirstMoment = (state, connectionId) =>
  selectMonths(state, connectionId).at(-1)?.moments[0] ?? null;

const findLongestMoment = moments =>
  moments.reduce((longest, moment) =>
    getDurationMs(moment) > getDurationMs(longest) ? moment : longest,
  );

const findLongestInMonth = weakMapMemoize(findLongestMoment);

/** Of equally long moments, the earliest. */
export const selectLongestMoment = createSelector([selectMonths], months =>
  months.length > 0
    ? findLongestMoment(months.map(month => findLongestInMonth(month.moments)).reverse())
    : null,
);
