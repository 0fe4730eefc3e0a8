import { useMemo } from 'react';
import { buildOutline } from '../script/outline.js';
import { useSessionValue } from './useSessionValue.js';

/** Returns the outline entries and the index of the one being read, or -1 before the first. */
export const useOutline = (playback, parsedScript) => {
  const entries = useMemo(() => buildOutline(parsedScript), [parsedScript]);
  const currentIndex = useSessionValue(playback, ({ cursorToken }) =>
    entries.findLastIndex(entry => entry.tokenIndex <= cursorToken + 1),
  );
  return { entries, currentIndex };
};
