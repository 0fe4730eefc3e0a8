import {
  computeAutoScrollSpeed,
  planGlide,
} from '../../src/layout/scrollMotion.js';

const LINE = { top: 100, height: 56, firstToken: 9, endToken: 12 };

it('computes the Auto speed as wpm / 60 × line height / words per line', () => {
  const lines = [
    { top: 0, height: 56 },
    { top: 56, height: 56 },
  ];
  expect(computeAutoScrollSpeed(120, lines, 8)).toBe(28);
});

describe('planGlide', () => {
  it.each([-700, 0, 95, 400])(
    'has the line under the guide after 300 ms, from y = %d',
    scrollY => {
      const { targetY, durationMs } = planGlide(LINE, 10, scrollY);
      const yAfter300Ms = scrollY + ((targetY - scrollY) * 300) / durationMs;
      expect(Math.round(Math.abs(yAfter300Ms - 128))).toBeLessThanOrEqual(28);
    },
  );

  it('advances with each word of a line', () => {
    expect(planGlide(LINE, 11, 110).targetY).toBeGreaterThan(
      planGlide(LINE, 10, 110).targetY,
    );
  });

  it('is still moving when the next word of a 100 wpm reader arrives', () => {
    expect(planGlide(LINE, 11, 120).durationMs).toBeGreaterThan(600);
  });

  it('never moves backward within a line', () => {
    expect(planGlide(LINE, 9, 140)).toBeNull();
  });
});
