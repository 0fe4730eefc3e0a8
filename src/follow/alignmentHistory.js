import { applyPause, createInitialState } from './aligner.js';
import { KEY_LENGTH } from './recoveryIndex.js';
import { MAX_REVISED_WORDS } from './utterance.js';

const MAX_STEP_COUNT = 2 * MAX_REVISED_WORDS;

/** Returns the recovery key that starts at `words[index]`, or null until enough was heard. */
const getRecoveryKey = (words, index) => {
  let sounds = '';
  for (let next = index; next < words.length; next += 1) {
    sounds += words[next].sounds;
    if (sounds.length >= KEY_LENGTH) {
      return sounds.slice(0, KEY_LENGTH);
    }
  }
  return null;
};

/**
 * Keeps the alignment after each recent word, starting at `cursorToken`, so that a
 * revised hypothesis realigns only the words that changed.
 */
export const createAlignmentHistory = (
  { alignWord, recoveryIndex },
  cursorToken,
) => {
  // One `{ word, distantTokens, state }` for each heard word, and the state before the first of them.
  const steps = [];
  let baseState = createInitialState(cursorToken);

  const getState = () => steps.at(-1)?.state ?? baseState;
  const getWords = () => steps.map(step => step.word);

  const findDistantTokens = (words, index, state) => {
    const key = getRecoveryKey(words, index);
    return key === null ? [] : recoveryIndex.findTokens(key, state.cursorToken);
  };

  const appendStep = words => {
    const word = words[steps.length];
    const previousState = getState();
    let distantTokens = [];
    const state = alignWord(previousState, word.sounds, () => {
      distantTokens = findDistantTokens(words, steps.length, previousState);
      return distantTokens;
    });
    steps.push({ word, distantTokens, state });
  };

  /** Replaces the last `removedCount` heard words with `addedWords`. */
  const replaceWords = (removedCount, addedWords) => {
    steps.length = Math.max(0, steps.length - removedCount);
    const words = [...getWords(), ...addedWords];

    // A key extends into later words, so new speech can change an earlier word's index hits.
    const staleIndex = steps.findIndex(
      ({ distantTokens, state }, index) =>
        index > steps.length - KEY_LENGTH &&
        !state.isMatch &&
        findDistantTokens(words, index, state).some(
          token => !distantTokens.includes(token),
        ),
    );
    if (staleIndex >= 0) {
      steps.length = staleIndex;
    }

    while (steps.length < words.length) {
      appendStep(words);
    }
    while (steps.length > MAX_STEP_COUNT) {
      baseState = steps.shift().state;
    }
  };

  const recordPause = () => {
    const lastStep = steps.at(-1);
    if (lastStep) {
      lastStep.state = applyPause(lastStep.state);
    }
  };

  return { getState, getWords, recordPause, replaceWords };
};
