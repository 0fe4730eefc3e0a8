import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const SERVER_PATH = path.resolve(__dirname, '../../dev/server.mjs');

let serverProcess;
let serverUrl;

const readServerUrl = async () => {
  for await (const line of createInterface({ input: serverProcess.stdout })) {
    const match = line.match(/running at (\S+)/);
    if (match) {
      return new URL(match[1]);
    }
  }
  throw new Error('The server exited before it printed its URL.');
};

const requestPath = urlPath =>
  fetch(`${serverUrl.origin}${urlPath}`, { redirect: 'manual' });

const runServerOnPort = port =>
  promisify(execFile)(process.execPath, [SERVER_PATH, `--port=${port}`]);

beforeAll(async () => {
  serverProcess = spawn(process.execPath, [SERVER_PATH, '--port=0']);
  serverUrl = await readServerUrl();
});

afterAll(async () => {
  serverProcess.kill();
  await once(serverProcess, 'exit');
});

test('serves the phone frame at the printed URL', async () => {
  const response = await requestPath('/');
  expect(await response.text()).toContain('<iframe');
});

test("redirects the app's script to Metro's web bundle", async () => {
  const response = await requestPath('/app.js');
  expect(response.headers.get('location')).toBe(
    '/dev/index.bundle?platform=web&dev=true',
  );
});

test('answers 404 for a model that is not installed', async () => {
  const response = await requestPath('/models/missing.zip');
  expect(response.status).toBe(404);
});

test('names the --port option when the port is in use', async () => {
  await expect(runServerOnPort(serverUrl.port)).rejects.toThrow(
    `Port ${serverUrl.port} is in use`,
  );
});

test('rejects a port that is not a number', async () => {
  await expect(runServerOnPort('eighty')).rejects.toThrow(
    '--port must be an integer',
  );
});
