import { useEffect } from 'react';

const KEY_EVENT_DEFAULTS = {
  character: null,
  repeat: false,
  ctrlKey: false,
  metaKey: false,
  altKey: false,
};

/** Stands in for expo-key-event. */
export const createKeyboardStandIn = () => {
  const listeners = new Set();

  const useKeyEventListener = listener => {
    useEffect(() => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    }, [listener]);
  };

  /**
   * Sends a key press to the app, and returns whether a listener was mounted.
   * @param {string} key A `KeyboardEvent.code` name, such as "Space".
   */
  const pressKey = (key, eventFields = {}) => {
    const mountedListeners = [...listeners];
    mountedListeners.forEach(listener =>
      listener({ ...KEY_EVENT_DEFAULTS, ...eventFields, key }),
    );
    return mountedListeners.length > 0;
  };

  return { useKeyEventListener, pressKey };
};
