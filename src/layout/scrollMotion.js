import { getLineCenterY } from './lineGeometry.js';

/** A token that the view moves to is on the guide after this time. */
export const SCROLL_DURATION_MS = 300;

// Longer than the usual interval between two recognized words, so the next glide
// starts before this one ends.
const MAX_GLIDE_DURATION_MS = 900;

// How far, in line heights, the guide travels through a line while the line is read.
const LINE_TRAVEL_RATIO = 0.7;

/** Returns the Auto mode speed in dp per second, for consecutive `lines` of `wordCount` words. */
export const computeAutoScrollSpeed = (speedWpm, lines, wordCount) => {
  const lastLine = lines.at(-1);
  const averageLineHeight =
    (lastLine.top + lastLine.height - lines[0].top) / lines.length;
  const wordsPerLine = Math.max(1, wordCount) / lines.length;
  return ((speedWpm / 60) * averageLineHeight) / wordsPerLine;
};

/**
 * Plans the constant-speed move from `scrollY` to a spoken token. The token's line reaches
 * the guide within SCROLL_DURATION_MS, and the view continues at that speed to the token's
 * share of the line, so the text moves with each word instead of once a line.
 * @returns {{ targetY: number, durationMs: number } | null} Null when the view stays still.
 */
export const planGlide = (line, tokenIndex, scrollY) => {
  const readFraction =
    (tokenIndex - line.firstToken + 0.5) / (line.endToken - line.firstToken);
  const targetY =
    getLineCenterY(line) +
    (readFraction - 0.5) * LINE_TRAVEL_RATIO * line.height;
  const distanceToLine =
    Math.abs(getLineCenterY(line) - scrollY) - line.height / 2;

  if (distanceToLine <= 0) {
    return targetY > scrollY
      ? { targetY, durationMs: MAX_GLIDE_DURATION_MS }
      : null;
  }
  const durationMs =
    (SCROLL_DURATION_MS * Math.abs(targetY - scrollY)) / distanceToLine;
  return { targetY, durationMs: Math.min(durationMs, MAX_GLIDE_DURATION_MS) };
};
