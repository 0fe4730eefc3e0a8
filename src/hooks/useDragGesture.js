import { useCallback, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Returns the gesture that drags the script with momentum, and the shared value
 * `didStopMomentum`, which is true when the latest touch began during that momentum.
 */
export const useDragGesture = (scroll, isFlipped) => {
  const { scrollY, scrollRange, scrollOwner, completeDrag } = scroll;
  const didStopMomentum = useSharedValue(false);

  const endDrag = useCallback(() => {
    'worklet';
    if (scrollOwner.get() === 'drag') {
      scrollOwner.set('playback');
      scheduleOnRN(completeDrag, scrollY.get());
    }
  }, [scrollY, scrollOwner, completeDrag]);

  // withDecay's own clamp cannot be used: the range is discovered as chunks are laid out.
  useAnimatedReaction(
    () => scrollY.get(),
    y => {
      const { min, max } = scrollRange.get();
      if (scrollOwner.get() === 'drag' && (y < min || y > max)) {
        scrollY.set(clamp(y, min, max));
        endDrag();
      }
    },
    [endDrag],
  );

  const dragGesture = useMemo(() => {
    const direction = isFlipped ? 1 : -1;
    return Gesture.Pan()
      .maxPointers(1)
      .onBegin(() => {
        didStopMomentum.set(scrollOwner.get() === 'drag');
        if (didStopMomentum.get()) {
          cancelAnimation(scrollY);
        }
      })
      .onChange(({ changeY }) => {
        const { min, max } = scrollRange.get();
        scrollOwner.set('drag');
        scrollY.set(clamp(scrollY.get() + direction * changeY, min, max));
      })
      .onFinalize(({ velocityY }, isReleased) => {
        if (!isReleased || scrollOwner.get() !== 'drag') {
          endDrag();
          return;
        }
        scrollY.set(
          withDecay(
            {
              velocity: direction * velocityY,
              reduceMotion: ReduceMotion.Never,
            },
            isFinished => {
              if (isFinished) {
                endDrag();
              }
            },
          ),
        );
      });
  }, [isFlipped, scrollY, scrollRange, scrollOwner, didStopMomentum, endDrag]);

  return { dragGesture, didStopMomentum };
};
