import MODELS from '../../src/constants/models.json';
import { createVoskEngine } from './voskEngine.js';

/**
 * Returns an engine that runs real Vosk for the installed models. `scriptedEngine` always runs
 * too, so its faults and status controls apply to both recognizers.
 * @param {object[]} installedModels Manifest entries whose zip the server has.
 */
export const addVoskToEngine = (scriptedEngine, installedModels) => {
  const voskEngine = createVoskEngine();
  let isVoskSelected = false;

  // A language with no installed model is simulated, with the models of a default build.
  const isListed = model =>
    installedModels.some(({ language }) => language === model.language)
      ? installedModels.includes(model)
      : model.isDefault;

  const callEngines = async (methodName, ...args) => {
    await scriptedEngine[methodName](...args);
    if (isVoskSelected) {
      await voskEngine[methodName](...args);
    }
  };

  return {
    listModels: async () => MODELS.filter(isListed).map(model => model.name),
    loadModel: modelName => {
      isVoskSelected = installedModels.some(model => model.name === modelName);
      return callEngines('loadModel', modelName);
    },
    startListening: sessionId => callEngines('startListening', sessionId),
    stopListening: () => callEngines('stopListening'),
    addListener: (eventName, listener) => {
      scriptedEngine.addListener(eventName, listener);
      voskEngine.addListener(eventName, listener);
    },
  };
};
