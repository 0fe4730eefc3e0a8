import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { open } from 'node:fs/promises';
import { getKotlinCommand } from './driverCommands.js';
import { setUpTemporaryDirectory } from './temporaryDirectory.js';

// Larger than the installer's copy buffer, and not a multiple of it.
const WEIGHTS = 'weights '.repeat(100_000);
// Makes the write of WEIGHTS fail part-way, as on a full disk.
const FILE_SIZE_LIMIT = ['prlimit', '--fsize=500000'];

const resolvePath = setUpTemporaryDirectory();

const getInstallCommand = ({
  installationId = '1',
  modelName = 'model',
} = {}) => [
  ...getKotlinCommand('InstallerDriverKt'),
  resolvePath('bundle'),
  resolvePath('root'),
  installationId,
  modelName,
];

const runCommand = ([command, ...args]) =>
  execFileSync(command, args, { encoding: 'utf8' });

const installModel = options => runCommand(getInstallCommand(options));

const readText = relativePath =>
  readFileSync(resolvePath(relativePath), 'utf8');

/** Kills the installer while it reads the model's last file, which is a named pipe. */
const killDuringInstall = async () => {
  const pipePath = resolvePath('bundle/model/zz-pipe');
  runCommand(['mkfifo', pipePath]);
  const [command, ...args] = getInstallCommand();
  const child = spawn(command, args);
  // Opening the write end blocks until the installer has opened the read end.
  const pipe = await open(pipePath, 'w');
  child.kill('SIGKILL');
  await once(child, 'close');
  await pipe.close();
  rmSync(pipePath);
};

beforeEach(() => {
  mkdirSync(resolvePath('bundle/model/am'), { recursive: true });
  writeFileSync(resolvePath('bundle/model/am/final.mdl'), WEIGHTS);
  writeFileSync(resolvePath('bundle/model/words.txt'), 'original');
});

test('copies every file of the model', () => {
  expect(installModel()).toBe(resolvePath('root/1/model'));
  expect(readText('root/1/model/am/final.mdl')).toBe(WEIGHTS);
  expect(readText('root/1/model/words.txt')).toBe('original');
});

test('reuses an installed model without reading the bundle', () => {
  installModel();
  rmSync(resolvePath('bundle'), { recursive: true });
  expect(installModel()).toBe(resolvePath('root/1/model'));
});

test('keeps the other models of the same installation', () => {
  mkdirSync(resolvePath('bundle/other'));
  writeFileSync(resolvePath('bundle/other/final.mdl'), WEIGHTS);
  installModel();
  installModel({ modelName: 'other' });
  expect(readdirSync(resolvePath('root/1'))).toEqual(['model', 'other']);
});

test('replaces the copy after an app update', () => {
  installModel();
  writeFileSync(resolvePath('bundle/model/words.txt'), 'updated');
  installModel({ installationId: '2' });
  expect(readText('root/2/model/words.txt')).toBe('updated');
  expect(readdirSync(resolvePath('root'))).toEqual(['2']);
});

test('reports model_load for a model that is not bundled', () => {
  expect(installModel({ modelName: 'missing' })).toBe('model_load');
});

test('reports storage_full when a write fails', () => {
  expect(runCommand([...FILE_SIZE_LIMIT, ...getInstallCommand()])).toBe(
    'storage_full',
  );
});

test('leaves no file behind when a write fails', () => {
  runCommand([...FILE_SIZE_LIMIT, ...getInstallCommand()]);
  expect(readdirSync(resolvePath('root'), { recursive: true })).toEqual(['1']);
});

test('exposes no partial model when the process is killed', async () => {
  await killDuringInstall();
  expect(readText('root/staging/words.txt')).toBe('original');
  expect(existsSync(resolvePath('root/1/model'))).toBe(false);
});

test('installs cleanly after a killed attempt', async () => {
  await killDuringInstall();
  installModel();
  expect(readdirSync(resolvePath('root'))).toEqual(['1']);
  expect(readdirSync(resolvePath('root/1/model'))).toEqual(['am', 'words.txt']);
});
