import { BLOCK_KIND } from '../constants/script.js';
import { countWords, findBlockOfToken, findFirstTokenFrom } from './tokens.js';

const MAX_HEADING_LABEL_WORDS = 24;
const MAX_PARAGRAPH_LABEL_WORDS = 8;

/** Returns the first words of the block that starts with the token at `tokenIndex`. */
export const getBlockLabel = (parsedScript, tokenIndex) => {
  const { text, blocks, tokens } = parsedScript;
  const blockIndex = findBlockOfToken(parsedScript, tokenIndex);
  const blockStart = blocks.starts[blockIndex];
  const blockEnd = blocks.ends[blockIndex];
  const blockEndToken = findFirstTokenFrom(parsedScript, blockEnd);
  const maxWords =
    blocks.kinds[blockIndex] === BLOCK_KIND.HEADING
      ? MAX_HEADING_LABEL_WORDS
      : MAX_PARAGRAPH_LABEL_WORDS;

  for (let endToken = tokenIndex; endToken < blockEndToken; endToken += 1) {
    if (countWords(parsedScript, tokenIndex, endToken) >= maxWords) {
      return `${text.slice(blockStart, tokens.ends[endToken - 1])}…`;
    }
  }
  return text.slice(blockStart, blockEnd);
};

const buildEntries = (parsedScript, isListed) => {
  const { blocks, tokens } = parsedScript;
  const entries = [];
  for (let index = 0; index < blocks.count; index += 1) {
    if (!isListed(index)) {
      continue;
    }
    const tokenIndex = findFirstTokenFrom(parsedScript, blocks.starts[index]);
    const hasTokens = tokens.starts[tokenIndex] < blocks.ends[index];
    if (hasTokens) {
      const isHeading = blocks.kinds[index] === BLOCK_KIND.HEADING;
      entries.push({
        tokenIndex,
        label: getBlockLabel(parsedScript, tokenIndex),
        level: isHeading ? blocks.levels[index] : 1,
      });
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
