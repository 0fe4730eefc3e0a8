import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/Metrics.js';
import { usePalette } from '../../theme/PaletteContext.js';
import { TEXT_VARIANTS } from '../../theme/Typography.js';
import { validateTitle } from '../../utils/title.js';
import { Dialog } from '../common/Dialog.js';
import { ErrorBanner } from '../common/ErrorBanner.js';

/**
 * Stays open with the typed title until it is valid and saved.
 * @param {(title: string) => Promise<{ ok: boolean, code?: string }>} props.onSave
 */
export const RenameDialog = ({ initialTitle, onSave, onClose }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [title, setTitle] = useState(initialTitle);
  const [errorCode, setErrorCode] = useState(null);

  const submitTitle = async () => {
    const validation = validateTitle(title);
    const result = validation.ok ? await onSave(validation.value) : validation;
    if (result.ok) {
      onClose();
    } else {
      setErrorCode(result.code);
    }
  };
  const changeTitle = text => {
    setTitle(text);
    setErrorCode(null);
  };

  return (
    <Dialog
      title={t('library.renameTitle')}
      actions={[
        { label: t('common.save'), variant: 'ink', onPress: submitTitle },
      ]}
      onCancel={onClose}
    >
      <TextInput
        aria-label={t('library.titleField')}
        placeholder={t('library.titleField')}
        placeholderTextColor={palette.muted}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        value={title}
        style={styles.field}
        onChangeText={changeTitle}
        onSubmitEditing={submitTitle}
      />
      {errorCode && <ErrorBanner code={errorCode} />}
    </Dialog>
  );
};

const useStyles = createStylesHook(palette => ({
  field: {
    ...TEXT_VARIANTS.field,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.row,
    borderWidth: 1,
    borderColor: palette.edge,
    borderRadius: RADIUS.control,
    color: palette.ink,
    backgroundColor: palette.page,
  },
}));
