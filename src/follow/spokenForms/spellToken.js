import { applyRewriteRules } from '../languages/rewriteRules.js';
import { combineAlternatives } from './combine.js';
import { spellMoney, spellNumber, spellOrdinal } from './numbers.js';
import { spellWord } from './words.js';

const CLEANUP_RULES = [
  // Full-width ASCII and currency signs, unit ligatures and vulgar fractions.
  [/[！-～￠-￦℃㎀-㏟¼-¾]+/g, text => text.normalize('NFKC')],
  [/⁄/g, '/'],
  [/[’ʼ]/g, "'"],
  [/[–−]/g, '-'],
  [/〜/g, '~'],
  // Spanish and Portuguese ordinals: "1.º", "3.er".
  [/(\d)\.(?=[ºª]|er\b)/g, '$1'],
  // A dot is spoken only inside a number or an address, and a hyphen only before a number.
  [/\.(?!\d|[a-z]{2})|-(?!\d)/g, ' '],
];

const ADDRESS_PREFIX = /(?:https?:\/\/)?www\.|https?:\/\//;
const CURRENCY_SIGN = /[$€£¥₩]/;
// A number, a Latin word, a word in another writing system, or one symbol.
const PART =
  /\d+(?:[.,:/h]\d+)*|\p{Script=Latin}[\p{Script=Latin}']*|[^\P{L}\p{Script=Latin}]+|\S/gu;

const spellParts = (text, forms) => {
  const parts = text.match(PART) ?? [];
  const currencyNames = forms.currencies[CURRENCY_SIGN.exec(text)?.[0]];
  const isNumber = index => /^\d/.test(parts[index] ?? '');
  const isOrdinalSuffix = index =>
    isNumber(index - 1) && forms.ordinalSuffix?.test(parts[index] ?? '');

  return parts.map((part, index) => {
    if (isNumber(index)) {
      return currencyNames
        ? spellMoney(part, currencyNames, forms)
        : [
            ...(isOrdinalSuffix(index + 1) ? spellOrdinal(part, forms) : []),
            ...spellNumber(part, forms),
          ];
    }
    // The country prefix of "R$" or "US$" is silent too.
    if (isOrdinalSuffix(index) || parts[index + 1] === '$') {
      return [''];
    }
    return /[\p{L}\p{N}]/u.test(part)
      ? spellWord(part, forms)
      : [...(forms.symbols[part] ?? []), ''];
  });
};

/**
 * Returns the phrases that a reader may say for the written `text` of one token,
 * the most usual first. An empty phrase means that the token may be silent.
 * @param {object} forms The `spokenForms` of a language profile.
 */
export const spellToken = (text, forms) => {
  const cleanText = applyRewriteRules(text, CLEANUP_RULES);
  const variants = new Set([cleanText.replace(ADDRESS_PREFIX, ''), cleanText]);
  return [...variants].flatMap(variant =>
    combineAlternatives(...spellParts(variant, forms)),
  );
};
