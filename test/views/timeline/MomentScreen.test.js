import {fireEvent, screen} from '@testing-library/react-native';

import * as groups from '../../../src/domain/groups';
import {MINUTE_MS} from '../../../src/domain/time';
import {routeRequested} from '../../../src/redux/session/slice';
import {createTestApp} from '../../factories/createTestApp';
import {advanceTime, applyChange, press, renderApp, typeText} from '../renderApp';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

let app;
let connectionId;

beforeEach(async () => {
  app = await createTestApp();
  connectionId = await app.addConnection('Maya');
});

afterEach(() => jest.restoreAllMocks());

const openMoment = (moment = app.addMoment({connectionId})) =>
  renderApp(app, {name: 'Moment', params: {momentId: moment.id}});

const getNoteAfterRestart = async () => {
  await app.launchApp();
  return app.listMoments()[0].note;
};

test('shows the date and times at the stored offset', async () => {
  await openMoment(app.addMoment({connectionId, startAt: '2026-05-31T20:30Z', offsetMinutes: 720}));
  expect(screen.getByRole('heading', {name: '1 h with Maya'})).toBeOnTheScreen();
  expect(screen.getByText('Mon, Jun 1, 2026 · 8:30 – 9:30 AM')).toBeOnTheScreen();
});

test('toggles the favorite', async () => {
  await openMoment();
  await press('Favorite', 'checkbox');
  expect(screen.getByRole('checkbox', {name: 'Favorite'})).toBeChecked();
  expect(app.listMoments()[0].favorite).toBe(true);
});

test.each([
  ['blur', () => applyChange(app, () => fireEvent(screen.getByLabelText('Note'), 'blur'))],
  ['going back without a blur event', () => press('Back')],
  ['backgrounding', () => applyChange(app, () => app.phone.setAppState('background'))],
])('saves the note on %s', async (title, leaveField) => {
  await openMoment();
  typeText('Note', 'Picnic');
  await leaveField();
  expect(await getNoteAfterRestart()).toBe('Picnic');
});

test('saves 499 letters and a family emoji, and refuses a 501st character', async () => {
  const note = `${'a'.repeat(499)}${FAMILY_EMOJI}`;
  await openMoment();
  typeText('Note', note);
  typeText('Note', `${note}b`);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
  expect(screen.getByText('Up to 500 characters fit here.')).toBeOnTheScreen();
  await press('Back');
  expect(await getNoteAfterRestart()).toBe(note);
});

test('changes no state and renders no header or card on a keystroke', async () => {
  await openMoment();
  const previousState = app.getState();
  const getGroupSpan = jest.spyOn(groups, 'getGroupSpan');
  typeText('Note', 'P');
  expect(app.getState()).toBe(previousState);
  expect(getGroupSpan).not.toHaveBeenCalled();
});

test('deletes the moment only after confirmation, and returns to Timeline', async () => {
  await openMoment();
  await press('Delete moment');
  expect(app.listMoments()).toHaveLength(1);
  await press('Delete');
  expect(app.listMoments()).toEqual([]);
  expect(screen.getByText('No moments yet')).toBeOnTheScreen();
});

test('hides its delete dialog when a notification opens another moment', async () => {
  const {id: momentId} = app.addMoment({connectionId, startAt: '2026-10-09T12:00Z'});
  await openMoment();
  await press('Delete moment');
  await applyChange(app, () => app.dispatch(routeRequested({name: 'Moment', params: {momentId}})));
  expect(screen.queryByText('Delete this moment?', {includeHiddenElements: true})).toBeNull();
  expect(app.getState().session.viewedMomentId).toBe(momentId);
});

test('explains a moment that no longer exists', async () => {
  await openMoment({id: 'deleted'});
  expect(screen.getByText('This moment is no longer here')).toBeOnTheScreen();
});

test('keeps a short moment that closes while it is on screen', async () => {
  app.sightPeer(connectionId);
  await openMoment(app.listMoments()[0]);
  await advanceTime(app, 11 * MINUTE_MS);
  expect(app.listMoments()).toMatchObject([{state: 'closed'}]);
});

test('stops protecting a short moment after leaving the screen', async () => {
  app.sightPeer(connectionId);
  await openMoment(app.listMoments()[0]);
  await press('Back');
  await advanceTime(app, 11 * MINUTE_MS);
  expect(app.listMoments()).toEqual([]);
});

test('leads to the moment of another person in the group', async () => {
  const dadMoment = app.addMoment({connectionId: await app.addConnection('Dad')});
  await openMoment();
  await press('Moment with Dad');
  expect(screen.getByRole('heading', {name: '1 h with Dad'})).toBeOnTheScreen();
  expect(app.getState().session.viewedMomentId).toBe(dadMoment.id);
});
