/** Events of a speech engine. The Kotlin and Objective-C++ modules use the same names. */
export const ENGINE_EVENT = {
  RESULT: 'recognitionResult',
  LEVEL: 'audioLevel',
  ERROR: 'recognitionError',
};

/** Error codes of a speech engine, which the Recognizer passes on unchanged. */
export const RECOGNIZER_ERROR = {
  MODEL_LOAD: 'model_load',
  STORAGE_FULL: 'storage_full',
  NO_MIC_PERMISSION: 'no_mic_permission',
  MIC_UNAVAILABLE: 'mic_unavailable',
  INTERRUPTED: 'interrupted',
  RECOGNITION_FAILED: 'recognition_failed',
};
