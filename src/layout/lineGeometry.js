import { findTokenAtOffset } from '../script/tokens.js';
import { measureText } from './glyphWidths.js';

const HIT_SLOP = 20;

export const getLineCenterY = line => line.top + line.height / 2;

/** Returns the index of the token at `x`, measured from the column's left edge, or null. */
export const findTokenAtX = (
  parsedScript,
  line,
  x,
  { columnWidth, isCentered },
) => {
  const lineWidth = measureText(line.text, line);
  const lineLeft = isCentered ? (columnWidth - lineWidth) / 2 : line.indent;
  if (x < lineLeft - HIT_SLOP || x > lineLeft + lineWidth + HIT_SLOP) {
    return null;
  }

  const { text, tokens } = parsedScript;
  // A word that was split over two lines starts before this line.
  const tokenAtStart = findTokenAtOffset(parsedScript, line.start);
  const firstToken =
    tokens.ends[tokenAtStart] > line.start ? tokenAtStart : line.firstToken;
  const getTokenLeft = tokenIndex =>
    lineLeft +
    measureText(text.slice(line.start, tokens.starts[tokenIndex]), line);

  let tokenIndex = line.endToken - 1;
  while (tokenIndex > firstToken && getTokenLeft(tokenIndex) > x) {
    tokenIndex -= 1;
  }
  return tokenIndex >= firstToken ? tokenIndex : null;
};
