import { expect, test } from './support/fixtures.mjs';
import { PLAIN_SCRIPT } from './support/scripts.mjs';

const getTextExtent = words => ({
  left: Math.min(...words.map(word => word.left)),
  right: Math.max(...words.map(word => word.right)),
});

test.describe('the display sheet keeps the word on the guide when it changes', () => {
  const stepSetting = async (app, buttonName, stepCount) => {
    for (let step = 0; step < stepCount; step += 1) {
      await app.tapButton(buttonName);
    }
  };

  test.beforeEach(async ({ app, page, script }) => {
    await app.launchWithScript(PLAIN_SCRIPT);
    await page.keyboard.press('PageDown');
    await script.expectPositionAt('Orders');
    await app.tapButton('Display');
  });

  test('the column width', async ({ app, script }) => {
    await stepSetting(app, 'Decrease: Column width', 4);

    await script.expectPositionAt('Orders');
    const { left, right } = getTextExtent(await script.getWords());
    expect(left).toBeGreaterThanOrEqual(90);
    expect(right).toBeLessThanOrEqual(300);
  });

  test('the line spacing', async ({ app, script }) => {
    await stepSetting(app, 'Increase: Line spacing', 4);

    await script.expectPositionAt('Orders');
    const [firstLine, secondLine] = await script.getLines();
    expect(secondLine.y - firstLine.y).toBeCloseTo(40 * 1.8, 0);
  });

  test('the guide position', async ({ app, page, script }) => {
    await stepSetting(app, 'Decrease: Guide line position', 2);

    await script.expectPositionAt('Orders');
    expect((await script.getGuide()).y).toBeCloseTo(
      0.25 * page.viewportSize().height,
      0,
    );
  });

  test('the alignment', async ({ app, page, script }) => {
    await app.tapOption('Centre');

    await script.expectPositionAt('Orders');
    for (const line of await script.getLines()) {
      const { left, right } = getTextExtent(line.words);
      expect((left + right) / 2, line.text).toBeCloseTo(
        page.viewportSize().width / 2,
        0,
      );
    }
  });
});

test('the display sheet leaves the guide uncovered', async ({
  app,
  script,
}) => {
  await app.launchWithScript(PLAIN_SCRIPT);

  await app.tapButton('Display');

  const sheetTitleBox = await app.getHeading('Display').boundingBox();
  expect(sheetTitleBox.y).toBeGreaterThan((await script.getGuide()).bottom);
});

for (const { switchNames, directionX, directionY } of [
  { switchNames: ['Mirror horizontally'], directionX: -1, directionY: 1 },
  { switchNames: ['Flip vertically'], directionX: 1, directionY: -1 },
  {
    switchNames: ['Mirror horizontally', 'Flip vertically'],
    directionX: -1,
    directionY: -1,
  },
]) {
  test.describe(`with ${switchNames.join(' and ')}`, () => {
    test.beforeEach(async ({ app }) => {
      await app.launchWithScript(PLAIN_SCRIPT);
      await app.tapButton('Display');
      for (const switchName of switchNames) {
        await app.getSwitch(switchName).tap();
      }
      await app.tapButton('Done');
    });

    test('the script flips and the controls do not', async ({
      app,
      script,
    }) => {
      await script.expectPositionAt('Welcome');
      const firstWord = await script.getWord('Welcome');

      expect(Math.sign((await script.getWord('to')).x - firstWord.x)).toBe(
        directionX,
      );
      expect(Math.sign((await script.getWordY('Orders')) - firstWord.y)).toBe(
        directionY,
      );
      const { x, y } = await app.getButton('Back').boundingBox();
      expect(Math.max(x, y)).toBeLessThan(30);
    });

    test('the text moves with a dragging finger', async ({ script, touch }) => {
      const initialY = await script.getWordY('Orders');
      const fingerDistance = -200 * directionY;

      await touch.dragVertically(fingerDistance);

      await script.waitUntilStill();
      const textDistance = (await script.getWordY('Orders')) - initialY;
      expect(textDistance / fingerDistance).toBeGreaterThan(0.7);
    });

    test('a tap selects the word under the finger', async ({
      script,
      touch,
    }) => {
      await touch.tapPoint(await script.getWord('grew'));

      await script.expectPositionAt('grew');
    });
  });
}
