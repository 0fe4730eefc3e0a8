/**
 * The evidence that one heard sound gives for one script sound. Every score and cost of
 * the follower is in this unit: roughly a log-likelihood ratio against off-script speech.
 */
const SOUND_SCORES = {
  sameConsonant: 1.9,
  sameVowel: 1.2,
  nearConsonant: 0.4,
  // One side is a kanji, which may or may not be pronounced like the other side.
  unknown: -0.2,
  mismatch: -1.4,
};
const DELETION_COSTS = { consonant: 0.7, vowel: 0.2 };

const VOWELS = 'aeiouOU';
const VOWEL_CODES = new Set([...VOWELS].map(vowel => vowel.charCodeAt(0)));
// All sounds outside ASCII share one class.
const UNKNOWN_CLASS = 128;

/** Returns the index of the character code `sound` in a row of `createSoundScorer`. */
export const getSoundClass = sound => Math.min(sound, UNKNOWN_CLASS);

const isVowel = sound => VOWEL_CODES.has(sound);

/** Returns the score for hearing exactly the script's `sound`. */
export const getMatchScore = sound =>
  isVowel(sound) ? SOUND_SCORES.sameVowel : SOUND_SCORES.sameConsonant;

/** Returns the cost of a script `sound` that was not heard. Speakers often drop vowels. */
export const getDeletionCost = sound =>
  isVowel(sound) ? DELETION_COSTS.vowel : DELETION_COSTS.consonant;

const buildRow = (soundClass, { nearSounds, otherVowelScore }) => {
  const row = new Array(UNKNOWN_CLASS + 1).fill(SOUND_SCORES.unknown);
  if (soundClass === UNKNOWN_CLASS) {
    return row;
  }
  row.fill(SOUND_SCORES.mismatch, 0, UNKNOWN_CLASS);
  const letter = String.fromCharCode(soundClass);
  const groups = [VOWELS, ...nearSounds].filter(group =>
    group.includes(letter),
  );
  for (const nearLetter of groups.join('')) {
    row[nearLetter.charCodeAt(0)] = isVowel(soundClass)
      ? otherVowelScore
      : SOUND_SCORES.nearConsonant;
  }
  return row;
};

/**
 * Returns `getSubstitutionScores(sound)`: the scores, by sound class, for hearing `sound`
 * where the script has a different one.
 */
export const createSoundScorer = profile => {
  const rows = [];
  return sound => {
    const soundClass = getSoundClass(sound);
    rows[soundClass] ??= buildRow(soundClass, profile);
    return rows[soundClass];
  };
};
