import { isKanaOrKanji } from './characters.js';

const MIN_LETTER_COUNT = 20;
const MIN_WRITING_SYSTEM_SHARE = 0.3;
const EXCERPT_COUNT = 128;
const EXCERPT_LENGTH = 512;

const LETTER = /\p{L}/u;
const HANGUL = /\p{Script=Hangul}/u;
const LATIN_WORD = /[a-zß-öø-ÿ]+(?:'[a-z]+)?/g;

// A word that two languages share is listed in both, so that it favours neither.
const STOPWORDS = {
  en: `the and of to in is it that you for with this are was we on have be not at
    what from our your will but they my can how all an by or if i there so a as do
    me no has he it's let's i'm we're don't hello welcome today thank thanks`,
  es: `el la los las y en un una es del al con lo su sus pero muy más hoy cómo qué
    cuando también hay son yo mi tu usted ustedes nosotros nuestro nuestra esto eso
    ya sin ahora aquí hola gracias buenos bienvenidos que de para por se como esta
    está este todos vamos nos porque dos a o me no has he`,
  pt: `os e em um uma é da das na nas não com ao você vocês mais muito hoje também
    quando são eu meu minha seu sua nós nosso nossa isso isto já sem agora aqui foi
    tem mas pelo pela ele ela olá obrigado obrigada bom que de para por se como esta
    está este todos vamos nos porque dos a o as do me no`,
};

const countOccurrences = items => {
  const counts = new Map();
  for (const item of items) {
    counts.set(item, (counts.get(item) ?? 0) + 1);
  }
  return counts;
};

const sumCounts = entries =>
  entries.reduce((total, [, count]) => total + count, 0);

const detectByStopwords = text => {
  const words = text.toLowerCase().replace(/’/g, "'").match(LATIN_WORD) ?? [];
  const wordCounts = countOccurrences(words);
  const [best, second] = Object.entries(STOPWORDS)
    .map(([language, stopwords]) => ({
      language,
      hitCount: stopwords
        .split(/\s+/)
        .reduce((total, word) => total + (wordCounts.get(word) ?? 0), 0),
    }))
    .sort((left, right) => right.hitCount - left.hitCount);
  return best.hitCount > second.hitCount ? best.language : null;
};

/** Returns `text` itself or, if it is long, evenly spaced excerpts of it. */
const sampleText = text => {
  if (text.length <= EXCERPT_COUNT * EXCERPT_LENGTH) {
    return text;
  }
  return Array.from({ length: EXCERPT_COUNT }, (_, index) => {
    const start = Math.floor((index * text.length) / EXCERPT_COUNT);
    return text.slice(start, start + EXCERPT_LENGTH);
  }).join('');
};

/** Returns the language code of `fullText`, or null for fewer than 20 letters or a tie. */
export const detectLanguage = fullText => {
  const text = sampleText(fullText);
  const letters = [...countOccurrences(text)].filter(([character]) =>
    LETTER.test(character),
  );
  const letterCount = sumCounts(letters);
  if (letterCount < MIN_LETTER_COUNT) {
    return null;
  }
  const getShare = isCounted =>
    sumCounts(letters.filter(([letter]) => isCounted(letter))) / letterCount;

  if (getShare(letter => HANGUL.test(letter)) > MIN_WRITING_SYSTEM_SHARE) {
    return 'ko';
  }
  if (getShare(isKanaOrKanji) > MIN_WRITING_SYSTEM_SHARE) {
    return 'ja';
  }
  return detectByStopwords(text);
};
