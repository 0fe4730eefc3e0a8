import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStylesHook } from '../../theme/createStylesHook.js';

const MIN_SCALE = 0.2;

// How strongly each bar responds to the level; the middle one is the first to reach full height.
const BAR_GAINS = [0.7, 1.1, 1.5, 1.1, 0.7];

const LevelBar = ({ level, gain }) => {
  const styles = useStyles();
  const scale = useAnimatedStyle(() => ({
    transform: [{ scaleY: Math.min(1, MIN_SCALE + level.get() * gain) }],
  }));
  return <Animated.View style={[styles.bar, scale]} />;
};

/** @param {object} props.level Shared value of the microphone level, 0 to 1. */
export const LevelMeter = ({ level }) => {
  const styles = useStyles();
  return (
    <View testID="level-meter" style={styles.meter}>
      {BAR_GAINS.map((gain, index) => (
        <LevelBar key={index} level={level} gain={gain} />
      ))}
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  meter: {
    width: 44,
    height: 12,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  bar: { width: 6, borderRadius: 3, backgroundColor: palette.good },
}));
