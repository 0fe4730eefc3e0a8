import { findKeyCommand } from '../../src/playback/keyCommands.js';

it.each([
  ['Page Down', { key: 'PageDown' }, 'seekToNextSentence'],
  [
    'plus on a Spanish layout',
    { key: 'BracketRight', character: '+' },
    'increaseSpeed',
  ],
  [
    'an unnamed keypad Enter',
    { key: '160', character: '\n' },
    'togglePlayback',
  ],
  ['a held arrow', { key: 'ArrowDown', repeat: true }, 'seekToNextLine'],
  ['a held Space', { key: 'Space', repeat: true }, null],
  ['Command-Space', { key: 'Space', metaKey: true }, null],
  ['a letter', { key: 'KeyA', character: 'a' }, null],
])('maps %s', (_name, event, expected) => {
  expect(findKeyCommand(event)).toBe(expected);
});
