import {
  CHUNK_LENGTH,
  countChunks,
  findChunkStart,
} from './chunkBoundaries.js';
import { layOutChunk, translateChunk } from './chunkLayout.js';
import { getLineCenterY } from './lineGeometry.js';

// More text than the largest screen shows at the smallest font size.
const MAX_CACHED_CHUNKS = 24;

const findChunkIndex = (parsedScript, offset) => {
  const index = Math.min(
    Math.floor(offset / CHUNK_LENGTH),
    countChunks(parsedScript) - 1,
  );
  return offset < findChunkStart(parsedScript, index) ? index - 1 : index;
};

const findLineAtOffset = (chunk, offset) =>
  chunk.lines.findLast(line => line.start <= offset);

/**
 * Creates a lazy layout in which the line of `anchorToken` is centred at `anchorY`. Chunks
 * are laid out outward from it on demand, so the cost is independent of the script's length.
 */
export const createScriptLayout = (
  parsedScript,
  geometry,
  { anchorToken, anchorY },
) => {
  const { tokens } = parsedScript;
  const lastChunkIndex = countChunks(parsedScript) - 1;
  const anchorOffset = tokens.starts[anchorToken];
  const anchorChunk = layOutChunk(
    parsedScript,
    findChunkIndex(parsedScript, anchorOffset),
    geometry,
  );
  const anchorLine = findLineAtOffset(anchorChunk, anchorOffset);

  // Consecutive chunks, in text order.
  let chunks = [
    translateChunk(anchorChunk, anchorY - getLineCenterY(anchorLine)),
  ];

  const prependChunksWhile = isNeeded => {
    while (chunks[0].index > 0 && isNeeded(chunks[0])) {
      const chunk = layOutChunk(parsedScript, chunks[0].index - 1, geometry);
      translateChunk(chunk, chunks[0].top - chunk.bottom);
      chunks = [chunk, ...chunks].slice(0, MAX_CACHED_CHUNKS);
    }
  };

  const appendChunksWhile = isNeeded => {
    while (chunks.at(-1).index < lastChunkIndex && isNeeded(chunks.at(-1))) {
      const chunk = layOutChunk(
        parsedScript,
        chunks.at(-1).index + 1,
        geometry,
      );
      translateChunk(chunk, chunks.at(-1).bottom);
      chunks = [...chunks, chunk].slice(-MAX_CACHED_CHUNKS);
    }
  };

  const layOutRange = (top, bottom) => {
    prependChunksWhile(firstChunk => top < firstChunk.top);
    appendChunksWhile(lastChunk => bottom >= lastChunk.bottom);
  };

  /** Lays out every chunk up to `offset`; create a new layout for a distant one. */
  const getLineAtOffset = offset => {
    prependChunksWhile(firstChunk => offset < firstChunk.start);
    appendChunksWhile(lastChunk => offset >= lastChunk.end);
    return findLineAtOffset(
      chunks.find(chunk => offset < chunk.end),
      offset,
    );
  };

  return {
    getLineAtOffset,
    getLineOfToken: tokenIndex => getLineAtOffset(tokens.starts[tokenIndex]),

    /** Returns the line at `y`. The gap between two paragraphs belongs to the line below it. */
    getLineAtY: y => {
      layOutRange(y, y);
      const { lines } = chunks.find(chunk => y < chunk.bottom) ?? chunks.at(-1);
      return lines.find(line => y < line.top + line.height) ?? lines.at(-1);
    },

    getLinesBetween: (top, bottom) => {
      layOutRange(top, bottom);
      return chunks
        .filter(chunk => chunk.bottom > top && chunk.top < bottom)
        .flatMap(chunk =>
          chunk.lines.filter(
            line => line.top + line.height > top && line.top < bottom,
          ),
        );
    },

    /** Returns the centres of the first and last lines; a bound is infinite until it is laid out. */
    getScrollRange: () => ({
      min:
        chunks[0].index === 0 ? getLineCenterY(chunks[0].lines[0]) : -Infinity,
      max:
        chunks.at(-1).index === lastChunkIndex
          ? getLineCenterY(chunks.at(-1).lines.at(-1))
          : Infinity,
    }),
  };
};
