import { collapseWhitespace } from '../../utils/whitespace.js';
import { matchAt } from './scanning.js';

const MAX_LABEL_LENGTH = 200;

const TITLE =
  /(?:"[^"\n]*"|'[^'\n]*'|\([^()\n]*\)|“[^“”\n]*”|"[^"\n]*\n[^"\n]*")/.source;
const DESTINATION = /(?:<[^<>\n]*>|[^\s()]*(?:\([^\s()]*\)[^\s()]*){0,8})/
  .source;
// Korean and Japanese put no space before a remark in parentheses: [笑](ゆっくり)
const NOT_A_REMARK = /(?![\u3001-\ud7a3]+\))/.source;
const INLINE_TARGET = new RegExp(
  `\\(${NOT_A_REMARK}\\s{0,20}${DESTINATION}(?:\\s{1,20}${TITLE})?\\s{0,20}\\)`,
  'y',
);
// CommonMark forbids spaces in a destination, but writers paste file names that have them.
const TARGET_WITH_SPACES =
  /\((?:https?:[^()\n]*|[^()\n]*\.(?:png|jpe?g|gif|svg|webp|pdf|md|mp4)(?: "[^"\n]*")?)\)/iy;
const REFERENCE_TARGET = /\[(?!\^)([^[\]]*)\]/y;
const FOOTNOTE_REFERENCE = /\[(\^[^\s[\]]+)\]/y;

// The destination must look like a URL or a path, so "[Host]: Welcome" stays script text.
const DEFINITION_DESTINATION =
  /(?:<>|<?(?:(?:[a-z]+:\S|\.{0,2}\/|#)\S*|[\w%/-]+\.[a-z]{2}[!-~]*))/.source;
const LINK_DEFINITION = `\\[([^[\\]\\n^][^[\\]\\n]*)\\]:[ \\t]*(?:\\n[ \\t]*)?${DEFINITION_DESTINATION}(?:(?:[ \\t]+|\\n[ \\t]+)${TITLE})?[ \\t]*$`;
const LINK_DEFINITION_AT_OFFSET = new RegExp(LINK_DEFINITION, 'my');
const ANY_DEFINITION = new RegExp(
  `^[> \\t]*(?:${LINK_DEFINITION}|${FOOTNOTE_REFERENCE.source}:)`,
  'gm',
);

const normalizeLabel = label => collapseWhitespace(label).toLowerCase();

/** Returns the labels that `body` defines. A footnote's label starts with "^". */
export const collectDefinedLabels = body => {
  const matches = body.includes(']:') ? [...body.matchAll(ANY_DEFINITION)] : [];
  return new Set(matches.map(match => normalizeLabel(match[1] ?? match[2])));
};

/** Returns the end offset of the link definition at `offset`, or -1. */
export const findLinkDefinitionEnd = (body, offset) => {
  const match = matchAt(LINK_DEFINITION_AT_OFFSET, body, offset);
  return match ? offset + match[0].length : -1;
};

/** Returns `{ text, end }` for the reference to a defined footnote at `offset`, or null. */
export const matchFootnoteReference = (source, offset, definedLabels) => {
  const reference = matchAt(FOOTNOTE_REFERENCE, source, offset);
  return reference && definedLabels.has(normalizeLabel(reference[1]))
    ? { text: '', end: offset + reference[0].length }
    : null;
};

/** Returns the length of the reference after a link's text, 0 for `[label]`, or -1. */
const measureReference = (source, openOffset, closeOffset, definedLabels) => {
  const isDefined = label => definedLabels.has(normalizeLabel(label));
  const isTextDefined =
    closeOffset - openOffset <= MAX_LABEL_LENGTH &&
    isDefined(source.slice(openOffset + 1, closeOffset));
  const reference = matchAt(REFERENCE_TARGET, source, closeOffset + 1);
  if (reference && (reference[1] ? isDefined(reference[1]) : isTextDefined)) {
    return reference[0].length;
  }
  return isTextDefined ? 0 : -1;
};

/**
 * Returns `{ text, end }` for the closing bracket and target of a link whose text lies
 * between the brackets at `openOffset` and `closeOffset`, or null if they enclose a cue.
 */
export const matchLink = (source, openOffset, closeOffset, definedLabels) => {
  const targetOffset = closeOffset + 1;
  const inlineTarget =
    matchAt(INLINE_TARGET, source, targetOffset) ??
    matchAt(TARGET_WITH_SPACES, source, targetOffset);
  const targetLength = inlineTarget
    ? inlineTarget[0].length
    : measureReference(source, openOffset, closeOffset, definedLabels);
  return targetLength < 0
    ? null
    : { text: '', end: targetOffset + targetLength };
};
