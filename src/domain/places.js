import {normalizeName} from './text';
import {MINUTE_MS} from './time';

export const MAX_PLACE_NAME_LENGTH = 60;

const NEARBY_RADIUS_M = 300;
const MIN_ACCURACY_M = 100;
const COORDINATE_SCALE = 1000;
const EARTH_RADIUS_M = 6_371_000;
const RECENT_MOMENT_DURATION_MS = 30 * MINUTE_MS;

// Adding 0 converts -0 to 0.
const roundCoordinate = degrees => Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE + 0;

const toRadians = degrees => (degrees * Math.PI) / 180;

/** Rounds `position` to about 100 m. No more precise value may reach state. */
export const createPoint = ({id, position, recordedAt}) => ({
  id,
  lat: roundCoordinate(position.lat),
  lng: roundCoordinate(position.lng),
  accuracyM: Math.max(MIN_ACCURACY_M, Math.round(position.accuracyM)),
  placeId: null,
  recordedAt,
});

/** The haversine distance between two `{lat, lng}` values. */
export const getDistanceM = (from, to) => {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  // Rounding errors can exceed 1 for antipodal points.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
};

/** Returns `[{place, distanceM}]` within NEARBY_RADIUS_M of `point`, nearest first. */
export const listNearbyPlaces = (placesById, point) =>
  Object.values(placesById)
    .map(place => ({place, distanceM: getDistanceM(point, place)}))
    .filter(({distanceM}) => distanceM <= NEARBY_RADIUS_M)
    .sort((first, second) => first.distanceM - second.distanceM);

// The round trip through upper case equates ß with SS and ς with σ. İ becomes i and a dot above.
const foldCase = name =>
  normalizeName(name)
    .toUpperCase()
    .toLowerCase()
    .replace(/i\u0307/g, 'i');

/** Returns the places near `point` that are called `name` in any letter case, nearest first. */
export const listNearbyPlacesByName = (placesById, point, name) =>
  listNearbyPlaces(placesById, point)
    .map(({place}) => place)
    .filter(place => foldCase(place.name) === foldCase(name));

/** Whether the phone has probably left the moment's location by `nowMs`. */
export const hasEndedLongAgo = (moment, nowMs) =>
  moment.state === 'closed' && nowMs - moment.endAt > RECENT_MOMENT_DURATION_MS;
