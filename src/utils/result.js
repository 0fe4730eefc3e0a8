/** Returns the success result of a service call: `{ ok: true, value }`. */
export const createSuccess = value => ({ ok: true, value });

/**
 * Returns the failure result of a service call: `{ ok: false, code }`.
 * @param {string} code Stable snake_case error code, which the screens translate.
 */
export const createFailure = code => ({ ok: false, code });
