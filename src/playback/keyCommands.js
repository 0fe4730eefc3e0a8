const COMMANDS_BY_KEY = {
  Space: 'togglePlayback',
  Enter: 'togglePlayback',
  NumpadEnter: 'togglePlayback',
  ArrowUp: 'seekToPreviousLine',
  ArrowDown: 'seekToNextLine',
  ArrowLeft: 'seekToPreviousSentence',
  ArrowRight: 'seekToNextSentence',
  PageUp: 'seekToPreviousSentence',
  PageDown: 'seekToNextSentence',
  Home: 'seekToStart',
};

// Plus and minus are on different keys in each keyboard layout, and numeric keypads
// have no key names on a phone, so these are matched by the character they type.
const COMMANDS_BY_CHARACTER = {
  '+': 'increaseSpeed',
  '=': 'increaseSpeed',
  '-': 'decreaseSpeed',
  '\n': 'togglePlayback',
  '\r': 'togglePlayback',
};

/** Returns the name of the prompter command for a hardware key event, or null. */
export const findKeyCommand = ({
  key,
  character,
  repeat,
  ctrlKey,
  metaKey,
  altKey,
}) => {
  const command =
    COMMANDS_BY_KEY[key] ?? COMMANDS_BY_CHARACTER[character] ?? null;
  const isSystemShortcut = ctrlKey || metaKey || altKey;
  // A held pedal repeats its key, which would start and pause in a loop.
  const isRepeatedToggle = repeat && command === 'togglePlayback';
  return isSystemShortcut || isRepeatedToggle ? null : command;
};
