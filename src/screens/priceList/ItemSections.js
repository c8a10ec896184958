import { codeKey } from '@rateleaf/core/codes.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { LongList } from '../../components/LongList.js';
import { useLookUp } from '../../hooks/useLookUp.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { lookUpRepeatedCodes } from '../../store/itemThunks.js';
import { ItemRow } from './ItemRow.js';
import { SectionHeader } from './SectionHeader.js';

const isSection = (row) => 'items' in row;
const NONE = [];

export function ItemSections({ listId, browser, isComplete, selection, showsCost }) {
  const { sections, viewKey, query, colourOf } = browser;
  const navigation = useNavigation();
  const repeatedCodes = useLookUp(lookUpRepeatedCodes, isComplete ? [listId] : null, 'Item');
  const [collapsedIds, setCollapsedIds] = useState(NONE);
  // A match must not hide under a closed header.
  const closedIds = query.trim() ? NONE : collapsedIds;

  const rows = useMemo(
    () => [].concat(...sections.flatMap((section) => [[section], closedIds.includes(section.id) ? [] : section.items])),
    [sections, closedIds],
  );

  const select = useStableCallback((item) => selection.toggle([item]));
  const press = useStableCallback((item) =>
    selection.ids ? select(item) : navigation.navigate('ItemEditor', { listId, item }),
  );
  const toggleSection = (id) =>
    setCollapsedIds(collapsedIds.includes(id) ? collapsedIds.filter((other) => other !== id) : [...collapsedIds, id]);

  const renderRow = ({ item: row }) =>
    isSection(row) ? (
      <SectionHeader
        section={row}
        isCounted={isComplete}
        isOpen={!closedIds.includes(row.id)}
        isSelected={selection.ids && isComplete ? row.items.every(({ id }) => selection.ids.has(id)) : undefined}
        onToggle={() => toggleSection(row.id)}
        onSelect={() => selection.toggle(row.items)}
      />
    ) : (
      <ItemRow
        item={row}
        colour={colourOf(row)}
        showsCost={showsCost}
        sharesCode={Boolean(repeatedCodes?.has(codeKey(row.code)))}
        isSelected={selection.ids?.has(row.id)}
        onPress={press}
        onLongPress={select}
      />
    );

  return <LongList rows={rows} viewKey={viewKey} isHeader={isSection} renderItem={renderRow} />;
}
