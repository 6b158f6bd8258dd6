import {MINUTE_MS} from '../../src/domain/time';
import {createMyCode, scanPairingCode} from '../../src/redux/connections/pairingThunks';
import {createPair, listVisibleNotifications, PLATFORM_PAIRS} from '../simulation/createPair';
import {createSimulation} from '../simulation/createSimulation';

const createUnpairedDevices = async (platformA, platformB) => {
  const simulation = createSimulation();
  const deviceA = await simulation.addDevice({displayName: 'Sam', platform: platformA});
  const deviceB = await simulation.addDevice({displayName: 'Maya', platform: platformB});
  simulation.setDistance(deviceA, deviceB, 'near');
  const [codeA, codeB] = [deviceA, deviceB].map(device => device.dispatch(createMyCode()));
  return {simulation, deviceA, deviceB, codeA, codeB};
};

const createClosedPair = async (platformA, platformB) => {
  const pair = await createPair({platform: platformA}, {platform: platformB});
  await pair.closeApps();
  return pair;
};

// Two closed iPhones cannot see each other; test/bluetooth/platformPairs.test.js covers that.
const PAIRS_WITH_ANDROID = PLATFORM_PAIRS.filter(platforms => platforms.includes('android'));

test.each(PLATFORM_PAIRS)(
  'acceptance 1: both are active within 1 minute of scanning (%s, %s)',
  async (...platforms) => {
    const {simulation, deviceA, deviceB, codeA, codeB} = await createUnpairedDevices(...platforms);

    await deviceA.dispatch(scanPairingCode({myCode: codeA, peerCode: codeB}));
    await simulation.advanceTime(MINUTE_MS / 4);
    await deviceB.dispatch(scanPairingCode({myCode: codeB, peerCode: codeA}));
    await simulation.advanceTime(MINUTE_MS);

    expect(deviceA.getConnection(deviceB)).toMatchObject({state: 'active', peerName: 'Maya'});
    expect(deviceB.getConnection(deviceA)).toMatchObject({state: 'active', peerName: 'Sam'});
  },
);

test.each(PLATFORM_PAIRS)(
  'acceptance 2: a one-sided scan stays pending and records nothing (%s, %s)',
  async (...platforms) => {
    const {simulation, deviceA, deviceB, codeA, codeB} = await createUnpairedDevices(...platforms);
    // Another connection keeps the radio of deviceB on.
    await simulation.pairDevices(deviceB, await simulation.addDevice({displayName: 'Noor'}));

    await deviceA.dispatch(scanPairingCode({myCode: codeA, peerCode: codeB}));
    await simulation.advanceTime(30 * MINUTE_MS);

    expect(deviceA.getConnection(deviceB).state).toBe('pending');
    expect(deviceA.listMoments()).toEqual([]);
    expect(deviceB.getConnection(deviceA)).toBeUndefined();
  },
);

test.each(PAIRS_WITH_ANDROID)(
  'acceptance 3: 5 minutes with closed apps give one moment and one notification (%s, %s)',
  async (...platforms) => {
    const {devices, stayTogether} = await createClosedPair(...platforms);

    await stayTogether(5 * MINUTE_MS);

    for (const device of devices) {
      const moments = device.listMoments();
      expect(moments).toHaveLength(1);
      expect(moments[0].lastSeenAt - moments[0].startAt).toBeGreaterThan(4 * MINUTE_MS);
      expect(listVisibleNotifications(device)).toMatchObject([{kind: 'moment', alertCount: 1}]);
    }
  },
);

test.each(PAIRS_WITH_ANDROID)(
  'acceptance 4: a gap of 6 minutes continues the moment without a notification (%s, %s)',
  async (...platforms) => {
    const {devices, stayTogether, stayApart} = await createClosedPair(...platforms);

    await stayTogether(5 * MINUTE_MS);
    await stayApart(6 * MINUTE_MS);
    await stayTogether(5 * MINUTE_MS);

    for (const device of devices) {
      const moments = device.listMoments();
      expect(moments).toMatchObject([{state: 'open'}]);
      expect(moments[0].lastSeenAt - moments[0].startAt).toBeGreaterThan(15 * MINUTE_MS);
      expect(listVisibleNotifications(device)).toMatchObject([{kind: 'moment', alertCount: 1}]);
    }
  },
);

test.each(PLATFORM_PAIRS)(
  'acceptance 5: 1 minute together and 15 apart keep no moment (%s, %s)',
  async (platformA, platformB) => {
    const {devices, stayTogether, stayApart} = await createPair(
      {platform: platformA},
      {platform: platformB},
    );

    await stayTogether(MINUTE_MS);
    expect(devices.map(device => device.listMoments().length)).toEqual([1, 1]);
    await stayApart(15 * MINUTE_MS);

    expect(devices.flatMap(device => device.listMoments())).toEqual([]);
    expect(devices.flatMap(listVisibleNotifications)).toEqual([]);
  },
);
