import path from 'node:path';
import { zipSync } from 'fflate';
import { createToneModelFiles } from './toneModel.mjs';

/** Returns the tone model packed like a published model: a zip with one directory, `name`. */
export const createToneModelZip = name => {
  // Nested objects become directory entries, without which vosk-browser cannot extract a zip.
  const directories = {};
  for (const [filePath, content] of Object.entries(createToneModelFiles())) {
    const { dir, base } = path.posix.parse(filePath);
    directories[dir] ??= {};
    directories[dir][base] = new Uint8Array(Buffer.from(content));
  }
  return zipSync({ [name]: directories });
};
