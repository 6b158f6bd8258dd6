import {createSelector} from '@reduxjs/toolkit';
import {summarizePeople} from '../../domain/books';
import {createPosterSource} from '../../domain/posters';
import {selectVisibleMoments} from '../books/selectors';
import {selectConnectionsById} from '../connections/selectors';
import {filterByConnection} from '../moments/selectors';
import {selectPlaces} from '../places/selectors';

/** The connections that a month's poster can cover, longest time first. */
export const selectPosterConnections = createSelector(
  [selectVisibleMoments, selectConnectionsById],
  (moments, connectionsById) =>
    summarizePeople(moments).map(({connectionId}) => connectionsById[connectionId]),
);

const selectPosterMoments = (state, monthKey, connectionId) =>
  filterByConnection(selectVisibleMoments(state, monthKey), connectionId);

/** Takes `(state, monthKey, connectionId)`, where a null `connectionId` means everyone. */
export const selectPosterSource = createSelector(
  [selectPosterMoments, selectPlaces, selectConnectionsById],
  (moments, placesById, connectionsById) =>
    createPosterSource(moments, placesById, connectionsById),
);
