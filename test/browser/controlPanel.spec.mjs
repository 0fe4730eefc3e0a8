import { expect, test as appTest } from './support/fixtures.mjs';
import { SCRIPT_COLORS, createScriptView } from './support/scriptView.mjs';
import { PLAIN_SCRIPT, SENTENCES } from './support/scripts.mjs';

const test = appTest.extend({
  phone: async ({ page }, provide) => {
    await page.goto('/');
    const [phone] = page.mainFrame().childFrames();
    await phone.getByText('No scripts yet').waitFor();
    await provide(phone);
  },
  script: ({ phone }, provide) => provide(createScriptView(phone)),
});

test.use({
  viewport: { width: 1280, height: 720 },
  isMobile: false,
  hasTouch: false,
});

const clickButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();

const chooseFile = async (page, buttonName, { name, content }) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, buttonName),
  ]);
  await fileChooser.setFiles({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  });
};

const expectWordRead = (script, text) =>
  expect
    .poll(async () => (await script.getWord(text))?.color)
    .toBe(SCRIPT_COLORS.read);

test('the samples cover the five languages', async ({ page, phone }) => {
  await clickButton(page, 'Add samples');

  for (const language of [
    'Korean',
    'English',
    'Japanese',
    'Spanish',
    'Portuguese',
  ]) {
    await expect(
      phone.getByTestId('script-row').filter({ hasText: language }),
    ).toHaveCount(1);
  }
});

test('the simulated reader reads a sample after Start', async ({
  page,
  phone,
  script,
}) => {
  await clickButton(page, 'Add samples');
  await phone.getByText('Why Bread Rises').click();

  await clickButton(phone, 'Start');

  await expectWordRead(script, 'kitchen.');
});

test('a take file opens its script and replays after Start', async ({
  page,
  phone,
  script,
}) => {
  const take = {
    script: PLAIN_SCRIPT.content,
    events: [
      [100, 'orders grew', 0],
      [200, 'orders grew faster than anyone', 1],
    ],
  };
  await page.getByLabel('Stay silent').check();
  await chooseFile(page, 'Replay a take…', {
    name: 'take.json',
    content: JSON.stringify(take),
  });

  await clickButton(phone, 'Start');

  await script.expectOnGuide('anyone');
});

test.describe('with a script from "Open with"', () => {
  test.beforeEach(async ({ page, phone }) => {
    await chooseFile(page, 'Open with…', PLAIN_SCRIPT);
    await phone.getByTestId('reading-guide').waitFor();
  });

  test('the simulated reader continues from a manual move', async ({
    phone,
    script,
  }) => {
    await clickButton(phone, 'Start');
    await expectWordRead(script, 'workshop.');

    await clickButton(phone, 'Restart');

    await expect
      .poll(script.getMarkedWord, { intervals: [50] })
      .toMatch(/^(spring|update|from|our|little)$/);
  });

  test('the simulated reader returns to the script after an ad-lib', async ({
    page,
    phone,
    script,
  }) => {
    await clickButton(phone, 'Start');

    await clickButton(page, 'Ad-lib');

    await expectWordRead(script, 'workshop.');
  });

  test('typed words are spoken', async ({ page, phone, script }) => {
    await page.getByLabel('Stay silent').check();
    await clickButton(phone, 'Start');

    await page.getByLabel('Words to speak').fill(SENTENCES[1]);
    await clickButton(page, 'Speak');

    await script.expectMarkedWord('Customers');
  });

  test('a simulated call pauses the app', async ({ page, phone }) => {
    await clickButton(phone, 'Start');
    await expect(page.getByText('Microphone open')).toBeVisible();

    await clickButton(page, 'Simulate a call');

    await expect(phone.getByTestId('voice-status')).toHaveText('Paused');
  });

  for (const [fault, message] of [
    ['Deny microphone', 'Microphone access is off'],
    ['Fail model load', 'Couldn’t load the speech model'],
  ]) {
    test(`"${fault}" reaches the app`, async ({ page, phone }) => {
      await page.getByLabel(fault).check();

      await clickButton(phone, 'Start');

      await expect(phone.getByRole('alert')).toContainText(message);
    });
  }

  test('Rotate turns the phone to landscape', async ({ page, script }) => {
    await clickButton(page, 'Rotate');

    await expect.poll(async () => (await script.getGuide()).right).toBe(844);
  });
});
