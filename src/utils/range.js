/** Returns `value` limited to the inclusive range from `min` to `max`. */
export const clampToRange = (value, { min, max }) =>
  Math.min(max, Math.max(min, value));
