import { expect, test } from './support/fixtures.mjs';
import { PLAIN_SCRIPT, SENTENCES, SHORT_SCRIPT } from './support/scripts.mjs';

const LANDSCAPE = { width: 844, height: 390 };

test.describe('while paused', () => {
  test.beforeEach(async ({ app, script, touch }) => {
    await app.launchWithScript(PLAIN_SCRIPT);
    await touch.tapPoint(await script.getWord('anyone'));
    await script.expectPositionAt('anyone');
  });

  for (const [buttonName, fontSize] of [
    ['Larger text', 44],
    ['Smaller text', 36],
  ]) {
    test(`"${buttonName}" steps by 4 and keeps the word on the guide`, async ({
      app,
      script,
    }) => {
      await app.tapButton(buttonName);

      await script.expectFontSize(fontSize);
      await script.expectPositionAt('anyone');
    });
  }

  test('a pinch in stops at 18 and keeps the word on the guide', async ({
    script,
    touch,
  }) => {
    await touch.pinchScreen(360, 40);

    await script.expectFontSize(18);
    await script.expectPositionAt('anyone');
  });

  test('a pinch resizes the text before the fingers lift', async ({
    script,
    touch,
  }) => {
    await touch.startPinch(100, 220);

    await expect
      .poll(async () => (await script.getGuideLine()).fontSize)
      .toBeGreaterThan(50);
  });

  test('a pinched size that cannot be saved is reported', async ({
    app,
    device,
    touch,
  }) => {
    await device.setStorageFailure({ writes: true });

    await touch.pinchScreen(100, 220);

    await expect(app.alert).toContainText('Couldn’t save');
  });

  test('the size applies to this script only', async ({ app, script }) => {
    await app.tapButton('Larger text');
    await app.tapButton('Back');

    await app.pickFile(SHORT_SCRIPT);

    await app.waitForPrompter();
    await script.expectFontSize(40);
  });

  test('rotation keeps the word on the guide', async ({ page, script }) => {
    await page.setViewportSize(LANDSCAPE);

    await expect
      .poll(async () => (await script.getGuide()).y)
      .toBeCloseTo(0.35 * LANDSCAPE.height, 0);
    await script.expectPositionAt('anyone');
  });
});

test('rotation while listening keeps the spoken word on the guide', async ({
  app,
  page,
  script,
}) => {
  await app.launchWithScript(PLAIN_SCRIPT);
  await app.startListening();
  await app.readAloud(SENTENCES[0], SENTENCES[1]);

  await page.setViewportSize(LANDSCAPE);

  await script.waitUntilStill();
  await script.expectOnGuide('expected.');
  await app.readAloud(SENTENCES[2]);
  await script.expectOnGuide('bicycles.');
});

test('resizing during Auto scroll keeps the word on the guide', async ({
  app,
  page,
  script,
}) => {
  await app.launchWithPausedClock(PLAIN_SCRIPT);
  await app.startAutoScroll();
  await page.clock.runFor(2500);
  const markedWord = await script.getMarkedWord();
  expect(markedWord).not.toBe('Welcome');

  for (const fontSize of [44, 48, 52, 56]) {
    await app.tapButton('Larger text');
    await page.clock.runFor(32);
    await script.expectFontSize(fontSize);
  }

  await script.expectOnGuide(markedWord);
});
