import { parseScript } from '../../src/script/parseScript.js';

const LONG_LINE = 'The ferry leaves the northern pier at dawn and crosses the';
const KOREAN_LINE =
  '오늘은 집에서 자전거 타이어를 혼자 교체하는 방법을 처음부터';
const JAPANESE_LINE =
  '今日は自宅で自転車のタイヤを一人で交換する方法を最初から最後';

describe.each(['txt', 'md'])('in a .%s file', format => {
  test.each([
    ['a long unfinished line', LONG_LINE, 'Sound.', ' '],
    ['a line ending in a title', `${LONG_LINE} bay with Dr.`, 'Lee.', ' '],
    ['a line ending in a cue', `${LONG_LINE} [point]`, 'bay.', ' '],
    [
      'a shorter line before a long word',
      LONG_LINE.slice(0, 50),
      'internationally.',
      ' ',
    ],
    ['a hyphenated compound', `${LONG_LINE} well-`, 'known bay.', ''],
    ['Korean, at two columns a syllable', KOREAN_LINE, '알려 드립니다.', ' '],
    ['Japanese, without a space', JAPANESE_LINE, 'まで説明します。', ''],
    ['Japanese before its period', `${JAPANESE_LINE}です`, '。次へ', ''],
  ])('joins %s', (_, line, nextLine, separator) => {
    expect(parseScript(`${line}\n${nextLine}`, format).text).toBe(
      line + separator + nextLine,
    );
  });

  test.each([
    ['in verse', 'The tide comes in\nthe gulls go out'],
    ['after a sentence', `${LONG_LINE} bay.\nWe sleep.`],
    ['after a quoted sentence', `${LONG_LINE} "bay."\nWe sleep.`],
    ['after a colon', `${LONG_LINE} following:\nSkye`],
    ['after a closing cue', `${LONG_LINE} bay. [pause]\nWe sleep.`],
    ['after an emoji', `${LONG_LINE} bay 🎉\nWe sleep.`],
    ['before a cue on its own line', `${LONG_LINE} bay\n[pause]`],
    ['before a speaker label', `${LONG_LINE} bay\nANNA: Really?`],
    ['before a bullet', `${LONG_LINE} bay\n• Tickets`],
    ['after a Korean verb ending', `${KOREAN_LINE} 알려 드립니다\n먼저`],
    ['after a Japanese verb ending', `${JAPANESE_LINE}まで説明します\nまず`],
  ])('keeps the line break %s', (_, body) => {
    expect(parseScript(body, format).text).toBe(body);
  });

  test('a blank line marks a gap and a kept line break does not', () => {
    const { blocks } = parseScript('\nOne\nTwo\n\n\nThree', format);
    expect([...blocks.hasGapBefore]).toEqual([0, 0, 1]);
  });

  test('a run of white space becomes one space', () => {
    expect(parseScript(' a \t b\u00a0c\u3000d ', format).text).toBe('a b c d');
  });
});
