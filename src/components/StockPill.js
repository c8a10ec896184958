import { useWording } from '../hooks/useWording.js';
import { Pill } from './Pill.js';

/** Nothing for an item whose stock is not tracked. */
export function StockPill({ item: { stock } }) {
  const { t } = useWording();
  if (stock == null) return null;
  return (
    <Pill
      tone={stock > 0 ? 'green' : 'red'}
      label={stock === 0 ? t('items.outOfStock') : t('items.inStock', { stock })}
    />
  );
}
