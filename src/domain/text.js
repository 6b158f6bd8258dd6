import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';

export const MAX_NAME_LENGTH = 30;
export const MAX_NOTE_LENGTH = 500;

// One grapheme can hold any number of combining marks. The longest emoji has 15 code units.
const MAX_CODE_UNITS_PER_GRAPHEME = 15;

const CONTROL_CHARACTERS = /[\p{Cc}\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;

export {countGraphemes};

export const getFirstGrapheme = text => splitGraphemes(text).next().value ?? '';

export const exceedsLength = (text, maxGraphemeCount) =>
  text.length > maxGraphemeCount * MAX_CODE_UNITS_PER_GRAPHEME ||
  countGraphemes(text) > maxGraphemeCount;

/** Returns `text` as one trimmed line without control or direction-override characters. */
export const normalizeName = text =>
  text
    .split(/\s+/)
    .map(word => word.replace(CONTROL_CHARACTERS, ''))
    .filter(word => word !== '')
    .join(' ')
    .normalize('NFC');

/** Returns 'EMPTY', 'TOO_LONG' or null for `text` as typed. */
export const getNameError = (text, maxGraphemeCount = MAX_NAME_LENGTH) => {
  const name = normalizeName(text);
  if (name === '') {
    return 'EMPTY';
  }
  return exceedsLength(name, maxGraphemeCount) ? 'TOO_LONG' : null;
};

/** Returns "A", "A and B" or "A, B and C". */
export const joinNames = names =>
  names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
