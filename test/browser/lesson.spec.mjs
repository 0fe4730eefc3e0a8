import { expect, test } from './support/fixtures.mjs';
import { MARKDOWN_SCRIPT, SENTENCES } from './support/scripts.mjs';

test('films a lesson', async ({ app, device, page, script }) => {
  const startWithCountdown = async () => {
    await page.keyboard.press('Space');
    await expect(page.getByRole('timer')).toBeVisible();
    await app.expectListening();
  };
  await app.launchWithScript(MARKDOWN_SCRIPT);
  await app.changeSettings(() => app.tapOption('3 s'));

  await test.step('counts down', startWithCountdown);

  await test.step('reads', async () => {
    await app.readAloud(SENTENCES[0], SENTENCES[1]);
    await script.expectOnGuide('expected.');
  });

  await test.step('misreads a sentence', async () => {
    await app.readAloud('Customers in the north bought mice oh no sorry');
    await script.waitUntilStill();
    expect(SENTENCES[2]).toContain((await script.getGuideLine()).text);
  });

  await test.step('reads the sentence again', async () => {
    await page.keyboard.press('PageUp');
    await script.expectPositionAt('Customers');
    await app.readAloud(...SENTENCES.slice(2, 5));
    await script.expectOnGuide('diary.');
  });

  await test.step('skips a section: its heading and three sentences', async () => {
    for (const nextLine of ['Summer', 'Testing', 'Volunteers', 'Moving']) {
      await page.keyboard.press('PageDown');
      await script.expectOnGuide(nextLine);
    }
  });

  await test.step('finishes', async () => {
    await app.readAloud(...SENTENCES.slice(8));
    await expect(app.getText('End of script')).toBeVisible();
    await script.expectOnGuide('season.');
    expect(await device.isMicrophoneOpen()).toBe(false);
  });

  await test.step('restarts', async () => {
    await page.keyboard.press('Home');
    await script.expectOnGuide('Quarterly');
    await expect(page.getByTestId('time-elapsed')).toHaveText('0:00');
    await startWithCountdown();
    await app.readAloud(SENTENCES[0]);
    await script.expectOnGuide('workshop.');
  });
});
