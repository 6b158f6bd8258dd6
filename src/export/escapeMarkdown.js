const NO_BREAK_SPACE = '\u00a0';

// The inline syntax of CommonMark and its common extensions: emphasis, code, links, HTML,
// entities, tables, tags, math and highlights.
const INLINE_SYNTAX_PATTERN = /[\\`*_[\]<>&|~#$^=%{}]/g;
// The character that turns a bare address into a link.
const AUTOLINK_PATTERN = /:(?=\/\/)|@|(?<=www)\./gi;
// The character that starts a list or a rule, or underlines a heading.
const BLOCK_MARKER_PATTERN = /^[-+]|(?<=^\d+)[.)]/;

/** Escapes one line, so that a Markdown viewer shows exactly that text. */
export const escapeLine = line =>
  line
    .replace(INLINE_SYNTAX_PATTERN, '\\$&')
    .replace(AUTOLINK_PATTERN, '\\$&')
    .replace(BLOCK_MARKER_PATTERN, '\\$&')
    // Indentation would start a code block.
    .replace(/^\s+/, indentation => NO_BREAK_SPACE.repeat(indentation.length));

/** Returns `text` as a block quote. Two trailing spaces keep each line break. */
export const quoteText = text =>
  text
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map(line => `> ${escapeLine(line)}`)
    .join('  \n');
