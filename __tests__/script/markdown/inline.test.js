import { parseScript } from '../../../src/script/parseScript.js';

const renderMarkdown = body => parseScript(body, 'md').text;

describe('removes markup', () => {
  test.each([
    ['emphasis', '*a* **b** ***c*** _d_ __e__ ~~f~~ ==g==', 'a b c d e f g'],
    ['nested emphasis', '**a *b* c** *d **e***', 'a b c d e'],
    ['adjacent bold ranges', '**a****b**', 'ab'],
    ['bold that includes a space', '**Note: **go', 'Note: go'],
    ['bold before a Korean particle', '**50%**를 _강조_는', '50%를 강조는'],
    [
      'bold around Japanese quotes',
      'これは**「重要」**です',
      'これは「重要」です',
    ],
    ['emphasis across lines', '*one\ntwo*', 'one\ntwo'],
    ['code spans', '`a *b*` ``c ` d``', 'a *b* c ` d'],
    ['escapes', '\\*a\\* 1\\. \\[b\\]', '*a* 1. [b]'],
    ['entities', '&lt;b&gt; &eacute;&#233;&#xE9; &amp;amp;', '<b> ééé &amp;'],
    ['a line feed entity', 'a&#10;b', 'a b'],
    ['a link', '[a *b*](https://example.com/c_(d) "e :)")', 'a b'],
    ['an image inside a link', '[![a](b.png)](c)', 'a'],
    ['an image path with spaces', '![a](my photo.png)', 'a'],
    ['an image without alt text', 'a ![](b.png) c', 'a c'],
    [
      'reference links',
      '[a][X] [x][] [x]\n\n[x]: https://example.com "b"',
      'a x x',
    ],
    ['a definition on two lines', '[a][x]\n\n[x]:\n  https://example.com', 'a'],
    ['an embedded image', 'a ![][i]\n\n[i]: <data:image/png;base64,AAAA>', 'a'],
    [
      'autolinks',
      '<https://example.com/_a_> <b@example.com>',
      'https://example.com/_a_ b@example.com',
    ],
    ['HTML tags', '<B>a</B> <span style="color: red">b</span>', 'a b'],
    ['an HTML image', '<img src="a.png" alt="A &amp; B"/>', 'A & B'],
    ['a tag across lines', 'a <a\nhref="b">c</a>', 'a\nc'],
    ['an inline comment', 'a <!-- *b* --> c', 'a c'],
    [
      'ruby annotations',
      '<ruby>港<rp>(</rp><rt>みなと</rt><rp>)</rp></ruby>へ',
      '港へ',
    ],
  ])('%s', (_, body, expected) => {
    expect(renderMarkdown(body)).toBe(expected);
  });
});

describe('keeps text that only resembles markup', () => {
  test.each([
    '2 * 3 and 4*5*6',
    'Free*, with conditions*.',
    'my_file_name and 파일_이름_하나',
    'Fill in ____ and ___.',
    'a == b and c==d',
    '안녕~~ 반가워요~~ 3~5명',
    'it`s what I don`t know',
    'C:\\Users\\me',
    'Q&A; AT&T',
    '1 < 2 and 3 > 2',
    'I am <your name> <a long pause> <기생충>',
    'a <!-- never closed',
    '[pause][smile]',
    '[pause](two seconds)',
    '[笑](ゆっくり)',
    '[司会]: Node.jsの話です。',
    '[Name]: <your name>',
    'Wow![laugh]',
    'An [^undefined] note',
  ])('%s', body => {
    expect(renderMarkdown(body)).toBe(body);
  });
});

test.each(['  \n', '\\\n', '<br>', '<br />\n'])(
  '%j breaks even a long line',
  lineBreak => {
    const longLine = 'word '.repeat(12).trim();
    expect(renderMarkdown(`${longLine}${lineBreak}next`)).toBe(
      `${longLine}\nnext`,
    );
  },
);

test('a footnote loses its reference and its text becomes a cue', () => {
  expect(renderMarkdown('True![^1]\n\n[^1]: Mostly.\n[^2]: Also.')).toBe(
    'True!\n[Mostly.]\n[Also.]',
  );
});
