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

  const runWithProgress = async task => {
    clearError();
    setIsImporting(true);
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

  const importFrom = readDraft =>
    runWithProgress(async () => {
      // There is no draft after a failure, or when the picker was cancelled.
      const { value: draft } = reportFailure(await readDraft());
      if (draft) {
        await importDraft(draft);
      }
    });

  const importUri = useEffectEvent(uri => {
    onIncomingFile();
    importFrom(() => importService.readFileAtUri(uri));
  });
  useEffect(
    () => incomingFiles.onFileUri(uri => importUri(uri)),
    [incomingFiles],
  );

  return {
    isImporting,
    importPickedFile: () => importFrom(importService.readPickedFile),
    importClipboard: () => importFrom(importService.readClipboard),
  };
};
