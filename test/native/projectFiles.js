import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Jest runs in the project's root directory, so all paths here are relative to it.

export const readText = (...segments) =>
  readFileSync(path.join(...segments), 'utf8');

/** Returns the paths under `directory` that match `pattern`, including `directory` itself as a prefix. */
export const findFiles = (directory, pattern) =>
  readdirSync(directory, { recursive: true })
    .map(name => path.join(directory, name))
    .filter(filePath => pattern.test(filePath));

export const findMissingPaths = paths =>
  paths.filter(filePath => !existsSync(filePath));

/** Returns the distinct values of the first capture group of `pattern` in `text`, sorted. */
export const collectMatches = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();
