import { CHARACTER_CLASS, classifyCodePoint } from '../characters.js';

const { SPACE, LETTER, KANA_OR_KANJI } = CHARACTER_CLASS;

const MAX_OPENER_LENGTH = 6;

const DIGIT = /\d/;
const LATIN_ALPHANUMERIC = /[0-9A-Za-zÀ-ÿ]/;
const CLAUSE_PUNCTUATION = /[,.;:!?)]/;
// Longer runs are drawn lines or blanks to fill in.
const WORD_EDGE_DELIMITER = /^(?:_{1,3}|==)$/;

/**
 * Returns `{ canOpen, canClose }` for a delimiter run between two characters. CommonMark's
 * punctuation rule is not applied, because it rejects **「重要」**です and **50%**를.
 */
const classifyRun = (run, before, after) => {
  const classBefore = classifyCodePoint(before.charCodeAt(0));
  const followsText = classBefore !== SPACE;
  const precedesText = classifyCodePoint(after.charCodeAt(0)) !== SPACE;

  if (run.startsWith('*') || run === '~~') {
    const isOperator = DIGIT.test(before) && DIGIT.test(after);
    const isFootnoteMark = followsText && CLAUSE_PUNCTUATION.test(after);
    return {
      canOpen: precedesText && !isOperator && !(run === '*' && isFootnoteMark),
      canClose: followsText && !(run === '*' && isOperator),
    };
  }
  const isDelimiter = WORD_EDGE_DELIMITER.test(run);
  // Japanese has no spaces, so there only a single underscore counts as part of a word.
  const isInsideWord =
    classBefore === LETTER || (classBefore === KANA_OR_KANJI && run === '_');
  return {
    canOpen: isDelimiter && precedesText && !isInsideWord,
    canClose: isDelimiter && followsText && !LATIN_ALPHANUMERIC.test(after),
  };
};

/**
 * Creates a function that appends a run of `*`, `_`, `~` or `=` to `parts`, the rendered
 * pieces of a paragraph, and removes the delimiters from `parts` once they pair up.
 */
export const createDelimiterAppender = parts => {
  // For each delimiter character, the indexes in `parts` of its unpaired openers.
  const openersByCharacter = { '*': [], _: [], '~': [], '=': [] };

  return (run, before = ' ', after = ' ') => {
    const openers = openersByCharacter[run[0]];
    const { canOpen, canClose } = classifyRun(run, before, after);
    // Rich-text editors export "**Note: **text", with the space inside the bold range.
    const closesBold = run === '**' && parts[openers.at(-1)] === run;

    let unpairedRun = run;
    while ((canClose || closesBold) && unpairedRun && openers.length > 0) {
      const opener = parts[openers.at(-1)];
      parts[openers.at(-1)] = opener.slice(unpairedRun.length);
      if (opener.length <= unpairedRun.length) {
        openers.pop();
      }
      unpairedRun = unpairedRun.slice(opener.length);
    }

    if (canOpen && unpairedRun && unpairedRun.length <= MAX_OPENER_LENGTH) {
      openers.push(parts.length);
    }
    parts.push(unpairedRun);
  };
};
