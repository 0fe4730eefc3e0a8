import { useMemo, useState } from 'react';
import { DialogModal } from '../components/common/DialogModal.js';
import { createRequiredContext } from './createRequiredContext.js';

const [DialogContext, useDialog] = createRequiredContext('DialogProvider');

export { useDialog };

/**
 * Owns the app's one dialog. `openDialog(element)` replaces the content of the open modal,
 * because iOS cannot present a modal while it is dismissing another.
 */
export const DialogProvider = ({ children }) => {
  const [dialog, setDialog] = useState(null);
  const value = useMemo(
    () => ({ openDialog: setDialog, closeDialog: () => setDialog(null) }),
    [],
  );

  return (
    <DialogContext value={value}>
      {children}
      {dialog && (
        <DialogModal onClose={value.closeDialog}>{dialog}</DialogModal>
      )}
    </DialogContext>
  );
};
