import { useEffect, useState } from 'react';
import { useErrorReport } from '../context/ErrorReportContext.js';
import { useServices } from '../context/ServicesContext.js';

/** Opens a stored script. Returns null while loading, then the result of `openScript`. */
export const useOpenedScript = scriptId => {
  const { scriptStorage } = useServices();
  const { reportFailure } = useErrorReport();
  const [result, setResult] = useState(null);

  useEffect(() => {
    scriptStorage.openScript(scriptId).then(openResult => {
      setResult(openResult);
      if (openResult.ok) {
        scriptStorage.markScriptOpened(scriptId).then(reportFailure);
      }
    });
  }, [scriptStorage, scriptId, reportFailure]);

  return result;
};
