import { BLOCK_KIND } from '../constants/script.js';
import { countWords, findFirstTokenFrom } from './tokens.js';

const MAX_HEADING_LABEL_WORDS = 24;
const MAX_PARAGRAPH_LABEL_WORDS = 8;

const buildEntry = (parsedScript, blockIndex) => {
  const { text, blocks, tokens } = parsedScript;
  const blockStart = blocks.starts[blockIndex];
  const blockEnd = blocks.ends[blockIndex];
  const isHeading = blocks.kinds[blockIndex] === BLOCK_KIND.HEADING;
  const maxWords = isHeading
    ? MAX_HEADING_LABEL_WORDS
    : MAX_PARAGRAPH_LABEL_WORDS;
  const isInBlock = index =>
    index < tokens.count && tokens.starts[index] < blockEnd;

  const tokenIndex = findFirstTokenFrom(parsedScript, blockStart);
  if (!isInBlock(tokenIndex)) {
    return null;
  }
  let endToken = tokenIndex;
  while (
    isInBlock(endToken) &&
    countWords(parsedScript, tokenIndex, endToken) < maxWords
  ) {
    endToken += 1;
  }
  const label = isInBlock(endToken)
    ? `${text.slice(blockStart, tokens.ends[endToken - 1])}…`
    : text.slice(blockStart, blockEnd);
  return {
    tokenIndex,
    label,
    level: isHeading ? blocks.levels[blockIndex] : 1,
  };
};

const buildEntries = (parsedScript, isListed) => {
  const entries = [];
  for (let index = 0; index < parsedScript.blocks.count; index += 1) {
    const entry = isListed(index) && buildEntry(parsedScript, index);
    if (entry) {
      entries.push(entry);
    }
  }
  return entries;
};

/**
 * Returns `[{ tokenIndex, label, level }]` for the headings or, when there are none,
 * for the paragraphs. In a script without blank lines, each line is a paragraph.
 */
export const buildOutline = parsedScript => {
  const { kinds, hasGapBefore } = parsedScript.blocks;
  const headings = buildEntries(
    parsedScript,
    index => kinds[index] === BLOCK_KIND.HEADING,
  );
  if (headings.length > 0) {
    return headings;
  }
  const hasBlankLines = hasGapBefore.includes(1);
  return buildEntries(
    parsedScript,
    index => index === 0 || !hasBlankLines || hasGapBefore[index] === 1,
  );
};
