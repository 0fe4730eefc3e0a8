import { H } from './alignmentHistory.js';
import { splitWords } from './lexicon.js';

const countLetters = texts => texts.reduce((sum, text) => sum + text.length, 0);

/** Returns how many leading `texts` lie mostly within the first `letterCount` letters. */
const countWordsWithin = (texts, letterCount) => {
  let wordCount = 0;
  let offset = 0;
  while (
    wordCount < texts.length &&
    offset + texts[wordCount].length / 2 <= letterCount
  ) {
    offset += texts[wordCount].length;
    wordCount += 1;
  }
  return wordCount;
};

export const createUtteranceTracker = () => {
  let currentTexts = [];
  let discardedLetterCount = 0;
  let previousFinalText = null;

  const reset = () => {
    currentTexts = [];
    discardedLetterCount = 0;
    previousFinalText = null;
  };

  const computeRevision = (text, isFinal) => {
    if (isFinal && text === previousFinalText) {
      return { removedCount: 0, addedTexts: [] };
    }
    const texts = splitWords(text);
    const before = currentTexts.slice(
      countWordsWithin(currentTexts, discardedLetterCount),
    );
    const after = texts.slice(countWordsWithin(texts, discardedLetterCount));
    let common = 0;
    while (common < before.length && before[common] === after[common]) {
      common += 1;
    }
    const keptCount = Math.max(common, before.length - H.max);
    const firstAdded =
      keptCount === common
        ? common
        : Math.max(
            0,
            countWordsWithin(
              after,
              countLetters(after) - countLetters(before.slice(keptCount)),
            ),
          );
    currentTexts = texts;
    if (isFinal) {
      reset();
    }
    previousFinalText = isFinal ? text : null;
    return {
      removedCount: before.length - keptCount,
      addedTexts: after.slice(firstAdded),
      wordCount: texts.length,
    };
  };

  const discardHeardWords = () => {
    discardedLetterCount = Math.max(
      discardedLetterCount,
      countLetters(currentTexts),
    );
  };

  return { computeRevision, discardHeardWords, reset };
};
