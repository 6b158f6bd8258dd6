import {decodeFrame, FrameType} from '../../src/bluetooth/frames';
import {MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {createScriptedPeer} from './createScriptedPeer';

const listWriteTypes = peer => peer.listWrites().map(frame => frame[0]);

const advertiseAfter = async (peer, delayMs) => {
  await peer.advanceTime(delayMs);
  await peer.advertise();
};

describe('the handshake', () => {
  test('records a sighting and writes PING after a valid CHALLENGE', async () => {
    const peer = await createScriptedPeer();
    await peer.advertise();
    expect(peer.onSighting).not.toHaveBeenCalled();
    await peer.sendChallenge();
    expect(peer.onSighting).toHaveBeenCalledTimes(1);
    expect(listWriteTypes(peer)).toEqual([FrameType.HELLO, FrameType.DATA]);
  });

  test('accepts one CHALLENGE for each centralNonce', async () => {
    const peer = await createScriptedPeer();
    await peer.advertise();
    await peer.sendChallenge();
    await peer.sendChallenge();
    expect(listWriteTypes(peer)).toEqual([FrameType.HELLO, FrameType.DATA]);
  });

  test('repeats HELLO once after 2 s, then disconnects', async () => {
    const peer = await createScriptedPeer();
    await peer.advertise();
    await peer.advanceTime(2 * SECOND_MS);
    expect(peer.radio.disconnect).not.toHaveBeenCalled();
    await peer.advanceTime(2 * SECOND_MS);
    expect(peer.listWrites()).toEqual([peer.listWrites()[0], peer.listWrites()[0]]);
    expect(peer.radio.disconnect).toHaveBeenCalledTimes(1);
  });

  test('writes 41 keys as 3 sorted HELLO frames with one nonce', async () => {
    const peer = await createScriptedPeer();
    await peer.setKeys(Array.from({length: 41}, (_, index) => peer.createKey(`key ${index}`)));
    await peer.advertise();
    const hellos = peer.listWrites().map(decodeFrame);
    const tokens = hellos.flatMap(hello => hello.tokens.map(token => token.toString('hex')));
    expect(hellos.map(hello => hello.centralNonce)).toEqual(Array(3).fill(hellos[0].centralNonce));
    expect(tokens).toEqual([...new Set(tokens)].sort());
  });

  test('cancels a connect after 8 s', async () => {
    const peer = await createScriptedPeer();
    peer.radio.connect.mockReturnValue(new Promise(() => {}));
    await peer.advertise();
    await peer.advanceTime(8 * SECOND_MS - 1);
    expect(peer.radio.disconnect).not.toHaveBeenCalled();
    await peer.advanceTime(1);
    expect(peer.radio.disconnect).toHaveBeenCalledWith('address');
  });
});

describe('attempts', () => {
  test('run one at a time, strongest signal first', async () => {
    const peer = await createScriptedPeer();
    await peer.advertise('first', -90);
    await peer.advertise('weak', -80);
    await peer.advertise('strong', -50);
    expect(peer.listConnectedAddresses()).toEqual(['first']);
    await peer.advanceTime(MINUTE_MS);
    expect(peer.listConnectedAddresses()).toEqual(['first', 'strong', 'weak']);
  });

  test('skip an address without a match for 5 minutes', async () => {
    const peer = await createScriptedPeer();
    await peer.advertise();
    await advertiseAfter(peer, 5 * MINUTE_MS);
    expect(peer.radio.connect).toHaveBeenCalledTimes(1);
    await advertiseAfter(peer, 4 * SECOND_MS);
    expect(peer.radio.connect).toHaveBeenCalledTimes(2);
  });

  test.each(['connect', 'write'])('retry a failed %s twice, then after 30 s', async methodName => {
    const peer = await createScriptedPeer();
    peer.radio[methodName].mockRejectedValue(new Error('GATT error 133'));
    for (let index = 0; index < 10; index += 1) {
      await advertiseAfter(peer, SECOND_MS);
    }
    expect(peer.radio.connect).toHaveBeenCalledTimes(3);
    await advertiseAfter(peer, 30 * SECOND_MS);
    expect(peer.radio.connect).toHaveBeenCalledTimes(4);
  });

  test.each([
    ['finished', 10],
    ['in progress', 1],
  ])('disregard a "no match" that is %s when a key is added', async (label, seconds) => {
    const peer = await createScriptedPeer();
    await peer.advertise();
    await peer.advanceTime(seconds * SECOND_MS);
    await peer.setKeys([peer.key, peer.createKey('new')]);
    await advertiseAfter(peer, 10 * SECOND_MS);
    expect(peer.radio.connect).toHaveBeenCalledTimes(2);
  });
});

describe('an Android central', () => {
  test('disconnects, and counts advertisements as sightings for 5 minutes', async () => {
    const peer = await createScriptedPeer();
    await peer.completeHandshake();
    expect(peer.radio.disconnect).toHaveBeenCalledTimes(1);

    await advertiseAfter(peer, 4 * MINUTE_MS);
    expect(peer.onSighting).toHaveBeenCalledTimes(2);
    expect(peer.radio.connect).toHaveBeenCalledTimes(1);

    await advertiseAfter(peer, MINUTE_MS);
    expect(peer.onSighting).toHaveBeenCalledTimes(2);
    expect(peer.radio.connect).toHaveBeenCalledTimes(2);
  });

  test('stops counting advertisements, and restarts advertising, when the key is removed', async () => {
    const peer = await createScriptedPeer();
    const otherKey = peer.createKey('other');
    await peer.setKeys([peer.key, otherKey]);
    await peer.completeHandshake();
    peer.radio.startAdvertising.mockClear();

    await peer.setKeys([otherKey]);
    await advertiseAfter(peer, MINUTE_MS);

    expect(peer.onSighting).toHaveBeenCalledTimes(1);
    expect(peer.radio.startAdvertising).toHaveBeenCalledTimes(1);
  });
});
