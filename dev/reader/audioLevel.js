const LEVEL_INTERVAL_MS = 100;
const WORD_SOUND_MS = 400;
const ROOM_NOISE_RMS = 0.001;
const MIN_SPEECH_RMS = 0.005;
const MAX_SPEECH_RMS = 0.03;

/** Makes the scripted engine report a speech level after each hypothesis, and room noise otherwise. */
export const simulateAudioLevel = ({ recognizer, controls, isVoskInUse }) => {
  let lastHypothesisTimeMs = -Infinity;
  let timer = null;

  const emitLevel = () => {
    const isSpeaking = performance.now() - lastHypothesisTimeMs < WORD_SOUND_MS;
    const speechRms =
      MIN_SPEECH_RMS + Math.random() * (MAX_SPEECH_RMS - MIN_SPEECH_RMS);
    controls.emitAudioLevel(isSpeaking ? speechRms : ROOM_NOISE_RMS);
  };

  recognizer.onPartial(() => {
    lastHypothesisTimeMs = performance.now();
  });
  controls.onMicrophoneChange(isOpen => {
    clearInterval(timer);
    if (isOpen && !isVoskInUse()) {
      timer = setInterval(emitLevel, LEVEL_INTERVAL_MS);
    }
  });
};
