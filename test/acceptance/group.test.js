import {formatDuration} from '../../src/domain/format';
import {getGroupSpan} from '../../src/domain/groups';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {selectTotals} from '../../src/redux/moments/selectors';
import {selectTimelineItems} from '../../src/redux/timeline/selectors';
import {createSimulation} from '../simulation/createSimulation';

const NAMES = ['Sam', 'Maya', 'Dad', 'Jonas', 'Priya', 'Noor'];

test('six Android phones together for 3 hours each get one card, one alert and 3 hours', async () => {
  const simulation = createSimulation();
  const devices = [];
  for (const displayName of NAMES) {
    devices.push(await simulation.addDevice({displayName}));
  }
  const pairs = devices.flatMap((first, index) =>
    devices.slice(index + 1).map(second => [first, second]),
  );
  for (const pair of pairs) {
    await simulation.pairDevices(...pair);
    simulation.setDistance(...pair, 'outOfRange');
  }
  // The moments that pairing opens are discarded as too short.
  await simulation.advanceTime(30 * MINUTE_MS);
  const pairingNotificationCounts = devices.map(device => device.listNotifications().length);
  for (const device of devices) {
    await device.moveAppToBackground();
  }

  pairs.forEach(pair => simulation.setDistance(...pair, 'near'));
  await simulation.advanceTime(3 * HOUR_MS);
  pairs.forEach(pair => simulation.setDistance(...pair, 'outOfRange'));
  await simulation.advanceTime(30 * MINUTE_MS);

  devices.forEach((device, index) => {
    const cards = selectTimelineItems(device.getState()).filter(item => item.type === 'card');
    const notifications = device.listNotifications().slice(pairingNotificationCounts[index]);
    const {durationMs} = selectTotals(device.getState());
    expect(cards.map(card => card.moments.length)).toEqual([5]);
    expect(notifications).toMatchObject([{alertCount: 1, isWithdrawn: false}]);
    expect(NAMES.filter(name => !notifications[0].title.includes(name))).toEqual([NAMES[index]]);
    expect(formatDuration(durationMs)).toBe('3 h');
    expect(getGroupSpan(cards[0].moments).durationMs).toBe(durationMs);
  });
});
