import {createSelector} from '@reduxjs/toolkit';
import {selectMemoryItems} from '../memories/selectors';

export const selectHighlight = state => state.highlight;

// Searching the Memories list is cheaper than indexing every month back to an old moment.
export const selectHighlightMoment = createSelector(
  [selectMemoryItems, state => selectHighlight(state)?.momentId ?? null],
  (items, momentId) => items.find(item => item.id === momentId) ?? null,
);
