// Writes the bundled font's advance widths, which src/layout uses to break lines.
import { writeFileSync } from 'node:fs';
import { openSync } from 'fontkit';
import { resolveProjectPath } from './paths.mjs';

const UNITS_PER_EM = 1000;
const LAST_BMP_CODE_POINT = 0xffff;

/** Returns `[firstCodePoint, length, width]` for each run of consecutive glyphs of equal width. */
const readWidthRuns = weight => {
  const font = openSync(
    resolveProjectPath(`assets/fonts/PretendardJP-${weight}.otf`),
  );
  const runs = [];
  for (let codePoint = 0; codePoint <= LAST_BMP_CODE_POINT; codePoint += 1) {
    if (!font.hasGlyphForCodePoint(codePoint)) {
      continue;
    }
    const { advanceWidth } = font.glyphForCodePoint(codePoint);
    const width = Math.ceil((advanceWidth * UNITS_PER_EM) / font.unitsPerEm);
    const lastRun = runs.at(-1);
    if (
      lastRun?.width === width &&
      lastRun.first + lastRun.length === codePoint
    ) {
      lastRun.length += 1;
    } else {
      runs.push({ first: codePoint, length: 1, width });
    }
  }
  return runs.map(({ first, length, width }) => [first, length, width]);
};

writeFileSync(
  resolveProjectPath('src/layout/fontWidths.json'),
  `${JSON.stringify({
    unitsPerEm: UNITS_PER_EM,
    regular: readWidthRuns('Regular'),
    bold: readWidthRuns('Bold'),
  })}\n`,
);
