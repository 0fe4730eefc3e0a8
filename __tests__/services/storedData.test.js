import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../src/constants/settings.js';
import EARLY_SETTINGS_ENTRIES from '../../test/fixtures/storage/settingsWithoutDisplayFields.json';
import STORED_ENTRIES from '../../test/fixtures/storage/version1.json';
import { createMemoryKeyValueStore } from '../../test/standIns/memoryKeyValueStore.js';
import { createTestLibrary } from '../../test/support/testLibrary.js';

const LESSON_ID = '3f0c8a52-6d1e-4b7a-9c34-0a5e7d21b8f6';
const KOREAN_ID = '9b7e41d0-2c58-4f13-8a6d-5e90c3f7a214';
const JAPANESE_ID = 'c41d92e7-85ab-4060-b3f9-7d2a16e8c505';
const TITLES = ['japanese', '타이어 교체', 'Fixing a Flat Tyre'];
const RECORD_KEY = `script:${KOREAN_ID}`;
const BODY_KEY = `${RECORD_KEY}:body`;
const TRUNCATED_JSON = '{"id":"9b7';

/** Opens the version 1 fixture with `overrides` in place of some of its values. */
const openLibrary = overrides =>
  createTestLibrary({
    keyValueStore: createMemoryKeyValueStore({
      ...STORED_ENTRIES,
      ...overrides,
    }),
  });

describe('data stored in format version 1', () => {
  test('lists every script', async () => {
    expect(await openLibrary().listTitles()).toEqual(TITLES);
  });

  test('opens a script with all its fields', async () => {
    expect(await openLibrary().readScript(LESSON_ID)).toMatchObject({
      title: 'Fixing a Flat Tyre',
      fileName: 'lesson.md',
      format: 'md',
      detectedLanguage: 'en',
      readingLanguage: 'es',
      importedAt: '2027-01-01T09:01:00.000Z',
    });
  });

  test.each([
    [LESSON_ID, /^ride away in ten minutes/],
    [KOREAN_ID, /^교체하는 순서를/],
    [JAPANESE_ID, /^手順をご説明します/],
  ])('opens %s at its saved position', async (id, expectedText) => {
    expect(await openLibrary().readRemainingText(id)).toMatch(expectedText);
  });

  test('loads every setting', async () => {
    const { value } = await openLibrary().settingsStorage.loadSettings();
    expect({ ...value, version: 1 }).toMatchObject(
      JSON.parse(STORED_ENTRIES.settings),
    );
  });

  test('completes settings that lack the display fields with the defaults', async () => {
    const { settingsStorage } = openLibrary(EARLY_SETTINGS_ENTRIES);
    expect((await settingsStorage.loadSettings()).value).toEqual({
      ...DEFAULT_SETTINGS,
      ...JSON.parse(EARLY_SETTINGS_ENTRIES.settings),
    });
  });
});

describe('a damaged index', () => {
  test.each([
    ['is missing', null],
    ['is truncated', TRUNCATED_JSON],
    ['has the wrong shape', '[1]'],
    ['lists nothing', '{"summaries":[]}'],
    ['has one invalid entry', STORED_ENTRIES.scripts.replace('"title"', '"x"')],
  ])('is rebuilt when it %s', async (_, scripts) => {
    expect(await openLibrary({ scripts }).listTitles()).toEqual(TITLES);
  });

  test('does not lose scripts at the next import', async () => {
    const library = openLibrary({ scripts: TRUNCATED_JSON });
    await library.importFile('new.txt', 'Hello');
    expect(await library.listTitles()).toHaveLength(4);
  });

  test('does not restore a script whose keys could not be removed', async () => {
    const library = openLibrary();
    jest
      .spyOn(library.keyValueStore, 'removeMany')
      .mockRejectedValue(new Error('EIO'));
    await library.scriptStorage.deleteScript(JAPANESE_ID);
    await library.keyValueStore.setItem('scripts', TRUNCATED_JSON);
    expect(await library.listTitles()).toEqual(TITLES.slice(1));
  });

  test('counts a script with neither record nor body as damaged', async () => {
    const { scriptStorage } = openLibrary({
      scripts: null,
      [RECORD_KEY]: TRUNCATED_JSON,
      [BODY_KEY]: null,
    });
    expect((await scriptStorage.listScripts()).value).toMatchObject({
      summaries: [{ id: JAPANESE_ID }, { id: LESSON_ID }],
      damagedCount: 1,
    });
  });
});

describe('a damaged record', () => {
  test.each([TRUNCATED_JSON, 'null', '{}', null])(
    '%j is recovered from the index and the body',
    async json => {
      expect(
        await openLibrary({ [RECORD_KEY]: json }).readScript(KOREAN_ID),
      ).toMatchObject({
        title: '타이어 교체',
        readingLanguage: 'ko',
        lastPositionToken: 0,
      });
    },
  );

  test('keeps its valid fields, such as the position', async () => {
    const json = STORED_ENTRIES[RECORD_KEY].replace('"txt"', '7');
    expect(
      await openLibrary({ [RECORD_KEY]: json }).readRemainingText(KOREAN_ID),
    ).toMatch(/^교체하는/);
  });

  test('is titled from its body when the index is damaged too', async () => {
    const library = openLibrary({
      scripts: null,
      [`script:${LESSON_ID}`]: TRUNCATED_JSON,
    });
    expect(await library.listTitles()).toContain('Fixing a Flat Tyre');
  });

  test('is preserved when the recovered record is written', async () => {
    const library = openLibrary({ [RECORD_KEY]: TRUNCATED_JSON });
    await library.savePosition(KOREAN_ID, 1);
    expect(await library.keyValueStore.getItem(`${RECORD_KEY}:damaged`)).toBe(
      TRUNCATED_JSON,
    );
  });
});

describe('a script whose body is lost', () => {
  test('fails to open with script_damaged', async () => {
    const { scriptStorage } = openLibrary({ [BODY_KEY]: null });
    expect((await scriptStorage.openScript(KOREAN_ID)).code).toBe(
      'script_damaged',
    );
  });

  test('can be deleted, even with a damaged record', async () => {
    const library = openLibrary({ [BODY_KEY]: null, [RECORD_KEY]: '?' });
    await library.scriptStorage.deleteScript(KOREAN_ID);
    expect(await library.listTitles()).toEqual([TITLES[0], TITLES[2]]);
  });

  test('can be replaced from its file', async () => {
    const library = openLibrary({ [BODY_KEY]: null });
    const draft = await library.readDraft('korean.txt', '다시 시작');
    await library.importService.replaceScript(KOREAN_ID, draft);
    expect(await library.readRemainingText(KOREAN_ID)).toBe('다시 시작');
  });
});

test('any value in any one key leaves every script listed', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(STORED_ENTRIES)),
      fc.oneof(fc.string(), fc.json()),
      async (key, value) => {
        expect(await openLibrary({ [key]: value }).listTitles()).toEqual(
          TITLES,
        );
      },
    ),
    { seed: 20270109, numRuns: 200 },
  );
});
