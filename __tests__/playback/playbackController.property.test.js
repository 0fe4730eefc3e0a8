import fc from 'fast-check';
import { isSessionActive } from '../../src/playback/sessionReducer.js';
import {
  createTestPlayback,
  MODEL_LOAD_MS,
} from '../../test/fixtures/playback.js';

jest.useFakeTimers();

const EVENTS = {
  start: ({ playback }) => playback.startPlayback(),
  pause: ({ playback }) => playback.pausePlayback(),
  selectVoice: ({ playback }) => playback.setMode('voice'),
  selectAuto: ({ playback }) => playback.setMode('auto'),
  selectKorean: ({ playback }) => playback.updateOptions({ language: 'ko' }),
  selectEnglish: ({ playback }) => playback.updateOptions({ language: 'en' }),
  drag: ({ playback }) => playback.seekCursor(5),
  enterBackground: ({ controls }) => controls.setAppState('background'),
  enterForeground: ({ controls }) => controls.setAppState('active'),
  receiveCall: ({ controls }) => controls.simulateCall(),
  denyPermission: ({ controls }) => controls.setMicrophonePermission(false),
  grantPermission: ({ controls }) => controls.setMicrophonePermission(true),
  emitHypothesis: ({ controls }) =>
    controls.emitHypothesis('late words', false),
  emitError: ({ controls }) =>
    controls.emitRecognizerError('recognition_failed'),
};

// With a null delay the next event follows before any promise has settled.
const step = fc.record({
  eventName: fc.oneof(
    { weight: 1, arbitrary: fc.constant('start') },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(EVENTS)) },
  ),
  delayMs: fc.constantFrom(null, 0, MODEL_LOAD_MS / 2, MODEL_LOAD_MS * 2, 5000),
});

const assertAfterEveryStep = checkInvariant =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 30 }),
      fc.constantFrom(0, 3),
      async (steps, countdownSeconds) => {
        jest.clearAllTimers();
        const context = createTestPlayback({ countdownSeconds });
        for (const { eventName, delayMs } of steps) {
          EVENTS[eventName](context);
          if (delayMs !== null) {
            await jest.advanceTimersByTimeAsync(delayMs);
            checkInvariant(context.playback.getSession(), context.controls);
          }
        }
      },
    ),
    { seed: 1, numRuns: 200 },
  );

describe('for any order of events', () => {
  it('the microphone is open exactly while listening', () =>
    assertAfterEveryStep((session, controls) =>
      expect(controls.isMicrophoneOpen()).toBe(session.state === 'listening'),
    ));

  it('the screen is kept awake exactly while playing', () =>
    assertAfterEveryStep((session, controls) =>
      expect(controls.isScreenKeptAwake()).toBe(isSessionActive(session)),
    ));
});
