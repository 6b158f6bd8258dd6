import {screen} from '@testing-library/react-native';

import {addMonths, MINUTE_MS} from '../../../src/domain/time';
import {removeConnection} from '../../../src/redux/connections/thunks';
import {deleteMoment} from '../../../src/redux/moments/thunks';
import {addPhotos} from '../../../src/redux/media/photoThunks';
import {addLocationPoint} from '../../../src/redux/places/thunks';
import {createPhotoRow} from '../../factories/createClosedMoment';
import {createJpeg} from '../../factories/createImageBytes';
import {createTestApp} from '../../factories/createTestApp';
import {moveDocumentsDirectory} from '../../fakes/moveDocumentsDirectory';
import {applyChange, press, renderApp, typeText} from '../renderApp';

let app;
let connectionId;

beforeEach(async () => {
  app = await createTestApp();
  connectionId = await app.addConnection('Maya');
});

const openBook = () => renderApp(app, {name: 'Book', params: {monthKey: '2026-10'}});

const getViewedMomentId = () => app.getState().session.viewedMomentId;

test('acceptance 7: a place named "Corner café" keeps its pin and appears in the book', async () => {
  const moment = app.addMoment({connectionId});
  const {lat, lng} = await app.dispatch(addLocationPoint(moment.id));
  await renderApp(app, {name: 'Books'});
  await press(/October/);
  await press(/Not named yet/);
  await press(/^Name place/);
  typeText('Place name', 'Corner café');
  await press('Save');
  await press('Back');

  expect(app.listMoments()[0].points).toMatchObject([{lat, lng}]);
  expect(screen.getByText('Places · 1')).toBeVisible();
  expect(screen.getByRole('button', {name: /Corner café/})).toBeVisible();
});

test.each([/Saturday, October 10, 2026, 1 moment, favorite/, 'Photo 1 from Oct 10', /Picnic/])(
  '%s leads to its moment',
  async name => {
    const moment = app.addMoment({
      connectionId,
      favorite: true,
      note: 'Picnic',
      media: [createPhotoRow()],
    });
    await openBook();
    await press(name);

    expect(getViewedMomentId()).toBe(moment.id);
  },
);

test('a day with two moments asks which to open', async () => {
  app.addMoment({connectionId});
  const moment = app.addMoment({
    connectionId: await app.addConnection('Dad'),
    startAt: '2026-10-10T18:00Z',
  });
  await openBook();
  await press(/October 10, 2026, 2 moments/);
  await press(/Dad/);

  expect(getViewedMomentId()).toBe(moment.id);
});

test('chooses a cover, and goes back to the default', async () => {
  app.addMoment({connectionId, media: [createPhotoRow()]});
  await openBook();
  await press('Choose cover');
  await press('Photo 1 from Oct 10', 'radio');
  expect(screen.getByLabelText('Cover photo')).toBeVisible();
  await press('Choose cover');
  await press(/Default cover/, 'radio');

  expect(screen.queryByLabelText('Cover photo')).toBeNull();
});

test('loads the cover after the documents directory moves', async () => {
  const moment = app.addMoment({connectionId, favorite: true});
  app.fakes.photoPicker.nextPhotos = [createJpeg()];
  await app.dispatch(addPhotos(moment.id, 'gallery'));
  await app.advanceTime(MINUTE_MS);
  moveDocumentsDirectory(app.fakes);
  await app.launchApp();
  await openBook();
  const {uri} = screen.getByLabelText('Cover photo').props.source;

  expect(app.fakes.fileStore.files.has(uri.replace('file://', ''))).toBe(true);
});

test('names a removed person whose moments were kept', async () => {
  app.addMoment({connectionId});
  await app.dispatch(removeConnection(connectionId, {keepMoments: true}));
  await openBook();

  expect(screen.getByText('With Maya')).toBeVisible();
});

test('says so when the open book loses its last moment', async () => {
  const moment = app.addMoment({connectionId});
  await openBook();
  await applyChange(app, () => app.dispatch(deleteMoment(moment.id)));

  expect(screen.getByText('Nothing here now')).toBeVisible();
});

test('mounts few of 120 books', async () => {
  for (let index = 0; index < 120; index += 1) {
    app.addMoment({connectionId, startAt: `${addMonths('2026-10', -index)}-05T12:00Z`});
  }
  await renderApp(app, {name: 'Books'});

  expect(screen.getAllByText('1 moment · 1 h').length).toBeLessThan(40);
});

test("mounts few of a month's 600 photos", async () => {
  for (let index = 0; index < 30; index += 1) {
    const media = Array.from({length: 20}, () => createPhotoRow());
    app.addMoment({connectionId, startAt: Date.UTC(2026, 9, 1, index * 2), media});
  }
  await openBook();
  await press('Show all 600 photos');
  const mountedCount = screen.getAllByLabelText(/^Photo \d+ from/).length;

  expect(mountedCount).toBeGreaterThan(9);
  expect(mountedCount).toBeLessThan(100);
});

test('a choice among more than 20 moments shows the rest on request', async () => {
  for (let minute = 10; minute < 31; minute += 1) {
    app.addMoment({connectionId, startAt: `2026-10-10T12:${minute}Z`, durationMs: MINUTE_MS});
  }
  await openBook();
  await press(/October 10, 2026, 21 moments/);
  expect(screen.getAllByRole('button', {name: /Maya/})).toHaveLength(20);
  await press('Show more');

  expect(screen.getAllByRole('button', {name: /Maya/})).toHaveLength(21);
});
