import { useSyncExternalStore } from 'react';
import { findMarkedRange } from '../layout/markedRange.js';
import { useSessionValue } from './useSessionValue.js';

/** Returns the lines to mount, the geometry they were laid out for, and the range to mark. */
export const useVisibleScript = ({ playback, scroll, parsedScript }) => {
  const { lines, geometry } = useSyncExternalStore(
    scroll.viewport.subscribe,
    scroll.viewport.getSnapshot,
  );
  const cursorToken = useSessionValue(playback, session => session.cursorToken);
  return {
    lines,
    geometry,
    markedRange: findMarkedRange(parsedScript, cursorToken),
  };
};
