import { createPaceMeter } from '../../src/playback/paceMeter.js';

const WORD_COUNT = 1000;
const WORD_MS = 600;

const createMeterAt100Wpm = () => {
  const meter = createPaceMeter(140);
  for (let wordsRead = 1; wordsRead <= WORD_COUNT; wordsRead += 1) {
    meter.recordProgress(wordsRead, wordsRead * WORD_MS);
  }
  return meter;
};

it('starts at the initial estimate', () => {
  expect(createPaceMeter(140).getPaceWpm()).toBeCloseTo(140);
});

it('converges on the measured pace', () => {
  expect(createMeterAt100Wpm().getPaceWpm()).toBeCloseTo(100, 0);
});

it.each([
  ['a pause', 1, 120_000],
  ['a skip', 300, WORD_MS],
  ['a retake', -20, WORD_MS],
])('ignores %s', (_name, stepWords, intervalMs) => {
  const meter = createMeterAt100Wpm();
  const expectedWpm = meter.getPaceWpm();
  meter.recordProgress(
    WORD_COUNT + stepWords,
    WORD_COUNT * WORD_MS + intervalMs,
  );
  expect(meter.getPaceWpm()).toBe(expectedWpm);
});
