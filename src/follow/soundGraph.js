import { isWrittenSentenceStart } from '../script/sentences.js';
import { memoizeBounded } from '../utils/boundedCache.js';
import { getDeletionCost, getSoundClass } from './soundScores.js';

// The cost of a run of deleted sounds, besides that of each sound, and its maximum length.
const DELETION_RUN_COST = 0.7;
const MAX_DELETION_COUNT = 3;
// A token counts as spoken once this share of its sounds was heard.
const SPOKEN_SHARE = 0.3;
// Bounds the recursion through consecutive tokens that need no sound.
const MAX_SILENT_TOKENS = 3;
const CACHE_SIZE = 1024;

/**
 * One sound of one reading of a token.
 *
 * @typedef {object} SoundNode
 * @property {number} sound A character code.
 * @property {number} soundClass
 * @property {number} tokenIndex
 * @property {number} cursorToken The last token spoken when this sound was heard.
 * @property {number} pendingSoundCount The sounds after `cursorToken`, up to this one.
 * @property {boolean} isWordEnd
 * @property {SoundNode|null} next The next sound of the same reading.
 * @property {Array|null} arcs The cached result of `getArcs`.
 * @property {number} pathIndex Working storage of the beam search.
 */

/** Returns the first SoundNode of a linked list for `reading`, or null if it is silent. */
const buildNodes = ({ sounds, words }, tokenIndex, spokenShare) => {
  const wordEnds = [];
  words.forEach(word =>
    wordEnds.push((wordEnds.at(-1) ?? 0) + word.sounds.length),
  );

  let next = null;
  for (let length = sounds.length; length > 0; length -= 1) {
    const sound = sounds.charCodeAt(length - 1);
    const isSpoken = length >= spokenShare * sounds.length;
    next = {
      sound,
      soundClass: getSoundClass(sound),
      tokenIndex,
      cursorToken: isSpoken ? tokenIndex : tokenIndex - 1,
      pendingSoundCount: isSpoken ? 0 : length,
      isWordEnd: wordEnds.includes(length),
      next,
      arcs: null,
      pathIndex: 0,
    };
  }
  return next;
};

/** Creates the graph of every way to say the script. Only the parts in use are built. */
export const createSoundGraph = ({
  parsedScript,
  lexicon,
  searchWindow,
  finalToken,
}) => {
  const { count, isOptional } = parsedScript.tokens;

  const isOptionalBoundary = tokenIndex =>
    isOptional[tokenIndex] !== isOptional[tokenIndex - 1];

  /** Returns `{ firstNodes, canBeSilent, isSentenceStart }` for a token. */
  const getToken = memoizeBounded(tokenIndex => {
    // The final token ends playback, so it must be heard to its end.
    const spokenShare = tokenIndex === finalToken ? 1 : SPOKEN_SHARE;
    const firstNodes = lexicon
      .getReadings(tokenIndex)
      .map(reading => buildNodes(reading, tokenIndex, spokenShare));
    return {
      firstNodes: firstNodes.filter(node => node !== null),
      canBeSilent: firstNodes.includes(null),
      isSentenceStart:
        isOptionalBoundary(tokenIndex) ||
        isWrittenSentenceStart(parsedScript, tokenIndex),
    };
  }, CACHE_SIZE);

  /** Lists the sounds that can come first when `tokenIndex` is the next token. */
  const listFirstNodes = (tokenIndex, silentCount) => {
    if (tokenIndex >= count || silentCount > MAX_SILENT_TOKENS) {
      return [];
    }
    const { firstNodes, canBeSilent } = getToken(tokenIndex);
    const alternativeToken = canBeSilent
      ? tokenIndex + 1
      : searchWindow.findRequiredToken(tokenIndex);
    return alternativeToken === tokenIndex
      ? firstNodes
      : [...firstNodes, ...listFirstNodes(alternativeToken, silentCount + 1)];
  };

  const collectArcs = (arcs, node, deletionCount, deletionCost) => {
    // A deletion next to a cue would let one stray sound carry the cursor across the cue.
    const maxCount =
      !node.next && isOptionalBoundary(node.tokenIndex + 1)
        ? 0
        : MAX_DELETION_COUNT;
    if (deletionCount > maxCount) {
      return;
    }
    const targets = node.next
      ? [node.next]
      : listFirstNodes(node.tokenIndex + 1, 0);
    const cost = deletionCount === 0 ? 0 : DELETION_RUN_COST + deletionCost;
    targets.forEach(target => {
      arcs.push({ target, cost });
      if (deletionCount < maxCount) {
        const nextCost = deletionCost + getDeletionCost(target.sound);
        collectArcs(arcs, target, deletionCount + 1, nextCost);
      }
    });
  };

  /** Returns the sounds that can be heard after `node`, as `{ target, cost }`. */
  const getArcs = node => {
    if (node.arcs === null) {
      node.arcs = [];
      collectArcs(node.arcs, node, 0, 0);
    }
    return node.arcs;
  };

  return { getToken, getArcs };
};
