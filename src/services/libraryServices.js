import { parseScript } from '../script/parseScript.js';
import { createImportService } from './importService.js';
import { createScriptStorage } from './scriptStorage.js';
import { createSettingsStorage } from './settingsStorage.js';
import { createOperationQueue } from './storage/operationQueue.js';

/** Returns `parseScript` with its last result cached, so an import opens without a second parse. */
const createCachedParser = () => {
  let cached = null;
  return (body, format) => {
    if (cached?.format !== format || cached.body !== body) {
      cached = { body, format, parsedScript: parseScript(body, format) };
    }
    return cached.parsedScript;
  };
};

/**
 * Creates `{ scriptStorage, settingsStorage, importService }` over one store.
 * @param {object} dependencies
 * @param {object} dependencies.keyValueStore An async-storage 3 instance.
 * @param {() => string} dependencies.generateId
 * @param {() => Date} [dependencies.getCurrentDate]
 * @param {object} dependencies.fileSource See `createFileSource`.
 * @param {() => Promise<string>} dependencies.readClipboardText
 */
export const createLibraryServices = ({
  keyValueStore,
  generateId,
  getCurrentDate = () => new Date(),
  fileSource,
  readClipboardText,
}) => {
  const queue = createOperationQueue();
  const parseBody = createCachedParser();
  const scriptStorage = createScriptStorage({
    keyValueStore,
    queue,
    parseBody,
    generateId,
    getCurrentDate,
  });
  return {
    scriptStorage,
    settingsStorage: createSettingsStorage({ keyValueStore, queue }),
    importService: createImportService({
      scriptStorage,
      parseBody,
      fileSource,
      readClipboardText,
    }),
  };
};
