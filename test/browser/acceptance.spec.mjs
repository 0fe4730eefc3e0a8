import { PNG } from 'pngjs';
import { splitSpokenWords } from '../standIns/speechPlayer.js';
import { expect, test } from './support/fixtures.mjs';
import {
  KOREAN_SCRIPT,
  MARKDOWN_SCRIPT,
  PLAIN_SCRIPT,
  SENTENCES,
} from './support/scripts.mjs';

/** Returns the share of the screen's pixels whose brightest channel is below 64 of 255. */
const measureDarkShare = async page => {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  let darkPixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (Math.max(data[offset], data[offset + 1], data[offset + 2]) < 64) {
      darkPixelCount += 1;
    }
  }
  return darkPixelCount / (width * height);
};

test('acceptance 1: a fresh install shows the empty library', async ({
  app,
}) => {
  await app.launchApp();

  await expect(app.getText('No scripts yet')).toBeInViewport();
  await expect(app.getButton('Open file')).toBeInViewport();
});

test('acceptance 2: a Markdown file opens under its heading, bold and enlarged', async ({
  app,
  script,
}) => {
  await app.launchWithScript(MARKDOWN_SCRIPT);

  await expect(app.getHeading('Quarterly Update')).toBeInViewport();
  expect(await script.getLine('Quarterly')).toMatchObject({
    fontFamily: 'PretendardJP-Bold',
    fontSize: 50,
  });
  expect(await script.getLine('Welcome')).toMatchObject({
    fontFamily: 'PretendardJP-Regular',
    fontSize: 40,
  });
});

test('acceptance 3: a 2 MB file is refused and adds no script', async ({
  app,
}) => {
  await app.launchWithLibrary([PLAIN_SCRIPT]);

  await app.pickFile({
    name: 'novel.txt',
    content: Buffer.alloc(2 * 1024 * 1024, 'word '),
  });

  await expect(app.alert).toContainText('File too large');
  await app.relaunchApp();
  await expect(app.rows).toHaveText([/Spring update/]);
});

test('acceptance 4: a Korean file is detected and read as Korean', async ({
  app,
}) => {
  await app.launchWithScript(KOREAN_SCRIPT);

  await app.tapButton('Reading language: 한국어');
  await expect(app.getOption('한국어, Detected')).toBeChecked();
  await app.tapButton('Cancel');
  await app.tapButton('Back');
  await expect(app.getRow('인사말')).toContainText('Korean');
});

test('acceptance 5: offline, each spoken line reaches the guide within 1 s', async ({
  app,
  context,
  device,
  page,
  script,
}) => {
  await app.launchWithPausedClock(PLAIN_SCRIPT);
  await context.setOffline(true);
  await app.startListening();

  for (const sentence of SENTENCES.slice(0, 3)) {
    const spokenWords = splitSpokenWords(sentence);
    for (const [index, word] of sentence.split(' ').entries()) {
      await device.emitHypothesis(spokenWords.slice(0, index + 1).join(' '));
      await page.clock.runFor(1000);
      await script.expectOnGuide(word);
    }
    await device.emitHypothesis(spokenWords.join(' '), true);
  }
});

test('acceptance 6: 15 s of silence does not move the script', async ({
  app,
  device,
  page,
  script,
}) => {
  await app.launchWithPausedClock(PLAIN_SCRIPT);
  await app.startListening();
  await device.emitHypothesis('welcome to the spring update', true);
  await page.clock.runFor(1000);
  await script.expectOnGuide('update');
  const initialY = await script.getWordY('update');

  await page.clock.runFor(15_000);

  expect(await script.getWordY('update')).toBe(initialY);
  await app.expectListening();
});

test('acceptance 7: a denied microphone offers the settings, and Auto still scrolls', async ({
  app,
  device,
  script,
}) => {
  await app.launchWithScript(PLAIN_SCRIPT);
  await device.setMicrophonePermission(false);

  await app.tapButton('Start');
  await expect(app.voiceStatus).toHaveText('No mic permission');
  await app.tapButton('Open settings');
  await expect.poll(device.getSystemSettingsOpenCount).toBe(1);

  const initialY = await script.getWordY('Customers');
  await app.startAutoScroll();
  await expect
    .poll(() => script.getWordY('Customers'))
    .toBeLessThan(initialY - 56);
});

