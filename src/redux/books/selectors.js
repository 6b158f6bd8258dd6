import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {
  excludeHiddenMoments,
  findDefaultCover,
  groupByDay,
  groupByPlace,
  listMomentPhotos,
  listNamedPlaces,
  summarizePeople,
} from '../../domain/books';
import {combineSummaries} from '../../domain/totals';
import {mergePeople, mergePlaces, sampleFavoritePhotos} from '../../domain/yearReview';
import {selectConnectionsById} from '../connections/selectors';
import {
  getMonthSummary,
  selectMomentsByMonth,
  selectMonthKeys,
  selectMonthMoments,
} from '../moments/selectors';
import {selectPlaces} from '../places/selectors';

const getPhotos = weakMapMemoize(listMomentPhotos);
const getDays = weakMapMemoize(groupByDay);
const getPlaceGroups = weakMapMemoize(groupByPlace);
const getPeople = weakMapMemoize(summarizePeople);
const getVisibleMoments = weakMapMemoize(excludeHiddenMoments);
const getDefaultCover = weakMapMemoize(findDefaultCover);
const getFavoritePhotos = weakMapMemoize(moments =>
  listMomentPhotos(moments.filter(moment => moment.favorite)),
);

/** The month's moments without those of hidden connections. */
export const selectVisibleMoments = (state, monthKey) =>
  getVisibleMoments(selectMonthMoments(state, monthKey), selectConnectionsById(state));

/** `{momentCount, durationMs}`, or null for a month without a moment. */
export const selectBookSummary = (state, monthKey) => {
  const moments = selectMonthMoments(state, monthKey);
  return moments.length > 0 ? getMonthSummary(moments) : null;
};

export const selectBookPhotos = (state, monthKey) => getPhotos(selectMonthMoments(state, monthKey));

export const selectChosenCover = (state, monthKey) => {
  const mediaId = state.books[monthKey]?.coverMediaId;
  const photos = mediaId ? selectBookPhotos(state, monthKey) : [];
  return photos.find(photo => photo.media.id === mediaId)?.media ?? null;
};

/** The photo row on the book's cover, or null for the placeholder. */
export const selectBookCover = (state, monthKey) =>
  selectChosenCover(state, monthKey) ?? getDefaultCover(selectVisibleMoments(state, monthKey));

/** The contents of a month's book, or null for a month without a moment. */
export const selectBook = createSelector(
  [selectMonthMoments, selectBookSummary, selectPlaces],
  (moments, summary, placesById) =>
    summary && {
      summary,
      people: getPeople(moments),
      days: getDays(moments),
      photos: getPhotos(moments),
      noteMoments: moments.filter(moment => moment.note !== null),
      places: listNamedPlaces(getPlaceGroups(moments), placesById),
      unnamedPlace: getPlaceGroups(moments).find(group => group.placeId === null) ?? null,
    },
);

const summarizeYear = (months, placesById, connectionsById) => {
  const monthMoments = months.map(month => month.moments);
  const days = Object.assign({}, ...monthMoments.map(moments => getDays(moments)));
  const summaries = monthMoments.map(moments => getMonthSummary(moments));
  const longestMs = Math.max(...summaries.map(summary => summary.durationMs));
  const fullestIndex = summaries.findIndex(summary => summary.durationMs === longestMs);
  return {
    totals: combineSummaries(summaries),
    monthKeys: months.map(month => month.monthKey),
    fullestMonth: {monthKey: months[fullestIndex].monthKey, durationMs: longestMs},
    days,
    dayCount: Object.keys(days).length,
    people: mergePeople(monthMoments.flatMap(moments => getPeople(moments))),
    places: mergePlaces(
      monthMoments.flatMap(moments => listNamedPlaces(getPlaceGroups(moments), placesById)),
    ),
    favoritePhotos: sampleFavoritePhotos(
      monthMoments.flatMap(moments =>
        getFavoritePhotos(getVisibleMoments(moments, connectionsById)),
      ),
    ),
  };
};

/** The review of a yyyy `year`, or null for a year without a moment. */
export const selectYearReview = createSelector(
  [
    selectMomentsByMonth,
    selectMonthKeys,
    selectPlaces,
    selectConnectionsById,
    (state, year) => year,
  ],
  (momentsByMonth, monthKeys, placesById, connectionsById, year) => {
    const months = monthKeys
      .filter(monthKey => monthKey.startsWith(year))
      .reverse()
      .map(monthKey => ({monthKey, moments: momentsByMonth[monthKey]}));
    return months.length > 0 ? summarizeYear(months, placesById, connectionsById) : null;
  },
);
