import { createProgressReporter } from '../../tools/models/progressReporter.mjs';

const recordOutput = (isTTY, megabyteCounts) => {
  const write = jest.fn();
  const reportProgress = createProgressReporter(
    { name: 'en', zipBytes: 40_000_000 },
    { isTTY, write },
  );
  megabyteCounts.forEach(count => reportProgress(count * 1_000_000));
  return write.mock.calls.join('');
};

test('rewrites one line in a terminal', () => {
  expect(recordOutput(true, [2, 4, 40])).toBe(
    'en (40 MB): 5%\ren (40 MB): 10%\ren (40 MB): 100%\n',
  );
});

test('writes one line per quarter to a log', () => {
  expect(recordOutput(false, [10, 11, 12, 21])).toBe(
    'en (40 MB): 25%\nen (40 MB): 50%\n',
  );
});
