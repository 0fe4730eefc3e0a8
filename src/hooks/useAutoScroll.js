import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSessionValue } from './useSessionValue.js';

// After a longer stall the text continues from where it was instead of jumping.
const MAX_FRAME_MS = 250;

/** Scrolls at the session's speed while Auto mode runs, and calls `onFinished` at the end. */
export const useAutoScroll = (playback, scroll, onFinished) => {
  const { viewport, scrollY, scrollRange, scrollOwner } = scroll;
  const isRunning = useSessionValue(
    playback,
    session => session.state === 'running',
  );
  const speedWpm = useSessionValue(playback, session => session.speedWpm);
  const motion = useSharedValue({ dpPerSecond: 0, lineHeight: 0 });
  // The distance that would have been scrolled since the last line reached the guide.
  const overrun = useSharedValue(0);

  const advanceFrame = useCallback(
    ({ timeSincePreviousFrame }) => {
      'worklet';
      if (scrollOwner.get() !== 'playback' || !timeSincePreviousFrame) {
        return;
      }
      const { dpPerSecond, lineHeight } = motion.get();
      const distance =
        (dpPerSecond * Math.min(timeSincePreviousFrame, MAX_FRAME_MS)) / 1000;
      const { max } = scrollRange.get();
      if (scrollY.get() < max) {
        scrollY.set(Math.min(scrollY.get() + distance, max));
        overrun.set(0);
        return;
      }
      // The last line stays on the guide for the time it takes to read.
      overrun.set(overrun.get() + distance);
      if (overrun.get() >= lineHeight) {
        overrun.set(0);
        scheduleOnRN(onFinished);
      }
    },
    [scrollY, scrollRange, scrollOwner, motion, overrun, onFinished],
  );
  const frameCallback = useFrameCallback(advanceFrame, false);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const updateMotion = () => {
      const { fontSize, lineSpacing } = viewport.getSnapshot().geometry;
      motion.set({
        dpPerSecond: viewport.getAutoScrollSpeed(speedWpm, scrollY.get()),
        lineHeight: fontSize * lineSpacing,
      });
    };
    updateMotion();
    return viewport.subscribe(updateMotion);
  }, [isRunning, speedWpm, viewport, scrollY, motion]);

  useEffect(() => {
    frameCallback.setActive(isRunning);
  }, [frameCallback, isRunning]);
};
