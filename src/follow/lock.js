const RECENT_UNIT_COUNT = 6;
const MIN_MATCH_COUNT = 3;
const MAX_GAP = 2;
const GRAM_LENGTH = 3;

// A match scores one point for each letter, less these costs.
const LOCK_COSTS = { gap: 1.5, perLogWord: 2.5 };

/** Converts word units to character 3-grams, each with the token of its last character. */
const buildGrams = wordUnits => {
  const grams = [];
  let text = '';
  for (const { text: word, token } of wordUnits) {
    for (const character of word) {
      text = (text + character).slice(-GRAM_LENGTH);
      grams.push({ text, token });
    }
  }
  return grams.slice(GRAM_LENGTH - 1);
};

/** Returns the reading with the most letters in `heardText`, less the words not in it. */
const selectReading = (readings, heardText) => {
  const scoreReading = ({ words }) =>
    words.reduce(
      (sum, { norm }) => sum + (heardText.includes(norm) ? norm.length : -1),
      0,
    );
  return readings.reduce((best, reading) =>
    scoreReading(reading) > scoreReading(best) ? reading : best,
  );
};

/**
 * Returns the best scores of the chains of 1, 2, and 3 or more matched units that end at
 * `scriptIndex`, without that unit's own letters.
 * @param {Map[]} previousRows For each earlier heard unit, its scores by script index.
 */
const scoreChains = (previousRows, scriptIndex, distance) => {
  const scores = new Array(MIN_MATCH_COUNT).fill(-Infinity);
  scores[0] = -LOCK_COSTS.perLogWord * Math.log(1 + Math.abs(distance));
  for (let heardGap = 0; heardGap <= MAX_GAP; heardGap += 1) {
    for (let scriptGap = 0; scriptGap <= MAX_GAP; scriptGap += 1) {
      const gapCost = LOCK_COSTS.gap * (heardGap + scriptGap);
      const previousScores = previousRows
        .at(-1 - heardGap)
        ?.get(scriptIndex - 1 - scriptGap);
      previousScores?.forEach((score, index) => {
        const nextIndex = Math.min(index + 1, MIN_MATCH_COUNT - 1);
        scores[nextIndex] = Math.max(scores[nextIndex], score - gapCost);
      });
    }
  }
  return scores;
};

const matchUnits = (heardUnits, scriptUnits) => {
  const rows = [];
  const matches = [];
  for (const heardUnit of heardUnits) {
    const row = new Map();
    scriptUnits.forEach(({ text, token }, scriptIndex) => {
      if (text !== heardUnit.text) {
        return;
      }
      const scores = scoreChains(rows, scriptIndex, token.distance).map(
        score => score + text.length,
      );
      row.set(scriptIndex, scores);
      if (scores.at(-1) > -Infinity) {
        matches.push({
          tokenIndex: token.tokenIndex,
          score: scores.at(-1),
          includesLastWord: heardUnit === heardUnits.at(-1),
        });
      }
    });
    rows.push(row);
  }
  return matches;
};

/**
 * Applies the rule that takes the follower out of rest: 3 of the last 6 heard words occur
 * in order in the window around `cursorToken`, with gaps of at most 2. Languages without
 * reliable spacing use character 3-grams instead of words.
 *
 * @returns {{ tokenIndex: number, score: number, includesLastWord: boolean }[]} The last
 *   token of each match, the one with the most evidence for its distance first.
 */
export const findLockMatches = (context, heardWords, cursorToken) => {
  const { parsedScript, profile, lexicon, searchWindow } = context;
  const buildUnits = wordUnits =>
    profile.hasReliableSpacing ? wordUnits : buildGrams(wordUnits);
  const recentWords = heardWords.slice(-(RECENT_UNIT_COUNT + GRAM_LENGTH));
  const heardText = recentWords.map(word => word.norm).join('');
  const heardUnits = buildUnits(
    recentWords.map(word => ({ text: word.norm })),
  ).slice(-RECENT_UNIT_COUNT);

  const wordUnits = searchWindow.listTokens(cursorToken).flatMap(token => {
    const { words } = selectReading(
      lexicon.getReadings(token.tokenIndex),
      heardText,
    );
    return words.map(word => ({ text: word.norm, token }));
  });
  // A cue or heading that the reader passes over is not a gap.
  const requiredUnits = wordUnits.filter(
    ({ token }) => !parsedScript.tokens.isOptional[token.tokenIndex],
  );
  const variants =
    requiredUnits.length < wordUnits.length
      ? [wordUnits, requiredUnits]
      : [wordUnits];
  return variants
    .flatMap(variant => matchUnits(heardUnits, buildUnits(variant)))
    .sort((left, right) => right.score - left.score);
};
