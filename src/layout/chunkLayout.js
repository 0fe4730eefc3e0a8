import { BLOCK_KIND } from '../constants/script.js';
import { findFirstTokenFrom } from '../script/tokens.js';
import { findLastIndexAtMost } from '../utils/binarySearch.js';
import { findChunkStart } from './chunkBoundaries.js';
import { measureText } from './glyphWidths.js';
import { findLineBreak } from './lineBreaker.js';

const HEADING_SCALE = 1.25;
const PARAGRAPH_GAP_EM = 0.6;
const LIST_LEVEL_INDENT_EM = 0.8;
const MAX_INDENT_RATIO = 0.3;

const getBlockFont = ({ blocks }, blockIndex, { fontSize }) =>
  blocks.kinds[blockIndex] === BLOCK_KIND.HEADING
    ? { fontSize: fontSize * HEADING_SCALE, weight: 'bold' }
    : { fontSize, weight: 'regular' };

/** Returns a line's left indent in dp. The wrapped lines of a list item align after its marker. */
const getIndent = ({ text, blocks }, blockIndex, lineStart, font, geometry) => {
  if (
    blocks.kinds[blockIndex] !== BLOCK_KIND.LIST_ITEM ||
    geometry.isCentered
  ) {
    return 0;
  }
  const blockStart = blocks.starts[blockIndex];
  const marker = text.slice(
    blockStart,
    blockStart + blocks.markerLengths[blockIndex],
  );
  const levelIndent =
    blocks.levels[blockIndex] * LIST_LEVEL_INDENT_EM * font.fontSize;
  const markerIndent = lineStart === blockStart ? 0 : measureText(marker, font);
  return Math.min(
    levelIndent + markerIndent,
    geometry.columnWidth * MAX_INDENT_RATIO,
  );
};

const findCueRanges = ({ cues }, start, end) => {
  const ranges = [];
  let cueIndex = findLastIndexAtMost(cues.ends, start) + 1;
  while (cues.starts[cueIndex] < end) {
    ranges.push({ start: cues.starts[cueIndex], end: cues.ends[cueIndex] });
    cueIndex += 1;
  }
  return ranges;
};

/** Lays out the line at offset `start`, below the y coordinate `previousBottom`. */
const layOutLine = (
  parsedScript,
  start,
  chunkEnd,
  previousBottom,
  geometry,
) => {
  const { text, blocks } = parsedScript;
  const blockIndex = findLastIndexAtMost(blocks.starts, start);
  const font = getBlockFont(parsedScript, blockIndex, geometry);
  const indent = getIndent(parsedScript, blockIndex, start, font, geometry);
  const end = findLineBreak(
    parsedScript,
    { start, end: Math.min(blocks.ends[blockIndex], chunkEnd) },
    { ...font, maxWidth: geometry.columnWidth - indent },
  );
  const hasGap =
    start === blocks.starts[blockIndex] &&
    blocks.hasGapBefore[blockIndex] === 1;
  return {
    ...font,
    start,
    end,
    text: text.slice(start, end).trimEnd(),
    indent,
    top:
      previousBottom +
      (hasGap ? Math.round(geometry.fontSize * PARAGRAPH_GAP_EM) : 0),
    height: Math.round(font.fontSize * geometry.lineSpacing),
    // The tokens that start on this line; `endToken` is exclusive.
    firstToken: findFirstTokenFrom(parsedScript, start),
    endToken: findFirstTokenFrom(parsedScript, end),
    cueRanges: findCueRanges(parsedScript, start, end),
  };
};

/**
 * Breaks one chunk into lines, with the chunk's top at y = 0.
 * @param {{ fontSize: number, lineSpacing: number, columnWidth: number, isCentered: boolean }} geometry
 */
export const layOutChunk = (parsedScript, index, geometry) => {
  const start = findChunkStart(parsedScript, index);
  const end = findChunkStart(parsedScript, index + 1);
  const lines = [];
  let offset = start;
  let bottom = 0;
  while (offset < end) {
    const line = layOutLine(parsedScript, offset, end, bottom, geometry);
    lines.push(line);
    bottom = line.top + line.height;
    offset = parsedScript.text[line.end] === '\n' ? line.end + 1 : line.end;
  }

  return { index, start, end, top: 0, bottom, lines };
};

/** Moves `chunk` and its lines down by `distance`, in place, and returns it. */
export const translateChunk = (chunk, distance) => {
  chunk.top += distance;
  chunk.bottom += distance;
  chunk.lines.forEach(line => {
    line.top += distance;
  });
  return chunk;
};
