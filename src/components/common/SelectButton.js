import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { RADIUS, SPACING } from '../../theme/Metrics.js';
import { AppIcon } from './AppIcon.js';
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
  return (
    <Touchable
      aria-label={`${label}: ${valueLabel}`}
      style={styles.field}
      onPress={onPress}
    >
      <AppText variant="field" numberOfLines={1} style={styles.value}>
        {shortValueLabel}
      </AppText>
      <AppIcon icon={ChevronDown} size="inline" color="muted" />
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
