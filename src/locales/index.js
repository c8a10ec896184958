import en from './en.js';
import hi from './hi.js';

/** A further language is one more file, named here. */
export const LOCALES = { en, hi };

export const knownLanguage = (code) => (Object.hasOwn(LOCALES, code) ? code : 'en');

export const LANGUAGE_CHOICES = Object.entries(LOCALES).map(([value, { name }]) => ({ value, label: name }));
