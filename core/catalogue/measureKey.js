import { contentOf } from '../measures.js';
import { foldText } from '../text.js';
import { readPackSize } from './packSize.js';
import { unitReader } from './units.js';

const MEASURE_FIELDS = ['size', 'weight', 'packQty'];

const readUnit = unitReader();

/** "Nos" and "pc" have the same key. */
export const unitKey = (unit) => readUnit(unit) ?? foldText(unit);

/** The parts of a measure that a file speaks of. One without a size column can still name an item that has a size. */
export function measureFieldsIn({ entries, mappedFields }) {
  if (mappedFields.includes('packSize')) return MEASURE_FIELDS;
  return MEASURE_FIELDS.filter((field) => mappedFields.includes(field) || entries.some(({ fields }) => fields[field]));
}

/** Equal for equal measures, judged on the `compared` fields alone: 1000 g, 1 kg and the size "1 Kg" are the same. */
export function measureKey(item, compared = MEASURE_FIELDS) {
  const [size, weight, packQty] = MEASURE_FIELDS.map((field) => (compared.includes(field) ? item[field] : null));
  const sizeAsPack = size && !weight && !packQty && readPackSize(size, { readUnit });
  const measure = sizeAsPack || { size, weight, weightUnit: item.weightUnit, packQty };
  const content = contentOf(measure);
  const sizeKey = foldText(measure.size ?? '').replaceAll(' ', '');
  return [sizeKey, content?.amount, content?.scale.small, measure.packQty ?? 1].join('\n');
}
