import {splitGraphemes} from 'unicode-segmenter/grapheme';

const NON_ASCII_CHARACTER = /[^\0-\x7f]/;

// Accents, Hebrew and Arabic vowel points, and variation selectors are removed. Other combining
// marks, such as Devanagari vowels, distinguish words. The rest have no Unicode decomposition.
const FOLDED_CHARACTERS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u0652]|\ufe0f|[ßæðøđıłœς‘’“”]/g;
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

const EXCERPT_LEAD_LENGTH = 24;

/** Returns `text` without differences of case, accents, character width and quotation style. */
export const foldText = text =>
  NON_ASCII_CHARACTER.test(text)
    ? text
        .normalize('NFKD')
        .toLowerCase()
        .replace(FOLDED_CHARACTERS, character => REPLACEMENTS[character] ?? '')
    : text.toLowerCase();

/** Returns the folded words of `query`. */
export const parseSearchTerms = query => foldText(query).split(/\s+/).filter(Boolean);

/** Returns `[{text, isMatch}]`, whose texts add up to `text`. A grapheme is never divided. */
export const splitByMatches = (text, terms) => {
  const graphemes = [...splitGraphemes(text)];
  const foldedGraphemes = graphemes.map(foldText);
  const foldedText = foldedGraphemes.join('');
  const isMatchByOffset = new Array(foldedText.length).fill(false);
  for (const term of terms) {
    let matchOffset = foldedText.indexOf(term);
    while (matchOffset !== -1) {
      isMatchByOffset.fill(true, matchOffset, matchOffset + term.length);
      matchOffset = foldedText.indexOf(term, matchOffset + term.length);
    }
  }

  const segments = [];
  let offset = 0;
  graphemes.forEach((grapheme, index) => {
    const endOffset = offset + foldedGraphemes[index].length;
    const isMatch = isMatchByOffset.slice(offset, endOffset).includes(true);
    if (segments.at(-1)?.isMatch === isMatch) {
      segments.at(-1).text += grapheme;
    } else {
      segments.push({text: grapheme, isMatch});
    }
    offset = endOffset;
  });
  return segments;
};

/** Returns `text` as one line that begins shortly before the first match of `terms`. */
export const getExcerpt = (text, terms) => {
  const line = text.replace(/\s+/g, ' ');
  const [lead, match] = splitByMatches(line, terms);
  const leadGraphemes = match && !lead.isMatch ? [...splitGraphemes(lead.text)] : [];
  if (leadGraphemes.length <= EXCERPT_LEAD_LENGTH) {
    return line;
  }
  const shortLead = leadGraphemes.slice(-EXCERPT_LEAD_LENGTH).join('');
  // Starts at a word boundary, in scripts that have spaces.
  return `…${shortLead.slice(shortLead.indexOf(' ') + 1)}${line.slice(lead.text.length)}`;
};
