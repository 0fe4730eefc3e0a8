import { MAX_TITLE_LENGTH } from '../constants/script.js';
import { createFailure, createSuccess } from './result.js';
import { collapseWhitespace } from './whitespace.js';

/**
 * Validates a title that the reader typed.
 * @returns A result with the trimmed title, or `title_empty` or `title_too_long`.
 */
export const validateTitle = title => {
  const trimmedTitle = collapseWhitespace(title);
  if (trimmedTitle === '') {
    return createFailure('title_empty');
  }
  if ([...trimmedTitle].length > MAX_TITLE_LENGTH) {
    return createFailure('title_too_long');
  }
  return createSuccess(trimmedTitle);
};

/** Returns `text` trimmed and, if it exceeds MAX_TITLE_LENGTH, truncated with an ellipsis. */
export const truncateTitle = text => {
  const title = collapseWhitespace(text);
  // A code point takes at most two code units, so this prefix decides the length check.
  const characters = [...title.slice(0, 2 * MAX_TITLE_LENGTH + 1)];
  if (characters.length <= MAX_TITLE_LENGTH) {
    return title;
  }
  const prefix = characters.slice(0, MAX_TITLE_LENGTH - 1).join('');
  return `${prefix.trimEnd()}…`;
};
