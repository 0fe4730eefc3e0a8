import { expect, test } from './support/fixtures.mjs';
import { PLAIN_SCRIPT, SENTENCES, SHORT_SCRIPT } from './support/scripts.mjs';

const START_METHODS = { Voice: 'startListening', Auto: 'startAutoScroll' };

const STOP_CAUSES = {
  Pause: ({ app }) => app.tapButton('Pause'),
  'a call': ({ device }) => device.simulateCall(),
  'the app going to the background': ({ device }) =>
    device.setAppState('background'),
};

for (const [mode, startMethod] of Object.entries(START_METHODS)) {
  for (const [cause, triggerStop] of Object.entries(STOP_CAUSES)) {
    test(`${cause} stops ${mode} mode and releases the device`, async ({
      app,
      device,
    }) => {
      await app.launchWithScript(PLAIN_SCRIPT);
      await app[startMethod]();
      expect(await device.isScreenKeptAwake()).toBe(true);

      await triggerStop({ app, device });

      await expect(app.getButton('Start')).toBeVisible();
      await expect.poll(device.isMicrophoneOpen).toBe(false);
      await expect.poll(device.isScreenKeptAwake).toBe(false);
    });
  }
}

test.describe('while listening', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchWithPausedClock(PLAIN_SCRIPT);
    await app.startListening();
  });

  test('the top bar hides after 3 s without moving the script', async ({
    app,
    page,
    script,
  }) => {
    await page.clock.runFor(2900);
    await expect(app.getButton('Back')).toBeVisible();

    await page.clock.runFor(600);

    await expect(app.getButton('Back')).toBeHidden();
    await script.expectPositionAt('Welcome');
  });

  test('a tap while the top bar is hidden only shows it', async ({
    app,
    page,
    script,
    touch,
  }) => {
    await page.clock.runFor(3500);
    await expect(app.getButton('Back')).toBeHidden();

    await touch.tapPoint(await script.getWord('anyone'));
    await page.clock.runFor(500);

    await expect(app.getButton('Back')).toBeVisible();
    await script.expectPositionAt('Welcome');
  });

  test('Back releases the microphone and saves the position', async ({
    app,
    device,
    page,
    script,
  }) => {
    await device.emitHypothesis('welcome to the spring update');

    await app.tapButton('Back');

    await expect.poll(device.isMicrophoneOpen).toBe(false);
    await page.clock.resume();
    await app.openFirstScript();
    await script.expectPositionAt('from');
  });

  test('switching to Auto releases the microphone', async ({ app, device }) => {
    await app.tapOption('Auto');

    await expect.poll(device.isMicrophoneOpen).toBe(false);
  });

  test('the position survives the app being killed', async ({
    app,
    device,
    page,
    script,
  }) => {
    await device.emitHypothesis('welcome to the spring update from our');
    await page.clock.runFor(10_000);
    await page.clock.resume();
    await script.waitUntilStill();

    await app.relaunchApp();
    await app.openFirstScript();

    await script.expectPositionAt('little');
  });
});

test.describe('the end of the script', () => {
  test('stops Voice mode with a toast', async ({ app, device }) => {
    await app.launchWithPausedClock(SHORT_SCRIPT);
    await app.startListening();

    await device.emitHypothesis(
      'welcome to the spring update from our little workshop',
      true,
    );

    await expect(app.getText('End of script')).toBeVisible();
    await expect(app.voiceStatus).toHaveText('Paused');
    await expect.poll(device.isMicrophoneOpen).toBe(false);
  });

  test('stops Auto mode with the last line on the guide', async ({
    app,
    page,
    script,
  }) => {
    await app.launchWithPausedClock(SHORT_SCRIPT);
    await app.startAutoScroll();

    // Nine words take 3.9 s at 140 wpm.
    await page.clock.runFor(4500);

    await expect(app.getText('End of script')).toBeVisible();
    await expect(app.getButton('Start')).toBeVisible();
    await script.expectOnGuide('workshop.');
  });

  for (const [actionName, continueReading] of [
    ['Start', app => app.startListening()],
    ['reopening', app => app.reopenScript()],
  ]) {
    test(`${actionName} begins a finished script from the top`, async ({
      app,
      script,
    }) => {
      await app.launchWithScript(SHORT_SCRIPT);
      await app.startListening();
      await app.readAloud(SENTENCES[0]);
      await script.expectOnGuide('workshop.');

      await continueReading(app);

      await script.expectPositionAt('Welcome');
    });
  }
});
