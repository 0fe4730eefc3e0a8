import { toCardinal } from 'n2words/ko-KR';
import { normalizeWord } from '../../script/normalize.js';
import { ENGLISH } from './english.js';

const FIRST_SYLLABLE_CODE = 0xac00;

// The sounds of the jamo in Unicode order: O is ㅓ, U is ㅡ, C is ㅊ and N is a final ㅇ.
// A final has the same letter as its initial and an initial ㅇ has none, so 집에서 equals 지베서.
const INITIALS = 'g,k,n,d,t,l,m,b,p,s,s,,j,C,C,k,t,p,h'.split(',');
const VOWELS = 'a,e,ia,ie,O,e,iO,e,o,ua,ue,ue,io,u,uO,ue,ui,iu,U,i,i'.split(
  ',',
);
const FINALS =
  ',g,k,gs,n,nj,n,d,l,lg,lm,lb,ls,lt,lp,l,m,b,bs,s,s,N,j,C,k,t,p,'.split(',');

// Most formal sentences end in 습니다 or ㅂ니다, so only its last syllable counts as evidence.
const FORMAL_ENDING = /(?:sU)?bnida/g;

const foldSyllable = syllable => {
  const index = syllable.charCodeAt(0) - FIRST_SYLLABLE_CODE;
  const openIndex = Math.floor(index / FINALS.length);
  return (
    INITIALS[Math.floor(openIndex / VOWELS.length)] +
    VOWELS[openIndex % VOWELS.length] +
    FINALS[index % FINALS.length]
  );
};

const NATIVE_TENS = ',열,스물,서른,마흔,쉰,예순,일흔,여든,아흔'.split(',');
const NATIVE_UNITS = ',한,두,세,네,다섯,여섯,일곱,여덟,아홉'.split(',');
// 공 in phone numbers, 첫 번째, 유월, 시월 and 스무 살.
const IRREGULAR_NUMERALS = { 0: '공', 1: '첫', 6: '유', 10: '시', 20: '스무' };

// The counter after a number selects Sino-Korean or native numerals, so both are listed.
const spellCardinal = value => [
  toCardinal(value),
  ...(value > 0 && value < 100
    ? [NATIVE_TENS[Math.floor(value / 10)] + NATIVE_UNITS[value % 10]]
    : []),
  ...(value in IRREGULAR_NUMERALS ? [IRREGULAR_NUMERALS[value]] : []),
];

export const KOREAN = {
  hasReliableSpacing: false,
  normalizeWord,
  foldSounds: word =>
    normalizeWord(word)
      .replace(/[a-z]+/g, ENGLISH.foldSounds)
      .replace(/[가-힣]/g, foldSyllable)
      .replace(FORMAL_ENDING, 'da'),
  nearSounds: ['gk', 'dt', 'bpf', 'bv', 'jCs', 'mnN', 'lrn', 'bm', 'gN', 'bdg'],
  otherVowelScore: -1,
  spokenForms: {
    spellCardinal,
    spellOrdinal: () => [],
    spellFraction: (numerator, denominator) => [
      `${toCardinal(denominator)} 분의 ${toCardinal(numerator)}`,
    ],
    ordinalSuffix: null,
    decimalWords: ['점'],
    conjunction: '',
    hourWords: ['시'],
    minuteWords: ['분'],
    halfHourWords: ['시 반'],
    centWord: '센트',
    letterNames:
      '에이 비 씨 디 이 에프 지 에이치 아이 제이 케이 엘 엠 엔 오 피 큐 알 에스 티 유 브이 더블유 엑스 와이 제트',
    currencies: {
      $: ['달러'],
      '€': ['유로'],
      '£': ['파운드'],
      '¥': ['엔'],
      '₩': ['원'],
    },
    symbols: {
      '%': ['퍼센트', '프로'],
      '&': ['앤'],
      '+': ['플러스'],
      '@': ['골뱅이'],
      '°': ['도'],
      '.': ['닷', '점'],
      '/': ['슬래시'],
      '-': ['에서', '마이너스'],
      '~': ['에서'],
    },
    abbreviations: {
      km: ['킬로미터'],
      m: ['미터'],
      cm: ['센티미터'],
      mm: ['밀리미터'],
      kg: ['킬로그램'],
      g: ['그램'],
      l: ['리터'],
      ml: ['밀리리터'],
      gb: ['기가'],
    },
    contractionRules: [],
  },
};
