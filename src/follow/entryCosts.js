/** What it costs a path to join the script, by what the reader must have done. */
const ENTRY_COSTS = {
  // Continued with the next word.
  resume: 3,
  // Kept reading while the recognizer got the words wrong.
  misheardPerLogWord: 0.8,
  // Said recent words again.
  repeat: 7,
  // Skipped words within the window.
  skip: 5.5,
  skipPerLogWord: 1.2,
  // Went to a token outside the window.
  distant: 14,
  // Readers who skip or repeat usually do so from the start of a sentence.
  sentenceStartDiscount: 3,
};

// Unmatched speech longer than this is off-script talk rather than misheard reading.
const MAX_MISHEARD_SOUNDS = 28;
// A low estimate, because recognizers also drop sounds.
const SOUNDS_PER_MISHEARD_WORD = 2.3;

/**
 * Returns the cost of starting a path at a token.
 * @param {number} distance As in the search window, or Infinity outside it.
 * @param {number} pendingSoundCount The sounds heard since the cursor.
 */
export const getEntryCost = (distance, isSentenceStart, pendingSoundCount) => {
  const { resume, misheardPerLogWord, repeat, skip, skipPerLogWord, distant } =
    ENTRY_COSTS;
  const discount = isSentenceStart ? ENTRY_COSTS.sentenceStartDiscount : 0;
  if (distance === 0) {
    return resume;
  }
  if (distance < 0) {
    return repeat - discount;
  }
  if (distance === Infinity) {
    return distant - discount;
  }

  const skipCost = skip + skipPerLogWord * Math.log(distance) - discount;
  const mayBeMisheard =
    pendingSoundCount < MAX_MISHEARD_SOUNDS &&
    pendingSoundCount >= distance * SOUNDS_PER_MISHEARD_WORD;
  return mayBeMisheard
    ? Math.min(skipCost, resume + misheardPerLogWord * Math.log(1 + distance))
    : skipCost;
};
