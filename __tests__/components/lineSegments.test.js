import { splitLineSegments } from '../../src/components/Prompter/lineSegments.js';
import { layOutChunk } from '../../src/layout/chunkLayout.js';
import { findMarkedRange } from '../../src/layout/markedRange.js';
import { parseScript } from '../../src/script/parseScript.js';
import { createGeometry } from '../../test/fixtures/layout.js';

const getTextInColor = (body, cursorToken, color) => {
  const parsedScript = parseScript(body, 'txt');
  const [line] = layOutChunk(
    parsedScript,
    0,
    createGeometry({ fontSize: 18 }),
  ).lines;
  const { start, end } = findMarkedRange(parsedScript, cursorToken);
  return splitLineSegments(line, start, end)
    .filter(segment => segment.color === color)
    .map(segment => segment.text)
    .join('')
    .trim();
};

it('mutes the words that were read', () => {
  expect(getTextInColor('one two three four', 1, 'muted')).toBe('one two');
});

it('marks the next word', () => {
  expect(getTextInColor('one two three four', 1, 'info')).toBe('three');
});

it('marks the word after a cue instead of the cue', () => {
  expect(getTextInColor('one [look left] two three', 0, 'info')).toBe('two');
});

it('shows an unread cue in the caution colour', () => {
  expect(getTextInColor('one [look left] two', -1, 'caution')).toBe(
    '[look left]',
  );
});

it('mutes everything at the end of the script', () => {
  expect(getTextInColor('one two', 1, 'muted')).toBe('one two');
});
