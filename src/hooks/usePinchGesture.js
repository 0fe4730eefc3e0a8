import { useLayoutEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SETTING_RANGES } from '../constants/settings.js';

const { min: MIN_FONT_SIZE, max: MAX_FONT_SIZE } =
  SETTING_RANGES.defaultFontSize;

// Breaking lines on every frame drops frames. The view scales the text to `liveFontSize`,
// and the lines are broken again each time that size changes by this factor.
const RELAYOUT_FACTOR = 1.25;

/** Returns the pinch gesture and the font size it currently shows. `saveFontSize` runs when it ends. */
export const usePinchGesture = (scroll, fontSize, saveFontSize) => {
  const liveFontSize = useSharedValue(fontSize);
  const laidOutFontSize = useSharedValue(fontSize);

  useLayoutEffect(() => {
    liveFontSize.set(fontSize);
  }, [liveFontSize, fontSize]);

  const pinchGesture = useMemo(() => {
    const layOutAtSize = size =>
      scroll.applyGeometry({
        ...scroll.viewport.getSnapshot().geometry,
        fontSize: size,
      });
    const completePinch = size =>
      size === fontSize ? layOutAtSize(size) : saveFontSize(size);

    return Gesture.Pinch()
      .onStart(() => {
        laidOutFontSize.set(fontSize);
      })
      .onUpdate(({ scale }) => {
        const size = clamp(fontSize * scale, MIN_FONT_SIZE, MAX_FONT_SIZE);
        const factor = size / laidOutFontSize.get();
        liveFontSize.set(size);
        if (factor > RELAYOUT_FACTOR || factor < 1 / RELAYOUT_FACTOR) {
          laidOutFontSize.set(size);
          scheduleOnRN(layOutAtSize, Math.round(size));
        }
      })
      .onEnd(() => {
        const size = Math.round(liveFontSize.get());
        liveFontSize.set(size);
        scheduleOnRN(completePinch, size);
      });
  }, [scroll, fontSize, saveFontSize, liveFontSize, laidOutFontSize]);

  return { pinchGesture, liveFontSize };
};
