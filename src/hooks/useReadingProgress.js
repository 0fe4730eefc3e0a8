import { useEffect, useState } from 'react';
import { createPaceMeter } from '../playback/paceMeter.js';
import { isSessionReading } from '../playback/sessionReducer.js';
import { createStopwatch } from '../playback/stopwatch.js';
import { countWords } from '../script/tokens.js';
import { computeReadingSeconds } from '../utils/time.js';
import { useSessionValue } from './useSessionValue.js';

const CLOCK_POLL_MS = 250;

// The progress line renders again only when it changes by this share of its width.
const PROGRESS_STEPS = 500;

const useElapsedSeconds = playback => {
  const isReading = useSessionValue(playback, isSessionReading);
  const [stopwatch] = useState(createStopwatch);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    stopwatch.setRunning(isReading, performance.now());
    if (!isReading) {
      return undefined;
    }
    const intervalId = setInterval(
      () =>
        setElapsedSeconds(
          Math.floor(stopwatch.getElapsedMs(performance.now()) / 1000),
        ),
      CLOCK_POLL_MS,
    );
    return () => clearInterval(intervalId);
  }, [stopwatch, isReading]);

  useEffect(
    () =>
      playback.onSeek(cursorToken => {
        if (cursorToken < 0) {
          stopwatch.resetElapsed(performance.now());
          setElapsedSeconds(0);
        }
      }),
    [playback, stopwatch],
  );

  return elapsedSeconds;
};

const useRemainingSeconds = (playback, parsedScript) => {
  const [paceMeter] = useState(() =>
    createPaceMeter(playback.getSession().speedWpm),
  );

  useEffect(
    () =>
      playback.subscribe(() => {
        const { state, cursorToken } = playback.getSession();
        if (state === 'listening') {
          paceMeter.recordProgress(
            countWords(parsedScript, 0, cursorToken + 1),
            performance.now(),
          );
        }
      }),
    [playback, parsedScript, paceMeter],
  );

  return useSessionValue(playback, ({ mode, cursorToken, speedWpm }) =>
    computeReadingSeconds(
      countWords(parsedScript, cursorToken + 1, parsedScript.tokens.count),
      mode === 'auto' ? speedWpm : paceMeter.getPaceWpm(),
    ),
  );
};

/**
 * Returns the share of the script that was read, the time spent reading since the last
 * restart, and the time left: at the set speed in Auto mode and the measured pace in Voice mode.
 */
export const useReadingProgress = (playback, parsedScript) => ({
  readFraction: useSessionValue(
    playback,
    ({ cursorToken }) =>
      Math.round(
        (PROGRESS_STEPS * (cursorToken + 1)) / parsedScript.tokens.count,
      ) / PROGRESS_STEPS,
  ),
  elapsedSeconds: useElapsedSeconds(playback),
  remainingSeconds: useRemainingSeconds(playback, parsedScript),
});
