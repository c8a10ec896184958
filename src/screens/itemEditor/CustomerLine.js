import { joinLabels } from '@rateleaf/core/text.js';
import { Text } from '../../components/Text.js';
import { useToday, useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';

/** The item as customers will read it. */
export function CustomerLine({ item }) {
  const wording = useWording();
  const today = useToday();
  if (item.sellPrice === null) {
    return (
      <Text variant="secondary" colour="muted" style={layout.centredText}>
        {wording.t('item.enough')}
      </Text>
    );
  }
  const { description, price, perUnit } = wording.priceTag(item, today);
  return (
    <Text variant="label" figures style={layout.centredText}>
      {joinLabels(description, price + perUnit, ...wording.comparisons(item, today))}
    </Text>
  );
}
