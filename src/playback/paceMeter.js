const MS_PER_MINUTE = 60_000;

// A longer interval is a pause and a longer step is a skip; neither is reading.
const MAX_INTERVAL_MS = 4000;
const MAX_STEP_WORDS = 8;

// The initial estimate has the weight of this many measured words.
const PRIOR_WORD_COUNT = 10;

/** Measures the reader's pace from cursor moves, starting from the estimate `initialWpm`. */
export const createPaceMeter = initialWpm => {
  let totalWords = PRIOR_WORD_COUNT;
  let totalMs = (PRIOR_WORD_COUNT / initialWpm) * MS_PER_MINUTE;
  let previous = { wordsRead: 0, timeMs: -Infinity };

  return {
    /** @param {number} wordsRead Words from the start of the script to the cursor. */
    recordProgress: (wordsRead, timeMs) => {
      const stepWords = wordsRead - previous.wordsRead;
      const intervalMs = timeMs - previous.timeMs;
      if (
        stepWords > 0 &&
        stepWords <= MAX_STEP_WORDS &&
        intervalMs <= MAX_INTERVAL_MS
      ) {
        totalWords += stepWords;
        totalMs += intervalMs;
      }
      previous = { wordsRead, timeMs };
    },

    getPaceWpm: () => (totalWords / totalMs) * MS_PER_MINUTE,
  };
};
