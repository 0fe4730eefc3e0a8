import { collapseWhitespace } from '../utils/whitespace.js';

/** Creates the collector that turns a parser's output into `ParsedScript.text` and `.blocks`. */
export const createBlockBuilder = () => {
  const texts = [];
  const starts = [];
  const ends = [];
  const kinds = [];
  const levels = [];
  const markerLengths = [];
  const hasGapBefore = [];
  const sourceOffsets = [];
  let nextStart = 0;
  let isGapPending = false;

  /** Records a blank line before the next block. */
  const addGap = () => {
    isGapPending = texts.length > 0;
  };

  /** Appends a block, unless its `text` is blank. `sourceOffset` is its offset in the body. */
  const addBlock = ({ text, sourceOffset, kind, level = 0, marker = '' }) => {
    const content = collapseWhitespace(text);
    if (content === '') {
      return;
    }
    const end = nextStart + marker.length + content.length;
    texts.push(marker + content);
    starts.push(nextStart);
    ends.push(end);
    kinds.push(kind);
    levels.push(level);
    markerLengths.push(marker.length);
    hasGapBefore.push(isGapPending ? 1 : 0);
    sourceOffsets.push(sourceOffset);
    nextStart = end + 1;
    isGapPending = false;
  };

  const buildBlocks = () => ({
    text: texts.join('\n'),
    blocks: {
      count: texts.length,
      starts: new Int32Array(starts),
      ends: new Int32Array(ends),
      kinds: new Uint8Array(kinds),
      levels: new Uint8Array(levels),
      markerLengths: new Uint8Array(markerLengths),
      hasGapBefore: new Uint8Array(hasGapBefore),
      sourceOffsets: new Int32Array(sourceOffsets),
    },
  });

  return { addGap, addBlock, buildBlocks };
};
