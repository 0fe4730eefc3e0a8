import { isObject } from '../../utils/validation.js';

/** Written into every JSON value. See docs/storage.md before changing a stored shape. */
const FORMAT_VERSION = 1;

/** Returns `fields` as versioned JSON. */
const serializeValue = fields =>
  JSON.stringify({ ...fields, version: FORMAT_VERSION });

/** Returns the object that `json` encodes, or null if `json` is null or not a JSON object. */
export const parseValue = json => {
  try {
    const value = JSON.parse(json);
    return isObject(value) ? value : null;
  } catch {
    return null;
  }
};

/** Returns the key that preserves the damaged value of `key` once `key` is rewritten. */
export const getBackupKey = key => `${key}:damaged`;

/** Returns the `setMany` entries that store `fields` and preserve `damagedJson`, if any. */
export const buildEntries = (key, fields, damagedJson) => ({
  [key]: serializeValue(fields),
  ...(damagedJson ? { [getBackupKey(key)]: damagedJson } : {}),
});
