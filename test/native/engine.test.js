import {
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { writeToneModel } from '../toneModel/toneModel.mjs';
import { getCppCommand, getKotlinCommand } from './driverCommands.js';
import { spawnEngine, synthesizeBlocks } from './engineProcess.js';
import { setUpTemporaryDirectory } from './temporaryDirectory.js';

const [ALPHA_BLOCK] = synthesizeBlocks(['alpha']);
const [SILENT_BLOCK] = synthesizeBlocks([null]);

const resolvePath = setUpTemporaryDirectory();
let engine;

const replaceInFile = (filePath, pattern, replacement) =>
  writeFileSync(
    filePath,
    readFileSync(filePath, 'utf8').replace(pattern, replacement),
  );

const truncateToHalf = filePath =>
  truncateSync(filePath, Math.floor(statSync(filePath).size / 2));

const decodeFinalTexts = async (sessionId, words) => {
  const results = await engine.decodeUtterance(sessionId, words);
  return results.filter(result => result.isFinal).map(result => result.text);
};

/** Suspends the worker after one result, then queues `blockCount` blocks of "alpha". */
const createBacklog = async (sessionId, blockCount) => {
  engine.sendCommand('suspend');
  await engine.decodeBlock(sessionId, SILENT_BLOCK);
  for (let index = 0; index < blockCount; index++) {
    engine.sendAudio(sessionId, ALPHA_BLOCK);
  }
};

beforeEach(() => writeToneModel(resolvePath('model')));

describe.each([
  ['Kotlin', getKotlinCommand('EngineDriverKt')],
  ['C++ with AddressSanitizer', getCppCommand('address')],
  ['C++ with ThreadSanitizer', getCppCommand('thread')],
])('%s', (_, command) => {
  afterEach(() => engine.close());

  describe('in a session', () => {
    beforeEach(async () => {
      engine = spawnEngine(command);
      await engine.loadModel(resolvePath('model'));
      await engine.startSession(1);
    });

    test('reports a partial that grows word by word', async () => {
      const results = await engine.decodeUtterance(1, [
        'alpha',
        'bravo',
        'charlie',
      ]);
      const partialTexts = results
        .filter(result => !result.isFinal && result.text)
        .map(result => result.text);
      expect([...new Set(partialTexts)]).toEqual([
        'alpha',
        'alpha bravo',
        'alpha bravo charlie',
      ]);
    });

    test('reports one final for each utterance', async () => {
      expect(await decodeFinalTexts(1, ['alpha', 'bravo'])).toEqual([
        'alpha bravo',
      ]);
      expect(await decodeFinalTexts(1, ['charlie'])).toEqual(['charlie']);
    });

    test('keeps Korean, Japanese and accented text intact', async () => {
      expect(await decodeFinalTexts(1, ['안녕', '今日', 'não'])).toEqual([
        '안녕 今日 não',
      ]);
    });

    test('logs neither recognized text nor libvosk messages', async () => {
      await engine.decodeUtterance(1, ['charlie']);
      await engine.close();
      expect(engine.getErrorOutput()).not.toMatch(/charlie|Vosk/);
    });

    test('reports the RMS of a block relative to full scale', async () => {
      engine.sendAudio(1, [-32768, 0, 0, 0]);
      expect(await engine.waitForMessage('level', 1)).toMatchObject({
        sessionId: 1,
        rms: 0.5,
      });
    });

    test('ignores an empty block', async () => {
      engine.sendAudio(1, []);
      await engine.close();
      expect(engine.getMessages('level')).toEqual([]);
    });

    test('ignores audio of an earlier session', async () => {
      await engine.startSession(2);
      synthesizeBlocks(['alpha']).forEach(block => engine.sendAudio(1, block));
      expect(await decodeFinalTexts(2, ['bravo'])).toEqual(['bravo']);
    });

    test('starts a new session without the words of the previous one', async () => {
      for (const block of synthesizeBlocks(['alpha', 'charlie'])) {
        await engine.decodeBlock(1, block);
      }
      await engine.startSession(2);
      expect(await decodeFinalTexts(2, ['bravo'])).toEqual(['bravo']);
    });

    test('discards queued audio when stopped during decoding', async () => {
      await createBacklog(1, 20);
      engine.sendCommand('stop');
      engine.sendCommand('resume');
      await engine.startSession(2);
      await engine.decodeBlock(2, ALPHA_BLOCK);
      const sessionIds = engine
        .getMessages('result')
        .map(message => message.sessionId);
      expect(sessionIds).toEqual([1, 2]);
    });

    test('skips a backlog of 3 s', async () => {
      await createBacklog(1, 30);
      engine.sendAudio(1, SILENT_BLOCK);
      engine.sendCommand('resume');
      await engine.waitForMessage('result', 1);
      expect(await decodeFinalTexts(1, ['bravo'])).toEqual(['bravo']);
    });

    test('still recognizes after 200 start-stop cycles with audio in flight', async () => {
      for (let sessionId = 2; sessionId <= 201; sessionId++) {
        await engine.startSession(sessionId);
        await engine.decodeBlock(sessionId, ALPHA_BLOCK);
        engine.sendAudio(sessionId, ALPHA_BLOCK);
        engine.sendCommand('stop');
      }
      await engine.startSession(202);
      expect(await decodeFinalTexts(202, ['bravo'])).toEqual(['bravo']);
    });

    test('uses a model that was loaded while listening', async () => {
      writeToneModel(resolvePath('other'));
      replaceInFile(resolvePath('other/graph/words.txt'), 'alpha', 'uno');
      await engine.decodeBlock(1, ALPHA_BLOCK);
      await engine.loadModel(resolvePath('other'));
      await engine.startSession(2);
      expect(await decodeFinalTexts(2, ['alpha'])).toEqual(['uno']);
    });
  });

  describe('with an unusable model', () => {
    beforeEach(() => {
      // libvosk leaks the members of an object whose constructor throws.
      engine = spawnEngine(command, { ASAN_OPTIONS: 'detect_leaks=0' });
    });

    test('refuses to start before a model is loaded', async () => {
      expect(await engine.startSession(1)).toBe(false);
    });

    test('fails to load a missing directory', async () => {
      expect(await engine.loadModel(resolvePath('missing'))).toBe(false);
    });

    test.each(['am/final.mdl', 'graph/HCLr.fst', 'graph/Gr.fst'])(
      'fails to load a truncated %s',
      async fileName => {
        truncateToHalf(resolvePath('model', fileName));
        expect(await engine.loadModel(resolvePath('model'))).toBe(false);
      },
    );

    test('fails to load a model without its graph', async () => {
      rmSync(resolvePath('model/graph/HCLr.fst'));
      expect(await engine.loadModel(resolvePath('model'))).toBe(false);
    });

    test('does not keep the previous model after a failed load', async () => {
      await engine.loadModel(resolvePath('model'));
      await engine.loadModel(resolvePath('missing'));
      expect(await engine.startSession(1)).toBe(false);
    });

    test('loads a valid model after a failed load', async () => {
      await engine.loadModel(resolvePath('missing'));
      expect(await engine.loadModel(resolvePath('model'))).toBe(true);
    });

    test('reports a decoding error as a failure, not as a final', async () => {
      // libvosk refuses to upsample the engine's 16 kHz audio.
      replaceInFile(resolvePath('model/conf/fbank.conf'), '16000', '32000');
      await engine.loadModel(resolvePath('model'));
      await engine.startSession(1);
      engine.sendAudio(1, ALPHA_BLOCK);
      expect(await engine.waitForMessage('failure', 1)).toMatchObject({
        sessionId: 1,
      });
      expect(engine.getMessages('result')).toEqual([]);
    });
  });
});

test('Kotlin fails the load without crashing when libvosk cannot be linked', async () => {
  engine = spawnEngine(getKotlinCommand('EngineDriverKt', resolvePath()));
  expect(await engine.loadModel(resolvePath('model'))).toBe(false);
  await engine.close();
});
