import fc from 'fast-check';
import { countChunks } from '../../src/layout/chunkBoundaries.js';
import { layOutChunk } from '../../src/layout/chunkLayout.js';
import { measureText } from '../../src/layout/glyphWidths.js';
import { parseScript } from '../../src/script/parseScript.js';
import { createGeometry, createProse } from '../../test/fixtures/layout.js';

const layOutAllLines = (parsedScript, geometry) =>
  Array.from(
    { length: countChunks(parsedScript) },
    (_, index) => layOutChunk(parsedScript, index, geometry).lines,
  ).flat();

const layOutMarkdown = (body, overrides) =>
  layOutAllLines(parseScript(body, 'md'), createGeometry(overrides));

const getLineTexts = (body, overrides) =>
  layOutMarkdown(body, overrides).map(line => line.text);

describe('line breaking', () => {
  it('breaks at spaces', () => {
    expect(getLineTexts('Knead the dough until it feels smooth.')).toEqual([
      'Knead the dough',
      'until it feels',
      'smooth.',
    ]);
  });

  it('splits a word that is wider than the column', () => {
    expect(getLineTexts('Extraordinary', { fontSize: 96 })).toEqual([
      'Extraor',
      'dinary',
    ]);
  });

  it('splits a wide hyphenated word after its hyphen', () => {
    expect(getLineTexts('well-known', { fontSize: 96 })).toEqual([
      'well-',
      'known',
    ]);
  });

  it.each([18, 30, 40, 57, 72, 96])(
    'starts no Japanese line with closing punctuation or small kana at size %d',
    fontSize => {
      const lines = getLineTexts(
        '「ちょっと待って」と、彼はコーヒーを置いた。'.repeat(20),
        { fontSize },
      );
      expect(lines.filter(text => /^[」、。ょっー]/.test(text))).toEqual([]);
    },
  );

  it('divides a long paragraph into chunks at a sentence start', () => {
    const chunk = layOutChunk(
      parseScript(createProse(200), 'txt'),
      1,
      createGeometry(),
    );
    expect(chunk.lines[0].text).toMatch(/^Sentence/);
  });
});

describe('block styles', () => {
  it('sets a heading in bold at 1.25 times the size', () => {
    expect(layOutMarkdown('# Title')[0]).toMatchObject({
      weight: 'bold',
      fontSize: 50,
    });
  });

  it('indents the wrapped lines of a list item by its marker', () => {
    const [first, second] = layOutMarkdown(
      '- Knead the dough until it feels smooth.',
    );
    expect([first.indent, second.indent]).toEqual([
      0,
      measureText('• ', first),
    ]);
  });

  it('leaves a gap between paragraphs but not after a kept line break', () => {
    expect(layOutMarkdown('One\nTwo\n\nThree').map(line => line.top)).toEqual([
      0, 56, 136,
    ]);
  });
});

describe('for any text and geometry', () => {
  const fragment = fc.constantFrom(
    'word ',
    'a ',
    'Incomprehensibilities',
    '. ',
    '\n',
    '\n\n',
    '\n- ',
    '\n# ',
    '今日は',
    '。',
    '안녕하세요 ',
    '😀',
    '[cue] ',
    '— ',
  );
  const parsedScript = fc
    .tuple(
      fc.array(fragment, { maxLength: 30 }),
      fc.integer({ min: 1, max: 200 }),
    )
    .map(([fragments, repeatCount]) =>
      parseScript(`Start ${fragments.join('').repeat(repeatCount)}`, 'md'),
    );
  const geometry = fc
    .record({
      fontSize: fc.integer({ min: 18, max: 96 }),
      columnWidthPct: fc.integer({ min: 40, max: 100 }),
    })
    .map(createGeometry);
  const assertForAll = predicate =>
    fc.assert(fc.property(parsedScript, geometry, predicate), {
      seed: 1,
      numRuns: 60,
    });

  it('shows every character once, in order', () => {
    assertForAll((script, dimensions) => {
      const shownText = layOutAllLines(script, dimensions)
        .map(line => line.text)
        .join('');
      expect(shownText.replace(/\s/g, '')).toBe(script.text.replace(/\s/g, ''));
    });
  });

  it('fits every line of two or more characters in the column', () => {
    assertForAll((script, dimensions) => {
      const overflowingLines = layOutAllLines(script, dimensions).filter(
        line =>
          [...line.text].length > 1 &&
          line.indent + measureText(line.text, line) > dimensions.columnWidth,
      );
      expect(overflowingLines).toEqual([]);
    });
  });

  it('never splits a surrogate pair', () => {
    assertForAll((script, dimensions) => {
      expect(
        layOutAllLines(script, dimensions).filter(
          line => !line.text.isWellFormed(),
        ),
      ).toEqual([]);
    });
  });
});
