import {MessageKind} from '../../src/bluetooth/frames';
import {MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {CONNECTION_ID, createDetectorPair} from './createDetectorPair';

const ANDROID = {os: 'android'};
const IPHONE = {os: 'ios'};
const NON_ADVERTISER = {canAdvertise: false};
const PHONE_PAIRS = [
  [ANDROID, ANDROID],
  [ANDROID, IPHONE],
  [IPHONE, ANDROID],
  [IPHONE, IPHONE],
  [ANDROID, NON_ADVERTISER],
  [NON_ADVERTISER, ANDROID],
];

const listKinds = node => node.messages.map(message => message.kind);

describe.each(PHONE_PAIRS)('from %j to %j', (optionsA, optionsB) => {
  test('messages arrive once and in order, for each of 20 seeds', async () => {
    const kinds = [MessageKind.FIND_REQUEST, MessageKind.HI, MessageKind.FIND_STOP];
    for (let seed = 1; seed <= 20; seed += 1) {
      const {nodeA, nodeB, waitForSettlement} = await createDetectorPair(optionsA, optionsB, seed);
      nodeA.phone.setAppState('active');
      const {value} = await waitForSettlement(
        Promise.all(kinds.map(kind => nodeA.send(kind))),
        MINUTE_MS,
      );
      expect(value).toEqual([true, true, true]);
      expect(listKinds(nodeB)).toEqual(kinds);
    }
  });

  test('Find gives both phones the same reading every 2 s', async () => {
    const {nodeA, nodeB, advanceTime} = await createDetectorPair(optionsA, optionsB);
    [nodeA, nodeB].forEach(node => node.detector.setFindConnectionIds([CONNECTION_ID]));
    await advanceTime(40 * SECOND_MS);
    const startCount = nodeA.readings.length;
    await advanceTime(MINUTE_MS);

    expect(Math.abs(nodeA.readings.length - startCount - 30)).toBeLessThanOrEqual(3);
    expect(nodeB.readings.slice(-6).join()).toContain(nodeA.readings.slice(-5, -1).join());
  });
});

test('a message fails at its timeout out of range, and never arrives later', async () => {
  const {nodeA, nodeB, setDistance, waitForSettlement, advanceTime} = await createDetectorPair();
  setDistance('outOfRange');
  const result = await waitForSettlement(nodeA.send(MessageKind.HI), 2 * MINUTE_MS);
  setDistance('near');
  await advanceTime(10 * MINUTE_MS);
  expect(result).toMatchObject({value: false, elapsedMs: MINUTE_MS});
  expect(nodeB.messages).toEqual([]);
});

test('a queued message arrives with its countdown reduced by the wait', async () => {
  const {nodeA, nodeB, setDistance, waitForSettlement, advanceTime} = await createDetectorPair();
  setDistance('outOfRange');
  const delivery = nodeA.send(MessageKind.FIND_REQUEST, {
    remainingSeconds: 120,
    timeoutMs: 2 * MINUTE_MS,
  });
  await advanceTime(40 * SECOND_MS);
  setDistance('near');
  const {elapsedMs} = await waitForSettlement(delivery, MINUTE_MS);
  expect(Math.abs(nodeB.messages[0].remainingSeconds - (80 - elapsedMs / SECOND_MS))).toBeLessThan(
    1,
  );
});

test('canceling one kind leaves the other messages queued', async () => {
  const {nodeA, nodeB, advanceTime} = await createDetectorPair();
  const deliveries = [nodeA.send(MessageKind.FIND_REQUEST), nodeA.send(MessageKind.HI)];
  nodeA.detector.cancelMessages({connectionId: CONNECTION_ID, kinds: [MessageKind.FIND_REQUEST]});
  await advanceTime(MINUTE_MS);
  expect(await Promise.all(deliveries)).toEqual([false, true]);
  expect(listKinds(nodeB)).toEqual([MessageKind.HI]);
});

test('removing the connection fails its messages at once', async () => {
  const {nodeA} = await createDetectorPair();
  const delivery = nodeA.send(MessageKind.HI);
  nodeA.detector.setKeys({deviceSecret: null, keys: []});
  expect(await delivery).toBe(false);
});

test('a phone that has not allowed Find reports no readings', async () => {
  const {nodeA, nodeB, advanceTime} = await createDetectorPair();
  nodeA.detector.setFindConnectionIds([CONNECTION_ID]);
  await advanceTime(MINUTE_MS);
  expect(nodeB.readings).toEqual([]);
});

test('two Android phones close their link when Find ends', async () => {
  const {nodeA, nodeB, advanceTime} = await createDetectorPair();
  [nodeA, nodeB].forEach(node => node.detector.setFindConnectionIds([CONNECTION_ID]));
  await advanceTime(MINUTE_MS);
  expect(nodeA.phone.controller.links.size).toBe(1);
  [nodeA, nodeB].forEach(node => node.detector.setFindConnectionIds([]));
  await advanceTime(10 * SECOND_MS);
  expect(nodeA.phone.controller.links.size).toBe(0);
});
