import {MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {createScriptedPeer} from './createScriptedPeer';

test.each([
  [{os: 'ios'}, 5],
  [{canAdvertise: false}, 30],
])('a central with %j keeps the link and sends PING every %i s', async (options, seconds) => {
  const peer = await createScriptedPeer(options);
  await peer.completeHandshake();
  peer.radio.write.mockClear();

  await peer.advanceTime(seconds * SECOND_MS - 1);
  expect(peer.listWrites()).toHaveLength(0);
  await peer.advanceTime(1);
  expect(peer.listWrites()).toHaveLength(1);
  expect(peer.radio.disconnect).not.toHaveBeenCalled();
});

test.each([
  [3, 0],
  [4, 1],
])('a peer with %i links causes %i disconnects', async (linkCount, disconnectCount) => {
  const peer = await createScriptedPeer({os: 'ios'});
  await peer.completeHandshake({linkCount});
  expect(peer.radio.disconnect).toHaveBeenCalledTimes(disconnectCount);
});

test('a fifth link is not kept', async () => {
  const peer = await createScriptedPeer({os: 'ios'});
  const keys = ['1', '2', '3', '4', '5'].map(peer.createKey);
  await peer.setKeys(keys);
  for (const ownKey of keys) {
    await peer.completeHandshake({address: ownKey.secretId, ownKey});
  }
  expect(peer.radio.disconnect.mock.calls).toEqual([['5']]);
});

test('a link that is not kept is revisited after 20 s', async () => {
  const peer = await createScriptedPeer({os: 'ios'});
  await peer.completeHandshake({linkCount: 4});
  await peer.advanceTime(19 * SECOND_MS);
  await peer.advertise();
  expect(peer.radio.connect).toHaveBeenCalledTimes(1);
  await peer.advanceTime(SECOND_MS);
  await peer.advertise();
  expect(peer.radio.connect).toHaveBeenCalledTimes(2);
});

test('a link to a new address replaces the link of the same connection', async () => {
  const peer = await createScriptedPeer({os: 'ios'});
  await peer.completeHandshake({address: 'old'});
  await peer.completeHandshake({address: 'new'});
  expect(peer.radio.disconnect.mock.calls).toEqual([['old']]);
});

test('an unanswered PING causes a new handshake', async () => {
  const peer = await createScriptedPeer({os: 'ios'});
  await peer.completeHandshake();
  await peer.advanceTime(10 * SECOND_MS);
  expect(peer.radio.disconnect).toHaveBeenCalledTimes(1);
  expect(peer.listConnectedAddresses()).toEqual(['address', 'address']);
});

describe('after iOS loses a link', () => {
  const loseLink = async () => {
    const peer = await createScriptedPeer({os: 'ios'});
    await peer.completeHandshake();
    Object.values(peer.radio).forEach(
      method => method !== peer.radio.connect && method.mockClear(),
    );
    peer.radio.connect.mockReturnValue(new Promise(() => {}));
    await peer.dropLink();
    return peer;
  };

  test('it restarts the scan', async () => {
    expect((await loseLink()).radio.startScan).toHaveBeenCalledTimes(1);
  });

  test('it leaves one pending connect for 20 minutes', async () => {
    const peer = await loseLink();
    await peer.advanceTime(20 * MINUTE_MS - 1);
    expect(peer.radio.disconnect).toHaveBeenCalledTimes(1);
    await peer.advanceTime(MINUTE_MS);
    expect(peer.radio.disconnect).toHaveBeenCalledTimes(2);
    expect(peer.listConnectedAddresses()).toEqual(['address', 'address']);
  });

  test('the pending connect does not block an attempt', async () => {
    const peer = await loseLink();
    await peer.advertise('other');
    expect(peer.listConnectedAddresses().at(-1)).toBe('other');
  });
});
