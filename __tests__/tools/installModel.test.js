import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { zipSync } from 'fflate';
import { createToneModelZip } from '../../test/toneModel/toneModelZip.mjs';
import { installModel } from '../../tools/models/installModel.mjs';

const ZIP = createToneModelZip('tones');

const describeModel = zip => ({
  name: 'tones',
  tier: 'fast',
  zipBytes: zip.length,
  sha256: createHash('sha256').update(zip).digest('hex'),
});

const MODEL = describeModel(ZIP);

let server;
let handleRequest;
let temporaryDirectory;
let options;

const serveBytes = bytes =>
  handleRequest.mockImplementation((_, response) => response.end(bytes));
const getOutputPath = name => path.join(options.outputDirectory, name);
const isUnpacked = (file = 'am/final.mdl') =>
  existsSync(getOutputPath(`unpacked/vosk-models/tones/${file}`));

beforeEach(async () => {
  handleRequest = jest.fn();
  serveBytes(ZIP);
  server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'cuewren-models-'));
  options = {
    source: `http://127.0.0.1:${server.address().port}/mirror/`,
    outputDirectory: path.join(temporaryDirectory, 'models'),
  };
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
  rmSync(temporaryDirectory, { recursive: true });
});

test('requests the zip by model name under the source URL', async () => {
  await installModel(MODEL, options);
  expect(handleRequest.mock.calls.map(([request]) => request.url)).toEqual([
    '/mirror/tones.zip',
  ]);
});

test('leaves the zip and the unpacked model, and nothing else', async () => {
  await installModel(MODEL, options);
  expect(readdirSync(options.outputDirectory)).toEqual([
    'tones.zip',
    'unpacked',
  ]);
  expect(readFileSync(getOutputPath('tones.zip')).equals(ZIP)).toBe(true);
  expect(isUnpacked()).toBe(true);
});

test('reports progress up to the size of the zip', async () => {
  const onProgress = jest.fn();
  await installModel(MODEL, { ...options, onProgress });
  expect(onProgress).toHaveBeenLastCalledWith(ZIP.length);
});

test.each([
  ['fast', ['--frames-per-chunk=12']],
  ['accurate', []],
])(
  'after two runs, the chunk options of a %s model are %j',
  async (tier, expectedLines) => {
    await installModel({ ...MODEL, tier }, options);
    await installModel({ ...MODEL, tier }, options);
    const configPath = getOutputPath(
      'unpacked/vosk-models/tones/conf/model.conf',
    );
    const lines = readFileSync(configPath, 'utf8').split('\n');
    expect(lines.filter(line => line.includes('chunk'))).toEqual(expectedLines);
  },
);

test('installs from a directory', async () => {
  writeFileSync(path.join(temporaryDirectory, 'tones.zip'), ZIP);
  await installModel(MODEL, { ...options, source: temporaryDirectory });
  expect(isUnpacked()).toBe(true);
});

test('names the missing file when the source directory lacks the zip', async () => {
  await expect(
    installModel(MODEL, { ...options, source: temporaryDirectory }),
  ).rejects.toThrow(/tones\.zip: ENOENT/);
});

test('accepts the flat model layout under any directory name', async () => {
  const flatZip = zipSync({ 'other-name/final.mdl': new Uint8Array(1) });
  serveBytes(flatZip);
  await installModel(describeModel(flatZip), options);
  expect(isUnpacked('final.mdl')).toBe(true);
});

test('does not download an installed zip again', async () => {
  await installModel(MODEL, options);
  await installModel(MODEL, options);
  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test('rejects a damaged zip that is already in the output directory', async () => {
  await installModel(MODEL, options);
  writeFileSync(getOutputPath('tones.zip'), new Uint8Array(ZIP.length));
  await expect(installModel(MODEL, options)).rejects.toThrow('SHA-256');
});

test('installs nothing when the checksum is wrong', async () => {
  serveBytes(new Uint8Array(ZIP.length));
  await expect(installModel(MODEL, options)).rejects.toThrow(
    `expected ${MODEL.sha256}`,
  );
  expect(readdirSync(options.outputDirectory)).toEqual([]);
});

test('installs a model that has no checksum when its size matches', async () => {
  await installModel({ ...MODEL, sha256: null }, options);
  expect(isUnpacked()).toBe(true);
});

test('rejects a model that has no checksum when its size differs', async () => {
  serveBytes(ZIP.subarray(0, 100));
  await expect(
    installModel({ ...MODEL, sha256: null }, options),
  ).rejects.toThrow(`has 100 bytes; expected ${ZIP.length}`);
});

test('installs nothing when the connection drops', async () => {
  handleRequest.mockImplementation((_, response) => {
    response.setHeader('Content-Length', ZIP.length);
    response.write(ZIP.subarray(0, 100), () => response.destroy());
  });
  await expect(installModel(MODEL, options)).rejects.toThrow('Failed to copy');
  expect(readdirSync(options.outputDirectory)).toEqual([]);
});

test('reports an HTTP error status with the URL', async () => {
  handleRequest.mockImplementation((_, response) =>
    response.writeHead(404).end(),
  );
  await expect(installModel(MODEL, options)).rejects.toThrow(
    '/mirror/tones.zip: HTTP status 404',
  );
});

test('unpacks nothing from a zip that holds no model', async () => {
  const unrelatedZip = zipSync({ 'tones/README': new Uint8Array(1) });
  serveBytes(unrelatedZip);
  await expect(
    installModel(describeModel(unrelatedZip), options),
  ).rejects.toThrow('no Vosk model');
  expect(existsSync(getOutputPath('unpacked'))).toBe(false);
});

test('the command stops with status 1 at the first model that fails verification', async () => {
  const command = promisify(execFile)(process.execPath, [
    path.resolve(__dirname, '../../tools/models/fetchModels.mjs'),
    `--from=${options.source}`,
    `--output=${options.outputDirectory}`,
  ]);
  await expect(command).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('expected 86914329'),
  });
  expect(handleRequest).toHaveBeenCalledTimes(1);
});
