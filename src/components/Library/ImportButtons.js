import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/Metrics.js';
import { ActionButton } from '../common/ActionButton.js';

export const ImportButtons = ({ onOpenFile, onPaste }) => {
  const { t } = useTranslation();
  return (
    <>
      <ActionButton
        isMain
        icon={FolderOpen}
        label={t('library.openFile')}
        style={styles.button}
        onPress={onOpenFile}
      />
      <ActionButton
        isMain
        variant="well"
        icon={ClipboardPaste}
        label={t('library.paste')}
        style={styles.button}
        onPress={onPaste}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
