import {MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {connectionChanged} from '../../src/redux/connections/slice';
import {PLATFORM_PAIRS} from '../simulation/createPair';
import {createNearbyPair} from './createNearbyPair';

const DELIVERY_MS = 30 * SECOND_MS;

describe.each([...PLATFORM_PAIRS, ['ios', 'android']])('from %s to a closed %s', (...platforms) => {
  const deliverToClosedApp = async () => {
    const pair = await createNearbyPair(...platforms);
    await pair.deviceB.moveAppToBackground();
    await pair.simulation.advanceTime(MINUTE_MS);
    await pair.deliverRequest();
    return {...pair, notification: pair.maya.listNotifications('findRequest')[0]};
  };

  test.each([
    ['allow', 'active'],
    ['decline', 'declined'],
  ])('the %s action makes the request %s', async (actionId, state) => {
    const {simulation, sam, deviceB, notification} = await deliverToClosedApp();

    await deviceB.pressNotification(notification, actionId);
    await simulation.advanceTime(DELIVERY_MS);

    expect(sam.getFind().state).toBe(state);
    expect(notification).toMatchObject({title: 'Sam wants to find you', isWithdrawn: true});
  });

  test.each([
    ['allow', 'active'],
    ['decline', 'declined'],
  ])('the %s action makes the request %s after a process kill', async (actionId, state) => {
    const {simulation, sam, maya, deviceB, notification} = await deliverToClosedApp();
    await deviceB.killProcess();

    await deviceB.pressNotification(notification, actionId);
    await simulation.advanceTime(MINUTE_MS);

    expect([sam.getFind().state, maya.getFind().state]).toEqual([state, state]);
    expect(maya.listNotifications('findRequest')).toMatchObject([{alertCount: 1}]);
  });
});

test('declines an unanswered request on both phones after 2 minutes', async () => {
  const {simulation, sam, maya, deliverRequest} = await createNearbyPair();
  await deliverRequest();

  await simulation.advanceTime(sam.getFind().expiresAt - simulation.now() + SECOND_MS);

  expect(sam.getFind()).toMatchObject({state: 'declined', endReason: 'timeout'});
  expect(maya.getFind()).toMatchObject({state: 'declined', endReason: 'timeout'});
  expect(maya.listNotifications('findRequest')).toMatchObject([{isWithdrawn: true}]);
});

test('delivers a request when the peer comes in range', async () => {
  const {sam, maya, stayApart, stayTogether} = await createNearbyPair();
  await stayApart(10 * MINUTE_MS);
  sam.requestFind();
  await stayApart(MINUTE_MS);

  await stayTogether(DELIVERY_MS);

  expect(maya.getFind().isAwaitingUser).toBe(true);
  expect(Math.abs(maya.getFind().expiresAt - sam.getFind().expiresAt)).toBeLessThan(SECOND_MS);
});

test('never delivers a request that timed out while out of range', async () => {
  const {sam, maya, stayApart, stayTogether} = await createNearbyPair();
  await stayApart(MINUTE_MS);
  sam.requestFind();
  await stayApart(2 * MINUTE_MS);

  await stayTogether(MINUTE_MS);

  expect(sam.getFind()).toMatchObject({state: 'declined', endReason: 'unreachable'});
  expect(maya.getFind()).toBeNull();
});

test('delivers a request that was queued before a restart', async () => {
  const {sam, maya, stayApart, stayTogether} = await createNearbyPair();
  await stayApart(MINUTE_MS);
  sam.requestFind();
  await stayApart(SECOND_MS);
  await sam.device.killProcess();
  await sam.device.launchApp();

  await stayTogether(MINUTE_MS);

  expect(maya.getFind().isAwaitingUser).toBe(true);
});

test('withdraws the prompt when the requester cancels', async () => {
  const {simulation, sam, maya, deliverRequest} = await createNearbyPair();
  await deliverRequest();

  sam.stopFind();
  await simulation.advanceTime(DELIVERY_MS);

  expect(maya.getFind()).toMatchObject({state: 'stopped', isAwaitingUser: false});
  expect(maya.listNotifications('findRequest')).toMatchObject([{isWithdrawn: true}]);
});

test('declines without a prompt when findAllowed is off', async () => {
  const {simulation, sam, maya} = await createNearbyPair();
  const {connectionId} = maya;
  maya.device.dispatch(connectionChanged({connectionId, changes: {findAllowed: false}}));

  sam.requestFind();
  await simulation.advanceTime(MINUTE_MS);

  expect(sam.getFind()).toMatchObject({state: 'declined', endReason: 'peer'});
  expect(maya.getFind()).toBeNull();
  expect(maya.listNotifications('findRequest')).toEqual([]);
});

test('sends a second request only when the peer would be prompted again', async () => {
  const {simulation, sam, maya, deliverRequest} = await createNearbyPair();
  await deliverRequest();
  const {id, deliveredAt} = sam.getFind();
  maya.declineFind();
  await simulation.advanceTime(MINUTE_MS);

  sam.requestFind();
  expect(sam.getFind().id).toBe(id);

  await simulation.advanceTime(deliveredAt + 2 * MINUTE_MS - simulation.now());
  await deliverRequest();
  expect(maya.listNotifications('findRequest')).toHaveLength(2);
});

describe('crossing requests', () => {
  const crossRequests = async () => {
    const pair = await createNearbyPair();
    pair.sam.requestFind();
    pair.maya.requestFind();
    await pair.simulation.advanceTime(DELIVERY_MS);
    return pair;
  };

  test('start one session only after both allow', async () => {
    const {simulation, sam, maya} = await crossRequests();

    sam.allowFind();
    await simulation.advanceTime(DELIVERY_MS);
    expect([sam.getFind().state, maya.getFind().state]).toEqual(['requested', 'requested']);

    maya.allowFind();
    await simulation.advanceTime(DELIVERY_MS);
    expect([sam.getFind().state, maya.getFind().state]).toEqual(['active', 'active']);
    expect(Math.abs(maya.getFind().expiresAt - sam.getFind().expiresAt)).toBeLessThan(SECOND_MS);
  });

  test('end on both phones when one declines', async () => {
    const {simulation, sam, maya} = await crossRequests();

    sam.allowFind();
    maya.declineFind();
    await simulation.advanceTime(DELIVERY_MS);

    expect([sam.getFind().state, maya.getFind().state]).toEqual(['declined', 'declined']);
  });
});
