// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE } from '../lib/language.js';
import * as de from './locales/de/index.js';
import * as en from './locales/en/index.js';
import * as es from './locales/es/index.js';
import * as fr from './locales/fr/index.js';

export function createI18n(languageTag) {
  const i18n = createInstance();
  i18n.init({
    lng: languageTag,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    resources: {
      de: { translation: { ...de } },
      en: { translation: { ...en } },
      es: { translation: { ...es } },
      fr: { translation: { ...fr } },
    },
    // React Native renders strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
