import { countWords } from '../script/tokens.js';
import { createBeamSearch } from './beamSearch.js';
import { WINDOW, listWindowTokens } from './searchWindow.js';
import { createSoundGraph } from './soundGraph.js';

export const A = {
  leave: 3,
  resume: 3,
  pace: 1.5,
  paceCost: 1.5,
  back: 8,
  skip: 7,
  log: 1.6,
  sentence: 3,
  far: 16,
  margin: 4,
  farMargin: 5,
  farLog: 1.5,
  near: 3,
  gain: 0,
  backMargin: 4,
  retakeWords: 5,
  retakeMid: 9,
  lead: 0,
};

const findBestPath = paths =>
  paths.reduce(
    (best, path) => (path.score > best.score ? path : best),
    paths[0],
  );

export const createAligner = ({
  parsedScript,
  profile,
  lexicon,
  followRetakes,
}) => {
  const graph = createSoundGraph(parsedScript, lexicon);
  const extendPaths = createBeamSearch(graph, profile);

  const createState = cursorToken => ({
    paths: [],
    offScriptScore: 0,
    bestScore: 0,
    cursorToken,
    pendingSoundCount: 0,
    isMatch: false,
  });

  const getCost = (state, distance, isSentenceStart) => {
    if (distance === 0) return A.resume;
    const bonus = isSentenceStart ? A.sentence : 0;
    if (distance === Infinity) return A.far - bonus;
    if (distance < 0) return A.back - bonus;
    const skip = A.skip + A.log * Math.log(distance) - bonus;
    return distance <= (A.pace * state.pendingSoundCount) / 3.5
      ? Math.min(skip, A.resume + A.paceCost * Math.log(1 + distance))
      : skip;
  };

  const isAccepted = (state, best, paths, windowTokens, sounds) => {
    const { spokenToken, tokenIndex } = best.node;
    if (best.score <= state.offScriptScore + A.lead) return false;
    if (best.score <= state.bestScore + A.gain) return false;
    const distance = windowTokens.find(
      token => token.tokenIndex === tokenIndex,
    )?.distance;
    if (distance >= -1 && distance < A.near + sounds.length / 4) return true;
    const rivalScore = paths.reduce(
      (score, path) =>
        Math.abs(path.node.tokenIndex - tokenIndex) > 3 &&
        path.entry !== best.entry
          ? Math.max(score, path.score)
          : score,
      state.anchorScore ?? 0,
    );
    const lead = best.score - rivalScore;
    if (distance !== undefined)
      return lead > (distance < 0 ? A.backMargin : A.margin);
    const wordCount = countWords(
      parsedScript,
      best.entry.tokenIndex,
      spokenToken + 1,
    );
    if (wordCount < 4 || lead < A.farMargin) return false;
    if (
      best.score - (state.anchorScore ?? 0) <
      A.farMargin +
        A.farLog *
          Math.log(Math.abs(tokenIndex - state.cursorToken) / WINDOW.ahead)
    )
      return false;
    return (
      tokenIndex > state.cursorToken ||
      (followRetakes &&
        wordCount >= (best.entry.isSentenceStart ? A.retakeWords : A.retakeMid))
    );
  };

  const alignWord = (state, sounds, distantTokens) => {
    const windowTokens = listWindowTokens(parsedScript, state.cursorToken);
    const entries = [
      ...windowTokens,
      ...distantTokens.map(tokenIndex => ({ tokenIndex, distance: Infinity })),
    ].map(({ tokenIndex, distance }) => {
      const { firstNodes, isSentenceStart } = graph.getToken(tokenIndex);
      return {
        tokenIndex,
        firstNodes,
        isSentenceStart,
        base: state.offScriptScore,
        score: state.offScriptScore - getCost(state, distance, isSentenceStart),
      };
    });
    const paths = extendPaths(state.paths, entries, sounds, state.bestScore);
    const best = findBestPath(paths);
    const isMatch =
      best !== undefined &&
      isAccepted(
        {
          ...state,
          anchorScore: Math.max(state.anchorScore ?? 0, best.entry.base),
        },
        best,
        paths,
        windowTokens,
        sounds,
      );
    const bestScore = Math.max(state.offScriptScore, best?.score ?? 0);
    const offScriptScore = Math.max(state.offScriptScore, bestScore - A.leave);
    return {
      paths,
      bestScore,
      offScriptScore,
      anchorScore: isMatch ? offScriptScore : state.anchorScore,
      isMatch,
      cursorToken: isMatch ? best.node.spokenToken : state.cursorToken,
      pendingSoundCount: isMatch
        ? best.node.pendingSoundCount
        : state.pendingSoundCount + sounds.length,
    };
  };

  return { createState, alignWord };
};
