import { LANGUAGE_CODES } from '../../src/constants/languages.js';
import MODELS from '../../src/constants/models.json';
import { selectModel } from '../../src/utils/modelCatalog.js';

const DEFAULT_NAMES = MODELS.filter(model => model.isDefault).map(
  model => model.name,
);

test.each(LANGUAGE_CODES)('a default build has a fast %s model', language => {
  expect(selectModel(DEFAULT_NAMES, 'fast', language)).toMatchObject({
    language,
    tier: 'fast',
  });
});

test('selects the accurate model when the build has one', () => {
  expect(selectModel(DEFAULT_NAMES, 'accurate', 'en').name).toBe(
    'vosk-model-en-us-0.22-lgraph',
  );
});

test('falls back to the fast model when the accurate one is not bundled', () => {
  expect(selectModel(DEFAULT_NAMES, 'accurate', 'es').name).toBe(
    'vosk-model-small-es-0.42',
  );
});

test('returns null when the build has no model for the language', () => {
  expect(selectModel(['vosk-model-small-en-us-0.15'], 'fast', 'ko')).toBeNull();
});

test('every default model has a SHA-256 checksum', () => {
  const unverifiedModels = MODELS.filter(
    model => model.isDefault && !/^[0-9a-f]{64}$/.test(model.sha256),
  );
  expect(unverifiedModels).toEqual([]);
});
