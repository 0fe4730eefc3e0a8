import {
  BREAD_SCRIPT,
  createReader,
} from '../../test/fixtures/follow/reader.js';

const FIRST_SENTENCE = 'knead the dough until it feels smooth under your hands';
const SECOND_SENTENCE = 'leave it somewhere warm for an hour';

let reader;

beforeEach(() => {
  reader = createReader(BREAD_SCRIPT);
});

describe('reading', () => {
  test('advances on words that only sound like the script', () => {
    reader.speakUtterances('knead the dough and till it fills smoothe');
    expect(reader.getCursorText()).toBe('smooth');
  });

  test('follows a skipped sentence', () => {
    reader.speakUtterances(FIRST_SENTENCE, 'press one finger');
    expect(reader.getCursorText()).toBe('finger');
  });

  test('follows a paraphrase', () => {
    reader.speakUtterances(
      'knead the dough for a while so that it feels really smooth',
    );
    expect(reader.getCursorText()).toBe('smooth');
  });

  test('holds while the last few words are repeated', () => {
    reader.speakUtterances(
      'knead the dough until it feels smooth',
      'it feels smooth',
    );
    expect(reader.getCursorText()).toBe('smooth');
  });

  test('moves back when the reader restarts a long sentence', () => {
    reader.speakUtterances(FIRST_SENTENCE, 'knead the dough until');
    expect(reader.getCursorText()).toBe('until');
  });

  test('holds and reports no match during off-script talk', () => {
    const result = reader.speakUtterances(
      FIRST_SENTENCE,
      'hang on somebody is at the door',
    );
    expect(result).toEqual({
      cursorToken: 9,
      isMatch: false,
      isFinished: false,
    });
  });

  test('resumes after off-script talk', () => {
    const result = reader.speakUtterances(
      FIRST_SENTENCE,
      'hang on somebody is at the door',
      'leave it somewhere',
    );
    expect(result).toEqual({
      cursorToken: 12,
      isMatch: true,
      isFinished: false,
    });
  });

  test('ignores one word of an ad-lib that occurs later in the script', () => {
    reader.speakUtterances(FIRST_SENTENCE, 'i love a good crust');
    expect(reader.getCursorText()).toBe('hands.');
  });

  test('does not move 50 tokens on three common words', () => {
    reader = createReader(`${BREAD_SCRIPT} And it is done.`);
    reader.speakUtterances(FIRST_SENTENCE, 'and it is');
    expect(reader.getCursorText()).toBe('hands.');
  });

  test('keeps the position after an unexpected reading of a number', () => {
    reader = createReader(
      'Last year we sold 1,250,000 loaves across the county.',
    );
    reader.speakUtterances(
      'last year we sold a million and a quarter loaves across',
    );
    expect(reader.getCursorText()).toBe('across');
  });

  test('reads the bracketed digits that the Korean model outputs', () => {
    reader = createReader('우리는 지난해 3월 새로운 가게를 열었다.', {
      language: 'ko',
    });
    reader.speakUtterances('우리는 지난해 [3] 월');
    expect(reader.getCursorText()).toBe('3월');
  });
});

describe('optional tokens', () => {
  const SCRIPT =
    'Welcome to the kitchen. [Smile at the camera]\n\n## Making pastry\n\nCold butter matters most.';

  test.each([
    ['passed over', 'cold butter', 'butter'],
    ['a cue is read aloud', 'smile at the camera', 'camera]'],
    ['only the heading is read aloud', 'making pastry', 'pastry'],
  ])('%s', (_, utterance, expectedText) => {
    reader = createReader(SCRIPT, { format: 'md' });
    reader.speakUtterances('welcome to the kitchen', utterance);
    expect(reader.getCursorText()).toBe(expectedText);
  });

  test('a cue longer than the window is passed over', () => {
    reader = createReader(
      `Welcome to the kitchen. [${'wait '.repeat(
        200,
      )}] Cold butter matters most.`,
    );
    reader.speakUtterances('welcome to the kitchen', 'cold butter');
    expect(reader.getCursorText()).toBe('butter');
  });
});

describe('recognizer output', () => {
  test('a final that is sent twice counts once', () => {
    reader = createReader('We can do better. We can do better. We must.');
    reader.speakUtterances('we can do better');
    expect(reader.sendHypothesis('we can do better', true).cursorToken).toBe(3);
  });

  test('a revised partial replaces the earlier words', () => {
    reader.sendHypothesis('need that oh');
    reader.sendHypothesis('knead the dough until');
    expect(reader.getCursorText()).toBe('until');
  });

  test('a shortened partial does not move the cursor back', () => {
    reader.sendHypothesis('knead the dough until it feels');
    reader.sendHypothesis('knead the dough');
    expect(reader.getCursorText()).toBe('feels');
  });

  test('a word invented in silence does not advance the cursor', () => {
    reader.speakUtterances(
      FIRST_SENTENCE,
      'press one finger gently into',
      'the',
    );
    expect(reader.getCursorText()).toBe('into');
  });
});

describe('rest', () => {
  test('two words do not move the cursor after a long silence', () => {
    reader.speakUtterances(FIRST_SENTENCE);
    reader.advanceClock(180_000);
    reader.speakUtterances('leave it');
    expect(reader.getCursorText()).toBe('hands.');
  });

  test('three words move the cursor after a long silence', () => {
    reader.speakUtterances(FIRST_SENTENCE);
    reader.advanceClock(180_000);
    reader.speakUtterances('leave it somewhere');
    expect(reader.getCursorText()).toBe('somewhere');
  });

  test('three words match late in the window', () => {
    reader.speakUtterances('cover the bowl');
    expect(reader.getCursorText()).toBe('bowl');
  });

  test('three words match behind the initial cursor', () => {
    reader = createReader(BREAD_SCRIPT, { cursorToken: 15 });
    reader.speakUtterances('leave it somewhere');
    expect(reader.getCursorText()).toBe('somewhere');
  });

  test('words heard before setCursor do not count in later partials', () => {
    reader.sendHypothesis(`${FIRST_SENTENCE} leave it somewhere warm for an`);
    reader.follower.setCursor(2);
    expect(
      reader.sendHypothesis(`${FIRST_SENTENCE} ${SECOND_SENTENCE}`, true)
        .cursorToken,
    ).toBe(2);
  });

  test('words heard after setCursor count within the same utterance', () => {
    reader.sendHypothesis(FIRST_SENTENCE);
    reader.follower.setCursor(44);
    reader.sendHypothesis(`${FIRST_SENTENCE} cover the bowl`);
    expect(reader.getCursorText()).toBe('bowl');
  });

  test('resetHypothesis makes the same text a new utterance', () => {
    reader.sendHypothesis('knead the dough');
    reader.follower.setCursor(-1);
    reader.follower.resetHypothesis();
    expect(reader.sendHypothesis('knead the dough').cursorToken).toBe(2);
  });
});
