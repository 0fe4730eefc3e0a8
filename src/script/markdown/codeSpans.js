import { matchAt } from './scanning.js';

const BACKTICK_RUNS = /`+/g;
const BACKTICK_RUN = /`+/y;
// Some keyboards make a backtick easier to type than an apostrophe: "it`s".
const APOSTROPHE = /^[a-z]`[a-z]$/i;

/** Maps the offset of each backtick run to that of the next run of the same length. */
const pairBacktickRuns = source => {
  const nextOffsets = new Map();
  const lastOffsetByLength = new Map();
  for (const { 0: run, index } of source.matchAll(BACKTICK_RUNS)) {
    if (lastOffsetByLength.has(run.length)) {
      nextOffsets.set(lastOffsetByLength.get(run.length), index);
    }
    lastOffsetByLength.set(run.length, index);
  }
  return nextOffsets;
};

/**
 * Creates a function that returns `{ text, end }` for the backtick run at an offset of
 * `source`: the content of the code span that it opens, or else the run itself.
 */
export const createCodeSpanMatcher = source => {
  let closingOffsets = null;

  return offset => {
    closingOffsets ??= pairBacktickRuns(source);
    const [run] = matchAt(BACKTICK_RUN, source, offset);
    const contentStart = offset + run.length;
    const contentEnd = closingOffsets.get(offset);
    if (!contentEnd || APOSTROPHE.test(source.slice(offset - 1, offset + 2))) {
      return { text: run, end: contentStart };
    }
    return {
      text: source.slice(contentStart, contentEnd),
      end: contentEnd + run.length,
    };
  };
};
