import { applyRewriteRules } from '../languages/rewriteRules.js';

// Capitals, a single letter, or letters without a vowel such as "www".
const SPELLED_WORD = /^(?:[A-Z]{1,5}|[a-z]|[b-df-hj-np-tv-xz]{2,5})$/;
const ROMAN_NUMERAL = /^(?=..|[VX])(X{0,3})(IX|IV|V?I{0,3})$/;
const ROMAN_UNITS = ',I,II,III,IV,V,VI,VII,VIII,IX'.split(',');

const spellLetters = (lowerCaseWord, forms) => {
  const names = forms.letterNames.split(' ');
  return [...lowerCaseWord]
    .map(letter => names[letter.charCodeAt(0) - 'a'.charCodeAt(0)])
    .join(' ');
};

const spellRomanNumeral = ([, tens, units], forms) => {
  const value = 10 * tens.length + ROMAN_UNITS.indexOf(units);
  return [...forms.spellCardinal(value), ...forms.spellOrdinal(value)];
};

/**
 * Returns the readings of `word`: as written, and as the contraction, abbreviation,
 * acronym or Roman numeral that it may be.
 */
export const spellWord = (word, forms) => {
  const lowerCaseWord = word.toLowerCase();
  const romanNumeral = ROMAN_NUMERAL.exec(word);
  return [
    lowerCaseWord,
    applyRewriteRules(lowerCaseWord, forms.contractionRules),
    ...(Object.hasOwn(forms.abbreviations, lowerCaseWord)
      ? forms.abbreviations[lowerCaseWord]
      : []),
    ...(SPELLED_WORD.test(word) ? [spellLetters(lowerCaseWord, forms)] : []),
    ...(romanNumeral ? spellRomanNumeral(romanNumeral, forms) : []),
  ];
};
