import { ACTIVE_STATES } from '../constants/playback.js';
import { SETTING_RANGES } from '../constants/settings.js';
import { clampToRange } from '../utils/range.js';

/** @param {number} options.cursorToken The last token read, or -1 before the first. */
export const createSession = ({ scriptId, cursorToken, speedWpm }) => ({
  scriptId,
  mode: 'voice',
  state: 'idle',
  cursorToken,
  errorCode: null,
  speedWpm,
  countdownSeconds: 0,
});

export const isSessionActive = session => ACTIVE_STATES.includes(session.state);

/** Returns whether the reader is reading, as opposed to waiting for a model or countdown. */
export const isSessionReading = ({ state }) =>
  state === 'listening' || state === 'running';

export const reduceSession = (session, action) => {
  switch (action.type) {
    case 'loadStarted':
      return { ...session, state: 'loadingModel', errorCode: null };
    case 'countdownTicked':
      return {
        ...session,
        state: 'countingDown',
        countdownSeconds: action.seconds,
      };
    case 'started':
      return {
        ...session,
        state: session.mode === 'voice' ? 'listening' : 'running',
      };
    case 'paused':
      return { ...session, state: 'paused', errorCode: null };
    case 'failed':
      return { ...session, state: 'error', errorCode: action.errorCode };
    case 'modeChanged':
      return {
        ...session,
        mode: action.mode,
        state: 'paused',
        errorCode: null,
      };
    case 'cursorMoved':
      return { ...session, cursorToken: action.cursorToken };
    case 'speedChanged':
      return {
        ...session,
        speedWpm: clampToRange(action.speedWpm, SETTING_RANGES.defaultSpeedWpm),
      };
    default:
      throw new Error(`Unknown session action type "${action.type}".`);
  }
};
