import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { RADIUS, SPACING } from '../../theme/Metrics.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

export const SegmentedControl = ({
  label,
  options,
  value,
  formatOption,
  onChange,
}) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-label={formatOption(option)}
          aria-checked={option === value}
          style={[styles.segment, option === value && styles.selected]}
          onPress={() => onChange(option)}
        >
          <AppText
            variant="label"
            color={option === value ? 'panel' : 'ink'}
            isCentered
          >
            {formatOption(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: palette.well,
  },
  segment: {
    flexGrow: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: palette.ink },
}));
