/**
 * Fails a release build that would lack a default speech model. Gradle and Xcode both run it.
 * Usage: node tools/checkBundledModels.mjs [modelsDirectory]
 */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { resolveProjectPath } from './paths.mjs';

const modelsDirectory =
  process.argv[2] ?? resolveProjectPath('models/unpacked/vosk-models');
const models = JSON.parse(
  readFileSync(resolveProjectPath('src/constants/models.json'), 'utf8'),
);

const missingNames = models
  .filter(model => model.isDefault)
  .map(model => model.name)
  .filter(name => !existsSync(path.join(modelsDirectory, name)));

if (missingNames.length > 0) {
  // Xcode lists a line that starts with "error:" among the build's issues.
  console.error(
    `error: Run \`npm run models\` before a release build. Missing speech models: ${missingNames.join(
      ', ',
    )}`,
  );
  process.exitCode = 1;
}
