import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import MODELS from '../../src/constants/models.json';
import { readText } from '../../test/native/projectFiles.js';
import { setUpTemporaryDirectory } from '../../test/native/temporaryDirectory.js';

const SCRIPT_PATH = 'tools/checkBundledModels.mjs';
const DEFAULT_MODELS = MODELS.filter(model => model.isDefault);

const resolvePath = setUpTemporaryDirectory();

const runCheck = unpackedModels => {
  unpackedModels.forEach(model => mkdirSync(resolvePath(model.name)));
  return spawnSync(process.execPath, [SCRIPT_PATH, resolvePath()], {
    encoding: 'utf8',
  });
};

test('passes with the default models', () => {
  expect(runCheck(DEFAULT_MODELS).status).toBe(0);
});

test('fails without models and names the command that fetches them', () => {
  expect(runCheck([])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('npm run models'),
  });
});

test('names a single missing model', () => {
  const [missingModel, ...otherModels] = DEFAULT_MODELS;
  expect(runCheck(otherModels).stderr).toContain(
    `models: ${missingModel.name}\n`,
  );
});

test.each(['android/app/build.gradle', 'ios/bundle-models.sh'])(
  '%s runs the check',
  buildFile => {
    expect(readText(buildFile)).toContain(SCRIPT_PATH);
  },
);
