import { splitSpokenWords } from '../standIns/speechPlayer.js';
import { expect, test } from './support/fixtures.mjs';
import { PLAIN_SCRIPT } from './support/scripts.mjs';

test.describe('a 3 s countdown', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launchWithPausedClock(PLAIN_SCRIPT, () =>
      app.changeSettings(() => app.tapOption('3 s')),
    );
    await app.tapButton('Start');
    await expect(page.getByRole('timer')).toHaveText('3');
  });

  test('counts each second before the microphone opens', async ({
    app,
    device,
    page,
  }) => {
    for (const seconds of ['3', '2', '1']) {
      await expect(page.getByRole('timer')).toHaveText(seconds);
      expect(await device.isMicrophoneOpen()).toBe(false);
      await page.clock.runFor(1000);
    }

    await expect(page.getByRole('timer')).toBeHidden();
    await app.expectListening();
  });

  test('is cancelled by Pause', async ({ app, device, page }) => {
    await app.tapButton('Pause');
    await page.clock.runFor(5000);

    await expect(page.getByRole('timer')).toBeHidden();
    await expect(app.voiceStatus).toHaveText('Paused');
    expect(await device.isMicrophoneOpen()).toBe(false);
  });
});

test('the elapsed time stops while paused', async ({ app, page }) => {
  await app.launchWithPausedClock(PLAIN_SCRIPT);
  await app.startListening();
  await page.clock.runFor(5000);

  await app.tapButton('Pause');
  await page.clock.runFor(20_000);
  await app.startListening();
  await page.clock.runFor(2500);

  await expect(page.getByTestId('time-elapsed')).toHaveText('0:07');
});

test.describe('after reading 52 of 104 words at 100 wpm', () => {
  test.beforeEach(async ({ app, device, page }) => {
    await app.launchWithPausedClock(PLAIN_SCRIPT);
    await app.startListening();
    const words = splitSpokenWords(PLAIN_SCRIPT.content);
    for (let wordCount = 1; wordCount <= 52; wordCount += 1) {
      await page.clock.runFor(600);
      await device.emitHypothesis(words.slice(0, wordCount).join(' '));
    }
  });

  test('the progress line is half full', async ({ page }) => {
    const track = page.getByRole('progressbar', { name: 'Reading progress' });
    await expect(track).toHaveAttribute('aria-valuenow', '50');

    const fillBox = await track.locator('div').boundingBox();

    expect(fillBox.width).toBeCloseTo((await track.boundingBox()).width / 2, 0);
  });

  test('the time left uses the measured pace', async ({ page }) => {
    // 52 words take 31 s at 100 wpm, and 22 s at the default 140.
    await expect(page.getByTestId('time-left')).toHaveText(
      /^0:(28|29|30|31|32) left$/,
    );
  });
});

test('the Library shows the reading time at the default speed', async ({
  app,
}) => {
  await app.launchWithLibrary([PLAIN_SCRIPT]);

  await expect(app.rows).toContainText('104 words · 45 s');
});
