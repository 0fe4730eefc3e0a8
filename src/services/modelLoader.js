import { RECOGNIZER_ERROR } from '../constants/recognizer.js';
import { createFailure, createSuccess } from '../utils/result.js';

const getMarkerKey = modelName => `modelLoadInProgress:${modelName}`;

// The marker only improves an error message, so a storage failure must not prevent loading.
const ignoreStorageFailure = promise => promise.catch(() => null);

/**
 * Loads models into `engine` and detects a load that terminated the process.
 *
 * The system kills an app that runs out of memory without raising an error, so
 * a marker is stored for the duration of each load. A marker that is found
 * before a load fails that load once, and the next attempt proceeds.
 */
export const createModelLoader = ({ engine, keyValueStore }) => {
  let loadedModelName = null;

  /** @returns {Promise<{ok: boolean, code?: 'model_load'|'storage_full'}>} */
  const loadModel = async modelName => {
    if (modelName === loadedModelName) {
      return createSuccess();
    }
    const markerKey = getMarkerKey(modelName);
    try {
      if (await ignoreStorageFailure(keyValueStore.getItem(markerKey))) {
        return createFailure(RECOGNIZER_ERROR.MODEL_LOAD);
      }
      await ignoreStorageFailure(keyValueStore.setItem(markerKey, 'true'));
      loadedModelName = null;
      await engine.loadModel(modelName);
      loadedModelName = modelName;
      return createSuccess();
    } catch (error) {
      return createFailure(
        error?.code === RECOGNIZER_ERROR.STORAGE_FULL
          ? RECOGNIZER_ERROR.STORAGE_FULL
          : RECOGNIZER_ERROR.MODEL_LOAD,
      );
    } finally {
      await ignoreStorageFailure(keyValueStore.removeItem(markerKey));
    }
  };

  return { loadModel };
};
