import { ScrollView, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { RADIUS, SHADOW, SPACING } from '../../theme/Metrics.js';
import { usePalette } from '../../theme/PaletteContext.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

const MAX_WIDTH = 400;
const BUTTON_HEIGHT = 52;

const BUTTON_COLORS = {
  cancel: { fill: 'panel', label: 'muted' },
  plain: { fill: 'panel', label: 'ink' },
  ink: { fill: 'ink', label: 'panel' },
  danger: { fill: 'danger', label: 'panel' },
};

/**
 * A dialog card with a Cancel button. One action sits beside Cancel; more are stacked above it.
 * @param {{ label: string, variant: 'plain' | 'ink' | 'danger', onPress: Function }[]} props.actions
 */
export const Dialog = ({ title, message, actions, onCancel, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const isStacked = actions.length > 1;
  const cancelAction = {
    label: t('common.cancel'),
    variant: 'cancel',
    onPress: onCancel,
  };
  const buttons = isStacked
    ? [...actions, cancelAction]
    : [cancelAction, ...actions];

  return (
    <View style={styles.card}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.body}
      >
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {message && (
          <AppText color="muted" isCentered>
            {message}
          </AppText>
        )}
        {children}
      </ScrollView>
      <View style={!isStacked && styles.buttonRow}>
        {buttons.map(({ label, variant, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            style={[
              styles.button,
              !isStacked && styles.rowButton,
              { backgroundColor: palette[BUTTON_COLORS[variant].fill] },
            ]}
            onPress={onPress}
          >
            <AppText
              variant="rowTitle"
              color={BUTTON_COLORS[variant].label}
              isCentered
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  card: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    maxHeight: '94%',
    overflow: 'hidden',
    borderRadius: RADIUS.dialog,
    backgroundColor: palette.panel,
    boxShadow: SHADOW.dialog,
  },
  body: { gap: SPACING.xs, padding: SPACING.xl },
  buttonRow: { flexDirection: 'row' },
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: palette.rule,
  },
  rowButton: { flex: 1 },
}));
