import {screen} from '@testing-library/react-native';

import {CodedError} from '../../../src/domain/CodedError';
import {MINUTE_MS} from '../../../src/domain/time';
import {placeSaved} from '../../../src/redux/places/slice';
import {TEST_START_TIME_MS} from '../../factories/createTestApp';
import {advanceTime, press, typeText} from '../renderApp';
import {refusePermission, renderMoment} from './renderMoment';

const POINT = {
  id: 'point',
  lat: 48.858,
  lng: 2.294,
  accuracyM: 100,
  placeId: null,
  recordedAt: TEST_START_TIME_MS,
};

const PLACES = [
  {id: 'hut', name: 'Ranger hut', lat: 48.86, lng: 2.294},
  {id: 'ridge', name: 'Eagle Ridge', lat: 48.859, lng: 2.294},
  {id: 'lake', name: 'Distant lake', lat: 48.861, lng: 2.294},
];

const openSheetWithPlaces = async (placeId = null) => {
  const context = await renderMoment({
    points: [{...POINT, placeId}],
    prepare: app => PLACES.forEach(place => app.dispatch(placeSaved(place))),
  });
  await press('Name place');
  return context;
};

const pressOpenInMaps = async (os, installedSchemes) => {
  const {app} = await renderMoment({points: [POINT], appOptions: {os}});
  app.fakes.links.installedSchemes = installedSchemes;
  await press('Open in maps');
  return app.fakes.links.openedUrls;
};

describe('adding a point', () => {
  test('asks for the permission on the tap and not before', async () => {
    const {app} = await renderMoment({
      prepare: ({fakes}) => (fakes.permissions.statuses.location = 'denied'),
    });
    expect(app.fakes.permissions.requestedNames).toEqual([]);
    await press('Add my location');
    expect(app.fakes.permissions.requestedNames).toEqual(['location']);
    expect(screen.getByText('Added 10:00 AM · about 100 m')).toBeOnTheScreen();
  });

  test('explains a refused permission and saves nothing', async () => {
    const {app, getMoment} = await renderMoment();
    refusePermission(app, 'location');
    await press('Add my location');
    expect(screen.getByText('Location isn’t allowed')).toBeOnTheScreen();
    expect(getMoment().points).toEqual([]);
  });

  test.each([
    ['LOCATION_OFF', /Location is turned off/],
    ['TIMEOUT', /couldn’t be found in time/],
    ['PERMISSION_DENIED', /isn’t allowed/],
  ])('explains %s and saves nothing', async (code, expectedText) => {
    const {app, getMoment} = await renderMoment();
    app.fakes.locator.getCurrentPosition = () => Promise.reject(new CodedError(code, code));
    await press('Add my location');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
    expect(getMoment().points).toEqual([]);
  });

  test('asks first on a moment that ended over 30 minutes ago', async () => {
    const {app, getMoment} = await renderMoment();
    await advanceTime(app, 31 * MINUTE_MS);
    await press('Add my location');
    expect(getMoment().points).toEqual([]);
    await press('Add where I am now');
    expect(getMoment().points).toHaveLength(1);
  });
});

test('removes a point after confirmation', async () => {
  const {getMoment} = await renderMoment({points: [POINT]});
  await press('Remove Unnamed place');
  await press('Remove');
  expect(getMoment().points).toEqual([]);
});

describe('Name place', () => {
  test('acceptance 7: naming a point "Corner café" leaves its coordinates unchanged', async () => {
    const {getMoment} = await renderMoment({points: [POINT]});
    await press('Name place');
    typeText('Place name', 'Corner café');
    await press('Save');
    expect(screen.getByText('Corner café')).toBeOnTheScreen();
    expect(getMoment().points).toEqual([{...POINT, placeId: expect.any(String)}]);
  });

  test('lists the saved places within 300 m, nearest first', async () => {
    await openSheetWithPlaces();
    const rows = screen.getAllByRole('radio');
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/Eagle Ridge.*About 100 m away/);
    expect(rows[1]).toHaveTextContent(/Ranger hut.*About 200 m away/);
  });

  test('links the point to a chosen place without moving it', async () => {
    const {getMoment} = await openSheetWithPlaces();
    await press(/Ranger hut/, 'radio');
    await press('Save');
    expect(getMoment().points).toEqual([{...POINT, placeId: 'hut'}]);
  });

  test('asks for a name when none is chosen or typed', async () => {
    await openSheetWithPlaces();
    await press('Save');
    expect(screen.getByText('Type a name first.')).toBeOnTheScreen();
  });

  test('keeps a typed name when the sheet is closed and opened again', async () => {
    await openSheetWithPlaces();
    typeText('Or type a name', 'Summit');
    await press('Close');
    await press('Name place');
    expect(screen.getByDisplayValue('Summit')).toBeOnTheScreen();
  });

  test('renames the saved place', async () => {
    const {app} = await openSheetWithPlaces('ridge');
    await press('Rename Eagle Ridge');
    typeText('Place name', 'Hawk Ridge');
    await press('Save');
    expect(app.getState().places.ridge.name).toBe('Hawk Ridge');
  });

  test('refuses to rename a place to the name of its neighbor', async () => {
    await openSheetWithPlaces('ridge');
    await press('Rename Eagle Ridge');
    typeText('Place name', 'ranger HUT');
    await press('Save');
    expect(screen.getByText('Another place nearby already has this name.')).toBeOnTheScreen();
  });
});

describe('Open in maps', () => {
  test('opens a geo link on Android', async () => {
    expect(await pressOpenInMaps('android', ['geo'])).toEqual(['geo:48.858,2.294?q=48.858,2.294']);
  });

  test('opens the only maps app on iOS with the coordinates alone', async () => {
    expect(await pressOpenInMaps('ios', ['maps'])).toEqual([
      'maps://?ll=48.858,2.294&q=48.858,2.294',
    ]);
  });

  test('offers the installed maps apps on iOS', async () => {
    const openedUrls = await pressOpenInMaps('ios', ['maps', 'comgooglemaps']);
    expect(screen.queryByText('Waze')).toBeNull();
    await press(/Google Maps/);
    expect(openedUrls).toEqual(['comgooglemaps://?q=48.858,2.294']);
  });

  test.each(['android', 'ios'])('says that no app can open it on %s', async os => {
    await pressOpenInMaps(os, []);
    expect(screen.getByText(/No maps app/)).toBeOnTheScreen();
  });
});
