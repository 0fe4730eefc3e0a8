import MODELS from '../../src/constants/models.json';
import { createScriptNarrator } from './scriptNarrator.js';

const AD_LIB_TEXTS = {
  ko: '잠깐만요 물 한 모금 마시고 조명 좀 확인할게요',
  en: 'sorry hang on somebody is knocking let me grab some water',
  ja: 'すみません少し水を飲んで照明を確認します',
  es: 'perdón un momento alguien llama voy a beber agua',
  pt: 'desculpem só um instante alguém bateu vou beber água',
};

// The follower needs this long to find the reader after a skip.
const SKIP_RECOVERY_MS = 4000;

/**
 * Reads the open script aloud through the scripted engine whenever its microphone is open.
 * It learns the script and the position from the app's calls to `scriptStorage`.
 */
export const createSimulatedReader = ({ controls, isVoskInUse }) => {
  const narrator = createScriptNarrator(controls.emitHypothesis);
  let isEnabled = true;
  let queuedTake = null;
  let isReplayingTake = false;
  let interjectionCount = 0;
  let lastSkipTimeMs = -Infinity;

  const isNarrationAllowed = () =>
    isEnabled &&
    !isReplayingTake &&
    interjectionCount === 0 &&
    controls.isMicrophoneOpen() &&
    !isVoskInUse();

  const updateNarration = () => {
    if (isNarrationAllowed()) {
      narrator.startNarration();
    } else {
      narrator.stopNarration();
    }
  };

  const setReaderEnabled = value => {
    isEnabled = value;
    updateNarration();
  };

  controls.onMicrophoneChange(isOpen => {
    isReplayingTake = isOpen && queuedTake !== null;
    if (isReplayingTake) {
      controls.replayTake(queuedTake);
      queuedTake = null;
    }
    updateNarration();
  });

  const observeScriptStorage = scriptStorage => ({
    ...scriptStorage,
    openScript: async id => {
      const result = await scriptStorage.openScript(id);
      if (result.ok) {
        const { script, parsedScript } = result.value;
        narrator.setPosition(parsedScript, script.lastPositionToken);
      }
      return result;
    },
    savePosition: (id, parsedScript, tokenIndex) => {
      // A periodic save directly after a skip would move the narrator back again.
      if (performance.now() - lastSkipTimeMs > SKIP_RECOVERY_MS) {
        narrator.setPosition(parsedScript, tokenIndex);
      }
      return scriptStorage.savePosition(id, parsedScript, tokenIndex);
    },
  });

  /** Interrupts the narration to speak `text`, then continues it. */
  const interjectText = async text => {
    interjectionCount += 1;
    updateNarration();
    await controls.speakText(text);
    interjectionCount -= 1;
    updateNarration();
  };

  const speakAdLib = () => {
    const model = MODELS.find(
      ({ name }) => name === controls.getLoadedModelName(),
    );
    return interjectText(AD_LIB_TEXTS[model.language]);
  };

  return {
    observeScriptStorage,
    controls: {
      setReaderEnabled,
      interjectText,
      speakAdLib,
      skipSentence: () => {
        lastSkipTimeMs = performance.now();
        narrator.skipSentence();
      },
      /** Replays `take` instead of the narration when the microphone next opens. */
      queueTake: take => {
        queuedTake = take;
      },
    },
  };
};
