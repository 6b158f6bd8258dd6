import nodeCrypto from 'node:crypto';
import {createChannel} from '../../src/bluetooth/createChannel';
import {createDetector} from '../../src/bluetooth/createDetector';
import {createKeyring} from '../../src/bluetooth/createKeyring';
import {decodeFrame, encodeChallenge, MessageKind} from '../../src/bluetooth/frames';
import {deriveProof} from '../../src/bluetooth/keys';
import {createCrypto} from '../../src/native/createCrypto';
import {createRandom} from '../simulation/createRandom';
import {createScheduler} from '../simulation/createScheduler';

export const PING = {kind: MessageKind.PING, messageId: 1, linkCount: 0};

/** A radio on which every call succeeds at once, and nothing arrives unless the test sends it. */
const createRecordingRadio = () => {
  const createMock = () => jest.fn(async () => {});
  const names = [
    'startScan',
    'stopScan',
    'startAdvertising',
    'stopAdvertising',
    'notify',
    'connect',
    'write',
    'disconnect',
  ];
  return Object.fromEntries(names.map(name => [name, createMock()]));
};

/** One detector with one key, and the means to play its peer frame by frame. */
export const createScriptedPeer = async ({os = 'android', canAdvertise = true} = {}) => {
  const scheduler = createScheduler({startTimeMs: Date.parse('2026-10-17T10:00:00Z')});
  const {nextBytes} = createRandom(1);
  const crypto = createCrypto(nodeCrypto);
  const radio = createRecordingRadio();
  if (!canAdvertise) {
    radio.startAdvertising.mockRejectedValue(new Error('This phone cannot advertise'));
  }
  const callbacks = {
    onSighting: jest.fn(),
    onMessage: jest.fn(),
    onRssi: jest.fn(),
    onScanErrorChange: jest.fn(),
  };
  const reportError = error => {
    throw error;
  };
  const clock = {now: scheduler.now, setTimer: scheduler.schedule};
  const detector = createDetector({radio, crypto, clock, reportError, platform: {os}}, callbacks);

  const createKey = id => ({
    connectionId: id,
    secretId: id,
    sharedKey: nextBytes(32),
    role: 0,
    isPending: false,
  });
  const key = createKey('peer');
  const setKeys = keys => {
    detector.setKeys({deviceSecret: new Uint8Array(32), keys});
    return scheduler.advanceTime(0);
  };
  detector.setRadioAvailable(true);
  await setKeys([key]);

  const getPeerKey = ownKey => ({...ownKey, role: 1});
  const deliver = async (listener, value) => {
    listener(value);
    await scheduler.advanceTime(0);
  };

  const peer = {
    ...scheduler,
    ...callbacks,
    crypto,
    radio,
    detector,
    key,
    createKey,
    setKeys,
    listConnectedAddresses: () => radio.connect.mock.calls.map(([address]) => address),
    listWrites: () => radio.write.mock.calls.map(([, frame]) => frame),
    listNotifications: () => radio.notify.mock.calls.map(([frame]) => frame),

    advertise: (address = 'address', rssi = -70) =>
      deliver(radio.startScan.mock.lastCall[0].onAdvertisement, {address, rssi}),
    write: frame => deliver(radio.startAdvertising.mock.lastCall[0].onFrame, frame),
    notify: frame => deliver(radio.connect.mock.lastCall[1].onFrame, frame),
    dropLink: () => deliver(radio.connect.mock.lastCall[1].onDisconnect),

    createHelloFrames: ({keys = [key], clockOffsetMs = 0} = {}) => {
      const keyring = createKeyring({crypto, clock: {now: () => scheduler.now() + clockOffsetMs}});
      keyring.setSecrets({deviceSecret: nextBytes(32), keys: keys.map(getPeerKey)});
      return keyring.buildHelloFrames(nextBytes(16));
    },

    /** As the central: writes `hello`, and returns the channel of the resulting CHALLENGE. */
    sendHello: async (hello = peer.createHelloFrames()[0], ownKey = key) => {
      await peer.write(hello);
      const {peripheralNonce} = decodeFrame(radio.notify.mock.lastCall[0]);
      return createChannel(crypto, {
        key: getPeerKey(ownKey),
        centralNonce: decodeFrame(hello).centralNonce,
        peripheralNonce,
      });
    },

    /** As the peripheral: answers the last HELLO, and returns the channel. */
    sendChallenge: async (ownKey = key) => {
      const {centralNonce} = decodeFrame(peer.listWrites().findLast(frame => frame[0] === 1));
      const nonces = {centralNonce, peripheralNonce: nextBytes(16)};
      const proof = deriveProof(crypto, {
        sharedKey: ownKey.sharedKey,
        peripheralRole: 1,
        ...nonces,
      });
      await peer.notify(encodeChallenge(nonces.peripheralNonce, proof));
      return createChannel(crypto, {key: getPeerKey(ownKey), ...nonces});
    },

    acknowledgeLastWrite: (channel, linkCount = 0) => {
      const {messageId} = channel.decodeMessage(decodeFrame(peer.listWrites().at(-1)));
      return peer.notify(channel.encodeMessage({kind: MessageKind.ACK, messageId, linkCount}));
    },

    /** As the peripheral: advertises, and answers HELLO and PING. */
    completeHandshake: async ({address, ownKey, linkCount} = {}) => {
      await peer.advertise(address);
      const channel = await peer.sendChallenge(ownKey);
      await peer.acknowledgeLastWrite(channel, linkCount);
      return channel;
    },
  };
  return peer;
};
