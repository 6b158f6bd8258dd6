import fc from 'fast-check';
import {
  combineSummaries,
  compareByStart,
  getUnionDurationMs,
  summarizeMoments,
} from '../../src/domain/totals';

const intervals = fc
  .array(fc.tuple(fc.nat(200), fc.nat(40)), {minLength: 1})
  .map(pairs =>
    pairs
      .map(([startAt, length]) => ({startAt, lastSeenAt: startAt + length}))
      .sort(compareByStart),
  );

const countCoveredUnits = moments =>
  new Set(
    moments.flatMap(({startAt, lastSeenAt}) =>
      Array.from({length: lastSeenAt - startAt}, (unused, index) => startAt + index),
    ),
  ).size;

test('getUnionDurationMs counts each covered millisecond once', () => {
  fc.assert(
    fc.property(intervals, moments => {
      expect(getUnionDurationMs(moments)).toBe(countCoveredUnits(moments));
    }),
    {seed: 1},
  );
});

test('combineSummaries counts time that several months cover once', () => {
  fc.assert(
    fc.property(fc.array(intervals), months => {
      expect(combineSummaries(months.map(summarizeMoments))).toEqual({
        momentCount: months.flat().length,
        durationMs: countCoveredUnits(months.flat()),
      });
    }),
    {seed: 1},
  );
});
