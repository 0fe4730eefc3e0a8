/**
 * Returns a memoized `computeValue(key)`. The cache is cleared when it reaches
 * `maxSize` entries, so its memory use is bounded.
 */
export const memoizeBounded = (computeValue, maxSize) => {
  const cache = new Map();
  return key => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size >= maxSize) {
        cache.clear();
      }
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
};
