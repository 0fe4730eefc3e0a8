import { LANGUAGE_CODES } from '../../src/constants/languages.js';
import { countWords, findTokenAtOffset } from '../../src/script/tokens.js';
import { createReader } from '../../test/fixtures/follow/reader.js';
import {
  OFF_SCRIPT_SPEECH,
  groupSentences,
  loadScript,
} from '../../test/fixtures/follow/scripts.js';
import {
  SCENARIO_NAMES,
  simulateTake,
} from '../../test/fixtures/follow/simulateTake.js';

const MAX_ERROR_WORDS = 10;

const getUtterance = sentence => sentence.map(word => word.heard).join(' ');

describe.each(LANGUAGE_CODES)('%s', language => {
  const { script, words } = loadScript(language);
  const sentences = groupSentences(words);

  test('the cursor is at the end of each sentence of an error-free reading', () => {
    const { parsedScript, speakUtterances } = createReader(script, {
      language,
    });
    const expectedTokens = sentences
      .map(sentence => sentence.at(-1))
      .map(({ offset, written }) =>
        findTokenAtOffset(parsedScript, offset + written.length - 1),
      );

    const cursorTokens = sentences.map(
      sentence => speakUtterances(getUtterance(sentence)).cursorToken,
    );

    // The first sentence may be too short for the lock.
    expect(cursorTokens.slice(1)).toEqual(expectedTokens.slice(1));
  });

  test('off-script talk holds the cursor', () => {
    const { speakUtterances } = createReader(script, { language });
    const { cursorToken } = speakUtterances(
      ...sentences.slice(0, 2).map(getUtterance),
    );

    expect(speakUtterances(...OFF_SCRIPT_SPEECH[language]).cursorToken).toBe(
      cursorToken,
    );
  });

  test.each(SCENARIO_NAMES)(
    '%s: with a third of the words wrong, at most one pause is 10 words off',
    scenario => {
      const { events, truth } = simulateTake({ language, scenario, seed: 7 });
      const { parsedScript, follower } = createReader(script, { language });
      let lostPauseCount = 0;

      for (const [timeMs, text, isFinal] of events) {
        const { cursorToken } = follower.processHypothesis(
          text,
          Boolean(isFinal),
          timeMs,
        );
        const [, , offset] = truth.findLast(([, endMs]) => endMs <= timeMs);
        const errorWords = countWords(
          parsedScript,
          cursorToken + 1,
          findTokenAtOffset(parsedScript, offset) + 1,
        );
        if (isFinal && Math.abs(errorWords) > MAX_ERROR_WORDS) {
          lostPauseCount += 1;
        }
      }

      expect(lostPauseCount).toBeLessThanOrEqual(1);
    },
  );
});
