import { LANGUAGE_CODES } from './languages.js';

/** Bounds and control step of each numeric setting. */
export const SETTING_RANGES = {
  defaultFontSize: { min: 18, max: 96, step: 4 },
  defaultSpeedWpm: { min: 60, max: 240, step: 10 },
  guideLinePct: { min: 20, max: 60, step: 5 },
  columnWidthPct: { min: 40, max: 100, step: 10 },
  lineSpacingPct: { min: 120, max: 200, step: 10 },
};

/** Allowed values of each enumerated setting, in display order. */
export const SETTING_OPTIONS = {
  uiLanguage: ['system', ...LANGUAGE_CODES],
  theme: ['system', 'light', 'dark'],
  model: ['fast', 'accurate'],
  textAlign: ['left', 'center'],
  countdownSeconds: [0, 3, 5, 10],
};

export const DEFAULT_SETTINGS = {
  uiLanguage: 'system',
  theme: 'system',
  model: 'fast',
  defaultFontSize: 40,
  defaultSpeedWpm: 140,
  mirror: false,
  flipVertical: false,
  guideLinePct: 35,
  columnWidthPct: 100,
  lineSpacingPct: 140,
  textAlign: 'left',
  countdownSeconds: 0,
  followRetakes: false,
  fontSizeOverride: {},
};
