import { findLastIndexAtMost } from '../utils/binarySearch.js';
import { findBlockOfToken } from './tokens.js';

const getContentStart = (blocks, blockIndex) =>
  blocks.starts[blockIndex] + blocks.markerLengths[blockIndex];

/**
 * Returns the stored form of a reading position, which does not depend on the tokenizer:
 * the offset of the token's block in the body, and of the token in that block's text.
 */
export const encodePosition = (parsedScript, tokenIndex) => {
  const { blocks, tokens } = parsedScript;
  const blockIndex = findBlockOfToken(parsedScript, tokenIndex);
  return {
    blockOffset: blocks.sourceOffsets[blockIndex],
    offsetInBlock:
      tokens.starts[tokenIndex] - getContentStart(blocks, blockIndex),
  };
};

/** Returns the index of the token at a position from `encodePosition`. */
export const decodePosition = (
  { blocks, tokens },
  { blockOffset, offsetInBlock },
) => {
  const blockIndex = Math.max(
    0,
    findLastIndexAtMost(blocks.sourceOffsets, blockOffset),
  );
  // Nonzero when the parser that saved the position divided the body into other blocks.
  const blockShift = blockOffset - blocks.sourceOffsets[blockIndex];
  const offset =
    getContentStart(blocks, blockIndex) + blockShift + offsetInBlock;
  const tokenIndex = findLastIndexAtMost(tokens.ends, offset) + 1;
  return Math.min(tokenIndex, tokens.count - 1);
};
