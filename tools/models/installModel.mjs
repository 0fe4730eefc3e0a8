import { existsSync } from 'node:fs';
import { appendFile, mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import {
  copyArchive,
  extractModel,
  getArchiveLocation,
  verifyArchive,
} from './modelArchive.mjs';

// Halves the interval between partial results, to 120 ms. docs/following.md has the measurements.
const LOW_LATENCY_OPTION = '--frames-per-chunk=12';

/** Vosk reads no configuration file in the flat layout, so such a model is left unchanged. */
const configureLowLatency = async modelDirectory => {
  const configPath = path.join(modelDirectory, 'conf/model.conf');
  if (existsSync(configPath)) {
    await appendFile(configPath, `\n${LOW_LATENCY_OPTION}\n`);
  }
};

const removeDirectory = directory =>
  rm(directory, { recursive: true, force: true });

/**
 * Ensures that `outputDirectory` holds `<name>.zip` and `unpacked/vosk-models/<name>`.
 * Each is staged outside `unpacked` and then renamed, so a build never bundles a partial model.
 * @param {object} model A manifest entry.
 * @param {string} options.source A base URL or a directory that holds the zip.
 * @param {(byteCount: number) => void} [options.onProgress]
 */
export const installModel = async (
  model,
  { source, outputDirectory, onProgress = () => {} },
) => {
  const zipPath = path.resolve(outputDirectory, `${model.name}.zip`);
  const unpackedPath = path.resolve(
    outputDirectory,
    'unpacked/vosk-models',
    model.name,
  );
  const stagingDirectory = path.resolve(
    outputDirectory,
    `${model.name}.partial`,
  );

  // An interrupted run leaves its staging directory behind.
  await removeDirectory(stagingDirectory);
  await mkdir(stagingDirectory, { recursive: true });
  try {
    if (existsSync(zipPath)) {
      await verifyArchive(zipPath, model, zipPath);
    } else {
      const location = getArchiveLocation(source, model);
      const stagedZipPath = path.join(stagingDirectory, 'download.zip');
      await copyArchive(location, stagedZipPath, onProgress);
      await verifyArchive(stagedZipPath, model, location);
      await rename(stagedZipPath, zipPath);
    }

    if (!existsSync(unpackedPath)) {
      const stagedModelPath = await extractModel(zipPath, stagingDirectory);
      if (model.tier === 'fast') {
        await configureLowLatency(stagedModelPath);
      }
      await mkdir(path.dirname(unpackedPath), { recursive: true });
      await rename(stagedModelPath, unpackedPath);
    }
  } finally {
    await removeDirectory(stagingDirectory);
  }
};
