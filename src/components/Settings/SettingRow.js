import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/Metrics.js';
import { AppText } from '../common/AppText.js';

/** A title and caption, with the control (`children`) beside them or, if `isStacked`, below. */
export const SettingRow = ({ title, caption, isStacked = false, children }) => {
  const styles = useStyles();
  return (
    <View style={[styles.row, isStacked ? styles.stacked : styles.inline]}>
      <View style={[styles.labels, !isStacked && styles.inlineLabels]}>
        <AppText variant="rowTitle">{title}</AppText>
        {caption && (
          <AppText variant="help" color="muted">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  row: {
    width: '100%',
    paddingVertical: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.rule,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stacked: { paddingBottom: SPACING.md },
  labels: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.xxs,
  },
  inlineLabels: { flex: 1 },
}));
