import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { ICON_SIZE } from '../../theme/Metrics.js';
import { usePalette } from '../../theme/PaletteContext.js';

const DIAMETER = 34;

const PULSE = {
  animationName: { to: { transform: [{ scale: 1.12 }] } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export const MicrophoneIndicator = ({ isLive }) => {
  const styles = useStyles();
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const Icon = isLive ? Mic : MicOff;

  return (
    <Animated.View
      style={[
        styles.circle,
        isLive && styles.live,
        isLive && !isMotionReduced && PULSE,
      ]}
    >
      <Icon
        size={ICON_SIZE.tile}
        color={isLive ? palette.danger : palette.muted}
      />
    </Animated.View>
  );
};

const useStyles = createStylesHook(palette => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DIAMETER,
    height: DIAMETER,
    borderWidth: 1,
    borderColor: palette.well,
    borderRadius: DIAMETER / 2,
    backgroundColor: palette.well,
  },
  live: { borderColor: palette.danger, backgroundColor: palette.dangerTint },
}));
