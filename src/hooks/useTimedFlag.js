import { useCallback, useEffect, useRef, useState } from 'react';

/** Returns a flag and a function that sets it for `durationMs`, restarting on each call. */
export const useTimedFlag = durationMs => {
  const [isSet, setIsSet] = useState(false);
  const timeoutId = useRef(null);

  const setFlag = useCallback(() => {
    clearTimeout(timeoutId.current);
    timeoutId.current = setTimeout(() => setIsSet(false), durationMs);
    setIsSet(true);
  }, [durationMs]);

  useEffect(() => () => clearTimeout(timeoutId.current), []);

  return [isSet, setFlag];
};
