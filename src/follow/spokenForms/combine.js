// Bounds the work for tokens such as "1.2.3-4/5", whose combinations grow exponentially.
const MAX_READING_COUNT = 24;

/**
 * Returns the distinct phrases that take one alternative from each list of
 * `alternativeLists`, in order. The first phrase takes every first alternative.
 */
export const combineAlternatives = (...alternativeLists) =>
  alternativeLists.reduce(
    (phrases, alternatives) => {
      const combined = phrases.flatMap(phrase =>
        alternatives.map(alternative => `${phrase} ${alternative}`.trim()),
      );
      return [...new Set(combined)].slice(0, MAX_READING_COUNT);
    },
    [''],
  );
