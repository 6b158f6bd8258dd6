import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {foldText, parseSearchTerms} from '../../domain/search';
import {selectConnectionsById} from '../connections/selectors';
import {selectMonths} from '../moments/selectors';

const NO_RESULTS = [];

// The default memoization would retain the results of every query that the user types.
const LATEST_ONLY = {memoize: lruMemoize, argsMemoize: lruMemoize};

const hasMedia = (moment, kind) =>
  moment.media.length > 0 && moment.media.some(row => row.kind === kind);

const FILTERS = {
  favorites: moment => moment.favorite,
  photos: moment => hasMedia(moment, 'photo'),
  clips: moment => hasMedia(moment, 'clip'),
};

const selectFoldedPeople = createSelector([selectConnectionsById], connectionsById =>
  Object.values(connectionsById).map(({id, nickname, peerName}) => ({
    id,
    name: foldText(`${nickname ?? ''}\n${peerName}`),
  })),
);

const selectFoldedPlaces = createSelector([state => state.places], placesById =>
  Object.values(placesById).map(({id, name}) => ({id, name: foldText(name)})),
);

const findMatchingIds = (records, term) =>
  new Set(records.filter(({name}) => name.includes(term)).map(({id}) => id));

// Names are matched once for each term, so a moment costs one substring search at most.
const selectCriteria = createSelector(
  [
    selectFoldedPeople,
    selectFoldedPlaces,
    (state, query) => query,
    (state, query, filterNames) => filterNames,
  ],
  (people, places, query, filterNames = []) => ({
    filters: filterNames.map(name => FILTERS[name]),
    terms: parseSearchTerms(query).map(text => ({
      text,
      connectionIds: findMatchingIds(people, text),
      placeIds: findMatchingIds(places, text),
    })),
  }),
  LATEST_ONLY,
);

const foldNotes = weakMapMemoize(moments =>
  moments.map(({note}) => (note === null ? '' : foldText(note))),
);

const matchesTerms = (moment, foldedNote, terms) => {
  for (let index = 0; index < terms.length; index += 1) {
    const {text, connectionIds, placeIds} = terms[index];
    const isMatch =
      foldedNote.includes(text) ||
      connectionIds.has(moment.connectionId) ||
      (moment.points.length > 0 && moment.points.some(point => placeIds.has(point.placeId)));
    if (!isMatch) {
      return false;
    }
  }
  return true;
};

const searchMonth = weakMapMemoize((moments, {terms, filters}) => {
  const foldedNotes = terms.length > 0 && foldNotes(moments);
  const matches = foldedNotes
    ? moments.filter((moment, index) => matchesTerms(moment, foldedNotes[index], terms))
    : [...moments];
  return filters.reduce((remaining, filter) => remaining.filter(filter), matches).reverse();
});

/**
 * `selectSearchResults(state, query, filterNames)`: the moments, newest first, that pass each of
 * 'favorites', 'photos' and 'clips' in `filterNames`, and have each word of `query` in their note,
 * their person's name or a place's name.
 */
export const selectSearchResults = createSelector(
  [state => selectMonths(state), selectCriteria],
  (months, criteria) =>
    criteria.terms.length + criteria.filters.length === 0
      ? NO_RESULTS
      : [].concat(...months.map(month => searchMonth(month.moments, criteria))),
  LATEST_ONLY,
);

export const selectPlaceNames = (state, moment) => [
  ...new Set(moment.points.flatMap(point => state.places[point.placeId]?.name ?? [])),
];
