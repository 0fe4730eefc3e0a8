import { buildOutline } from '../../src/script/outline.js';
import { parseScript } from '../../src/script/parseScript.js';

const listLabels = body =>
  buildOutline(parseScript(body, 'txt')).map(entry => entry.label);

test('lists the headings with their levels and first tokens', () => {
  expect(
    buildOutline(parseScript('# Talk\nHello all.\n## Part one\nGo.', 'md')),
  ).toEqual([
    { tokenIndex: 0, label: 'Talk', level: 1 },
    { tokenIndex: 3, label: 'Part one', level: 2 },
  ]);
});

test('lists the paragraphs when there are no headings', () => {
  expect(listLabels('One.\nStill one.\n\nTwo.')).toEqual(['One.', 'Two.']);
});

test('lists every line when there are no blank lines', () => {
  expect(listLabels('One.\nTwo.')).toEqual(['One.', 'Two.']);
});

test('truncates a paragraph label to eight words', () => {
  expect(listLabels('a b c d e f g h i')).toEqual(['a b c d e f g h…']);
});

test('omits a paragraph without words', () => {
  expect(listLabels('One.\n\n* * *\n\nTwo.')).toEqual(['One.', 'Two.']);
});
