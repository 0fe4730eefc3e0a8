// An extension starts with a letter, so "Talk v1.2" has none.
const EXTENSION = /\.([a-z][a-z0-9]*)$/i;

const FORMAT_BY_EXTENSION = new Map([
  ['txt', 'txt'],
  ['md', 'md'],
  ['markdown', 'md'],
]);

const FORMAT_BY_MIME_TYPE = new Map([
  ['text/plain', 'txt'],
  ['text/markdown', 'md'],
  ['text/x-markdown', 'md'],
]);

// A heading, a code fence, bold text or a web link. "# 1 reason" is a number sign.
const MARKDOWN_SYNTAX =
  /^# [^\s\d]|^#{2,6} \S|^```|\*\*[^\s*][^*\n]*\*\*|\]\(https?:/m;

export const removeExtension = fileName => fileName.replace(EXTENSION, '');

/**
 * Returns 'txt' or 'md' for a file, or null for any other type.
 * `mimeType` decides only when `fileName` has no extension.
 */
export const getFileFormat = (fileName, mimeType) => {
  const extension = fileName.match(EXTENSION)?.[1];
  const format = extension
    ? FORMAT_BY_EXTENSION.get(extension.toLowerCase())
    : FORMAT_BY_MIME_TYPE.get(mimeType?.split(';')[0].trim().toLowerCase());
  return format ?? null;
};

/** Returns the format of text that has no file name: 'md' if it is plainly Markdown, else 'txt'. */
export const inferTextFormat = text =>
  MARKDOWN_SYNTAX.test(text) ? 'md' : 'txt';
