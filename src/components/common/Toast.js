import { ActivityIndicator, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { RADIUS, SPACING } from '../../theme/Metrics.js';
import { usePalette } from '../../theme/PaletteContext.js';
import { AppText } from './AppText.js';
import { useAnnouncement } from './useAnnouncement.js';

export const Toast = ({ message, isBusy = false, style }) => {
  const styles = useStyles();
  const palette = usePalette();
  useAnnouncement(message);

  return (
    <View role="status" style={[styles.pill, style]}>
      {isBusy && (
        <ActivityIndicator aria-label={message} color={palette.panel} />
      )}
      <AppText variant="label" color="panel">
        {message}
      </AppText>
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.ink,
    pointerEvents: 'none',
  },
}));
