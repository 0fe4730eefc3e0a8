import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../theme/Metrics.js';
import { usePalette } from '../../theme/PaletteContext.js';
import { AppIcon } from './AppIcon.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

const LABEL_COLORS = { ink: 'panel', danger: 'panel', well: 'ink' };

/**
 * A filled button.
 * @param {'ink' | 'danger' | 'well'} props.variant The palette role of the fill.
 * @param {boolean} props.isMain Whether this is the screen's main action.
 */
export const ActionButton = ({
  label,
  icon,
  variant = 'ink',
  isMain = false,
  style,
  ...touchableProps
}) => {
  const palette = usePalette();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isMain && styles.main,
        { backgroundColor: palette[variant] },
        style,
      ]}
      {...touchableProps}
    >
      {icon && <AppIcon icon={icon} size="tile" color={labelColor} />}
      <AppText
        variant={isMain ? 'cardTitle' : 'label'}
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  main: { paddingVertical: SPACING.md, borderRadius: RADIUS.mainAction },
  label: { flexShrink: 1 },
});
