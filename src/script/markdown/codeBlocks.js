import { isSentenceBoundary } from '../sentenceBoundary.js';
import { readLine } from './scanning.js';

// "~~~ Part two ~~~" is a decorated line, not a fence.
const OPENING_FENCE = /^(?:(`{3,})[^`]*|(~{3,})[^~]*)$/;
const CLOSING_FENCE = /^(?:`+|~+)$/;
const QUOTE_MARKERS = /^\s*>[>\s]*/;
const INDENTED_LINE = /^(?: {4}|\t)\s*\S/;
const TRAILING_EMPHASIS = /[*_]{1,3}$/;

/**
 * Returns `{ lines, endOffset }` for the fenced code block that `openingLine` starts, or null.
 * An unclosed block ends with its quote or with the body.
 */
export const matchFencedCode = (body, openingLine) => {
  const match = openingLine.content.match(OPENING_FENCE);
  if (!match) {
    return null;
  }
  const fence = match[1] ?? match[2];
  const lines = [];
  let { endOffset } = openingLine;
  while (endOffset < body.length) {
    const sourceOffset = endOffset + 1;
    const sourceText = readLine(body, sourceOffset);
    if (openingLine.isQuote && !QUOTE_MARKERS.test(sourceText)) {
      break;
    }
    endOffset = sourceOffset + sourceText.length;
    const text = openingLine.isQuote
      ? sourceText.replace(QUOTE_MARKERS, '').trim()
      : sourceText.trim();
    if (text.startsWith(fence) && CLOSING_FENCE.test(text)) {
      break;
    }
    lines.push({ text, sourceOffset });
  }
  return { lines, endOffset };
};

/**
 * Returns `{ lines, endOffset }` for the indented code block that `firstLine` starts, or null.
 * Writers also indent prose, so text that ends a sentence or continues unindented is not code.
 */
export const matchIndentedCode = (body, firstLine) => {
  const lines = [];
  let { sourceOffset, sourceText } = firstLine;
  while (INDENTED_LINE.test(sourceText)) {
    lines.push({ text: sourceText.trim(), sourceOffset });
    sourceOffset += sourceText.length + 1;
    sourceText = readLine(body, sourceOffset);
  }
  const isCode =
    lines.length > 0 &&
    sourceText.trim() === '' &&
    !isSentenceBoundary(lines.at(-1).text.replace(TRAILING_EMPHASIS, ''), '');
  return isCode ? { lines, endOffset: sourceOffset - 1 } : null;
};
