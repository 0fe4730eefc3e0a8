import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { installModel } from './installModel.mjs';
import { selectModelsToInstall } from './modelSelection.mjs';
import { createProgressReporter } from './progressReporter.mjs';
import { resolveProjectPath } from '../paths.mjs';

const PUBLISHER_URL = 'https://alphacephei.com/vosk/models';
const MANIFEST_PATH = resolveProjectPath('src/constants/models.json');

const USAGE = `Usage: npm run models -- [LANGUAGE...] [OPTIONS]

Downloads, verifies and unpacks the speech models that the app bundles.

  LANGUAGE            ko, en, ja, es or pt (default: all five)
  --large LANGUAGE    also take the large es or ja model; may be repeated
  --from SOURCE       base URL or directory that holds the zips
                      (default: ${PUBLISHER_URL})
  --output DIRECTORY  where to install (default: models)`;

const OPTIONS = {
  large: { type: 'string', multiple: true, default: [] },
  from: { type: 'string', default: PUBLISHER_URL },
  output: { type: 'string', default: resolveProjectPath('models') },
  help: { type: 'boolean', short: 'h' },
};

const fetchModels = async () => {
  const { values, positionals } = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const manifest = JSON.parse(readFileSync(MANIFEST_PATH, 'utf8'));
  const models = selectModelsToInstall(manifest, {
    languages: positionals,
    largeLanguages: values.large,
  });
  for (const model of models) {
    await installModel(model, {
      source: values.from,
      outputDirectory: values.output,
      onProgress: createProgressReporter(model, process.stdout),
    });
    const check = model.sha256 === null ? 'size' : 'size and checksum';
    console.log(`${model.name}: installed, ${check} verified`);
  }
};

try {
  await fetchModels();
} catch (error) {
  console.error(
    `\n${error.message}\nSee docs/models.md, or run: npm run models -- --help`,
  );
  process.exitCode = 1;
}
