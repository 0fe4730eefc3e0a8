import { findLastIndexAtMost } from '../utils/binarySearch.js';
import { WINDOW } from './searchWindow.js';

/** A token's key is this many sounds, starting at the token's first sound. */
export const KEY_LENGTH = 6;

const HASH_MODULUS = 16_777_213;
const HASH_MULTIPLIER = 61;
const BUCKET_COUNT = 16_384;
// A slice ends at either limit. A token costs far more the first time its text occurs.
const SLICE_LIMITS = { durationMs: 2, tokenCount: 2000 };
const MAX_RESULTS_PER_DIRECTION = 3;
const MAX_PROBES_PER_DIRECTION = 64;

const hashKey = sounds => {
  let hash = 0;
  for (let index = 0; index < KEY_LENGTH; index += 1) {
    hash = (hash * HASH_MULTIPLIER + sounds.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
};

/** A frequent key says little about the position, so only its nearest token is tried. */
const selectResults = nearestFirst =>
  nearestFirst.length > MAX_RESULTS_PER_DIRECTION
    ? nearestFirst.slice(0, 1)
    : nearestFirst;

/**
 * Creates a hash index from keys to tokens, which is built incrementally.
 *
 * - `buildSlice()` indexes the next tokens and returns whether the index is complete.
 * - `findTokens(key, cursorToken)` returns the nearest indexed tokens with `key` on
 *   each side of the window around `cursorToken`.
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
    const deadlineMs = performance.now() + SLICE_LIMITS.durationMs;
    const endToken = Math.min(
      tokens.count,
      nextToken + SLICE_LIMITS.tokenCount,
    );
    while (nextToken < endToken && performance.now() < deadlineMs) {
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
    const behindEnd =
      findLastIndexAtMost(bucket, cursorToken - WINDOW.behind - 1) + 1;
    const aheadStart =
      findLastIndexAtMost(bucket, cursorToken + WINDOW.ahead) + 1;
    const behind = bucket.slice(
      Math.max(0, behindEnd - MAX_PROBES_PER_DIRECTION),
      behindEnd,
    );
    const ahead = bucket.slice(
      aheadStart,
      aheadStart + MAX_PROBES_PER_DIRECTION,
    );
    const hasKey = tokenIndex => hashes[tokenIndex] === hash;
    return [
      ...selectResults(behind.reverse().filter(hasKey)),
      ...selectResults(ahead.filter(hasKey)),
    ];
  };

  return { buildSlice, findTokens };
};
