import { BLOCK_KIND } from '../constants/script.js';
import { truncateTitle } from '../utils/title.js';
import { detectLanguage } from './detectLanguage.js';
import { removeExtension } from './format.js';
import { getBlockLabel } from './outline.js';

// Code is mostly English keywords, whatever language the script is read in.
const detectProseLanguage = ({ text, blocks }) => {
  if (!blocks.kinds.includes(BLOCK_KIND.CODE)) {
    return detectLanguage(text);
  }
  const prose = text
    .split('\n')
    .filter((line, index) => blocks.kinds[index] !== BLOCK_KIND.CODE)
    .join('\n');
  return detectLanguage(prose) ?? detectLanguage(text);
};

/**
 * Returns `{ title, detectedLanguage, wordCount }` for a script with at least one token.
 * The title is the first H1, else `fileName` without its extension, else the first words.
 */
export const describeScript = (parsedScript, fileName) => ({
  title: truncateTitle(
    parsedScript.firstH1 ||
      removeExtension(fileName).trim() ||
      getBlockLabel(parsedScript, 0),
  ),
  detectedLanguage: detectProseLanguage(parsedScript),
  wordCount: parsedScript.wordCount,
});
