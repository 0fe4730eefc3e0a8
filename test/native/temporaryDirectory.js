import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Gives each test an empty directory. Returns a function that resolves paths inside it. */
export const setUpTemporaryDirectory = () => {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'cuewren native '));
  });
  afterEach(() => rmSync(directory, { recursive: true }));
  return (...segments) => path.join(directory, ...segments);
};
