import {MessageKind} from '../../src/bluetooth/frames';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {createScriptedPeer} from './createScriptedPeer';

const isLowLatency = peer => peer.radio.startScan.mock.lastCall[0].isLowLatency;

test('Android restarts a low-power scan every 4 minutes', async () => {
  const peer = await createScriptedPeer();
  await peer.advanceTime(HOUR_MS - 1);
  expect(peer.radio.startScan).toHaveBeenCalledTimes(15);
  expect(isLowLatency(peer)).toBe(false);
});

test('Android starts at most 5 scans in 30 s', async () => {
  const peer = await createScriptedPeer();
  for (let index = 0; index < 30; index += 1) {
    peer.detector.restartScan();
    await peer.advanceTime(SECOND_MS);
  }
  expect(peer.radio.startScan).toHaveBeenCalledTimes(5);
});

test.each([
  ['is served by a kept link', 0, 1],
  ['waits for a revisit', 4, 2],
])(
  'iOS, with a reported address that %s (linkCount %i), has started %i scans after 5 s',
  async (label, linkCount, startCount) => {
    const peer = await createScriptedPeer({os: 'ios'});
    await peer.completeHandshake({linkCount});
    await peer.advanceTime(5 * SECOND_MS);
    expect(peer.radio.startScan).toHaveBeenCalledTimes(startCount);
  },
);

test('iOS does not restart the scan for an ignored address', async () => {
  const peer = await createScriptedPeer({os: 'ios'});
  await peer.advertise();
  await peer.advanceTime(MINUTE_MS);
  expect(peer.radio.startScan).toHaveBeenCalledTimes(1);
});

test.each([
  ['pairing', peer => peer.setKeys([{...peer.createKey('new'), isPending: true}])],
  [
    'a queued message',
    peer =>
      peer.detector.sendMessage({connectionId: 'peer', kind: MessageKind.HI, timeoutMs: MINUTE_MS}),
  ],
  [
    'Find',
    peer => {
      peer.detector.setFindConnectionIds(['peer']);
      peer.schedule(() => peer.detector.setFindConnectionIds([]), MINUTE_MS);
    },
  ],
])('low-latency mode lasts only as long as %s', async (label, startActivity) => {
  const peer = await createScriptedPeer();
  startActivity(peer);
  await peer.advanceTime(10 * SECOND_MS);
  expect(isLowLatency(peer)).toBe(true);
  await peer.advanceTime(2 * MINUTE_MS);
  expect(isLowLatency(peer)).toBe(false);
});

test('extendPairing renews low-latency mode for a pending key', async () => {
  const peer = await createScriptedPeer();
  await peer.setKeys([{...peer.key, secretId: 'new', isPending: true}]);
  await peer.advanceTime(HOUR_MS);
  peer.detector.extendPairing();
  await peer.advanceTime(10 * SECOND_MS);
  expect(isLowLatency(peer)).toBe(true);
});

test('a failed scan is retried after 30 s, and its error clears once it runs', async () => {
  const peer = await createScriptedPeer();
  const error = new Error('Scan failed');
  peer.radio.startScan.mock.lastCall[0].onError(error);
  await peer.advanceTime(31 * SECOND_MS);
  expect(peer.radio.startScan).toHaveBeenCalledTimes(2);
  expect(peer.onScanErrorChange.mock.calls).toEqual([[error], [null]]);
});

test('a failure to advertise is retried every minute', async () => {
  const peer = await createScriptedPeer({canAdvertise: false});
  await peer.advanceTime(2 * MINUTE_MS);
  expect(peer.radio.startAdvertising).toHaveBeenCalledTimes(3);
});
