import { expect, test } from './support/fixtures.mjs';
import { PLAIN_SCRIPT, SENTENCES } from './support/scripts.mjs';

test.beforeEach(({ app }) => app.launchWithScript(PLAIN_SCRIPT));

for (const key of ['Space', 'Enter']) {
  test(`${key} starts and pauses`, async ({ app, page }) => {
    await page.keyboard.press(key);
    await app.expectListening();

    await page.keyboard.press(key);
    await expect(app.voiceStatus).toHaveText('Paused');
  });
}

test('a held pedal starts only once', async ({ app, page }) => {
  await page.keyboard.down('Space');
  await page.keyboard.down('Space');
  await page.keyboard.up('Space');

  await app.expectListening();
});

for (const [forwardKey, backwardKey, unit, nextWord] of [
  ['ArrowDown', 'ArrowUp', 'line', 'spring'],
  ['ArrowRight', 'ArrowLeft', 'sentence', 'Orders'],
  ['PageDown', 'PageUp', 'sentence', 'Orders'],
]) {
  test(`${forwardKey} and ${backwardKey} step by ${unit}`, async ({
    page,
    script,
  }) => {
    await page.keyboard.press(forwardKey);
    await script.expectPositionAt(nextWord);

    await page.keyboard.press(backwardKey);
    await script.expectPositionAt('Welcome');
  });
}

test('Home restarts, and following resumes from the top', async ({
  app,
  page,
  script,
}) => {
  await app.startListening();
  await app.readAloud(...SENTENCES.slice(0, 3));

  await page.keyboard.press('Home');

  await script.expectPositionAt('Welcome');
  await app.readAloud(SENTENCES[0]);
  await script.expectOnGuide('workshop.');
});

test('plus and minus change the Auto speed by 10', async ({ app, page }) => {
  await app.tapOption('Auto');

  await page.keyboard.press('+');
  await expect(app.getText('150 wpm')).toBeVisible();

  await page.keyboard.press('-');
  await expect(app.getText('140 wpm')).toBeVisible();
});

test('keys do not move the script while a sheet is open', async ({
  app,
  page,
  script,
}) => {
  await app.tapButton('Outline');
  await expect(app.dialog).toBeVisible();

  await page.keyboard.press('PageDown');
  await app.tapButton('Cancel');
  await page.keyboard.press('ArrowDown');

  await script.expectPositionAt('spring');
});
