import { toCardinal } from 'n2words/ja-JP';
import { normalizeWord } from '../../script/normalize.js';
import { ENGLISH } from './english.js';
import { KANJI_READINGS } from './kanjiReadings.js';
import { applyRewriteRules } from './rewriteRules.js';

const FIRST_HIRAGANA_CODE = 0x3041;
const KATAKANA_OFFSET = 0x60;

// The sounds of ぁ to ゖ in Unicode order: S is "sh", C is "ch" and Q is the small っ.
const HIRAGANA_SOUNDS = [
  'a,a,i,i,u,u,e,e,o,o',
  'ka,ga,ki,gi,ku,gu,ke,ge,ko,go',
  'sa,za,Si,ji,su,zu,se,ze,so,zo',
  'ta,da,Ci,ji,Q,Cu,zu,te,de,to,do',
  'na,ni,nu,ne,no',
  'ha,ba,pa,hi,bi,pi,fu,bu,pu,he,be,pe,ho,bo,po',
  'ma,mi,mu,me,mo',
  'a,ya,u,yu,o,yo',
  'ra,ri,ru,re,ro',
  'wa,wa,i,e,o,n,bu,ka,ka',
].flatMap(row => row.split(','));

const KANJI = /\p{Script=Han}/gu;
// A kanji without a known reading stands for itself, repeated to a typical reading's length.
const SOUNDS_PER_KANJI = 3;

const SOUND_RULES = [
  [/[a-z]+/g, ENGLISH.foldSounds],
  [KANJI, kanji => KANJI_READINGS.get(kanji) ?? kanji.repeat(SOUNDS_PER_KANJI)],
  [
    /[ぁ-ゖ]/g,
    kana => HIRAGANA_SOUNDS[kana.charCodeAt(0) - FIRST_HIRAGANA_CODE],
  ],
  // A token is one character, so the vowel that this mark lengthens is not known.
  [/ー/g, 'U'],
];

/** Folds half-width kana to full width, and katakana to hiragana. */
const normalizeKana = word =>
  normalizeWord(word)
    .replace(/[ｦ-ﾟ]+/g, halfWidth => halfWidth.normalize('NFKC'))
    .replace(/[ァ-ヶ]/g, katakana =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET),
    );

export const JAPANESE = {
  hasReliableSpacing: false,
  normalizeWord: normalizeKana,
  foldSounds: word => applyRewriteRules(normalizeKana(word), SOUND_RULES),
  nearSounds: ['kg', 'td', 'sz', 'sSCj', 'bpv', 'hfw', 'mn', 'rld', 'bdg'],
  otherVowelScore: -0.5,
  spokenForms: {
    spellCardinal: value => [
      toCardinal(value),
      ...(value === 0 ? ['ゼロ'] : []),
    ],
    spellOrdinal: () => [],
    spellFraction: (numerator, denominator) => [
      `${toCardinal(denominator)} 分の ${toCardinal(numerator)}`,
    ],
    ordinalSuffix: null,
    decimalWords: ['点'],
    conjunction: '',
    hourWords: ['時'],
    minuteWords: ['分'],
    halfHourWords: ['時半'],
    centWord: 'セント',
    letterNames:
      'エー ビー シー ディー イー エフ ジー エイチ アイ ジェー ケー エル エム エヌ オー ピー キュー アール エス ティー ユー ブイ ダブリュー エックス ワイ ゼット',
    currencies: {
      $: ['ドル'],
      '€': ['ユーロ'],
      '£': ['ポンド'],
      '¥': ['円'],
      '₩': ['ウォン'],
    },
    symbols: {
      '%': ['パーセント'],
      '&': ['アンド'],
      '+': ['プラス'],
      '@': ['アット'],
      '°': ['度'],
      '.': ['ドット'],
      '/': ['スラッシュ'],
      '-': ['から', 'マイナス'],
      '~': ['から'],
    },
    abbreviations: {
      km: ['キロ', 'キロメートル'],
      m: ['メートル'],
      cm: ['センチ'],
      mm: ['ミリ'],
      kg: ['キロ', 'キログラム'],
      g: ['グラム'],
      l: ['リットル'],
      ml: ['ミリリットル'],
      gb: ['ギガ'],
    },
    contractionRules: [],
  },
};
