import {HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {connectionChanged} from '../../src/redux/connections/slice';
import {deleteMoment} from '../../src/redux/moments/thunks';
import {setNotificationsEnabled} from '../../src/redux/profile/thunks';
import {settingsChanged} from '../../src/redux/settings/slice';
import {createTestApp} from '../factories/createTestApp';

let app;
let maya;
let dad;

const listNotifications = () => app.fakes.notifier.listNotifications();

beforeEach(async () => {
  app = await createTestApp();
  maya = await app.addConnection('Maya');
  dad = await app.addConnection('Dad');
});

test('alerts once for a moment that closes and reopens', async () => {
  await app.stayTogether(maya, HOUR_MS);
  await app.advanceTime(15 * MINUTE_MS);
  await app.stayTogether(maya, HOUR_MS);
  expect(listNotifications()).toMatchObject([{title: 'Together with Maya', alertCount: 1}]);
});

test('does not alert again for an open moment after a restart', async () => {
  await app.stayTogether(maya, 5 * MINUTE_MS);
  await app.launchApp();
  app.sightPeer(maya);
  expect(listNotifications()).toMatchObject([{alertCount: 1}]);
});

test('withdraws the notification of a discarded moment', async () => {
  app.sightPeer(maya);
  await app.advanceTime(10 * MINUTE_MS);
  expect(listNotifications()).toMatchObject([{isWithdrawn: true}]);
});

test('withdraws the notification of a deleted moment', async () => {
  app.sightPeer(maya);
  await app.dispatch(deleteMoment(app.listMoments()[0].id));
  expect(listNotifications()).toMatchObject([{isWithdrawn: true}]);
});

test('withdraws the notification of a moment that is deleted after it ended', async () => {
  await app.stayTogether(maya, 5 * MINUTE_MS);
  await app.advanceTime(HOUR_MS);
  await app.dispatch(deleteMoment(app.listMoments()[0].id));
  expect(listNotifications()).toMatchObject([{isWithdrawn: true}]);
});

test('keeps the group notification when its first moment is deleted', async () => {
  await app.stayTogether(maya, 5 * MINUTE_MS);
  app.sightPeer(dad);
  await app.dispatch(deleteMoment(app.listMoments()[0].id));
  expect(listNotifications()).toMatchObject([{title: 'Together with Dad', isWithdrawn: false}]);
});

test('names a group in one notification with one alert', async () => {
  await app.stayTogether(maya, 5 * MINUTE_MS);
  app.sightPeer(dad);
  expect(listNotifications()).toMatchObject([{title: 'Together with Maya and Dad', alertCount: 1}]);
});

test('takes a discarded moment out of the group notification', async () => {
  app.sightPeer(dad);
  await app.stayTogether(maya, 15 * MINUTE_MS);
  expect(listNotifications()).toMatchObject([{title: 'Together with Maya', isWithdrawn: false}]);
});

test('alerts separately for a person who arrives an hour later', async () => {
  await app.stayTogether(maya, HOUR_MS);
  app.sightPeer(dad);
  expect(listNotifications().map(({alertCount}) => alertCount)).toEqual([1, 1]);
});

test.each([
  ['notifications are off', () => setNotificationsEnabled(false)],
  ['the person is muted', () => connectionChanged({connectionId: maya, changes: {isMuted: true}})],
])('saves the moment silently when %s', (description, createAction) => {
  app.dispatch(createAction());
  app.sightPeer(maya);
  expect([app.listMoments().length, listNotifications().length]).toEqual([1, 0]);
});

test('omits the name while the app lock is enabled', () => {
  app.dispatch(settingsChanged({appLockEnabled: true}));
  app.sightPeer(maya);
  expect(JSON.stringify(listNotifications())).not.toContain('Maya');
});

test('requests the Moment route when the notification is tapped', async () => {
  app.sightPeer(maya);
  await app.fakes.notifier.fireAction(listNotifications()[0]);
  expect(app.getState().session.pendingRoute).toEqual({
    name: 'Moment',
    params: {momentId: app.listMoments()[0].id},
  });
});
