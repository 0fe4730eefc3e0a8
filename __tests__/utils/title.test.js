import { truncateTitle, validateTitle } from '../../src/utils/title.js';

describe('validateTitle', () => {
  test('trims the title and joins its lines', () => {
    expect(validateTitle('  Act\none ').value).toBe('Act one');
  });

  test('rejects a blank title', () => {
    expect(validateTitle(' \u3000').code).toBe('title_empty');
  });

  test('counts code points, not code units', () => {
    expect(validateTitle('🎬'.repeat(120)).ok).toBe(true);
  });

  test('rejects 121 characters', () => {
    expect(validateTitle('a'.repeat(121)).code).toBe('title_too_long');
  });
});

describe('truncateTitle', () => {
  test('keeps a title of 120 characters', () => {
    expect(truncateTitle('🎬'.repeat(120))).toBe('🎬'.repeat(120));
  });

  test('truncates a longer title between code points', () => {
    expect(truncateTitle('🎬'.repeat(121))).toBe(`${'🎬'.repeat(119)}…`);
  });
});
