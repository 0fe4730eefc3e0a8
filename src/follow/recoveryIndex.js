import { findLastIndexAtMost } from '../utils/binarySearch.js';

/** A token's key is this many sounds, starting at the token's first sound. */
export const KEY_LENGTH = 6;

const HASH_MODULUS = 16_777_213;
const HASH_MULTIPLIER = 61;
const BUCKET_COUNT = 16_384;
// Bounds a slice by characters because the cost of pronouncing a token grows with its length.
const SLICE_LENGTH = 200;
const MAX_RESULTS_PER_DIRECTION = 4;
const MAX_PROBES_PER_DIRECTION = 64;

const hashKey = sounds => {
  let hash = 0;
  for (let index = 0; index < KEY_LENGTH; index += 1) {
    hash = (hash * HASH_MULTIPLIER + sounds.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
};

/**
 * Creates a hash index from keys to tokens, which is built incrementally.
 *
 * - `buildSlice()` indexes the next tokens and returns whether the index is complete.
 * - `findTokens(key, cursorToken)` returns the nearest indexed tokens with `key` on
 *   each side of `cursorToken`.
 */
export const createRecoveryIndex = ({ tokens }, lexicon) => {
  // Each bucket lists token indexes in ascending order.
  const buckets = new Map();
  const hashes = new Int32Array(tokens.count);
  // The tokens that were read but whose keys are still too short.
  const incompleteKeys = [];
  let nextToken = 0;

  const insertToken = ({ tokenIndex, sounds }) => {
    hashes[tokenIndex] = hashKey(sounds);
    const bucketIndex = hashes[tokenIndex] % BUCKET_COUNT;
    if (buckets.has(bucketIndex)) {
      buckets.get(bucketIndex).push(tokenIndex);
    } else {
      buckets.set(bucketIndex, [tokenIndex]);
    }
  };

  const buildSlice = () => {
    const endOffset = tokens.starts[nextToken] + SLICE_LENGTH;
    while (nextToken < tokens.count && tokens.starts[nextToken] < endOffset) {
      const { sounds } = lexicon.getReadings(nextToken)[0];
      if (sounds !== '') {
        incompleteKeys.push({ tokenIndex: nextToken, sounds: '' });
      }
      incompleteKeys.forEach(key => {
        key.sounds += sounds;
      });
      while (incompleteKeys[0]?.sounds.length >= KEY_LENGTH) {
        insertToken(incompleteKeys.shift());
      }
      nextToken += 1;
    }
    return nextToken === tokens.count;
  };

  const findTokens = (key, cursorToken) => {
    const hash = hashKey(key);
    const bucket = buckets.get(hash % BUCKET_COUNT) ?? [];
    const split = findLastIndexAtMost(bucket, cursorToken) + 1;
    const hasKey = tokenIndex => hashes[tokenIndex] === hash;
    const behind = bucket.slice(
      Math.max(0, split - MAX_PROBES_PER_DIRECTION),
      split,
    );
    const ahead = bucket.slice(split, split + MAX_PROBES_PER_DIRECTION);
    return [
      ...behind.filter(hasKey).slice(-MAX_RESULTS_PER_DIRECTION),
      ...ahead.filter(hasKey).slice(0, MAX_RESULTS_PER_DIRECTION),
    ];
  };

  return { buildSlice, findTokens };
};
