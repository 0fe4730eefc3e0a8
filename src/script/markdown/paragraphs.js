import { joinWrappedLines } from '../hardWrap.js';
import { HARD_BREAK } from './html.js';
import { renderInline } from './inline.js';

const FOOTNOTE_LABEL = /^\[\^[^\s[\]]+\]:/;

/** Returns whether `line` starts the text of a footnote. */
export const isFootnoteDefinition = line => FOOTNOTE_LABEL.test(line.content);

/** Appends the non-empty pieces between the hard breaks of `renderedText` to `pieces`. */
const appendPieces = (pieces, renderedText, { sourceText, sourceOffset }) => {
  let pieceOffset = sourceOffset;
  for (const piece of renderedText.split(HARD_BREAK)) {
    if (pieceOffset > sourceOffset && pieces.length > 0) {
      pieces.at(-1).hasHardBreak = true;
    }
    const text = piece.trim();
    if (text !== '') {
      const hasHardBreak = sourceText.endsWith('  ');
      pieces.push({
        text,
        sourceText,
        sourceOffset: pieceOffset,
        hasHardBreak,
      });
    }
    pieceOffset += piece.length + 1;
  }
};

/**
 * Renders the source `lines` of a paragraph to `[{ text, sourceOffset }]`, one for each
 * line to show. A footnote becomes a cue, since readers rarely say it.
 */
export const renderParagraph = (lines, definedLabels) => {
  // Emphasis and links can span lines, so the paragraph is rendered as a whole.
  const source = lines
    .map(line => line.content)
    .join('\n')
    .replace(FOOTNOTE_LABEL, '');
  const pieces = [];
  renderInline(source, definedLabels)
    .split('\n')
    .forEach((text, index) => appendPieces(pieces, text, lines[index]));

  const shownLines = joinWrappedLines(pieces);
  return isFootnoteDefinition(lines[0])
    ? shownLines.map(line => ({ ...line, text: `[${line.text}]` }))
    : shownLines;
};
