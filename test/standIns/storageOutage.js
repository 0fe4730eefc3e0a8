const METHODS_BY_ACCESS = {
  reads: ['getItem', 'getMany', 'getAllKeys'],
  writes: ['setItem', 'setMany', 'removeItem', 'removeMany', 'clear'],
};

/** Wraps an async-storage instance so that all of its reads or writes can be made to reject. */
export const createStorageOutage = keyValueStore => {
  let failures = {};
  const store = {};
  for (const [access, methodNames] of Object.entries(METHODS_BY_ACCESS)) {
    for (const methodName of methodNames) {
      store[methodName] = (...args) =>
        failures[access]
          ? Promise.reject(new Error(`Simulated failure of ${methodName}`))
          : keyValueStore[methodName](...args);
    }
  }

  /** @param {{ reads?: boolean, writes?: boolean }} patch */
  const setStorageFailure = patch => {
    failures = { ...failures, ...patch };
  };

  return { store, setStorageFailure };
};
