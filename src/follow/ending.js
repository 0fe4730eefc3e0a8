import { countWords } from '../script/tokens.js';

// Too few words for the lock, and no later word can confirm them.
const MAX_ENDING_WORDS = 2;
// Speech this many times longer than the remaining words is an ad-lib, not those words.
const MAX_LENGTH_RATIO = 2.5;

/** Returns the last required token, or the last token when every token is optional. */
export const findFinalToken = ({ tokens }) => {
  const index = tokens.isOptional.lastIndexOf(0);
  return index < 0 ? tokens.count - 1 : index;
};

/**
 * Lists the tokens after `cursorToken` as `{ sounds, isInLastWord }`.
 * The list is empty when more than MAX_ENDING_WORDS remain.
 */
const listEndingTokens = (context, cursorToken) => {
  const { parsedScript, lexicon, searchWindow, finalToken } = context;
  const countRemainingWords = start =>
    countWords(parsedScript, start, finalToken + 1);
  const nextToken = searchWindow.findRequiredToken(cursorToken + 1);
  if (countRemainingWords(nextToken) > MAX_ENDING_WORDS) {
    return [];
  }
  const endingTokens = [];
  for (let index = nextToken; index <= finalToken; index += 1) {
    endingTokens.push({
      sounds: lexicon.getReadings(index)[0].sounds,
      isInLastWord: countRemainingWords(index) <= 1,
    });
  }
  return endingTokens;
};

const joinSounds = items => items.map(item => item.sounds).join('');

/** Returns whether `heardWords` end with the few words that remain after `cursorToken`. */
export const isEndingRecognized = (context, cursorToken, heardWords) => {
  const expectedSounds = joinSounds(listEndingTokens(context, cursorToken));
  return (
    expectedSounds !== '' && joinSounds(heardWords).endsWith(expectedSounds)
  );
};

/** Returns whether the unmatched speech of an AlignmentState is as long as the few remaining words. */
export const isEndingMisheard = (
  context,
  { cursorToken, pendingSoundCount },
) => {
  const endingTokens = listEndingTokens(context, cursorToken);
  const expectedLength = joinSounds(endingTokens).length;
  const lastWordLength = joinSounds(
    endingTokens.filter(token => token.isInLastWord),
  ).length;
  return (
    expectedLength > 0 &&
    pendingSoundCount >= expectedLength - lastWordLength / 2 &&
    pendingSoundCount <= MAX_LENGTH_RATIO * expectedLength
  );
};
