import {
  getDefaultRange,
  getMomentRange,
  setRangeDay,
  setRangeMinute,
} from '../../src/domain/corrections';
import {createClosedMoment} from '../factories/createClosedMoment';

const getBerlinOffset = timeMs => (timeMs < Date.parse('2024-10-27T01:00Z') ? 120 : 60);

const createRange = (startAt, offsetMinutes) =>
  getMomentRange(createClosedMoment({startAt, offsetMinutes}));

const createTime = (isoTime, offsetMinutes) => ({timeMs: Date.parse(isoTime), offsetMinutes});

test('keeps the local times of both edges when the start moves across a daylight saving change', () => {
  const range = createRange('2024-10-28T11:00Z', 60);
  expect(setRangeDay(range, 'start', '2024-10-20', getBerlinOffset)).toEqual({
    start: createTime('2024-10-20T10:00Z', 120),
    end: createTime('2024-10-20T11:00Z', 120),
  });
});

test('leaves the start when the day of the end changes', () => {
  const range = createRange('2024-10-28T11:00Z', 60);
  expect(setRangeDay(range, 'end', '2024-10-29', getBerlinOffset)).toEqual({
    start: range.start,
    end: createTime('2024-10-29T12:00Z', 60),
  });
});

test('applies the new offset to an end after a daylight saving change', () => {
  const range = createRange('2024-10-26T22:30Z', 120);
  const {end} = setRangeMinute(range, 'end', 3 * 60 + 30, getBerlinOffset);
  expect(end).toEqual(createTime('2024-10-27T02:30Z', 60));
});

test('edits a moment from another time zone in that zone', () => {
  const range = createRange('2026-05-31T20:30Z', 720);
  const {start} = setRangeMinute(range, 'start', 8 * 60, () => -420);
  expect(start).toEqual(createTime('2026-05-31T20:00Z', 720));
});

test('defaults to an hour that is not in the future', () => {
  expect(getDefaultRange(Date.parse('2024-10-28T11:09:59Z'), getBerlinOffset)).toEqual({
    start: createTime('2024-10-28T10:05Z', 60),
    end: createTime('2024-10-28T11:05Z', 60),
  });
});
