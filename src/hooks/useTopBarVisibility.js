import { useCallback, useEffect, useState } from 'react';
import { isSessionReading } from '../playback/sessionReducer.js';
import { useSessionValue } from './useSessionValue.js';

const HIDE_DELAY_MS = 3000;

/** Hides the top bar after 3 s of reading without a `showTopBar` call or an open sheet. */
export const useTopBarVisibility = (playback, isSheetOpen) => {
  const canHide = useSessionValue(playback, isSessionReading) && !isSheetOpen;
  const [isHidden, setIsHidden] = useState(false);
  const [showCount, setShowCount] = useState(0);

  useEffect(() => {
    if (!canHide) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsHidden(true), HIDE_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsHidden(false);
    };
  }, [canHide, showCount]);

  const showTopBar = useCallback(() => setShowCount(count => count + 1), []);

  return { isTopBarVisible: !isHidden, showTopBar };
};
