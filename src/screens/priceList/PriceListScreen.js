import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { listName } from '../../hooks/useChooseList.js';
import { itemsOfSections, useItemBrowser } from '../../hooks/useItemBrowser.js';
import { useListItems } from '../../hooks/useListItems.js';
import { useWording } from '../../hooks/useWording.js';
import { selectList } from '../../store/catalogueSlice.js';
import { ItemBrowser } from './ItemBrowser.js';
import { ListFooter } from './ListFooter.js';
import { ListHeaderActions } from './ListHeaderActions.js';
import { SelectionFooter } from './SelectionFooter.js';
import { useSelection } from './useSelection.js';

export function PriceListScreen({ navigation, route }) {
  const { listId } = route.params;
  const { t } = useWording();
  const list = useSelector((state) => selectList(state, listId));
  const { items, isComplete } = useListItems(listId);
  const browser = useItemBrowser(listId, items);
  const selection = useSelection();

  if (!list) {
    return (
      <Screen title={t('lists.title')}>
        <EmptyState icon="trash-outline" tone="grey" title={t('lists.goneTitle')} message={t('lists.gone')} />
      </Screen>
    );
  }

  const hasItems = list.itemCount > 0;
  const toggleAllItems = () => selection.toggle(itemsOfSections(browser.sections));
  const defaultScreenProps = {
    title: listName(list, t),
    subtitle: t('common.items', { count: list.itemCount }),
    actions: <ListHeaderActions list={list} onStartSelection={selection.start} />,
    footer: hasItems && <ListFooter listId={listId} />,
  };
  const selectionScreenProps = selection.ids && {
    title: t('selection.count', { count: selection.ids.size }),
    onClose: selection.end,
    actions: isComplete && <Button kind="link" label={t('selection.all')} onPress={toggleAllItems} />,
    footer: <SelectionFooter listId={listId} selection={selection} />,
  };

  return (
    <Screen {...(selectionScreenProps ?? defaultScreenProps)}>
      {hasItems ? (
        <ItemBrowser listId={listId} browser={browser} isComplete={isComplete} selection={selection} />
      ) : (
        <EmptyState icon="cube-outline" title={t('items.emptyTitle')} message={t('items.empty')}>
          <Button icon="add" label={t('items.add')} onPress={() => navigation.navigate('ItemEditor', { listId })} />
          <Button
            kind="tinted"
            icon="download-outline"
            label={t('importing.fromFile')}
            onPress={() => navigation.navigate('Import', { listId })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
