import { normalizeWord } from '../../src/script/normalize.js';
import { parseScript } from '../../src/script/parseScript.js';
import {
  countWords,
  findTokenAtOffset,
  getToken,
  getTokenText,
} from '../../src/script/tokens.js';

const listTokens = parsedScript =>
  Array.from(parsedScript.tokens.starts, (_, index) =>
    getTokenText(parsedScript, index),
  );

describe('tokens', () => {
  test.each([
    ['attached punctuation', '"Well, (maybe)."', ['"Well,', '(maybe)."']],
    ['lone punctuation and emoji', 'yes – no & 🎉 …', ['yes', 'no']],
    ['inner punctuation', "it's well-known 3.5", ["it's", 'well-known', '3.5']],
    ['a dash without spaces', 'wait—what', ['wait—', 'what']],
    ['inverted marks', '¿Qué? ¡Sí!', ['¿Qué?', '¡Sí!']],
    ['Korean', '빵을 굽는 방법', ['빵을', '굽는', '방법']],
    ['kana and kanji', '今日はカー。', ['今', '日', 'は', 'カ', 'ー。']],
    ['Japanese quotes', '彼は「え」と', ['彼', 'は', '「え」', 'と']],
    [
      'Latin inside Japanese',
      '新iPhoneを2台',
      ['新', 'iPhone', 'を', '2', '台'],
    ],
    ['a kanji outside the BMP', '𠮷田', ['𠮷', '田']],
    ['a cue without spaces', 'go[beat]on', ['go', '[beat]', 'on']],
  ])('splits %s', (_, body, expected) => {
    expect(listTokens(parseScript(body, 'txt'))).toEqual(expected);
  });

  test('a list marker has no token', () => {
    expect(listTokens(parseScript('12. Bow', 'md'))).toEqual(['Bow']);
  });

  test('only tokens outside cues, headings and code are required', () => {
    const parsedScript = parseScript(
      '# Intro\nSay [big smile] hello\n```\nls\n```',
      'md',
    );
    const requiredTokens = listTokens(parsedScript).filter(
      (_, index) => !parsedScript.tokens.isOptional[index],
    );
    expect(requiredTokens).toEqual(['Say', 'hello']);
  });

  test('getToken describes a token', () => {
    expect(getToken(parseScript('Hola\n\n# ¿Qué?', 'md'), 1)).toEqual({
      index: 1,
      display: '¿Qué?',
      norm: 'que',
      blockIndex: 1,
      isHeading: true,
    });
  });

  test.each([
    [0, -1],
    [2, 0],
    [5, 0],
    [6, 1],
  ])('findTokenAtOffset maps offset %i to token %i', (offset, expected) => {
    expect(findTokenAtOffset(parseScript('– one two', 'txt'), offset)).toBe(
      expected,
    );
  });

  test('countWords counts a kana or kanji as half a word', () => {
    expect(countWords(parseScript('one two 三つ目', 'txt'), 1, 5)).toBe(2.5);
  });
});

describe('cues', () => {
  test.each([
    ['each pair of brackets', '[a] b [c d]', ['[a]', '[c d]']],
    ['only the outermost pair', '[show [this] now]', ['[show [this] now]']],
    ['a pair after an unpaired bracket', 'a [ b [c] d', ['[c]']],
    ['no pair across lines', 'a [b\nc] d', []],
  ])('finds %s', (_, body, expected) => {
    const { text, cues } = parseScript(body, 'txt');
    expect(
      Array.from(cues.starts, (start, index) =>
        text.slice(start, cues.ends[index]),
      ),
    ).toEqual(expected);
  });
});

describe('normalizeWord', () => {
  test.each([
    ['“It’s', 'its'],
    ['AÇÃO!', 'acao'],
    ['¿Niño?', 'nino'],
    ['が。', 'が'],
    ['한국어,', '한국어'],
    ['ＡＩ２', 'ai2'],
  ])('normalizes %s to %s', (text, expected) => {
    expect(normalizeWord(text)).toBe(expected);
  });
});
