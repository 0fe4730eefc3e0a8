import { countWords } from '../script/tokens.js';
import { createEmitter } from '../utils/emitter.js';
import { clampToRange } from '../utils/range.js';
import { CHUNK_LENGTH } from './chunkBoundaries.js';
import { findTokenAtX, getLineCenterY } from './lineGeometry.js';
import { createScriptLayout } from './scriptLayout.js';
import { computeAutoScrollSpeed } from './scrollMotion.js';

// Lines within this share of the screen height beyond each edge are mounted too,
// so that a fling or pinch does not outrun rendering.
const OVERSCAN_RATIO = 0.3;

// Auto mode averages the text this far on each side of the guide: far enough for a steady
// speed, and near enough that a list and a dense paragraph are both read at the set pace.
const PACE_RADIUS_CHARACTERS = 400;

/**
 * Tracks which lines are visible and which token is on the guide. Every `scrollY` parameter
 * is the layout's y coordinate under the guide; it is 0 initially.
 */
export const createScriptViewport = (
  parsedScript,
  initialGeometry,
  initialToken,
) => {
  const { text, tokens } = parsedScript;
  const tokenRange = { min: 0, max: tokens.count - 1 };
  const changes = createEmitter();
  let geometry = initialGeometry;
  let guideToken = initialToken;
  let layout;
  let snapshot;

  const updateVisibleLines = scrollY => {
    const overscan = geometry.height * OVERSCAN_RATIO;
    const screenTop = scrollY - geometry.guideY;
    const lines = layout.getLinesBetween(
      screenTop - overscan,
      screenTop + geometry.height + overscan,
    );
    // A line that leaves the range is dropped when the next one enters, which halves the renders.
    const hasNewLines = lines.some(line => !snapshot?.lines.includes(line));
    if (hasNewLines || lines.length === 0) {
      snapshot = { lines, geometry, scrollRange: layout.getScrollRange() };
      changes.emit();
    }
  };

  const anchorLayout = anchorY => {
    layout = createScriptLayout(parsedScript, geometry, {
      anchorToken: guideToken,
      anchorY,
    });
  };

  anchorLayout(0);
  updateVisibleLines(0);

  return {
    subscribe: changes.subscribe,
    /** Returns `{ lines, geometry, scrollRange }`; the object changes only with its contents. */
    getSnapshot: () => snapshot,
    updateVisibleLines,

    /** Breaks the lines again, keeping the guide token on the guide and `scrollY` unchanged. */
    setGeometry: (nextGeometry, scrollY) => {
      geometry = nextGeometry;
      anchorLayout(scrollY);
      updateVisibleLines(scrollY);
    },

    /**
     * Makes `tokenIndex` the guide token and returns its line, for the caller to scroll to.
     * A distant token is laid out one screen away, skipping the text in between.
     */
    setGuideToken: (tokenIndex, scrollY) => {
      guideToken = clampToRange(tokenIndex, tokenRange);
      const offsetDelta =
        tokens.starts[guideToken] - layout.getLineAtY(scrollY).start;
      const isDistant =
        Math.abs(offsetDelta) > CHUNK_LENGTH ||
        Math.abs(getLineCenterY(layout.getLineOfToken(guideToken)) - scrollY) >
          2 * geometry.height;
      if (isDistant) {
        anchorLayout(scrollY + Math.sign(offsetDelta) * geometry.height);
        updateVisibleLines(scrollY);
      }
      return layout.getLineOfToken(guideToken);
    },

    /**
     * Derives the guide token from `scrollY`, for a drag or Auto mode.
     * @returns {number | null} The new guide token, or null while it is still on the guide.
     */
    syncGuideToken: scrollY => {
      const { firstToken, endToken } = layout.getLineAtY(scrollY);
      // On a line where no token starts, such as the rest of a split word, use the previous one.
      const lineToken = Math.max(0, Math.min(firstToken, endToken - 1));
      if (guideToken >= lineToken && guideToken < endToken) {
        return null;
      }
      guideToken = lineToken;
      return guideToken;
    },

    findNextLineToken: () =>
      clampToRange(layout.getLineOfToken(guideToken).endToken, tokenRange),

    findPreviousLineToken: () => {
      const { firstToken } = layout.getLineOfToken(guideToken);
      return layout.getLineOfToken(Math.max(0, firstToken - 1)).firstToken;
    },

    /** Returns the token drawn at the screen point `{ x, y }`, or null. */
    findTokenAtPoint: ({ x, y }, scrollY) => {
      const unflippedX = geometry.isMirrored ? geometry.width - x : x;
      const unflippedY = geometry.isFlipped ? geometry.height - y : y;
      const layoutY = scrollY + unflippedY - geometry.guideY;
      const line = layout.getLineAtY(layoutY);
      if (layoutY < line.top || layoutY > line.top + line.height) {
        return null;
      }
      return findTokenAtX(
        parsedScript,
        line,
        unflippedX - geometry.columnLeft,
        geometry,
      );
    },

    getAutoScrollSpeed: (speedWpm, scrollY) => {
      const { start } = layout.getLineAtY(scrollY);
      const firstLine = layout.getLineAtOffset(
        Math.max(start - PACE_RADIUS_CHARACTERS, 0),
      );
      const lastLine = layout.getLineAtOffset(
        Math.min(start + PACE_RADIUS_CHARACTERS, text.length - 1),
      );
      const lines = layout.getLinesBetween(
        firstLine.top,
        getLineCenterY(lastLine),
      );
      const wordCount = countWords(
        parsedScript,
        firstLine.firstToken,
        lastLine.endToken,
      );
      return computeAutoScrollSpeed(speedWpm, lines, wordCount);
    },
  };
};
