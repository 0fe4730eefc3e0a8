import { toCardinal, toOrdinal } from 'n2words/es-ES';
import { normalizeWord } from '../../script/normalize.js';
import { COLLAPSE_REPEATS_RULE, applyRewriteRules } from './rewriteRules.js';

// C is "ch". Most speakers merge z with s and ll with y.
const SOUND_RULES = [
  [/ch/g, 'C'],
  [/h/g, ''],
  [/c(?=[ei])|z/g, 's'],
  [/qu?|c/g, 'k'],
  [/g(?=[ei])/g, 'j'],
  [/gu(?=[ei])/g, 'g'],
  [/y(?![aeiou])/g, 'i'],
  [/ll/g, 'y'],
  [/v/g, 'b'],
  [/w/g, 'u'],
  [/x/g, 'ks'],
  COLLAPSE_REPEATS_RULE,
];

const FRACTION_NAMES = { 2: 'medio', 3: 'tercio' };

// "Uno" loses its vowel before a noun: "veintiún años".
const spellBeforeNoun = value => toCardinal(value).replace(/uno$/, 'un');

export const SPANISH = {
  hasReliableSpacing: true,
  normalizeWord,
  foldSounds: word => applyRewriteRules(normalizeWord(word), SOUND_RULES),
  nearSounds: ['pbf', 'td', 'kgj', 'sC', 'Cy', 'mn', 'lrd', 'ptk', 'bdg'],
  otherVowelScore: -1,
  spokenForms: {
    spellCardinal: value => [
      toCardinal(value),
      spellBeforeNoun(value),
      toCardinal(value, { gender: 'feminine' }),
    ],
    spellOrdinal: value => [
      toOrdinal(value),
      toOrdinal(value, { gender: 'feminine' }),
    ],
    spellFraction: (numerator, denominator) => [
      `${spellBeforeNoun(numerator)} ${
        FRACTION_NAMES[denominator] ?? toOrdinal(denominator)
      }${numerator > 1 ? 's' : ''}`,
    ],
    ordinalSuffix: /^(?:[ºªoa]|er|[rdtmvn][oa])$/,
    decimalWords: ['coma', 'punto'],
    conjunction: 'con',
    hourWords: ['y', 'horas'],
    minuteWords: [],
    halfHourWords: ['y media'],
    centWord: 'centavos',
    letterNames:
      'a be ce de e efe ge hache i jota ka ele eme ene o pe cu erre ese te u uve uve-doble equis ye zeta',
    currencies: {
      $: ['dólares', 'pesos'],
      '€': ['euros'],
      '£': ['libras'],
      '¥': ['yenes'],
      '₩': ['wones'],
    },
    symbols: {
      '%': ['por ciento'],
      '&': ['y'],
      '+': ['más'],
      '=': ['igual a'],
      '@': ['arroba'],
      '#': ['número'],
      '°': ['grados'],
      '.': ['punto'],
      '/': ['barra'],
      '-': ['a', 'menos'],
    },
    abbreviations: {
      sr: ['señor'],
      sra: ['señora'],
      srta: ['señorita'],
      dr: ['doctor'],
      dra: ['doctora'],
      ud: ['usted'],
      uds: ['ustedes'],
      ee: ['estados'],
      uu: ['unidos'],
      etc: ['etcétera'],
      pág: ['página'],
      núm: ['número'],
      km: ['kilómetros'],
      m: ['metros'],
      cm: ['centímetros'],
      kg: ['kilos'],
      g: ['gramos'],
      ml: ['mililitros'],
      h: ['horas'],
      min: ['minutos'],
    },
    contractionRules: [],
  },
};
