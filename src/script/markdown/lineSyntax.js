const TAB_COLUMNS = 4;

// Indentation and quote markers, then an optional list marker with its task box. A number
// is a marker only with text after it and up to three digits: "3." and "1984." are words.
const LINE_PREFIX =
  /^([>\s]*)(?:([-*+•](?=\s|$)|\d{1,3}[.)](?=\s+\S))\s*(?:\[[ xX]\](?:\s+|$)|>\s+(?=\D))?)?/;
const ATX_HEADING = /^(?:#(?=\s|$)|#{2,6}(?!#))/;
const ATX_HEADING_SUFFIX = /\s(?:#+|\{#[\w-]+\})$/;
const HTML_HEADING = /^<h([1-6])[\s>]/i;
const HTML_HEADING_END = /<\/h[1-6]>/i;
const RULE = /^(?:[-*_=—]\s*){2}[-*_=—][-*_=—\s]*$/;
const SETEXT_UNDERLINE = /^(?:=+|--+)$/;

/**
 * Splits a source line into its container prefix and its content.
 * `indent` is in columns, counted from the last quote marker.
 */
export const parseLine = (sourceText, sourceOffset) => {
  const match = sourceText.match(LINE_PREFIX);
  const margin = match[1];
  const quoteEnd = margin.lastIndexOf('>') + 1;
  let indent = 0;
  for (let offset = quoteEnd; offset < margin.length; offset += 1) {
    indent += margin[offset] === '\t' ? TAB_COLUMNS : 1;
  }
  return {
    sourceText,
    sourceOffset,
    endOffset: sourceOffset + sourceText.length,
    contentOffset: sourceOffset + match[0].length,
    content: sourceText.slice(match[0].length).trimEnd(),
    listMarker: match[2] ?? '',
    isQuote: quoteEnd > 0,
    indent,
  };
};

/** Returns whether `line` is a horizontal rule. "* * *" also parses as a list item. */
export const isRule = line => RULE.test(line.listMarker + line.content);

/** Returns `{ level, source }` if `content` is a "#" heading or an HTML heading, or null. */
export const matchHeading = content => {
  const level = content.match(ATX_HEADING)?.[0].length;
  if (level) {
    const source = content.slice(level).replace(ATX_HEADING_SUFFIX, '');
    return { level, source };
  }
  const openingTag = content.match(HTML_HEADING);
  const closingTag = openingTag && content.match(HTML_HEADING_END);
  return closingTag &&
    closingTag.index + closingTag[0].length === content.length
    ? { level: Number(openingTag[1]), source: content }
    : null;
};

/** Returns the heading level that `line` gives to the line above it, or 0. */
export const getUnderlineLevel = ({ content, listMarker }) => {
  if (listMarker || !SETEXT_UNDERLINE.test(content)) {
    return 0;
  }
  return content.startsWith('=') ? 1 : 2;
};
