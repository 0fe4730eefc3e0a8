const IRREGULAR_WHITESPACE = /[^\S ]\s*| \s+/g;

/** Trims `text` and replaces each run of white space with one space. */
export const collapseWhitespace = text =>
  text.trim().replace(IRREGULAR_WHITESPACE, ' ');
