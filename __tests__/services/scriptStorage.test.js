import { createFaultyKeyValueStore } from '../../test/standIns/faultyKeyValueStore.js';
import { createTestLibrary } from '../../test/support/testLibrary.js';

const BODY = 'The ferry leaves at dawn. Gulls follow it across the bay.';
const SECOND_SENTENCE = 'Gulls follow it across the bay.';
const SECOND_SENTENCE_TOKEN = 5;

let library;
let scriptStorage;
let id;

beforeEach(async () => {
  library = createTestLibrary();
  scriptStorage = library.scriptStorage;
  id = await library.importFile('ferry.txt', BODY);
});

describe('listing', () => {
  test('a fresh install has no scripts', async () => {
    const { value } = await createTestLibrary().scriptStorage.listScripts();
    expect(value).toEqual({ summaries: [], damagedCount: 0 });
  });

  test('a summary has the fields that the Library shows', async () => {
    expect((await scriptStorage.listScripts()).value.summaries).toEqual([
      {
        id,
        title: 'ferry',
        detectedLanguage: 'en',
        wordCount: 11,
        lastOpenedAt: '2027-01-01T09:01:00.000Z',
      },
    ]);
  });

  test('the most recently opened script is first', async () => {
    await library.importFile('second.txt', 'Two');
    await library.importFile('third.txt', 'Three');
    await scriptStorage.markScriptOpened(id);
    expect(await library.listTitles()).toEqual(['ferry', 'third', 'second']);
  });

  test('500 scripts cost one storage call', async () => {
    for (let number = 2; number <= 500; number += 1) {
      await library.importFile(`${number}.txt`, 'Hello');
    }
    const keyValueStore = createFaultyKeyValueStore(library.keyValueStore);
    expect(
      await createTestLibrary({ keyValueStore }).listTitles(),
    ).toHaveLength(500);
    expect(keyValueStore.getCallCount()).toBe(1);
  });
});

describe('reading language', () => {
  test.each([
    [BODY, 'en'],
    ['Hi', 'pt'],
  ])('for %j in a Portuguese interface is %s', async (body, expected) => {
    const draft = await library.readDraft('a.txt', body);
    const saved = await library.importService.saveDraft(draft, {
      fallbackLanguage: 'pt',
    });
    expect((await library.readScript(saved.value)).readingLanguage).toBe(
      expected,
    );
  });

  test('changes without the detected language', async () => {
    await scriptStorage.setReadingLanguage(id, 'es');
    expect(await library.readScript(id)).toMatchObject({
      readingLanguage: 'es',
      detectedLanguage: 'en',
    });
  });
});

describe('position', () => {
  test('survives a relaunch', async () => {
    await library.savePosition(id, SECOND_SENTENCE_TOKEN);
    const relaunched = createTestLibrary({
      keyValueStore: library.keyValueStore,
    });
    expect(await relaunched.readRemainingText(id)).toBe(SECOND_SENTENCE);
  });

  test('returns to the top once the script is finished', async () => {
    await library.savePosition(id, 11);
    expect(await library.readRemainingText(id)).toBe(BODY);
  });

  test('is saved without rewriting the body or the index', async () => {
    const setMany = jest.spyOn(library.keyValueStore, 'setMany');
    await library.savePosition(id, 1);
    expect(setMany.mock.calls).toEqual([
      [{ [`script:${id}`]: expect.any(String) }],
    ]);
  });
});

describe('renaming', () => {
  test('changes the title and keeps the order', async () => {
    await library.importFile('second.txt', 'Two');
    await scriptStorage.renameScript(id, ' Crossing ');
    expect(await library.listTitles()).toEqual(['second', 'Crossing']);
  });

  test('rejects an invalid title', async () => {
    expect((await scriptStorage.renameScript(id, ' ')).code).toBe(
      'invalid_title',
    );
  });
});

describe('deleting', () => {
  test('leaves no trace of the script, its font size included', async () => {
    await library.settingsStorage.updateSettings({
      fontSizeOverride: { [id]: 60 },
    });
    await scriptStorage.deleteScript(id);
    expect(JSON.stringify(library.keyValueStore.getEntries())).not.toContain(
      id,
    );
  });

  test('is not undone by a late write', async () => {
    await Promise.all([
      scriptStorage.deleteScript(id),
      scriptStorage.markScriptOpened(id),
    ]);
    expect(await library.listTitles()).toEqual([]);
  });
});

test('concurrent changes to one script all take effect', async () => {
  await Promise.all([
    scriptStorage.renameScript(id, 'Crossing'),
    scriptStorage.setReadingLanguage(id, 'ja'),
    library.savePosition(id, 3),
  ]);
  expect(await library.readScript(id)).toMatchObject({
    title: 'Crossing',
    readingLanguage: 'ja',
    lastPositionToken: 3,
  });
});

describe('findExistingScript', () => {
  const findExisting = async (name, body) => {
    const draft = await library.readDraft(name, body);
    return (await library.importService.findExistingScript(draft)).value;
  };

  test('finds a renamed script by its file name', async () => {
    await scriptStorage.renameScript(id, 'Crossing');
    expect(await findExisting('Ferry.TXT', 'New')).toEqual({
      id,
      title: 'Crossing',
      isUnchanged: false,
    });
  });

  test('prefers the script whose text is the same', async () => {
    await library.importFile('ferry.txt', 'A later copy');
    expect(await findExisting('ferry.txt', BODY)).toMatchObject({
      id,
      isUnchanged: true,
    });
  });

  test('finds nothing for another file name', async () => {
    expect(await findExisting('other.txt', BODY)).toBeNull();
  });

  test('never matches pasted text', async () => {
    const { importService } = createTestLibrary({
      readClipboardText: async () => BODY,
    });
    const { value: draft } = await importService.readClipboard();
    await importService.saveDraft(draft);
    expect((await importService.findExistingScript(draft)).value).toBeNull();
  });
});

describe('replaceScript', () => {
  const replaceWithLongerText = async () =>
    library.importService.replaceScript(
      id,
      await library.readDraft('ferry.txt', `Good morning. ${BODY}`),
    );

  test('updates the one entry in the list', async () => {
    await replaceWithLongerText();
    expect((await scriptStorage.listScripts()).value.summaries).toMatchObject([
      { id, wordCount: 13 },
    ]);
  });

  test('keeps the title and the reading language', async () => {
    await scriptStorage.renameScript(id, 'Crossing');
    await scriptStorage.setReadingLanguage(id, 'es');
    await replaceWithLongerText();
    expect(await library.readScript(id)).toMatchObject({
      title: 'Crossing',
      readingLanguage: 'es',
    });
  });

  test('keeps the position on the same word', async () => {
    await library.savePosition(id, SECOND_SENTENCE_TOKEN);
    await replaceWithLongerText();
    expect(await library.readRemainingText(id)).toBe(SECOND_SENTENCE);
  });

  test('transfers a position that is saved afterwards from the old text', async () => {
    const { parsedScript } = (await scriptStorage.openScript(id)).value;
    await replaceWithLongerText();
    await scriptStorage.savePosition(id, parsedScript, SECOND_SENTENCE_TOKEN);
    expect(await library.readRemainingText(id)).toBe(SECOND_SENTENCE);
  });
});
