import { isSentenceBoundary, startsInLowerCase } from './sentenceBoundary.js';

const MIN_WRAPPED_COLUMNS = 55;
// A slightly shorter line counts too if the next word would have passed the narrowest
// margin in common use.
const MIN_COLUMNS_BEFORE_LONG_WORD = 45;
const NARROWEST_MARGIN_COLUMNS = 60;

const DOUBLE_WIDTH_CHARACTER = /[\u3000-\u9fff\uac00-\ud7a3\uff01-\uff60]/g;
const JAPANESE_CHARACTER = /[\u3001-\u30ff\u3400-\u9fff\uff01-\uff9f]/;
const FIRST_WORD = /^[^\s\u3001-\u9fff]*/;
const ATTACHED_DASH = /^[^\s-][-—]$/;

// A bullet, an item number, a speaker label, a cue on its own line or a drawn rule.
const NEW_ITEM_START =
  /^(?:[-*+]\s|[•・●○■□▶※]|\d{1,2}[.)]\s|[A-ZÀ-Þ][A-ZÀ-Þ\d .]{0,24}:\s|\[[^\]]*\]$|[-=*_~#]{3})/;
// A colon, a cue, an emoji or a drawn rule: these often close a line without a period.
const CLOSING_SYMBOL_END =
  /(?:[:：\]~\u2600-\u27bf\udc00-\udfff]|\ufe0f|[-=*_#]{3})$/;
// Korean and Japanese scripts often omit the period after a sentence-final verb ending.
const VERB_ENDING =
  /(?:니다|[어아해세에예네데게]요|죠|です|ます|[でま]した|ません|ださい)$/;
const JAPANESE_CONTINUATION = /^[、。，．！？」』）がかけしとねのよ]/;

const countColumns = text =>
  text.length + (text.match(DOUBLE_WIDTH_CHARACTER)?.length ?? 0);

const reachesMargin = (sourceText, nextText) => {
  const columns = countColumns(
    sourceText.trimEnd().slice(0, MIN_WRAPPED_COLUMNS),
  );
  return (
    columns >= MIN_WRAPPED_COLUMNS ||
    (columns >= MIN_COLUMNS_BEFORE_LONG_WORD &&
      columns + 1 + countColumns(nextText.match(FIRST_WORD)[0]) >
        NARROWEST_MARGIN_COLUMNS)
  );
};

const endsSentence = (text, nextText) => {
  const ending = text.slice(-3);
  return (
    isSentenceBoundary(text, nextText) ||
    (CLOSING_SYMBOL_END.test(ending) && !startsInLowerCase(nextText)) ||
    (VERB_ENDING.test(ending) && !JAPANESE_CONTINUATION.test(nextText))
  );
};

const isHardWrapped = (line, nextLine) =>
  !line.hasHardBreak &&
  reachesMargin(line.sourceText, nextLine.text) &&
  !endsSentence(line.text, nextLine.text) &&
  !NEW_ITEM_START.test(nextLine.text);

const getSeparator = (text, nextText) =>
  JAPANESE_CHARACTER.test(text.at(-1) + nextText[0]) ||
  ATTACHED_DASH.test(text.slice(-2))
    ? ''
    : ' ';

/**
 * Joins the hard-wrapped lines of one paragraph and keeps its other line breaks.
 * @param {{ text: string, sourceText: string, sourceOffset: number, hasHardBreak?: boolean }[]} lines
 *   `text` is the trimmed, non-empty display text; `sourceText` is the line as written.
 * @returns {{ text: string, sourceOffset: number }[]}
 */
export const joinWrappedLines = lines => {
  const joinedLines = [];
  lines.forEach((line, index) => {
    const { text, sourceOffset } = line;
    if (index > 0 && isHardWrapped(lines[index - 1], line)) {
      joinedLines.at(-1).text +=
        getSeparator(lines[index - 1].text, text) + text;
    } else {
      joinedLines.push({ text, sourceOffset });
    }
  });
  return joinedLines;
};
