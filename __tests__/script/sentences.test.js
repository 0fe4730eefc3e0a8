import { parseScript } from '../../src/script/parseScript.js';
import {
  findNextSentenceStart,
  findSentenceStart,
} from '../../src/script/sentences.js';

const splitSentences = body => {
  const parsedScript = parseScript(body, 'txt');
  const { text, tokens } = parsedScript;
  const sentences = [];
  let start = 0;
  while (start < tokens.count) {
    const end = findNextSentenceStart(parsedScript, start);
    sentences.push(text.slice(tokens.starts[start], tokens.ends[end - 1]));
    start = end;
  }
  return sentences;
};

test.each([
  ['Go on. Why? Now!', ['Go on.', 'Why?', 'Now!']],
  ['all lower case. still two', ['all lower case.', 'still two']],
  ['He said "Stop." We did.', ['He said "Stop."', 'We did.']],
  ['So did I. Then no. Then yes.', ['So did I.', 'Then no.', 'Then yes.']],
  ['First line\nsecond line', ['First line', 'second line']],
  ['Hola. ¿Qué tal?', ['Hola.', '¿Qué tal?']],
  ['안녕하세요. 시작합니다.', ['안녕하세요.', '시작합니다.']],
  ['晴れです。雨ですか？はい', ['晴れです。', '雨ですか？', 'はい']],
])('splits %j', (body, expected) => {
  expect(splitSentences(body)).toEqual(expected);
});

test.each([
  'Ask Dr. Lee today.',
  'It grew 3.5 times.',
  'Use fruit, e.g. Gala apples.',
  'J. K. Rowling toured the U.S. Midwest.',
  'See Fig. 4 and No. 7 here.',
  'Well... maybe not.',
  '"Really?" she asked.',
  'La Sra. Ruiz vive en EE. UU. desde mayo.',
  '「行こう。」と言った。',
])('keeps %j whole', body => {
  expect(splitSentences(body)).toEqual([body]);
});

test.each([
  [-1, 0],
  [1, 0],
  [2, 2],
  [4, 2],
  [5, 2],
])('findSentenceStart maps token %i to %i', (tokenIndex, expected) => {
  const parsedScript = parseScript('One two. Three four five.', 'txt');
  expect(findSentenceStart(parsedScript, tokenIndex)).toBe(expected);
});

test('unpunctuated text is divided at a fixed interval', () => {
  const parsedScript = parseScript('word '.repeat(1000), 'txt');
  expect([
    findSentenceStart(parsedScript, 500),
    findNextSentenceStart(parsedScript, 500),
  ]).toEqual([480, 540]);
});
