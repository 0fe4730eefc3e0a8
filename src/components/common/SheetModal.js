import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { RADIUS, SHADOW, SPACING } from '../../theme/Metrics.js';
import { usePalette } from '../../theme/PaletteContext.js';
import { AppText } from './AppText.js';
import { OverlayModal } from './OverlayModal.js';
import { Touchable } from './Touchable.js';

const MAX_WIDTH = 520;
const SIDE_PANEL_WIDTH = 350;

/**
 * A card docked at the bottom of the screen.
 * @param {boolean} props.isPreview Leaves the screen behind it undimmed and mostly uncovered,
 *   for controls that change it live.
 */
export const SheetModal = ({ title, isPreview = false, onClose, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const closeLabel = t(isPreview ? 'common.done' : 'common.cancel');
  const isLandscape = width > height;
  const previewStyle = isLandscape
    ? [styles.sidePanel, { marginRight: insets.right }]
    : styles.lowerHalf;

  return (
    <OverlayModal
      label={title}
      backdropColor={isPreview ? 'transparent' : palette.sheetBackdrop}
      onClose={onClose}
    >
      <View
        style={[
          styles.sheet,
          isLandscape && styles.tall,
          isPreview && previewStyle,
          { paddingBottom: insets.bottom },
        ]}
      >
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {children}
        <Touchable
          aria-label={closeLabel}
          style={styles.closeRow}
          onPress={onClose}
        >
          <AppText variant="cardTitle" color="muted">
            {closeLabel}
          </AppText>
        </Touchable>
      </View>
    </OverlayModal>
  );
};

const useStyles = createStylesHook(palette => ({
  sheet: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    maxHeight: '78%',
    marginTop: 'auto',
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.pill,
    borderTopRightRadius: RADIUS.pill,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.rule,
    backgroundColor: palette.panel,
    boxShadow: SHADOW.dialog,
  },
  tall: { maxHeight: '94%' },
  lowerHalf: { maxHeight: '52%' },
  sidePanel: {
    alignSelf: 'flex-end',
    maxWidth: SIDE_PANEL_WIDTH,
  },
  title: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.row },
  closeRow: {
    paddingVertical: SPACING.row,
    borderTopWidth: 1,
    borderTopColor: palette.rule,
  },
}));
