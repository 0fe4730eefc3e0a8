import { useEffect, useMemo } from 'react';
import { useSettings } from '../context/SettingsContext.js';
import { createFollower } from '../follow/follower.js';
import { useSessionValue } from './useSessionValue.js';

// Leaves the JavaScript thread free for rendering between two slices of the index.
const INDEX_SLICE_INTERVAL_MS = 16;

/** Returns the follower for a script, keeps it informed of manual moves and builds its index. */
export const useFollower = (playback, parsedScript, language) => {
  const { followRetakes } = useSettings().settings;
  const isVoiceMode = useSessionValue(
    playback,
    session => session.mode === 'voice',
  );
  const follower = useMemo(
    () =>
      createFollower(parsedScript, {
        language,
        followRetakes,
        cursorToken: playback.getSession().cursorToken,
      }),
    [playback, parsedScript, language, followRetakes],
  );

  useEffect(
    () => playback.onSeek(cursorToken => follower.setCursor(cursorToken)),
    [playback, follower],
  );

  useEffect(() => {
    if (!isVoiceMode) {
      return undefined;
    }
    let timeoutId;
    const scheduleSlice = () => {
      timeoutId = setTimeout(() => {
        if (!follower.buildIndexSlice()) {
          scheduleSlice();
        }
      }, INDEX_SLICE_INTERVAL_MS);
    };
    scheduleSlice();
    return () => clearTimeout(timeoutId);
  }, [follower, isVoiceMode]);

  return follower;
};
