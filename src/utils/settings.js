import {
  DEFAULT_SETTINGS,
  SETTING_OPTIONS,
  SETTING_RANGES,
} from '../constants/settings.js';
import { isObject, pickValidFields } from './validation.js';

const isValidSetting = (name, value) => {
  if (name in SETTING_OPTIONS) {
    return SETTING_OPTIONS[name].includes(value);
  }
  if (name in SETTING_RANGES) {
    const { min, max } = SETTING_RANGES[name];
    return typeof value === 'number' && value >= min && value <= max;
  }
  return isObject(DEFAULT_SETTINGS[name])
    ? isObject(value)
    : typeof value === typeof DEFAULT_SETTINGS[name];
};

const SETTING_VALIDATORS = Object.fromEntries(
  Object.keys(DEFAULT_SETTINGS).map(name => [
    name,
    value => isValidSetting(name, value),
  ]),
);

/**
 * Returns `settings` with the valid fields of `patch` applied. `fontSizeOverride` is
 * merged per script id, and an id whose value is not a valid size is removed.
 */
export const mergeSettings = (settings, patch) => {
  const validPatch = pickValidFields(patch, SETTING_VALIDATORS);
  const overrides = Object.entries({
    ...settings.fontSizeOverride,
    ...validPatch.fontSizeOverride,
  }).filter(([, fontSize]) => isValidSetting('defaultFontSize', fontSize));
  return {
    ...settings,
    ...validPatch,
    fontSizeOverride: Object.fromEntries(overrides),
  };
};
