import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/Metrics.js';
import { usePalette } from '../../theme/PaletteContext.js';
import { OverlayModal } from './OverlayModal.js';

/**
 * Centres a dialog in the area that the keyboard leaves free. The area covers the backdrop,
 * so a stray tap does not discard typed text.
 */
export const DialogModal = ({ onClose, children }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <OverlayModal
      label={t('common.dialog')}
      backdropColor={palette.dialogBackdrop}
      onClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.area}>
        {children}
      </KeyboardAvoidingView>
    </OverlayModal>
  );
};

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
  },
});
