import { matchAt } from './scanning.js';

const OPENING_FENCE = /^\s*(?:---|\+\+\+)[^\S\n]*\n/;
const CLOSING_FENCE = /^(?:---|\.\.\.|\+\+\+)[^\S\n]*$/gm;

// A YAML or TOML line: blank, indented, a comment, a list item, a table or a key.
const METADATA_LINE = /^(?:$|[\s#[\]}]|- |[^:=]{1,40}(?::|=))/;
// Speaker labels such as "HOST:" and "Anna:" are capitalized, and metadata keys rarely are.
const METADATA_KEY =
  /^(?:[a-z_][\wà-ÿ-]*|Title|Author|Date|Tags|Título|제목|タイトル) ?[:=]/;

/**
 * Returns the offset at which the YAML or TOML front matter of `body` ends, or 0.
 * Prose between two horizontal rules is not front matter.
 */
export const findFrontMatterEnd = body => {
  const start = body.match(OPENING_FENCE)?.[0].length;
  const closingFence = start && matchAt(CLOSING_FENCE, body, start);
  if (!closingFence) {
    return 0;
  }
  const lines = body.slice(start, closingFence.index).split('\n');
  const isMetadata =
    lines.every(line => METADATA_LINE.test(line)) &&
    lines.some(line => METADATA_KEY.test(line));
  return isMetadata ? closingFence.index + closingFence[0].length : 0;
};
