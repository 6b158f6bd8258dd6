import fc from 'fast-check';
import {createAddressCache} from '../../src/bluetooth/createAddressCache';
import {decodeFrame, MessageKind} from '../../src/bluetooth/frames';
import {SECOND_MS} from '../../src/domain/time';
import {createScriptedPeer, PING} from './createScriptedPeer';

const FIND_REQUEST = {
  kind: MessageKind.FIND_REQUEST,
  messageId: 5,
  remainingSeconds: 120,
  linkCount: 0,
};

const randomFrameArbitrary = fc.oneof(
  fc.uint8Array({maxLength: 512, size: 'max'}),
  ...[
    [1, 177],
    [2, 33],
    [3, 30],
  ].map(([type, byteCount]) =>
    fc
      .uint8Array({minLength: byteCount - 1, maxLength: byteCount - 1})
      .map(bytes => Uint8Array.of(type, ...bytes)),
  ),
);

/** Every truncation, extension by one byte and single-bit change of `frame`. */
const listCorruptions = frame => [
  ...Array.from(frame, (_, byteCount) => frame.subarray(0, byteCount)),
  Uint8Array.of(...frame, 0),
  ...Array.from({length: frame.length * 8}, (_, bitIndex) =>
    Uint8Array.from(frame, (byte, index) =>
      index === bitIndex >> 3 ? byte ^ (1 << (bitIndex % 8)) : byte,
    ),
  ),
];

/** Opens a channel in `role`, and returns it with the function that delivers the peer's frames. */
const openChannel = async (peer, role) => {
  const channel = await (role === 'central' ? peer.completeHandshake() : peer.sendHello());
  peer.onSighting.mockClear();
  return {channel, deliver: role === 'central' ? peer.notify : peer.write};
};

describe.each(['central', 'peripheral'])('as the %s', role => {
  test('random frames cause no sighting or message', async () => {
    const peer = await createScriptedPeer({canAdvertise: role === 'peripheral'});
    const {deliver} = await openChannel(peer, role);
    await peer.advanceTime(10 * SECOND_MS);
    await fc.assert(fc.asyncProperty(randomFrameArbitrary, deliver), {seed: 1, numRuns: 2000});
    expect(peer.onSighting).not.toHaveBeenCalled();
    expect(peer.onMessage).not.toHaveBeenCalled();
  });

  test('a truncated or altered frame is dropped, and the original is then accepted once', async () => {
    const peer = await createScriptedPeer({os: 'ios'});
    const {channel, deliver} = await openChannel(peer, role);
    const frame = channel.encodeMessage(FIND_REQUEST);
    for (const corruption of listCorruptions(frame)) {
      await deliver(corruption);
    }
    expect(peer.onMessage).not.toHaveBeenCalled();

    await deliver(frame);
    await deliver(frame);
    expect(peer.onMessage).toHaveBeenCalledTimes(1);
  });

  test('its own DATA frame, reflected, is dropped', async () => {
    const peer = await createScriptedPeer({os: 'ios'});
    const {channel, deliver} = await openChannel(peer, role);
    await deliver(channel.encodeMessage(PING));
    for (let index = 0; index < 2; index += 1) {
      peer.detector.sendMessage({
        connectionId: 'peer',
        kind: MessageKind.HI,
        timeoutMs: 3 * SECOND_MS,
      });
      await peer.advanceTime(2 * SECOND_MS);
    }
    const ownFrame = [...peer.listWrites(), ...peer.listNotifications()].at(-1);
    expect(decodeFrame(ownFrame).sequence).toBeGreaterThan(1);
    await deliver(ownFrame);
    expect(peer.onMessage).not.toHaveBeenCalled();
  });
});

test('a reflected HELLO gets no CHALLENGE', async () => {
  const peer = await createScriptedPeer();
  await peer.advertise();
  await peer.write(peer.listWrites()[0]);
  expect(peer.listNotifications()).toEqual([]);
});

test('a CHALLENGE that the phone itself computed for its own nonce is not a sighting', async () => {
  const peer = await createScriptedPeer();
  await peer.advertise();
  const ownNonce = decodeFrame(peer.listWrites()[0]).centralNonce;
  const [capturedHello] = peer.createHelloFrames();
  capturedHello.set(ownNonce, 1);
  await peer.write(capturedHello);
  await peer.notify(peer.listNotifications()[0]);
  expect(peer.onSighting).not.toHaveBeenCalled();
});

describe('memory stays bounded', () => {
  test('a flood of replayed HELLOs leaves 2 unconfirmed channels, and the confirmed one', async () => {
    const peer = await createScriptedPeer();
    const channel = await peer.sendHello();
    await peer.write(channel.encodeMessage(PING));
    const [hello] = peer.createHelloFrames();
    for (let index = 0; index < 3000; index += 1) {
      hello.writeUInt32BE(index, 1);
      await peer.write(hello);
    }

    // The peripheral tries each channel that it holds, newest first.
    const decrypt = jest.spyOn(peer.crypto, 'decryptAesGcm');
    await peer.write(channel.encodeMessage(FIND_REQUEST));
    expect(decrypt).toHaveBeenCalledTimes(3);
    expect(peer.onMessage).toHaveBeenCalledTimes(1);
  });

  test('a flood of handshakes by a connected peer leaves 4 confirmed channels', async () => {
    const peer = await createScriptedPeer();
    for (let index = 0; index < 300; index += 1) {
      await peer.write((await peer.sendHello()).encodeMessage(PING));
    }
    const decrypt = jest.spyOn(peer.crypto, 'decryptAesGcm');
    await peer.write(new Uint8Array(30).fill(3));
    expect(decrypt).toHaveBeenCalledTimes(4);
  });

  test('a flood of addresses leaves 256, including a trusted peer', () => {
    const addressCache = createAddressCache({now: () => 0});
    const key = {connectionId: 'peer'};
    addressCache.recordMatch('trusted', key, {isTrusted: true});
    for (let index = 0; index < 20_000; index += 1) {
      addressCache.recordAdvertisement({address: `address ${index}`, rssi: -40});
    }
    expect(addressCache.listReportedAddresses(-Infinity)).toHaveLength(256);
    expect(addressCache.recordAdvertisement({address: 'trusted', rssi: -70})).toBe(key);
  });
});
