import { RECOGNIZER_ERROR } from '../constants/recognizer.js';
import { createEmitter } from '../utils/emitter.js';
import {
  isSessionActive,
  isSessionReading,
  reduceSession,
} from './sessionReducer.js';

const COUNTDOWN_TICK_MS = 1000;

const waitForTick = () =>
  new Promise(resolve => setTimeout(resolve, COUNTDOWN_TICK_MS));

/**
 * Runs one prompter session: applies the reader's commands and the device's events to the
 * session, and opens and releases the microphone and the wake lock to match.
 * @param {object} services `recognizer`, `microphone`, `keepAwake` and `interruptions`.
 * @param {{ model: string, language: string, countdownSeconds: number }} initialOptions
 */
export const createPlaybackController = (
  services,
  initialSession,
  initialOptions,
) => {
  const { recognizer, microphone, keepAwake, interruptions } = services;
  const changes = createEmitter();
  const seeks = createEmitter();
  let session = initialSession;
  let options = initialOptions;
  // The start sequence in progress. Each step checks that it has not been replaced.
  let currentAttempt = null;

  const dispatch = action => {
    const wasActive = isSessionActive(session);
    session = reduceSession(session, action);
    if (isSessionActive(session) && !wasActive) {
      keepAwake.activate();
    } else if (!isSessionActive(session) && wasActive) {
      keepAwake.deactivate();
    }
    changes.emit();
  };

  const isVoiceActive = () =>
    session.mode === 'voice' && isSessionActive(session);

  const cancelAttempt = () => {
    currentAttempt = null;
    if (isVoiceActive()) {
      recognizer.stop();
    }
  };

  const pausePlayback = () => {
    if (isSessionActive(session)) {
      cancelAttempt();
      dispatch({ type: 'paused' });
    }
  };

  const handleVoiceError = errorCode => {
    if (!isVoiceActive()) {
      return;
    }
    cancelAttempt();
    dispatch(
      errorCode === RECOGNIZER_ERROR.INTERRUPTED
        ? { type: 'paused' }
        : { type: 'failed', errorCode },
    );
  };

  /** Awaits one service call of `attempt`, and returns whether the sequence may continue. */
  const completeStep = async (attempt, pendingResult) => {
    const result = await pendingResult;
    if (attempt === currentAttempt && !result.ok) {
      handleVoiceError(result.code);
    }
    return attempt === currentAttempt;
  };

  const requestPermission = async attempt => {
    attempt.isRequestingPermission = true;
    const result = await microphone.requestPermission();
    await interruptions.waitUntilActive();
    attempt.isRequestingPermission = false;
    return result;
  };

  const prepareRecognizer = async attempt => {
    dispatch({ type: 'loadStarted' });
    if (await completeStep(attempt, requestPermission(attempt))) {
      await completeStep(
        attempt,
        recognizer.load(options.model, options.language),
      );
    }
  };

  const runStartSequence = async countdownSeconds => {
    const attempt = { isRequestingPermission: false };
    currentAttempt = attempt;
    if (session.mode === 'voice') {
      await prepareRecognizer(attempt);
    }
    for (
      let seconds = countdownSeconds;
      seconds > 0 && attempt === currentAttempt;
      seconds -= 1
    ) {
      dispatch({ type: 'countdownTicked', seconds });
      await waitForTick();
    }
    if (attempt !== currentAttempt) {
      return;
    }
    dispatch({ type: 'started' });
    if (session.mode === 'voice') {
      await completeStep(attempt, recognizer.start());
    }
  };

  // A change of mode, model or language repeats the countdown only if reading had not begun.
  const getRestartCountdown = () =>
    isSessionReading(session) ? 0 : options.countdownSeconds;

  const handleInterruption = () => {
    // The permission dialog reports the app as being in the background.
    if (!currentAttempt?.isRequestingPermission) {
      pausePlayback();
    }
  };

  const setCursor = cursorToken => {
    if (cursorToken !== session.cursorToken) {
      dispatch({ type: 'cursorMoved', cursorToken });
    }
  };

  return {
    subscribe: changes.subscribe,
    getSession: () => session,
    pausePlayback,
    /** Records progress made by voice following or scrolling. */
    setCursor,
    /** Subscribes to `seekCursor` calls. */
    onSeek: seeks.subscribe,

    /** Records a move made by the reader: a drag, tap, button or key. */
    seekCursor: cursorToken => {
      setCursor(cursorToken);
      seeks.emit(cursorToken);
    },

    startPlayback: () => {
      if (!isSessionActive(session)) {
        runStartSequence(options.countdownSeconds);
      }
    },

    setMode: mode => {
      if (mode === session.mode) {
        return;
      }
      const wasActive = isSessionActive(session);
      const countdownSeconds = getRestartCountdown();
      cancelAttempt();
      dispatch({ type: 'modeChanged', mode });
      if (wasActive) {
        runStartSequence(countdownSeconds);
      }
    },

    setSpeed: speedWpm => dispatch({ type: 'speedChanged', speedWpm }),

    updateOptions: patch => {
      const previous = options;
      options = { ...options, ...patch };
      const needsReload =
        options.model !== previous.model ||
        options.language !== previous.language;
      if (needsReload && isVoiceActive()) {
        cancelAttempt();
        runStartSequence(getRestartCountdown());
      }
    },

    /** Subscribes to device events. The returned function pauses playback and unsubscribes. */
    connectServices: () => {
      const unsubscribeErrors = recognizer.onError(handleVoiceError);
      const unsubscribeInterruptions =
        interruptions.onInterruption(handleInterruption);
      return () => {
        pausePlayback();
        unsubscribeErrors();
        unsubscribeInterruptions();
      };
    },
  };
};
