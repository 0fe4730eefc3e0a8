import { BLOCK_KIND } from '../constants/script.js';
import { joinWrappedLines } from './hardWrap.js';

/** Adds the paragraphs of a .txt `body` to `builder`. No character is read as markup. */
export const parsePlainText = (body, builder) => {
  let paragraphLines = [];

  const closeParagraph = () => {
    for (const { text, sourceOffset } of joinWrappedLines(paragraphLines)) {
      builder.addBlock({ text, sourceOffset, kind: BLOCK_KIND.PARAGRAPH });
    }
    builder.addGap();
    paragraphLines = [];
  };

  let sourceOffset = 0;
  for (const sourceText of body.split('\n')) {
    const text = sourceText.trim();
    if (text !== '') {
      paragraphLines.push({ text, sourceText, sourceOffset });
    } else if (paragraphLines.length > 0) {
      closeParagraph();
    }
    sourceOffset += sourceText.length + 1;
  }
  closeParagraph();
};
