import { createReader } from '../../test/fixtures/follow/reader.js';

const SCRIPT = 'Bake until the crust turns deep brown.';

test.each([
  ['the last word is heard', SCRIPT, 'bake until the crust turns deep brown'],
  ['the last word is misheard', SCRIPT, 'bake until the crust turns deep cows'],
  [
    'the last two words are misheard',
    SCRIPT,
    'bake until the crust turns sham focus',
  ],
  [
    'a cue follows the last word',
    `${SCRIPT} [Hold the smile]`,
    'bake until the crust turns deep brown',
  ],
  [
    'a cue follows a misheard last word',
    `${SCRIPT} [Hold the smile]`,
    'bake until the crust turns deep cows',
  ],
  [
    'the last sentence is one short word',
    'That is all for today. Bye.',
    'that is all for today bye',
  ],
  ['the script is only a cue', '[Hold the smile]', 'hold the smile'],
])('finishes when %s', (_, script, utterance) => {
  expect(createReader(script).speakUtterances(utterance).isFinished).toBe(true);
});

test.each([
  ['one word remains', SCRIPT, ['bake until the crust turns deep']],
  [
    'the word before the last is misheard',
    SCRIPT,
    ['bake until the crust turns sham'],
  ],
  [
    'an ad-lib precedes the last word',
    SCRIPT,
    ['bake until the crust turns deep', 'hang on the phone is ringing'],
  ],
  [
    'half of a final number was said',
    'The bakery opened in 1999.',
    ['the bakery opened in nineteen'],
  ],
  [
    'a word is invented in silence',
    'That is all, thank you.',
    ['that is all thank', 'the'],
  ],
  ['nothing was read', '[Hold the smile]', ['good morning']],
])('does not finish when %s', (_, script, utterances) => {
  expect(createReader(script).speakUtterances(...utterances).isFinished).toBe(
    false,
  );
});

test('finishes on a short last word after a pause', () => {
  const reader = createReader('That is all, thank you.');
  expect(reader.speakUtterances('that is all thank', 'you').isFinished).toBe(
    true,
  );
});

test('waits for the final result before accepting a misheard last word', () => {
  const reader = createReader(SCRIPT);
  reader.speakUtterances('bake until the crust');
  expect(reader.sendHypothesis('turns deep cows').isFinished).toBe(false);
});

test.each([
  ['finishes', 3000, true],
  ['stays at rest', 20_000, false],
])(
  '%s when the last two words follow %i ms of silence',
  (_, silenceMs, expected) => {
    const reader = createReader('That is all for today. Thank you.');
    reader.speakUtterances('that is all for today');
    reader.advanceClock(silenceMs);
    expect(reader.speakUtterances('thank you').isFinished).toBe(expected);
  },
);

test.each([
  [
    'ko',
    '끝까지 시청해 주셔서 감사합니다.',
    '끝 까지 시청 해 주셔서 장사 한 이야',
  ],
  ['ja', '最後にオーブンで焼き上げます。', '最後 に オーブン で 焼き 上げ 松'],
  [
    'es',
    'Muchas gracias por acompañarme.',
    'muchas gracias por el campo norte',
  ],
  ['pt', 'Muito obrigada pela companhia.', 'muito obrigada pela campainha'],
])('finishes on a misheard last word in %s', (language, script, utterance) => {
  expect(
    createReader(script, { language }).speakUtterances(utterance).isFinished,
  ).toBe(true);
});
