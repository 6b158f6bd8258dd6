import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {isEnriched} from '../../domain/moments';
import {selectMomentsByMonth, selectMonthKeys} from '../moments/selectors';

const listMonthItems = weakMapMemoize((moments, monthKey) => {
  const memories = moments.filter(isEnriched).reverse();
  return memories.length > 0 ? [monthKey, ...memories] : [];
});

/** The Memories list, newest first: each month's key, followed by its enriched moments. */
export const selectMemoryItems = createSelector(
  [selectMomentsByMonth, selectMonthKeys],
  (months, monthKeys) => [].concat(...monthKeys.map(key => listMonthItems(months[key], key))),
);
