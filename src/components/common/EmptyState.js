import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { SPACING } from '../../theme/Metrics.js';
import { AppIcon } from './AppIcon.js';
import { AppText } from './AppText.js';
import { useContentPadding } from './useContentPadding.js';

const CIRCLE_SIZE = 90;
const MAX_WIDTH = 420;

// On a shorter screen the icon would push the buttons out of view.
const MIN_HEIGHT_FOR_ICON = 480;

/** A centred icon, title and message. `children` are the buttons. */
export const EmptyState = ({ icon, title, message, children }) => {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const padding = useContentPadding(SPACING.listEnd, MAX_WIDTH);

  return (
    <ScrollView contentContainerStyle={[styles.content, padding]}>
      {height >= MIN_HEIGHT_FOR_ICON && (
        <View style={styles.circle}>
          <AppIcon icon={icon} size="emptyState" color="panel" />
        </View>
      )}
      <AppText role="heading" variant="headline" isCentered>
        {title}
      </AppText>
      <AppText color="muted" isCentered>
        {message}
      </AppText>
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
};

const useStyles = createStylesHook(palette => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xxl,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    marginBottom: SPACING.sm,
    borderRadius: CIRCLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.ink,
  },
  buttons: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.lg,
  },
}));
