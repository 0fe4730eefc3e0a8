/**
 * Builds the Android and iOS release bundles, compiles each with hermesc, and checks in its source
 * map that it holds only shipped code.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from './paths.mjs';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BY_HOST[process.platform],
);

/** The top-level files and directories that a release may take modules from. */
const SHIPPED_ROOTS = [
  'index.js',
  'App.js',
  'app.json',
  'package.json',
  'assets',
  'src',
  'node_modules',
];

// Metro generates this module, which defines `__DEV__` and `process.env`.
const METRO_PRELUDE = '__prelude__';

const runCommand = (command, args) =>
  execFileSync(command, args, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const listModulePaths = sourceMapPath =>
  JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sources.filter(source => source !== METRO_PRELUDE)
    .map(source => path.relative(PROJECT_ROOT, source));

const assertOnlyShippedModules = (platform, modulePaths) => {
  if (!modulePaths.includes('App.js')) {
    throw new Error(`The ${platform} source map does not list App.js.`);
  }
  const unexpectedPaths = modulePaths.filter(
    modulePath => !SHIPPED_ROOTS.includes(modulePath.split(path.sep)[0]),
  );
  if (unexpectedPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle holds modules outside SHIPPED_ROOTS:\n${unexpectedPaths.join(
        '\n',
      )}`,
    );
  }
};

const formatFileSize = filePath =>
  `${(statSync(filePath).size / 1_000_000).toFixed(2)} MB`;

const checkReleaseBundle = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  // Gradle and Xcode also disable minification when the bundle is compiled for Hermes.
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  const modulePaths = listModulePaths(sourceMapPath);
  assertOnlyShippedModules(platform, modulePaths);
  runCommand(HERMESC, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  console.log(
    `${platform}: ${
      modulePaths.length
    } modules, none from dev/ or test/; ${formatFileSize(
      bytecodePath,
    )} of bytecode`,
  );
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  checkReleaseBundle(platform);
}
