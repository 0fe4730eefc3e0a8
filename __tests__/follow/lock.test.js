import { createFollowContext } from '../../src/follow/followContext.js';
import { findLockMatches } from '../../src/follow/lock.js';
import { parseScript } from '../../src/script/parseScript.js';

const findBestToken = (
  script,
  heardText,
  { language = 'en', cursorToken = -1 } = {},
) => {
  const context = createFollowContext(parseScript(script, 'txt'), { language });
  const heardWords = heardText
    .split(' ')
    .flatMap(context.lexicon.getHeardWords);
  return (
    findLockMatches(context, heardWords, cursorToken)[0]?.tokenIndex ?? null
  );
};

const COLORS = 'red green blue pink gray black white brown';
const buildFiller = count => 'filler '.repeat(count);

test.each([
  ['three words in order', 'red green blue', 2],
  ['two words', 'red green', null],
  ['three words out of order', 'blue green red', null],
  ['a script gap of two', 'red pink gray', 4],
  ['a script gap of three', 'red gray black', null],
  ['a heard gap of two', 'red um er green blue', 2],
  ['a heard gap of three', 'red um er ah green blue', null],
  ['a first word six words ago', 'red um er green ah blue', 2],
  ['a first word seven words ago', 'red um er green ah oh blue', null],
])('%s: "%s" gives token %s', (_, heardText, expectedToken) => {
  expect(findBestToken(COLORS, heardText)).toBe(expectedToken);
});

test.each([
  [57, 59],
  [58, null],
])(
  'the window ends 60 tokens ahead: %i filler tokens give %s',
  (fillerCount, expectedToken) => {
    expect(
      findBestToken(buildFiller(fillerCount) + COLORS, 'red green blue'),
    ).toBe(expectedToken);
  },
);

test.each([
  [10, 2],
  [11, null],
])(
  'the window starts 10 tokens behind: cursor %i gives %s',
  (cursorToken, expectedToken) => {
    expect(
      findBestToken(`${COLORS} ${buildFiller(9)}`, 'red green blue', {
        cursorToken,
      }),
    ).toBe(expectedToken);
  },
);

test('prefers the nearer of two equal matches', () => {
  expect(findBestToken(`${COLORS} ${COLORS}`, 'red green blue')).toBe(2);
});

test('prefers a much longer match to a nearer one', () => {
  expect(
    findBestToken(
      `pink gray black ${COLORS}`,
      'red green blue pink gray black',
    ),
  ).toBe(8);
});

test('ignores case, accents and punctuation', () => {
  expect(
    findBestToken('¿Cómo ESTÁS, María?', 'como estas maria', {
      language: 'es',
    }),
  ).toBe(2);
});

test('counts a number as the words that it is spoken as', () => {
  expect(findBestToken('1984 was cold', 'nineteen eighty four')).toBe(0);
});

test('does not count a cue as a gap', () => {
  expect(
    findBestToken('red [look at the camera] green blue', 'red green blue'),
  ).toBe(6);
});

test.each([
  ['ja', 'パンを焼く方法', 'ぱん を 焼く', 4],
  ['ja', 'パンを焼く方法', 'パン を 焼', null],
  ['ko', '오늘은 집에서 빵을', '오늘 은 집 에', 1],
  ['ko', '오늘은 집에서 빵을', '오늘 은 집', null],
])(
  '%s needs three character 3-grams: %s, "%s" gives %s',
  (language, script, heardText, expectedToken) => {
    expect(findBestToken(script, heardText, { language })).toBe(expectedToken);
  },
);
