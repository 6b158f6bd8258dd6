import {isNearby} from '../../domain/sightings';
import {EMPTY_PRESENCE} from './slice';

export const selectPresence = (state, connectionId) =>
  state.presence[connectionId] ?? EMPTY_PRESENCE;

export const selectIsNearby = (state, connectionId, nowMs) =>
  state.connections[connectionId]?.state === 'active' &&
  isNearby(selectPresence(state, connectionId).lastSeenAt, nowMs);

/** The moment that the next sighting may continue: an open one, or one that can still reopen. */
export const selectCurrentMoment = (state, connectionId) => {
  const {momentId, monthKey} = selectPresence(state, connectionId);
  return state.moments[monthKey]?.findLast(moment => moment.id === momentId) ?? null;
};

export const selectCurrentMoments = state =>
  Object.keys(state.presence).flatMap(id => selectCurrentMoment(state, id) ?? []);

export const selectIsTogetherNow = (state, connectionId) =>
  selectCurrentMoment(state, connectionId)?.state === 'open';
