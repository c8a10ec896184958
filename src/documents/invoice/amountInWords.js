import { LOCALES } from '../../locales/index.js';

/** Rupees are counted in lakhs and crores, and other currencies in millions where the language has them. */
export async function amountInWords(minor, { t, language, currency }) {
  const isRupees = currency === 'INR';
  const { ToWords } = await LOCALES[language].loadNumberWords({ inLakhs: isRupees });
  const speller = new ToWords();
  const spell = (key, count) => t(key, { count, words: speller.convert(count), currency });

  const fraction = minor % 100;
  const whole = spell(isRupees ? 'documents.rupees' : 'documents.wholeUnits', (minor - fraction) / 100);
  if (fraction === 0) return t('documents.wholeAmount', { whole });
  return t('documents.brokenAmount', {
    whole,
    fraction: spell(isRupees ? 'documents.paise' : 'documents.hundredths', fraction),
  });
}
