import { zipSync } from 'fflate';
import { createToneModelFiles } from './toneModel.mjs';

/** Returns the tone model packed like a published model: a zip with one directory, `name`. */
export const createToneModelZip = name => {
  const entries = Object.entries(createToneModelFiles()).map(
    ([filePath, content]) => [
      `${name}/${filePath}`,
      new Uint8Array(Buffer.from(content)),
    ],
  );
  return zipSync(Object.fromEntries(entries));
};
