import { createReadStream, existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { resolveProjectPath } from '../../tools/paths.mjs';

export const LOOPBACK_HOST = '127.0.0.1';

/** The URL path from which app.html loads the JavaScript bundle. */
export const BUNDLE_ROUTE = '/app.js';

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.otf': 'font/otf',
};

const FILE_ROUTES = {
  '/': resolveProjectPath('dev/public/frame.html'),
  '/app': resolveProjectPath('dev/public/app.html'),
  '/vosk.js': resolveProjectPath('node_modules/vosk-browser/dist/vosk.js'),
};

const DIRECTORY_ROUTES = {
  '/fonts': resolveProjectPath('assets/fonts'),
  '/public': resolveProjectPath('dev/public'),
  '/samples': resolveProjectPath('dev/samples'),
};

const listFileNames = directory =>
  directory && existsSync(directory)
    ? readdirSync(directory, { withFileTypes: true })
        .filter(entry => !entry.isDirectory())
        .map(entry => entry.name)
    : [];

const sendFile = (response, filePath) => {
  response.setHeader(
    'Content-Type',
    CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
  );
  // A page that is closed or reloaded aborts its transfers, which needs no report.
  pipeline(createReadStream(filePath), response).catch(() =>
    response.destroy(),
  );
};

/**
 * Serves the pages, fonts, samples and models. A directory route lists its file names as JSON.
 * @param {string|null} options.modelsDirectory Holds the model zips; null serves none.
 * @param {Record<string, string>} [options.extraFileRoutes] File paths by URL path.
 */
export const createStaticMiddleware = ({
  modelsDirectory,
  extraFileRoutes,
}) => {
  const fileRoutes = { ...FILE_ROUTES, ...extraFileRoutes };
  const directoryRoutes = { ...DIRECTORY_ROUTES, '/models': modelsDirectory };

  const findFileInDirectory = urlPath => {
    const { dir: route, base: fileName } = path.posix.parse(urlPath);
    const directory = directoryRoutes[route];
    return listFileNames(directory).includes(fileName)
      ? path.join(directory, fileName)
      : null;
  };

  return (request, response, next) => {
    const [urlPath] = request.url.split('?');
    const filePath = fileRoutes[urlPath] ?? findFileInDirectory(urlPath);
    if (filePath) {
      sendFile(response, filePath);
    } else if (Object.hasOwn(directoryRoutes, urlPath)) {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(listFileNames(directoryRoutes[urlPath])));
    } else {
      next();
    }
  };
};
