import { DEFAULT_SETTINGS } from '../../src/constants/settings.js';
import { createMemoryKeyValueStore } from '../../test/standIns/memoryKeyValueStore.js';
import { createTestLibrary } from '../../test/support/testLibrary.js';

const createLibraryWithSettings = json =>
  createTestLibrary({
    keyValueStore: createMemoryKeyValueStore({ settings: json }),
  });

const loadSettings = async ({ settingsStorage }) =>
  (await settingsStorage.loadSettings()).value;

test('a fresh install has the defaults', async () => {
  expect(await loadSettings(createTestLibrary())).toEqual(DEFAULT_SETTINGS);
});

test('concurrent updates all take effect', async () => {
  const library = createTestLibrary();
  await Promise.all(
    [{ theme: 'dark' }, { mirror: true }].map(
      library.settingsStorage.updateSettings,
    ),
  );
  expect(await loadSettings(library)).toMatchObject({
    theme: 'dark',
    mirror: true,
  });
});

test('font size overrides are merged per script', async () => {
  const library = createLibraryWithSettings('{"fontSizeOverride":{"a":20}}');
  await library.settingsStorage.updateSettings({ fontSizeOverride: { b: 96 } });
  expect((await loadSettings(library)).fontSizeOverride).toEqual({
    a: 20,
    b: 96,
  });
});

test('invalid fields get their defaults and valid ones are kept', async () => {
  const library = createLibraryWithSettings(
    JSON.stringify({
      theme: 'dark',
      model: 'huge',
      mirror: 'yes',
      defaultFontSize: 500,
      guideLinePct: '40',
      fontSizeOverride: { a: 'big' },
    }),
  );
  expect(await loadSettings(library)).toEqual({
    ...DEFAULT_SETTINGS,
    theme: 'dark',
  });
});

test.each(['{"theme":"da', 'null', '[]', '7', ''])(
  'the damaged value %j loads as the defaults',
  async json => {
    expect(await loadSettings(createLibraryWithSettings(json))).toEqual(
      DEFAULT_SETTINGS,
    );
  },
);

test('an update preserves the damaged value that it replaces', async () => {
  const { settingsStorage, keyValueStore } = createLibraryWithSettings('{"the');
  await settingsStorage.updateSettings({ mirror: true });
  expect(await keyValueStore.getItem('settings:damaged')).toBe('{"the');
});
