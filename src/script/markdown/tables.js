const CELL_SEPARATOR = ' · ';
const DELIMITER_ROW_CHARACTERS = /^[-—–:|+\s>]+$/;
const ESCAPE_OR_PIPE = /\\.|\|/g;

/** Returns whether `text` is the "|---|---|" line under a table's header. */
export const isDelimiterRow = text =>
  text.includes('|') && DELIMITER_ROW_CHARACTERS.test(text);

/** Returns whether `content` has a pipe at both ends, which makes it a row in any context. */
export const hasOuterPipes = content =>
  content.startsWith('|') && content.endsWith('|');

/** Returns the non-empty cells of a row, each rendered by `renderCell`, as one line. */
export const renderTableRow = (content, renderCell) =>
  content
    .replace(ESCAPE_OR_PIPE, match => (match === '|' ? '\n' : match))
    .split('\n')
    .map(cell => renderCell(cell.replace(/\\\|/g, '|')).trim())
    .filter(Boolean)
    .join(CELL_SEPARATOR);
