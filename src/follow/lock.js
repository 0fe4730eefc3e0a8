import { listWindowTokens } from './searchWindow.js';

const RECENT_UNIT_COUNT = 6;
const MIN_MATCH_COUNT = 3;
const MAX_GAP = 2;
const GRAM_LENGTH = 3;
export const L = { gap: 1.5, log: 2.5, base: 2 };

const toGrams = units => {
  const characters = units.flatMap(unit =>
    [...unit.text].map(text => ({ ...unit, text })),
  );
  return characters.slice(GRAM_LENGTH - 1).map((last, index) => ({
    ...last,
    text: characters
      .slice(index, index + GRAM_LENGTH)
      .map(({ text }) => text)
      .join(''),
  }));
};

export const findLockMatches = (
  { parsedScript, profile, lexicon },
  heardWords,
  cursorToken,
) => {
  const toUnits = units =>
    profile.hasReliableSpacing ? units : toGrams(units);
  const heardUnits = toUnits(
    heardWords.map(word => ({ text: word.norm })),
  ).slice(-RECENT_UNIT_COUNT);
  const heardText = heardWords.map(word => word.norm).join('');
  const countHeard = ({ words }) =>
    words.reduce(
      (sum, word) =>
        sum + (heardText.includes(word.norm) ? word.norm.length : 0),
      0,
    );
  const scriptUnits = toUnits(
    listWindowTokens(parsedScript, cursorToken).flatMap(
      ({ tokenIndex, distance }) =>
        lexicon
          .getReadings(tokenIndex)
          .reduce((best, reading) =>
            countHeard(reading) > countHeard(best) ? reading : best,
          )
          .words.map(word => ({ text: word.norm, tokenIndex, distance })),
    ),
  );
  const chains = [];
  heardUnits.forEach((heardUnit, heardIndex) => {
    scriptUnits.forEach(({ text, tokenIndex, distance }, scriptIndex) => {
      if (text !== heardUnit.text) return;
      const link = { heardIndex, scriptIndex, tokenIndex };
      for (const chain of [...chains]) {
        const heardGap = heardIndex - chain.heardIndex - 1;
        const scriptGap = scriptIndex - chain.scriptIndex - 1;
        if (
          Math.min(heardGap, scriptGap) >= 0 &&
          Math.max(heardGap, scriptGap) <= MAX_GAP
        ) {
          chains.push({
            ...link,
            count: chain.count + 1,
            score: chain.score + text.length - L.gap * (heardGap + scriptGap),
          });
        }
      }
      chains.push({
        ...link,
        count: 1,
        score: text.length - L.base - L.log * Math.log(1 + Math.abs(distance)),
      });
    });
  });
  return chains
    .filter(chain => chain.count >= MIN_MATCH_COUNT)
    .map(chain => ({
      ...chain,
      isCurrent: chain.heardIndex === heardUnits.length - 1,
    }))
    .sort((a, b) => b.score - a.score);
};
