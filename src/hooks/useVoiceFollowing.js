import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext.js';
import { createSpeechMonitor } from '../playback/speechMonitor.js';
import { useSessionValue } from './useSessionValue.js';

const WARNING_POLL_MS = 250;

/**
 * While the session listens, moves the cursor and the view to the words being spoken.
 * @returns {'silent' | 'unmatched' | null} The reason that the view is not moving, if any.
 */
export const useVoiceFollowing = ({
  playback,
  follower,
  scroll,
  onFinished,
}) => {
  const { recognizer } = useServices();
  const isListening = useSessionValue(
    playback,
    session => session.state === 'listening',
  );
  const [speechWarning, setSpeechWarning] = useState(null);

  useEffect(() => {
    if (!isListening) {
      return undefined;
    }
    const monitor = createSpeechMonitor(performance.now());
    follower.setCursor(playback.getSession().cursorToken);
    follower.resetHypothesis();

    const unsubscribe = recognizer.onPartial((text, isFinal) => {
      const timeMs = performance.now();
      const { cursorToken, isMatch, isFinished } = follower.processHypothesis(
        text,
        isFinal,
        timeMs,
      );
      if (text !== '') {
        monitor.recordSpeech(isMatch, timeMs);
      }
      if (scroll.scrollOwner.get() === 'drag') {
        return;
      }
      if (cursorToken !== playback.getSession().cursorToken) {
        playback.setCursor(cursorToken);
        scroll.glideToSpokenToken(Math.max(0, cursorToken));
      }
      if (isFinished) {
        onFinished();
      }
    });
    const intervalId = setInterval(
      () => setSpeechWarning(monitor.getWarning(performance.now())),
      WARNING_POLL_MS,
    );

    return () => {
      unsubscribe();
      clearInterval(intervalId);
      setSpeechWarning(null);
    };
  }, [isListening, recognizer, playback, follower, scroll, onFinished]);

  return speechWarning;
};
