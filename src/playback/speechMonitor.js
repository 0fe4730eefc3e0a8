const STATUS_TIMEOUT_MS = 8000;

/** Distinguishes speech that does not match the script from a silent microphone. */
export const createSpeechMonitor = startTimeMs => {
  let lastSpeechMs = startTimeMs;
  let firstUnmatchedMs = null;

  const isSilent = timeMs => timeMs - lastSpeechMs >= STATUS_TIMEOUT_MS;

  return {
    recordSpeech: (isMatch, timeMs) => {
      if (isMatch) {
        firstUnmatchedMs = null;
      } else if (firstUnmatchedMs === null || isSilent(timeMs)) {
        firstUnmatchedMs = timeMs;
      }
      lastSpeechMs = timeMs;
    },

    /** @returns {'silent' | 'unmatched' | null} */
    getWarning: timeMs => {
      if (isSilent(timeMs)) {
        return 'silent';
      }
      const isUnmatched =
        firstUnmatchedMs !== null &&
        timeMs - firstUnmatchedMs >= STATUS_TIMEOUT_MS;
      return isUnmatched ? 'unmatched' : null;
    },
  };
};
