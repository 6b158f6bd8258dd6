import {screen} from '@testing-library/react-native';

import {toggleFavorite} from '../../../src/redux/moments/thunks';
import {createClipRow, createPhotoRow} from '../../factories/createClosedMoment';
import {createTestApp} from '../../factories/createTestApp';
import {applyChange, press, renderApp} from '../renderApp';

let app;
let connectionId;

beforeEach(async () => {
  app = await createTestApp();
  connectionId = await app.addConnection('Maya');
});

const openMemories = () => renderApp(app, {name: 'Memories'});

test('hints at a photo or note until a moment is enriched', async () => {
  const moment = app.addMoment({connectionId});
  await openMemories();
  expect(screen.getByText(/Add a photo or a note to a moment/)).toBeVisible();
  await applyChange(app, () => app.dispatch(toggleFavorite(moment.id)));

  expect(screen.getByText('An afternoon with Maya')).toBeVisible();
});

test.each([
  ['photos', {media: [1, 2, 3, 4, 5].map(() => createPhotoRow())}, '+2'],
  ['a note alone', {note: 'Picnic'}, '“Picnic”'],
  ['a clip', {media: [createClipRow()]}, '0:04'],
])('lays out a memory with %s', async (title, fields, text) => {
  app.addMoment({connectionId, ...fields});
  await openMemories();

  expect(screen.getByText(text)).toBeVisible();
});

test('has no highlight card when every memory is recent', async () => {
  app.addMoment({connectionId, note: 'Picnic'});
  await openMemories();

  expect(screen.queryByText(/this week|From your memories/)).toBeNull();
});

test('highlights a memory that qualified during the week, and opens it', async () => {
  const moment = app.addMoment({connectionId, startAt: '2025-10-14T18:00Z', note: 'Picnic'});
  await openMemories();
  await press(/One year ago this week/);

  expect(app.getState().session.viewedMomentId).toBe(moment.id);
});
