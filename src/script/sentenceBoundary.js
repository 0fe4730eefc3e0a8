// Only this many characters on each side of a boundary are examined.
const CONTEXT_LENGTH = 16;

const CLOSING_PUNCTUATION = new Set('"\'”’»)]}）」』】');
const TERMINATORS = new Set('.!?…‼⁉。｡．！？');

// Abbreviations that precede a name or an example, in English, Spanish and Portuguese.
const ABBREVIATION =
  /(?:^|[^\p{L}\p{N}.])(?:mr|mrs|ms|mx|dr|dra|prof|profa|sr|sra|sres|srta|st|sta|mt|av|rev|gov|capt|sgt|lt|lic|ing|eng|exmo|exma|vs|cf|ej|approx|aprox|e\.g|i\.e|p\.ej|p\.ex|ee)\.$/iu;
// Abbreviations that precede a number. Several are also ordinary words.
const NUMBER_ABBREVIATION =
  /(?:^|[^\p{L}\p{N}])(?:no|nos|núm|art|cap|ch|fig|p|pp|pág|vol|tel|jan|feb|mar|apr|aug|sep|sept|oct|nov|dec)\.$/iu;
// "J." and "U.S.", but not the pronoun in "So did I."
const INITIALS = /(?:^|[^\p{L}\p{N}])(?!I\.$)(?:\p{Lu}\.)+$/u;
// These occur both inside a sentence and at its end.
const AMBIGUOUS_END = /(?:\.\.|…|\b(?:etc|inc|ltd|jr|uu|[ap]\.m)\.)$/i;

const LOWER_CASE_START = /^[^\p{L}\p{N}]*\p{Ll}(?!\p{Lu})/u;
const DIGIT_START = /^\d/;
// The quotative particle continues the sentence: 「行こう。」と言った。
const JAPANESE_QUOTATIVE_START = /^[とっ]/;

/** Returns whether the first word of `text` is in lower case; "iPhone" is not. */
export const startsInLowerCase = text =>
  LOWER_CASE_START.test(text.slice(0, CONTEXT_LENGTH));

/** Returns whether a sentence ends between `precedingText` and `followingText`. */
export const isSentenceBoundary = (precedingText, followingText) => {
  let end = precedingText.length;
  while (CLOSING_PUNCTUATION.has(precedingText[end - 1])) {
    end -= 1;
  }
  if (!TERMINATORS.has(precedingText[end - 1])) {
    return false;
  }

  const before = precedingText.slice(Math.max(0, end - CONTEXT_LENGTH), end);
  if (end < precedingText.length) {
    return !(
      startsInLowerCase(followingText) ||
      JAPANESE_QUOTATIVE_START.test(followingText)
    );
  }
  if (AMBIGUOUS_END.test(before)) {
    return !startsInLowerCase(followingText);
  }
  return !(
    ABBREVIATION.test(before) ||
    INITIALS.test(before) ||
    (DIGIT_START.test(followingText) && NUMBER_ABBREVIATION.test(before))
  );
};
