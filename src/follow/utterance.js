import { splitWords } from './lexicon.js';

/** Changes to words older than this are ignored, which bounds the work for one hypothesis. */
export const MAX_REVISED_WORDS = 8;

const countLetters = texts => texts.reduce((sum, text) => sum + text.length, 0);

/**
 * Returns how many of `texts` lie mostly within their first `letterCount` letters.
 * Positions are kept in letters because a revision can split or join words.
 */
const countTextsWithin = (texts, letterCount) => {
  let textCount = 0;
  let offset = 0;
  while (
    textCount < texts.length &&
    offset + texts[textCount].length / 2 <= letterCount
  ) {
    offset += texts[textCount].length;
    textCount += 1;
  }
  return textCount;
};

const diffTexts = (previousTexts, texts) => {
  let commonCount = 0;
  while (
    commonCount < texts.length &&
    texts[commonCount] === previousTexts[commonCount]
  ) {
    commonCount += 1;
  }
  const keptCount = Math.max(
    commonCount,
    previousTexts.length - MAX_REVISED_WORDS,
  );
  const keptLetterCount = countLetters(previousTexts.slice(0, keptCount));
  return {
    removedTexts: previousTexts.slice(keptCount),
    addedTexts: texts.slice(countTextsWithin(texts, keptLetterCount)),
  };
};

/** Tracks the recognizer's current utterance, whose whole text every hypothesis repeats. */
export const createUtteranceTracker = () => {
  let currentTexts = [];
  let frozenLetterCount = 0;
  let previousFinal = null;

  /** Makes the next hypothesis the start of a new utterance. */
  const endUtterance = () => {
    currentTexts = [];
    frozenLetterCount = 0;
    previousFinal = null;
  };

  /** Excludes the words heard so far from all later revisions of this utterance. */
  const freezeHeardWords = () => {
    frozenLetterCount = Math.max(frozenLetterCount, countLetters(currentTexts));
  };

  const omitFrozen = texts =>
    texts.slice(countTextsWithin(texts, frozenLetterCount));

  /** Returns how `hypothesis` changes the end of the speech: `{ removedTexts, addedTexts }`. */
  const applyHypothesis = (hypothesis, isFinal) => {
    if (isFinal && hypothesis === previousFinal) {
      return { removedTexts: [], addedTexts: [] };
    }
    const texts = splitWords(hypothesis);
    const revision = diffTexts(omitFrozen(currentTexts), omitFrozen(texts));
    currentTexts = texts;
    if (isFinal) {
      endUtterance();
    }
    previousFinal = isFinal ? hypothesis : null;
    return revision;
  };

  return { applyHypothesis, freezeHeardWords, endUtterance };
};
