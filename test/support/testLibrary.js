import { createLibraryServices } from '../../src/services/libraryServices.js';
import { createMemoryFileSource } from '../standIns/memoryFileSource.js';
import { createMemoryKeyValueStore } from '../standIns/memoryKeyValueStore.js';

/**
 * Creates the library services over stand-ins, with helpers for common steps.
 * Ids run "id-1", "id-2" and so on, and the clock advances one minute each time it is read.
 * Creating a second library over the same `keyValueStore` simulates a relaunch.
 */
export const createTestLibrary = ({
  keyValueStore = createMemoryKeyValueStore(),
  fileSource = createMemoryFileSource(),
  ...dependencies
} = {}) => {
  let idCount = 0;
  let minuteCount = 0;
  const services = createLibraryServices({
    keyValueStore,
    fileSource,
    generateId: () => `id-${++idCount}`,
    getCurrentDate: () => new Date(Date.UTC(2027, 0, 1, 9, ++minuteCount)),
    ...dependencies,
  });

  /** Resolves to the result of picking `file`. */
  const pickFile = file => {
    fileSource.queuePickedFile(file);
    return services.importService.readPickedFile();
  };

  const readDraft = async (name, content) =>
    (await pickFile({ name, content })).value;

  /** Resolves to the id of the new script. */
  const importFile = async (name, content) => {
    const draft = await readDraft(name, content);
    return (await services.importService.saveDraft(draft)).value;
  };

  const listTitles = async () => {
    const { value } = await services.scriptStorage.listScripts();
    return value.summaries.map(summary => summary.title);
  };

  const readScript = async id =>
    (await services.scriptStorage.openScript(id)).value.script;

  /** Resolves to a script's display text from its saved position on. */
  const readRemainingText = async id => {
    const { value } = await services.scriptStorage.openScript(id);
    const { text, tokens } = value.parsedScript;
    return text.slice(tokens.starts[value.script.lastPositionToken]);
  };

  const savePosition = async (id, tokenIndex) => {
    const { scriptStorage } = services;
    const opened = await scriptStorage.openScript(id);
    return opened.ok
      ? scriptStorage.savePosition(id, opened.value.parsedScript, tokenIndex)
      : opened;
  };

  return {
    ...services,
    keyValueStore,
    fileSource,
    pickFile,
    readDraft,
    importFile,
    listTitles,
    readScript,
    readRemainingText,
    savePosition,
  };
};
