import { findTokenAtOffset } from '../script/tokens.js';
import { getGlyphWidth } from './glyphWidths.js';

// Android rounds font sizes up to whole pixels, so a line may not fill the whole column.
const USABLE_WIDTH_RATIO = 0.97;

// Closing punctuation, Japanese small kana and length marks, and the continuation of a grapheme.
const NO_LINE_START =
  /^[\p{Pe}\p{Pf}\p{M}\p{Emoji_Modifier}.,!?:;…、。，．！？：；・ー々ぁぃぅぇぉっゃゅょゎァィゥェォッャュョヮ]/u;
const ZERO_WIDTH_JOINER = '\u200D';

const canStartLine = (text, offset) =>
  text[offset] !== ZERO_WIDTH_JOINER &&
  text[offset - 1] !== ZERO_WIDTH_JOINER &&
  !NO_LINE_START.test(text.slice(offset, offset + 2));

/**
 * Returns the offset where the line after the one at `start` begins, at most `end`.
 * A line breaks after a space or between tokens, and inside a word only when the word
 * is wider than `maxWidth`.
 */
export const findLineBreak = (
  parsedScript,
  { start, end },
  { maxWidth, fontSize, weight },
) => {
  const { text, tokens } = parsedScript;
  const maxWidthEm = (maxWidth * USABLE_WIDTH_RATIO) / fontSize;

  // The end offset of each character that fits. The first character always does.
  const candidates = [];
  let offset = start;
  let widthEm = 0;
  while (offset < end) {
    const codePoint = text.codePointAt(offset);
    widthEm += getGlyphWidth(codePoint, weight);
    if (widthEm > maxWidthEm && offset > start && text[offset] !== ' ') {
      break;
    }
    offset += codePoint > 0xffff ? 2 : 1;
    candidates.push(offset);
  }
  if (offset >= end) {
    return end;
  }

  const isTokenStart = candidate =>
    tokens.starts[findTokenAtOffset(parsedScript, candidate)] === candidate;
  const isWordBoundary = candidate =>
    text[candidate - 1] === ' ' || isTokenStart(candidate);
  return (
    candidates.findLast(
      candidate => isWordBoundary(candidate) && canStartLine(text, candidate),
    ) ??
    candidates.findLast(candidate => text[candidate - 1] === '-') ??
    candidates.findLast(candidate => canStartLine(text, candidate)) ??
    offset
  );
};
