import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Readable } from 'node:stream';
import extractZip from 'extract-zip';

// The Portuguese model has Vosk's old flat layout.
const ACOUSTIC_MODEL_PATHS = ['am/final.mdl', 'final.mdl'];

const isUrl = location => /^https?:\/\//i.test(location);

/** Returns the URL or path of the model's zip under `source`, a base URL or a directory. */
export const getArchiveLocation = (source, model) =>
  isUrl(source)
    ? `${source.replace(/\/$/, '')}/${model.name}.zip`
    : path.resolve(source, `${model.name}.zip`);

const openLocation = async location => {
  if (!isUrl(location)) {
    return createReadStream(location);
  }
  const response = await fetch(location);
  if (!response.ok) {
    throw new Error(`HTTP status ${response.status}`);
  }
  return Readable.fromWeb(response.body);
};

/** Copies the URL or path `location` to `zipPath`, reporting the byte count so far. */
export const copyArchive = async (location, zipPath, onProgress) => {
  try {
    const input = await openLocation(location);
    let byteCount = 0;
    input.on('data', chunk => {
      byteCount += chunk.length;
      onProgress(byteCount);
    });
    await pipeline(input, createWriteStream(zipPath));
  } catch (error) {
    // `fetch` reports every network error as "fetch failed", with the reason in `cause`.
    throw new Error(
      `Failed to copy ${location}: ${error.cause?.message || error.message}`,
    );
  }
};

/**
 * Throws unless the file at `zipPath` has the size and the checksum in the manifest entry.
 * @param {string} location The file's origin, for the error message.
 */
export const verifyArchive = async (zipPath, model, location) => {
  const { size } = await stat(zipPath);
  if (size !== model.zipBytes) {
    throw new Error(
      `${location} has ${size} bytes; expected ${model.zipBytes}.`,
    );
  }
  if (model.sha256 === null) {
    return;
  }
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(zipPath)) {
    hash.update(chunk);
  }
  const sha256 = hash.digest('hex');
  if (sha256 !== model.sha256) {
    throw new Error(
      `${location} has SHA-256 checksum ${sha256}; expected ${model.sha256}.`,
    );
  }
};

/** Extracts the zip under `directory`, and returns the path of the model directory in it. */
export const extractModel = async (zipPath, directory) => {
  await extractZip(zipPath, { dir: directory });
  const topLevelNames = await readdir(directory);
  const modelDirectory = topLevelNames
    .map(name => path.join(directory, name))
    .find(candidate =>
      ACOUSTIC_MODEL_PATHS.some(file => existsSync(path.join(candidate, file))),
    );
  if (!modelDirectory) {
    throw new Error(
      `${path.basename(zipPath)} contains no Vosk model: final.mdl is missing.`,
    );
  }
  return modelDirectory;
};
