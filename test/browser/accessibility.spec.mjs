import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures.mjs';
import { MARKDOWN_SCRIPT, SENTENCES } from './support/scripts.mjs';

// The remaining axe rules concern the structure of web pages, such as landmarks.
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const MORE_ACTIONS = 'More actions for Quarterly Update';

/** Runs in the page. Contrast is measured wrongly while a modal fades in. */
const waitForTransitions = () =>
  Promise.allSettled(
    document
      .getAnimations()
      .filter(animation => animation.effect.getTiming().iterations !== Infinity)
      .map(animation => animation.finished),
  );

/** A soft assertion, so one run reports the violations of every state. */
const expectNoViolations = async (page, stateName) => {
  await page.evaluate(waitForTransitions);
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .analyze();
  const failures = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
  expect.soft(failures, stateName).toEqual([]);
};

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme, axe finds no violation in`, () => {
    test.use({ colorScheme });

    test('the Library', async ({ app, page, touch }) => {
      await app.launchApp();
      await app.pickFile({ name: 'blank.txt', content: '' });
      await app.alert.waitFor();
      await expectNoViolations(page, 'empty state with a banner');

      await app.pickFile(MARKDOWN_SCRIPT);
      await app.tapButton('Back');
      await app.rows.waitFor();
      await expectNoViolations(page, 'list');

      await touch.swipeLeft(app.rows);
      await expectNoViolations(page, 'swipe actions');
    });

    test('the dialogs', async ({ app, page }) => {
      const scanAndCancelDialog = async title => {
        await expect(app.dialog).toContainText(title);
        await expectNoViolations(page, title);
        await app.tapButton('Cancel');
      };
      await app.launchWithLibrary([MARKDOWN_SCRIPT]);

      await app.tapButton(MORE_ACTIONS);
      await scanAndCancelDialog('Quarterly Update');

      await app.tapButton(MORE_ACTIONS);
      await app.tapButton('Rename');
      await scanAndCancelDialog('Rename script');

      await app.tapButton(MORE_ACTIONS);
      await app.tapButton('Delete');
      await scanAndCancelDialog('Delete this script?');

      await app.pickFile({ ...MARKDOWN_SCRIPT, content: 'Edited.' });
      await scanAndCancelDialog('Replace this script?');
    });

    test('the Prompter', async ({ app, device, page }) => {
      await app.launchWithScript(MARKDOWN_SCRIPT);
      await device.setMicrophonePermission(false);
      await app.tapButton('Start');
      await app.alert.waitFor();
      await expectNoViolations(page, 'no permission');

      await device.setMicrophonePermission(true);
      await app.startListening();
      await app.readAloud(SENTENCES[0]);
      await expect(app.getButton('Back')).toBeHidden();
      await expectNoViolations(page, 'listening');

      await app.tapButton('Pause');
      await app.tapOption('Auto');
      await expectNoViolations(page, 'Auto mode');

      await app.changeSettings(() => app.tapOption('10 s'));
      await app.tapButton('Start');
      await page.getByRole('timer').waitFor();
      await expectNoViolations(page, 'countdown');
    });

    test('the sheets', async ({ app, page }) => {
      await app.launchWithScript(MARKDOWN_SCRIPT);
      for (const [openButton, closeButton] of [
        ['Reading language: English', 'Cancel'],
        ['Outline', 'Cancel'],
        ['Display', 'Done'],
      ]) {
        await app.tapButton(openButton);
        await app.dialog.waitFor();
        await expectNoViolations(page, openButton);
        await app.tapButton(closeButton);
      }
    });

    test('Settings', async ({ app, page }) => {
      await app.launchApp();
      await app.tapButton('Settings');
      await app.getHeading('Settings').waitFor();
      await expectNoViolations(page, 'screen');

      await app.tapButton('Interface language: System');
      await app.dialog.waitFor();
      await expectNoViolations(page, 'language sheet');
    });
  });
}
