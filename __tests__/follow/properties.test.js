import fc from 'fast-check';
import { LANGUAGE_CODES } from '../../src/constants/languages.js';
import { createReader } from '../../test/fixtures/follow/reader.js';
import { loadScript } from '../../test/fixtures/follow/scripts.js';

const PARAMETERS = { seed: 20_270_109, numRuns: 60 };

const getVocabulary = language =>
  loadScript(language).words.map(word => word.written);

const createWordArbitrary = language =>
  fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom(...getVocabulary(language)) },
    { weight: 1, arbitrary: fc.string({ unit: 'grapheme' }) },
    { weight: 1, arbitrary: fc.stringMatching(/^[0-9.,:/$%[\]h\n-]{1,8}$/) },
  );

/** A script, and hypotheses that each hold a run of its words followed by other words. */
const sessionArbitrary = fc.constantFrom(...LANGUAGE_CODES).chain(language =>
  fc.record({
    language: fc.constant(language),
    words: fc.array(createWordArbitrary(language), {
      minLength: 1,
      maxLength: 150,
      size: 'max',
    }),
    hypotheses: fc.array(
      fc.record({
        start: fc.nat(150),
        length: fc.nat(12),
        otherWords: fc.array(createWordArbitrary(language), { maxLength: 2 }),
        isFinal: fc.boolean(),
        delayMs: fc.constantFrom(0, 0, 0, 9000),
      }),
      { maxLength: 15, size: 'max' },
    ),
  }),
);

/** Plays `session` and calls `checkStep` after each hypothesis. */
const playSession = ({ language, words, hypotheses }, checkStep) => {
  const reader = createReader(words.join(' '), { language });
  let previousToken = -1;
  for (const { start, length, otherWords, isFinal, delayMs } of hypotheses) {
    const text = [
      ...words.slice(start % words.length).slice(0, length),
      ...otherWords,
    ].join(' ');
    reader.advanceClock(delayMs);
    const { cursorToken } = reader.sendHypothesis(text, isFinal);
    checkStep({ reader, text, isFinal, previousToken, cursorToken });
    previousToken = cursorToken;
  }
};

const assertForEveryStep = checkStep =>
  fc.assert(
    fc.property(sessionArbitrary, session => playSession(session, checkStep)),
    PARAMETERS,
  );

test('the cursor never moves back more than 10 tokens', () => {
  assertForEveryStep(({ previousToken, cursorToken }) => {
    expect(cursorToken).toBeGreaterThanOrEqual(
      Math.max(-1, previousToken - 10),
    );
  });
});

test('the cursor never passes the last token', () => {
  assertForEveryStep(({ reader, cursorToken }) => {
    expect(cursorToken).toBeLessThan(reader.parsedScript.tokens.count);
  });
});

test.each([0, 60_000])(
  'a hypothesis repeated after %i ms never moves the cursor',
  delayMs => {
    assertForEveryStep(({ reader, text, isFinal, cursorToken }) => {
      reader.advanceClock(delayMs);
      expect(reader.sendHypothesis(text, isFinal).cursorToken).toBe(
        cursorToken,
      );
    });
  },
);

test('an empty final never moves the cursor', () => {
  assertForEveryStep(({ reader, cursorToken }) => {
    expect(reader.sendHypothesis('', true).cursorToken).toBe(cursorToken);
  });
});

describe('the cursor stays at rest', () => {
  const assertStaysAtRest = (language, speechArbitrary) => {
    const { script } = loadScript(language);
    const staysAtRest = (cursorToken, speech) =>
      createReader(script, { language, cursorToken }).speakUtterances(speech)
        .cursorToken === cursorToken;
    expect(
      fc.check(
        fc.property(
          fc.integer({ min: -1, max: 20 }),
          speechArbitrary,
          staysAtRest,
        ),
        PARAMETERS,
      ).counterexample,
    ).toBeNull();
  };

  test.each(['en', 'es', 'pt'])(
    'on two script words among other words in %s',
    language => {
      const words = loadScript(language).words.flatMap(word =>
        word.heard.split(' '),
      );
      const otherWords = fc.array(
        fc.stringMatching(/^[a-z]{2,7}$/).map(text => `${text}q`),
        { maxLength: 4 },
      );
      const speech = fc
        .tuple(otherWords, fc.nat(40), otherWords)
        .map(([before, start, after]) =>
          [...before, ...words.slice(start, start + 2), ...after].join(' '),
        );
      assertStaysAtRest(language, speech);
    },
  );

  test.each(['ko', 'ja'])(
    'on four script characters, which are two 3-grams, in %s',
    language => {
      const characters = loadScript(language).script.match(/\p{L}/gu);
      const speech = fc
        .tuple(fc.nat(60), fc.constantFrom('', ' '))
        .map(([start, separator]) =>
          characters.slice(start, start + 4).join(separator),
        );
      assertStaysAtRest(language, speech);
    },
  );
});
