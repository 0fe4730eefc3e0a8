import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, OPACITY } from '../../theme/Metrics.js';

/** The base of every control: a minimum touch target with pressed and disabled states. */
export const Touchable = ({
  role = 'button',
  disabled = false,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      pressed && styles.pressed,
      disabled && styles.disabled,
      style,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
