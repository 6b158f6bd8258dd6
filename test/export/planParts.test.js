import fc from 'fast-check';
import {planParts} from '../../src/export/planParts';

const createEntries = byteCounts =>
  byteCounts.map((byteCount, index) => ({name: `photos/${index}.jpg`, byteCount}));

test('keeps every entry, in order, in parts below 2 GiB', () => {
  fc.assert(
    fc.property(fc.array(fc.nat({max: 500_000_000}), {maxLength: 60, size: 'max'}), byteCounts => {
      const entries = createEntries(byteCounts);
      const parts = planParts(entries);
      expect(parts.flatMap(part => part.entries)).toEqual(entries);
      expect(parts.filter(part => part.byteCount >= 2 ** 31)).toEqual([]);
    }),
    {seed: 1},
  );
});

test('splits 5 GB of photos into three parts', () => {
  expect(planParts(createEntries(Array(5000).fill(1_000_000)))).toHaveLength(3);
});

test('keeps a part below 65,535 entries', () => {
  const parts = planParts(createEntries(Array(70_000).fill(10)));
  expect(parts.map(part => part.entries.length)).toEqual([65_000, 5000]);
});
