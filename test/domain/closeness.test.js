import {addReading, getCloseness} from '../../src/domain/closeness';

const createSignal = readings =>
  readings.reduce((signal, rssi) => addReading(signal, rssi, 0), null);

test.each([
  [[-59], 'veryNear'],
  [[-60], 'near'],
  [[-80], 'near'],
  [[-81], 'far'],
  [[-50, -90], 'near'],
  [[-70, -70, -70, -20, -20], 'near'],
  [[-90, -90, -90, -90, -90, -50, -50, -50], 'veryNear'],
])('the readings %j give %s', (readings, expectedCloseness) => {
  expect(getCloseness(createSignal(readings), 0, 0)).toBe(expectedCloseness);
});

test('the signal is lost 10 s after the last reading', () => {
  expect(getCloseness(createSignal([-70]), 0, 9999)).toBe('near');
  expect(getCloseness(createSignal([-70]), 0, 10_000)).toBe('lost');
});

test('the signal is lost 10 s after a start without a reading', () => {
  expect(getCloseness(null, 0, 9999)).toBe('searching');
  expect(getCloseness(null, 0, 10_000)).toBe('lost');
});

test('readings from before a loss do not count', () => {
  const signal = addReading(createSignal([-90, -90, -90, -90]), -50, 20_000);

  expect(getCloseness(signal, 0, 20_000)).toBe('veryNear');
});
