/** Accumulates the time spent reading. Every `timeMs` is from one monotonic clock. */
export const createStopwatch = () => {
  let accumulatedMs = 0;
  let runningSinceMs = null;

  const getElapsedMs = timeMs =>
    accumulatedMs + (runningSinceMs === null ? 0 : timeMs - runningSinceMs);

  return {
    getElapsedMs,

    setRunning: (isRunning, timeMs) => {
      accumulatedMs = getElapsedMs(timeMs);
      runningSinceMs = isRunning ? timeMs : null;
    },

    resetElapsed: timeMs => {
      accumulatedMs = 0;
      if (runningSinceMs !== null) {
        runningSinceMs = timeMs;
      }
    },
  };
};
