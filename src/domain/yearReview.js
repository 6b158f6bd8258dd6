import {HOUR_MS} from './time';

const MAX_FAVORITE_PHOTO_COUNT = 12;

/** The least time together in a day for each heat level from 1. */
const HEAT_THRESHOLDS_MS = [0, HOUR_MS, 3 * HOUR_MS, 6 * HOUR_MS];

/** Returns 0 for a day without a moment, and up to the length of HEAT_THRESHOLDS_MS. */
export const getHeatLevel = day =>
  day ? HEAT_THRESHOLDS_MS.filter(thresholdMs => day.durationMs >= thresholdMs).length : 0;

/** Merges the results of summarizePeople for several months, longest time first. */
export const mergePeople = people => {
  const totalsById = {};
  for (const {connectionId, momentCount, durationMs} of people) {
    totalsById[connectionId] ??= {connectionId, momentCount: 0, durationMs: 0};
    totalsById[connectionId].momentCount += momentCount;
    totalsById[connectionId].durationMs += durationMs;
  }
  return Object.values(totalsById).sort((first, second) => second.durationMs - first.durationMs);
};

/** Merges the results of listNamedPlaces for several months, most visited first. */
export const mergePlaces = places => {
  const placesById = {};
  for (const place of places) {
    placesById[place.placeId] ??= {...place, moments: []};
    placesById[place.placeId].moments.push(...place.moments);
  }
  return Object.values(placesById).sort(
    (first, second) => second.moments.length - first.moments.length,
  );
};

/** Returns at most MAX_FAVORITE_PHOTO_COUNT of `photos`, spaced evenly from first to last. */
export const sampleFavoritePhotos = photos => {
  const length = Math.min(photos.length, MAX_FAVORITE_PHOTO_COUNT);
  const step = (photos.length - 1) / Math.max(1, length - 1);
  return Array.from({length}, (_, index) => photos[Math.round(index * step)]);
};
