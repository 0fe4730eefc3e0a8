import { useServices } from '../context/ServicesContext.js';
import { findKeyCommand } from '../playback/keyCommands.js';

const LISTENER_OPTIONS = { captureModifiers: true };

/** Runs `commands` from a keyboard, slide clicker or pedal while the caller is mounted. */
export const useRemoteKeys = commands => {
  const { useKeyEventListener } = useServices().keyboard;

  useKeyEventListener(event => {
    const command = findKeyCommand(event);
    if (command) {
      commands[command]();
    }
  }, LISTENER_OPTIONS);
};
