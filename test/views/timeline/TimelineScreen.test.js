import {screen} from '@testing-library/react-native';

import * as groups from '../../../src/domain/groups';
import {HOUR_MS, MINUTE_MS} from '../../../src/domain/time';
import {connectionChanged} from '../../../src/redux/connections/slice';
import {toggleFavorite} from '../../../src/redux/moments/thunks';
import {createClipRow, createPhotoRow} from '../../factories/createClosedMoment';
import {createTestApp} from '../../factories/createTestApp';
import {advanceTime, applyChange, press, renderApp} from '../renderApp';

let app;
let mayaId;
let dadId;

beforeEach(async () => {
  app = await createTestApp();
  mayaId = await app.addConnection('Maya');
  dadId = await app.addConnection('Dad');
});

afterEach(() => jest.restoreAllMocks());

test('leads to People while nobody is connected', async () => {
  await renderApp(await createTestApp());
  expect(screen.getByText('Connect with someone to start')).toBeOnTheScreen();
  await press('Go to People');
  expect(screen.getByRole('tab', {name: 'People'})).toBeSelected();
});

test('names the filtered person who has no moment', async () => {
  app.addMoment({connectionId: mayaId});
  await renderApp(app, {name: 'Timeline', params: {connectionId: dadId}});
  expect(screen.getByText('No moments with Dad yet')).toBeOnTheScreen();
});

test('names a removed person who has no moment, and offers no form', async () => {
  app.dispatch(connectionChanged({connectionId: dadId, changes: {state: 'removed'}}));
  await renderApp(app, {name: 'Timeline', params: {connectionId: dadId}});
  expect(screen.getByText('No moments with Dad yet')).toBeOnTheScreen();
  expect(screen.queryByText('Add a missed moment')).toBeNull();
});

test('shows everyone when the filter names an unknown connection', async () => {
  app.addMoment({connectionId: mayaId});
  await renderApp(app, {name: 'Timeline', params: {connectionId: 'deleted'}});
  expect(screen.getByRole('radio', {name: 'Everyone'})).toBeChecked();
});

test('shows the times, icons, first note line and further photo count of a moment', async () => {
  const media = [...Array.from({length: 5}, () => createPhotoRow()), createClipRow()];
  app.addMoment({connectionId: dadId, favorite: true, note: 'Ridge walk\nThen soup', media});
  await renderApp(app);
  for (const text of ['10', 'Sat', '12:00 – 1:00 PM', '1 h', 'Ridge walk', '+2']) {
    expect(screen.getByText(text, {includeHiddenElements: true})).toBeOnTheScreen();
  }
  for (const label of ['Favorite', 'Note', '5 photos', '1 clip']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('applies the person filter to the rows and both totals', async () => {
  app.addMoment({connectionId: mayaId, note: 'Cinema', startAt: '2026-10-09T12:00Z'});
  app.addMoment({connectionId: dadId, durationMs: 2 * HOUR_MS});
  await renderApp(app);
  expect(screen.getByText('2 moments · 3 h together')).toBeOnTheScreen();
  await press('Dad', 'radio');
  expect(screen.getByText('1 moment · 2 h with Dad')).toBeOnTheScreen();
  expect(screen.getByText('1 moment · 2 h')).toBeOnTheScreen();
  expect(screen.queryByText('Cinema')).toBeNull();
});

test('shows "Together now" until the moment closes', async () => {
  await renderApp(app);
  await applyChange(app, () => app.stayTogether(mayaId, 5 * MINUTE_MS));
  expect(screen.getByText('Together now')).toBeOnTheScreen();
  expect(screen.getByText('Since 10:00 AM · 5 min')).toBeOnTheScreen();
  await advanceTime(app, 11 * MINUTE_MS);
  expect(screen.queryByText('Together now')).toBeNull();
  expect(screen.getByText('10:00 – 10:05 AM')).toBeOnTheScreen();
});

test('leads from a group card with every note to one person’s moment', async () => {
  app.addMoment({connectionId: mayaId, note: 'Pizza'});
  app.addMoment({connectionId: dadId, note: 'Cards', startAt: '2026-10-10T12:10Z'});
  await renderApp(app);
  expect(screen.getByText('Pizza')).toBeOnTheScreen();
  expect(screen.getByText('Cards')).toBeOnTheScreen();
  await press('Maya and Dad');
  await press('Cards');
  expect(screen.getByRole('heading', {name: '1 h with Dad'})).toBeOnTheScreen();
});

test('marks the ongoing moments of a group on its screen', async () => {
  app.sightPeer(mayaId);
  app.sightPeer(dadId);
  await renderApp(app);
  await press(/Maya and Dad/);
  expect(screen.getAllByText('Together now')).toHaveLength(2);
});

test('offers a calendar day that is after today and has a moment', async () => {
  app.addMoment({connectionId: mayaId, startAt: '2026-10-17T08:00Z', offsetMinutes: 16 * 60});
  await renderApp(app);
  await press('Calendar');
  expect(screen.getByRole('button', {name: /October 18/})).toBeEnabled();
  expect(screen.getByRole('button', {name: /October 19/})).toBeDisabled();
});

describe('rendering', () => {
  // Every card calls getGroupSpan once in each render.
  const listRenderedMomentIds = async change => {
    const getGroupSpan = jest.spyOn(groups, 'getGroupSpan');
    await applyChange(app, change);
    return getGroupSpan.mock.calls.map(([moments]) => moments[0].id);
  };

  beforeEach(async () => {
    app.addMoment({id: 'first', connectionId: mayaId, startAt: '2026-10-09T12:00Z'});
    app.addMoment({id: 'second', connectionId: dadId});
    app.sightPeer(mayaId);
    await renderApp(app);
    await advanceTime(app, MINUTE_MS);
  });

  test('renders only the ongoing card after a sighting', async () => {
    const renderedIds = await listRenderedMomentIds(() => app.sightPeer(mayaId));
    expect(renderedIds).toEqual([app.listMoments().at(-1).id]);
  });

  test('renders only the card of an edited moment', async () => {
    const renderedIds = await listRenderedMomentIds(() => app.dispatch(toggleFavorite('first')));
    expect(renderedIds).toEqual(['first']);
  });
});
