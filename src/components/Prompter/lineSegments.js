/**
 * Splits a line into runs of one palette colour: read text is muted, the next token is
 * marked, and unread cues have the caution colour.
 * @param {number} markStart Text offset of the first unread token.
 * @param {number} markEnd End offset of the next word to say.
 * @returns {{ text: string, color: string }[]}
 */
export const splitLineSegments = (line, markStart, markEnd) => {
  const lineEnd = line.start + line.text.length;
  const cueOffsets = line.cueRanges.flatMap(({ start, end }) => [start, end]);
  const segmentStarts = [
    ...new Set([line.start, markStart, markEnd, ...cueOffsets]),
  ]
    .filter(offset => offset >= line.start && offset < lineEnd)
    .sort((a, b) => a - b);

  const getColorAt = offset => {
    if (offset < markStart) {
      return 'muted';
    }
    if (
      line.cueRanges.some(({ start, end }) => offset >= start && offset < end)
    ) {
      return 'caution';
    }
    return offset < markEnd ? 'info' : 'ink';
  };

  return segmentStarts.map((start, index) => ({
    text: line.text.slice(
      start - line.start,
      (segmentStarts[index + 1] ?? lineEnd) - line.start,
    ),
    color: getColorAt(start),
  }));
};
