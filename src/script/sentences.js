import { clampToRange } from '../utils/range.js';
import { isSentenceBoundary } from './sentenceBoundary.js';
import { findBlockOfToken, getTokenText } from './tokens.js';

// Unpunctuated text is divided at the token indexes that are multiples of this.
const FORCED_START_INTERVAL = 60;

/** Returns whether punctuation or a block start begins a sentence at token `index`. */
export const isWrittenSentenceStart = (parsedScript, index) =>
  index <= 0 ||
  index >= parsedScript.tokens.count ||
  findBlockOfToken(parsedScript, index - 1) !==
    findBlockOfToken(parsedScript, index) ||
  isSentenceBoundary(
    getTokenText(parsedScript, index - 1),
    getTokenText(parsedScript, index),
  );

const isForcedStart = (parsedScript, index) => {
  if (index % FORCED_START_INTERVAL !== 0) {
    return false;
  }
  for (let distance = 1; distance < FORCED_START_INTERVAL; distance += 1) {
    if (
      isWrittenSentenceStart(parsedScript, index - distance) ||
      isWrittenSentenceStart(parsedScript, index + distance)
    ) {
      return false;
    }
  }
  return true;
};

const isSentenceStart = (parsedScript, index) =>
  isWrittenSentenceStart(parsedScript, index) ||
  isForcedStart(parsedScript, index);

/**
 * Returns the first token of the sentence that contains `tokenIndex`, which is
 * clamped to the script's tokens.
 */
export const findSentenceStart = (parsedScript, tokenIndex) => {
  const lastToken = Math.max(0, parsedScript.tokens.count - 1);
  let index = clampToRange(tokenIndex, { min: 0, max: lastToken });
  while (!isSentenceStart(parsedScript, index)) {
    index -= 1;
  }
  return index;
};

/** Returns the first sentence start after `tokenIndex`, or `tokens.count` if there is none. */
export const findNextSentenceStart = (parsedScript, tokenIndex) => {
  const { count } = parsedScript.tokens;
  let index = clampToRange(tokenIndex + 1, { min: 0, max: count });
  while (!isSentenceStart(parsedScript, index)) {
    index += 1;
  }
  return index;
};
