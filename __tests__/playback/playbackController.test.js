import {
  createTestPlayback,
  MODEL_LOAD_MS,
} from '../../test/fixtures/playback.js';

jest.useFakeTimers();

const waitForModel = () => jest.advanceTimersByTimeAsync(MODEL_LOAD_MS + 100);

const startVoicePlayback = async options => {
  const context = createTestPlayback(options);
  context.playback.startPlayback();
  await waitForModel();
  return context;
};

describe('starting Voice mode', () => {
  it('passes through loadingModel to listening', async () => {
    const { playback } = createTestPlayback();
    const states = [];
    playback.subscribe(() => states.push(playback.getSession().state));
    playback.startPlayback();
    await waitForModel();
    expect(states).toEqual(['loadingModel', 'listening']);
  });

  it('fails with no_mic_permission when the permission is denied', async () => {
    const { playback, controls } = createTestPlayback();
    controls.setMicrophonePermission(false);
    playback.startPlayback();
    await waitForModel();
    expect(playback.getSession()).toMatchObject({
      state: 'error',
      errorCode: 'no_mic_permission',
    });
  });

  it('fails with model_load when the model does not load', async () => {
    const { playback, controls } = createTestPlayback();
    controls.setModelLoadError('model_load');
    playback.startPlayback();
    await waitForModel();
    expect(playback.getSession()).toMatchObject({
      state: 'error',
      errorCode: 'model_load',
    });
  });

  it('leaves the microphone closed after a pause during loading', async () => {
    const { playback, controls } = createTestPlayback();
    playback.startPlayback();
    await jest.advanceTimersByTimeAsync(MODEL_LOAD_MS / 2);
    playback.pausePlayback();
    await waitForModel();
    expect(controls.isMicrophoneOpen()).toBe(false);
  });
});

describe('while listening', () => {
  it.each([
    ['a call', ({ controls }) => controls.simulateCall()],
    ['backgrounding', ({ controls }) => controls.setAppState('background')],
    ['leaving the screen', ({ disconnectServices }) => disconnectServices()],
  ])(
    '%s pauses and releases the microphone',
    async (_name, interruptPlayback) => {
      const context = await startVoicePlayback();
      interruptPlayback(context);
      await waitForModel();
      expect(context.playback.getSession().state).toBe('paused');
      expect(context.controls.isMicrophoneOpen()).toBe(false);
    },
  );

  it('a language change continues with the new model', async () => {
    const { playback, controls } = await startVoicePlayback();
    playback.updateOptions({ language: 'ko' });
    await waitForModel();
    expect(controls.getLoadedModelName()).toBe('vosk-model-small-ko-0.22');
    expect(controls.isMicrophoneOpen()).toBe(true);
  });

  it('a change to Auto mode continues playback', async () => {
    const { playback } = await startVoicePlayback();
    playback.setMode('auto');
    expect(playback.getSession().state).toBe('running');
  });
});

describe('countdown', () => {
  it('begins once the model has loaded', async () => {
    const { playback } = await startVoicePlayback({ countdownSeconds: 3 });
    expect(playback.getSession()).toMatchObject({
      state: 'countingDown',
      countdownSeconds: 3,
    });
  });

  it('ends in listening', async () => {
    const { playback } = await startVoicePlayback({ countdownSeconds: 3 });
    await jest.advanceTimersByTimeAsync(3000);
    expect(playback.getSession().state).toBe('listening');
  });

  it('is cancelled by a pause', async () => {
    const { playback } = await startVoicePlayback({ countdownSeconds: 3 });
    playback.pausePlayback();
    await jest.advanceTimersByTimeAsync(5000);
    expect(playback.getSession().state).toBe('paused');
  });
});

describe('Auto mode', () => {
  it('never requests the microphone permission', async () => {
    const { playback, controls } = createTestPlayback();
    playback.setMode('auto');
    playback.startPlayback();
    await waitForModel();
    expect(controls.getPermissionRequestCount()).toBe(0);
  });

  it.each([
    [50, 60],
    [250, 240],
  ])('clamps a speed of %d to %d', (speedWpm, expected) => {
    const { playback } = createTestPlayback();
    playback.setSpeed(speedWpm);
    expect(playback.getSession().speedWpm).toBe(expected);
  });
});
