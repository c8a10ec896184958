import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { TYPEFACES } from '../styles/typefaces.js';
import { knownLanguage, LOCALES } from './index.js';

export const typefaceOf = (language) => TYPEFACES[LOCALES[language].script];

/** Loads only the typeface that the language needs. Should that fail, the phone's own font stands in. */
export async function switchLanguage(translator, code) {
  const language = knownLanguage(code);
  await loadAsync({ ...Ionicons.font, ...typefaceOf(language).families }).catch(() => {});
  if (language !== translator.language) await translator.changeLanguage(language);
}
