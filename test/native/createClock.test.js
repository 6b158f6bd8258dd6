import {getTimeZone} from 'react-native-localize';
import {createClock} from '../../src/native/createClock';

jest.mock('react-native-localize', () => ({getTimeZone: jest.fn(), uses24HourClock: jest.fn()}));

beforeEach(() => getTimeZone.mockReturnValue('Europe/Berlin'));

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('the offset is positive east of UTC', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60);
  expect(createClock().getUtcOffsetMinutes(0)).toBe(60);
});

test.each([
  ['America/New_York', '2026-01-15T12:00:30Z', -300],
  ['America/New_York', '2026-07-15T04:00:00Z', -240],
  ['Asia/Kathmandu', '2026-12-31T23:59:59Z', 345],
])('follows a change to %s that Date does not see, at %s', (timeZone, time, expectedMinutes) => {
  const clock = createClock();
  getTimeZone.mockReturnValue(timeZone);
  expect(clock.getUtcOffsetMinutes(Date.parse(time))).toBe(expectedMinutes);
});

test('runs only the timers that were not cancelled', () => {
  jest.useFakeTimers();
  const clock = createClock();
  const calls = [];
  clock.setTimer(() => calls.push('kept'), 100);
  const cancelTimer = clock.setTimer(() => calls.push('cancelled'), 100);
  cancelTimer();
  jest.advanceTimersByTime(100);
  expect(calls).toEqual(['kept']);
});
