/** Written into every JSON value. See docs/storage.md before changing a stored shape. */
const FORMAT_VERSION = 1;

export const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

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

/** Returns the fields of `value` that pass the predicate of the same name in `validators`. */
export const pickValidFields = (value, validators) =>
  Object.fromEntries(
    Object.keys(validators)
      .filter(name => validators[name](value?.[name]))
      .map(name => [name, value[name]]),
  );

/** Returns whether `value` passes every predicate in `validators`. */
export const hasValidFields = (value, validators) =>
  Object.keys(validators).every(name => validators[name](value?.[name]));

/** Returns the key that preserves the damaged value of `key` once `key` is rewritten. */
export const getBackupKey = key => `${key}:damaged`;

/** Returns the `setMany` entries that store `fields` and preserve `damagedJson`, if any. */
export const buildEntries = (key, fields, damagedJson) => ({
  [key]: serializeValue(fields),
  ...(damagedJson ? { [getBackupKey(key)]: damagedJson } : {}),
});
