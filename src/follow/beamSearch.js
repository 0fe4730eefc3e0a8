import { createSoundScorer, getMatchScore } from './soundScores.js';

const COSTS = {
  // A heard sound that the script does not have.
  insertion: 1.4,
  // A heard word that ends inside a script word.
  splitWord: 1,
};
// A path is dropped when it falls this far below the best path or below its own start.
const BEAM = { belowBest: 20, belowEntry: 1.5 };

/**
 * One alignment of the recent speech with the script.
 *
 * @typedef {object} Path
 * @property {SoundNode} node The last script sound that it reached.
 * @property {number} score
 * @property {Entry} entry Where it joined the script.
 */

/** Adds a path to `paths`, which keeps only the best one for each node. */
const addPath = (paths, node, score, entry) => {
  // `pathIndex` replaces a Map lookup in the innermost loop. A stale value fails the comparison.
  const existing = paths[node.pathIndex];
  if (existing === undefined || existing.node !== node) {
    node.pathIndex = paths.length;
    paths.push({ node, score, entry });
  } else if (score > existing.score) {
    existing.score = score;
    existing.entry = entry;
  }
};

/**
 * Creates a Viterbi beam search over `graph`. The returned function aligns the `sounds` of
 * one heard word, both by continuing `previousPaths` and by starting a path at each of
 * `pathStarts`. It returns the paths that stay within the beam of `bestScore`.
 */
export const createBeamSearch = (graph, profile) => {
  const getSubstitutionScores = createSoundScorer(profile);

  // Indexed loops, because iterators are several times slower without a JIT.
  const consumeSound = (paths, sound, minScore) => {
    const matchScore = getMatchScore(sound);
    const substitutionScores = getSubstitutionScores(sound);
    const nextPaths = [];
    for (let pathIndex = 0; pathIndex < paths.length; pathIndex += 1) {
      const { node, score, entry } = paths[pathIndex];
      const threshold = Math.max(minScore, entry.score - BEAM.belowEntry);
      if (score - COSTS.insertion > threshold) {
        addPath(nextPaths, node, score - COSTS.insertion, entry);
      }
      const arcs = graph.getArcs(node);
      for (let arcIndex = 0; arcIndex < arcs.length; arcIndex += 1) {
        const { target, cost } = arcs[arcIndex];
        const gain =
          target.sound === sound
            ? matchScore
            : substitutionScores[target.soundClass];
        // A deletion is considered only before a sound that matches.
        if ((cost === 0 || gain > 0) && score + gain - cost > threshold) {
          addPath(nextPaths, target, score + gain - cost, entry);
        }
      }
    }
    return nextPaths;
  };

  const startPaths = (paths, pathStarts, sound) => {
    const matchScore = getMatchScore(sound);
    const substitutionScores = getSubstitutionScores(sound);
    pathStarts.forEach(({ firstNodes, entry }) => {
      for (let index = 0; index < firstNodes.length; index += 1) {
        const node = firstNodes[index];
        const gain =
          node.sound === sound
            ? matchScore
            : substitutionScores[node.soundClass];
        // Only a token's usual reading may start with a wrong sound; numbers have many others.
        if (index === 0 || gain > 0) {
          addPath(paths, node, entry.score + gain, entry);
        }
      }
    });
  };

  return (previousPaths, pathStarts, sounds, bestScore) => {
    const minScore = bestScore - BEAM.belowBest;
    let paths = consumeSound(previousPaths, sounds.charCodeAt(0), minScore);
    startPaths(paths, pathStarts, sounds.charCodeAt(0));
    for (let index = 1; index < sounds.length; index += 1) {
      paths = consumeSound(paths, sounds.charCodeAt(index), minScore);
    }
    if (profile.hasReliableSpacing) {
      paths.forEach(path => {
        path.score -= path.node.isWordEnd ? 0 : COSTS.splitWord;
      });
    }
    return paths;
  };
};
