import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isSameGeometry } from '../layout/geometry.js';
import { getLineCenterY } from '../layout/lineGeometry.js';
import { createScriptViewport } from '../layout/scriptViewport.js';
import { planGlide, SCROLL_DURATION_MS } from '../layout/scrollMotion.js';

// The UI thread reports the scroll position to JavaScript once per this many dp.
const REPORT_STEP = 8;

// Scrolling is the app's function rather than decoration, so it ignores reduced motion.
const SEEK_TIMING = {
  duration: SCROLL_DURATION_MS,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};
const GLIDE_TIMING = {
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/**
 * Owns the scroll position, which is animated on the UI thread, and keeps the viewport's
 * lines and the session's cursor in step with it.
 *
 * `scrollOwner` is 'drag' during a drag and its momentum, 'seek' during a move to a chosen
 * token, and otherwise 'playback', when Voice or Auto mode may scroll.
 */
export const useScriptScroll = (playback, parsedScript, geometry) => {
  const [viewport] = useState(() =>
    createScriptViewport(
      parsedScript,
      geometry,
      playback.getSession().cursorToken + 1,
    ),
  );
  const scrollY = useSharedValue(0);
  const scrollRange = useSharedValue(viewport.getSnapshot().scrollRange);
  const scrollOwner = useSharedValue('playback');

  const moveCursorToGuide = useCallback(
    y => {
      const guideToken = viewport.syncGuideToken(y);
      if (guideToken !== null) {
        playback.setCursor(guideToken - 1);
      }
    },
    [viewport, playback],
  );

  const handleScroll = useCallback(
    (y, owner, stepCount) => {
      viewport.updateVisibleLines(y);
      const isAutoScrolling =
        owner === 'playback' && playback.getSession().state === 'running';
      // A fast fling would move the cursor, and so render the marked word, on every frame.
      const isSlowDrag = owner === 'drag' && stepCount === 1;
      if (isAutoScrolling || isSlowDrag) {
        moveCursorToGuide(y);
      }
    },
    [viewport, playback, moveCursorToGuide],
  );

  useAnimatedReaction(
    () => Math.round(scrollY.get() / REPORT_STEP),
    (step, previousStep) => {
      const stepCount = Math.abs(step - (previousStep ?? 0));
      if (stepCount > 0) {
        scheduleOnRN(handleScroll, scrollY.get(), scrollOwner.get(), stepCount);
      }
    },
    [handleScroll],
  );

  const scroll = useMemo(
    () => ({
      viewport,
      scrollY,
      scrollRange,
      scrollOwner,

      applyGeometry: nextGeometry => {
        if (isSameGeometry(nextGeometry, viewport.getSnapshot().geometry)) {
          return;
        }
        // A running animation's target belongs to the previous layout.
        if (scrollOwner.get() !== 'drag') {
          cancelAnimation(scrollY);
          scrollOwner.set('playback');
        }
        viewport.setGeometry(nextGeometry, scrollY.get());
      },

      /** Makes `tokenIndex` the next token to read, and centres its line on the guide. */
      seekToToken: tokenIndex => {
        const line = viewport.setGuideToken(tokenIndex, scrollY.get());
        scrollOwner.set('seek');
        scrollY.set(
          withTiming(getLineCenterY(line), SEEK_TIMING, isFinished => {
            if (isFinished) {
              scrollOwner.set('playback');
            }
          }),
        );
        playback.seekCursor(tokenIndex - 1);
      },

      glideToSpokenToken: tokenIndex => {
        const y = scrollY.get();
        const glide = planGlide(
          viewport.setGuideToken(tokenIndex, y),
          tokenIndex,
          y,
        );
        if (glide) {
          scrollOwner.set('playback');
          scrollY.set(
            withTiming(glide.targetY, {
              ...GLIDE_TIMING,
              duration: glide.durationMs,
            }),
          );
        }
      },

      completeDrag: y => {
        moveCursorToGuide(y);
        playback.seekCursor(playback.getSession().cursorToken);
      },
    }),
    [viewport, playback, scrollY, scrollRange, scrollOwner, moveCursorToGuide],
  );

  useEffect(
    () =>
      viewport.subscribe(() =>
        scrollRange.set(viewport.getSnapshot().scrollRange),
      ),
    [viewport, scrollRange],
  );

  useLayoutEffect(() => scroll.applyGeometry(geometry), [scroll, geometry]);

  return scroll;
};
