import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { RADIUS, SPACING } from '../../theme/Metrics.js';
import { AppText } from '../common/AppText.js';

export const SettingsSection = ({ title, children }) => {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="section" color="muted">
        {title}
      </AppText>
      <View style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </View>
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  section: { gap: SPACING.xs },
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.rule,
    borderRadius: RADIUS.card,
    backgroundColor: palette.panel,
  },
  // Every row has a divider above it; the negative margin clips the first one.
  rows: { marginTop: -1, paddingHorizontal: SPACING.md },
}));
