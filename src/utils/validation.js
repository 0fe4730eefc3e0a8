export const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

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
