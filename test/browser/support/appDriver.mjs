import { expect } from '@playwright/test';

// Faster than a person reads, to keep the suite short.
const SPEECH_WPM = 600;

// `pauseAt` rejects a time that has passed by the time the page receives it.
const CLOCK_PAUSE_MARGIN_MS = 60_000;

/** Runs in the page before the app's first render. */
const prepareStandIns = startupCalls =>
  window.addEventListener('cuewrendevready', ({ detail: controls }) => {
    controls.setReaderEnabled(false);
    controls.setModelLoadDuration(0);
    for (const [methodName, argument] of Object.entries(startupCalls)) {
      controls[methodName](argument);
    }
  });

/** Operates the app's controls by their accessible names, as a reader would. */
export const createAppDriver = (page, device) => {
  const getByName = role => name => page.getByRole(role, { name, exact: true });

  const app = {
    alert: page.getByRole('alert'),
    dialog: page.getByRole('dialog'),
    rows: page.getByTestId('script-row').filter({ visible: true }),
    voiceStatus: page.getByTestId('voice-status'),
    getButton: getByName('button'),
    getHeading: getByName('heading'),
    getOption: getByName('radio'),
    getSwitch: getByName('switch'),
    getText: text =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    getRow: title => app.rows.filter({ hasText: title }),

    tapButton: name => app.getButton(name).tap(),
    tapDialogButton: name =>
      app.dialog.getByRole('button', { name, exact: true }).tap(),
    tapOption: name => app.getOption(name).tap(),

    /** @param {object} startupCalls Stand-in controls to call at launch, each with its argument. */
    launchApp: async (startupCalls = {}) => {
      await page.addInitScript(prepareStandIns, startupCalls);
      await page.goto('/app');
      await page.getByRole('heading').first().waitFor();
    },

    relaunchApp: async () => {
      await page.reload();
      await app.getHeading('Cuewren').waitFor();
    },

    /** Chooses `file`, which is `{ name, content }`, in the picker of the Open file button. */
    pickFile: async ({ name, content }) => {
      const fileChooser = page.waitForEvent('filechooser');
      await app.tapButton('Open file');
      await (
        await fileChooser
      ).setFiles({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      });
    },

    waitForPrompter: () => page.getByTestId('script-line').first().waitFor(),

    launchWithScript: async file => {
      await app.launchApp();
      await app.pickFile(file);
      await app.waitForPrompter();
    },

    /** Imports `files` in order and ends on the Library. */
    launchWithLibrary: async files => {
      await app.launchApp();
      for (const file of files) {
        await app.pickFile(file);
        await app.tapButton('Back');
      }
    },

    /** Opens `file`, after which time passes only through `page.clock.runFor`. */
    launchWithPausedClock: async (file, prepareApp = async () => {}) => {
      await page.clock.install();
      await app.launchWithScript(file);
      await prepareApp();
      const nowMs = await page.evaluate(() => Date.now());
      await page.clock.pauseAt(nowMs + CLOCK_PAUSE_MARGIN_MS);
    },

    openFirstScript: async () => {
      await app.rows.first().tap();
      await app.waitForPrompter();
    },

    reopenScript: async () => {
      await app.tapButton('Back');
      await app.openFirstScript();
    },

    /** Leaves the Prompter for Settings, runs `applyChanges`, and reopens the script. */
    changeSettings: async applyChanges => {
      await app.tapButton('Back');
      await app.tapButton('Settings');
      await applyChanges();
      await app.reopenScript();
    },

    startListening: async () => {
      await app.tapButton('Start');
      await app.expectListening();
    },

    expectListening: async () => {
      await expect(app.voiceStatus).toContainText('Listening');
      await expect.poll(device.isMicrophoneOpen).toBe(true);
    },

    startAutoScroll: async () => {
      await app.tapOption('Auto');
      await app.tapButton('Start');
      await app.getButton('Pause').waitFor();
    },

    /** Speaks each text as one utterance. */
    readAloud: async (...texts) => {
      for (const text of texts) {
        await device.speakText(text, { wpm: SPEECH_WPM });
      }
    },
  };
  return app;
};
