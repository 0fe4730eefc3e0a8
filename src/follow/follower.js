import { createAligner } from './aligner.js';
import { createAlignmentHistory } from './alignmentHistory.js';
import { LANGUAGE_PROFILES } from './languages/index.js';
import { createLexicon } from './lexicon.js';
import { findLockMatches } from './lock.js';
import { createRecoveryIndex } from './recoveryIndex.js';
import { WINDOW } from './searchWindow.js';
import { createUtteranceTracker } from './utterance.js';

const LOCK_TIMEOUT_MS = 8000;
export const F = { minBack: 3 };

/** Creates a follower, which turns recognizer hypotheses into a cursor in `parsedScript`. */
export const createFollower = (
  parsedScript,
  { language, cursorToken: initialToken = -1, followRetakes = false },
) => {
  const profile = LANGUAGE_PROFILES[language];
  const lexicon = createLexicon(parsedScript, profile);
  const context = { parsedScript, profile, lexicon, followRetakes };
  const aligner = createAligner(context);
  const recoveryIndex = createRecoveryIndex(parsedScript, lexicon);
  const utterance = createUtteranceTracker();
  const lastRequiredToken = parsedScript.tokens.isOptional.lastIndexOf(0);

  let cursorToken = initialToken;
  let history = createAlignmentHistory(aligner, recoveryIndex, cursorToken);
  let lastMatchMs = -Infinity;
  let isMatch = false;

  const unlock = () => {
    history = createAlignmentHistory(aligner, recoveryIndex, cursorToken);
    lastMatchMs = -Infinity;
    isMatch = false;
  };

  const acquireLock = () => {
    const state = history.getState();
    const matches = findLockMatches(
      context,
      history.getWords(),
      state.cursorToken,
    );
    if (
      state.isMatch &&
      matches.some(match => Math.abs(match.tokenIndex - state.cursorToken) <= 3)
    ) {
      return true;
    }
    const match = matches.find(each => each.isCurrent && each.score > 0);
    if (match) {
      history.moveCursor(match.tokenIndex);
    }
    return match !== undefined;
  };

  const processHypothesis = (text, isFinal, timeMs) => {
    const { removedCount, addedTexts } = utterance.computeRevision(
      text,
      isFinal,
    );
    history.applyRevision({
      removedCount,
      addedWords: addedTexts.map(lexicon.getWord),
    });
    if (addedTexts.length > 0) {
      const isLocked = timeMs - lastMatchMs <= LOCK_TIMEOUT_MS || acquireLock();
      const state = history.getState();
      isMatch = isLocked && state.isMatch;
      if (isMatch) {
        lastMatchMs = timeMs;
      }
      const back = cursorToken - state.cursorToken;
      if (
        isLocked &&
        (back < 0 ||
          (isMatch &&
            back >= F.minBack &&
            (followRetakes || back <= WINDOW.behind)))
      ) {
        cursorToken = state.cursorToken;
      }
    }
    return {
      cursorToken,
      isMatch,
      isFinished: cursorToken >= lastRequiredToken,
    };
  };

  return {
    processHypothesis,
    setCursor: tokenIndex => {
      cursorToken = tokenIndex;
      utterance.discardHeardWords();
      unlock();
    },
    resetHypothesis: () => {
      utterance.reset();
      unlock();
    },
    buildIndexSlice: recoveryIndex.buildSlice,
  };
};
