const neverSettle = () => new Promise(() => {});

/**
 * Wraps `store` so that its call number `faultIndex`, counted from 0, has a `fault`:
 * - 'reject': the call has no effect and rejects;
 * - 'terminateBefore', 'terminateAfter': the app is killed before or after the call takes
 *   effect, so the call never settles.
 *
 * `faultReached` resolves at the fault, and `getCallCount` counts the calls so far.
 */
export const createFaultyKeyValueStore = (
  store,
  { faultIndex, fault } = {},
) => {
  let callCount = 0;
  let reportFault;
  const faultReached = new Promise(resolve => {
    reportFault = resolve;
  });

  const callStore = async (methodName, args) => {
    callCount += 1;
    if (callCount - 1 !== faultIndex) {
      return store[methodName](...args);
    }
    if (fault === 'terminateAfter') {
      await store[methodName](...args);
    }
    reportFault();
    if (fault === 'reject') {
      throw new Error(`${methodName} failed at faultIndex ${faultIndex}`);
    }
    return neverSettle();
  };

  const methods = Object.keys(store).map(methodName => [
    methodName,
    (...args) => callStore(methodName, args),
  ]);
  return {
    ...Object.fromEntries(methods),
    faultReached,
    getCallCount: () => callCount,
  };
};
