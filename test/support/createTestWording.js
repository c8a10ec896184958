import { createTranslator } from '../../src/locales/createTranslator.js';
import { createWording } from '../../src/locales/createWording.js';

export function createTestWording({ language = 'en', currency = 'INR', dateFormat = 'DD/MM/YYYY' } = {}) {
  return createWording({ t: createTranslator(language).t, language, currency, dateFormat });
}
