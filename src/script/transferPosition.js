import { normalizeWord } from './normalize.js';
import { countWords, findTokenAtOffset, getTokenText } from './tokens.js';

const FORWARD = 1;
const BACKWARD = -1;

const ANCHOR_WORD_COUNT = 4;
const MAX_ANCHOR_OCCURRENCES = 1000;
// The search step grows by this factor, which bounds it at about 50 probes for 1 MB.
const SEARCH_GROWTH_FACTOR = 1.25;

/** Returns the offsets of `phrase` in `text`, or none if there are too many to be useful. */
const findOccurrences = (text, phrase) => {
  const offsets = [];
  let offset = text.indexOf(phrase);
  while (offset >= 0 && offsets.length < MAX_ANCHOR_OCCURRENCES) {
    offsets.push(offset);
    offset = text.indexOf(phrase, offset + phrase.length);
  }
  return offset < 0 ? offsets : [];
};

/**
 * Returns the token of `newScript` that starts the same phrase as `oldToken`, or -1.
 * A repeated phrase matches only if both scripts repeat it equally often.
 */
const matchPhrase = (oldScript, oldToken, newScript) => {
  const { text, tokens } = oldScript;
  let endToken = oldToken + 1;
  while (
    endToken < tokens.count &&
    countWords(oldScript, oldToken, endToken) < ANCHOR_WORD_COUNT
  ) {
    endToken += 1;
  }
  const phraseStart = tokens.starts[oldToken];
  const phrase = text.slice(phraseStart, tokens.ends[endToken - 1]);
  const oldOffsets = findOccurrences(text, phrase);
  const newOffsets = findOccurrences(newScript.text, phrase);
  const ordinal = oldOffsets.indexOf(phraseStart);
  return ordinal >= 0 && oldOffsets.length === newOffsets.length
    ? findTokenAtOffset(newScript, newOffsets[ordinal])
    : -1;
};

/** Returns the nearest pair of corresponding tokens in `direction`, or the scripts' edge. */
const findAnchor = (oldScript, tokenIndex, newScript, direction) => {
  let distance = 0;
  let oldToken = tokenIndex;
  while (oldToken >= 0 && oldToken < oldScript.tokens.count) {
    const newToken = matchPhrase(oldScript, oldToken, newScript);
    if (newToken >= 0) {
      return { oldToken, newToken };
    }
    distance = Math.floor(distance * SEARCH_GROWTH_FACTOR) + 1;
    oldToken = tokenIndex + direction * distance;
  }
  return direction === BACKWARD
    ? { oldToken: 0, newToken: 0 }
    : {
        oldToken: oldScript.tokens.count - 1,
        newToken: newScript.tokens.count - 1,
      };
};

/**
 * Steps from the anchor on `side` of `tokenIndex` towards it while both scripts agree.
 * Returns the last token of `newScript` visited, and whether it matches `tokenIndex`.
 */
const alignFromAnchor = (oldScript, tokenIndex, newScript, side) => {
  let { oldToken, newToken } = findAnchor(
    oldScript,
    tokenIndex,
    newScript,
    side,
  );
  while (
    newToken >= 0 &&
    newToken < newScript.tokens.count &&
    normalizeWord(getTokenText(oldScript, oldToken)) ===
      normalizeWord(getTokenText(newScript, newToken))
  ) {
    if (oldToken === tokenIndex) {
      return { newToken, isExact: true };
    }
    oldToken -= side;
    newToken -= side;
  }
  return { newToken, isExact: false };
};

/**
 * Returns the token of `newScript`, an edited version of `oldScript`, that corresponds
 * to `tokenIndex`. If that word was rewritten or removed, it is the first token of the
 * edit, so that the reader skips nothing. An unread script stays unread.
 */
export const transferPosition = (oldScript, tokenIndex, newScript) => {
  if (tokenIndex === 0 || oldScript.text === newScript.text) {
    return Math.min(tokenIndex, newScript.tokens.count - 1);
  }
  const fromAfter = alignFromAnchor(oldScript, tokenIndex, newScript, FORWARD);
  const { newToken } = fromAfter.isExact
    ? fromAfter
    : alignFromAnchor(oldScript, tokenIndex, newScript, BACKWARD);
  // With all unread text removed the script is finished, so it restarts.
  return newToken < newScript.tokens.count ? newToken : 0;
};
