import { expect, test } from './support/fixtures.mjs';
import { PLAIN_SCRIPT, SENTENCES } from './support/scripts.mjs';

test.beforeEach(({ app }) => app.launchWithScript(PLAIN_SCRIPT));

test('the microphone permission is first requested when Voice mode starts', async ({
  app,
  device,
}) => {
  await app.startAutoScroll();
  await app.tapButton('Pause');
  await app.tapOption('Voice');
  expect(await device.getPermissionRequestCount()).toBe(0);

  await app.startListening();

  expect(await device.getPermissionRequestCount()).toBe(1);
});

test('Voice mode starts once a denied permission has been granted', async ({
  app,
  device,
}) => {
  await device.setMicrophonePermission(false);
  await app.tapButton('Start');
  await expect(app.voiceStatus).toHaveText('No mic permission');

  await device.setMicrophonePermission(true);
  await app.startListening();

  await expect(app.alert).toBeHidden();
});

test('a failed Accurate model offers the Fast one', async ({ app, device }) => {
  await app.changeSettings(() => app.tapOption('Accurate'));
  await device.setModelLoadError('model_load');
  await app.tapButton('Start');
  await expect(app.alert).toContainText('Couldn’t load the Accurate model');

  await device.setModelLoadError(null);
  await app.tapButton('Use Fast model');

  await app.expectListening();
  expect(await device.getLoadedModelName()).toBe('vosk-model-small-en-us-0.15');
});

for (const [code, message] of [
  ['model_load', 'Couldn’t load the speech model'],
  ['storage_full', 'Not enough space for the speech model'],
]) {
  test(`${code} while loading shows its message`, async ({ app, device }) => {
    await device.setModelLoadError(code);

    await app.tapButton('Start');

    await expect(app.alert).toContainText(message);
    expect(await device.isScreenKeptAwake()).toBe(false);
  });
}

for (const [code, message] of [
  ['mic_unavailable', 'Microphone unavailable'],
  ['recognition_failed', 'Voice following stopped'],
]) {
  test(`${code} while listening shows its message and keeps the position`, async ({
    app,
    device,
    script,
  }) => {
    await app.startListening();
    await app.readAloud(SENTENCES[0]);

    await device.emitRecognizerError(code);

    await expect(app.alert).toContainText(message);
    await app.startListening();
    await script.expectMarkedWord('Orders');
  });
}
