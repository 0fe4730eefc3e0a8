import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/common/Dialog.js';
import { RenameDialog } from '../../components/Library/RenameDialog.js';
import { useDialog } from '../../context/DialogContext.js';

/** Returns the functions that open the Library's dialogs. */
export const useLibraryDialogs = ({ renameScript, deleteScript }) => {
  const { t } = useTranslation();
  const { openDialog, closeDialog } = useDialog();

  return useMemo(() => {
    const showChoices = dialogProps =>
      openDialog(<Dialog {...dialogProps} onCancel={closeDialog} />);

    const createAction = (labelKey, variant, callback) => ({
      label: t(labelKey),
      variant,
      onPress: () => {
        closeDialog();
        callback();
      },
    });

    const showRename = ({ id, title }) =>
      openDialog(
        <RenameDialog
          initialTitle={title}
          onSave={newTitle => renameScript(id, newTitle)}
          onClose={closeDialog}
        />,
      );

    const showDelete = ({ id, title }) =>
      showChoices({
        title: t('library.deleteTitle'),
        message: t('library.deleteMessage', { title }),
        actions: [
          createAction('library.delete', 'danger', () => deleteScript(id)),
        ],
      });

    const showMenu = summary =>
      showChoices({
        title: summary.title,
        actions: [
          createAction('library.rename', 'plain', () => showRename(summary)),
          createAction('library.delete', 'danger', () => showDelete(summary)),
        ],
      });

    const showReplace = ({ title, replaceScript, keepBoth }) =>
      showChoices({
        title: t('library.replaceTitle'),
        message: t('library.replaceMessage', { title }),
        actions: [
          createAction('library.replace', 'ink', replaceScript),
          createAction('library.keepBoth', 'plain', keepBoth),
        ],
      });

    return { showRename, showDelete, showMenu, showReplace, closeDialog };
  }, [t, openDialog, closeDialog, renameScript, deleteScript]);
};
