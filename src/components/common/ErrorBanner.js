import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { RADIUS, SPACING } from '../../theme/Metrics.js';
import { ActionButton } from './ActionButton.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { useAnnouncement } from './useAnnouncement.js';

/**
 * Shows the translated title and advice of an error code.
 * @param {{ label: string, onPress: Function }} [props.action]
 */
export const ErrorBanner = ({ code, action, onDismiss, style }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`errors.${code}.title`);
  useAnnouncement(title);

  return (
    <View role="alert" style={[styles.banner, style]}>
      <View style={styles.content}>
        <AppText variant="label" color="danger">
          {title}
        </AppText>
        <AppText variant="help" color="danger">
          {t(`errors.${code}.advice`)}
        </AppText>
        {action && <ActionButton {...action} style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          color="danger"
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: RADIUS.control,
    borderLeftWidth: 3,
    borderLeftColor: palette.danger,
    backgroundColor: palette.dangerTint,
  },
  content: { flex: 1, padding: SPACING.sm },
  action: { alignSelf: 'flex-start', marginTop: SPACING.xs },
}));
