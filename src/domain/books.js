import {listPhotos} from './moments';
import {getDayIndex, getDayKey} from './time';
import {getUnionDurationMs} from './totals';

/** Returns `[key, moments]` pairs in order of first use. A moment joins each of its keys once. */
const groupByKeys = (moments, listKeys) => {
  const groups = new Map();
  for (const moment of moments) {
    for (const key of listKeys(moment)) {
      const group = groups.get(key);
      if (!group) {
        groups.set(key, [moment]);
      } else if (group.at(-1) !== moment) {
        group.push(moment);
      }
    }
  }
  return [...groups];
};

/** Returns `{media, moment}` for each photo of `moments`, in their order. */
export const listMomentPhotos = moments =>
  moments.flatMap(moment => listPhotos(moment).map(media => ({media, moment})));

/** Returns `{moments, durationMs, hasFavorite}` by the yyyy-mm-dd on which the moments started. */
export const groupByDay = moments =>
  Object.fromEntries(
    groupByKeys(moments, moment => [getDayIndex(moment.startAt, moment.startOffsetMinutes)]).map(
      ([, dayMoments]) => [
        getDayKey(dayMoments[0].startAt, dayMoments[0].startOffsetMinutes),
        {
          moments: dayMoments,
          durationMs: getUnionDurationMs(dayMoments),
          hasFavorite: dayMoments.some(moment => moment.favorite),
        },
      ],
    ),
  );

/** Returns `{placeId, moments}`, most visited first. Unnamed points share the null `placeId`. */
export const groupByPlace = moments =>
  groupByKeys(moments, moment => moment.points.map(point => point.placeId))
    .map(([placeId, placeMoments]) => ({placeId, moments: placeMoments}))
    .sort((first, second) => second.moments.length - first.moments.length);

/** Returns `{connectionId, momentCount, durationMs}`, longest time first. */
export const summarizePeople = moments =>
  groupByKeys(moments, moment => [moment.connectionId])
    .map(([connectionId, personMoments]) => ({
      connectionId,
      momentCount: personMoments.length,
      durationMs: getUnionDurationMs(personMoments),
    }))
    .sort((first, second) => second.durationMs - first.durationMs);

/** Returns the groups of groupByPlace that have a saved place, each with its `name`. */
export const listNamedPlaces = (placeGroups, placesById) =>
  placeGroups.flatMap(group =>
    placesById[group.placeId] ? {...group, name: placesById[group.placeId].name} : [],
  );

/** Returns the name of the moment's first named point, or null. */
export const getMomentPlaceName = (moment, placesById) =>
  moment.points.map(point => placesById[point.placeId]?.name).find(Boolean) ?? null;

export const excludeHiddenMoments = (moments, connectionsById) =>
  moments.filter(moment => !connectionsById[moment.connectionId]?.isHidden);

/** Returns the newest photo of a favorite moment, or null. */
export const findDefaultCover = moments =>
  moments
    .filter(moment => moment.favorite)
    .flatMap(listPhotos)
    .reduce((newest, media) => (newest?.createdAt > media.createdAt ? newest : media), null);
