import {MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {createNearbyPair} from './createNearbyPair';

/** Makes the device transmit `getFrames(frame)` in place of each frame, in both roles. */
const replaceFrames = (device, getFrames) => {
  const {radio} = device.services;
  const {notify, write} = radio;
  radio.notify = frame => Promise.all(getFrames(frame).map(notify));
  radio.write = (address, frame) =>
    Promise.all(getFrames(frame).map(other => write(address, other)));
};

test('duplicated frames create one greeting and one Find request', async () => {
  const {simulation, sam, maya, deviceA, deliverRequest} = await createNearbyPair();
  const getFrames = jest.fn(frame => [frame, frame, frame]);
  replaceFrames(deviceA, getFrames);

  sam.sayHi();
  await deliverRequest();
  await simulation.advanceTime(30 * SECOND_MS);

  expect(getFrames).toHaveBeenCalled();
  expect(maya.listGreetings()).toHaveLength(1);
  expect(maya.listNotifications('findRequest')).toMatchObject([{alertCount: 1}]);
  expect(maya.getFind().state).toBe('requested');
});

test.each([
  ['on the same link', () => {}],
  ['after a restart', device => device.killProcess().then(device.launchApp)],
])('replayed frames create no greeting or Find session %s', async (title, prepareReceiver) => {
  const {simulation, sam, maya, deviceA, deliverRequest} = await createNearbyPair('ios', 'android');
  const capturedFrames = [];
  const stopCapture = simulation.medium.onFrame(frame => capturedFrames.push(frame));
  sam.sayHi();
  await deliverRequest();
  stopCapture();
  // Both rate limits have passed, so only the protocol can refuse the frames.
  await simulation.advanceTime(6 * MINUTE_MS);
  const {id} = maya.getFind();
  await prepareReceiver(maya.device);
  const getFrames = jest.fn(frame => [frame, ...capturedFrames]);

  replaceFrames(deviceA, getFrames);
  await simulation.advanceTime(2 * MINUTE_MS);

  expect(getFrames).toHaveBeenCalled();
  expect(maya.listGreetings()).toHaveLength(1);
  expect(maya.getFind()).toMatchObject({id, state: 'declined'});
});
