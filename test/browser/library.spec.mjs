import { expect, test } from './support/fixtures.mjs';
import { MARKDOWN_SCRIPT, PLAIN_SCRIPT } from './support/scripts.mjs';

test.describe('the list', () => {
  test('a row shows the title, language, word count and last opened time', async ({
    app,
    page,
  }) => {
    await page.clock.setFixedTime('2030-03-04T15:30:00Z');
    await app.launchWithLibrary([PLAIN_SCRIPT]);

    await expect(app.rows).toHaveText([
      /^Spring update.*English · 104 words.*Opened Mar 4, 3:30\sPM$/,
    ]);
  });

  test('the script opened last is first', async ({ app }) => {
    await app.launchWithLibrary([PLAIN_SCRIPT, MARKDOWN_SCRIPT]);
    await expect(app.rows).toHaveText([/Quarterly Update/, /Spring update/]);

    await app.getRow('Spring update').tap();
    await app.tapButton('Back');

    await expect(app.rows).toHaveText([/Spring update/, /Quarterly Update/]);
  });

  test('a failed read shows a banner and loses no script', async ({
    app,
    device,
  }) => {
    await app.launchWithLibrary([PLAIN_SCRIPT]);

    await app.launchApp({ setStorageFailure: { reads: true } });
    await expect(app.alert).toContainText('Couldn’t load your saved data');
    await expect(app.getText('No scripts yet')).toBeVisible();

    await device.setStorageFailure({ reads: false });
    await app.pickFile(MARKDOWN_SCRIPT);
    await app.tapButton('Back');
    await expect(app.rows).toHaveText([/Quarterly Update/, /Spring update/]);
  });
});

test.describe('row actions', () => {
  test.beforeEach(({ app }) => app.launchWithLibrary([PLAIN_SCRIPT]));

  for (const [gestureName, methodName] of [
    ['swipe', 'swipeLeft'],
    ['long press', 'pressAndHold'],
  ]) {
    test(`a ${gestureName} renames a script`, async ({ app, page, touch }) => {
      await touch[methodName](app.rows);
      await app.tapButton('Rename');
      await page.getByRole('textbox', { name: 'Title' }).clear();
      await page.keyboard.type('Take two');
      await app.tapButton('Save');

      await expect(app.rows).toHaveText([/Take two/]);
      await app.relaunchApp();
      await expect(app.rows).toHaveText([/Take two/]);
    });

    test(`a ${gestureName} deletes a script after a confirmation`, async ({
      app,
      touch,
    }) => {
      await touch[methodName](app.rows);
      await app.tapButton('Delete');
      await expect(app.dialog).toContainText('Delete this script?');
      await app.tapDialogButton('Delete');

      await expect(app.getText('No scripts yet')).toBeVisible();
    });
  }

  test('cancelling the confirmation keeps the script', async ({ app }) => {
    await app.tapButton('More actions for Spring update');
    await app.tapButton('Delete');
    await expect(app.dialog).toContainText('Delete this script?');
    await app.tapButton('Cancel');

    await app.relaunchApp();
    await expect(app.rows).toHaveText([/Spring update/]);
  });

  for (const [message, title, storageFailure] of [
    ['Title is empty', '   ', {}],
    ['Title too long', 'x'.repeat(121), {}],
    ['Couldn’t save', 'Take two', { writes: true }],
  ]) {
    test(`the rename dialog keeps the typed title after "${message}"`, async ({
      app,
      device,
      page,
    }) => {
      await app.tapButton('More actions for Spring update');
      await app.tapButton('Rename');
      await device.setStorageFailure(storageFailure);
      await page.getByRole('textbox').fill(title);
      await app.tapButton('Save');

      await expect(app.dialog).toContainText(message);
      await expect(page.getByRole('textbox')).toHaveValue(title);
    });
  }
});
