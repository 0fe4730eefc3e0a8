import { toCardinal, toOrdinal } from 'n2words/en-US';
import { normalizeWord } from '../../script/normalize.js';
import { COLLAPSE_REPEATS_RULE, applyRewriteRules } from './rewriteRules.js';

// S is "sh", C is "ch", T is "th" and N is "ng".
const SOUND_RULES = [
  [/^one(?=s?$)|^on(?=ce$)/, 'wun'],
  [/^two$/, 'to'],
  [/^of$/, 'ov'],
  [/^[kg](?=n)|^w(?=r|ho)|^p(?=s)|^h(?=our|onest|onou?r)/, ''],
  [/mb$/, 'm'],
  [/([cw]|sh)ould/, '$1ud'],
  [/alk/g, 'ok'],
  [/(en|^r|^t|^c|la)o?ugh/, '$1uf'],
  [/([aeiou])gh/g, '$1'],
  [/ph/g, 'f'],
  [/(?:ss|[tsc])i(?=on|al|ous|en[tc]|an)|sh/g, 'S'],
  [/t?ch|t(?=ur[ea])/g, 'C'],
  [/th/g, 'T'],
  [/wh/g, 'w'],
  [/c(?=[eiy])/g, 's'],
  [/dg|g(?=e[sd]?$|en|y|i[con])/g, 'j'],
  [/qu/g, 'kw'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/z/g, 's'],
  [/ng/g, 'N'],
  [/([aeiouy].*[^aeioutd])ed$/, '$1d'],
  [/([aeiouy].*[^aeiousSCj])es$/, '$1s'],
  [/([aeiouy].*[^aeiou])e$/, '$1'],
  [/e[ea]|ie/g, 'i'],
  [/oo|ew/g, 'u'],
  [/a[uw](?![aeiou])|ow/g, 'o'],
  [/(?!^)y/g, 'i'],
  [/([aeiou])[aeiou]+/g, '$1'],
  [/(?!^)h(?![aeiou])/g, ''],
  COLLAPSE_REPEATS_RULE,
];

// The recognizer writes a spelled letter as that letter; these are the sounds of a to z.
const LETTER_SOUNDS =
  'a bi si di i ef ji aC i ja ka el em en o pi kyu ar es ti yo vi dublyu eks wi si'.split(
    ' ',
  );

const foldSounds = word => {
  const norm = normalizeWord(word);
  return /^[a-z]$/.test(norm)
    ? LETTER_SOUNDS[norm.charCodeAt(0) - 'a'.charCodeAt(0)]
    : applyRewriteRules(norm, SOUND_RULES);
};

const FRACTION_NAMES = { 2: 'half', 4: 'quarter' };

/** Reads 1805 as "eighteen oh five" and 118 as "one eighteen". */
const spellInPairs = value => {
  const high = toCardinal(Math.floor(value / 100));
  const low = value % 100;
  if (low === 0) {
    return `${high} hundred`;
  }
  return `${high} ${low < 10 ? 'oh ' : ''}${toCardinal(low)}`;
};

const spellCardinal = value => [
  toCardinal(value),
  toCardinal(value, { and: true }),
  ...(value > 100 && value < 10_000 ? [spellInPairs(value)] : []),
  ...(value === 0 ? ['oh'] : []),
];

export const ENGLISH = {
  hasReliableSpacing: true,
  normalizeWord,
  foldSounds,
  nearSounds: [
    'pb',
    'tdT',
    'kg',
    'fvT',
    'bv',
    'sSCj',
    'mnN',
    'lrw',
    'ptk',
    'bdg',
  ],
  otherVowelScore: 0,
  spokenForms: {
    spellCardinal,
    spellOrdinal: value => [toOrdinal(value)],
    spellFraction: (numerator, denominator) => [
      `${toCardinal(numerator)} ${
        FRACTION_NAMES[denominator] ?? toOrdinal(denominator)
      }${numerator > 1 ? 's' : ''}`,
    ],
    ordinalSuffix: /^(?:st|nd|rd|th)$/,
    decimalWords: ['point'],
    conjunction: 'and',
    hourWords: ["o'clock"],
    minuteWords: [],
    halfHourWords: [],
    centWord: 'cents',
    letterNames: 'a b c d e f g h i j k l m n o p q r s t u v w x y z',
    currencies: {
      $: ['dollars'],
      '€': ['euros'],
      '£': ['pounds'],
      '¥': ['yen'],
      '₩': ['won'],
    },
    symbols: {
      '%': ['percent'],
      '&': ['and'],
      '+': ['plus'],
      '=': ['equals'],
      '@': ['at'],
      '#': ['number', 'hashtag'],
      '°': ['degrees'],
      '.': ['dot'],
      '/': ['slash'],
      '-': ['to', 'minus'],
    },
    abbreviations: {
      mr: ['mister'],
      mrs: ['missus'],
      dr: ['doctor'],
      prof: ['professor'],
      st: ['saint', 'street'],
      vs: ['versus'],
      etc: ['et cetera'],
      fig: ['figure'],
      p: ['page'],
      km: ['kilometers'],
      cm: ['centimeters'],
      mm: ['millimeters'],
      kg: ['kilograms'],
      g: ['grams'],
      ml: ['milliliters'],
      mph: ['miles per hour'],
      min: ['minutes'],
      gb: ['gigabytes'],
      k: ['thousand'],
      m: ['million', 'meters'],
      bn: ['billion'],
      x: ['times'],
      ok: ['okay'],
    },
    contractionRules: [
      [/^can't$/, 'cannot'],
      [/^won't$/, 'will not'],
      [/n't$/, ' not'],
      [/'m$/, ' am'],
      [/'re$/, ' are'],
      [/'ve$/, ' have'],
      [/'ll$/, ' will'],
      [/'d$/, ' would'],
      [/^(it|s?he|that|t?here|what)'s$/, '$1 is'],
    ],
  },
};
