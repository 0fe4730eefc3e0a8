import { useSyncExternalStore } from 'react';
import { findMarkedRange } from '../layout/markedRange.js';
import { useSessionValue } from './useSessionValue.js';

/** Returns one field of the viewport's snapshot, and renders again only when it changes. */
export const useViewportField = (viewport, field) =>
  useSyncExternalStore(viewport.subscribe, () => viewport.getSnapshot()[field]);

export const useMarkedRange = (playback, parsedScript) => {
  const cursorToken = useSessionValue(playback, session => session.cursorToken);
  return findMarkedRange(parsedScript, cursorToken);
};
