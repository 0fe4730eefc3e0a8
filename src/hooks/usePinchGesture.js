import { startTransition, useLayoutEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SETTING_RANGES } from '../constants/settings.js';

const { min: MIN_FONT_SIZE, max: MAX_FONT_SIZE } =
  SETTING_RANGES.defaultFontSize;

// Breaking lines on every frame drops frames. The view scales the text to `liveFontSize`
// on every frame, and the lines are broken again at most once per this interval.
const RELAYOUT_INTERVAL_MS = 300;

/** Returns the pinch gesture and the font size it currently shows. `saveFontSize` runs when it ends. */
export const usePinchGesture = (scroll, geometry, saveFontSize) => {
  const liveFontSize = useSharedValue(geometry.fontSize);
  const startFontSize = useSharedValue(geometry.fontSize);

  useLayoutEffect(() => {
    liveFontSize.set(geometry.fontSize);
  }, [liveFontSize, geometry]);

  const pinchGesture = useMemo(() => {
    let relayoutTimeoutId = null;

    const layOutAtLiveSize = () => {
      clearTimeout(relayoutTimeoutId);
      relayoutTimeoutId = null;
      scroll.applyGeometry({
        ...scroll.viewport.getSnapshot().geometry,
        fontSize: Math.round(liveFontSize.get()),
      });
    };
    const scheduleRelayout = () => {
      relayoutTimeoutId ??= setTimeout(layOutAtLiveSize, RELAYOUT_INTERVAL_MS);
    };
    const completePinch = size => {
      layOutAtLiveSize();
      // The text already has this size, so the controls can render between frames.
      startTransition(() => {
        saveFontSize(size);
      });
    };

    return Gesture.Pinch()
      .onStart(() => {
        startFontSize.set(liveFontSize.get());
      })
      .onUpdate(({ scale }) => {
        liveFontSize.set(
          clamp(startFontSize.get() * scale, MIN_FONT_SIZE, MAX_FONT_SIZE),
        );
        scheduleOnRN(scheduleRelayout);
      })
      .onEnd(() => {
        const size = Math.round(liveFontSize.get());
        liveFontSize.set(size);
        scheduleOnRN(completePinch, size);
      });
  }, [scroll, saveFontSize, liveFontSize, startFontSize]);

  return { pinchGesture, liveFontSize };
};
