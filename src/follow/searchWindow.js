/** The search window, in tokens from the cursor. */
export const WINDOW = { behind: 10, ahead: 60 };

/** Returns the first token from `tokenIndex` on that is not optional, or `tokens.count`. */
export const findRequiredToken = ({ tokens }, tokenIndex) => {
  const index = tokens.isOptional.indexOf(0, tokenIndex);
  return index < 0 ? tokens.count : index;
};

/**
 * Lists the window around `cursorToken` as `{ tokenIndex, distance }`, in script order.
 * `distance` is 0 for the next token to read and negative behind it. Optional tokens
 * ahead add no distance, so a long cue or code block cannot fill the window.
 */
export const listWindowTokens = (parsedScript, cursorToken) => {
  const { count, isOptional } = parsedScript.tokens;
  const windowTokens = [];
  let tokenIndex = Math.max(0, cursorToken - WINDOW.behind);
  let distance = tokenIndex - cursorToken - 1;
  while (tokenIndex < count && distance < WINDOW.ahead) {
    windowTokens.push({ tokenIndex, distance });
    if (distance < 0 || !isOptional[tokenIndex]) {
      distance += 1;
    }
    tokenIndex += 1;
    if (tokenIndex > cursorToken + WINDOW.ahead) {
      tokenIndex = findRequiredToken(parsedScript, tokenIndex);
    }
  }
  return windowTokens;
};
