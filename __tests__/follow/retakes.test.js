import {
  BREAD_SCRIPT,
  createReader,
} from '../../test/fixtures/follow/reader.js';

const FIRST_FOUR_SENTENCES = BREAD_SCRIPT.toLowerCase().split('. ').slice(0, 4);

const readFourSentences = options => {
  const reader = createReader(BREAD_SCRIPT, options);
  reader.speakUtterances(...FIRST_FOUR_SENTENCES);
  return reader;
};

test('by default an earlier sentence holds the cursor and is no match', () => {
  const result = readFourSentences().speakUtterances(
    'knead the dough until it feels smooth',
  );
  expect(result).toMatchObject({ cursorToken: 35, isMatch: false });
});

describe('with followRetakes', () => {
  const OPTIONS = { followRetakes: true };

  test.each([
    ['knead the dough until it feels', 'feels'],
    ['leave it somewhere warm for an', 'an'],
    ['press one finger gently into', 'into'],
  ])('"%s" moves the cursor back', (utterance, expectedText) => {
    const reader = readFourSentences(OPTIONS);
    reader.speakUtterances('sorry let me do that again', utterance);
    expect(reader.getCursorText()).toBe(expectedText);
  });

  test('a revised partial does not undo a retake', () => {
    const reader = readFourSentences(OPTIONS);
    reader.sendHypothesis('press one finger gently');
    reader.sendHypothesis('press one finger uh');
    expect(reader.getCursorText()).toBe('gently');
  });

  test('a phrase quoted in an ad-lib does not move the cursor', () => {
    const reader = readFourSentences(OPTIONS);
    reader.speakUtterances('remember i said feels smooth under your hands');
    expect(reader.getCursorText()).toBe('shape.');
  });

  test('a sentence that the script quotes does not move the cursor back', () => {
    const script = `${BREAD_SCRIPT} My teacher always said: "Knead the dough until it feels smooth." She was right.`;
    const reader = createReader(script, { ...OPTIONS, cursorToken: 58 });
    const { cursorToken } = reader.speakUtterances(
      'my teacher always said',
      'knead the dough until it feels smooth',
    );
    expect(cursorToken).toBe(69);
  });

  test('a refrain after an ad-lib does not move the cursor back', () => {
    const refrain = 'we will never stop building this city';
    const reader = createReader(
      `${refrain}. ${BREAD_SCRIPT} ${refrain}. Good night.`,
      { ...OPTIONS, cursorToken: 58 },
    );
    const { cursorToken } = reader.speakUtterances(
      'bake until the crust turns deep brown',
      'say it with me',
      refrain,
    );
    expect(cursorToken).toBe(72);
  });
});
