import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListFormSheet } from '../../components/ListFormSheet.js';
import { Screen } from '../../components/Screen.js';
import { listName } from '../../hooks/useChooseList.js';
import { useMenu } from '../../hooks/useMenu.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useWording } from '../../hooks/useWording.js';
import { selectLists, selectShop } from '../../store/catalogueSlice.js';
import { layout } from '../../styles/layout.js';
import { space } from '../../styles/tokens.js';
import { ListCard } from './ListCard.js';
import { SWIPE_WIDTH, SwipeActions } from './SwipeActions.js';
import { useListActions } from './useListActions.js';

export function ListsScreen({ navigation }) {
  const { t } = useWording();
  const prompt = usePrompt();
  const openMenu = useMenu();
  const actionsFor = useListActions();
  const lists = useSelector(selectLists);
  const shopName = useSelector((state) => selectShop(state)?.name);
  const [swipedId, setSwipedId] = useState(null);

  const open = (list) => list && navigation.navigate('PriceList', { listId: list.id });
  const create = async () => open(await prompt(ListFormSheet));
  const importFile = () => navigation.navigate('Import', {});

  const footer = lists.length > 0 && (
    <View style={layout.columns}>
      <Button grow kind="tinted" icon="download-outline" label={t('importing.action')} onPress={importFile} />
      <Button grow icon="add" label={t('lists.create')} onPress={create} />
    </View>
  );

  return (
    <Screen
      isTab
      title={t('lists.title')}
      subtitle={`${t('lists.count', { count: lists.length })} · ${shopName}`}
      footer={footer}
    >
      {lists.length === 0 ? (
        <EmptyState icon="pricetags-outline" title={t('lists.emptyTitle')} message={t('lists.empty')}>
          <Button icon="add" label={t('lists.create')} onPress={create} />
          <Button kind="tinted" icon="download-outline" label={t('importing.fromFile')} onPress={importFile} />
        </EmptyState>
      ) : (
        <SwipeListView
          data={lists}
          extraData={swipedId}
          keyExtractor={(list) => list.id}
          contentContainerStyle={styles.cards}
          disableRightSwipe
          rightOpenValue={-SWIPE_WIDTH}
          recalculateHiddenLayout
          swipeGestureBegan={setSwipedId}
          renderItem={({ item: list }) => (
            <ListCard
              list={list}
              onPress={() => open(list)}
              onMenu={() => openMenu(listName(list, t), actionsFor(list))}
            />
          )}
          renderHiddenItem={({ item: list }, rows) => (
            <SwipeActions
              actions={list.id === swipedId ? actionsFor(list) : []}
              onChosen={() => rows[list.id]?.closeRow()}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.gap, paddingHorizontal: space.gutter, paddingVertical: space.card },
});
