import {selectSearchResults} from '../../src/redux/search/selectors';
import {createClipRow, createClosedMoment, createPhotoRow} from '../factories/createClosedMoment';

const createState = (...momentFields) => ({
  connections: {
    maya: {id: 'maya', peerName: 'Maya', nickname: null},
    jose: {id: 'jose', peerName: 'José', nickname: 'Pepe'},
  },
  places: {cafe: {id: 'cafe', name: 'Corner café'}},
  moments: Object.fromEntries(
    momentFields.map((fields, index) => {
      const monthKey = `2026-0${index + 1}`;
      const startAt = `${monthKey}-10T12:00Z`;
      return [
        monthKey,
        [createClosedMoment({id: index, connectionId: 'maya', startAt, ...fields})],
      ];
    }),
  ),
});

const searchIds = (...args) => selectSearchResults(...args).map(moment => moment.id);

test.each([
  ['CAFE', {points: [{placeId: null}, {placeId: 'cafe'}]}],
  ['λεξεις', {note: 'Λέξεις'}],
  ['公园', {note: '今天一起去公园散步'}],
  ['jose', {connectionId: 'jose'}],
  [' pep ', {connectionId: 'jose'}],
])('finds "%s" in %j', (query, fields) => {
  expect(searchIds(createState(fields, {note: 'Other'}), query)).toEqual([0]);
});

test('requires every word, in any field', () => {
  const state = createState({note: 'Picnic'}, {note: 'Picnic', connectionId: 'jose'}, {});
  expect(searchIds(state, 'picnic maya')).toEqual([0]);
});

test('lists results newest first', () => {
  expect(searchIds(createState({}, {}, {}), 'maya')).toEqual([2, 1, 0]);
});

test('has no results without a word or a filter', () => {
  expect(searchIds(createState({}), '  ')).toEqual([]);
});

test.each([
  [['favorites'], [3, 0]],
  [['photos'], [3, 1]],
  [['clips'], [2]],
  [['favorites', 'photos'], [3]],
])('applies the filters %j', (filterNames, expectedIds) => {
  const state = createState(
    {favorite: true},
    {media: [createPhotoRow()]},
    {media: [createClipRow()]},
    {favorite: true, media: [createPhotoRow()]},
  );
  expect(searchIds(state, '', filterNames)).toEqual(expectedIds);
});

test('finds a place under its new name', () => {
  const state = createState({points: [{placeId: 'cafe'}]});
  expect(searchIds(state, 'bistro')).toEqual([]);
  expect(searchIds({...state, places: {cafe: {id: 'cafe', name: 'Bistro'}}}, 'bistro')).toEqual([
    0,
  ]);
});
