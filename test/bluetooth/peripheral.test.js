import {decodeFrame, MessageKind} from '../../src/bluetooth/frames';
import {MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {createScriptedPeer, PING} from './createScriptedPeer';

const HI = {kind: MessageKind.HI, messageId: 77, linkCount: 0};

const decodeKinds = (channel, frames) =>
  frames.map(frame => channel.decodeMessage(decodeFrame(frame))?.kind);

const confirmChannel = async peer => {
  const channel = await peer.sendHello();
  await peer.write(channel.encodeMessage(PING));
  peer.radio.notify.mockClear();
  return channel;
};

test('a matching token alone is not a sighting', async () => {
  const peer = await createScriptedPeer();
  await peer.sendHello();
  expect(peer.onSighting).not.toHaveBeenCalled();
});

test('an authenticated PING is a sighting', async () => {
  const peer = await createScriptedPeer();
  await confirmChannel(peer);
  expect(peer.onSighting.mock.calls).toEqual([[{connectionId: 'peer', secretId: 'peer'}]]);
});

test.each([
  [-30, 0],
  [-15, 1],
  [0, 1],
  [15, 1],
  [30, 0],
])('a peer clock that is off by %i minutes gets %i CHALLENGE', async (minutes, challengeCount) => {
  const peer = await createScriptedPeer();
  await peer.write(peer.createHelloFrames({clockOffsetMs: minutes * MINUTE_MS})[0]);
  expect(peer.listNotifications()).toHaveLength(challengeCount);
});

test('a repeated HELLO gets the same CHALLENGE only while the channel is unconfirmed', async () => {
  const peer = await createScriptedPeer();
  const [hello] = peer.createHelloFrames();
  await peer.sendHello(hello);
  await peer.write((await peer.sendHello(hello)).encodeMessage(PING));
  await peer.sendHello(hello);

  const [first, repeated, , afterConfirmation] = peer.listNotifications();
  expect(repeated).toEqual(first);
  expect(afterConfirmation).not.toEqual(first);
});

test('a third unconfirmed channel evicts the first', async () => {
  const peer = await createScriptedPeer();
  const channels = [await peer.sendHello(), await peer.sendHello(), await peer.sendHello()];
  await peer.write(channels[0].encodeMessage(PING));
  expect(peer.onSighting).not.toHaveBeenCalled();
  await peer.write(channels[1].encodeMessage(PING));
  expect(peer.onSighting).toHaveBeenCalled();
});

test.each([
  [29, 1],
  [30, 0],
])('a first PING after %i s gives %i sightings', async (seconds, sightingCount) => {
  const peer = await createScriptedPeer();
  const channel = await peer.sendHello();
  await peer.advanceTime(seconds * SECOND_MS);
  await peer.write(channel.encodeMessage(PING));
  expect(peer.onSighting).toHaveBeenCalledTimes(sightingCount);
});

test.each([
  [44, 1],
  [45, 0],
])('a confirmed channel that is idle for %i s sends %i ACK', async (seconds, ackCount) => {
  const peer = await createScriptedPeer();
  const channel = await confirmChannel(peer);
  await peer.advanceTime(seconds * SECOND_MS);
  await peer.write(channel.encodeMessage(PING));
  expect(peer.listNotifications()).toHaveLength(ackCount);
});

test('a repeated or lower sequence is dropped', async () => {
  const peer = await createScriptedPeer();
  const channel = await confirmChannel(peer);
  const [lowerFrame, frame] = [channel.encodeMessage(HI), channel.encodeMessage(PING)];
  for (const bytes of [frame, frame, lowerFrame]) {
    await peer.write(bytes);
  }
  expect(peer.listNotifications()).toHaveLength(1);
  expect(peer.onMessage).not.toHaveBeenCalled();
});

test('an unknown kind is ignored', async () => {
  const peer = await createScriptedPeer();
  const channel = await confirmChannel(peer);
  await peer.write(channel.encodeMessage({...HI, kind: 8}));
  expect(peer.listNotifications()).toEqual([]);
  expect(peer.onMessage).not.toHaveBeenCalled();
});

test('a duplicate message is acknowledged but not acted on, also on a new channel', async () => {
  const peer = await createScriptedPeer();
  await peer.write((await confirmChannel(peer)).encodeMessage(HI));
  const channel = await confirmChannel(peer);
  await peer.write(channel.encodeMessage(HI));
  expect(decodeKinds(channel, peer.listNotifications())).toEqual([MessageKind.ACK]);
  expect(peer.onMessage).toHaveBeenCalledTimes(1);
});

test('a queued message precedes the ACK of the next handshake', async () => {
  const peer = await createScriptedPeer();
  peer.detector.sendMessage({connectionId: 'peer', kind: MessageKind.HI, timeoutMs: MINUTE_MS});
  const channel = await peer.sendHello();
  await peer.write(channel.encodeMessage(PING));
  expect(decodeKinds(channel, peer.listNotifications().slice(1))).toEqual([
    MessageKind.HI,
    MessageKind.ACK,
  ]);
});

test('a message goes to the channel heard most recently', async () => {
  const peer = await createScriptedPeer();
  const olderChannel = await confirmChannel(peer);
  await confirmChannel(peer);
  await peer.write(olderChannel.encodeMessage(PING));
  peer.detector.sendMessage({connectionId: 'peer', kind: MessageKind.HI, timeoutMs: MINUTE_MS});
  await peer.advanceTime(0);
  expect(decodeKinds(olderChannel, peer.listNotifications())).toEqual([
    MessageKind.ACK,
    MessageKind.HI,
  ]);
});

test('a message repeats with one messageId until its ACK', async () => {
  const peer = await createScriptedPeer();
  const channel = await confirmChannel(peer);
  const delivery = peer.detector.sendMessage({
    connectionId: 'peer',
    kind: MessageKind.HI,
    timeoutMs: MINUTE_MS,
  });
  await peer.advanceTime(5 * SECOND_MS);
  const messageIds = peer
    .listNotifications()
    .map(frame => channel.decodeMessage(decodeFrame(frame)).messageId);
  await peer.write(
    channel.encodeMessage({kind: MessageKind.ACK, messageId: messageIds[0], linkCount: 0}),
  );
  await peer.advanceTime(MINUTE_MS);

  expect(messageIds).toEqual(Array(3).fill(messageIds[0]));
  expect(peer.listNotifications()).toHaveLength(3);
  expect(await delivery).toBe(true);
});

test('linkCount counts the other connections that were heard recently', async () => {
  const peer = await createScriptedPeer();
  const otherKey = peer.createKey('other');
  await peer.setKeys([peer.key, otherKey]);
  const otherChannel = await peer.sendHello(
    peer.createHelloFrames({keys: [otherKey]})[0],
    otherKey,
  );
  await peer.write(otherChannel.encodeMessage(PING));
  const channel = await confirmChannel(peer);

  await peer.write(channel.encodeMessage(PING));
  await peer.advanceTime(10 * SECOND_MS);
  await peer.write(channel.encodeMessage(PING));

  expect(
    peer.listNotifications().map(frame => channel.decodeMessage(decodeFrame(frame)).linkCount),
  ).toEqual([1, 0]);
});

test('removing a key closes its channels', async () => {
  const peer = await createScriptedPeer();
  const newKey = {...peer.createKey('new'), connectionId: 'peer'};
  await peer.setKeys([peer.key, newKey]);
  const channel = await confirmChannel(peer);
  await peer.setKeys([newKey]);
  await peer.write(channel.encodeMessage(HI));
  expect(peer.onMessage).not.toHaveBeenCalled();
});
