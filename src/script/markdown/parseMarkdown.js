import { BLOCK_KIND } from '../../constants/script.js';
import { matchFencedCode, matchIndentedCode } from './codeBlocks.js';
import { findFrontMatterEnd } from './frontMatter.js';
import { createHiddenElementFinder } from './html.js';
import { renderInline } from './inline.js';
import {
  getUnderlineLevel,
  isRule,
  matchHeading,
  parseLine,
} from './lineSyntax.js';
import { collectDefinedLabels, findLinkDefinitionEnd } from './links.js';
import { createListTracker } from './lists.js';
import { isFootnoteDefinition, renderParagraph } from './paragraphs.js';
import { readLine } from './scanning.js';
import { hasOuterPipes, isDelimiterRow, renderTableRow } from './tables.js';

const PERIOD_END = /[.。]$/;
const PROSE_START = /^[^-*_=—`~<[#]/;

const closeParagraph = parser => {
  if (!parser.paragraph) {
    return;
  }
  const { lines, kind, level, marker } = parser.paragraph;
  renderParagraph(lines, parser.definedLabels).forEach(
    ({ text, sourceOffset }, index) =>
      parser.builder.addBlock({
        text,
        sourceOffset,
        kind,
        level,
        marker: index === 0 ? marker : '',
      }),
  );
  parser.paragraph = null;
};

const openParagraph = (parser, line) => {
  const { lists } = parser;
  let marker = '';
  if (line.listMarker) {
    marker = lists.openItem(line);
  } else {
    lists.closeItems(line.indent);
  }
  const listLevel = lists.getLevel();
  const textKind = line.isQuote ? BLOCK_KIND.QUOTE : BLOCK_KIND.PARAGRAPH;
  parser.paragraph = {
    lines: [line],
    kind: listLevel >= 0 ? BLOCK_KIND.LIST_ITEM : textKind,
    level: Math.max(0, listLevel),
    marker,
  };
};

const addParagraphLine = (parser, line) => {
  const { paragraph } = parser;
  const isContinuation =
    paragraph &&
    !line.listMarker &&
    (!line.isQuote || paragraph.lines[0].isQuote) &&
    !isFootnoteDefinition(line);
  if (isContinuation) {
    paragraph.lines.push(line);
  } else {
    closeParagraph(parser);
    openParagraph(parser, line);
  }
};

const addHeading = (parser, line, { level, source }) => {
  parser.lists.closeItems(line.indent);
  parser.builder.addBlock({
    text: renderInline(source, parser.definedLabels),
    sourceOffset: line.sourceOffset,
    kind: BLOCK_KIND.HEADING,
    level,
  });
};

// Each consume function returns whether `line` was its kind of block. One that reads past
// `line` also advances `parser.nextOffset`.

const consumeUnderline = (parser, line) => {
  const { paragraph } = parser;
  const level = getUnderlineLevel(line);
  if (level === 0 || paragraph?.kind !== BLOCK_KIND.PARAGRAPH) {
    return false;
  }
  // Writers also put "---" straight under a paragraph, as a divider.
  const { lines } = paragraph;
  const source = lines.map(({ content }) => content).join(' ');
  if (level === 2 && (lines.length > 1 || PERIOD_END.test(source))) {
    return false;
  }
  parser.paragraph = null;
  addHeading(parser, lines[0], { level, source });
  return true;
};

const consumeGap = (parser, line) => {
  if (line.content !== '' && !isRule(line)) {
    return false;
  }
  closeParagraph(parser);
  parser.builder.addGap();
  parser.offsetAfterGap = parser.nextOffset;
  return true;
};

const consumeCodeBlock = (parser, line) => {
  const { body, builder, lists } = parser;
  const canBeIndentedCode =
    line.indent > 0 &&
    line.sourceOffset === parser.offsetAfterGap &&
    !line.listMarker &&
    lists.getLevel() < 0;
  const code =
    matchFencedCode(body, line) ??
    (canBeIndentedCode ? matchIndentedCode(body, line) : null);
  if (!code) {
    return false;
  }
  closeParagraph(parser);
  for (const { text, sourceOffset } of code.lines) {
    if (text === '') {
      builder.addGap();
    } else {
      builder.addBlock({ text, sourceOffset, kind: BLOCK_KIND.CODE });
    }
  }
  parser.nextOffset = code.endOffset + 1;
  return true;
};

// One that ends on the line where it starts is removed with the inline markup.
const consumeMultilineComment = (parser, line) => {
  const endOffset = parser.findHiddenElementEnd(line.contentOffset);
  if (endOffset <= line.endOffset) {
    return false;
  }
  parser.nextOffset = endOffset;
  return true;
};

const consumeLinkDefinition = (parser, line) => {
  const endOffset = findLinkDefinitionEnd(parser.body, line.contentOffset);
  if (endOffset < 0 || line.listMarker) {
    return false;
  }
  parser.nextOffset = endOffset + 1;
  return true;
};

const consumeHeading = (parser, line) => {
  const heading = matchHeading(line.content);
  // In "- # of guests" the number sign is text.
  if (!heading || (line.listMarker && heading.level === 1)) {
    return false;
  }
  closeParagraph(parser);
  addHeading(parser, line, heading);
  return true;
};

const consumeTableRow = (parser, { content, sourceOffset }) => {
  const isRow =
    content.includes('|') &&
    (sourceOffset === parser.offsetAfterTableRow ||
      hasOuterPipes(content) ||
      isDelimiterRow(readLine(parser.body, parser.nextOffset)));
  if (!isRow) {
    return false;
  }
  closeParagraph(parser);
  if (!isDelimiterRow(content)) {
    const text = renderTableRow(content, cell =>
      renderInline(cell, parser.definedLabels),
    );
    parser.builder.addBlock({ text, sourceOffset, kind: BLOCK_KIND.TABLE_ROW });
  }
  parser.offsetAfterTableRow = parser.nextOffset;
  return true;
};

const consumeBlockSyntax = (parser, line) =>
  consumeUnderline(parser, line) ||
  consumeGap(parser, line) ||
  consumeCodeBlock(parser, line) ||
  consumeMultilineComment(parser, line) ||
  consumeLinkDefinition(parser, line) ||
  consumeHeading(parser, line) ||
  consumeTableRow(parser, line);

// Most lines are prose, and this test spares them the checks for each kind of block.
const isProse = ({ content, indent }) =>
  indent === 0 && PROSE_START.test(content) && !content.includes('|');

/**
 * Adds the blocks of a Markdown `body` to `builder`. It departs from CommonMark where
 * that would hide or change words meant to be read; docs/importing.md lists the cases.
 */
export const parseMarkdown = (body, builder) => {
  const parser = {
    body,
    builder,
    definedLabels: collectDefinedLabels(body),
    findHiddenElementEnd: createHiddenElementFinder(body),
    lists: createListTracker(),
    paragraph: null,
    nextOffset: findFrontMatterEnd(body),
    offsetAfterGap: 0,
    offsetAfterTableRow: -1,
  };
  while (parser.nextOffset < body.length) {
    const line = parseLine(
      readLine(body, parser.nextOffset),
      parser.nextOffset,
    );
    parser.nextOffset = line.endOffset + 1;
    if (isProse(line) || !consumeBlockSyntax(parser, line)) {
      addParagraphLine(parser, line);
    }
  }
  closeParagraph(parser);
};
