import fontWidths from './fontWidths.json';

const BMP_SIZE = 0x10000;

// A system font draws the glyphs that the bundled font lacks. Emoji are the widest of them.
const FALLBACK_WIDTH_EM = 1.3;

const buildWidthTable = widthRuns => {
  const table = new Float32Array(BMP_SIZE).fill(FALLBACK_WIDTH_EM);
  widthRuns.forEach(([firstCodePoint, length, width]) =>
    table.fill(
      width / fontWidths.unitsPerEm,
      firstCodePoint,
      firstCodePoint + length,
    ),
  );
  return table;
};

const widthTables = {};

/**
 * Returns the advance width of `codePoint` in em.
 * @param {'regular' | 'bold'} weight
 */
export const getGlyphWidth = (codePoint, weight) => {
  widthTables[weight] ??= buildWidthTable(fontWidths[weight]);
  return codePoint < BMP_SIZE
    ? widthTables[weight][codePoint]
    : FALLBACK_WIDTH_EM;
};

/** Returns the width of `text` in dp, ignoring kerning. */
export const measureText = (text, { fontSize, weight }) => {
  let widthEm = 0;
  for (const character of text) {
    widthEm += getGlyphWidth(character.codePointAt(0), weight);
  }
  return widthEm * fontSize;
};
