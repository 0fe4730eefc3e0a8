import { useEffect } from 'react';
import { useErrorReport } from '../context/ErrorReportContext.js';
import { useServices } from '../context/ServicesContext.js';
import { isSessionActive } from '../playback/sessionReducer.js';

// The system can kill the app without notice.
const SAVE_INTERVAL_MS = 3000;

/** Saves the reading position on pause, on exit, after a manual move and during playback. */
export const usePositionSaver = (playback, parsedScript) => {
  const { scriptStorage } = useServices();
  const { reportFailure } = useErrorReport();

  useEffect(() => {
    let savedCursor = playback.getSession().cursorToken;
    let intervalId = null;

    const savePosition = async () => {
      const { scriptId, cursorToken } = playback.getSession();
      if (cursorToken === savedCursor) {
        return;
      }
      savedCursor = cursorToken;
      const result = await scriptStorage.savePosition(
        scriptId,
        parsedScript,
        cursorToken + 1,
      );
      if (!result.ok) {
        savedCursor = null;
      }
      // A banner must not cover the script during a take. The save is retried on pause.
      if (!isSessionActive(playback.getSession())) {
        reportFailure(result);
      }
    };

    const stopPeriodicSaves = () => {
      clearInterval(intervalId);
      intervalId = null;
      savePosition();
    };

    const unsubscribeSeeks = playback.onSeek(savePosition);
    const unsubscribeSession = playback.subscribe(() => {
      const isActive = isSessionActive(playback.getSession());
      if (isActive && intervalId === null) {
        intervalId = setInterval(savePosition, SAVE_INTERVAL_MS);
      } else if (!isActive && intervalId !== null) {
        stopPeriodicSaves();
      }
    });

    return () => {
      unsubscribeSeeks();
      unsubscribeSession();
      stopPeriodicSaves();
    };
  }, [playback, parsedScript, scriptStorage, reportFailure]);
};
