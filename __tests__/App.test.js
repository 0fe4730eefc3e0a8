import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSuccess } from '../src/utils/result.js';
import { advanceTime, pressControl, renderApp } from '../test/fixtures/app.js';

jest.useFakeTimers();

const openScript = () => pressControl(/^bread,/);

const renderAppAndSpeak = async text => {
  const context = await renderApp();
  await openScript();
  await pressControl('Start');
  act(() => context.controls.emitHypothesis(text, true));
  await advanceTime();
  return context;
};

describe('the reading position', () => {
  it.each([
    ['on pause', () => pressControl('Pause')],
    ['on exit', () => pressControl('Back')],
    ['during playback', () => advanceTime(3000)],
  ])('is saved %s', async (_name, triggerSave) => {
    const { readSavedPosition } = await renderAppAndSpeak(
      'knead the dough until',
    );
    await triggerSave();
    expect(await readSavedPosition()).toBe(4);
  });

  it('shows a save that failed on exit in the Library', async () => {
    const { controls } = await renderAppAndSpeak('knead the dough until');
    controls.setStorageFailure({ writes: true });
    await pressControl('Back');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  });

  it('shows no save failure over a take in progress', async () => {
    const { controls } = await renderAppAndSpeak('knead the dough until');
    controls.setStorageFailure({ writes: true });
    await advanceTime(3000);
    expect(screen.queryByText('Couldn’t save')).toBeNull();
  });
});

describe('when storage rejects writes', () => {
  it('rolls a setting back and reports it', async () => {
    const { controls } = await renderApp();
    await pressControl('Settings');
    controls.setStorageFailure({ writes: true });
    await pressControl('Dark', 'radio');
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  });

  it('keeps the typed title in the rename dialog', async () => {
    const { controls } = await renderApp();
    await pressControl('More actions for bread');
    await pressControl('Rename');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Sourdough');
    controls.setStorageFailure({ writes: true });
    await pressControl('Save');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sourdough');
  });

  it('rolls the reading language back', async () => {
    const { controls } = await renderApp();
    await openScript();
    controls.setStorageFailure({ writes: true });
    await pressControl('Reading language: English');
    await pressControl('Español', 'radio');
    expect(
      screen.getByRole('button', { name: 'Reading language: English' }),
    ).toBeOnTheScreen();
  });
});

describe('progress', () => {
  const createPendingPromise = () => new Promise(() => {});

  it('shows while a picked file is being imported', async () => {
    const { services, controls } = await renderApp();
    jest
      .spyOn(services.importService, 'saveDraft')
      .mockImplementation(createPendingPromise);
    controls.queuePickedFile({ name: 'talk.txt', content: 'Good morning.' });
    await pressControl('Open file');
    expect(screen.getByText('Importing…')).toBeOnTheScreen();
  });

  it('shows while a script is being opened', async () => {
    const { services } = await renderApp();
    jest
      .spyOn(services.scriptStorage, 'openScript')
      .mockImplementation(createPendingPromise);
    await openScript();
    expect(screen.getByText('Opening…')).toBeOnTheScreen();
  });
});

it('offers a way back to the Library after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { services } = await renderApp();
  jest
    .spyOn(services.scriptStorage, 'openScript')
    .mockResolvedValue(createSuccess({ script: {}, parsedScript: null }));
  await openScript();
  await pressControl('Back to library');
  expect(screen.getByText('bread')).toBeOnTheScreen();
  consoleError.mockRestore();
});
