import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/Metrics.js';
import { ActionButton } from '../common/ActionButton.js';

const ACTIONS_WIDTH = 184;

/**
 * The buttons behind a Library row. They are mounted only while `isVisible`, so a screen
 * reader does not find them under a closed row.
 */
export const SwipeActions = ({ isVisible, onRename, onDelete }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      {isVisible && (
        <>
          <ActionButton
            variant="well"
            icon={Pencil}
            label={t('library.rename')}
            style={styles.action}
            onPress={onRename}
          />
          <ActionButton
            variant="danger"
            icon={Trash}
            label={t('library.delete')}
            style={styles.action}
            onPress={onDelete}
          />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { width: ACTIONS_WIDTH, flexDirection: 'row' },
  action: {
    flex: 1,
    flexDirection: 'column',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xxs,
    borderRadius: 0,
  },
});
