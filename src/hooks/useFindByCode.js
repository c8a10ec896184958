import { joinLabels } from '@rateleaf/core/text.js';
import { useStore } from 'react-redux';
import { ChoiceSheet } from '../components/ChoiceSheet.js';
import { selectList } from '../store/catalogueSlice.js';
import { lookUpCode } from '../store/itemThunks.js';
import { listName } from './useChooseList.js';
import { usePrompt } from './usePrompt.js';
import { useToday, useWording } from './useWording.js';

/** `await findByCode(code)` gives `{isKnown, item}`, asking which is meant where several items have the code. */
export function useFindByCode() {
  const { t, priceTag } = useWording();
  const today = useToday();
  const store = useStore();
  const prompt = usePrompt();

  function asChoice(item) {
    const { description, price, perUnit } = priceTag(item, today);
    const label = listName(selectList(store.getState(), item.listId), t);
    return {
      value: item,
      icon: 'pricetags-outline',
      label,
      detail: joinLabels(item.name, description, price + perUnit),
    };
  }

  return async (code, preferredListId) => {
    const everywhere = await store.dispatch(lookUpCode(code));
    const preferred = everywhere.filter((item) => item.listId === preferredListId);
    const matches = preferred.length > 0 ? preferred : everywhere;
    const item =
      matches.length > 1
        ? await prompt(ChoiceSheet, { title: t('scan.whichItem'), choices: matches.map(asChoice) })
        : matches[0];
    return { isKnown: matches.length > 0, item };
  };
}
