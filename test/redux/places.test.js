import {momentSaved, momentsRemoved} from '../../src/redux/moments/slice';
import {deleteMoment} from '../../src/redux/moments/thunks';
import {placeSaved} from '../../src/redux/places/slice';
import {addLocationPoint, namePoint, removePoint, renamePlace} from '../../src/redux/places/thunks';
import {createAppWithMoment} from '../factories/createAppWithMoment';

const listPlaceNames = app => Object.values(app.getState().places).map(place => place.name);

const addNamedPoint = async ({app, momentId}, name, lat = 48.858) => {
  app.fakes.locator.position = {lat, lng: 2.294, accuracyM: 10};
  const point = await app.dispatch(addLocationPoint(momentId));
  app.dispatch(namePoint(momentId, point.id, name));
  return point;
};

test('rounds a position before it reaches state', async () => {
  const {app, momentId, getMoment} = await createAppWithMoment();
  await app.dispatch(addLocationPoint(momentId));
  expect(getMoment().points).toMatchObject([{lat: 48.858, lng: 2.294, accuracyM: 100}]);
});

test('rejects a fix that arrives after the moment was deleted', async () => {
  const {app, momentId} = await createAppWithMoment();
  const result = app.dispatch(addLocationPoint(momentId));
  app.dispatch(deleteMoment(momentId));
  await expect(result).rejects.toMatchObject({code: 'MOMENT_DELETED'});
});

test('reuses a nearby place whose name is typed in another letter case, and keeps the pin', async () => {
  const context = await createAppWithMoment();
  await addNamedPoint(context, 'Corner café');
  await addNamedPoint(context, 'CORNER CAFÉ', 48.86);
  const [first, second] = context.getMoment().points;
  expect(listPlaceNames(context.app)).toEqual(['Corner café']);
  expect(second).toMatchObject({placeId: first.placeId, lat: 48.86});
});

test('creates another place for the same name beyond 300 m', async () => {
  const context = await createAppWithMoment();
  await addNamedPoint(context, 'Bakery');
  await addNamedPoint(context, 'Bakery', 48.861);
  expect(listPlaceNames(context.app)).toEqual(['Bakery', 'Bakery']);
});

test('accepts a name of 60 graphemes', async () => {
  const context = await createAppWithMoment();
  const name = `${'a'.repeat(59)}👨‍👩‍👧‍👦`;
  await addNamedPoint(context, name);
  expect(listPlaceNames(context.app)).toEqual([name]);
});

test.each([
  ['EMPTY', ' \n '],
  ['TOO_LONG', 'a'.repeat(61)],
])('rejects a name with %s', async (code, name) => {
  const context = await createAppWithMoment();
  await expect(addNamedPoint(context, name)).rejects.toMatchObject({code});
  expect(listPlaceNames(context.app)).toEqual([]);
});

test('renames a place, also to another letter case, without moving it', async () => {
  const context = await createAppWithMoment();
  await addNamedPoint(context, 'corner café');
  const [place] = Object.values(context.app.getState().places);
  context.app.dispatch(renamePlace(place.id, ' Corner Café '));
  expect(context.app.getState().places[place.id]).toEqual({...place, name: 'Corner Café'});
});

describe('unused places', () => {
  test('a place is deleted with its last point, and not before', async () => {
    const context = await createAppWithMoment();
    const {app, momentId} = context;
    const first = await addNamedPoint(context, 'Park');
    const second = await addNamedPoint(context, 'Park');
    app.dispatch(removePoint(momentId, first.id));
    expect(listPlaceNames(app)).toEqual(['Park']);
    app.dispatch(removePoint(momentId, second.id));
    expect(listPlaceNames(app)).toEqual([]);
  });

  test('a place is deleted when its last point gets another name', async () => {
    const context = await createAppWithMoment();
    const point = await addNamedPoint(context, 'Park');
    context.app.dispatch(namePoint(context.momentId, point.id, 'Garden'));
    expect(listPlaceNames(context.app)).toEqual(['Garden']);
  });

  test('a place is deleted with its last moment', async () => {
    const context = await createAppWithMoment();
    await addNamedPoint(context, 'Park');
    await context.app.dispatch(deleteMoment(context.momentId));
    expect(listPlaceNames(context.app)).toEqual([]);
  });

  test('a place stays when its point moves to another moment', async () => {
    const context = await createAppWithMoment();
    await addNamedPoint(context, 'Park');
    const moment = context.getMoment();
    context.app.dispatch(momentsRemoved([moment]));
    context.app.dispatch(momentSaved({moment: {...moment, id: 'merged'}}));
    await context.app.advanceTime(0);
    expect(listPlaceNames(context.app)).toEqual(['Park']);
  });

  test('launch deletes a place that a killed process left behind', async () => {
    const context = await createAppWithMoment();
    await addNamedPoint(context, 'Park');
    context.app.dispatch(placeSaved({id: 'unused', name: 'Clinic', lat: 1, lng: 1}));
    await context.app.launchApp();
    expect(listPlaceNames(context.app)).toEqual(['Park']);
  });
});
