import { findSentenceStart } from '../script/sentences.js';
import { countWords } from '../script/tokens.js';
import { WINDOW } from './searchWindow.js';

/** The lead that the best path needs over every other explanation of the speech. */
const MARGIN = {
  base: -1,
  perLogWordMoved: 1.5,
  perLogWordUnmatched: 1.5,
};

/** How much speech a path must cover, in the weighted words of `getWordWeight`. */
const COVERAGE = {
  perLogWordMoved: 0.68,
  max: 3,
  retake: 3.5,
  // Speech that starts inside an earlier sentence is more often a quotation.
  midSentenceRetake: 7,
};

// The lead for a move that the cursor cannot undo, per word heard and at most.
const IRREVERSIBLE_MARGIN = { perWord: 2, max: 16 };

const SOUNDS_PER_WORD = 4;
// The first words of a retake may be misheard.
const MAX_RETAKE_START_WORDS = 3;
/** Tokens this close to each other count as the same position. */
export const SAME_POSITION_TOKENS = 3;
// Passages that are still tied after this many words are copies, and any of them will do.
const MAX_AMBIGUOUS_WORDS = 14;

/** Returns 1 for a full-length word and less for a short one, since short words are common. */
export const getWordWeight = sounds =>
  Math.min(1, sounds.length / SOUNDS_PER_WORD);

/** Returns the extra evidence that a move needs after `pendingSoundCount` unmatched sounds. */
export const getOffScriptMargin = pendingSoundCount =>
  MARGIN.perLogWordUnmatched *
  Math.log(1 + pendingSoundCount / SOUNDS_PER_WORD);

/** Within the window only a nearer position competes, so a refrain stays at its nearest copy. */
const findRivalScore = ({ bestPath, paths, isInWindow }, cursorToken) => {
  const { tokenIndex } = bestPath.node;
  const maxDistance = isInWindow
    ? Math.abs(tokenIndex - cursorToken) + SAME_POSITION_TOKENS
    : Infinity;
  const isRival = ({ node }) =>
    Math.abs(node.tokenIndex - tokenIndex) > SAME_POSITION_TOKENS &&
    Math.abs(node.tokenIndex - cursorToken) <= maxDistance;
  return paths.reduce(
    (score, path) => (path.score > score && isRival(path) ? path.score : score),
    -Infinity,
  );
};

const isRetake = (parsedScript, { tokenIndex }, coverage) => {
  const sentenceStart = findSentenceStart(parsedScript, tokenIndex);
  const isFromStart =
    countWords(parsedScript, sentenceStart, tokenIndex) <=
    MAX_RETAKE_START_WORDS;
  return (
    coverage >= (isFromStart ? COVERAGE.retake : COVERAGE.midSentenceRetake)
  );
};

/** Off-script talk gathers weak evidence by chance, so a long move needs a close match. */
const getIrreversibleMargin = (state, { bestPath, coverage }) => {
  if (bestPath.node.cursorToken - state.cursorToken <= WINDOW.behind) {
    return 0;
  }
  const wordsSinceMatch = 1 + state.pendingSoundCount / SOUNDS_PER_WORD;
  const { perWord, max } = IRREVERSIBLE_MARGIN;
  return Math.min(max, perWord * Math.min(coverage, wordsSinceMatch));
};

const hasLeadOverOffScript = (state, candidate, margin) => {
  const { score, entry } = candidate.bestPath;
  const offScriptScore =
    Math.max(state.offScriptScoreAtMatch, entry.offScriptScore) +
    MARGIN.base +
    getOffScriptMargin(state.pendingSoundCount);
  return (
    score - offScriptScore >
    Math.max(margin, getIrreversibleMargin(state, candidate))
  );
};

const hasLeadOverRivals = (state, candidate, margin) =>
  candidate.coverage >= MAX_AMBIGUOUS_WORDS ||
  candidate.bestPath.score - findRivalScore(candidate, state.cursorToken) >
    margin;

/**
 * Returns whether there is enough evidence to move the cursor of `state` to the best path.
 * @param {{ bestPath: Path, paths: Path[], isInWindow: boolean, coverage: number }} candidate
 */
export const isMoveJustified = (
  { parsedScript, followRetakes },
  state,
  candidate,
) => {
  const { bestPath, isInWindow, coverage } = candidate;
  const { node, score, entry } = bestPath;
  const wordsMoved = countWords(
    parsedScript,
    state.cursorToken + 1,
    node.cursorToken + 1,
  );
  const logDistance = Math.log(Math.max(1, Math.abs(wordsMoved)));
  const margin = MARGIN.perLogWordMoved * logDistance;
  const minCoverage = Math.min(
    COVERAGE.max,
    COVERAGE.perLogWordMoved * logDistance,
  );
  // The word itself must add evidence.
  const minScore = Math.max(
    state.bestScore,
    wordsMoved > 0 ? state.minAdvanceScore : 0,
  );
  const isBehindWindow = !isInWindow && wordsMoved < 0;

  return (
    score > minScore &&
    coverage > minCoverage &&
    hasLeadOverOffScript(state, candidate, margin) &&
    hasLeadOverRivals(state, candidate, margin) &&
    (!isBehindWindow ||
      (followRetakes && isRetake(parsedScript, entry, coverage)))
  );
};
