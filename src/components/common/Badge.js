import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { RADIUS, SPACING } from '../../theme/Metrics.js';
import { AppText } from './AppText.js';

export const Badge = ({ label }) => {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <AppText variant="badge" color="info">
        {label}
      </AppText>
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  pill: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.infoTint,
  },
}));
