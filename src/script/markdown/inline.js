import { createCodeSpanMatcher } from './codeSpans.js';
import { createDelimiterAppender } from './emphasis.js';
import {
  HARD_BREAK,
  createHiddenElementFinder,
  matchEntity,
  matchTag,
} from './html.js';
import { matchFootnoteReference, matchLink } from './links.js';
import { matchAt } from './scanning.js';

const MARKUP_CHARACTER = /[\\`*_~=![\]<&]/g;
const DELIMITER_RUN = /\*+|_+|~+|=+/y;
const IMAGE_OPENER = /!\[(?!\^)/y;
const ASCII_PUNCTUATION = /[!-/:-@[-`{-~]/;
const NOT_LINE_FEEDS = /[^\n]+/g;

const matchEscape = (source, offset) => {
  const character = source[offset + 1] ?? '\n';
  if (character === '\n') {
    return { text: HARD_BREAK, end: offset + 1 };
  }
  return ASCII_PUNCTUATION.test(character)
    ? { text: character, end: offset + 2 }
    : null;
};

const renderMarkup = (source, definedLabels) => {
  const parts = [];
  const openBrackets = [];
  const appendDelimiters = createDelimiterAppender(parts);
  const matchCodeSpan = createCodeSpanMatcher(source);
  const findHiddenElementEnd = createHiddenElementFinder(source);

  // Each append function consumes the markup at `offset` and returns the offset after it.
  const appendMatch = (offset, match) => {
    if (!match) {
      parts.push(source[offset]);
      return offset + 1;
    }
    const markup = source.slice(offset, match.end);
    parts.push(match.text);
    if (markup.includes('\n')) {
      parts.push(markup.replace(NOT_LINE_FEEDS, ''));
    }
    return match.end;
  };

  const appendCodeSpan = offset => {
    const { text, end } = matchCodeSpan(offset);
    parts.push(text);
    return end;
  };

  const appendHtml = offset => {
    const end = findHiddenElementEnd(offset);
    const match = end >= 0 ? { text: '', end } : matchTag(source, offset);
    return appendMatch(offset, match);
  };

  const appendOpeningBracket = (offset, opener) => {
    const end = offset + opener.length;
    openBrackets.push({ offset: end - 1, partIndex: parts.length });
    parts.push(opener);
    return end;
  };

  const appendClosingBracket = offset => {
    const bracket = openBrackets.pop();
    const link =
      bracket && matchLink(source, bracket.offset, offset, definedLabels);
    if (link) {
      parts[bracket.partIndex] = '';
    }
    return appendMatch(offset, link);
  };

  const appendDelimiterRun = offset => {
    const [run] = matchAt(DELIMITER_RUN, source, offset);
    const end = offset + run.length;
    appendDelimiters(run, source[offset - 1], source[end]);
    return end;
  };

  const appendMarkup = offset => {
    switch (source[offset]) {
      case '\\':
        return appendMatch(offset, matchEscape(source, offset));
      case '&':
        return appendMatch(offset, matchEntity(source, offset));
      case '`':
        return appendCodeSpan(offset);
      case '<':
        return appendHtml(offset);
      case '!':
        return matchAt(IMAGE_OPENER, source, offset)
          ? appendOpeningBracket(offset, '![')
          : appendMatch(offset, null);
      case '[': {
        const footnote = matchFootnoteReference(source, offset, definedLabels);
        return footnote
          ? appendMatch(offset, footnote)
          : appendOpeningBracket(offset, '[');
      }
      case ']':
        return appendClosingBracket(offset);
      default:
        return appendDelimiterRun(offset);
    }
  };

  let textStart = 0;
  let nextMarkup = matchAt(MARKUP_CHARACTER, source, textStart);
  while (nextMarkup) {
    parts.push(source.slice(textStart, nextMarkup.index));
    textStart = appendMarkup(nextMarkup.index);
    nextMarkup = matchAt(MARKUP_CHARACTER, source, textStart);
  }
  parts.push(source.slice(textStart));
  return parts.join('');
};

/**
 * Returns `source` without its inline markup. The result has one line for each line of
 * `source`, and HARD_BREAK where the markup asks for a line break.
 * @param {Set<string>} definedLabels From `collectDefinedLabels`.
 */
export const renderInline = (source, definedLabels) =>
  matchAt(MARKUP_CHARACTER, source, 0)
    ? renderMarkup(source, definedLabels)
    : source;
