import { expect, test } from './support/fixtures.mjs';
import { SCRIPT_COLORS } from './support/scriptView.mjs';
import { PLAIN_SCRIPT, SHORT_SCRIPT } from './support/scripts.mjs';

test('the first line starts on the guide, at 35% of the screen height', async ({
  app,
  page,
  script,
}) => {
  await app.launchWithScript(PLAIN_SCRIPT);

  await script.expectPositionAt('Welcome');
  expect((await script.getGuide()).y).toBeCloseTo(
    0.35 * page.viewportSize().height,
    0,
  );
});

test('the last line reaches the guide and goes no further', async ({
  app,
  script,
  touch,
}) => {
  await app.launchWithScript(SHORT_SCRIPT);

  await touch.flingVertically(-500);
  await script.waitUntilStill();

  expect((await script.getLine('workshop.')).y).toBeCloseTo(
    (await script.getGuide()).y,
    0,
  );
});

test('Markdown shows bullets, and links and images as plain text', async ({
  app,
  script,
}) => {
  await app.launchWithScript({
    name: 'list.md',
    content:
      '- **Bold** item\n- [Our site](site.html)\n\n![A red bike](bike.png)',
  });

  const lines = await script.getLines();

  expect(lines.map(line => line.text)).toEqual([
    '• Bold item',
    '• Our site',
    'A red bike',
  ]);
});

test('a cue in square brackets has its own colour', async ({ app, script }) => {
  await app.launchWithScript({
    name: 'cue.txt',
    content: 'Hello there. [smile] Goodbye.',
  });

  expect((await script.getWord('[smile]')).color).toBe(SCRIPT_COLORS.cue);
});

test('a word wider than the screen is split instead of clipped', async ({
  app,
  page,
  script,
  touch,
}) => {
  await app.launchWithScript({
    name: 'long.txt',
    content: 'Internationalization',
  });

  await touch.pinchScreen(40, 370);

  await script.expectFontSize(96);
  await expect
    .poll(async () =>
      Math.max(...(await script.getWords()).map(word => word.right)),
    )
    .toBeLessThan(page.viewportSize().width);
  expect((await script.getLines()).map(line => line.text).join('')).toBe(
    'Internationalization',
  );
});

test('a 1 MB paragraph reopens at its saved position with only nearby lines mounted', async ({
  app,
  script,
}) => {
  const sentences = Array.from(
    { length: 33_000 },
    (_, index) => `Item${index} is on the list today.`,
  );
  const content = `${sentences.join(' ')}\n\nThat is all.`;
  expect(content.length).toBeGreaterThan(1_000_000);
  await app.launchWithScript({ name: 'inventory.txt', content });
  await app.tapButton('Outline');
  await app.tapOption('That is all.');
  await script.expectPositionAt('That');
  await app.tapButton('Back one sentence');
  await script.expectPositionAt('Item32999');

  await app.reopenScript();
  await app.relaunchApp();
  await app.openFirstScript();

  await script.expectPositionAt('Item32999');
  expect((await script.getLines()).length).toBeLessThan(50);
});
