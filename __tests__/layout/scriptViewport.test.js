import { getLineCenterY } from '../../src/layout/lineGeometry.js';
import { createScriptViewport } from '../../src/layout/scriptViewport.js';
import { parseScript } from '../../src/script/parseScript.js';
import { createGeometry, createProse } from '../../test/fixtures/layout.js';

const SHORT_SCRIPT = parseScript(
  'Knead the dough until it feels smooth.',
  'txt',
);
const ONE_MEGABYTE_PARAGRAPH = parseScript(createProse(24_000), 'txt');

const findVisibleLine = (viewport, tokenIndex) =>
  viewport
    .getSnapshot()
    .lines.find(
      line => line.firstToken <= tokenIndex && tokenIndex < line.endToken,
    );

describe('a 1 MB paragraph', () => {
  const openAt = tokenIndex =>
    createScriptViewport(ONE_MEGABYTE_PARAGRAPH, createGeometry(), tokenIndex);

  it('opens with the initial token on the guide', () => {
    expect(getLineCenterY(findVisibleLine(openAt(150_000), 150_000))).toBe(0);
  });

  it('provides only the lines around the screen', () => {
    expect(openAt(150_000).getSnapshot().lines.length).toBeLessThan(30);
  });

  it.each([
    ['font size', { fontSize: 96 }],
    ['orientation', { width: 844, height: 390 }],
    ['column width', { columnWidthPct: 40 }],
    ['line spacing', { lineSpacingPct: 200 }],
  ])(
    'keeps the guide token on the guide after a change of %s',
    (_name, overrides) => {
      const viewport = openAt(150_000);
      const guideToken = viewport.syncGuideToken(5000);
      viewport.setGeometry(createGeometry(overrides), 5000);
      expect(getLineCenterY(findVisibleLine(viewport, guideToken))).toBe(5000);
    },
  );

  it('reports the end of the range when a fling overshoots the last line', () => {
    const viewport = openAt(167_000);
    viewport.updateVisibleLines(100_000);
    expect(viewport.getSnapshot().scrollRange.max).toBeLessThan(100_000);
  });

  it('lays out a distant token one screen away', () => {
    expect(getLineCenterY(openAt(0).setGuideToken(150_000, 0))).toBe(844);
  });

  it('restores the same coordinates after scrolling beyond the chunk cache and back', () => {
    const viewport = openAt(1000);
    viewport.updateVisibleLines(400_000);
    viewport.updateVisibleLines(0);
    expect(getLineCenterY(findVisibleLine(viewport, 1000))).toBe(0);
  });
});

describe('a three-line script', () => {
  const openAt = (tokenIndex, overrides) =>
    createScriptViewport(SHORT_SCRIPT, createGeometry(overrides), tokenIndex);

  it('scrolls from the centre of the first line to the centre of the last', () => {
    expect(openAt(0).getSnapshot().scrollRange).toEqual({ min: 0, max: 112 });
  });

  it('keeps the guide token while its line is on the guide', () => {
    expect(openAt(1).syncGuideToken(20)).toBeNull();
  });

  it('takes the first token of a line that is scrolled onto the guide', () => {
    expect(openAt(1).syncGuideToken(40)).toBe(3);
  });

  it('finds the first token of the adjacent lines', () => {
    const viewport = openAt(4);
    expect([
      viewport.findPreviousLineToken(),
      viewport.findNextLineToken(),
    ]).toEqual([0, 6]);
  });

  it.each([
    ['no flip', {}, { x: 40, y: 351 }],
    ['a horizontal flip', { mirror: true }, { x: 350, y: 351 }],
    ['a vertical flip', { flipVertical: true }, { x: 40, y: 493 }],
    ['centred text', { textAlign: 'center' }, { x: 130, y: 351 }],
  ])('finds the tapped token with %s', (_name, overrides, point) => {
    expect(openAt(0, overrides).findTokenAtPoint(point, 0)).toBe(3);
  });

  it.each([
    ['beside a line', { x: 370, y: 407 }],
    ['above the text', { x: 40, y: 100 }],
  ])('finds no token %s', (_name, point) => {
    expect(openAt(0).findTokenAtPoint(point, 0)).toBeNull();
  });
});

describe('Auto mode speed', () => {
  it.each([18, 40, 96])(
    'passes 500 words in 500 / wpm minutes, within 5%%, at size %d',
    fontSize => {
      const viewport = createScriptViewport(
        parseScript(createProse(200, '\n\n'), 'txt'),
        createGeometry({ fontSize }),
        0,
      );
      let scrollY = 0;
      let guideToken = 0;
      for (let second = 0; second < 300; second += 1) {
        scrollY += viewport.getAutoScrollSpeed(100, scrollY);
        guideToken = viewport.syncGuideToken(scrollY) ?? guideToken;
      }
      expect(Math.abs(guideToken - 500)).toBeLessThan(25);
    },
  );
});
