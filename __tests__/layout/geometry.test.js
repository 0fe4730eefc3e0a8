import { createGeometry } from '../../test/fixtures/layout.js';

it('puts the guide at the set percentage of the height', () => {
  expect(createGeometry({ height: 800 }).guideY).toBe(280);
});

it('centres a narrow column', () => {
  expect(createGeometry({ columnWidthPct: 60 })).toMatchObject({
    columnWidth: 210,
    columnLeft: 90,
  });
});

it('keeps a vertically flipped guide clear of the bottom bar', () => {
  expect(
    createGeometry({ height: 390, guideLinePct: 20, flipVertical: true })
      .guideY,
  ).toBe(108);
});
