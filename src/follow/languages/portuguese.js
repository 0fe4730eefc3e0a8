import { toCardinal, toOrdinal } from 'n2words/pt-PT';
import { normalizeWord } from '../../script/normalize.js';
import { COLLAPSE_REPEATS_RULE, applyRewriteRules } from './rewriteRules.js';

// S is "ch". Final e, o and l are folded as Brazilian speakers pronounce them.
const SOUND_RULES = [
  [/^ex/, 'es'],
  [/[cs]h|x/g, 'S'],
  [/([ln])h/g, '$1i'],
  [/h/g, ''],
  [/c(?=[ei])|z/g, 's'],
  [/qu(?=[ei])|[qc]/g, 'k'],
  [/g(?=[ei])/g, 'j'],
  [/gu(?=[ei])/g, 'g'],
  [/am$/, 'ao'],
  [/m(?![aeiou])/g, 'n'],
  [/y|e(?=s?$)/g, 'i'],
  [/w|o(?=s?$)|l(?![aeiou])/g, 'u'],
  [/ou/g, 'o'],
  [/ei/g, 'e'],
  COLLAPSE_REPEATS_RULE,
];

// n2words spells European Portuguese; the recognizer's vocabulary is Brazilian.
const BRAZILIAN_RULES = [
  [/deza(?=ss|n)/g, 'deze'],
  [/^mil milhões/, 'um bilhão'],
  [/mil milhões/, 'bilhões'],
];

const FEMININE_RULES = [
  [/\bum$/, 'uma'],
  [/\bdois\b(?! [mb]ilh)/g, 'duas'],
  [/entos\b(?! [mb]ilh)/g, 'entas'],
];

const FRACTION_NAMES = { 2: 'meio', 3: 'terço' };

const spellCardinal = value => {
  const european = toCardinal(value);
  const brazilian = applyRewriteRules(european, BRAZILIAN_RULES);
  return [brazilian, applyRewriteRules(brazilian, FEMININE_RULES), european];
};

export const PORTUGUESE = {
  hasReliableSpacing: true,
  normalizeWord,
  foldSounds: word =>
    applyRewriteRules(normalizeWord(word.replace(/ç/gi, 's')), SOUND_RULES),
  nearSounds: ['pb', 'td', 'kg', 'fv', 'bv', 'sSj', 'mn', 'lr', 'ptk', 'bdg'],
  otherVowelScore: -1,
  spokenForms: {
    spellCardinal,
    spellOrdinal: value => [
      toOrdinal(value),
      toOrdinal(value).replace(/o(?= |$)/g, 'a'),
    ],
    spellFraction: (numerator, denominator) => [
      `${toCardinal(numerator)} ${
        FRACTION_NAMES[denominator] ?? toOrdinal(denominator)
      }${numerator > 1 ? 's' : ''}`,
    ],
    ordinalSuffix: /^[ºªoa]$/,
    decimalWords: ['vírgula', 'ponto'],
    conjunction: 'e',
    hourWords: ['e', 'horas', 'horas e'],
    minuteWords: [],
    halfHourWords: ['e meia'],
    centWord: 'centavos',
    letterNames:
      'a bê cê dê e efe gê agá i jota cá ele eme ene o pê quê erre esse tê u vê dáblio xis ípsilon zê',
    currencies: {
      $: ['reais', 'dólares'],
      '€': ['euros'],
      '£': ['libras'],
      '¥': ['ienes'],
      '₩': ['wons'],
    },
    symbols: {
      '%': ['por cento'],
      '&': ['e'],
      '+': ['mais'],
      '=': ['igual a'],
      '@': ['arroba'],
      '#': ['número'],
      '°': ['graus'],
      '.': ['ponto'],
      '/': ['barra'],
      '-': ['a', 'menos'],
    },
    abbreviations: {
      sr: ['senhor'],
      sra: ['senhora'],
      dr: ['doutor'],
      dra: ['doutora'],
      prof: ['professor'],
      av: ['avenida'],
      etc: ['etcétera'],
      pág: ['página'],
      nº: ['número'],
      km: ['quilômetros'],
      m: ['metros'],
      cm: ['centímetros'],
      kg: ['quilos'],
      g: ['gramas'],
      ml: ['mililitros'],
      h: ['horas'],
      min: ['minutos'],
    },
    contractionRules: [
      [/^para$/, 'pra'],
      [/^está$/, 'tá'],
    ],
  },
};
