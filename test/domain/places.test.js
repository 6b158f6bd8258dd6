import fc from 'fast-check';
import {
  createPoint,
  getDistanceM,
  hasEndedLongAgo,
  listNearbyPlaces,
  listNearbyPlacesByName,
} from '../../src/domain/places';
import {MINUTE_MS} from '../../src/domain/time';
import {createClosedMoment} from '../factories/createClosedMoment';

const positionArbitrary = fc.record({
  lat: fc.double({min: -90, max: 90, noNaN: true}),
  lng: fc.double({min: -180, max: 180, noNaN: true}),
  accuracyM: fc.double({min: 0, max: 5000, noNaN: true}),
});

test.each([
  ['Paris to London', [48.8566, 2.3522], [51.5074, -0.1278], 343_556],
  ['across the antimeridian', [0, 179.999], [0, -179.999], 222],
  ['across the North Pole', [89.999, 0], [89.999, 180], 222],
  ['along a parallel near the South Pole', [-89.999, 10], [-89.999, 70], 111],
  ['between longitudes at a pole', [90, 0], [90, 120], 0],
  ['between antipodes', [10, 20], [-10, -160], 20_015_087],
])('measures the distance %s', (description, from, to, expectedM) => {
  const distanceM = getDistanceM({lat: from[0], lng: from[1]}, {lat: to[0], lng: to[1]});
  expect(Math.round(distanceM)).toBe(expectedM);
});

test('rounds any position to 3 decimals, within 80 m, with an accuracy of at least 100 m', () => {
  const property = fc.property(positionArbitrary, position => {
    const point = createPoint({id: 'point', position, recordedAt: 0});
    expect(`${point.lat},${point.lng}`).toMatch(/^-?\d+(\.\d{1,3})?,-?\d+(\.\d{1,3})?$/);
    expect(getDistanceM(point, position)).toBeLessThan(80);
    expect(point.accuracyM).toBeGreaterThanOrEqual(Math.max(100, position.accuracyM - 0.5));
  });
  fc.assert(property, {seed: 7});
});

test('lists places within 300 m, nearest first', () => {
  const places = {
    at299: {id: 'at299', lat: 0.002689, lng: 0},
    at301: {id: 'at301', lat: 0.002707, lng: 0},
    at111: {id: 'at111', lat: 0, lng: -0.001},
  };
  const nearbyPlaces = listNearbyPlaces(places, {lat: 0, lng: 0});
  expect(nearbyPlaces.map(({place}) => place.id)).toEqual(['at111', 'at299']);
});

test.each([
  ['Corner café', '  CORNER   CAFE\u0301 '],
  ['Große Straße', 'GROSSE STRASSE'],
  ['Οδός', 'ΟΔΌΣ'],
  ['İzmir', 'izmir'],
])('matches the name %s to %s', (name, typedName) => {
  const place = {id: 'place', name, lat: 0, lng: 0};
  expect(listNearbyPlacesByName({place}, place, typedName)).toEqual([place]);
});

test('counts a moment as ended long ago after more than 30 minutes', () => {
  const moment = createClosedMoment();
  expect(hasEndedLongAgo(moment, moment.endAt + 30 * MINUTE_MS)).toBe(false);
  expect(hasEndedLongAgo(moment, moment.endAt + 30 * MINUTE_MS + 1)).toBe(true);
});
