import fc from 'fast-check';
import {foldText, getExcerpt, parseSearchTerms, splitByMatches} from '../../src/domain/search';

const listMatches = (text, query) =>
  splitByMatches(text, parseSearchTerms(query))
    .filter(segment => segment.isMatch)
    .map(segment => segment.text);

test.each([
  ['Straße', 'STRASSE'],
  ['İstanbul', 'istanbul'],
  ['Łódź', 'lodz'],
  ['Søren', 'soren'],
  ['Dad’s', "dad's"],
  ['ＣＡＦＥ', 'cafe'],
  ['ΛΈΞΕΙΣ', 'λεξεις'],
])('folds %s and %s to the same text', (first, second) => {
  expect(foldText(first)).toBe(foldText(second));
});

test('keeps Devanagari vowel signs, which distinguish words', () => {
  expect(foldText('दिन')).not.toBe(foldText('दान'));
});

test.each([
  ['Corner café', 'CAFE', ['café']],
  ['Corner cafe\u0301 again', 'cafe', ['cafe\u0301']],
  ['Große Straße', 'strasse', ['Straße']],
  ['👨‍👩‍👧‍👦 picnic, then PICNIC', 'picnic', ['picnic', 'PICNIC']],
  ['今天一起去公园散步', '公园', ['公园']],
  ['1 (a.*) 2', '(a.*)', ['(a.*)']],
  ['Tea and cake', 'cake  tea', ['Tea', 'cake']],
])('highlights in %s the original characters that match %s', (text, query, expectedMatches) => {
  expect(listMatches(text, query)).toEqual(expectedMatches);
});

test('never changes the text that it splits', () => {
  const graphemes = fc.string({unit: 'grapheme'});
  const property = fc.property(graphemes, graphemes, (text, query) => {
    const segments = splitByMatches(text, parseSearchTerms(query));
    expect(segments.map(segment => segment.text).join('')).toBe(text);
  });
  fc.assert(property, {seed: 1});
});

test('starts an excerpt at a word shortly before a distant match', () => {
  const note = 'We walked for hours along the river.\nThen we found the bakery again.';
  expect(getExcerpt(note, ['bakery'])).toBe('…Then we found the bakery again.');
});

test('keeps the beginning of a note that has no match', () => {
  const note = 'We walked for hours along the river and back';
  expect(getExcerpt(note, ['maya'])).toBe(note);
});
