import { BLOCK_KIND } from '../constants/script.js';
import { findLastIndexAtMost } from '../utils/binarySearch.js';
import { normalizeWord } from './normalize.js';

/** Returns the text of the token at `index`, with its attached punctuation. */
export const getTokenText = ({ text, tokens }, index) =>
  text.slice(tokens.starts[index], tokens.ends[index]);

/** Returns the index of the block that contains the token at `index`. */
export const findBlockOfToken = ({ blocks, tokens }, index) =>
  findLastIndexAtMost(blocks.starts, tokens.starts[index]);

/** Builds `{ index, display, norm, blockIndex, isHeading }` for the token at `index`. */
export const getToken = (parsedScript, index) => {
  const display = getTokenText(parsedScript, index);
  const blockIndex = findBlockOfToken(parsedScript, index);
  return {
    index,
    display,
    norm: normalizeWord(display),
    blockIndex,
    isHeading: parsedScript.blocks.kinds[blockIndex] === BLOCK_KIND.HEADING,
  };
};

/** Returns the index of the last token that starts at or before `offset`, or -1. */
export const findTokenAtOffset = ({ tokens }, offset) =>
  findLastIndexAtMost(tokens.starts, offset);

/** Returns the index of the first token that starts at or after `offset`, or `tokens.count`. */
export const findFirstTokenFrom = (parsedScript, offset) =>
  findTokenAtOffset(parsedScript, offset - 1) + 1;

/**
 * Returns the unrounded word count from `startToken` to the exclusive `endToken`.
 * A kana or kanji counts as half a word.
 */
export const countWords = ({ tokens }, startToken, endToken) =>
  (tokens.halfWordsBefore[endToken] - tokens.halfWordsBefore[startToken]) / 2;
