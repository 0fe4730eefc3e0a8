import { memoizeBounded } from '../utils/boundedCache.js';
import { spellToken } from './spokenForms/spellToken.js';

const CACHE_SIZE = 4096;
// A token can be as long as the script; only this many characters of it are pronounced.
const MAX_TOKEN_LENGTH = 48;

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu;
const DIGIT = /[0-9０-９]/;
// A symbol that stands alone is not a token, so it is read with the adjacent one.
const PRECEDING_CURRENCY = /^[$€£¥₩] \d/;
const FOLLOWING_SYMBOL = /^ [%$€£&+=°]/;

/** Splits `text` at white space, hyphens and other punctuation. */
export const splitWords = text => text.match(WORD) ?? [];

const getSpokenText = ({ text, tokens }, tokenIndex) => {
  const start = tokens.starts[tokenIndex];
  const end = Math.min(tokens.ends[tokenIndex], start + MAX_TOKEN_LENGTH);
  const nextStart = tokens.starts[tokenIndex + 1] ?? text.length;
  const hasCurrency =
    start >= 2 && PRECEDING_CURRENCY.test(text.slice(start - 2, start + 1));
  const hasSymbol =
    nextStart >= end + 2 && FOLLOWING_SYMBOL.test(text.slice(end, end + 2));
  return text.slice(hasCurrency ? start - 2 : start, hasSymbol ? end + 2 : end);
};

/**
 * Creates the cached pronunciations for `parsedScript` in the language of `profile`.
 * A Word is `{ norm, sounds }`.
 *
 * - `getReadings(tokenIndex)` returns each way to say the token as `{ words, sounds }`,
 *   the most usual first.
 * - `getHeardWords(text)` returns the Words for one word of recognizer output.
 */
export const createLexicon = (parsedScript, profile) => {
  const getWord = memoizeBounded(
    text => ({
      norm: profile.normalizeWord(text),
      sounds: profile.foldSounds(text),
    }),
    CACHE_SIZE,
  );

  const buildReading = phrase => {
    const words = splitWords(phrase).map(getWord);
    return { words, sounds: words.map(word => word.sounds).join('') };
  };

  const getTextReadings = memoizeBounded(
    text => spellToken(text, profile.spokenForms).map(buildReading),
    CACHE_SIZE,
  );

  const getReadings = tokenIndex =>
    getTextReadings(getSpokenText(parsedScript, tokenIndex));

  // The Korean model writes some numerals as digits.
  const getHeardWords = text => {
    const boundedText = text.slice(0, MAX_TOKEN_LENGTH);
    const words = DIGIT.test(boundedText)
      ? getTextReadings(boundedText)[0].words
      : [getWord(boundedText)];
    return words.filter(word => word.sounds !== '');
  };

  return { getReadings, getHeardWords };
};
