import {MINUTE_MS} from '../../src/domain/time';
import {addAbsentConnections} from './addAbsentConnections';
import {createSimulation} from './createSimulation';

/**
 * Returns devices that are all paired with one another, out of range, with closed apps and no
 * moments. Each has at least `connectionCount` connections.
 */
export const createGroup = async ({platforms, connectionCount = 0, seed}) => {
  const simulation = createSimulation({seed});
  const devices = [];
  for (const [index, platform] of platforms.entries()) {
    const device = await simulation.addDevice({displayName: `Phone ${index}`, platform});
    await addAbsentConnections(device, connectionCount - (platforms.length - 1));
    devices.push(device);
  }

  const pairs = devices.flatMap((device, index) =>
    devices.slice(0, index).map(peer => [device, peer]),
  );
  for (const pair of pairs) {
    await simulation.pairDevices(...pair);
    simulation.setDistance(...pair, 'outOfRange');
  }
  await simulation.advanceTime(25 * MINUTE_MS);
  for (const device of devices) {
    await device.moveAppToBackground();
  }
  // A random wait varies the phase of scan restarts, token windows and address rotation.
  await simulation.advanceTime(simulation.medium.random.nextInteger(MINUTE_MS, 16 * MINUTE_MS));

  const setDistance = distance => pairs.forEach(pair => simulation.setDistance(...pair, distance));
  return {simulation, devices, setDistance};
};
