import fc from 'fast-check';
import { parseScript } from '../../src/script/parseScript.js';
import { decodePosition, encodePosition } from '../../src/script/position.js';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 500 };

// In these templates each "W" stands for a word that must be shown.
const INLINE_TEMPLATES = [
  ...['W', 'W.', 'W:', '*W*', '**W W**', '_W_', '~~W~~', '`W`', '[W]', '(W W)'],
  ...['[W](https://example.com/a_b)', '![W](a.png "b")', '<b>W</b>', 'W<br>W'],
  ...['W <!-- a --> W', 'W &amp; W', '\\*W', '<W W>', 'W | W', '[W]: W'],
  ...['*W', 'W*', '_W', '[W', 'W]', 'W <', 'W >'],
];
const BLOCK_TEMPLATES = [
  ...['@', '# @', '- @', '  - @', '1. @', '- [x] @', '> @', '\t@', '@\n==='],
  ...['@\n---', '---\nW @', '```\n@\n```', '| @ | W |\n|---|---|', '<p>@</p>'],
];
const SYNTAX_FRAGMENTS = [
  ...'*_~=`[]()<>!#-|\\&:^". \t\n\naあ𠮷',
  ...['```', '<!--', '-->', '<br>', '&#10;', '1. ', '- ', '[a]: /b', '[^a]:'],
  'word '.repeat(12),
];

const inlineText = fc
  .array(fc.constantFrom(...INLINE_TEMPLATES), { minLength: 1 })
  .map(parts => parts.join(' '));

const markdownBody = fc
  .array(
    fc.tuple(
      fc.constantFrom(...BLOCK_TEMPLATES),
      inlineText,
      fc.constantFrom('\n', '\n\n'),
    ),
  )
  .map(blocks =>
    blocks
      .map(([template, text, ending]) => template.replace('@', text) + ending)
      .join('')
      .replace(/W/g, (_, offset) => `Word${offset}`),
  );

const arbitraryScript = fc
  .tuple(
    fc.array(fc.constantFrom(...SYNTAX_FRAGMENTS), { size: 'medium' }),
    fc.constantFrom('md', 'txt'),
  )
  .map(([fragments, format]) => parseScript(fragments.join(''), format));

const listWords = text => text.match(/Word\d+/g);

test('Markdown shows every word, in order', () => {
  fc.assert(
    fc.property(markdownBody, body => {
      expect(listWords(parseScript(body, 'md').text)).toEqual(listWords(body));
    }),
    PROPERTY_OPTIONS,
  );
});

test('the blocks are exactly the non-empty, trimmed lines of the text', () => {
  fc.assert(
    fc.property(arbitraryScript, ({ text, blocks }) => {
      const blockTexts = Array.from(blocks.starts, (start, index) =>
        text.slice(start, blocks.ends[index]),
      );
      expect(blockTexts).toEqual(text.match(/\S+(?: \S+)*/g) ?? []);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every position decodes to the token that it was encoded from', () => {
  fc.assert(
    fc.property(arbitraryScript, parsedScript => {
      const indexes = [...parsedScript.tokens.starts.keys()];
      expect(
        indexes.map(index =>
          decodePosition(parsedScript, encodePosition(parsedScript, index)),
        ),
      ).toEqual(indexes);
    }),
    PROPERTY_OPTIONS,
  );
});
