import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { resolveProjectPath } from '../../tools/paths.mjs';
import { serveProductionBundle } from '../../dev/server/productionServer.mjs';
import { synthesizeTones } from '../toneModel/toneModel.mjs';
import { createToneModelZip } from '../toneModel/toneModelZip.mjs';
import { encodeWav } from '../toneModel/wav.mjs';
import { getChromiumLaunchOptions } from './support/chromium.mjs';
import { expect, test as appTest } from './support/fixtures.mjs';
import { PLAIN_SCRIPT } from './support/scripts.mjs';

const MODEL_NAME = 'vosk-model-small-en-us-0.15';
const SAMPLE_RATE = 16000;
const WAV_PATH = resolveProjectPath(
  `build/microphone/worker-${process.env.TEST_PARALLEL_INDEX}.wav`,
);

// No run of three words occurs twice, so each position is unambiguous.
const TONE_TEXT =
  'alpha bravo charlie não alpha charlie bravo não bravo alpha não charlie alpha bravo alpha charlie não bravo';
const TONE_SCRIPT = {
  name: 'Tones.txt',
  content: `${TONE_TEXT} ${PLAIN_SCRIPT.content}`,
};

const test = appTest.extend({
  modelZip: [createToneModelZip(MODEL_NAME), { option: true }],
  baseURL: async ({ modelZip }, provide, testInfo) => {
    writeFileSync(testInfo.outputPath(`${MODEL_NAME}.zip`), modelZip);
    const server = await serveProductionBundle({
      modelsDirectory: testInfo.outputDir,
    });
    await provide(server.url);
    server.close();
  },
});

test.use({
  permissions: ['microphone'],
  launchOptions: getChromiumLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${WAV_PATH}%noloop`,
  ]),
});

test.beforeAll(() => {
  const pcm = synthesizeTones(
    [null, null, null, ...TONE_TEXT.split(' '), null, null],
    { sampleRate: SAMPLE_RATE },
  );
  mkdirSync(path.dirname(WAV_PATH), { recursive: true });
  writeFileSync(WAV_PATH, encodeWav(pcm, SAMPLE_RATE));
});

test('a WAV played into the microphone scrolls the script through real Vosk', async ({
  app,
  script,
}) => {
  await app.launchWithScript(TONE_SCRIPT);
  const guide = await script.getGuide();
  expect(await script.getWordY('Welcome')).toBeGreaterThan(
    guide.y + 4 * guide.height,
  );

  await app.startListening();

  await expect.poll(script.getMarkedWord, { timeout: 60_000 }).toBe('Welcome');
  await expect
    .poll(() => script.getWordY('Welcome'))
    .toBeLessThan(guide.y + guide.height);
});

test.describe('with a damaged model', () => {
  test.use({ modelZip: Buffer.from('not a zip') });

  test('real Vosk reports a load failure', async ({ app }) => {
    await app.launchWithScript(TONE_SCRIPT);

    await app.tapButton('Start');

    await expect(app.alert).toContainText('Couldn’t load the speech model');
  });
});
