import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import Metro from 'metro';
import { resolveProjectPath } from '../../tools/paths.mjs';
import {
  BUNDLE_ROUTE,
  LOOPBACK_HOST,
  createStaticMiddleware,
} from './staticMiddleware.mjs';
import { createWebMetroConfig } from './webMetroConfig.mjs';

const BUNDLE_PATH = resolveProjectPath('build/web/app.js');
const SILENT_REPORTER = { update: () => {} };

const buildProductionBundle = async () => {
  await mkdir(path.dirname(BUNDLE_PATH), { recursive: true });
  await Metro.runBuild(createWebMetroConfig({ reporter: SILENT_REPORTER }), {
    entry: 'dev/index.js',
    platform: 'web',
    dev: false,
    minify: true,
    bundleOut: BUNDLE_PATH,
  });
};

/**
 * Serves the bundle that `startProductionServer` last built, on a free loopback port.
 * @param {string|null} [options.modelsDirectory] Holds model zips for real Vosk.
 * @returns {Promise<{ url: string, close: () => void }>}
 */
export const serveProductionBundle = async ({
  modelsDirectory = null,
} = {}) => {
  const serveStaticFile = createStaticMiddleware({
    modelsDirectory,
    extraFileRoutes: { [BUNDLE_ROUTE]: BUNDLE_PATH },
  });
  const server = createServer((request, response) =>
    serveStaticFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    close: () => {
      server.close();
      server.closeAllConnections();
    },
  };
};

/** Builds the minified production bundle of dev/index.js into build/web, and serves it. */
export const startProductionServer = async () => {
  await buildProductionBundle();
  return serveProductionBundle();
};
