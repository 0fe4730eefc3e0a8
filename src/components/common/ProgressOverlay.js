import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { Toast } from './Toast.js';

// A CSS animation runs off the JavaScript thread, so the indicator appears
// on time while that thread is busy parsing a large script.
const DELAYED_FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: '300ms',
  animationDuration: '100ms',
  animationFillMode: 'backwards',
};

/** Blocks touches during an operation, and shows `message` if it takes over 300 ms. */
export const ProgressOverlay = ({ message }) => {
  const styles = useStyles();
  return (
    <Animated.View
      testID="progress-overlay"
      style={[StyleSheet.absoluteFill, styles.overlay, DELAYED_FADE_IN]}
    >
      <Toast message={message} isBusy />
    </Animated.View>
  );
};

const useStyles = createStylesHook(palette => ({
  overlay: { justifyContent: 'center', backgroundColor: palette.page },
}));
