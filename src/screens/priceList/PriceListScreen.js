import { SORT_ORDERS } from '@rateleaf/core/ordering.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { ChoiceSheet } from '../../components/ChoiceSheet.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { ItemFilters } from '../../components/ItemFilters.js';
import { NoMatch } from '../../components/NoMatch.js';
import { Screen } from '../../components/Screen.js';
import { Waiting } from '../../components/Waiting.js';
import { listName } from '../../hooks/useChooseList.js';
import { itemsOfSections, useItemBrowser } from '../../hooks/useItemBrowser.js';
import { useListItems } from '../../hooks/useListItems.js';
import { useMenu } from '../../hooks/useMenu.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useWording } from '../../hooks/useWording.js';
import { selectList } from '../../store/catalogueSlice.js';
import { layout } from '../../styles/layout.js';
import { ItemSections } from './ItemSections.js';
import { SelectionFooter } from './SelectionFooter.js';
import { useSelection } from './useSelection.js';

export function PriceListScreen({ navigation, route }) {
  const { listId } = route.params;
  const { t } = useWording();
  const prompt = usePrompt();
  const openMenu = useMenu();
  const list = useSelector((state) => selectList(state, listId));
  const { items, isComplete } = useListItems(listId);
  const browser = useItemBrowser(listId, items);
  const selection = useSelection();
  // Off whenever a list opens, since customers see this screen.
  const [showsCost, setShowsCost] = useState(false);

  if (!list) {
    return (
      <Screen title={t('lists.title')}>
        <EmptyState icon="trash-outline" tone="grey" title={t('lists.goneTitle')} message={t('lists.gone')} />
      </Screen>
    );
  }

  const goTo = (screen) => () => navigation.navigate(screen, { listId });
  const hasItems = list.itemCount > 0;

  async function chooseOrder() {
    const choices = SORT_ORDERS.map((value) => ({ value, label: t(`items.orders.${value}`) }));
    browser.setOrder(
      (await prompt(ChoiceSheet, { title: t('items.sort'), choices, selected: browser.order })) ?? browser.order,
    );
  }

  const menu = [
    hasItems && { icon: 'checkbox-outline', label: t('selection.start'), run: selection.start },
    { icon: 'download-outline', label: t('importing.fromFile'), run: goTo('Import') },
  ];
  const browsing = {
    title: listName(list, t),
    subtitle: t('common.items', { count: list.itemCount }),
    actions: (
      <>
        <IconButton icon="albums-outline" label={t('categories.title')} onPress={goTo('Categories')} />
        <IconButton icon="share-social-outline" label={t('exporting.title')} onPress={goTo('Export')} />
        <IconButton
          icon="ellipsis-vertical"
          label={t('common.more')}
          onPress={() => openMenu(listName(list, t), menu)}
        />
      </>
    ),
    footer: hasItems && (
      <View style={layout.columns}>
        <Button grow kind="tinted" label={t('reprice.title')} onPress={goTo('Reprice')} />
        <Button grow icon="add" label={t('items.add')} onPress={goTo('ItemEditor')} />
      </View>
    ),
  };
  const selecting = selection.ids && {
    title: t('selection.count', { count: selection.ids.size }),
    onClose: selection.end,
    actions: isComplete && (
      <Button
        kind="link"
        label={t('selection.all')}
        onPress={() => selection.toggle(itemsOfSections(browser.sections))}
      />
    ),
    footer: <SelectionFooter listId={listId} selection={selection} />,
  };

  function renderItems() {
    if (browser.sections.length === 0) return isComplete ? <NoMatch onClear={browser.clear} /> : <Waiting />;
    return <ItemSections {...{ listId, browser, isComplete, selection, showsCost }} />;
  }

  return (
    <Screen {...(selecting ?? browsing)}>
      {hasItems ? (
        <>
          <ItemFilters browser={browser}>
            <IconButton icon="swap-vertical" label={t('items.sort')} onPress={chooseOrder} />
            <IconButton
              icon={showsCost ? 'eye' : 'eye-off-outline'}
              label={t('items.showCost')}
              isOn={showsCost}
              onPress={() => setShowsCost(!showsCost)}
            />
          </ItemFilters>
          {renderItems()}
        </>
      ) : (
        <EmptyState icon="cube-outline" title={t('items.emptyTitle')} message={t('items.empty')}>
          <Button icon="add" label={t('items.add')} onPress={goTo('ItemEditor')} />
          <Button kind="tinted" icon="download-outline" label={t('importing.fromFile')} onPress={goTo('Import')} />
        </EmptyState>
      )}
    </Screen>
  );
}
