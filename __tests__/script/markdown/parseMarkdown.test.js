import { BLOCK_KIND } from '../../../src/constants/script.js';
import { parseScript } from '../../../src/script/parseScript.js';

const KIND_NAMES = Object.keys(BLOCK_KIND);

/** Returns each block as "KIND level: text", without the level where it is 0. */
const describeBlocks = body => {
  const { text, blocks } = parseScript(body, 'md');
  return text.split('\n').map((line, index) => {
    const level = blocks.levels[index] > 0 ? ` ${blocks.levels[index]}` : '';
    return `${KIND_NAMES[blocks.kinds[index]]}${level}: ${line}`;
  });
};

const CASES = {
  headings: [
    ['# One *two* ##', ['HEADING 1: One two']],
    ['### Learn C#', ['HEADING 3: Learn C#']],
    ['## Intro {#intro}', ['HEADING 2: Intro']],
    ['##Intro', ['HEADING 2: Intro']],
    ['#\u3000見出し', ['HEADING 1: 見出し']],
    ['#hashtag', ['PARAGRAPH: #hashtag']],
    ['One\n===\nTwo\n---', ['HEADING 1: One', 'HEADING 2: Two']],
    ['It ends.\n---\nNext', ['PARAGRAPH: It ends.', 'PARAGRAPH: Next']],
    ['<h1 align="center">One</h1>', ['HEADING 1: One']],
  ],
  lists: [
    ['- a\n* b\n+ c', ['LIST_ITEM: • a', 'LIST_ITEM: • b', 'LIST_ITEM: • c']],
    [
      '- a\n\t- b\n- c',
      ['LIST_ITEM: • a', 'LIST_ITEM 1: • b', 'LIST_ITEM: • c'],
    ],
    ['1. a\n1. b', ['LIST_ITEM: 1. a', 'LIST_ITEM: 2. b']],
    ['3) a\n2) b', ['LIST_ITEM: 3. a', 'LIST_ITEM: 2. b']],
    ['- a\n\n    b\n\nc', ['LIST_ITEM: • a', 'LIST_ITEM: b', 'PARAGRAPH: c']],
    ['- [ ] a\n- [X] b', ['LIST_ITEM: • a', 'LIST_ITEM: • b']],
    ['- [wave] a', ['LIST_ITEM: • [wave] a']],
    ['- # of guests', ['LIST_ITEM: • # of guests']],
    ['- > 50 guests', ['LIST_ITEM: • > 50 guests']],
    ['2.\n1.', ['PARAGRAPH: 2.', 'PARAGRAPH: 1.']],
    ['1984. A year.', ['PARAGRAPH: 1984. A year.']],
    ['-5 degrees', ['PARAGRAPH: -5 degrees']],
  ],
  quotes: [
    ['a\n> b\n>\n> > c', ['PARAGRAPH: a', 'QUOTE: b', 'QUOTE: c']],
    ['> ## a\n> - b', ['HEADING 2: a', 'LIST_ITEM: • b']],
  ],
  code: [
    ['```sh\n# a *b*\n```\nc', ['CODE: # a *b*', 'PARAGRAPH: c']],
    ['````\n```\n````', ['CODE: ```']],
    ['> ~~~\n> a\n\nb', ['CODE: a', 'PARAGRAPH: b']],
    ['~~~ Part two ~~~', ['PARAGRAPH: ~~~ Part two ~~~']],
    ['a\n\n    # b', ['PARAGRAPH: a', 'CODE: # b']],
    ['\tAn *indented* sentence.', ['PARAGRAPH: An indented sentence.']],
  ],
  tables: [
    ['| a | b |\n|:--|--:|\n| *c* | |', ['TABLE_ROW: a · b', 'TABLE_ROW: c']],
    ['a | b\n--- | ---\nc | d', ['TABLE_ROW: a · b', 'TABLE_ROW: c · d']],
    ['| a \\| b | c<br>d |', ['TABLE_ROW: a | b · c d']],
    ['this | that', ['PARAGRAPH: this | that']],
  ],
  'front matter': [
    ['---\ntags:\n  - a\n# b\n---\nc', ['PARAGRAPH: c']],
    ['+++\ntitle = "a"\n+++\nb', ['PARAGRAPH: b']],
    ['---\nHello all.\n---', ['PARAGRAPH: Hello all.']],
    ['---\nAnna: Hello.\n---', ['PARAGRAPH: Anna: Hello.']],
  ],
  'hidden blocks': [
    ['a\n\n* * *\n___\n\nb', ['PARAGRAPH: a', 'PARAGRAPH: b']],
    ['<!--\n# a\n\nb\n--> c', ['PARAGRAPH: c']],
    ['<style>\np { color: red }\n</style>\na', ['PARAGRAPH: a']],
    ['[//]: # (a note)\nb', ['PARAGRAPH: b']],
    ['[Host]: Welcome.', ['PARAGRAPH: [Host]: Welcome.']],
    ['<div>\n<p>a</p><p>b</p>\n</div>', ['PARAGRAPH: a', 'PARAGRAPH: b']],
  ],
};

describe.each(Object.entries(CASES))('%s', (_, cases) => {
  test.each(cases)('parses %j', (body, expected) => {
    expect(describeBlocks(body)).toEqual(expected);
  });
});

test('firstH1 skips code and deeper headings', () => {
  expect(parseScript('```\n# a\n```\n## b\n# c\n# d', 'md').firstH1).toBe('c');
});

test('a .txt file is never read as Markdown', () => {
  const body = '# 1 rule\n**Stars**, <i>tags</i> &amp; [links](stay)';
  expect(parseScript(body, 'txt').text).toBe(body);
});
