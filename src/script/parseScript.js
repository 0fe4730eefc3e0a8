import { createBlockBuilder } from './blockBuilder.js';
import { findCues } from './cues.js';
import { parsePlainText } from './plainText.js';
import { tokenizeBlocks } from './tokenizer.js';
import { countWords } from './tokens.js';

/** Parses a script's body into display text, blocks, cues and tokens. */
export const parseScript = body => {
  const builder = createBlockBuilder();
  parsePlainText(body, builder);
  const { text, blocks } = builder.buildBlocks();
  const cues = findCues(text);
  const tokens = tokenizeBlocks(text, blocks, cues);
  const wordCount = Math.round(countWords({ tokens }, 0, tokens.count));
  return { text, blocks, tokens, cues, wordCount, firstH1: null };
};
