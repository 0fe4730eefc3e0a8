import { cleanText } from '../../src/script/cleanText.js';

test.each([
  ['converts every kind of line break', 'a\r\nb\rc\vd\u2028e', 'a\nb\nc\nd\ne'],
  ['converts a page break to a blank line', 'a\fb', 'a\n\nb'],
  ['removes invisible characters', '\ufeffhy\u00adphen\u200b', 'hyphen'],
  ['removes terminal colour codes', '\x1b[32mgo\x1b[0m\x1a', 'go'],
  ['composes to NFC', 'e\u0301 か\u3099', 'é が'],
  ['keeps a joined emoji', '👩‍🔧', '👩‍🔧'],
  [
    'truncates a run of combining marks',
    `x${'\u0301'.repeat(500)}y`,
    `x${'\u0301'.repeat(30)}y`,
  ],
])('%s', (_, text, expected) => {
  expect(cleanText(text)).toBe(expected);
});
