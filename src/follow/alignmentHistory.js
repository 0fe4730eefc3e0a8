import { I } from './recoveryIndex.js';

export const H = { max: 12 };

export const createAlignmentHistory = (aligner, recoveryIndex, cursorToken) => {
  let baseState = aligner.createState(cursorToken);
  // One `{ word, key, state }` per heard word; `state` is the alignment after that word.
  let steps = [];

  const getState = () => steps.at(-1)?.state ?? baseState;

  const getKey = (words, index) => {
    const sounds = words
      .slice(index, index + I.key)
      .map(word => word.sounds)
      .join('');
    return sounds.length < I.key ? null : sounds.slice(0, I.key);
  };

  const alignWord = (word, key) => {
    const previous = getState();
    const state = aligner.alignWord(previous, word.sounds, []);
    if (state.isMatch || key === null) {
      return state;
    }
    const distantTokens = recoveryIndex.findTokens(key, previous.cursorToken);
    return distantTokens.length === 0
      ? state
      : aligner.alignWord(previous, word.sounds, distantTokens);
  };

  const applyRevision = ({ removedCount, addedWords }) => {
    const keptSteps = steps.slice(0, Math.max(0, steps.length - removedCount));
    const words = [...keptSteps.map(step => step.word), ...addedWords];
    const staleIndex = keptSteps.findIndex(
      (step, index) => !step.state.isMatch && step.key !== getKey(words, index),
    );
    steps = staleIndex < 0 ? keptSteps : keptSteps.slice(0, staleIndex);
    for (let index = steps.length; index < words.length; index += 1) {
      const key = getKey(words, index);
      steps.push({
        word: words[index],
        key,
        state: alignWord(words[index], key),
      });
    }
    while (steps.length > 2 * H.max) {
      baseState = steps.shift().state;
    }
  };

  const moveCursor = tokenIndex => {
    steps.at(-1).state = { ...aligner.createState(tokenIndex), isMatch: true };
  };

  return {
    applyRevision,
    getState,
    moveCursor,
    getWords: () => steps.map(step => step.word),
  };
};
