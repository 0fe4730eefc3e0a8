import { BLOCK_KIND } from '../constants/script.js';
import { createBlockBuilder } from './blockBuilder.js';
import { findCues } from './cues.js';
import { parseMarkdown } from './markdown/parseMarkdown.js';
import { parsePlainText } from './plainText.js';
import { tokenizeBlocks } from './tokenizer.js';
import { countWords } from './tokens.js';

/**
 * A script ready to lay out and follow. Blocks and tokens are parallel typed arrays, since
 * a 1 MB script has over 300,000 tokens. `starts` and `ends` are offsets in `text`.
 *
 * @typedef {object} ParsedScript
 * @property {string} text The blocks' display texts, joined by line feeds.
 * @property {object} blocks `count`, `starts`, `ends`, and:
 *   `kinds`, each a BLOCK_KIND;
 *   `levels`, a heading's level from 1 or a list item's depth from 0;
 *   `markerLengths`, the length of a leading "• " or "12. ", 0 on an item's later lines;
 *   `hasGapBefore`, 1 after a blank line;
 *   `sourceOffsets`, where each block starts in the body.
 * @property {object} tokens `count`, `starts`, `ends`, and:
 *   `isOptional`, 1 in a cue, heading or code block, which the reader may skip;
 *   `halfWordsBefore`, the prefix sums behind `countWords`.
 * @property {object} cues `starts` and `ends` of text in square brackets, brackets included.
 * @property {number} wordCount
 * @property {string|null} firstH1
 */

const findFirstH1 = (text, blocks) => {
  const index = blocks.kinds.findIndex(
    (kind, blockIndex) =>
      kind === BLOCK_KIND.HEADING && blocks.levels[blockIndex] === 1,
  );
  return index < 0
    ? null
    : text.slice(blocks.starts[index], blocks.ends[index]);
};

/**
 * Parses a script in time linear in its length.
 * @param {string} body Text as `cleanText` returns it.
 * @param {'txt'|'md'} format
 * @returns {ParsedScript}
 */
export const parseScript = (body, format) => {
  const builder = createBlockBuilder();
  const parseBlocks = format === 'md' ? parseMarkdown : parsePlainText;
  parseBlocks(body, builder);
  const { text, blocks } = builder.buildBlocks();
  const cues = findCues(text);
  const tokens = tokenizeBlocks(text, blocks, cues);
  return {
    text,
    blocks,
    tokens,
    cues,
    wordCount: Math.round(countWords({ tokens }, 0, tokens.count)),
    firstH1: findFirstH1(text, blocks),
  };
};
