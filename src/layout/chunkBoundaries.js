import { findNextSentenceStart } from '../script/sentences.js';
import { findTokenAtOffset } from '../script/tokens.js';
import { findLastIndexAtMost } from '../utils/binarySearch.js';

/**
 * The script is laid out in chunks of about this many characters. Chunk boundaries depend
 * on the text alone, so any chunk can be laid out without the ones before it.
 */
export const CHUNK_LENGTH = 2000;

export const countChunks = ({ text }) =>
  Math.max(1, Math.floor(text.length / CHUNK_LENGTH));

/**
 * Returns the text offset where chunk `chunkIndex` starts. A chunk starts a new line, so a
 * block start is preferred; a longer paragraph is divided at a sentence or token start.
 */
export const findChunkStart = (parsedScript, chunkIndex) => {
  const { text, blocks, tokens } = parsedScript;
  if (chunkIndex === 0) {
    return 0;
  }
  if (chunkIndex === countChunks(parsedScript)) {
    return text.length;
  }
  const minOffset = chunkIndex * CHUNK_LENGTH;
  const previousBlock = findLastIndexAtMost(blocks.starts, minOffset - 1);
  const previousToken = findTokenAtOffset(parsedScript, minOffset - 1);
  const splitsSurrogatePair = text.codePointAt(minOffset - 1) > 0xffff;
  return [
    blocks.starts[previousBlock + 1],
    tokens.starts[
      findNextSentenceStart(parsedScript, Math.max(0, previousToken))
    ],
    tokens.starts[previousToken + 1],
    splitsSurrogatePair ? minOffset + 1 : minOffset,
  ].find(offset => offset >= minOffset && offset < minOffset + CHUNK_LENGTH);
};
