import { ENGINE_EVENT, RECOGNIZER_ERROR } from '../constants/recognizer.js';
import { createEmitter } from '../utils/emitter.js';
import { selectModel } from '../utils/modelCatalog.js';
import { createFailure, createSuccess } from '../utils/result.js';
import { createLevelMeter } from './levelMeter.js';
import { createModelLoader } from './modelLoader.js';

/**
 * @typedef {Object} SpeechEngine Vosk and the microphone on one platform.
 * A method rejects with an error whose `code` is one of RECOGNIZER_ERROR. The
 * Recognizer awaits each of `loadModel`, `startListening` and `stopListening`
 * before it calls the next, and stops listening before it loads or starts again.
 * @property {() => Promise<string[]>} listModels Names of the bundled models.
 * @property {(modelName: string) => Promise<void>} loadModel Frees the loaded
 *   model and loads another. Rejects with model_load or storage_full.
 * @property {(sessionId: number) => Promise<void>} startListening Opens the
 *   microphone and a new Vosk recognizer. Rejects with no_mic_permission,
 *   mic_unavailable or model_load.
 * @property {() => Promise<void>} stopListening Releases both. Idempotent.
 * @property {(eventName: string, listener: Function) => void} addListener
 *   - `recognitionResult` `{ sessionId, json, isFinal }`: Vosk's unparsed output,
 *     `{"partial": "…"}` or `{"text": "…"}`, for every audio block.
 *   - `audioLevel` `{ sessionId, rms }`: about 10 a second; 1 is full scale.
 *   - `recognitionError` `{ sessionId, code }`: interrupted, mic_unavailable or
 *     recognition_failed. The session has ended.
 */

/**
 * @typedef {Object} Recognizer Async methods resolve to a result and never reject.
 * A superseded `load` or `start` resolves to the code `cancelled` and emits nothing;
 * any other failure of either is also emitted to `onError`.
 * @property {(tier: 'fast'|'accurate', language: string) => Promise<Object>} load
 *   Stops listening and loads the bundled model for `tier` and `language`.
 * @property {() => Promise<Object>} start Starts listening, after a pending `load`.
 * @property {() => Promise<Object>} stop Cancels a pending `load` or `start` and
 *   releases the microphone. Nothing is emitted after the call.
 * @property {(listener: (text: string, isFinal: boolean) => void) => Function} onPartial
 *   `text` is the whole hypothesis of the current utterance.
 * @property {(listener: (level: number) => void) => Function} onLevel From 0 to 1.
 * @property {(listener: (code: string) => void) => Function} onError
 * @property {() => Promise<Object>} listBundledModels The value is the model names.
 */

const CANCELLED = createFailure('cancelled');

const getErrorCode = (error, fallbackCode) =>
  Object.values(RECOGNIZER_ERROR).includes(error?.code)
    ? error.code
    : fallbackCode;

const callEngine = async (engineCall, fallbackCode) => {
  try {
    return createSuccess(await engineCall());
  } catch (error) {
    return createFailure(getErrorCode(error, fallbackCode));
  }
};

// Before any audio and directly after a final result, Vosk keys a partial result as `text`.
const parseHypothesis = json => {
  const { partial, text } = JSON.parse(json);
  return partial ?? text ?? '';
};

/**
 * @param {{engine: SpeechEngine, keyValueStore: Object}} dependencies
 * @returns {Recognizer}
 */
export const createRecognizer = ({ engine, keyValueStore }) => {
  const partialEmitter = createEmitter();
  const levelEmitter = createEmitter();
  const errorEmitter = createEmitter();
  const modelLoader = createModelLoader({ engine, keyValueStore });

  let lastOperation = Promise.resolve();
  let currentLoadId = 0;
  let lastSessionId = 0;
  let session = null;
  let isEngineStarted = false;

  const enqueueOperation = operation => {
    lastOperation = lastOperation.then(operation);
    return lastOperation;
  };

  const runCancellableOperation = async (operation, isCurrent) => {
    const result = await enqueueOperation(() =>
      isCurrent() ? operation() : CANCELLED,
    );
    if (!isCurrent()) {
      return CANCELLED;
    }
    if (!result.ok) {
      reportError(result.code);
    }
    return result;
  };

  const endSession = async () => {
    session = null;
    if (!isEngineStarted) {
      return createSuccess();
    }
    isEngineStarted = false;
    return enqueueOperation(() =>
      callEngine(
        () => engine.stopListening(),
        RECOGNIZER_ERROR.MIC_UNAVAILABLE,
      ),
    );
  };

  const reportError = code => {
    endSession();
    errorEmitter.emit(code);
  };

  const listBundledModels = () =>
    callEngine(() => engine.listModels(), RECOGNIZER_ERROR.MODEL_LOAD);

  const stop = () => {
    currentLoadId += 1;
    return endSession();
  };

  const load = (tier, language) => {
    stop();
    const loadId = currentLoadId;
    const loadSelectedModel = async () => {
      const { value: bundledNames = [] } = await listBundledModels();
      const model = selectModel(bundledNames, tier, language);
      return model
        ? modelLoader.loadModel(model.name)
        : createFailure(RECOGNIZER_ERROR.MODEL_LOAD);
    };
    return runCancellableOperation(
      loadSelectedModel,
      () => loadId === currentLoadId,
    );
  };

  const start = () => {
    endSession();
    lastSessionId += 1;
    const sessionId = lastSessionId;
    session = { id: sessionId, partialText: '', meter: createLevelMeter() };
    const startEngine = () => {
      isEngineStarted = true;
      return callEngine(
        () => engine.startListening(sessionId),
        RECOGNIZER_ERROR.MIC_UNAVAILABLE,
      );
    };
    return runCancellableOperation(
      startEngine,
      () => sessionId === session?.id,
    );
  };

  const handleResult = ({ json, isFinal }) => {
    const text = parseHypothesis(json);
    // Vosk repeats an unchanged partial for every block, and ends empty utterances in silence.
    const isRedundant = text === session.partialText && !(isFinal && text);
    session.partialText = isFinal ? '' : text;
    if (!isRedundant) {
      partialEmitter.emit(text, isFinal);
    }
  };

  // Native events are queued, so those of an ended session can still arrive.
  const addSessionListener = (eventName, listener) =>
    engine.addListener(eventName, event => {
      if (event.sessionId === session?.id) {
        listener(event);
      }
    });

  addSessionListener(ENGINE_EVENT.RESULT, handleResult);
  addSessionListener(ENGINE_EVENT.LEVEL, ({ rms }) =>
    levelEmitter.emit(session.meter.measureLevel(rms)),
  );
  addSessionListener(ENGINE_EVENT.ERROR, ({ code }) => reportError(code));

  return {
    load,
    start,
    stop,
    listBundledModels,
    onPartial: partialEmitter.subscribe,
    onLevel: levelEmitter.subscribe,
    onError: errorEmitter.subscribe,
  };
};
