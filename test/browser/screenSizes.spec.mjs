import { expect, test } from './support/fixtures.mjs';
import { MARKDOWN_SCRIPT } from './support/scripts.mjs';

const MIN_TARGET_SIZE = 44;

const SCREEN_SIZES = {
  'a small phone': { width: 320, height: 568 },
  'a small phone in landscape': { width: 568, height: 320 },
  'a phone in landscape': { width: 844, height: 390 },
  'a tablet': { width: 820, height: 1180 },
};

const measureControls = page =>
  page
    .getByTestId('prompter')
    .locator('[role=button], [role=radio], [role=slider]')
    .evaluateAll(elements =>
      elements.map(element => ({
        name: element.ariaLabel,
        ...element.getBoundingClientRect().toJSON(),
      })),
    );

const doBoxesOverlap = (first, second) =>
  Math.min(first.right, second.right) - Math.max(first.left, second.left) > 1 &&
  Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > 1;

for (const [screenName, viewport] of Object.entries(SCREEN_SIZES)) {
  test.describe(`the Prompter on ${screenName}`, () => {
    test.use({ viewport });
    test.beforeEach(async ({ app }) => {
      await app.launchWithScript(MARKDOWN_SCRIPT);
      await app.tapOption('Auto');
    });

    test('shows every control whole and at least 44 dp large', async ({
      page,
    }) => {
      const controls = await measureControls(page);

      expect(controls.map(control => control.name)).toEqual(
        expect.arrayContaining(['Back', 'Scroll speed', 'Start']),
      );
      for (const {
        name,
        width,
        height,
        left,
        top,
        right,
        bottom,
      } of controls) {
        expect(Math.min(width, height), name).toBeGreaterThanOrEqual(
          MIN_TARGET_SIZE,
        );
        expect(
          Math.min(left, top, viewport.width - right, viewport.height - bottom),
          name,
        ).toBeGreaterThanOrEqual(0);
      }
    });

    test('puts no control over another or over the guide', async ({
      page,
      script,
    }) => {
      const boxes = [
        { name: 'guide', ...(await script.getGuide()) },
        ...(await measureControls(page)),
      ];

      const overlaps = boxes.flatMap((box, index) =>
        boxes
          .slice(index + 1)
          .filter(other => doBoxesOverlap(box, other))
          .map(other => `${box.name} and ${other.name}`),
      );

      expect(overlaps).toEqual([]);
    });
  });
}
