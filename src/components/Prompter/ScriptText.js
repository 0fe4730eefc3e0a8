import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { DEFAULT_SETTINGS } from '../../constants/settings.js';
import { clampToRange } from '../../utils/range.js';
import { ScriptLine } from './ScriptLine.js';

const REFERENCE_FONT_SIZE = DEFAULT_SETTINGS.defaultFontSize;

/**
 * Draws `lines` so that the layout coordinate `scrollY` is on the guide.
 *
 * During a pinch the text is scaled by liveFontSize / geometry.fontSize. The UI thread applies
 * the numerator and React commits the denominator together with the lines, so the size never
 * flickers when the two threads update on different frames.
 */
export const ScriptText = ({
  lines,
  geometry,
  markedRange,
  scrollY,
  liveFontSize,
}) => {
  const liveScale = useAnimatedStyle(() => ({
    transform: [{ scale: liveFontSize.get() / REFERENCE_FONT_SIZE }],
  }));
  const scrollOffset = useAnimatedStyle(() => ({
    transform: [{ translateY: -scrollY.get() }],
  }));
  const layoutScale = {
    transform: [{ scale: REFERENCE_FONT_SIZE / geometry.fontSize }],
  };
  const origin = {
    top: geometry.guideY,
    left: geometry.isCentered ? geometry.width / 2 : geometry.columnLeft,
  };

  return (
    <Animated.View style={[styles.origin, origin, liveScale]}>
      <View collapsable={false} style={layoutScale}>
        <Animated.View style={scrollOffset}>
          {lines.map(line => {
            // Clamped to the line, so that only the lines with the mark render again.
            const lineRange = { min: line.start, max: line.end };
            return (
              <ScriptLine
                key={line.start}
                line={line}
                left={geometry.columnLeft - origin.left}
                geometry={geometry}
                markStart={clampToRange(markedRange.start, lineRange)}
                markEnd={clampToRange(markedRange.end, lineRange)}
              />
            );
          })}
        </Animated.View>
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  origin: { position: 'absolute' },
});
