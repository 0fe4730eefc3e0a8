/** `npm run dev [-- --port PORT]`: serves the app to a browser with Metro. */
import { parseArgs } from 'node:util';
import Metro from 'metro';
import { resolveProjectPath } from '../tools/paths.mjs';
import {
  BUNDLE_ROUTE,
  LOOPBACK_HOST,
  createStaticMiddleware,
} from './server/staticMiddleware.mjs';
import { createWebMetroConfig } from './server/webMetroConfig.mjs';

// Metro's usual port, 8081, stays free for `npm start`.
const DEFAULT_PORT = '8090';
const MAX_PORT = 65535;
const METRO_BUNDLE_URL = '/dev/index.bundle?platform=web&dev=true';

const parsePort = () => {
  const { port } = parseArgs({
    options: { port: { type: 'string', default: DEFAULT_PORT } },
  }).values;
  if (!/^\d+$/.test(port) || Number(port) > MAX_PORT) {
    throw new Error(
      `--port must be an integer from 0 to ${MAX_PORT}, but is "${port}".`,
    );
  }
  return Number(port);
};

const redirectBundleRequest = (request, response, next) => {
  if (request.url === BUNDLE_ROUTE) {
    response.writeHead(307, { Location: METRO_BUNDLE_URL }).end();
  } else {
    next();
  }
};

const startDevServer = async port => {
  const { httpServer } = await Metro.runServer(
    createWebMetroConfig({ server: { port } }),
    {
      host: LOOPBACK_HOST,
      unstable_extraMiddleware: [
        redirectBundleRequest,
        createStaticMiddleware({
          modelsDirectory: resolveProjectPath('models'),
        }),
      ],
    },
  );
  console.log(
    `\nCuewren is running at http://${LOOPBACK_HOST}:${
      httpServer.address().port
    }`,
  );
  console.log(
    'The first page load builds the bundle, which takes about a minute.\n',
  );
};

try {
  await startDevServer(parsePort());
} catch (error) {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Choose another with: npm run dev -- --port PORT`
      : error.message,
  );
  process.exitCode = 1;
}
