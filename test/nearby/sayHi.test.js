import {MINUTE_MS} from '../../src/domain/time';
import {PLATFORM_PAIRS} from '../simulation/createPair';
import {createNearbyPair} from './createNearbyPair';

const sendHi = async (simulation, user) => {
  const result = user.sayHi();
  await simulation.advanceTime(MINUTE_MS);
  return result;
};

test.each([...PLATFORM_PAIRS, ['ios', 'android']])(
  'delivers one greeting and one notification to a closed app (%s to %s)',
  async (...platforms) => {
    const {simulation, sam, maya} = await createNearbyPair(...platforms);
    await maya.device.moveAppToBackground();
    await simulation.advanceTime(MINUTE_MS);

    expect(await sendHi(simulation, sam)).toBe(true);

    expect(sam.listGreetings()).toMatchObject([{direction: 'sent'}]);
    expect(maya.listGreetings()).toMatchObject([{direction: 'received'}]);
    expect(maya.listNotifications('hi')).toMatchObject([{title: 'Sam says hi', alertCount: 1}]);
  },
);

test('refuses a second greeting within 5 minutes, also after a restart', async () => {
  const {simulation, sam, maya} = await createNearbyPair();
  await sendHi(simulation, sam);
  await sam.device.killProcess();
  await sam.device.launchApp();
  await simulation.advanceTime(MINUTE_MS);

  expect(await sendHi(simulation, sam)).toBe(false);
  expect(maya.listGreetings()).toHaveLength(1);
});

test('accepts a greeting that is sent as soon as the wait ends', async () => {
  const {simulation, sam, maya} = await createNearbyPair();
  await sendHi(simulation, sam);
  await simulation.advanceTime(sam.listGreetings()[0].at + 5 * MINUTE_MS - simulation.now());

  expect(await sendHi(simulation, sam)).toBe(true);
  expect(maya.listGreetings()).toHaveLength(2);
});

test('lets the receiver answer at once', async () => {
  const {simulation, sam, maya} = await createNearbyPair();
  await sendHi(simulation, sam);

  expect(await sendHi(simulation, maya)).toBe(true);
});

test('fails after the peer left, and does not start the wait', async () => {
  const {simulation, sam, maya, setDistance, stayTogether} = await createNearbyPair();
  setDistance('outOfRange');
  expect(await sendHi(simulation, sam)).toBe(false);

  await stayTogether(MINUTE_MS);
  expect(maya.listGreetings()).toEqual([]);
  expect(await sendHi(simulation, sam)).toBe(true);
});

test('sends nothing to a peer who is not nearby', async () => {
  const {sam, maya, stayApart, stayTogether} = await createNearbyPair();
  await stayApart(3 * MINUTE_MS);

  expect(await sam.sayHi()).toBe(false);
  await stayTogether(MINUTE_MS);
  expect(maya.listGreetings()).toEqual([]);
});

test('sends one greeting for a double tap', async () => {
  const {simulation, sam} = await createNearbyPair();

  sam.sayHi();
  await sendHi(simulation, sam);

  expect(sam.listGreetings()).toHaveLength(1);
});
