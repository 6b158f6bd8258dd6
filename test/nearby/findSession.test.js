import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {pauseConnection, removeConnection} from '../../src/redux/connections/thunks';
import {setDetectionEnabled} from '../../src/redux/profile/thunks';
import {deleteAllData} from '../../src/redux/session/thunks';
import {PLATFORM_PAIRS} from '../simulation/createPair';
import {createNearbyPair} from './createNearbyPair';

const DELIVERY_MS = 30 * SECOND_MS;

const createActivePair = async (...platforms) => {
  const pair = await createNearbyPair(...platforms);
  await pair.startFind();
  await pair.simulation.advanceTime(DELIVERY_MS);
  return pair;
};

test.each(PLATFORM_PAIRS)('both meters follow the distance (%s, %s)', async (...platforms) => {
  const {simulation, sam, maya, setDistance} = await createActivePair(...platforms);

  for (const distance of ['veryNear', 'far', 'near']) {
    setDistance(distance);
    await simulation.advanceTime(DELIVERY_MS);
    expect([sam.getCloseness(), maya.getCloseness()]).toEqual([distance, distance]);
  }
});

test.each(PLATFORM_PAIRS)('the meter works with the peer’s app closed (%s, %s)', async (...os) => {
  const {simulation, sam, deviceB} = await createActivePair(...os);

  await deviceB.moveAppToBackground();
  await simulation.advanceTime(5 * MINUTE_MS);

  expect(sam.getCloseness()).toBe('near');
});

test('reports a lost signal, and recovers in range', async () => {
  const {sam, maya, stayApart, stayTogether} = await createActivePair();

  await stayApart(10 * SECOND_MS);
  expect([sam.getCloseness(), maya.getCloseness()]).toEqual(['lost', 'lost']);

  await stayTogether(MINUTE_MS);
  expect([sam.getCloseness(), maya.getCloseness()]).toEqual(['near', 'near']);
});

test.each([
  ['sam', 'maya'],
  ['maya', 'sam'],
])('%s can stop the session for %s', async (userName, peerName) => {
  const pair = await createActivePair();

  pair[userName].stopFind();
  await pair.simulation.advanceTime(DELIVERY_MS);

  expect(pair[userName].getFind()).toMatchObject({state: 'stopped', endReason: 'user'});
  expect(pair[peerName].getFind()).toMatchObject({state: 'stopped', endReason: 'peer'});
});

test('delivers a stop that was queued out of range and before a restart', async () => {
  const {sam, maya, stayApart, stayTogether} = await createActivePair();
  await stayApart(MINUTE_MS);
  maya.stopFind();
  await stayApart(SECOND_MS);
  await maya.device.killProcess();
  await maya.device.launchApp();

  await stayTogether(MINUTE_MS);

  expect(sam.getFind().state).toBe('stopped');
});

test('a late stop of the previous session does not end a new request', async () => {
  const {sam, maya, stayApart, stayTogether} = await createActivePair();
  await stayApart(2 * MINUTE_MS);
  maya.stopFind();
  sam.stopFind();
  sam.requestFind();

  await stayTogether(MINUTE_MS);

  expect(sam.getFind().state).toBe('requested');
  expect(maya.getFind().isAwaitingUser).toBe(true);
});

test('stops an allowed session whose answer never arrives', async () => {
  const {sam, maya, deliverRequest, stayApart} = await createNearbyPair();
  await deliverRequest();
  await stayApart(SECOND_MS);

  maya.allowFind();
  await stayApart(2 * MINUTE_MS);

  expect(sam.getFind().state).toBe('declined');
  expect(maya.getFind()).toMatchObject({state: 'stopped', endReason: 'unreachable'});
});

test('continues after a restart, with the same end', async () => {
  const {simulation, sam} = await createActivePair();
  const {expiresAt} = sam.getFind();

  await sam.device.killProcess();
  await sam.device.launchApp();
  await simulation.advanceTime(MINUTE_MS);

  expect(sam.getFind()).toMatchObject({state: 'active', expiresAt});
  expect(sam.getCloseness()).toBe('near');
});

test('is expired at a launch after its end', async () => {
  const {simulation, sam} = await createActivePair();

  await sam.device.killProcess();
  await simulation.advanceTime(20 * MINUTE_MS);
  await sam.device.launchApp();

  expect(sam.getFind().state).toBe('expired');
});

test('lasts at most 15 more minutes after the clock is set back', async () => {
  const {simulation, sam} = await createActivePair();

  sam.device.setClockOffset(-HOUR_MS);
  await simulation.advanceTime(16 * MINUTE_MS);

  expect(sam.getFind().state).toBe('expired');
});

test.each([
  ['pausing', pauseConnection, 'stopped'],
  ['removing', id => removeConnection(id, {keepMoments: true}), 'stopped'],
  ['switching detection off', () => setDetectionEnabled(false), 'stopped'],
  ['deleting the connection', id => removeConnection(id, {keepMoments: false}), undefined],
  ['deleting all data', deleteAllData, undefined],
])('%s ends the session, and the peer loses the signal', async (title, createAction, state) => {
  const {simulation, sam, maya} = await createActivePair();

  maya.device.dispatch(createAction(maya.connectionId));
  await simulation.advanceTime(DELIVERY_MS);

  expect(maya.getFind()?.state).toBe(state);
  expect(sam.getCloseness()).toBe('lost');
});

test('writes nothing to storage for a reading', async () => {
  const {simulation, sam} = await createActivePair();
  const {finds, findSignals} = sam.device.getState();

  await simulation.advanceTime(MINUTE_MS);

  expect(sam.device.getState().findSignals).not.toBe(findSignals);
  expect(sam.device.getState().finds).toBe(finds);
});
