import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import {
  copyArchive,
  extractModel,
  getArchiveLocation,
  verifyArchive,
} from './modelArchive.mjs';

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
      await mkdir(path.dirname(unpackedPath), { recursive: true });
      await rename(stagedModelPath, unpackedPath);
    }
  } finally {
    await removeDirectory(stagingDirectory);
  }
};
