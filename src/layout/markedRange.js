import { findFirstTokenFrom } from '../script/tokens.js';
import { findLastIndexAtMost } from '../utils/binarySearch.js';

/**
 * Returns the text range from the first unread token through the next word to say.
 * Cues are not usually spoken, so the range extends over them to the word that follows.
 */
export const findMarkedRange = (parsedScript, cursorToken) => {
  const { text, tokens, cues } = parsedScript;
  let tokenIndex = cursorToken + 1;
  while (tokenIndex < tokens.count) {
    const cueEnd =
      cues.ends[findLastIndexAtMost(cues.starts, tokens.starts[tokenIndex])] ??
      0;
    if (tokens.starts[tokenIndex] >= cueEnd) {
      break;
    }
    tokenIndex = findFirstTokenFrom(parsedScript, cueEnd);
  }
  return {
    start: cursorToken < 0 ? 0 : tokens.starts[cursorToken + 1] ?? text.length,
    end: tokens.ends[tokenIndex] ?? text.length,
  };
};
