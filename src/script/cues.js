/**
 * Returns `ParsedScript.cues`: the outermost pairs of square brackets within each
 * line of `text`. An unpaired bracket is ordinary text.
 */
export const findCues = text => {
  const starts = [];
  const ends = [];
  const openOffsets = [];
  const bracketOrLineEnd = /[[\]\n]/g;

  let offset = text.indexOf('[');
  while (offset >= 0) {
    if (text[offset] === '[') {
      openOffsets.push(offset);
    } else if (text[offset] === ']') {
      const start = openOffsets.pop();
      while (starts.at(-1) > start) {
        starts.pop();
        ends.pop();
      }
      starts.push(start);
      ends.push(offset + 1);
    } else {
      openOffsets.length = 0;
    }

    if (openOffsets.length === 0) {
      offset = text.indexOf('[', offset + 1);
    } else {
      bracketOrLineEnd.lastIndex = offset + 1;
      offset = bracketOrLineEnd.exec(text)?.index ?? -1;
    }
  }

  return { starts: new Int32Array(starts), ends: new Int32Array(ends) };
};
