import { expect, test } from './support/fixtures.mjs';
import { MARKDOWN_SCRIPT, PLAIN_SCRIPT } from './support/scripts.mjs';

const OVERSIZED_TEXT = 'a'.repeat(1024 * 1024 + 1);

test.describe('Open file', () => {
  test.beforeEach(({ app }) => app.launchApp());

  for (const [message, file] of [
    [
      'Unsupported text encoding',
      { name: 'old.txt', content: Buffer.from('Canción número', 'latin1') },
    ],
    ['Script is empty', { name: 'blank.txt', content: '' }],
    ['Unsupported file type', { name: 'slides.pdf', content: '%PDF-1.7' }],
  ]) {
    test(`shows "${message}" and stays on the Library`, async ({ app }) => {
      await app.pickFile(file);

      await expect(app.alert).toContainText(message);
      await expect(app.getText('No scripts yet')).toBeVisible();
    });
  }

  test('shows a failed save', async ({ app, device }) => {
    await device.setStorageFailure({ writes: true });

    await app.pickFile(PLAIN_SCRIPT);

    await expect(app.alert).toContainText('Couldn’t save');
  });

  test('opens a file with a byte order mark and Windows line endings', async ({
    app,
    script,
  }) => {
    await app.pickFile({
      name: 'NOTES.MD',
      content: '\uFEFF# Notes\r\n\r\nHello there.\r\n',
    });

    await expect(app.getHeading('Notes')).toBeVisible();
    expect(await script.getLines()).toMatchObject([
      { text: 'Notes' },
      { text: 'Hello there.' },
    ]);
  });
});

test.describe('Paste', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });
  test.beforeEach(({ app }) => app.launchApp());

  test('opens the clipboard text as a new script', async ({
    app,
    page,
    script,
  }) => {
    await page.evaluate(
      text => navigator.clipboard.writeText(text),
      PLAIN_SCRIPT.content,
    );

    await app.tapButton('Paste');

    await app.waitForPrompter();
    await script.expectPositionAt('Welcome');
    await app.tapButton('Back');
    await expect(app.rows).toHaveText([/^Welcome to the spring/]);
  });

  for (const [message, text] of [
    ['Nothing to paste', ''],
    ['File too large', OVERSIZED_TEXT],
  ]) {
    test(`shows "${message}"`, async ({ app, device }) => {
      await device.setClipboardText(text);

      await app.tapButton('Paste');

      await expect(app.alert).toContainText(message);
    });
  }
});

test.describe('Open with', () => {
  test('opens the file that launched the app', async ({ app }) => {
    await app.launchApp({ openIncomingFile: MARKDOWN_SCRIPT });

    await expect(app.getHeading('Quarterly Update')).toBeVisible();
  });

  test('replaces the script being read and releases the microphone', async ({
    app,
    device,
  }) => {
    await app.launchWithScript(PLAIN_SCRIPT);
    await app.startListening();

    await device.openIncomingFile(MARKDOWN_SCRIPT);

    await expect(app.getHeading('Quarterly Update')).toBeVisible();
    await expect.poll(device.isMicrophoneOpen).toBe(false);
  });

  test('applies the size limit', async ({ app }) => {
    await app.launchApp({
      openIncomingFile: { name: 'novel.txt', content: OVERSIZED_TEXT },
    });

    await expect(app.alert).toContainText('File too large');
  });
});

test.describe('a file with the name of an existing script', () => {
  const editedFile = {
    ...PLAIN_SCRIPT,
    content: `Good evening, friends and neighbours. ${PLAIN_SCRIPT.content}`,
  };

  test('Replace keeps the title, size, language and position', async ({
    app,
    page,
    script,
    touch,
  }) => {
    await app.launchWithScript(PLAIN_SCRIPT);
    await touch.tapPoint(await script.getWord('faster'));
    await app.tapButton('Larger text');
    await app.tapButton('Reading language: English');
    await app.tapOption('Español');
    await app.tapButton('Back');
    await app.tapButton('More actions for Spring update');
    await app.tapButton('Rename');
    await page.getByRole('textbox').fill('Annual meeting');
    await page.keyboard.press('Enter');

    await app.pickFile(editedFile);
    await app.tapButton('Replace');

    await expect(app.getHeading('Annual meeting')).toBeVisible();
    await expect(app.getButton('Reading language: Español')).toBeVisible();
    await script.expectFontSize(44);
    await script.expectPositionAt('faster');
    await app.tapButton('Restart');
    await script.expectPositionAt('Good');
  });

  test('Keep both adds a second script', async ({ app }) => {
    await app.launchWithLibrary([PLAIN_SCRIPT]);

    await app.pickFile(editedFile);
    await app.tapButton('Keep both');
    await app.tapButton('Back');

    await expect(app.rows).toHaveText([/109 words/, /104 words/]);
  });

  test('an unchanged file opens the existing script', async ({ app }) => {
    await app.launchWithLibrary([PLAIN_SCRIPT, PLAIN_SCRIPT]);

    await expect(app.rows).toHaveCount(1);
  });
});
