import {fireEvent, screen, within} from '@testing-library/react-native';
import {Image} from 'react-native';

import {DAY_MS} from '../../../src/domain/time';
import {connectionChanged} from '../../../src/redux/connections/slice';
import {deleteMoment} from '../../../src/redux/moments/thunks';
import {routeRequested} from '../../../src/redux/session/slice';
import {addLocationPoint, namePoint} from '../../../src/redux/places/thunks';
import {createPhotoRow} from '../../factories/createClosedMoment';
import {createTestApp} from '../../factories/createTestApp';
import {applyChange, press, renderApp} from '../renderApp';

let app;
let connectionId;

beforeEach(async () => {
  app = await createTestApp();
  connectionId = await app.addConnection('Maya');
});

const addMomentWithPhotos = (length, fields) =>
  app.addMoment({connectionId, media: Array.from({length}, () => createPhotoRow()), ...fields});

const unlockStyles = () => {
  for (let index = 0; index < 10; index += 1) {
    app.addMoment({connectionId, startAt: Date.parse('2026-08-01T12:00Z') + index * DAY_MS});
  }
};

const openEditor = () => renderApp(app, {name: 'PosterEditor', params: {monthKey: '2026-10'}});

const getPreview = () => within(screen.getByLabelText('Poster preview'));

const queryPreviewText = text => getPreview().queryAllByText(text, {includeHiddenElements: true});

const listPreviewImages = () => getPreview().UNSAFE_queryAllByType(Image);

const finishLoadingPhotos = () =>
  applyChange(app, () => listPreviewImages().forEach(image => fireEvent(image, 'loadEnd')));

test('acceptance 12: with stats off the preview omits them, and nothing is shared before Share', async () => {
  addMomentWithPhotos(2);
  await renderApp(app, {name: 'Book', params: {monthKey: '2026-10'}});
  await press('Make poster');
  await finishLoadingPhotos();
  expect(queryPreviewText('1 h')).toHaveLength(1);
  await press('Stats', 'checkbox');

  expect(queryPreviewText(/1 h|moment|together/)).toEqual([]);
  expect(listPreviewImages()).toHaveLength(2);
  expect(app.fakes.viewCapture.capturedSizes).toEqual([]);
  expect(app.fakes.sharing.sharedItems).toEqual([]);

  await press('Share');
  expect(app.fakes.sharing.sharedItems).toMatchObject([{mimeType: 'image/png'}]);
  expect(app.fakes.gallery.savedImages).toEqual([]);
});

test.each(['Classic', 'Cover', 'Scrapbook', 'Midnight', 'Calendar'])(
  '%s renders a note, place or name only after it is switched on',
  async styleName => {
    unlockStyles();
    const moment = addMomentWithPhotos(1, {note: 'Warm evening'});
    const point = await app.dispatch(addLocationPoint(moment.id));
    app.dispatch(namePoint(moment.id, point.id, 'Old pier'));
    await openEditor();
    await press(styleName, 'radio');

    for (const [toggleName, text] of [
      ['Notes', /Warm evening/],
      ['Places', /Old pier/],
      ['Name', /Maya/],
    ]) {
      expect(queryPreviewText(text)).toEqual([]);
      await press(toggleName, 'checkbox');
      expect(queryPreviewText(text)).not.toEqual([]);
    }
  },
);

test('captures the poster only after its photos have loaded', async () => {
  addMomentWithPhotos(2);
  await openEditor();
  await press('Save');
  expect(app.fakes.viewCapture.capturedSizes).toEqual([]);
  await finishLoadingPhotos();

  expect(app.fakes.viewCapture.capturedSizes).toEqual([{widthPx: 1080, heightPx: 1350}]);
  expect(screen.getByText('Saved to your gallery')).toBeVisible();
});

test('explains a refused gallery permission and saves nothing', async () => {
  addMomentWithPhotos(0);
  app.fakes.permissions.statuses.gallery = 'blocked';
  await openEditor();
  await press('Save');

  expect(screen.getByRole('button', {name: 'Open settings'})).toBeVisible();
  expect(app.fakes.gallery.savedImages).toEqual([]);
});

test('shows the condition of a locked style and does not select it', async () => {
  addMomentWithPhotos(0);
  await openEditor();
  await press(/Midnight/, 'radio');

  expect(screen.getByText(/unlock at 10 moments with one person. You’re at 1./)).toBeVisible();
  expect(screen.getByRole('radio', {name: 'Classic'})).toBeChecked();
});

test('refuses a seventh photo until one is removed', async () => {
  addMomentWithPhotos(7);
  await openEditor();
  await press(/^Photo 7/, 'checkbox');
  expect(screen.getByText(/A poster holds 6 photos/)).toBeVisible();
  await press(/^Photo 1/, 'checkbox');
  await press(/^Photo 7/, 'checkbox');

  expect(screen.getByRole('checkbox', {name: /^Photo 7.*number 6/})).toBeChecked();
  expect(listPreviewImages()).toHaveLength(6);
});

test('clears the suggested photos to start a choice of one', async () => {
  addMomentWithPhotos(7);
  await openEditor();
  await press('Clear photos');
  await press(/^Photo 7/, 'checkbox');

  expect(listPreviewImages()).toHaveLength(1);
});

test('waits for a photo to load again after its frame grew', async () => {
  addMomentWithPhotos(1);
  await openEditor();
  const resizeFrame = size =>
    fireEvent(listPreviewImages()[0], 'layout', {
      nativeEvent: {layout: {width: size, height: size}},
    });
  resizeFrame(150);
  await finishLoadingPhotos();
  resizeFrame(470);
  await press('Share');
  expect(app.fakes.sharing.sharedItems).toEqual([]);
  await finishLoadingPhotos();

  expect(app.fakes.sharing.sharedItems).toHaveLength(1);
});

test('shows the chosen note', async () => {
  app.addMoment({connectionId, startAt: '2026-10-01T12:00Z', note: 'First swim'});
  app.addMoment({connectionId, note: 'Last swim'});
  await openEditor();
  await press('Notes', 'checkbox');
  await press('Choose note');
  await press(/First swim/, 'radio');

  expect(queryPreviewText(/swim/)).toHaveLength(1);
  expect(queryPreviewText(/First swim/)).toHaveLength(1);
});

test('offers no poster when everyone in the month is hidden', async () => {
  addMomentWithPhotos(1);
  app.dispatch(connectionChanged({connectionId, changes: {isHidden: true}}));
  await openEditor();

  expect(screen.getByText('Nothing to put on a poster')).toBeVisible();
});

test('returns to the default poster when the chosen person is hidden meanwhile', async () => {
  addMomentWithPhotos(0);
  app.addMoment({connectionId: await app.addConnection('Dad')});
  await openEditor();
  await press('Maya', 'radio');
  await applyChange(app, () =>
    app.dispatch(connectionChanged({connectionId, changes: {isHidden: true}})),
  );

  expect(queryPreviewText('1 h')).toHaveLength(1);
});

test('says so when the month loses its last moment', async () => {
  const moment = addMomentWithPhotos(0);
  await openEditor();
  await applyChange(app, () => app.dispatch(deleteMoment(moment.id)));

  expect(screen.getByText('Nothing here now')).toBeVisible();
});

test('shares nothing if another screen opens while the photos are loading', async () => {
  addMomentWithPhotos(1);
  await openEditor();
  const [image] = listPreviewImages();
  await press('Share');
  await applyChange(app, () => app.dispatch(routeRequested({name: 'Badges'})));
  await applyChange(app, () => fireEvent(image, 'loadEnd'));

  expect(app.fakes.sharing.sharedItems).toEqual([]);
});
