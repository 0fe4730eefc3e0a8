// Prints what the app's import code makes of a file: node dev/inspect.mjs FILE
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { createLibraryServices } from '../src/services/libraryServices.js';
import { createMemoryKeyValueStore } from '../test/standIns/memoryKeyValueStore.js';

const openDiskFile = async path => ({
  name: basename(path),
  size: (await stat(path)).size,
  mimeType: null,
  readBase64: async maxBytes => {
    const bytes = await buffer(createReadStream(path, { end: maxBytes - 1 }));
    return bytes.toString('base64');
  },
  release: async () => {},
});

const inspectFile = async path => {
  const { importService, scriptStorage } = createLibraryServices({
    keyValueStore: createMemoryKeyValueStore(),
    generateId: () => 'inspected',
    fileSource: { openUri: openDiskFile },
  });
  const draft = await importService.readFileAtUri(path);
  if (!draft.ok) {
    return { error: draft.code };
  }
  const { value: id } = await importService.saveDraft(draft.value);
  const { script, parsedScript } = (await scriptStorage.openScript(id)).value;
  return {
    title: script.title,
    language: script.detectedLanguage,
    words: script.wordCount,
    lines: parsedScript.text.split('\n'),
  };
};

const paths = process.argv.slice(2);
if (paths.length === 1) {
  const report = await inspectFile(paths[0]);
  console.log(JSON.stringify(report, null, 2));
  process.exitCode = report.error ? 1 : 0;
} else {
  console.error('Usage: node dev/inspect.mjs FILE');
  process.exitCode = 2;
}
