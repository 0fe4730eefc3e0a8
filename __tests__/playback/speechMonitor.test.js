import { createSpeechMonitor } from '../../src/playback/speechMonitor.js';

const createMonitorWithUnmatchedSpeech = durationMs => {
  const monitor = createSpeechMonitor(0);
  for (let timeMs = 0; timeMs <= durationMs; timeMs += 500) {
    monitor.recordSpeech(false, timeMs);
  }
  return monitor;
};

it('reports silence after 8 s without speech', () => {
  const monitor = createSpeechMonitor(0);
  expect([monitor.getWarning(7999), monitor.getWarning(8000)]).toEqual([
    null,
    'silent',
  ]);
});

it('reports 8 s of unmatched speech', () => {
  expect(createMonitorWithUnmatchedSpeech(8000).getWarning(8000)).toBe(
    'unmatched',
  );
});

it('does not report a shorter ad-lib', () => {
  expect(createMonitorWithUnmatchedSpeech(7000).getWarning(7000)).toBeNull();
});

it('clears the warning on a match', () => {
  const monitor = createMonitorWithUnmatchedSpeech(9000);
  monitor.recordSpeech(true, 9500);
  expect(monitor.getWarning(9500)).toBeNull();
});

it('does not count a long silence as unmatched speech', () => {
  const monitor = createMonitorWithUnmatchedSpeech(1000);
  monitor.recordSpeech(false, 60_000);
  expect(monitor.getWarning(60_000)).toBeNull();
});
