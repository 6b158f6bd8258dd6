import {SECOND_MS} from '../../src/domain/time';
import {createMedium} from './createMedium';
import {createScheduler} from './createScheduler';
import {createSimulatedPhone} from './createSimulatedPhone';

/** Simulated phones without the app, for tests that drive the `radio` service directly. */
export const createRadios = (seed = 1) => {
  const scheduler = createScheduler({startTimeMs: Date.parse('2026-10-17T10:00:00Z')});
  const medium = createMedium({scheduler, seed});
  const nodes = [];

  /** Adds a phone that is near every earlier one. It records what its radio receives. */
  const addNode = (options = {}) => {
    const phone = createSimulatedPhone({medium, os: 'android', ...options});
    nodes.forEach(other => medium.setDistance(phone, other.phone, 'near'));
    const services = phone.startProcess();
    const node = {
      ...services,
      services,
      phone,
      advertisements: [],
      scanErrors: [],
      writes: [],
      notifications: [],
      disconnectTimes: [],
      getAddress: phone.controller.getAddress,
      advertise: () => services.radio.startAdvertising({onFrame: frame => node.writes.push(frame)}),
      scan: (isLowLatency = false) =>
        services.radio.startScan({
          isLowLatency,
          onAdvertisement: result => node.advertisements.push({...result, timeMs: scheduler.now()}),
          onError: error => node.scanErrors.push(error),
        }),
    };
    nodes.push(node);
    return node;
  };

  /** Resolves to `{status, elapsedMs}`. The status is 'pending' if `timeoutMs` passes first. */
  const waitForSettlement = async (promise, timeoutMs = 6 * SECOND_MS) => {
    const startedAt = scheduler.now();
    let result = {status: 'pending'};
    const settle = status => value => {
      result = {status, value, elapsedMs: scheduler.now() - startedAt};
    };
    promise.then(settle('resolved'), settle('rejected'));
    while (result.status === 'pending' && scheduler.now() - startedAt < timeoutMs) {
      await scheduler.advanceTime(100);
    }
    return result;
  };

  const startConnect = (central, address) =>
    central.radio.connect(address, {
      onFrame: frame => central.notifications.push(frame),
      onDisconnect: () => central.disconnectTimes.push(scheduler.now()),
    });

  /** Retries until a link is established and subscribed, and resolves to its address. */
  const openLink = async (central, peripheral) => {
    const address = peripheral.getAddress();
    const {status} = await waitForSettlement(startConnect(central, address));
    if (status === 'pending') {
      throw new Error(`Address ${address} is not connectable`);
    }
    await scheduler.advanceTime(SECOND_MS / 5);
    const isOpen = [...central.phone.controller.links].some(link => link.address === address);
    return isOpen ? address : openLink(central, peripheral);
  };

  return {...scheduler, medium, addNode, waitForSettlement, startConnect, openLink};
};
