import {HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {createGroup} from '../simulation/createGroup';
import {createPair} from '../simulation/createPair';

const PHONES = {
  Android: {platform: 'android'},
  iPhone: {platform: 'ios'},
  'non-advertising Android': {platform: 'android', canAdvertise: false},
};

const countMoments = devices => devices.map(device => device.listMoments().length);

const getAgeMs = (simulation, device) => simulation.now() - device.listMoments().at(-1).lastSeenAt;

test.each([
  ['open', 'Android', 'open', 'Android', 1],
  ['open', 'Android', 'closed', 'Android', 1],
  ['closed', 'Android', 'closed', 'Android', 1],
  ['open', 'Android', 'open', 'iPhone', 1],
  ['open', 'Android', 'closed', 'iPhone', 1],
  ['closed', 'Android', 'open', 'iPhone', 1],
  ['closed', 'Android', 'closed', 'iPhone', 1],
  ['open', 'iPhone', 'open', 'iPhone', 1],
  ['open', 'iPhone', 'closed', 'iPhone', 1],
  ['closed', 'iPhone', 'closed', 'iPhone', 0],
  ['closed', 'non-advertising Android', 'closed', 'Android', 1],
  ['closed', 'non-advertising Android', 'open', 'iPhone', 1],
  ['open', 'non-advertising Android', 'closed', 'iPhone', 0],
  ['force-quit', 'Android', 'open', 'Android', 0],
  ['force-quit', 'iPhone', 'open', 'Android', 0],
])(
  '%s %s and %s %s record %i moment in an hour',
  async (stateA, phoneA, stateB, phoneB, momentCount) => {
    const {simulation, devices, stayTogether} = await createPair(PHONES[phoneA], PHONES[phoneB]);
    for (const [index, state] of [stateA, stateB].entries()) {
      if (state !== 'open') {
        await devices[index][state === 'closed' ? 'moveAppToBackground' : 'killProcess']();
      }
    }
    await simulation.advanceTime(MINUTE_MS);

    await stayTogether(HOUR_MS);

    expect(countMoments(devices)).toEqual([momentCount, momentCount]);
    for (const moment of devices.flatMap(device => device.listMoments())) {
      expect(moment.lastSeenAt - moment.startAt).toBeGreaterThan(58 * MINUTE_MS);
    }
  },
);

test('two Android phones that cannot advertise record no moment', async () => {
  const {devices, stayTogether} = await createPair();
  for (const device of devices) {
    await device.killProcess();
    device.phone.updateSettings({canAdvertise: false});
    await device.launchApp();
  }
  await stayTogether(HOUR_MS);
  expect(countMoments(devices)).toEqual([0, 0]);
});

describe('two iPhones that were locked while linked', () => {
  const createLockedPair = async () => {
    const pair = await createPair(PHONES.iPhone, PHONES.iPhone);
    await pair.stayTogether(MINUTE_MS);
    await pair.closeApps();
    return pair;
  };

  test('continue their moment, also across a dropped link', async () => {
    const {simulation, deviceA, stayTogether, stayApart} = await createLockedPair();
    await stayApart(MINUTE_MS / 2);
    await stayTogether(2 * MINUTE_MS);
    expect(getAgeMs(simulation, deviceA)).toBeLessThan(MINUTE_MS / 2);
  });

  test('stay undetected after the link drops and both addresses change, until one is opened', async () => {
    const {simulation, deviceA, deviceB, stayTogether, stayApart} = await createLockedPair();
    await stayApart(16 * MINUTE_MS);
    await stayTogether(HOUR_MS);
    expect(getAgeMs(simulation, deviceA)).toBeGreaterThan(HOUR_MS);

    await deviceB.launchApp();
    await stayTogether(MINUTE_MS);
    expect(getAgeMs(simulation, deviceA)).toBeLessThan(MINUTE_MS / 2);
  });
});

test('an Android phone among 8 closed iPhones has one unbroken moment with each', async () => {
  const {simulation, devices, setDistance} = await createGroup({
    platforms: ['android', ...Array(8).fill('ios')],
    seed: 1,
  });
  setDistance('near');
  await simulation.advanceTime(30 * MINUTE_MS);

  expect(countMoments(devices)).toEqual([8, ...Array(8).fill(1)]);
  const durations = devices
    .flatMap(device => device.listMoments())
    .map(moment => moment.lastSeenAt - moment.startAt);
  expect(Math.min(...durations)).toBeGreaterThan(28 * MINUTE_MS);
});
