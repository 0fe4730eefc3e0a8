import { ENGLISH } from './english.js';
import { JAPANESE } from './japanese.js';
import { KOREAN } from './korean.js';
import { PORTUGUESE } from './portuguese.js';
import { SPANISH } from './spanish.js';

/**
 * Everything that the follower knows about a language, by language code.
 *
 * - `hasReliableSpacing`: whether the recognizer and writers put spaces at the same positions.
 * - `normalizeWord(word)`: the spelling that the lock compares.
 * - `foldSounds(word)`: an approximate pronunciation, one ASCII letter per sound.
 * - `nearSounds`: groups of consonants that recognizers confuse.
 * - `otherVowelScore`: the score for one vowel heard as another. It is negative where spelling
 *   determines the vowel; otherwise unrelated speech matches by chance.
 * - `spokenForms`: the vocabulary for reading numbers, symbols and abbreviations aloud.
 */
export const LANGUAGE_PROFILES = {
  en: ENGLISH,
  es: SPANISH,
  ja: JAPANESE,
  ko: KOREAN,
  pt: PORTUGUESE,
};
