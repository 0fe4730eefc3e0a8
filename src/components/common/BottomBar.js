import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { SPACING } from '../../theme/Metrics.js';
import { useContentPadding } from './useContentPadding.js';

/** A panel at the bottom of the screen whose content clears the home indicator. */
export const BottomBar = ({ maxContentWidth, style, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = useContentPadding(SPACING.md, maxContentWidth);
  return (
    <View
      style={[
        styles.bar,
        padding,
        { paddingBottom: Math.max(insets.bottom, SPACING.xs) + SPACING.xxs },
        style,
      ]}
    >
      {children}
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  bar: {
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: palette.rule,
    backgroundColor: palette.panel,
  },
}));
