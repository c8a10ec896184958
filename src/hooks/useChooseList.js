import { useStore } from 'react-redux';
import { ChoiceSheet } from '../components/ChoiceSheet.js';
import { ListFormSheet } from '../components/ListFormSheet.js';
import { selectLists } from '../store/catalogueSlice.js';
import { usePrompt } from './usePrompt.js';
import { useWording } from './useWording.js';

const NEW_LIST = Symbol('new list');

export const listName = (list, t) => list.name ?? t('lists.recovered');

/** `await chooseList(title)` gives a list's id, or undefined if none was chosen. */
export function useChooseList() {
  const { t } = useWording();
  const store = useStore();
  const prompt = usePrompt();

  return async (title, { except, selected, canCreate = true } = {}) => {
    const choices = selectLists(store.getState())
      .filter((list) => list.id !== except)
      .map((list) => ({
        value: list.id,
        icon: 'pricetags-outline',
        label: listName(list, t),
        detail: t('common.items', { count: list.itemCount }),
      }));
    if (canCreate) choices.push({ value: NEW_LIST, icon: 'add', label: t('lists.create'), isChosen: undefined });
    const choice = await prompt(ChoiceSheet, { title, choices, selected });
    return choice === NEW_LIST ? (await prompt(ListFormSheet))?.id : choice;
  };
}
