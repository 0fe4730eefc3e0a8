import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useDragGesture } from './useDragGesture.js';
import { usePinchGesture } from './usePinchGesture.js';

/** Combines tap, drag and pinch on the script. `onTap` receives the screen point `{ x, y }`. */
export const useScriptGestures = ({
  scroll,
  geometry,
  saveFontSize,
  onTap,
}) => {
  const { dragGesture, didStopMomentum } = useDragGesture(
    scroll,
    geometry.isFlipped,
  );
  const { pinchGesture, liveFontSize } = usePinchGesture(
    scroll,
    geometry,
    saveFontSize,
  );

  const gesture = useMemo(() => {
    const tapGesture = Gesture.Tap().onEnd(({ x, y }, isRecognized) => {
      if (isRecognized && !didStopMomentum.get()) {
        scheduleOnRN(onTap, { x, y });
      }
    });
    return Gesture.Race(
      tapGesture,
      Gesture.Simultaneous(dragGesture, pinchGesture),
    );
  }, [dragGesture, pinchGesture, didStopMomentum, onTap]);

  return { gesture, liveFontSize };
};
