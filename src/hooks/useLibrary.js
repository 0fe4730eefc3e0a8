import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useErrorReport } from '../context/ErrorReportContext.js';
import { useServices } from '../context/ServicesContext.js';
import { createFailure } from '../utils/result.js';

/** Returns the script summaries (null until first loaded) and the actions that edit the list. */
export const useLibrary = () => {
  const { scriptStorage } = useServices();
  const { reportFailure } = useErrorReport();
  const [summaries, setSummaries] = useState(null);

  const reloadSummaries = useCallback(async () => {
    const result = reportFailure(await scriptStorage.listScripts());
    setSummaries(result.ok ? result.value.summaries : []);
    if (result.ok && result.value.damagedCount > 0) {
      reportFailure(createFailure('library_damaged'));
    }
  }, [scriptStorage, reportFailure]);

  useFocusEffect(
    useCallback(() => {
      reloadSummaries();
    }, [reloadSummaries]),
  );

  const renameScript = useCallback(
    async (id, title) => {
      const result = await scriptStorage.renameScript(id, title);
      await reloadSummaries();
      return result;
    },
    [scriptStorage, reloadSummaries],
  );

  const deleteScript = useCallback(
    async id => {
      reportFailure(await scriptStorage.deleteScript(id));
      await reloadSummaries();
    },
    [scriptStorage, reportFailure, reloadSummaries],
  );

  return { summaries, renameScript, deleteScript };
};
