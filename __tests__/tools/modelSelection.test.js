import MODELS from '../../src/constants/models.json';
import { selectModelsToInstall } from '../../tools/models/modelSelection.mjs';

const selectNames = ({ languages = [], largeLanguages = [] }) =>
  selectModelsToInstall(MODELS, { languages, largeLanguages }).map(
    model => model.name,
  );

test('takes the five fast models and English accurate by default', () => {
  expect(selectNames({})).toEqual([
    'vosk-model-small-ko-0.22',
    'vosk-model-small-en-us-0.15',
    'vosk-model-small-ja-0.22',
    'vosk-model-small-es-0.42',
    'vosk-model-small-pt-0.3',
    'vosk-model-en-us-0.22-lgraph',
  ]);
});

test('takes only the named languages', () => {
  expect(selectNames({ languages: ['es', 'ko'] })).toEqual([
    'vosk-model-small-ko-0.22',
    'vosk-model-small-es-0.42',
  ]);
});

test('a large model comes with the fast model of its language', () => {
  expect(selectNames({ languages: ['ko'], largeLanguages: ['ja'] })).toEqual([
    'vosk-model-small-ko-0.22',
    'vosk-model-small-ja-0.22',
    'vosk-model-ja-0.22',
  ]);
});

test('rejects an unknown language', () => {
  expect(() => selectNames({ languages: ['fr'] })).toThrow(
    'LANGUAGE must be one of ko, en, ja, es, pt, but is "fr".',
  );
});

test('rejects --large for a language that has no optional model', () => {
  expect(() => selectNames({ largeLanguages: ['ko'] })).toThrow(
    '--large must be one of ja, es, but is "ko".',
  );
});
