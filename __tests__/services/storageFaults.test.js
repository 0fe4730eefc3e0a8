import { createFaultyKeyValueStore } from '../../test/standIns/faultyKeyValueStore.js';
import { createMemoryKeyValueStore } from '../../test/standIns/memoryKeyValueStore.js';
import { createTestLibrary } from '../../test/support/testLibrary.js';
import STORED_ENTRIES from '../../test/fixtures/storage/version1.json';

const ID = '3f0c8a52-6d1e-4b7a-9c34-0a5e7d21b8f6';
const NEW_BODY = 'Patch it and ride away in ten minutes.';

const OPERATIONS = {
  import: async ({ importService, readDraft }) =>
    importService.saveDraft(await readDraft('new.txt', NEW_BODY)),
  replace: async ({ importService, readDraft }) =>
    importService.replaceScript(ID, await readDraft('lesson.md', NEW_BODY)),
  rename: ({ scriptStorage }) => scriptStorage.renameScript(ID, 'Renamed'),
  delete: ({ scriptStorage }) => scriptStorage.deleteScript(ID),
  list: ({ scriptStorage }) => scriptStorage.listScripts(),
  'mark opened': ({ scriptStorage }) => scriptStorage.markScriptOpened(ID),
  'language save': ({ scriptStorage }) =>
    scriptStorage.setReadingLanguage(ID, 'ko'),
  'position save': ({ savePosition }) => savePosition(ID, 2),
  'settings load': ({ settingsStorage }) => settingsStorage.loadSettings(),
  'settings save': ({ settingsStorage }) =>
    settingsStorage.updateSettings({ theme: 'light' }),
};

const INITIAL_STATES = {
  'healthy data': STORED_ENTRIES,
  'a damaged index': { ...STORED_ENTRIES, scripts: '{"summ' },
};

/** Resolves to everything that the app can read from `keyValueStore` after a relaunch. */
const readAppState = async keyValueStore => {
  const { scriptStorage, settingsStorage } = createTestLibrary({
    keyValueStore,
  });
  const { value: list } = await scriptStorage.listScripts();
  const scripts = [];
  for (const { id } of list.summaries) {
    const { script, parsedScript } = (await scriptStorage.openScript(id)).value;
    scripts.push({ ...script, text: parsedScript.text });
  }
  return { list, scripts, settings: await settingsStorage.loadSettings() };
};

describe.each(Object.entries(INITIAL_STATES))(
  'with %s',
  (stateName, entries) => {
    describe.each(Object.entries(OPERATIONS))(
      '%s',
      (operationName, runOperation) => {
        const startOperation = faultOptions => {
          const store = createMemoryKeyValueStore(entries);
          const faultyStore = createFaultyKeyValueStore(store, faultOptions);
          const result = runOperation(
            createTestLibrary({ keyValueStore: faultyStore }),
          );
          return { store, faultyStore, result };
        };

        let stateBefore;
        let stateAfter;
        let callIndexes;

        beforeAll(async () => {
          stateBefore = await readAppState(createMemoryKeyValueStore(entries));
          const { store, faultyStore, result } = startOperation();
          await result;
          stateAfter = await readAppState(store);
          callIndexes = [...Array(faultyStore.getCallCount()).keys()];
        });

        test('succeeds without a fault', async () => {
          expect((await startOperation().result).ok).toBe(true);
        });

        test('completes, or reports failure and changes nothing, whichever call rejects', async () => {
          for (const faultIndex of callIndexes) {
            const { store, result } = startOperation({
              faultIndex,
              fault: 'reject',
            });
            const { code } = await result;
            expect([
              { code: undefined, state: stateAfter },
              { code: 'storage_read_failed', state: stateBefore },
              { code: 'storage_write_failed', state: stateBefore },
            ]).toContainEqual({ code, state: await readAppState(store) });
          }
        });

        test.each(['terminateBefore', 'terminateAfter'])(
          'is atomic under %s at each call',
          async fault => {
            for (const faultIndex of callIndexes) {
              const { store, faultyStore } = startOperation({
                faultIndex,
                fault,
              });
              await faultyStore.faultReached;
              expect([stateBefore, stateAfter]).toContainEqual(
                await readAppState(store),
              );
            }
          },
        );

        test('succeeds when retried after a failure', async () => {
          const keyValueStore = createFaultyKeyValueStore(
            createMemoryKeyValueStore(entries),
            { faultIndex: 0, fault: 'reject' },
          );
          const library = createTestLibrary({ keyValueStore });
          const results = [
            await runOperation(library),
            await runOperation(library),
          ];
          expect(results.map(({ ok }) => ok)).toEqual([false, true]);
        });
      },
    );
  },
);
