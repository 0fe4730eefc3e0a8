import { createI18n } from '../../src/i18n/createI18n.js';
import {
  formatApproximateDuration,
  formatClock,
  formatOpenedAt,
} from '../../src/utils/time.js';

it.each([
  [5, '0:05'],
  [754, '12:34'],
  [3661, '1:01:01'],
])('formats %d s as the clock time %s', (seconds, expected) => {
  expect(formatClock(seconds)).toBe(expected);
});

it.each([
  [45, '45 s'],
  [200, '3 min'],
  [3590, '1 h 0 min'],
])('formats %d s as the duration %s', (seconds, expected) => {
  expect(formatApproximateDuration(seconds, createI18n('en').t)).toBe(expected);
});

it.each([
  ['this year with its time', new Date(2027, 5, 1), '1月9日 15:04'],
  ['an earlier year with its year', new Date(2028, 0, 1), '2027年1月9日'],
])('formats a date of %s', (_name, now, expected) => {
  expect(
    formatOpenedAt(new Date(2027, 0, 9, 15, 4).toISOString(), 'ja', now),
  ).toBe(expected);
});
