import path from 'node:path';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');

/** Returns the absolute path of a file or directory in the project. */
export const resolveProjectPath = relativePath =>
  path.join(PROJECT_ROOT, relativePath);
