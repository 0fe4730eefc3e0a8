import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { ICON_SIZE, RADIUS, SPACING } from '../../theme/Metrics.js';
import { usePalette } from '../../theme/PaletteContext.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** Shows the current choice and opens the sheet that changes it. */
export const SelectButton = ({
  label,
  valueLabel,
  shortValueLabel = valueLabel,
  onPress,
}) => {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      aria-label={`${label}: ${valueLabel}`}
      style={styles.field}
      onPress={onPress}
    >
      <AppText variant="field" numberOfLines={1} style={styles.value}>
        {shortValueLabel}
      </AppText>
      <ChevronDown size={ICON_SIZE.inline} color={palette.muted} />
    </Touchable>
  );
};

const useStyles = createStylesHook(palette => ({
  field: {
    flexShrink: 1,
    gap: SPACING.xxs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderColor: palette.edge,
    borderRadius: RADIUS.control,
    backgroundColor: palette.page,
  },
  value: { flexShrink: 1 },
}));
