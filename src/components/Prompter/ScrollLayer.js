import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { DEFAULT_SETTINGS } from '../../constants/settings.js';

const REFERENCE_FONT_SIZE = DEFAULT_SETTINGS.defaultFontSize;

/**
 * Moves `children`, which are positioned in layout coordinates, so that `scrollY` is on the guide.
 *
 * During a pinch they are scaled by liveFontSize / geometry.fontSize. The UI thread applies
 * the numerator and React commits the denominator together with the lines, so the size never
 * flickers when the two threads update on different frames.
 */
export const ScrollLayer = ({ geometry, scrollY, liveFontSize, children }) => {
  const liveScale = useAnimatedStyle(() => ({
    transform: [{ scale: liveFontSize.get() / REFERENCE_FONT_SIZE }],
  }));
  const scrollOffset = useAnimatedStyle(() => ({
    transform: [{ translateY: -scrollY.get() }],
  }));
  const layoutScale = {
    transform: [{ scale: REFERENCE_FONT_SIZE / geometry.fontSize }],
  };
  const scaleOrigin = {
    top: geometry.guideY,
    left: geometry.isCentered ? geometry.width / 2 : geometry.columnLeft,
  };
  const columnOffset = { left: geometry.columnLeft - scaleOrigin.left };

  return (
    <Animated.View style={[styles.layer, scaleOrigin, liveScale]}>
      <View collapsable={false} style={layoutScale}>
        <Animated.View style={[styles.layer, columnOffset, scrollOffset]}>
          {children}
        </Animated.View>
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
