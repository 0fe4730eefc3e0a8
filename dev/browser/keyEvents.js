// On a phone a hidden view holds the key focus, so these keys never reach a focused control.
const CONSUMED_KEY_PATTERN = /^(Space|(Numpad)?Enter|Arrow\w+|Page\w+|Home)$/;

/** Forwards DOM key presses outside text fields to the keyboard stand-in's `pressKey`. */
export const forwardKeyEvents = pressKey => {
  const handleKeyDown = event => {
    if (event.target.matches('textarea, input:read-write')) {
      return;
    }
    const { code, key, repeat, ctrlKey, metaKey, altKey } = event;
    const character = key.length === 1 ? key : null;
    const hasListener = pressKey(code, {
      character,
      repeat,
      ctrlKey,
      metaKey,
      altKey,
    });
    if (hasListener && CONSUMED_KEY_PATTERN.test(code)) {
      event.preventDefault();
      event.stopPropagation();
    }
  };
  window.addEventListener('keydown', handleKeyDown, { capture: true });
};
