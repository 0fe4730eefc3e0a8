import { BLOCK_KIND } from '../constants/script.js';

/** Adds the lines of a .txt `body` to `builder` as paragraphs. */
export const parsePlainText = (body, builder) => {
  let sourceOffset = 0;
  for (const text of body.split('\n')) {
    if (text.trim() === '') {
      builder.addGap();
    }
    builder.addBlock({ text, sourceOffset, kind: BLOCK_KIND.PARAGRAPH });
    sourceOffset += text.length + 1;
  }
};
