import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { HEADER_HEIGHT, SHADOW, SPACING } from '../../theme/Metrics.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { useContentPadding } from './useContentPadding.js';

/** A title row with `actions` at its right. `children` form an optional second row. */
export const ScreenHeader = ({ title, onBack, actions, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = useContentPadding(SPACING.xs, Infinity);

  return (
    <View style={[styles.header, padding, { paddingTop: insets.top }]}>
      <View style={styles.titleRow}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          style={[styles.title, !onBack && styles.leadingTitle]}
        >
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  header: {
    backgroundColor: palette.panel,
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
    boxShadow: SHADOW.header,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
  },
  title: { flex: 1, marginHorizontal: SPACING.xxs },
  leadingTitle: { marginLeft: SPACING.sm },
}));
