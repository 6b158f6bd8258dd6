import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {listNearbyPlaces} from '../../domain/places';
import {selectMomentsByMonth} from '../moments/selectors';

export const selectPlaces = state => state.places;

export const selectPlace = (state, placeId) => state.places[placeId] ?? null;

export const selectNearbyPlaces = createSelector(
  [selectPlaces, (state, point) => point],
  listNearbyPlaces,
);

const listPlaceIds = weakMapMemoize(moments =>
  moments.flatMap(moment => moment.points.map(point => point.placeId)),
);

export const selectUnusedPlaceIds = state => {
  const usedIds = new Set(
    Object.values(selectMomentsByMonth(state)).flatMap(moments => listPlaceIds(moments)),
  );
  return Object.keys(selectPlaces(state)).filter(placeId => !usedIds.has(placeId));
};
