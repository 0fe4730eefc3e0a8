import { expect, test } from './support/fixtures.mjs';
import {
  MARKDOWN_SCRIPT,
  PLAIN_SCRIPT,
  SENTENCES,
} from './support/scripts.mjs';

// A drag begins only after the finger has travelled the gesture library's activation distance.
const DRAG_ACTIVATION_PX = 50;

test.describe('by touch', () => {
  test.beforeEach(({ app }) => app.launchWithScript(PLAIN_SCRIPT));

  test('a drag moves the script with the finger', async ({ script, touch }) => {
    const initialY = await script.getWordY('Customers');

    await touch.dragVertically(-240);

    await script.waitUntilStill();
    const distance = initialY - (await script.getWordY('Customers'));
    expect(distance).toBeGreaterThan(240 - DRAG_ACTIVATION_PX);
    expect(distance).toBeLessThanOrEqual(241);
  });

  test('a fling keeps the script moving after the finger lifts', async ({
    script,
    touch,
  }) => {
    const initialY = await script.getWordY('Customers');

    await touch.flingVertically(-180);

    await script.waitUntilStill();
    expect(initialY - (await script.getWordY('Customers'))).toBeGreaterThan(
      240,
    );
  });

  test('Auto scroll continues from where a drag ends', async ({
    app,
    script,
    touch,
  }) => {
    await touch.tapPoint(await script.getWord('anyone'));
    await script.expectPositionAt('anyone');
    await app.startAutoScroll();

    await touch.flingVertically(500);

    await expect
      .poll(script.getMarkedWord, { intervals: [50] })
      .toMatch(/Welcome|spring/);
    await expect
      .poll(() => script.getWordY('Orders'))
      .toBeLessThan((await script.getGuide()).y);
  });

  test('following continues from a tapped word', async ({
    app,
    script,
    touch,
  }) => {
    await touch.tapPoint(await script.getWord('faster'));
    await script.expectPositionAt('faster');

    await app.startListening();
    await app.readAloud('faster than anyone on the team');

    await script.expectMarkedWord('expected.');
  });

  test('Back one sentence goes to the start of this sentence, then of the one before', async ({
    app,
    script,
    touch,
  }) => {
    await touch.tapPoint(await script.getWord('anyone'));
    await script.expectMarkedWord('anyone');

    await app.tapButton('Back one sentence');
    await script.expectPositionAt('Orders');

    await app.tapButton('Back one sentence');
    await script.expectPositionAt('Welcome');
  });

  test('Restart returns to the top and keeps listening', async ({
    app,
    script,
  }) => {
    await app.startListening();
    await app.readAloud(SENTENCES[0], SENTENCES[1]);

    await app.tapButton('Restart');

    await script.expectPositionAt('Welcome');
    await app.readAloud(SENTENCES[0]);
    await script.expectMarkedWord('Orders');
  });
});

test.describe('the outline', () => {
  test('lists the headings and goes to the chosen one', async ({
    app,
    script,
  }) => {
    await app.launchWithScript(MARKDOWN_SCRIPT);

    await app.tapButton('Outline');
    await expect(app.dialog.getByRole('radio')).toHaveText([
      'Quarterly Update',
      'New products',
      'Moving house',
    ]);
    await app.tapOption('Moving house');

    await script.expectOnGuide('Moving');
  });

  test('lists the first words of the paragraphs when there are no headings', async ({
    app,
    script,
  }) => {
    await app.launchWithScript({
      name: 'notes.txt',
      content: SENTENCES.slice(0, 3).join('\n\n'),
    });

    await app.tapButton('Outline');
    const entries = app.dialog.getByRole('radio');
    await expect(entries).toHaveText([
      /^Welcome to the/,
      /^Orders grew/,
      /^Customers in/,
    ]);
    await entries.last().tap();

    await script.expectPositionAt('Customers');
  });
});
