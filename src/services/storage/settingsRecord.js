import { DEFAULT_SETTINGS } from '../../constants/settings.js';
import { mergeSettings } from '../../utils/settings.js';
import { buildEntries, parseValue } from './storedValue.js';

const SETTINGS_KEY = 'settings';

/** Resolves to `{ settings, damagedJson }`. Missing and invalid fields get their defaults. */
export const readSettings = async keyValueStore => {
  const json = await keyValueStore.getItem(SETTINGS_KEY);
  const storedFields = parseValue(json);
  return {
    settings: mergeSettings(DEFAULT_SETTINGS, storedFields),
    damagedJson: storedFields ? null : json,
  };
};

/** Returns the `setMany` entries that store `settings`. */
export const buildSettingsEntries = (settings, damagedJson) =>
  buildEntries(SETTINGS_KEY, settings, damagedJson);
