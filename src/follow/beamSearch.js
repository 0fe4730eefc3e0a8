import { createSoundScorer, getMatchScore } from './soundScores.js';

export const B = { ins: 1.4, beam: 24, slack: 1.5, mid: 0.7 };

const addPath = (paths, node, score, entry) => {
  const existing = paths[node.pathIndex];
  if (existing === undefined || existing.node !== node) {
    node.pathIndex = paths.length;
    paths.push({ node, score, entry });
  } else if (score > existing.score) {
    existing.score = score;
    existing.entry = entry;
  }
};

export const createBeamSearch = (graph, profile) => {
  const getSubstitutionScores = createSoundScorer(profile.nearSounds);

  const consumeSound = (paths, sound, minScore) => {
    const matchScore = getMatchScore(sound);
    const substitutionScores = getSubstitutionScores(sound);
    const nextPaths = [];
    for (let pathIndex = 0; pathIndex < paths.length; pathIndex += 1) {
      const { node, score, entry } = paths[pathIndex];
      const threshold = Math.max(minScore, entry.score - B.slack);
      if (score - B.ins > threshold) {
        addPath(nextPaths, node, score - B.ins, entry);
      }
      const arcs = node.arcs ?? graph.getArcs(node);
      for (let arcIndex = 0; arcIndex < arcs.length; arcIndex += 1) {
        const { target, cost } = arcs[arcIndex];
        const gain =
          target.sound === sound
            ? matchScore
            : substitutionScores[target.soundClass];
        if ((cost === 0 || gain > 0) && score + gain - cost > threshold) {
          addPath(nextPaths, target, score + gain - cost, entry);
        }
      }
    }
    return nextPaths;
  };

  const startPaths = (paths, entries, sound) => {
    const matchScore = getMatchScore(sound);
    const substitutionScores = getSubstitutionScores(sound);
    entries.forEach(entry => {
      entry.firstNodes.forEach(node => {
        const gain =
          node.sound === sound
            ? matchScore
            : substitutionScores[node.soundClass];
        if (gain > -B.slack) {
          addPath(paths, node, entry.score + gain, entry);
        }
      });
    });
  };

  return (previousPaths, entries, sounds, bestScore) => {
    let paths = previousPaths;
    for (let index = 0; index < sounds.length; index += 1) {
      const sound = sounds.charCodeAt(index);
      paths = consumeSound(paths, sound, bestScore - B.beam);
      if (index === 0) {
        startPaths(paths, entries, sound);
      }
    }
    if (profile.hasReliableSpacing) {
      paths.forEach(path => {
        path.score -= path.node.isWordEnd ? 0 : B.mid;
      });
    }
    return paths;
  };
};
