import { createBeamSearch } from './beamSearch.js';
import { getEntryCost } from './entryCosts.js';
import { getWordWeight, isMoveJustified } from './moveRules.js';
import { WINDOW } from './searchWindow.js';
import { createSoundGraph } from './soundGraph.js';

/** The cost of leaving the script, which readers mostly do between sentences. */
const EXIT_COSTS = { sentenceEnd: 3, midSentence: 4.5 };
// The evidence needed to advance after a sentence or a pause, where ad-libs and repeats start.
const BOUNDARY_EVIDENCE = 3.5;
// A path with this much evidence is a longer match than the lock asks for.
const LONG_MATCH = { evidence: 17, coverage: 4 };

/**
 * The alignment after a heard word. It is immutable, so a revised hypothesis can
 * continue from any earlier word.
 *
 * @typedef {object} AlignmentState
 * @property {Path[]} paths
 * @property {number} offScriptScore The score if the reader is not reading the script now.
 * @property {number} bestScore The highest of all path scores and `offScriptScore`.
 * @property {number} heardWordCount The sum of `getWordWeight` over all heard words.
 * @property {number} cursorToken
 * @property {number} pendingSoundCount The sounds heard after `cursorToken`.
 * @property {number} offScriptScoreAtMatch `offScriptScore` at the last match.
 * @property {number} minAdvanceScore The score that a path must exceed to advance the cursor.
 * @property {boolean} isMatch Whether the word set `cursorToken`.
 * @property {boolean} isLongMatch
 */

/**
 * A token at which a path can join the script. `offScriptScore` and `heardWordCount`
 * are the state's values at that moment. It must not refer to a SoundNode: nodes link forward,
 * so a long-lived path would retain every node since its entry.
 *
 * @typedef {{ tokenIndex, score, offScriptScore, heardWordCount }} Entry
 */

/** Returns the AlignmentState at `cursorToken` before any speech. */
export const createInitialState = cursorToken => ({
  paths: [],
  offScriptScore: 0,
  bestScore: 0,
  heardWordCount: 0,
  cursorToken,
  pendingSoundCount: 0,
  offScriptScoreAtMatch: 0,
  minAdvanceScore: 0,
  isMatch: false,
  isLongMatch: false,
});

/** Returns the AlignmentState after a pause in the speech. */
export const applyPause = state => ({
  ...state,
  minAdvanceScore: Math.max(
    state.minAdvanceScore,
    state.bestScore + BOUNDARY_EVIDENCE,
  ),
});

const findBestPath = paths =>
  paths.reduce(
    (best, path) => (path.score > best.score ? path : best),
    paths[0],
  );

/**
 * Returns `alignWord(state, sounds, findDistantTokens)`, which computes the AlignmentState
 * after one heard word. Distant tokens are searched only when nothing in the window fits.
 */
export const createAligner = context => {
  const { parsedScript, profile, searchWindow, finalToken } = context;
  const graph = createSoundGraph(context);
  const extendPaths = createBeamSearch(graph, profile);

  const isSentenceEnd = tokenIndex =>
    tokenIndex + 1 >= parsedScript.tokens.count ||
    graph.getToken(tokenIndex + 1).isSentenceStart;

  const createPathStart = (state, tokenIndex, distance) => {
    const { offScriptScore, heardWordCount, pendingSoundCount } = state;
    const { firstNodes, isSentenceStart } = graph.getToken(tokenIndex);
    const score =
      offScriptScore -
      getEntryCost(distance, isSentenceStart, pendingSoundCount);
    return {
      firstNodes,
      entry: { tokenIndex, score, offScriptScore, heardWordCount },
    };
  };

  const getOffScriptScore = (state, bestScore, cursorToken) => {
    const exitCost = isSentenceEnd(cursorToken)
      ? EXIT_COSTS.sentenceEnd
      : EXIT_COSTS.midSentence;
    return Math.max(state.offScriptScore, bestScore - exitCost);
  };

  const getMinAdvanceScore = (cursorToken, score) => {
    if (isSentenceEnd(cursorToken)) {
      return score + BOUNDARY_EVIDENCE;
    }
    // The final token ends playback, so the speech since the cursor must fit it on balance.
    return cursorToken + 1 === finalToken ? score : 0;
  };

  const holdCursor = (state, bestScore, sounds) => ({
    ...state,
    offScriptScore: getOffScriptScore(state, bestScore, state.cursorToken),
    bestScore: Math.max(state.offScriptScore, bestScore),
    pendingSoundCount: state.pendingSoundCount + sounds.length,
    isMatch: false,
    isLongMatch: false,
  });

  const moveCursor = (state, { node, score, entry }, coverage) => {
    const offScriptScore = getOffScriptScore(state, score, node.cursorToken);
    return {
      ...state,
      offScriptScore,
      bestScore: score,
      cursorToken: node.cursorToken,
      pendingSoundCount: node.pendingSoundCount,
      offScriptScoreAtMatch: offScriptScore,
      minAdvanceScore: getMinAdvanceScore(node.cursorToken, score),
      isMatch: true,
      isLongMatch:
        score - entry.score >= LONG_MATCH.evidence &&
        coverage >= LONG_MATCH.coverage,
    };
  };

  const evaluatePaths = (state, sounds, paths, lastWindowToken) => {
    const heardWordCount = state.heardWordCount + getWordWeight(sounds);
    const nextState = { ...state, paths, heardWordCount };
    if (paths.length === 0) {
      return holdCursor(nextState, -Infinity, sounds);
    }

    const bestPath = findBestPath(paths);
    const coverage = heardWordCount - bestPath.entry.heardWordCount;
    const isInWindow =
      bestPath.node.cursorToken >= state.cursorToken - WINDOW.behind &&
      bestPath.node.cursorToken <= lastWindowToken;
    return isMoveJustified(context, state, {
      bestPath,
      paths,
      isInWindow,
      coverage,
    })
      ? moveCursor(nextState, bestPath, coverage)
      : holdCursor(nextState, bestPath.score, sounds);
  };

  return (state, sounds, findDistantTokens) => {
    const windowTokens = searchWindow.listTokens(state.cursorToken);
    const lastWindowToken = windowTokens.at(-1)?.tokenIndex;
    const pathStarts = windowTokens.map(token =>
      createPathStart(state, token.tokenIndex, token.distance),
    );
    const paths = extendPaths(state.paths, pathStarts, sounds, state.bestScore);
    const windowState = evaluatePaths(state, sounds, paths, lastWindowToken);
    if (windowState.isMatch) {
      return windowState;
    }

    const distantStarts = findDistantTokens().map(tokenIndex =>
      createPathStart(state, tokenIndex, Infinity),
    );
    const distantPaths = extendPaths(
      [],
      distantStarts,
      sounds,
      state.bestScore,
    );
    return evaluatePaths(
      state,
      sounds,
      paths.concat(distantPaths),
      lastWindowToken,
    );
  };
};
