import { countWords } from '../script/tokens.js';

const MAX_MISHEARD_WORDS = 2;
// Speech this many times longer than the remaining words is an ad-lib, not those words.
const MAX_LENGTH_RATIO = 2.5;

/** Returns the last required token, or the last token when every token is optional. */
export const findFinalToken = ({ tokens }) => {
  const index = tokens.isOptional.lastIndexOf(0);
  return index < 0 ? tokens.count - 1 : index;
};

/**
 * Returns whether the speech after the cursor of the alignment `state` has the length of
 * the script's last words. No later word can confirm those, so length is the only evidence.
 */
export const isMisheardEnding = (
  { parsedScript, lexicon, searchWindow, finalToken },
  state,
) => {
  const nextToken = searchWindow.findRequiredToken(state.cursorToken + 1);
  const countRemainingWords = start =>
    countWords(parsedScript, start, finalToken + 1);
  if (
    nextToken > finalToken ||
    countRemainingWords(nextToken) > MAX_MISHEARD_WORDS
  ) {
    return false;
  }

  let expectedLength = 0;
  let minLength = 0;
  for (let index = nextToken; index <= finalToken; index += 1) {
    const { length } = lexicon.getReadings(index)[0].sounds;
    const isInLastWord = countRemainingWords(index) <= 1;
    expectedLength += length;
    minLength += isInLastWord ? length / 2 : length;
  }
  return (
    state.pendingSoundCount >= minLength &&
    state.pendingSoundCount <= MAX_LENGTH_RATIO * expectedLength
  );
};
