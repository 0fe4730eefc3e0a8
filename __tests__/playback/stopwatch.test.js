import { createStopwatch } from '../../src/playback/stopwatch.js';

it('excludes paused time', () => {
  const stopwatch = createStopwatch();
  stopwatch.setRunning(true, 1000);
  stopwatch.setRunning(false, 3000);
  stopwatch.setRunning(true, 10_000);
  expect(stopwatch.getElapsedMs(10_500)).toBe(2500);
});

it('keeps running from zero after a reset', () => {
  const stopwatch = createStopwatch();
  stopwatch.setRunning(true, 0);
  stopwatch.resetElapsed(5000);
  expect(stopwatch.getElapsedMs(6000)).toBe(1000);
});
