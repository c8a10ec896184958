import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { ItemFilters } from '../../components/ItemFilters.js';
import { LongList } from '../../components/LongList.js';
import { NoMatch } from '../../components/NoMatch.js';
import { Waiting } from '../../components/Waiting.js';
import { itemsOfSections, useItemBrowser } from '../../hooks/useItemBrowser.js';
import { useListItems } from '../../hooks/useListItems.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useWording } from '../../hooks/useWording.js';
import { FreeLineSheet } from './FreeLineSheet.js';
import { LineScanSheet } from './LineScanSheet.js';
import { PickerCard } from './PickerCard.js';

// Beside the invoice, a tablet gains a column for each step of width.
const columnsFor = (width) => Math.max(2, Math.floor((width - 360) / 150));

export function ItemPicker({ listId = '', chosen, lines }) {
  const { t } = useWording();
  const prompt = usePrompt();
  const columns = columnsFor(useWindowDimensions().width);
  const { items, isComplete } = useListItems(listId);
  const browser = useItemBrowser(listId, items);
  const shown = useMemo(() => itemsOfSections(browser.sections), [browser.sections]);
  const linesByItem = useMemo(() => new Map(chosen.map((line) => [line.itemId, line])), [chosen]);

  function renderNothing() {
    if (!isComplete) return <Waiting />;
    if (items.length > 0) return <NoMatch onClear={browser.clear} />;
    return <EmptyState icon="cube-outline" title={t('items.emptyTitle')} message={t('invoice.nothingToPick')} />;
  }

  const renderCard = ({ item }) => (
    <PickerCard item={item} colour={browser.colourOf(item)} line={linesByItem.get(item.id)} lines={lines} />
  );
  return (
    <>
      <ItemFilters browser={browser}>
        <IconButton
          icon="barcode-outline"
          label={t('invoice.scanItems')}
          onPress={() => prompt(LineScanSheet, { listId, onItem: lines.addItem })}
        />
        <IconButton
          icon="create-outline"
          label={t('invoice.freeLine')}
          onPress={() => prompt(FreeLineSheet, { onAdd: lines.add })}
        />
      </ItemFilters>
      {shown.length === 0 ? (
        renderNothing()
      ) : (
        <LongList
          key={columns}
          rows={shown}
          viewKey={browser.viewKey}
          numColumns={columns}
          contentContainerStyle={styles.grid}
          renderItem={renderCard}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the total bar.
  grid: { paddingHorizontal: 14, paddingTop: 6, paddingBottom: 96 },
});
