import {exceedsLength, getNameError, joinNames, normalizeName} from '../../src/domain/text';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('normalizeName', () => {
  test.each([
    ['trims and collapses whitespace', '  Mary \n\t Ann ', 'Mary Ann'],
    ['drops control characters', 'Ma\u0000ya\u0007', 'Maya'],
    ['drops direction overrides', '\u202eMaya\u2066', 'Maya'],
    ['keeps the joiners inside an emoji', FAMILY_EMOJI, FAMILY_EMOJI],
    ['composes accents', 'Zoe\u0308', 'Zoë'],
  ])('%s', (description, text, expected) => {
    expect(normalizeName(text)).toBe(expected);
  });
});

describe('getNameError', () => {
  test.each([
    ['30 letters', 'a'.repeat(30), null],
    ['30 emoji', FAMILY_EMOJI.repeat(30), null],
    ['30 letters between spaces', ` ${'a'.repeat(30)} `, null],
    ['31 letters', 'a'.repeat(31), 'TOO_LONG'],
    ['only invisible characters', ' \u200b\u202e ', 'EMPTY'],
  ])('classifies %s', (description, text, expected) => {
    expect(getNameError(text)).toBe(expected);
  });
});

test('exceedsLength rejects one grapheme with an unbounded number of combining marks', () => {
  expect(exceedsLength(`a${'\u0301'.repeat(1000)}`, 30)).toBe(true);
});

test.each([
  [['Maya'], 'Maya'],
  [['Maya', 'Dad'], 'Maya and Dad'],
  [['Maya', 'Dad', 'Priya'], 'Maya, Dad and Priya'],
])('joinNames formats %j', (names, expected) => {
  expect(joinNames(names)).toBe(expected);
});
