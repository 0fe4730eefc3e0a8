// Word writes a manual line break as U+000B, and macOS text fields write U+2028.
const LINE_BREAK = /\r{1,2}\n|[\r\v\u0085\u2028]/g;
const PARAGRAPH_BREAK = /[\f\u2029]/g;
// Control characters except tab and line feed, with the rest of a terminal colour code.
const CONTROL_CHARACTERS = /[^\t\n -~\u00a0-\uffff]+(?:\[[\d;]*m)?/g;
// Soft hyphens, zero-width spaces, direction marks and byte order marks.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]+/g;

// normalize() takes quadratic time on a run of combining marks, so runs are truncated
// to 30, the limit of Unicode's Stream-Safe Text Format.
const EXCESS_COMBINING_MARKS = /(\p{M}{30})\p{M}+/gu;
// \p{M} is slow on a whole script. This prefilter skips Latin, kana, kanji and Hangul.
const POSSIBLE_COMBINING_MARKS =
  /[^\s!-\u02ff\u3041-\u3096\u30a0-\u9fff\uac00-\ud7a3]{31,}/g;

/** Returns `text` with line feeds as its only line breaks and no invisible characters. */
export const normalizeControlCharacters = text =>
  text
    .replace(LINE_BREAK, '\n')
    .replace(PARAGRAPH_BREAK, '\n\n')
    .replace(CONTROL_CHARACTERS, '')
    .replace(INVISIBLE_CHARACTERS, '');

/** Returns `text` in the form in which it is stored: control characters normalized, in NFC. */
export const cleanText = text =>
  normalizeControlCharacters(text)
    .replace(POSSIBLE_COMBINING_MARKS, run =>
      run.replace(EXCESS_COMBINING_MARKS, '$1'),
    )
    .normalize('NFC');
