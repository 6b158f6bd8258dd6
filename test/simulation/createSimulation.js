import {MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {createMyCode, scanPairingCode} from '../../src/redux/connections/pairingThunks';
import {completeOnboarding, saveDisplayName} from '../../src/redux/profile/thunks';
import {createDevice} from './createDevice';
import {createMedium} from './createMedium';
import {createScheduler} from './createScheduler';

const DEFAULT_START_TIME_MS = Date.parse('2026-10-17T10:00:00Z');
const POLL_INTERVAL_MS = SECOND_MS / 4;

/** Runs whole apps, through startApp, on a simulated radio and clock. */
export const createSimulation = ({startTimeMs = DEFAULT_START_TIME_MS, seed = 1} = {}) => {
  const scheduler = createScheduler({startTimeMs});
  const medium = createMedium({scheduler, seed});
  const devices = [];

  // An error that an app only logs would otherwise let a test pass.
  const advanceTime = async durationMs => {
    await scheduler.advanceTime(durationMs);
    const [error] = devices.flatMap(device => device.fakes.reportedErrors.splice(0));
    if (error) {
      throw error;
    }
  };

  /** Advances time until `predicate` holds, and resolves to the elapsed milliseconds. */
  const waitUntil = async (predicate, timeoutMs = MINUTE_MS) => {
    const startedAt = scheduler.now();
    while (!predicate()) {
      if (scheduler.now() - startedAt >= timeoutMs) {
        throw new Error(`Predicate is still false after timeoutMs (${timeoutMs}): ${predicate}`);
      }
      await advanceTime(POLL_INTERVAL_MS);
    }
    return scheduler.now() - startedAt;
  };

  const setDistance = (deviceA, deviceB, distance) =>
    medium.setDistance(deviceA.phone, deviceB.phone, distance);

  return {
    medium,
    now: scheduler.now,
    advanceTime,
    waitUntil,
    setDistance,

    /** Other options: `services` (overrides) and those of createSimulatedPhone. */
    addDevice: async ({displayName, platform = 'android', isOnboarded = true, ...options}) => {
      const device = createDevice(medium, {platform, ...options});
      devices.push(device);
      await device.launchApp();
      if (isOnboarded) {
        device.dispatch(saveDisplayName(displayName));
        device.dispatch(completeOnboarding());
      }
      await advanceTime(0);
      return device;
    },

    /** Both scan. Resolves when both are active, and leaves the two 'near'. */
    pairDevices: async (deviceA, deviceB) => {
      const codeA = deviceA.dispatch(createMyCode());
      const codeB = deviceB.dispatch(createMyCode());
      setDistance(deviceA, deviceB, 'near');
      const idA = await deviceA.dispatch(scanPairingCode({myCode: codeA, peerCode: codeB}));
      const idB = await deviceB.dispatch(scanPairingCode({myCode: codeB, peerCode: codeA}));
      await waitUntil(
        () =>
          deviceA.getState().connections[idA].pairing === null &&
          deviceB.getState().connections[idB].pairing === null,
        5 * MINUTE_MS,
      );
    },
  };
};
