import path from 'node:path';

// run.mjs sets both variables.
const { NATIVE_BUILD_DIRECTORY, LIBVOSK_DIRECTORY } = process.env;

/** Returns the command line, as an array, that runs a Kotlin driver. */
export const getKotlinCommand = (
  mainClass,
  libraryDirectory = LIBVOSK_DIRECTORY,
) => [
  'java',
  `-Djna.library.path=${libraryDirectory}`,
  '-classpath',
  path.join(NATIVE_BUILD_DIRECTORY, '*'),
  mainClass,
];

/** @param {'address'|'thread'} sanitizer */
export const getCppCommand = sanitizer => [
  path.join(NATIVE_BUILD_DIRECTORY, `engine-${sanitizer}`),
];
