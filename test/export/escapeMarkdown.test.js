import {escapeLine, quoteText} from '../../src/export/escapeMarkdown';

test.each([
  ['# Title', '\\# Title'],
  ['*a* _b_ `c` ~~d~~', '\\*a\\* \\_b\\_ \\`c\\` \\~\\~d\\~\\~'],
  ['![x](https://example.com/x)', '!\\[x\\](https\\://example.com/x)'],
  ['<script>alert(1)</script>', '\\<script\\>alert(1)\\</script\\>'],
  ['www.example.com a@example.com', 'www\\.example.com a\\@example.com'],
  ['&amp; \\', '\\&amp; \\\\'],
  ['- milk', '\\- milk'],
  ['---', '\\---'],
  ['12. May', '12\\. May'],
  ['    - code', '\u00a0\u00a0\u00a0\u00a0- code'],
])('escapes %j', (line, expected) => {
  expect(escapeLine(line)).toBe(expected);
});

test('leaves ordinary writing unchanged', () => {
  const line = 'Café at 3:30, then a well-earned nap (2.5 h). “Lovely!” 今天 👨‍👩‍👧‍👦';
  expect(escapeLine(line)).toBe(line);
});

test('keeps every line of a note inside the quote', () => {
  expect(quoteText('a\r\n\n# b\rc')).toBe('> a  \n>   \n> \\# b  \n> c');
});
