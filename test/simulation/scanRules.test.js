import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {createRadios} from './createRadios';

const SCAN_INTERVAL_MS = 5120;

const createScannerAndAdvertiser = async (scannerOptions, advertiserOptions, seed) => {
  const radios = createRadios(seed);
  const scanner = radios.addNode(scannerOptions);
  const advertiser = radios.addNode(advertiserOptions);
  await advertiser.advertise();
  return {radios, scanner, advertiser};
};

/** A foreground iPhone, whose scan neither expires nor filters duplicates. */
const collectAdvertisements = async (durationMs, seed) => {
  const {radios, scanner} = await createScannerAndAdvertiser({os: 'ios'}, {}, seed);
  await scanner.scan();
  await radios.advanceTime(durationMs);
  return scanner.advertisements;
};

describe('advertisements', () => {
  test('are not received out of range', async () => {
    const {radios, scanner, advertiser} = await createScannerAndAdvertiser();
    radios.medium.setDistance(scanner.phone, advertiser.phone, 'outOfRange');
    await scanner.scan();
    await radios.advanceTime(MINUTE_MS);
    expect(scanner.advertisements).toEqual([]);
  });

  test('arrive only in the window of each 5,120 ms low-power interval', async () => {
    const phases = (await collectAdvertisements(HOUR_MS)).map(
      ({timeMs}) => timeMs % SCAN_INTERVAL_MS,
    );
    expect(Math.max(...phases) - Math.min(...phases)).toBeLessThanOrEqual(512);
  });

  test('arrive continuously in low-latency mode', async () => {
    const {radios, scanner} = await createScannerAndAdvertiser();
    await scanner.scan(true);
    await radios.advanceTime(MINUTE_MS);
    expect(scanner.advertisements.length).toBeGreaterThan(60);
  });

  test('are lost 10% of the time', async () => {
    const advertisements = await collectAdvertisements(5000 * SCAN_INTERVAL_MS);
    expect(Math.abs(advertisements.length / 5000 - 0.9)).toBeLessThan(0.015);
  });

  test('have 6 dB of RSSI noise', async () => {
    const errors = (await collectAdvertisements(5 * HOUR_MS)).map(({rssi}) => (rssi + 70) ** 2);
    expect(Math.sqrt(errors.reduce((sum, error) => sum + error) / errors.length)).toBeCloseTo(6, 0);
  });

  test('repeat exactly for one seed and differ for another', async () => {
    const advertisements = await collectAdvertisements(HOUR_MS, 7);
    expect(await collectAdvertisements(HOUR_MS, 7)).toEqual(advertisements);
    expect(await collectAdvertisements(HOUR_MS, 8)).not.toEqual(advertisements);
  });
});

describe('an address', () => {
  test('rotates every 7 to 15 minutes', async () => {
    const changeTimes = (await collectAdvertisements(5 * HOUR_MS))
      .filter(({address}, index, all) => address !== all[index - 1]?.address)
      .map(({timeMs}) => timeMs);
    const lifetimes = changeTimes
      .slice(1)
      .map((timeMs, index) => Math.round((timeMs - changeTimes[index]) / MINUTE_MS));
    expect(lifetimes.length).toBeGreaterThan(18);
    expect(lifetimes.filter(minutes => minutes < 7 || minutes > 15)).toEqual([]);
  });

  test.each([
    ['android', true],
    ['ios', false],
  ])('on %s changes when advertising restarts: %s', async (os, isChangeExpected) => {
    const {advertiser} = await createScannerAndAdvertiser({}, {os});
    const oldAddress = advertiser.getAddress();
    await advertiser.advertise();
    expect(advertiser.getAddress() !== oldAddress).toBe(isChangeExpected);
  });
});

describe('iOS', () => {
  test.each([
    ['ios', 'active', true],
    ['ios', 'background', false],
    ['android', 'active', false],
  ])(
    'shows a background advertiser to a scanner on %s that is %s: %s',
    async (os, appState, isVisible) => {
      const {radios, scanner, advertiser} = await createScannerAndAdvertiser({os}, {os: 'ios'});
      advertiser.phone.setAppState('background');
      scanner.phone.setAppState(appState);
      await scanner.scan();
      await radios.advanceTime(MINUTE_MS);
      expect(scanner.advertisements.length > 0).toBe(isVisible);
    },
  );

  test('reports an address once in a background scan, until it is restarted', async () => {
    const {radios, scanner} = await createScannerAndAdvertiser({os: 'ios'});
    scanner.phone.setAppState('background');
    await scanner.scan();
    await radios.advanceTime(MINUTE_MS);
    expect(scanner.advertisements).toHaveLength(1);
    await scanner.scan();
    await radios.advanceTime(MINUTE_MS);
    expect(scanner.advertisements).toHaveLength(2);
  });
});

describe('Android', () => {
  test.each([
    [5, true],
    [6, false],
  ])('delivers results for scan start %i within 30 s: %s', async (startCount, isDelivered) => {
    const {radios, scanner} = await createScannerAndAdvertiser();
    for (let index = 0; index < startCount; index += 1) {
      await radios.advanceTime(5 * SECOND_MS);
      await scanner.scan();
    }
    scanner.advertisements.length = 0;
    await radios.advanceTime(MINUTE_MS);
    expect(scanner.advertisements.length > 0).toBe(isDelivered);
  });

  test('stops delivering a scan after 5 minutes', async () => {
    const {radios, scanner} = await createScannerAndAdvertiser();
    const startedAt = radios.now();
    await scanner.scan();
    await radios.advanceTime(HOUR_MS);
    expect(Math.ceil((scanner.advertisements.at(-1).timeMs - startedAt) / MINUTE_MS)).toBe(5);
  });

  test.each([
    [30, ['LOCATION_OFF']],
    [31, []],
  ])('API level %i scans with location off and reports %j', async (apiLevel, expectedCodes) => {
    const {scanner} = await createScannerAndAdvertiser({apiLevel});
    scanner.phone.updateSettings({isLocationEnabled: false});
    await scanner.scan();
    expect(scanner.scanErrors.map(error => error.code)).toEqual(expectedCodes);
  });

  test('has phones that cannot advertise', async () => {
    await expect(createRadios().addNode({canAdvertise: false}).advertise()).rejects.toThrow(
      'cannot advertise',
    );
  });
});
