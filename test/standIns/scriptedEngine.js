import MODELS from '../../src/constants/models.json';
import { ENGINE_EVENT } from '../../src/constants/recognizer.js';
import { createEmitter } from '../../src/utils/emitter.js';

const DEFAULT_MODEL_NAMES = MODELS.filter(model => model.isDefault).map(
  model => model.name,
);

/**
 * A speech engine for `createRecognizer` that recognizes only what `controls` emits.
 * It lists the models of a default build.
 * @param {number} options.modelLoadMs Duration of `loadModel`. With 0 it uses no timer.
 */
export const createScriptedEngine = ({ modelLoadMs = 0 } = {}) => {
  const engineEvents = createEmitter();
  const microphoneChanges = createEmitter();
  let loadDurationMs = modelLoadMs;
  let loadErrorCode = null;
  let loadedModelName = null;
  let activeSessionId = null;

  const setActiveSession = sessionId => {
    activeSessionId = sessionId;
    microphoneChanges.emit(sessionId !== null);
  };

  const emitSessionEvent = (eventName, payload) =>
    engineEvents.emit(eventName, { sessionId: activeSessionId, ...payload });

  const throwIfLoadFails = () => {
    if (loadErrorCode !== null) {
      const error = new Error(`Simulated engine failure: ${loadErrorCode}`);
      throw Object.assign(error, { code: loadErrorCode });
    }
  };

  const engine = {
    listModels: async () => DEFAULT_MODEL_NAMES,
    loadModel: async modelName => {
      loadedModelName = null;
      if (loadDurationMs > 0) {
        await new Promise(resolve => setTimeout(resolve, loadDurationMs));
      }
      throwIfLoadFails();
      loadedModelName = modelName;
    },
    startListening: async sessionId => {
      // The Recognizer skips `loadModel` for a model that is already loaded.
      throwIfLoadFails();
      setActiveSession(sessionId);
    },
    stopListening: async () => setActiveSession(null),
    addListener: (eventName, listener) =>
      engineEvents.subscribe((emittedName, event) => {
        if (emittedName === eventName) {
          listener(event);
        }
      }),
  };

  const controls = {
    emitHypothesis: (text, isFinal = false) =>
      emitSessionEvent(ENGINE_EVENT.RESULT, {
        json: JSON.stringify(isFinal ? { text } : { partial: text }),
        isFinal,
      }),
    emitAudioLevel: rms => emitSessionEvent(ENGINE_EVENT.LEVEL, { rms }),
    emitRecognizerError: code => emitSessionEvent(ENGINE_EVENT.ERROR, { code }),
    /** @param {'model_load'|'storage_full'|null} code */
    setModelLoadError: code => {
      loadErrorCode = code;
    },
    setModelLoadDuration: durationMs => {
      loadDurationMs = durationMs;
    },
    getLoadedModelName: () => loadedModelName,
    isMicrophoneOpen: () => activeSessionId !== null,
    onMicrophoneChange: microphoneChanges.subscribe,
  };

  return { engine, controls };
};
