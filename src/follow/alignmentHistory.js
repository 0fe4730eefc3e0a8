import { createInitialState } from './aligner.js';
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
  // One `{ word, key, state }` for each heard word, and the state before the first of them.
  const steps = [];
  let baseState = createInitialState(cursorToken);

  const getState = () => steps.at(-1)?.state ?? baseState;
  const getWords = () => steps.map(step => step.word);

  // The index is searched only when nothing in the window fits.
  const computeNextState = ({ sounds }, key) => {
    const previousState = getState();
    if (sounds === '') {
      return previousState;
    }
    const state = alignWord(previousState, sounds, []);
    if (state.isMatch || key === null) {
      return state;
    }
    const distantTokens = recoveryIndex.findTokens(key, state.cursorToken);
    return distantTokens.length === 0
      ? state
      : alignWord(previousState, sounds, distantTokens);
  };

  /** Replaces the last `removedCount` heard words with `addedWords`. */
  const replaceWords = (removedCount, addedWords) => {
    steps.length = Math.max(0, steps.length - removedCount);
    const words = [...getWords(), ...addedWords];

    // A key extends into later words, so new speech can complete an earlier word's key.
    const staleIndex = steps.findIndex(
      ({ key, state }, index) =>
        !state.isMatch && key !== getRecoveryKey(words, index),
    );
    if (staleIndex >= 0) {
      steps.length = staleIndex;
    }

    for (let index = steps.length; index < words.length; index += 1) {
      const word = words[index];
      const key = getRecoveryKey(words, index);
      steps.push({ word, key, state: computeNextState(word, key) });
    }
    while (steps.length > MAX_STEP_COUNT) {
      baseState = steps.shift().state;
    }
  };

  return { getState, getWords, replaceWords };
};
