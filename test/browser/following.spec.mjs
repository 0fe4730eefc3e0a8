import { expect, test } from './support/fixtures.mjs';
import { SCRIPT_COLORS } from './support/scriptView.mjs';
import {
  MARKDOWN_SCRIPT,
  PLAIN_SCRIPT,
  SENTENCES,
  getLastWord,
  readSampleScript,
} from './support/scripts.mjs';

test.describe('in English', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchWithScript(PLAIN_SCRIPT);
    await app.startListening();
    await app.readAloud(SENTENCES[0]);
  });

  test('words already read are dimmed and the next one is marked', async ({
    script,
  }) => {
    await script.expectMarkedWord('Orders');

    expect((await script.getWord('workshop.')).color).toBe(SCRIPT_COLORS.read);
    expect((await script.getWord('grew')).color).toBe(SCRIPT_COLORS.unread);
  });

  test('off-script talk does not move the script', async ({ app, script }) => {
    await script.waitUntilStill();
    const initialY = await script.getWordY('Orders');

    await app.readAloud(
      'sorry hang on somebody is knocking let me get my keys',
    );

    await script.waitUntilStill();
    expect(await script.getWordY('Orders')).toBe(initialY);
  });

  test('following continues after a skipped sentence', async ({
    app,
    script,
  }) => {
    await app.readAloud(SENTENCES[2]);

    await script.expectOnGuide('bicycles.');
  });

  test('following resumes from where a drag ends', async ({
    app,
    script,
    touch,
  }) => {
    await app.readAloud(SENTENCES[1], SENTENCES[2]);
    await script.waitUntilStill();

    await touch.dragVertically(400);
    await touch.dragVertically(400);
    await script.expectPositionAt('Welcome');
    await app.readAloud(SENTENCES[0]);

    await script.expectMarkedWord('Orders');
    await script.expectOnGuide('workshop.');
  });

  test('the level meter rises with the voice', async ({ device, page }) => {
    const middleBar = page.getByTestId('level-meter').locator('div').nth(2);
    const getBarHeight = async () => (await middleBar.boundingBox()).height;
    await expect.poll(getBarHeight).toBeLessThan(4);

    await device.setReaderEnabled(true);

    await expect.poll(getBarHeight, { intervals: [100] }).toBeGreaterThan(8);
  });
});

for (const [fileName, modelName, lastWord] of [
  ['achim-sanchaek.md', 'vosk-model-small-ko-0.22', '일입니다.'],
  ['ocha-no-irekata.md', 'vosk-model-small-ja-0.22', 'す。'],
  ['huerto-en-el-balcon.md', 'vosk-model-small-es-0.42', 'libre.'],
  ['ceu-da-noite.md', 'vosk-model-small-pt-0.3', 'cidade.'],
]) {
  test(`${fileName} is followed with ${modelName}`, async ({
    app,
    device,
    script,
  }) => {
    const file = readSampleScript(fileName);
    const [, firstParagraph, cue] = file.content.split('\n\n');
    await app.launchWithScript(file);
    await app.startListening();

    await app.readAloud(firstParagraph);

    expect(await device.getLoadedModelName()).toBe(modelName);
    await script.waitUntilStill();
    await script.expectOnGuide(lastWord);
    const guide = await script.getGuide();
    expect((await script.getLine(cue.slice(0, 4))).y).toBeLessThan(
      guide.y + 2 * guide.height,
    );
  });
}

test('the chosen reading language applies to this script only', async ({
  app,
  device,
}) => {
  await app.launchWithScript(PLAIN_SCRIPT);
  await app.tapButton('Reading language: English');
  await expect(app.dialog.getByRole('radio')).toHaveText([
    /한국어/,
    /English.*Detected/,
    /日本語/,
    /Español/,
    /Português/,
  ]);

  await app.tapOption('Español');
  await app.reopenScript();
  await app.startListening();

  expect(await device.getLoadedModelName()).toBe('vosk-model-small-es-0.42');
  await device.openIncomingFile(MARKDOWN_SCRIPT);
  await expect(app.getButton('Reading language: English')).toBeVisible();
});

test.describe('reading earlier text again', () => {
  const readFiveSentences = async (app, { followRetakes }) => {
    await app.launchWithScript(PLAIN_SCRIPT);
    await app.changeSettings(() =>
      app.getSwitch('Follow retakes').setChecked(followRetakes),
    );
    await app.startListening();
    await app.readAloud(...SENTENCES.slice(0, 5));
  };

  test('holds the position while Follow retakes is off', async ({
    app,
    script,
  }) => {
    await readFiveSentences(app, { followRetakes: false });

    await app.readAloud(SENTENCES[1]);

    await script.waitUntilStill();
    await script.expectOnGuide(getLastWord(SENTENCES[4]));
  });

  test('goes back within six words while Follow retakes is on', async ({
    app,
    script,
  }) => {
    await readFiveSentences(app, { followRetakes: true });

    await app.readAloud('Orders grew faster than anyone on');

    await script.expectOnGuide('anyone on');
  });

  test('does not go back for a quoted phrase while Follow retakes is on', async ({
    app,
    script,
  }) => {
    await readFiveSentences(app, { followRetakes: true });

    await app.readAloud('as I said our little workshop');

    await script.waitUntilStill();
    await script.expectOnGuide(getLastWord(SENTENCES[4]));
  });
});
