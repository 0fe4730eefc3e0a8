import { createLevelMeter } from '../../src/services/levelMeter.js';

// Speech at two metres is about this far above the noise of a quiet room.
const SPEECH_MARGIN_DB = 12;

const repeatBlock = (dbfs, blockCount) => new Array(blockCount).fill(dbfs);

const measureLastLevel = blockDbfs => {
  const { measureLevel } = createLevelMeter();
  return blockDbfs.map(dbfs => measureLevel(10 ** (dbfs / 20))).at(-1);
};

describe.each([-80, -65, -45])('with room noise at %d dBFS', noiseDbfs => {
  const noise = repeatBlock(noiseDbfs, 10);

  test('a fluctuation of 5 dB is under 0.2', () => {
    expect(measureLastLevel([...noise, noiseDbfs + 5])).toBeLessThan(0.2);
  });

  test('distant speech is over 0.35', () => {
    expect(
      measureLastLevel([...noise, noiseDbfs + SPEECH_MARGIN_DB]),
    ).toBeGreaterThan(0.35);
  });
});

test('digital silence is 0', () => {
  expect(measureLastLevel([-Infinity])).toBe(0);
});

test('full scale is 1', () => {
  expect(measureLastLevel([0])).toBe(1);
});

test('digital silence at the start does not lower the noise floor', () => {
  expect(measureLastLevel([-Infinity, -55])).toBe(0);
});

test('louder room noise becomes the floor after 5 s', () => {
  expect(measureLastLevel([-70, ...repeatBlock(-50, 50)])).toBe(0);
});

test('a sustained loud sound does not become the floor', () => {
  expect(measureLastLevel(repeatBlock(-20, 100))).toBeGreaterThan(0.35);
});
