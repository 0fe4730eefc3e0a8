import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { AppIcon } from '../common/AppIcon.js';

const DIAMETER = 34;

const PULSE = {
  animationName: { to: { transform: [{ scale: 1.12 }] } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export const MicrophoneIndicator = ({ isLive }) => {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[
        styles.circle,
        isLive && styles.live,
        isLive && !isMotionReduced && PULSE,
      ]}
    >
      <AppIcon
        icon={isLive ? Mic : MicOff}
        size="tile"
        color={isLive ? 'danger' : 'muted'}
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
