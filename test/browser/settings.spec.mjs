import { expect, test } from './support/fixtures.mjs';
import { PLAIN_SCRIPT } from './support/scripts.mjs';

const BLACK = 'rgb(0, 0, 0)';

test.describe('in the Prompter', () => {
  test.beforeEach(({ app }) => app.launchWithScript(PLAIN_SCRIPT));

  test('the default text size applies', async ({ app, script }) => {
    await app.changeSettings(() =>
      app.tapButton('Increase: Default text size'),
    );

    await script.expectFontSize(44);
  });

  test('the default speed applies', async ({ app }) => {
    await app.changeSettings(() =>
      app.tapButton('Decrease: Default auto-scroll speed'),
    );

    await app.tapOption('Auto');
    await expect(app.getText('130 wpm')).toBeVisible();
  });

  test('the Accurate model is loaded when it is chosen', async ({
    app,
    device,
  }) => {
    await app.changeSettings(() => app.tapOption('Accurate'));

    await app.startListening();
    expect(await device.getLoadedModelName()).toBe(
      'vosk-model-en-us-0.22-lgraph',
    );
  });

  test('the theme toggle is kept across a relaunch', async ({ app, page }) => {
    await app.tapButton('Switch to dark theme');
    await expect(page.getByTestId('prompter')).toHaveCSS(
      'background-color',
      BLACK,
    );

    await app.reopenScript();
    await app.relaunchApp();
    await app.tapButton('Settings');

    await expect(app.getOption('Dark')).toBeChecked();
  });

  test('the System theme follows the device', async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'dark' });

    await expect(page.getByTestId('prompter')).toHaveCSS(
      'background-color',
      BLACK,
    );
  });
});

test.describe('in Settings', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp();
    await app.tapButton('Settings');
  });

  test('each model shows its size', async ({ app }) => {
    await expect(app.getOption('Fast')).toContainText('English 41 MB');
    await expect(app.getOption('Accurate')).toContainText('English 131 MB');
  });

  test('a change that cannot be saved is rolled back with a banner', async ({
    app,
    device,
  }) => {
    await device.setStorageFailure({ writes: true });

    await app.tapOption('Accurate');

    await expect(app.alert).toContainText('Couldn’t save');
    await expect(app.getOption('Fast')).toBeChecked();
  });
});

test.describe('on a device set to Brazilian Portuguese', () => {
  test.use({ locale: 'pt-BR' });

  test('the interface is in Portuguese', async ({ app }) => {
    await app.launchApp();

    await expect(app.getButton('Abrir arquivo')).toBeVisible();
  });
});
