import { createRecognizer } from './recognizer.js';

const CALL_STARTED_EVENT = 'callStarted';

const createNativeEngine = (recognizerModule, NativeEventEmitter) => {
  const eventEmitter = new NativeEventEmitter(recognizerModule);
  return {
    listModels: () => recognizerModule.listModels(),
    loadModel: modelName => recognizerModule.loadModel(modelName),
    startListening: sessionId => recognizerModule.startListening(sessionId),
    stopListening: () => recognizerModule.stopListening(),
    addListener: (eventName, listener) =>
      eventEmitter.addListener(eventName, listener),
  };
};

// NativeEventEmitter reports each subscription to the module, which observes calls only while it has one.
const createCallMonitor = (callMonitorModule, NativeEventEmitter) => {
  const eventEmitter = new NativeEventEmitter(callMonitorModule);
  return {
    onCallStarted: listener => {
      const subscription = eventEmitter.addListener(CALL_STARTED_EVENT, () =>
        listener(),
      );
      return () => subscription.remove();
    },
  };
};

const createContentReader = contentReaderModule => ({
  getContentMetadata: uri => contentReaderModule.getContentMetadata(uri),
  readContentBase64: (uri, maxBytes) =>
    contentReaderModule.readContentBase64(uri, maxBytes),
});

/**
 * Wraps the app's own native modules. No other JavaScript file calls them.
 * - `recognizer`: see recognizer.js.
 * - `callMonitor.onCallStarted(listener)`: a call rings or starts, whether or not
 *   the microphone is open. Returns the function that unsubscribes.
 * - `contentReader`: reads `content://` URIs, which only Android has.
 *   `getContentMetadata(uri)` resolves to `{ name, size, mimeType }`, each null when
 *   unknown, and `readContentBase64(uri, maxBytes)` to at most `maxBytes` bytes.
 *   Both reject on failure.
 */
export const createNativeServices = ({
  nativeModules,
  NativeEventEmitter,
  keyValueStore,
}) => {
  const { CuewrenRecognizer, CuewrenCallMonitor, CuewrenContentReader } =
    nativeModules;
  const engine = createNativeEngine(CuewrenRecognizer, NativeEventEmitter);
  return {
    recognizer: createRecognizer({ engine, keyValueStore }),
    callMonitor: createCallMonitor(CuewrenCallMonitor, NativeEventEmitter),
    contentReader: createContentReader(CuewrenContentReader),
  };
};
