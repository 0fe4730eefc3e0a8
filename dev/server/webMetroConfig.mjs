import path from 'node:path';
import Metro from 'metro';
import phoneConfig from '../../metro.config.js';
import { PROJECT_ROOT, resolveProjectPath } from '../../tools/paths.mjs';

const UNWATCHED_DIRECTORIES = [
  'android',
  'build',
  'ios',
  'models',
  'test-results',
];

const escapeRegExp = text => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

const createDirectoryPattern = directory =>
  new RegExp(
    `^${escapeRegExp(resolveProjectPath(directory))}(${escapeRegExp(
      path.sep,
    )}|$)`,
  );

// react-native-web is the browser's platform. No other module is mapped.
const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );

/** Returns the phone's Metro configuration, adapted to the `web` platform. */
export const createWebMetroConfig = overrides =>
  Metro.mergeConfig(
    phoneConfig,
    {
      watchFolders: [PROJECT_ROOT],
      resolver: {
        platforms: ['web'],
        resolverMainFields: ['browser', 'module', 'main'],
        unstable_conditionNames: [],
        blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
        resolveRequest,
      },
      transformer: {
        assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
      },
      serializer: {
        getModulesRunBeforeMainModule: () => [],
        getPolyfills: () => [],
      },
    },
    overrides,
  );
