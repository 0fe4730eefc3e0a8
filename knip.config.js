module.exports = {
  entry: [
    'bench/followAdapter.mjs',
    'bench/import/run.mjs',
    'dev/index.js',
    'dev/inspect.mjs',
    'dev/public/*.js',
    'test/browser/**/*.spec.mjs',
    'test/native/*.test.js',
    'tools/checkBundledModels.mjs',
  ],
  ignoreDependencies: [
    // Served to the browser as a script file.
    'vosk-browser',
  ],
};
