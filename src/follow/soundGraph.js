import { isSentenceBoundary } from '../script/sentenceBoundary.js';
import { findBlockOfToken, getTokenText } from '../script/tokens.js';
import { memoizeBounded } from '../utils/boundedCache.js';
import { findRequiredToken } from './searchWindow.js';
import { getSoundClass } from './soundScores.js';

const CACHE_SIZE = 1024;
export const G = { maxSkip: 3, open: 1.4, ext: 1.0, credit: 0.5 };
// Bounds the recursion through consecutive tokens that have no sound.
const MAX_SILENT_TOKENS = 3;

export const createSoundGraph = (parsedScript, lexicon) => {
  const { count, isOptional } = parsedScript.tokens;
  const lastRequiredToken = isOptional.lastIndexOf(0);

  const buildChain = (tokenIndex, { sounds, words }) => {
    const spokenLength =
      tokenIndex === lastRequiredToken
        ? sounds.length
        : sounds.length * G.credit;
    let total = 0;
    const wordEnds = words.map(word => (total += word.sounds.length));
    let next = null;
    for (let length = sounds.length; length > 0; length -= 1) {
      const sound = sounds.charCodeAt(length - 1);
      const isSpoken = length >= spokenLength;
      next = {
        sound,
        soundClass: getSoundClass(sound),
        tokenIndex,
        spokenToken: isSpoken ? tokenIndex : tokenIndex - 1,
        pendingSoundCount: isSpoken ? 0 : length,
        isWordEnd: wordEnds.includes(length),
        next,
        arcs: null,
        pathIndex: 0,
      };
    }
    return next;
  };

  const getToken = memoizeBounded(tokenIndex => {
    const chains = lexicon
      .getReadings(tokenIndex)
      .map(reading => buildChain(tokenIndex, reading));
    return {
      firstNodes: chains.filter(node => node !== null),
      canBeSilent: chains.includes(null),
      isSentenceStart:
        tokenIndex === 0 ||
        isOptional[tokenIndex] !== isOptional[tokenIndex - 1] ||
        findBlockOfToken(parsedScript, tokenIndex) !==
          findBlockOfToken(parsedScript, tokenIndex - 1) ||
        isSentenceBoundary(
          getTokenText(parsedScript, tokenIndex - 1),
          getTokenText(parsedScript, tokenIndex),
        ),
    };
  }, CACHE_SIZE);

  const listFirstNodes = (tokenIndex, silentCount = 0) => {
    if (tokenIndex >= count || silentCount > MAX_SILENT_TOKENS) {
      return [];
    }
    const { firstNodes, canBeSilent } = getToken(tokenIndex);
    return [
      ...firstNodes,
      ...(canBeSilent ? listFirstNodes(tokenIndex + 1, silentCount + 1) : []),
      ...(isOptional[tokenIndex]
        ? listFirstNodes(
            findRequiredToken(parsedScript, tokenIndex),
            silentCount + 1,
          )
        : []),
    ];
  };

  const collectArcs = (node, skippedCount, arcs) => {
    const successors = node.next
      ? [node.next]
      : listFirstNodes(node.tokenIndex + 1);
    for (const target of successors) {
      arcs.push({
        target,
        cost: skippedCount === 0 ? 0 : G.open + G.ext * (skippedCount - 1),
      });
      if (skippedCount < G.maxSkip) {
        collectArcs(target, skippedCount + 1, arcs);
      }
    }
    return arcs;
  };

  const getArcs = node => {
    node.arcs ??= collectArcs(node, 0, []);
    return node.arcs;
  };

  return { getToken, getArcs };
};
