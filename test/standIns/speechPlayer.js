const MS_PER_MINUTE = 60_000;

// Vosk separates Japanese into morphemes, which average about two characters.
const WORD_PATTERN =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]{1,2}|[\p{L}\p{N}']+/gu;

/** Splits `text` into words as Vosk reports them: lower case and without punctuation. */
export const splitSpokenWords = text =>
  text.toLowerCase().replace(/’/g, "'").match(WORD_PATTERN) ?? [];

/** Returns one partial hypothesis per word of `text`, then the final result. */
const createUtteranceEvents = (text, wpm) => {
  const words = splitSpokenWords(text);
  const wordDurationMs = MS_PER_MINUTE / wpm;
  const partialEvents = words.map((_, index) => [
    (index + 1) * wordDurationMs,
    words.slice(0, index + 1).join(' '),
    false,
  ]);
  return [
    ...partialEvents,
    [words.length * wordDurationMs, words.join(' '), true],
  ];
};

/**
 * Plays timed hypotheses into the scripted engine. A playback resolves when it is complete,
 * replaced by another, stopped, or cut off by the microphone closing.
 */
export const createSpeechPlayer = ({ emitHypothesis, onMicrophoneChange }) => {
  let playback = null;

  const stopSpeaking = () => {
    clearTimeout(playback?.timer);
    playback?.resolve();
    playback = null;
  };

  const scheduleEvent = index => {
    const { events, startTimeMs } = playback;
    if (index === events.length) {
      stopSpeaking();
      return;
    }
    const [timeMs, text, isFinal] = events[index];
    playback.timer = setTimeout(() => {
      // Emitting can close the microphone, which must cancel the next event.
      scheduleEvent(index + 1);
      emitHypothesis(text, Boolean(isFinal));
    }, startTimeMs + timeMs - Date.now());
  };

  const playEvents = events =>
    new Promise(resolve => {
      stopSpeaking();
      playback = { events, resolve, startTimeMs: Date.now() };
      scheduleEvent(0);
    });

  onMicrophoneChange(isOpen => {
    if (!isOpen) {
      stopSpeaking();
    }
  });

  return {
    /** Speaks `text` word by word, as one utterance. */
    speakText: (text, { wpm = 150 } = {}) =>
      playEvents(createUtteranceEvents(text, wpm)),

    /** @param {{ events: [timeMs: number, text: string, isFinal: boolean][] }} take */
    replayTake: (take, { speed = 1 } = {}) =>
      playEvents(
        take.events.map(([timeMs, text, isFinal]) => [
          timeMs / speed,
          text,
          isFinal,
        ]),
      ),

    stopSpeaking,
  };
};
