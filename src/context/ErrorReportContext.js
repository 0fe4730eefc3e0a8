import { useCallback, useMemo, useState } from 'react';
import { createRequiredContext } from './createRequiredContext.js';

const [ErrorReportContext, useErrorReport] = createRequiredContext(
  'ErrorReportProvider',
);

export { useErrorReport };

/** Holds the latest failure above the screens, so a save that fails on exit is still shown. */
export const ErrorReportProvider = ({ children }) => {
  const [errorCode, setErrorCode] = useState(null);

  /** Reports a service `result` if it is a failure, and returns it unchanged. */
  const reportFailure = useCallback(result => {
    if (!result.ok) {
      setErrorCode(result.code);
    }
    return result;
  }, []);
  const clearError = useCallback(() => setErrorCode(null), []);

  const value = useMemo(
    () => ({ errorCode, reportFailure, clearError }),
    [errorCode, reportFailure, clearError],
  );
  return <ErrorReportContext value={value}>{children}</ErrorReportContext>;
};
