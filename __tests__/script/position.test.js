import { parseScript } from '../../src/script/parseScript.js';
import { decodePosition } from '../../src/script/position.js';
import { getTokenText } from '../../src/script/tokens.js';

const readWordAt = (body, position) => {
  const parsedScript = parseScript(body, 'txt');
  return getTokenText(parsedScript, decodePosition(parsedScript, position));
};

test('finds a position saved by a tokenizer that split the word', () => {
  expect(
    readWordAt('a well-known bay', { blockOffset: 0, offsetInBlock: 7 }),
  ).toBe('well-known');
});

test('finds a position saved by a parser that joined the lines', () => {
  expect(
    readWordAt('one two\nthree four', { blockOffset: 0, offsetInBlock: 14 }),
  ).toBe('four');
});

test('finds a position saved by a parser that kept the lines apart', () => {
  const body = `${'word '.repeat(12)}and\nthe bay is calm`;
  expect(
    readWordAt(body, { blockOffset: body.indexOf('the'), offsetInBlock: 4 }),
  ).toBe('bay');
});

test('clamps a position beyond the text to the last token', () => {
  expect(readWordAt('one two', { blockOffset: 90, offsetInBlock: 9 })).toBe(
    'two',
  );
});
