import { createInstance } from 'i18next';
import { FALLBACK_LANGUAGE, LANGUAGE_CODES } from '../constants/languages.js';
import en from './locales/en.json';
import es from './locales/es.json';
import ja from './locales/ja.json';
import ko from './locales/ko.json';
import pt from './locales/pt.json';

const TRANSLATIONS = { en, es, ja, ko, pt };

/** Resolves the `uiLanguage` setting; 'system' selects the first supported preferred language. */
export const resolveInterfaceLanguage = (uiLanguage, preferredLanguages) =>
  [uiLanguage, ...preferredLanguages].find(code =>
    LANGUAGE_CODES.includes(code),
  ) ?? FALLBACK_LANGUAGE;

/** Returns an i18next instance for `language`, initialized synchronously. */
export const createI18n = language => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
};
