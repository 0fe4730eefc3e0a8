import { countWords } from '../script/tokens.js';

/** The size of the search window, in tokens from the cursor. */
export const WINDOW = { behind: 10, ahead: 60 };

/** Creates the functions that select the tokens to search in `parsedScript`. */
export const createSearchWindow = parsedScript => {
  const { count, isOptional } = parsedScript.tokens;
  // The most recently scanned run of optional tokens; a code block can be very long.
  let optionalRun = { start: 0, end: 0 };

  /** Returns the first token from `start` on that is not optional, or `tokens.count`. */
  const findRequiredToken = start => {
    if (!isOptional[start]) {
      return start;
    }
    if (start < optionalRun.start || start >= optionalRun.end) {
      const end = isOptional.indexOf(0, start);
      optionalRun = { start, end: end < 0 ? count : end };
    }
    return optionalRun.end;
  };

  /**
   * Lists the window around `cursorToken` as `{ tokenIndex, distance }`, in script order.
   * `distance` is the number of words skipped to reach the token, and negative for a token
   * already read. Optional tokens count toward neither the distance nor the window's size.
   */
  const listTokens = cursorToken => {
    const windowTokens = [];
    let tokenIndex = Math.max(0, cursorToken - WINDOW.behind);
    for (; tokenIndex <= cursorToken; tokenIndex += 1) {
      const distance = -countWords(parsedScript, tokenIndex, cursorToken + 1);
      windowTokens.push({ tokenIndex, distance });
    }

    let distance = 0;
    let requiredCount = 0;
    while (tokenIndex < count && requiredCount < WINDOW.ahead) {
      windowTokens.push({ tokenIndex, distance });
      if (!isOptional[tokenIndex]) {
        distance += countWords(parsedScript, tokenIndex, tokenIndex + 1);
        requiredCount += 1;
      }
      tokenIndex += 1;
      if (tokenIndex > cursorToken + WINDOW.ahead) {
        tokenIndex = findRequiredToken(tokenIndex);
      }
    }
    return windowTokens;
  };

  return { findRequiredToken, listTokens };
};