test('acceptance 8: raising the speed from 140 to 200 scrolls faster without a jump', async ({
  app,
  page,
  script,
  touch,
}) => {
  const measureScrollDistance = async durationMs => {
    const startY = await script.getWordY('Customers');
    await page.clock.runFor(durationMs);
    return startY - (await script.getWordY('Customers'));
  };
  await app.launchWithPausedClock(PLAIN_SCRIPT, () => app.tapOption('Auto'));
  await app.startAutoScroll();
  await expect(app.getText('140 wpm')).toBeVisible();
  await page.clock.runFor(200);
  const slowDistance = await measureScrollDistance(2000);
  const yBeforeChange = await script.getWordY('Customers');

  await touch.dragSlider(page.getByRole('slider'), 200);

  await expect(app.getText('200 wpm')).toBeVisible();
  expect(await script.getWordY('Customers')).toBe(yBeforeChange);
  const fastDistance = await measureScrollDistance(2000);
  expect(fastDistance / slowDistance).toBeCloseTo(200 / 140, 1);
});

test('acceptance 9: a far pinch stops at size 96, which the script keeps', async ({
  app,
  script,
  touch,
}) => {
  await app.launchWithScript(PLAIN_SCRIPT);
  await script.expectFontSize(40);

  await touch.pinchScreen(40, 370);

  await script.expectFontSize(96);
  await app.reopenScript();
  await script.expectFontSize(96);
  await app.relaunchApp();
  await app.openFirstScript();
  await script.expectFontSize(96);
});

test('acceptance 10: Dark and Japanese apply to every screen at once', async ({
  app,
  page,
}) => {
  await app.launchWithLibrary([PLAIN_SCRIPT]);
  await app.tapButton('Settings');
  expect(await measureDarkShare(page)).toBeLessThan(0.2);

  await app.tapOption('Dark');
  await app.tapButton('Interface language: System');
  await app.tapOption('日本語');

  await expect(app.getHeading('設定')).toBeVisible();
  expect(await measureDarkShare(page)).toBeGreaterThan(0.8);
  await app.tapButton('戻る');
  await expect(app.getButton('ファイルを開く')).toBeVisible();
  expect(await measureDarkShare(page)).toBeGreaterThan(0.8);
  await app.openFirstScript();
  await expect(app.getButton('開始')).toBeVisible();
  expect(await measureDarkShare(page)).toBeGreaterThan(0.8);
});

test('acceptance 11: the Fast model loads, listens and follows', async ({
  app,
  device,
  page,
  script,
}) => {
  await app.launchWithPausedClock(PLAIN_SCRIPT, async () => {
    await app.changeSettings(() => app.tapOption('Accurate'));
    await app.changeSettings(() => app.tapOption('Fast'));
  });
  await device.setModelLoadDuration(1000);

  await app.tapButton('Start');

  await expect(app.voiceStatus).toHaveText('Model loading');
  await page.clock.resume();
  await app.expectListening();
  expect(await device.getLoadedModelName()).toBe('vosk-model-small-en-us-0.15');
  await app.readAloud(SENTENCES[0]);
  await script.expectOnGuide('workshop.');
});

test('acceptance 12: a deleted script stays deleted after a relaunch', async ({
  app,
  touch,
}) => {
  await app.launchWithLibrary([PLAIN_SCRIPT, MARKDOWN_SCRIPT]);

  await touch.swipeLeft(app.getRow('Spring update'));
  await app.tapButton('Delete');
  await app.tapDialogButton('Delete');
  await expect(app.rows).toHaveCount(1);
  await app.relaunchApp();

  await expect(app.rows).toHaveText([/Quarterly Update/]);
});

test('acceptance 12: a paused script resumes at its saved position', async ({
  app,
  script,
}) => {
  await app.launchWithScript(PLAIN_SCRIPT);
  await app.startListening();
  await app.readAloud(...SENTENCES.slice(0, 3));
  await app.tapButton('Pause');

  await app.reopenScript();
  await script.expectPositionAt('Repairs');

  await app.relaunchApp();
  await app.openFirstScript();
  await script.expectPositionAt('Repairs');
});
