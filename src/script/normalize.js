const NOT_ASCII_ALPHANUMERIC = /[^a-z0-9]/gu;
const NOT_ALPHANUMERIC = /[^\p{L}\p{N}]|ʼ/gu;
// Full-width digits are included so that they fold to ASCII, like full-width letters.
const LATIN_CHARACTER = /[\p{Script=Latin}０-９]/u;

// On Android each normalize() call crosses JNI, so it runs once per distinct character.
const foldedCharacters = new Map();

const foldCharacter = character => {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    const decomposed = LATIN_CHARACTER.test(character)
      ? character.normalize('NFKD')
      : character;
    folded = decomposed.replace(NOT_ALPHANUMERIC, '').toLowerCase();
    foldedCharacters.set(character, folded);
  }
  return folded;
};

/**
 * Returns `text` in lower case, without punctuation, symbols or spaces.
 * Only Latin letters lose their accents, so が stays が and Hangul stays composed.
 */
export const normalizeWord = text =>
  text.replace(NOT_ASCII_ALPHANUMERIC, foldCharacter);
