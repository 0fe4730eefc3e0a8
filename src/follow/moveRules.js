import { findSentenceStart } from '../script/sentences.js';
import { countWords } from '../script/tokens.js';

/** The lead that the best path needs over every other explanation of the speech. */
export const MARGIN = {
  base: -1,
  perLogWordMoved: 1.5,
  perLogWordUnmatched: 1.5,
};

/** How much speech a path must cover, in the weighted words of `getWordWeight`. */
export const COVERAGE = {
  perLogWordMoved: 0.68,
  max: 3,
  retake: 4,
  // Speech that starts inside an earlier sentence is more often a quotation.
  midSentenceRetake: 7.5,
};

const SOUNDS_PER_WORD = 4;
// The first words of a retake may be misheard.
const MAX_RETAKE_START_WORDS = 2;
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

  const hasNewEvidence = score > state.bestScore;
  if (!hasNewEvidence || (wordsMoved > 0 && score <= state.minAdvanceScore)) {
    return false;
  }
  if (
    coverage <= Math.min(COVERAGE.max, COVERAGE.perLogWordMoved * logDistance)
  ) {
    return false;
  }

  const offScriptScore =
    Math.max(state.offScriptScoreAtMatch, entry.offScriptScore) +
    MARGIN.base +
    getOffScriptMargin(state.pendingSoundCount);
  const rivalScore =
    coverage < MAX_AMBIGUOUS_WORDS
      ? findRivalScore(candidate, state.cursorToken)
      : -Infinity;
  if (
    score - Math.max(offScriptScore, rivalScore) <=
    MARGIN.perLogWordMoved * logDistance
  ) {
    return false;
  }

  const isBehindWindow = !isInWindow && wordsMoved < 0;
  return (
    !isBehindWindow ||
    (followRetakes && isRetake(parsedScript, entry, coverage))
  );
};
