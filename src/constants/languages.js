/** Language codes for both the interface and speech recognition, in display order. */
export const LANGUAGE_CODES = ['ko', 'en', 'ja', 'es', 'pt'];

export const FALLBACK_LANGUAGE = 'en';

/** Each language's name in that language, so it is legible in any interface language. */
export const NATIVE_LANGUAGE_NAMES = {
  ko: '한국어',
  en: 'English',
  ja: '日本語',
  es: 'Español',
  pt: 'Português',
};
