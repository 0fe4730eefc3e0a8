/** Executes the sticky or global `pattern` on `text` from `offset`. */
export const matchAt = (pattern, text, offset) => {
  pattern.lastIndex = offset;
  return pattern.exec(text);
};

/** Returns `text` from `offset` to the end of that line, without the line feed. */
export const readLine = (text, offset) => {
  const lineEnd = text.indexOf('\n', offset);
  return text.slice(offset, lineEnd < 0 ? text.length : lineEnd);
};
