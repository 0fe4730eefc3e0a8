import { createFailure, createSuccess } from '../utils/result.js';

const WAKE_LOCK_TAG = 'playback';

/** Keeps the screen on between `activate` and `deactivate`, using expo-keep-awake's functions. */
export const createKeepAwakeService = ({
  activateKeepAwakeAsync,
  deactivateKeepAwake,
}) => {
  const callWithTag = method =>
    method(WAKE_LOCK_TAG).then(createSuccess, () =>
      createFailure('keep_awake_failed'),
    );

  return {
    activate: () => callWithTag(activateKeepAwakeAsync),
    deactivate: () => callWithTag(deactivateKeepAwake),
  };
};
