import fc from 'fast-check';
import {getGroupSpan, groupMoments} from '../../src/domain/groups';
import {MINUTE_MS} from '../../src/domain/time';
import {compareByStart} from '../../src/domain/totals';
import {createClosedMoment} from '../factories/createClosedMoment';

const createInterval = (id, startMinute, endMinute) =>
  createClosedMoment({
    id,
    startAt: startMinute * MINUTE_MS,
    durationMs: (endMinute - startMinute) * MINUTE_MS,
  });

const groupIds = (...moments) => groupMoments(moments).map(group => group.map(({id}) => id));

test('groups moments whose overlap is exactly half of the longer one', () => {
  expect(groupIds(createInterval('a', 0, 60), createInterval('b', 30, 60))).toEqual([['a', 'b']]);
});

test('separates moments whose overlap is below half of the longer one', () => {
  expect(groupIds(createInterval('a', 0, 60), createInterval('b', 31, 60))).toEqual([['a'], ['b']]);
});

test('groups two visitors apart from the person who is present all day', () => {
  const moments = [
    createInterval('partner', 0, 600),
    createInterval('a', 100, 200),
    createInterval('b', 105, 200),
  ];
  expect(groupIds(...moments)).toEqual([['partner'], ['a', 'b']]);
});

test('merges two groups that a later moment joins', () => {
  const moments = [
    createInterval('a', 0, 100),
    createInterval('b', 10, 55),
    createInterval('c', 15, 70),
  ];
  expect(groupIds(...moments)).toEqual([['a', 'b', 'c']]);
});

test('spans from the first start to the last end', () => {
  const span = getGroupSpan([createInterval('a', 0, 100), createInterval('b', 10, 90)]);
  expect(span).toMatchObject({startAt: 0, lastSeenAt: 6_000_000, durationMs: 6_000_000});
});

test('puts each moment in one group, with every moment that it mostly overlaps', () => {
  const intervals = fc.array(fc.tuple(fc.nat(200), fc.nat(100)), {maxLength: 12});
  const property = fc.property(intervals, pairs => {
    const moments = pairs
      .map(([start, length], index) => createInterval(index, start, start + length))
      .sort(compareByStart);
    const groups = groupMoments(moments);
    expect(groups.flat()).toHaveLength(moments.length);
    for (const first of moments) {
      const expectedMembers = moments.filter(
        second =>
          2 * (Math.min(first.endAt, second.endAt) - Math.max(first.startAt, second.startAt)) >=
          Math.max(first.endAt - first.startAt, second.endAt - second.startAt),
      );
      const group = groups.find(members => members.includes(first));
      expect(expectedMembers.every(member => group.includes(member))).toBe(true);
    }
  });
  fc.assert(property, {seed: 1});
});
