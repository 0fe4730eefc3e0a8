export const PLAYBACK_MODES = ['voice', 'auto'];

/** The session states between Start and Pause. */
export const ACTIVE_STATES = [
  'loadingModel',
  'countingDown',
  'listening',
  'running',
];
