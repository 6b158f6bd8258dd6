import {decodeFrame, FrameType, MessageKind} from '../../src/bluetooth/frames';
import {getWindowIndex} from '../../src/bluetooth/keys';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {getDeviceSecret, getPairingSecret} from '../../src/storage/secrets';
import {createPair} from '../simulation/createPair';
import {createSimulatedPhone} from '../simulation/createSimulatedPhone';

const captureFrames = simulation => {
  const captures = [];
  const stop = simulation.medium.onFrame(bytes => captures.push({bytes, timeMs: simulation.now()}));
  return {captures, stop};
};

const sendEveryKind = (device, peer) =>
  [MessageKind.HI, MessageKind.FIND_REQUEST, MessageKind.FIND_ALLOW].forEach(kind =>
    device.services.detector.sendMessage({
      connectionId: device.getConnection(peer).id,
      kind,
      remainingSeconds: kind === MessageKind.HI ? 0 : 120,
      timeoutMs: MINUTE_MS,
    }),
  );

const captureVisit = async durationMs => {
  const pair = await createPair({displayName: 'Samantha'}, {displayName: 'Margaret'});
  const {captures, stop} = captureFrames(pair.simulation);
  sendEveryKind(pair.deviceA, pair.deviceB);
  sendEveryKind(pair.deviceB, pair.deviceA);
  await pair.stayTogether(durationMs);
  stop();
  return {...pair, captures};
};

test('traffic holds no name, profile id or key', async () => {
  const {deviceA, deviceB, captures} = await captureVisit(HOUR_MS);
  const traffic = Buffer.concat(captures.map(capture => capture.bytes));
  const privateValues = [
    [deviceA, deviceB],
    [deviceB, deviceA],
  ].flatMap(([device, peer]) => {
    const {id, displayName} = device.getState().profile;
    const {storage} = device.services;
    const secrets = Object.values(getPairingSecret(storage, device.getConnection(peer).secretId));
    return [
      displayName,
      id,
      Buffer.from(id.replaceAll('-', ''), 'hex'),
      getDeviceSecret(storage),
      ...secrets,
    ];
  });

  expect(new Set(captures.map(({bytes}) => bytes[0]))).toEqual(new Set(Object.values(FrameType)));
  expect(
    privateValues.filter(value => traffic.includes(Buffer.from(value).subarray(0, 6))),
  ).toEqual([]);
});

test('no token, padding included, repeats across windows', async () => {
  const {captures} = await captureVisit(3 * HOUR_MS);
  const windowsByToken = new Map();
  for (const {bytes, timeMs} of captures) {
    for (const token of decodeFrame(bytes).tokens ?? []) {
      const hex = token.toString('hex');
      windowsByToken.set(hex, (windowsByToken.get(hex) ?? new Set()).add(getWindowIndex(timeMs)));
    }
  }
  expect(windowsByToken.size).toBeGreaterThanOrEqual(12 * 2 * 20);
  expect([...windowsByToken.values()].filter(windows => windows.size > 1)).toEqual([]);
});

test('replaying and reflecting a whole visit creates no moment, greeting or Find session', async () => {
  const {simulation, deviceA, captures, stayApart} = await captureVisit(MINUTE_MS);
  // The moment is discarded by then, and the captured tokens still match.
  await stayApart(11 * MINUTE_MS);
  const {presence, greetings, finds} = deviceA.getState();
  const frames = captures.map(capture => capture.bytes);
  const replayer = createSimulatedPhone({medium: simulation.medium, os: 'android'});
  const {radio} = replayer.startProcess();
  simulation.medium.setDistance(replayer, deviceA.phone, 'near');

  const receivedTypes = new Set();
  await radio.startAdvertising({
    onFrame: frame => {
      receivedTypes.add(frame[0]);
      [frame, ...frames].forEach(radio.notify);
    },
  });
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    const address = deviceA.phone.controller.getAddress();
    const writeFrames = async list => {
      for (const frame of list) {
        await radio.write(address, frame);
      }
    };
    const onFrame = frame => {
      receivedTypes.add(frame[0]);
      writeFrames([frame]).catch(() => {});
    };
    radio
      .connect(address, {onFrame, onDisconnect: () => {}})
      .then(() => writeFrames(frames))
      .catch(() => {});
    await simulation.advanceTime(20 * SECOND_MS);
    await radio.disconnect(address);
  }

  expect(receivedTypes).toEqual(new Set([FrameType.HELLO, FrameType.CHALLENGE]));
  expect(deviceA.listMoments()).toEqual([]);
  expect(deviceA.getState()).toMatchObject({presence, greetings});
  expect(Object.values(deviceA.getState().finds).map(find => find.id)).toEqual(
    Object.values(finds).map(find => find.id),
  );
});

test('two phones with the same keys do not detect each other', async () => {
  const {simulation, deviceA} = await createPair();
  const clone = await simulation.addDevice({isOnboarded: false});
  await clone.killProcess();
  for (const name of ['keyValueStore', 'secretStore']) {
    deviceA.fakes[name].entries.forEach((value, key) => clone.fakes[name].entries.set(key, value));
  }
  await clone.launchApp();
  const {captures} = captureFrames(simulation);

  simulation.setDistance(deviceA, clone, 'veryNear');
  await simulation.advanceTime(30 * MINUTE_MS);

  expect(clone.getState().connections).toEqual(deviceA.getState().connections);
  expect(new Set(captures.map(({bytes}) => bytes[0]))).toEqual(new Set([FrameType.HELLO]));
  expect([...deviceA.listMoments(), ...clone.listMoments()]).toEqual([]);
});
