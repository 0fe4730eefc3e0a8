import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorReport } from '../context/ErrorReportContext.js';
import { useServices } from '../context/ServicesContext.js';

/**
 * The one import path for picked files, pasted text and files from other apps.
 * @param {(id: string) => void} callbacks.onImported
 * @param {() => void} callbacks.onIncomingFile Called before a file from another app is read.
 * @param {(conflict: { title: string, replaceScript: Function, keepBoth: Function }) => void}
 *   callbacks.onConflict Called when a changed file has the name of an existing script.
 */
export const useScriptImport = ({ onImported, onIncomingFile, onConflict }) => {
  const { importService, incomingFiles } = useServices();
  const { reportFailure, clearError } = useErrorReport();
  const { i18n } = useTranslation();
  const [isImporting, setIsImporting] = useState(false);

  const showProgress = () => {
    clearError();
    setIsImporting(true);
  };

  const runWithProgress = async task => {
    showProgress();
    await task();
    setIsImporting(false);
  };

  const openSavedScript = result => {
    if (reportFailure(result).ok) {
      onImported(result.value);
    }
  };

  const saveDraft = draft =>
    importService
      .saveDraft(draft, { fallbackLanguage: i18n.language })
      .then(openSavedScript);

  const importDraft = async draft => {
    const { ok, value: existing } = reportFailure(
      await importService.findExistingScript(draft),
    );
    if (!ok) {
      return;
    }
    if (!existing) {
      await saveDraft(draft);
    } else if (existing.isUnchanged) {
      onImported(existing.id);
    } else {
      onConflict({
        title: existing.title,
        replaceScript: () =>
          runWithProgress(() =>
            importService
              .replaceScript(existing.id, draft)
              .then(openSavedScript),
          ),
        keepBoth: () => runWithProgress(() => saveDraft(draft)),
      });
    }
  };

  const importReadResult = async result => {
    // There is no draft after a failure, or when the picker was cancelled.
    const { value: draft } = reportFailure(result);
    if (draft) {
      await importDraft(draft);
    }
  };

  const importPickedFile = async () => {
    await importService.readPickedFile(showProgress).then(importReadResult);
    setIsImporting(false);
  };

  const importClipboard = () =>
    runWithProgress(() => importService.readClipboard().then(importReadResult));

  const importUri = useEffectEvent(uri => {
    onIncomingFile();
    runWithProgress(() =>
      importService.readFileAtUri(uri).then(importReadResult),
    );
  });
  useEffect(
    () => incomingFiles.onFileUri(uri => importUri(uri)),
    [incomingFiles],
  );

  return { isImporting, importPickedFile, importClipboard };
};
