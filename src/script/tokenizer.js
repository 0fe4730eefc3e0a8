import { BLOCK_KIND } from '../constants/script.js';
import {
  CHARACTER_CLASS,
  characterClassCache,
  classifyCodePoint,
} from './characters.js';

const { SPACE, LETTER, KANA_OR_KANJI, OPENER, SEPARATOR } = CHARACTER_CLASS;

const HALF_WORDS_PER_WORD = 2;
const HALF_WORDS_PER_KANA_OR_KANJI = 1;

/**
 * Calls `addToken(start, end, halfWordCount)` for each token of `text` between
 * `rangeStart` and `rangeEnd`.
 */
const scanTokens = (text, rangeStart, rangeEnd, addToken) => {
  const classCache = characterClassCache;
  let tokenStart = rangeStart;
  // 0 while the current token holds nothing but punctuation.
  let halfWordCount = 0;
  let acceptsLetters = true;
  // Offset of the first opening punctuation after the token's last letter, or -1.
  let openerOffset = -1;

  let offset = rangeStart;
  while (offset < rangeEnd) {
    const codePoint = text.codePointAt(offset);
    // Reading the cache here saves a call per character; Hermes has no JIT to inline it.
    const characterClass =
      classCache[codePoint] || classifyCodePoint(codePoint);

    if (characterClass === LETTER || characterClass === KANA_OR_KANJI) {
      const isLetter = characterClass === LETTER;
      if (halfWordCount > 0 && !(isLetter && acceptsLetters)) {
        const boundary = openerOffset >= 0 ? openerOffset : offset;
        addToken(tokenStart, boundary, halfWordCount);
        tokenStart = boundary;
      }
      halfWordCount = isLetter
        ? HALF_WORDS_PER_WORD
        : HALF_WORDS_PER_KANA_OR_KANJI;
      acceptsLetters = isLetter;
      openerOffset = -1;
    } else if (characterClass === SPACE) {
      if (halfWordCount > 0) {
        addToken(tokenStart, offset, halfWordCount);
      }
      tokenStart = offset + 1;
      halfWordCount = 0;
    } else if (characterClass === SEPARATOR) {
      acceptsLetters = false;
    } else if (characterClass === OPENER && openerOffset < 0) {
      openerOffset = offset;
    }
    offset += codePoint > 0xffff ? 2 : 1;
  }

  if (halfWordCount > 0) {
    addToken(tokenStart, rangeEnd, halfWordCount);
  }
};

/** Returns `ParsedScript.tokens`. No token crosses the edge of a block or a cue. */
export const tokenizeBlocks = (text, blocks, cues) => {
  const starts = new Int32Array(text.length);
  const ends = new Int32Array(text.length);
  const isOptional = new Uint8Array(text.length);
  const halfWordsBefore = new Int32Array(text.length + 1);
  let count = 0;

  const addToken = (start, end, halfWordCount) => {
    starts[count] = start;
    ends[count] = end;
    halfWordsBefore[count + 1] = halfWordsBefore[count] + halfWordCount;
    count += 1;
  };

  const tokenizeRange = (start, end, isOptionalRange) => {
    const firstToken = count;
    scanTokens(text, start, end, addToken);
    if (isOptionalRange) {
      isOptional.fill(1, firstToken, count);
    }
  };

  let cueIndex = 0;
  for (let blockIndex = 0; blockIndex < blocks.count; blockIndex += 1) {
    const kind = blocks.kinds[blockIndex];
    const isOptionalBlock =
      kind === BLOCK_KIND.HEADING || kind === BLOCK_KIND.CODE;
    const blockEnd = blocks.ends[blockIndex];
    let offset = blocks.starts[blockIndex] + blocks.markerLengths[blockIndex];
    while (cueIndex < cues.starts.length && cues.starts[cueIndex] < blockEnd) {
      tokenizeRange(offset, cues.starts[cueIndex], isOptionalBlock);
      tokenizeRange(cues.starts[cueIndex], cues.ends[cueIndex], true);
      offset = cues.ends[cueIndex];
      cueIndex += 1;
    }
    tokenizeRange(offset, blockEnd, isOptionalBlock);
  }

  return {
    count,
    starts: starts.slice(0, count),
    ends: ends.slice(0, count),
    isOptional: isOptional.slice(0, count),
    halfWordsBefore: halfWordsBefore.slice(0, count + 1),
  };
};
