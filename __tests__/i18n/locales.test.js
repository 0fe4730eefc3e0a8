import { readdirSync, readFileSync } from 'node:fs';
import { LANGUAGE_CODES } from '../../src/constants/languages.js';
import {
  createI18n,
  resolveInterfaceLanguage,
} from '../../src/i18n/createI18n.js';

const flattenMessages = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );

const listMessages = language =>
  flattenMessages(
    createI18n(language).getResourceBundle(language, 'translation'),
  );

const listKeysAndPlaceholders = language =>
  listMessages(language).map(([key, text]) => [
    key,
    text.match(/{{.*?}}/g)?.sort(),
  ]);

describe.each(LANGUAGE_CODES)('locale %s', language => {
  it('has the keys and placeholders of English', () => {
    expect(listKeysAndPlaceholders(language)).toEqual(
      listKeysAndPlaceholders('en'),
    );
  });

  it('has no empty message', () => {
    expect(listMessages(language).filter(([, text]) => text === '')).toEqual(
      [],
    );
  });
});

it('defines every literal key that the source code translates', () => {
  const i18n = createI18n('en');
  const keys = readdirSync('src', { recursive: true })
    .filter(path => path.endsWith('.js'))
    .flatMap(path => [
      ...readFileSync(`src/${path}`, 'utf8').matchAll(/\bt\('([\w.]+)'/g),
    ])
    .map(match => match[1]);
  expect(keys).toContain('library.openFile');
  expect(keys.filter(key => !i18n.exists(key, { count: 1 }))).toEqual([]);
});

it.each([
  ['ja', ['es'], 'ja'],
  ['system', ['de', 'pt', 'en'], 'pt'],
  ['system', ['de'], 'en'],
])(
  'resolves the setting %s with preferred languages %j to %s',
  (uiLanguage, preferredLanguages, expected) => {
    expect(resolveInterfaceLanguage(uiLanguage, preferredLanguages)).toBe(
      expected,
    );
  },
);

it('inserts a script title as plain text', () => {
  const title = '<b>Q&A</b> {{title}} $t(common.save)';
  expect(createI18n('en').t('library.moreActions', { title })).toBe(
    `More actions for ${title}`,
  );
});
