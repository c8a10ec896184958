import { UNITS } from '../measures.js';
import { wordIndex, wordKey } from './words.js';

const UNIT_WORDS = {
  pc: 'pc, pcs, pce, piece, pieces, no, nos, number, numbers, u, unit, units, unt, each, ea, नग, पीस, अदद, गोटा',
  kg: 'kg, kgs, kilo, kilos, kilogram, kilograms, kilogramme, kilogrammes, किलो, किलोग्राम, किग्रा, केजी',
  g: 'g, gm, gms, gr, grm, grms, gram, grams, gramme, grammes, ग्राम, ग्रा',
  l: 'l, lt, lts, ltr, ltrs, lit, litre, litres, liter, liters, लीटर, लिटर, ली',
  ml: 'ml, mls, mlt, millilitre, millilitres, milliliter, milliliters, mililitre, मिली, मिलीलीटर, एमएल',
  m: 'm, mtr, mtrs, metre, metres, meter, meters, मीटर, मी',
  dozen: 'dozen, dozens, doz, dz, dzn, दर्जन',
  box: 'box, boxes, bx, डिब्बा, डब्बा, बॉक्स',
  pack: 'pack, packs, pac, pk, pkt, pkts, packet, packets, पैक, पैकेट',
  service: 'service, services, सेवा',
};
const UNIT_NAMES = Object.fromEntries(UNITS.map((unit) => [unit, unit]));
const PER = /^(per |प्रति |\/ ?)/i;
const TWO_SPELLINGS = /^([^(-]+)[(-]([^()-]+)\)?$/;

/** "per plate" gives "plate". */
export const withoutPer = (text) => text.replace(PER, '').trim() || text;

function unitFinder(index) {
  const find = (word) => index.get(wordKey(word))?.meaning ?? null;
  return (text) => {
    // GST lists spell a unit twice: "KGS-KILOGRAMS", "Pieces (Pcs)".
    const [, first, second] = TWO_SPELLINGS.exec(text) ?? [];
    return find(withoutPer(text)) ?? (first && find(first) === find(second) ? find(first) : null);
  };
}

/** Gives a function from any spelling of a unit to one of UNITS, or null. */
export const unitReader = (vocabulary) => unitFinder(wordIndex(UNIT_WORDS, vocabulary?.units));

/** The same for the app's own labels alone, so that an owner's "Nos" or "packet" stays as it is. */
export const unitLabelReader = (vocabulary) => unitFinder(wordIndex(UNIT_NAMES, vocabulary?.units));
