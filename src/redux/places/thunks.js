import {CodedError} from '../../domain/CodedError';
import {createGeoUrl, listIosMapLinks} from '../../domain/mapLinks';
import {createPoint, listNearbyPlacesByName, MAX_PLACE_NAME_LENGTH} from '../../domain/places';
import {getNameError, normalizeName} from '../../domain/text';
import {updateExistingMoment} from '../media/updateExistingMoment';
import {selectMoment} from '../moments/selectors';
import {updateMoment} from '../moments/thunks';
import {selectPlace, selectPlaces, selectUnusedPlaceIds} from './selectors';
import {placeSaved, placesDeleted} from './slice';

const parsePlaceName = text => {
  const errorCode = getNameError(text, MAX_PLACE_NAME_LENGTH);
  if (errorCode) {
    throw new CodedError(errorCode, `Place name needs 1 to ${MAX_PLACE_NAME_LENGTH} graphemes`);
  }
  return normalizeName(text);
};

/** A place that no point uses would be location data that the user can neither see nor delete. */
export const deleteUnusedPlaces = () => (dispatch, getState) => {
  const placeIds = selectUnusedPlaceIds(getState());
  if (placeIds.length > 0) {
    dispatch(placesDeleted(placeIds));
  }
};

const updatePoints = (momentId, getPoints) => dispatch => {
  dispatch(updateMoment(momentId, moment => ({points: getPoints(moment.points)})));
  dispatch(deleteUnusedPlaces());
};

/** The caller obtains the permission. Rejects with the locator's codes or MOMENT_DELETED. */
export const addLocationPoint =
  momentId =>
  async (dispatch, getState, {clock, crypto, locator}) => {
    const position = await locator.getCurrentPosition();
    const point = createPoint({id: crypto.randomUuid(), position, recordedAt: clock.now()});
    dispatch(updateExistingMoment(momentId, moment => ({points: [...moment.points, point]})));
    return point;
  };

export const removePoint = (momentId, pointId) =>
  updatePoints(momentId, points => points.filter(point => point.id !== pointId));

export const linkPointToPlace = (momentId, pointId, placeId) =>
  updatePoints(momentId, points =>
    points.map(point => (point.id === pointId ? {...point, placeId} : point)),
  );

/** Links the point to the nearby place called `text`, or a new one. Throws EMPTY or TOO_LONG. */
export const namePoint =
  (momentId, pointId, text) =>
  (dispatch, getState, {crypto}) => {
    const name = parsePlaceName(text);
    const point = selectMoment(getState(), momentId)?.points.find(({id}) => id === pointId);
    if (!point) {
      return;
    }
    const [savedPlace] = listNearbyPlacesByName(selectPlaces(getState()), point, name);
    const place = savedPlace ?? {id: crypto.randomUuid(), name, lat: point.lat, lng: point.lng};
    dispatch(placeSaved(place));
    dispatch(linkPointToPlace(momentId, pointId, place.id));
  };

/** Throws EMPTY, TOO_LONG or DUPLICATE_NAME. */
export const renamePlace = (placeId, text) => (dispatch, getState) => {
  const name = parsePlaceName(text);
  const place = selectPlace(getState(), placeId);
  if (!place) {
    return;
  }
  const matches = listNearbyPlacesByName(selectPlaces(getState()), place, name);
  if (matches.some(({id}) => id !== placeId)) {
    throw new CodedError('DUPLICATE_NAME', `A place near ${placeId} already has this name`);
  }
  dispatch(placeSaved({...place, name}));
};

/** Resolves to `[{appName, url}]`. Android has one entry, because the system offers the choice. */
export const listMapLinks =
  point =>
  async (dispatch, getState, {links, platform}) => {
    if (platform.os === 'android') {
      return [{appName: null, url: createGeoUrl(point)}];
    }
    const mapLinks = listIosMapLinks(point);
    const isInstalled = await Promise.all(mapLinks.map(({url}) => links.canOpenUrl(url)));
    return mapLinks.filter((mapLink, index) => isInstalled[index]);
  };
