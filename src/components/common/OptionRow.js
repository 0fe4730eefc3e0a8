import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { SPACING } from '../../theme/Metrics.js';
import { AppIcon } from './AppIcon.js';
import { AppText } from './AppText.js';
import { Badge } from './Badge.js';
import { Touchable } from './Touchable.js';

/** One choice in a sheet. `code` and `badge` are optional labels after the name. */
export const OptionRow = ({
  label,
  code,
  badge,
  isSelected,
  onPress,
  style,
}) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={badge ? `${label}, ${badge}` : label}
      style={[styles.row, isSelected && styles.selected, style]}
      onPress={onPress}
    >
      <AppText
        variant={isSelected ? 'cardTitle' : 'bodyLarge'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {code && (
        <AppText variant="badge" color="muted">
          {code}
        </AppText>
      )}
      {badge && <Badge label={badge} />}
      <View style={styles.check}>
        {isSelected && <AppIcon icon={Check} size="control" />}
      </View>
    </Touchable>
  );
};

export const OPTION_ROW_HEIGHT = 52;

const useStyles = createStylesHook(palette => ({
  row: {
    height: OPTION_ROW_HEIGHT,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  selected: { backgroundColor: palette.page },
  label: { flexShrink: 1 },
  check: { flexGrow: 1, alignItems: 'flex-end' },
}));
