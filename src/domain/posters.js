import {
  getMomentPlaceName,
  groupByDay,
  groupByPlace,
  listMomentPhotos,
  listNamedPlaces,
  summarizePeople,
} from './books';
import {getConnectionName} from './connections';
import {getDayKey} from './time';
import {getUnionDurationMs} from './totals';

export const MAX_POSTER_PHOTO_COUNT = 6;

/** A null `connectionId` means everyone. Null `photoIds` and `noteMomentId` take the suggestion. */
export const DEFAULT_POSTER_OPTIONS = {
  connectionId: null,
  showsStats: true,
  showsPhotos: true,
  showsNote: false,
  showsPlaces: false,
  showsNames: false,
  photoIds: null,
  noteMomentId: null,
};

/** Gathers all that a poster of `moments` could show. */
export const createPosterSource = (moments, placesById, connectionsById) => ({
  momentCount: moments.length,
  durationMs: getUnionDurationMs(moments),
  dayKeys: Object.keys(groupByDay(moments)),
  photos: listMomentPhotos(moments).map(photo => ({
    ...photo,
    placeName: getMomentPlaceName(photo.moment, placesById),
  })),
  noteMoments: moments.filter(moment => moment.note !== null),
  placeNames: listNamedPlaces(groupByPlace(moments), placesById).map(place => place.name),
  names: summarizePeople(moments).map(({connectionId}) =>
    getConnectionName(connectionsById[connectionId]),
  ),
});

/** Suggests the cover, then one photo of each moment before any second one, favorites first. */
const suggestPhotos = (photos, coverMediaId) => {
  const getRank = ({media, moment}) =>
    media.id === coverMediaId ? -1 : moment.media.indexOf(media) * 2 + (moment.favorite ? 0 : 1);
  return photos
    .map(photo => ({photo, rank: getRank(photo)}))
    .sort((first, second) => first.rank - second.rank)
    .map(({photo}) => photo);
};

/** Returns the chosen photos that `source` still has, in order, or else the suggestion. */
const resolvePhotos = ({photos}, {photoIds}, coverMediaId) =>
  (
    photoIds?.flatMap(id => photos.find(photo => photo.media.id === id) ?? []) ??
    suggestPhotos(photos, coverMediaId)
  ).slice(0, MAX_POSTER_PHOTO_COUNT);

/** Returns the chosen moment with a note, or else the newest favorite, or else the newest. */
export const resolveNoteMoment = ({noteMoments}, {noteMomentId}) =>
  noteMoments.find(moment => moment.id === noteMomentId) ??
  noteMoments.findLast(moment => moment.favorite) ??
  noteMoments.at(-1) ??
  null;

/**
 * Returns all that a poster style receives. What `options` switch off is left out here, so no
 * style can draw it. The dates of days and photos count as stats.
 */
export const createPosterContent = ({monthKey, source, options, coverMediaId}) => {
  const {momentCount, durationMs, dayKeys} = source;
  const photos = options.showsPhotos ? resolvePhotos(source, options, coverMediaId) : [];
  const noteMoment = options.showsNote ? resolveNoteMoment(source, options) : null;
  return {
    monthKey,
    stats: options.showsStats ? {momentCount, durationMs, dayKeys} : null,
    photos: photos.map(({media, moment, placeName}) => ({
      media,
      dayKey: options.showsStats ? getDayKey(moment.startAt, moment.startOffsetMinutes) : null,
      placeName: options.showsPlaces ? placeName : null,
    })),
    note: noteMoment?.note.replace(/\s+/g, ' ') ?? null,
    placeNames: options.showsPlaces ? source.placeNames : [],
    names: options.showsNames ? source.names : [],
  };
};

export const hasFooterText = ({note, placeNames, stats}) =>
  note !== null || placeNames.length > 0 || stats !== null;
