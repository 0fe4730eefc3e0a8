/** The roles that a character can have in a token. */
export const CHARACTER_CLASS = {
  SPACE: 1,
  // A letter or digit of a writing system that separates words with spaces.
  LETTER: 2,
  KANA_OR_KANJI: 3,
  // Punctuation that belongs to the token after it.
  OPENER: 4,
  // Punctuation that ends a token even when no space follows.
  SEPARATOR: 5,
  // Combining marks, symbols and all remaining punctuation.
  OTHER: 6,
};

// The first matching pattern decides.
const CLASS_PATTERNS = [
  [/\s/, CHARACTER_CLASS.SPACE],
  // The half-width voicing marks have the letter category but act as marks.
  [/[\p{M}ﾞﾟ]/u, CHARACTER_CLASS.OTHER],
  [
    /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}ーｰ〆]/u,
    CHARACTER_CLASS.KANA_OR_KANJI,
  ],
  [/[\p{L}\p{N}]/u, CHARACTER_CLASS.LETTER],
  [/[\p{Ps}\p{Pi}\p{Sc}¿¡]/u, CHARACTER_CLASS.OPENER],
  [/[–—―…‥、。｡､！？：；・〜～）」』】]/, CHARACTER_CLASS.SEPARATOR],
];

/**
 * Cache of `classifyCodePoint`, indexed by code point; 0 means not computed yet.
 * It spans planes 0 to 3, which hold every assigned letter and ideograph.
 */
export const characterClassCache = new Uint8Array(0x40000);

/** Returns the CHARACTER_CLASS of `codePoint`. */
export const classifyCodePoint = codePoint => {
  if (codePoint >= characterClassCache.length) {
    return CHARACTER_CLASS.OTHER;
  }
  if (characterClassCache[codePoint] === 0) {
    const character = String.fromCodePoint(codePoint);
    const entry = CLASS_PATTERNS.find(([pattern]) => pattern.test(character));
    characterClassCache[codePoint] = entry ? entry[1] : CHARACTER_CLASS.OTHER;
  }
  return characterClassCache[codePoint];
};

/** Returns whether the first character of `text` is a kana or a kanji. */
export const isKanaOrKanji = text =>
  classifyCodePoint(text.codePointAt(0)) === CHARACTER_CLASS.KANA_OR_KANJI;
