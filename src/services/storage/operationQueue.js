import { createFailure } from '../../utils/result.js';

/**
 * Creates the queue that all storage operations share. async-storage does not order
 * concurrent calls on Android, and most operations read a value and then write it.
 * An operation resolves to a result; one that throws becomes a failure result.
 */
export const createOperationQueue = () => {
  let lastOperation = Promise.resolve();

  const enqueueOperation = (operation, failureCode) => {
    lastOperation = lastOperation
      .then(() => operation())
      .catch(() => createFailure(failureCode));
    return lastOperation;
  };

  return {
    enqueueRead: operation =>
      enqueueOperation(operation, 'storage_read_failed'),
    enqueueWrite: operation =>
      enqueueOperation(operation, 'storage_write_failed'),
  };
};
