import { estimateWordTimes } from '../../bench/record/wordTimes.mjs';

test('a script word spans the heard words that it was split into', () => {
  const heardWords = [
    [0, 400, '오늘'],
    [400, 600, '은'],
    [700, 1300, '집에서'],
  ];
  expect(estimateWordTimes('오늘은 집에서', 'ko', heardWords)).toEqual([
    [0, 600, 0],
    [700, 1300, 4],
  ]);
});

test('a script word that shares no letter with the speech has no time', () => {
  const heardWords = [
    [0, 300, 'red'],
    [300, 600, 'cat'],
    [600, 900, 'sky'],
  ];
  expect(estimateWordTimes('Red 42 sky.', 'en', heardWords)).toEqual([
    [0, 300, 0],
    [600, 900, 7],
  ]);
});
