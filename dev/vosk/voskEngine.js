import {
  ENGINE_EVENT,
  RECOGNIZER_ERROR,
} from '../../src/constants/recognizer.js';
import { SAMPLE_RATE, captureMicrophone } from './microphoneCapture.js';

const WARNINGS_ONLY_LOG_LEVEL = -1;

/** Loads vosk-browser on first use. At 5.8 MB, it is kept out of the bundle. */
const loadVoskLibrary = () =>
  window.Vosk ??
  new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = '/vosk.js';
    script.onload = () => resolve(window.Vosk);
    script.onerror = () => reject(new Error(`Failed to load ${script.src}`));
    document.head.append(script);
  });

// vosk-browser's `createModel` never settles when loading fails, so it is not used.
const loadVoskModel = async modelUrl => {
  const { Model } = await loadVoskLibrary();
  const model = new Model(modelUrl, WARNINGS_ONLY_LOG_LEVEL);
  return new Promise((resolve, reject) => {
    model.on('load', () => resolve(model));
    model.on('error', ({ error }) =>
      reject(new Error(`Failed to load ${modelUrl}: ${error}`)),
    );
  });
};

const computeRms = samples =>
  Math.hypot(...samples) / Math.sqrt(samples.length);

const createMicrophoneError = cause =>
  Object.assign(new Error(`Failed to open the microphone: ${cause.message}`), {
    code:
      cause.name === 'NotAllowedError'
        ? RECOGNIZER_ERROR.NO_MIC_PERMISSION
        : RECOGNIZER_ERROR.MIC_UNAVAILABLE,
  });

/** A speech engine for `createRecognizer`: Vosk's WebAssembly build on the browser's microphone. */
export const createVoskEngine = () => {
  const engineEvents = new EventTarget();
  let model = null;
  let voskRecognizer = null;
  let releaseMicrophone = null;

  const loadModel = async modelName => {
    model?.terminate();
    model = null;
    model = await loadVoskModel(`/models/${modelName}.zip`);
  };

  const startListening = async sessionId => {
    const emitEvent = (eventName, payload) =>
      engineEvents.dispatchEvent(
        new CustomEvent(eventName, { detail: { sessionId, ...payload } }),
      );
    const emitResult = (result, isFinal) =>
      emitEvent(ENGINE_EVENT.RESULT, { json: JSON.stringify(result), isFinal });

    voskRecognizer = new model.KaldiRecognizer(SAMPLE_RATE);
    voskRecognizer.on('partialresult', ({ result }) =>
      emitResult(result, false),
    );
    voskRecognizer.on('result', ({ result }) => emitResult(result, true));
    voskRecognizer.on('error', () =>
      emitEvent(ENGINE_EVENT.ERROR, {
        code: RECOGNIZER_ERROR.RECOGNITION_FAILED,
      }),
    );

    try {
      releaseMicrophone = await captureMicrophone(samples => {
        emitEvent(ENGINE_EVENT.LEVEL, { rms: computeRms(samples) });
        voskRecognizer?.acceptWaveformFloat(samples, SAMPLE_RATE);
      });
    } catch (error) {
      throw createMicrophoneError(error);
    }
  };

  const stopListening = async () => {
    voskRecognizer?.remove();
    voskRecognizer = null;
    await releaseMicrophone?.();
    releaseMicrophone = null;
  };

  const addListener = (eventName, listener) =>
    engineEvents.addEventListener(eventName, event => listener(event.detail));

  return { loadModel, startListening, stopListening, addListener };
};
