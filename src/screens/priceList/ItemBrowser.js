import { SORT_ORDERS } from '@rateleaf/core/ordering.js';
import { useState } from 'react';
import { ChoiceSheet } from '../../components/ChoiceSheet.js';
import { IconButton } from '../../components/IconButton.js';
import { ItemFilters } from '../../components/ItemFilters.js';
import { NoMatch } from '../../components/NoMatch.js';
import { Waiting } from '../../components/Waiting.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useWording } from '../../hooks/useWording.js';
import { ItemSections } from './ItemSections.js';

/** The filter controls and the rows of a non-empty list. `browser` is the result of `useItemBrowser`. */
export function ItemBrowser({ listId, browser, isComplete, selection }) {
  const { t } = useWording();
  const prompt = usePrompt();
  const { order, setOrder, sections } = browser;
  // Initially false, because customers see this screen.
  const [showsCost, setShowsCost] = useState(false);

  async function chooseSortOrder() {
    const choices = SORT_ORDERS.map((value) => ({ value, label: t(`items.orders.${value}`) }));
    const selectedOrder = await prompt(ChoiceSheet, { title: t('items.sort'), choices, selected: order });
    if (selectedOrder) setOrder(selectedOrder);
  }

  return (
    <>
      <ItemFilters browser={browser}>
        <IconButton icon="swap-vertical" label={t('items.sort')} onPress={chooseSortOrder} />
        <IconButton
          icon={showsCost ? 'eye' : 'eye-off-outline'}
          label={t('items.showCost')}
          isOn={showsCost}
          onPress={() => setShowsCost(!showsCost)}
        />
      </ItemFilters>
      {sections.length > 0 && <ItemSections {...{ listId, browser, isComplete, selection, showsCost }} />}
      {sections.length === 0 && (isComplete ? <NoMatch onClear={browser.clear} /> : <Waiting />)}
    </>
  );
}
