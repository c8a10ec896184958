// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { knownLanguage, LOCALES } from './index.js';

export function createTranslator(language) {
  const translator = createInstance();
  translator.init({
    lng: knownLanguage(language),
    fallbackLng: 'en',
    resources: Object.fromEntries(
      Object.entries(LOCALES).map(([code, { messages }]) => [code, { translation: messages }]),
    ),
    // Screens show plain text, and documents escape whatever they print.
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return translator;
}
