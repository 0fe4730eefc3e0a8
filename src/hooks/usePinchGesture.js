import { useLayoutEffect, useMemo } from 'react';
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
export const usePinchGesture = (scroll, fontSize, saveFontSize) => {
  const liveFontSize = useSharedValue(fontSize);

  useLayoutEffect(() => {
    liveFontSize.set(fontSize);
  }, [liveFontSize, fontSize]);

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
      saveFontSize(size);
    };

    return Gesture.Pinch()
      .onUpdate(({ scale }) => {
        liveFontSize.set(clamp(fontSize * scale, MIN_FONT_SIZE, MAX_FONT_SIZE));
        scheduleOnRN(scheduleRelayout);
      })
      .onEnd(() => {
        const size = Math.round(liveFontSize.get());
        liveFontSize.set(size);
        scheduleOnRN(completePinch, size);
      });
  }, [scroll, fontSize, saveFontSize, liveFontSize]);

  return { pinchGesture, liveFontSize };
};
