import fc from 'fast-check';
import {decodeMonth, encodeMonth} from '../../src/storage/monthCodec';
import {createClosedMoment, createPhotoRow} from '../factories/createClosedMoment';

const moments = fc
  .record(
    {
      connectionId: fc.constantFrom('first', 'second', 'third'),
      startAt: fc.integer({min: 0, max: 4e12}),
      durationMs: fc.nat(),
      offsetMinutes: fc.integer({min: -720, max: 840}),
      endOffsetMinutes: fc.integer({min: -720, max: 840}),
      endAt: fc.constant(null),
      state: fc.constant('open'),
      favorite: fc.boolean(),
      note: fc.string({unit: 'grapheme'}),
      notifiedAt: fc.nat(),
      isManual: fc.boolean(),
      media: fc.constant([createPhotoRow()]),
      points: fc.constant([{id: 'point', lat: 48.858, lng: 2.294}]),
    },
    {requiredKeys: []},
  )
  .map(createClosedMoment);

test('decodes the JSON of any encoded month to the same moments', () => {
  fc.assert(
    fc.property(fc.array(moments), month => {
      expect(decodeMonth(JSON.parse(JSON.stringify(encodeMonth(month))))).toEqual(month);
    }),
    {seed: 1},
  );
});

test('stores a closed moment with nothing added as five values', () => {
  const moment = createClosedMoment({
    id: 'moment',
    startAt: 1000,
    durationMs: 50,
    notifiedAt: 1000,
  });
  expect(encodeMonth([moment]).rows).toEqual([['moment', 0, 1000, 50, 0]]);
});
