import { findNextSentenceStart } from '../../src/script/sentences.js';
import { countWords, getToken } from '../../src/script/tokens.js';
import { splitSpokenWords } from '../../test/standIns/speechPlayer.js';

const WORD_DURATION_MS = 400;
const SENTENCE_PAUSE_MS = 500;
// Vosk cuts an utterance after 20 s of unbroken speech.
const MAX_UTTERANCE_WORDS = 50;

/** Emits a script's tokens as hypotheses at a natural pace, omitting cues and headings. */
export const createScriptNarrator = emitHypothesis => {
  let parsedScript = null;
  let nextToken = 0;
  let utteranceWords = [];
  let timer = null;

  const endUtterance = () => {
    const text = utteranceWords.join(' ');
    utteranceWords = [];
    if (text !== '') {
      emitHypothesis(text, true);
    }
  };

  const speakNextToken = () => {
    const { count, isOptional } = parsedScript.tokens;
    while (nextToken < count && isOptional[nextToken]) {
      nextToken += 1;
    }
    if (nextToken >= count) {
      endUtterance();
      return;
    }
    const tokenIndex = nextToken;
    nextToken += 1;
    utteranceWords.push(
      ...splitSpokenWords(getToken(parsedScript, tokenIndex).display),
    );
    const isUtteranceEnd =
      findNextSentenceStart(parsedScript, tokenIndex) === nextToken ||
      utteranceWords.length >= MAX_UTTERANCE_WORDS;
    const durationMs =
      countWords(parsedScript, tokenIndex, nextToken) * WORD_DURATION_MS;

    // Emitting can stop the narrator, which must cancel this timer.
    timer = setTimeout(
      speakNextToken,
      durationMs + (isUtteranceEnd ? SENTENCE_PAUSE_MS : 0),
    );
    if (isUtteranceEnd) {
      endUtterance();
    } else {
      emitHypothesis(utteranceWords.join(' '), false);
    }
  };

  const stopNarration = () => {
    clearTimeout(timer);
    endUtterance();
  };

  return {
    stopNarration,
    startNarration: () => {
      clearTimeout(timer);
      timer = setTimeout(speakNextToken, SENTENCE_PAUSE_MS);
    },
    getNextToken: () => nextToken,
    setPosition: (script, tokenIndex) => {
      parsedScript = script;
      nextToken = tokenIndex;
    },
    /** Omits the rest of the current sentence and all of the next one. */
    skipSentence: () => {
      const skippedSentenceStart = findNextSentenceStart(
        parsedScript,
        nextToken,
      );
      nextToken = findNextSentenceStart(parsedScript, skippedSentenceStart);
    },
  };
};
