import { clampToRange } from '../utils/range.js';
import { createAligner } from './aligner.js';
import { createAlignmentHistory } from './alignmentHistory.js';
import { isEndingMisheard, isEndingRecognized } from './ending.js';
import { createFollowContext } from './followContext.js';
import { findLockMatches } from './lock.js';
import { SAME_POSITION_TOKENS, getOffScriptMargin } from './moveRules.js';
import { createRecoveryIndex } from './recoveryIndex.js';
import { WINDOW } from './searchWindow.js';
import { createUtteranceTracker } from './utterance.js';

// The follower returns to rest after this long without a match.
const LOCK_TIMEOUT_MS = 8000;
// A reader who repeats fewer tokens catches up at once, so moving back would only bounce.
const MIN_BACKWARD_TOKENS = 6;
// Recognizers output shorter utterances, such as "the", in silence.
const MIN_UTTERANCE_SOUNDS = 3;

/**
 * Creates a follower, which turns recognizer hypotheses into a cursor: the index of the
 * last token spoken, or -1 before the first. docs/following.md explains the method.
 *
 * @param {ParsedScript} parsedScript
 * @param {{ language: string, cursorToken?: number, followRetakes?: boolean }} options
 */
export const createFollower = (
  parsedScript,
  { language, cursorToken: initialToken = -1, followRetakes = false },
) => {
  const context = createFollowContext(parsedScript, {
    language,
    followRetakes,
  });
  const { lexicon, finalToken } = context;
  const alignWord = createAligner(context);
  const recoveryIndex = createRecoveryIndex(parsedScript, lexicon);
  const utterance = createUtteranceTracker();

  let cursorToken;
  let history;
  let isMatch;
  let lastMatchMs;
  let lastSpeechMs = -Infinity;

  const isLockedAt = timeMs => timeMs - lastMatchMs <= LOCK_TIMEOUT_MS;

  const restartAlignment = () => {
    history = createAlignmentHistory({ alignWord, recoveryIndex }, cursorToken);
    isMatch = false;
    lastMatchMs = -Infinity;
  };

  /** Moves the cursor and returns to rest. The words heard so far no longer count. */
  const setCursor = tokenIndex => {
    cursorToken = clampToRange(tokenIndex, {
      min: -1,
      max: parsedScript.tokens.count - 1,
    });
    utterance.freezeHeardWords();
    restartAlignment();
  };

  /** Returns to rest after the recognizer was restarted. */
  const resetHypothesis = () => {
    utterance.endUtterance();
    restartAlignment();
  };

  /** Moves the cursor to the alignment's position. Returns whether the speech matched. */
  const followAlignment = () => {
    const state = history.getState();
    const backwardCount = cursorToken - state.cursorToken;
    if (backwardCount > WINDOW.behind && !followRetakes) {
      return false;
    }
    const isFirstMatch = lastMatchMs === -Infinity;
    const minBackwardCount = isFirstMatch ? 1 : MIN_BACKWARD_TOKENS;
    if (backwardCount < 0) {
      cursorToken = state.cursorToken;
    } else if (state.isMatch && backwardCount >= minBackwardCount) {
      cursorToken = state.cursorToken;
      // A revision of these words could otherwise undo the move, and the text would bounce.
      utterance.freezeHeardWords();
    }
    return state.isMatch;
  };

  /** Leaves rest if the speech meets the lock's rule. Returns whether it did. */
  const acquireLock = () => {
    const state = history.getState();
    const matches = findLockMatches(context, history.getWords(), cursorToken);
    const confirmsAlignment = ({ tokenIndex }) =>
      Math.abs(tokenIndex - state.cursorToken) <= SAME_POSITION_TOKENS;
    if (
      state.isLongMatch ||
      (state.isMatch && matches.some(confirmsAlignment))
    ) {
      return followAlignment();
    }

    const minScore = getOffScriptMargin(state.pendingSoundCount);
    const match = matches.find(
      ({ includesLastWord, score }) => includesLastWord && score > minScore,
    );
    if (match) {
      setCursor(match.tokenIndex);
    }
    return match !== undefined;
  };

  const followNewSpeech = timeMs => {
    isMatch = isLockedAt(timeMs) ? followAlignment() : acquireLock();
    lastSpeechMs = timeMs;
    if (isMatch) {
      lastMatchMs = timeMs;
    }
  };

  const followEnding = hypothesis => {
    const isNoise =
      !hypothesis.includes(' ') &&
      lexicon
        .getHeardWords(hypothesis)
        .every(word => word.sounds.length < MIN_UTTERANCE_SOUNDS);
    if (
      isEndingRecognized(context, cursorToken, history.getWords()) ||
      (!isNoise && isEndingMisheard(context, history.getState()))
    ) {
      cursorToken = Math.max(cursorToken, finalToken);
      isMatch = true;
    }
  };

  /**
   * Processes `text`, the whole hypothesis of the current utterance. `isMatch` tells whether
   * the latest speech fits the script, and `isFinished` whether no required token remains.
   * @returns {{ cursorToken: number, isMatch: boolean, isFinished: boolean }}
   */
  const processHypothesis = (text, isFinal, timeMs) => {
    const { removedTexts, addedTexts } = utterance.applyHypothesis(
      text,
      isFinal,
    );
    // Words from before a long silence do not count toward the next lock.
    if (timeMs - lastSpeechMs > LOCK_TIMEOUT_MS) {
      restartAlignment();
    }
    history.replaceWords(
      removedTexts.flatMap(lexicon.getHeardWords).length,
      addedTexts.flatMap(lexicon.getHeardWords),
    );

    if (addedTexts.length > 0) {
      followNewSpeech(timeMs);
    }
    if (isFinal) {
      history.recordPause();
      if (isLockedAt(timeMs)) {
        followEnding(text);
      }
    }
    return { cursorToken, isMatch, isFinished: cursorToken >= finalToken };
  };

  setCursor(initialToken);
  return {
    processHypothesis,
    setCursor,
    resetHypothesis,
    buildIndexSlice: recoveryIndex.buildSlice,
  };
};
